import { ObservableState, type Observable } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { CoalescedTask } from "../sync/CoalescedTask";
import type { SyncService } from "../sync/SyncService";
import { AccountQueue, getQueueKeyPrefix } from "./AccountQueue";
import type { ServerClock } from "./ServerClock";
import { UploadScheduler } from "./UploadScheduler";
import { uploadWrites } from "./uploadWrites";
import type { QueuedWrite, WriteChannel, WriteKind } from "./writeKind";

const GENERIC_REFUSAL = "The server did not accept this change.";

export interface FailedWrite {
  readonly id: string;
  readonly kind: string;
  /** User text. */
  readonly description: string;
  /** User text. */
  readonly reason: string;
}

export interface QueueState {
  readonly pendingCount: number;
  readonly failed: readonly FailedWrite[];
}

export interface WriteQueueDependencies {
  readonly documents: DocumentStorage;
  readonly createId: () => string;
  readonly clock: Pick<ServerClock, "getTime">;
  readonly sync: Pick<SyncService, "isOnline" | "registerTask" | "registerPendingCount">;
  readonly session: Observable<{ readonly user: { readonly id: string } | null }>;
}

/** Stores the signed-in account's writes and uploads them until the server accepts or refuses each one. */
export class WriteQueue {
  /** A new snapshot follows every change to the queue. */
  readonly state = new ObservableState<QueueState>({ pendingCount: 0, failed: [] });
  private readonly pendingCount = new ObservableState(0);
  private readonly kindsByName = new Map<string, WriteKind>();
  private readonly uploadTask = new CoalescedTask(() => this.runUpload());
  private readonly scheduler: UploadScheduler;
  private account: AccountQueue | null = null;

  constructor(private readonly dependencies: WriteQueueDependencies) {
    const { sync } = dependencies;
    // A failed upload schedules its own retry.
    this.scheduler = new UploadScheduler(sync.isOnline, () => void this.flush().catch(() => undefined));
    sync.registerTask(() => this.flush());
    sync.registerPendingCount(this.pendingCount);
  }

  /** Every kind is registered before `load`. */
  register<Payload>(kind: WriteKind<Payload>): WriteChannel<Payload> {
    this.kindsByName.set(kind.kind, kind);
    const enqueueDerived = async (createPayload: () => Payload | null): Promise<void> => {
      await this.getAccount().append(kind, createPayload);
      this.scheduler.scheduleUpload();
    };
    return {
      enqueue: (payload) => enqueueDerived(() => payload),
      enqueueDerived,
      listWrites: () =>
        (this.account?.listWrites() ?? []).filter(
          (write): write is QueuedWrite<Payload> => write.kind === kind.kind,
        ),
    };
  }

  /** Reads the signed-in account's writes, and follows the session from then on. */
  async load(): Promise<void> {
    this.dependencies.session.subscribe(() => this.followSession());
    this.followSession();
    await this.account?.load();
  }

  /** Uploads now. Rejects when a write is still pending because of a transient error. */
  flush(): Promise<void> {
    return this.uploadTask.requestRun();
  }

  async retry(writeId: string): Promise<void> {
    await this.getAccount().retry(writeId);
    this.scheduler.scheduleUpload();
  }

  async discard(writeId: string): Promise<void> {
    await this.getAccount().discard(({ id }) => id === writeId);
  }

  /** Discards the writes of every kind in one partition, and resolves to their number. */
  discardPartition(partitionKey: string): Promise<number> {
    return this.getAccount().discard(
      ({ kind, payload }) => this.kindsByName.get(kind)?.getPartitionKey?.(payload) === partitionKey,
    );
  }

  getUnsentCount(): number {
    const { pendingCount, failed } = this.state.getSnapshot();
    return pendingCount + failed.length;
  }

  /** Erases the writes of `userId`, on signing out. */
  async erase(userId: string): Promise<void> {
    if (this.account?.userId === userId) await this.account.close();
    await this.dependencies.documents.erasePrefix(getQueueKeyPrefix(userId));
  }

  /** Stops reporting the unreadable writes of `userId`, after a refused token. */
  async suspend(userId: string): Promise<void> {
    this.dependencies.documents.hideUnreadableDocuments(getQueueKeyPrefix(userId));
  }

  private getAccount(): AccountQueue {
    if (this.account === null) throw new Error("The write queue needs a signed-in user");
    return this.account;
  }

  private followSession(): void {
    const { documents, createId, clock, session } = this.dependencies;
    const userId = session.getSnapshot().user?.id;
    if (userId === this.account?.userId) return;
    void this.account?.close();
    this.account = null;
    this.scheduler.reset();
    this.publishState();
    if (userId === undefined) return;
    this.account = new AccountQueue(userId, {
      documents,
      createId,
      getServerTime: () => clock.getTime(),
      kindsByName: this.kindsByName,
      onChange: () => this.publishState(),
    });
    this.account.load().then(
      () => this.scheduleRemainingWrites(),
      // Every operation on the queue reads it first, and reports the error if it persists.
      () => undefined,
    );
  }

  private async runUpload(): Promise<void> {
    const { account } = this;
    if (account === null || !this.dependencies.sync.isOnline.getSnapshot()) return;
    try {
      await uploadWrites(account, this.kindsByName.values());
    } catch (error) {
      if (account.isClosed) return;
      this.scheduler.scheduleRetry();
      throw error;
    }
    this.scheduler.reset();
    this.scheduleRemainingWrites();
  }

  private scheduleRemainingWrites(): void {
    if (this.pendingCount.getSnapshot() > 0) this.scheduler.scheduleUpload();
  }

  private publishState(): void {
    const pendingCount = this.account?.pendingById.size ?? 0;
    const failed = [...(this.account?.refusedById.values() ?? [])].map((write) =>
      this.describeFailure(write),
    );
    this.pendingCount.setSnapshot(pendingCount);
    this.state.setSnapshot({ pendingCount, failed });
  }

  private describeFailure({ id, kind, payload, refusalCode }: QueuedWrite): FailedWrite {
    const writeKind = this.kindsByName.get(kind);
    return {
      id,
      kind,
      description: writeKind?.describe(payload) ?? "",
      reason: writeKind?.describeRefusal?.(refusalCode ?? "") ?? GENERIC_REFUSAL,
    };
  }
}
