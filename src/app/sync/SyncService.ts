import { z } from "zod";
import type { DeviceAdapters } from "../../device/adapters";
import { ObservableState, type Observable } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredDocument } from "../../storage/StoredDocument";
import { CoalescedTask } from "./CoalescedTask";

export type SyncPhase = "idle" | "syncing" | "failed";

/** Runs every capability's sync on launch, on reconnect, on returning to the foreground and on request. */
export class SyncService {
  readonly phase = new ObservableState<SyncPhase>("idle");
  /** Whether the device has a network. The server can still be unreachable. */
  readonly isOnline = new ObservableState(true);
  /** The number of changes that have not reached the server. */
  readonly pendingCount = new ObservableState(0);
  /** Device time of the last complete sync, for display only. */
  readonly lastSyncAt: StoredDocument<number | null>;
  private readonly tasks: CoalescedTask[] = [];
  private readonly pendingCounts: Observable<number>[] = [];

  private latestRunNumber = 0;

  constructor(
    private readonly device: Pick<DeviceAdapters, "events" | "getTime">,
    documents: DocumentStorage,
  ) {
    this.lastSyncAt = new StoredDocument(documents, {
      key: "sync/lastSyncAt",
      schemaVersion: 1,
      schema: z.number().nullable(),
      initialValue: null,
    });
  }

  /** Tasks run concurrently with each other, so a long download does not delay an upload. */
  registerTask(operation: () => Promise<void>): void {
    this.tasks.push(new CoalescedTask(operation));
  }

  registerPendingCount(count: Observable<number>): void {
    this.pendingCounts.push(count);
    count.subscribe(() => this.updatePendingCount());
    this.updatePendingCount();
  }

  /** The first network report triggers the launch sync. */
  start(): void {
    this.device.events.subscribeToNetwork((isConnected) => {
      this.isOnline.setSnapshot(isConnected);
      void this.requestSync();
    });
    this.device.events.subscribeToForeground(() => void this.requestSync());
  }

  /** Never rejects: the outcome is in `phase`. Does nothing without a network. */
  async requestSync(): Promise<void> {
    if (!this.isOnline.getSnapshot()) return;
    const runNumber = ++this.latestRunNumber;
    this.phase.setSnapshot("syncing");
    const results = await Promise.allSettled(this.tasks.map((task) => task.requestRun()));
    if (results.every(({ status }) => status === "fulfilled")) {
      results.push(...(await Promise.allSettled([this.lastSyncAt.update(this.device.getTime)])));
    }
    if (runNumber !== this.latestRunNumber) return;
    this.phase.setSnapshot(results.some(({ status }) => status === "rejected") ? "failed" : "idle");
  }

  private updatePendingCount(): void {
    this.pendingCount.setSnapshot(this.pendingCounts.reduce((sum, count) => sum + count.getSnapshot(), 0));
  }
}
