import { Mutex } from "async-mutex";
import { ObservableState } from "../../../domain/state/ObservableState";
import { getRefusalCode, hasErrorCode } from "../../../protocol/ApiError";
import { UploadScheduler } from "../../queue/UploadScheduler";
import { CoalescedTask } from "../../sync/CoalescedTask";
import type { SyncService } from "../../sync/SyncService";
import type { AccountData, SessionService } from "../SessionService";
import { FavouriteReplica, type FavouriteReplicaDependencies } from "./FavouriteReplica";
import { PlanReplica, type PlanReplicaDependencies } from "./PlanReplica";
import { getAccountKeyPrefix, type Replica } from "./Replica";

export interface AccountSyncDependencies
  extends FavouriteReplicaDependencies, Omit<PlanReplicaDependencies, "onConflictCopy"> {
  readonly session: SessionService;
  readonly sync: SyncService;
}

interface ActiveAccount {
  readonly userId: string;
  readonly replicas: readonly Replica[];
  /** Aborted when the session ends, so that no later request carries another user's token. */
  readonly controller: AbortController;
}

/** Keeps the device's favourites and plans in step with the signed-in account. */
export class AccountSyncService implements AccountData {
  /** The plan that last arrived as the other version of a plan edited on two devices. */
  readonly latestConflictCopy = new ObservableState<{ readonly name: string } | null>(null);
  private readonly unsentCount = new ObservableState(0);
  private readonly mutex = new Mutex();
  private readonly syncTask = new CoalescedTask(() => this.runSync());
  private readonly scheduler: UploadScheduler;
  private account: ActiveAccount | null = null;

  constructor(private readonly dependencies: AccountSyncDependencies) {
    const { session, sync } = dependencies;
    // A failed sync schedules its own retry.
    this.scheduler = new UploadScheduler(
      sync.isOnline,
      () => void this.syncTask.requestRun().catch(() => undefined),
    );
    session.registerAccountData(this);
    sync.registerTask(() => this.syncTask.requestRun());
    sync.registerTask(() => session.refreshUser());
    sync.registerPendingCount(this.unsentCount);
  }

  /** Follows the session and local changes from now on. The replicas load in the background. */
  start(): void {
    const { session, plans, favourites } = this.dependencies;
    this.followSession();
    session.subscribe(() => {
      if (this.followSession() && this.account) void this.dependencies.sync.requestSync();
    });
    plans.state.subscribe(() => this.handleLocalChange());
    favourites.state.subscribe(() => this.handleLocalChange());
  }

  getUnsentCount(): number {
    return this.account?.replicas.reduce((sum, replica) => sum + replica.countUnsentChanges(), 0) ?? 0;
  }

  erase(userId: string): Promise<void> {
    const { documents, plans, favourites } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      await documents.erasePrefix(getAccountKeyPrefix(userId));
      await plans.erase();
      await favourites.erase();
    });
  }

  suspend(userId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const replica of this.createReplicas(userId)) await replica.suspend();
      this.dependencies.documents.hideUnreadableDocuments(getAccountKeyPrefix(userId));
    });
  }

  private createReplicas(userId: string): Replica[] {
    const onConflictCopy = ({ name }: { name: string }): void =>
      this.latestConflictCopy.setSnapshot({ name });
    return [
      new PlanReplica(userId, { ...this.dependencies, onConflictCopy }),
      new FavouriteReplica(userId, this.dependencies),
    ];
  }

  /** Returns whether the account changed. */
  private followSession(): boolean {
    const userId = this.dependencies.session.getSnapshot().user?.id;
    if (userId === this.account?.userId) return false;
    this.account?.controller.abort();
    this.account = userId
      ? { userId, replicas: this.createReplicas(userId), controller: new AbortController() }
      : null;
    this.scheduler.reset();
    this.unsentCount.setSnapshot(0);
    // The replicas are restored offline too. The next sync repeats a restore that failed.
    this.runExclusive((replica) => replica.restore()).catch(() => undefined);
    return true;
  }

  private handleLocalChange(): void {
    // The running operation counts when it ends.
    if (this.mutex.isLocked()) return;
    this.unsentCount.setSnapshot(this.getUnsentCount());
    if (this.unsentCount.getSnapshot() > 0) this.scheduler.scheduleUpload();
  }

  private async runSync(): Promise<void> {
    const { account } = this;
    if (!this.dependencies.sync.isOnline.getSnapshot()) return;
    try {
      await this.runExclusive(syncReplica);
    } catch (error) {
      if (account !== this.account) return;
      if (getRefusalCode(error) === null && this.getUnsentCount() > 0) this.scheduler.scheduleRetry();
      throw error;
    }
    this.scheduler.reset();
    this.handleLocalChange();
  }

  /** Runs `operation` on each replica of the current account. One that fails does not stop the other. */
  private async runExclusive(
    operation: (replica: Replica, signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const { account } = this;
    if (!account) return;
    await this.mutex.runExclusive(async () => {
      if (account !== this.account) return;
      const runs = account.replicas.map((replica) => operation(replica, account.controller.signal));
      await Promise.allSettled(runs);
      this.unsentCount.setSnapshot(this.getUnsentCount());
      await Promise.all(runs);
    });
  }
}

/** Pushes first, so that the server, which keeps both sides of a conflict, sees every local edit. */
async function syncReplica(replica: Replica, signal: AbortSignal): Promise<void> {
  await replica.restore();
  let refusal: unknown = null;
  try {
    await replica.push(signal);
  } catch (error) {
    if (getRefusalCode(error) === null) throw error;
    refusal = error;
  }
  try {
    await replica.pull(signal);
  } catch (error) {
    if (!hasErrorCode(error, "cursor_ahead")) throw error;
    // The server's database was restored from a backup, and may lack what this device has.
    await replica.reset();
    return syncReplica(replica, signal);
  }
  if (refusal !== null) throw refusal;
}
