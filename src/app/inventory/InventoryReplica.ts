import { Mutex } from "async-mutex";
import { z } from "zod";
import { addConflicts, conflictSchema, type InventoryConflict } from "../../domain/inventory/conflicts";
import type { PendingEdit } from "../../domain/inventory/edits";
import { LayeredInventory } from "../../domain/inventory/LayeredInventory";
import { yieldToEventLoop } from "../../domain/yieldToEventLoop";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { InventoryLog, type LogSegment, ROWS_PER_TASK } from "../../storage/InventoryLog";
import { StoredDocument } from "../../storage/StoredDocument";
import type { CompanyService } from "../company/CompanyService";
import { getCompanyParams } from "../company/fetchDirectory";
import type { QueuedWrite, RefusalCodes } from "../queue/writeKind";
import { CoalescedTask } from "../sync/CoalescedTask";
import { toInventoryWrite } from "./toInventoryWrite";

/** A full page or batch is about 1 MB, which takes longer than the default timeout on a weak signal. */
const REQUEST_OPTIONS = { timeoutMs: 45_000 };

export interface ReplicaDependencies {
  readonly companyId: string;
  readonly keyPrefix: string;
  readonly documents: DocumentStorage;
  readonly companies: Pick<CompanyService, "send">;
  readonly onChange: () => void;
}

/** One company's inventory on this device, and its exchanges with the server. */
export class InventoryReplica {
  readonly inventory = new LayeredInventory();
  readonly conflicts: StoredDocument<readonly InventoryConflict[]>;
  isLoaded = false;
  isClosed = false;
  /** Whether every row has been downloaded at least once. */
  isComplete = false;
  hasPullFailed = false;
  private cursor: string | null = null;
  private readonly log: InventoryLog;
  private readonly pullTask = new CoalescedTask(() => this.runPull());
  /** One request at a time, so each response is at least as new as the rows that it replaces. */
  private readonly requestMutex = new Mutex();
  private readonly storageMutex = new Mutex();

  constructor(private readonly dependencies: ReplicaDependencies) {
    const { documents, keyPrefix, onChange } = dependencies;
    this.log = new InventoryLog(documents, `${keyPrefix}log/`);
    this.conflicts = new StoredDocument<readonly InventoryConflict[]>(documents, {
      key: `${keyPrefix}conflicts`,
      schemaVersion: 1,
      schema: z.array(conflictSchema),
      initialValue: [],
    });
    this.conflicts.subscribe(onChange);
  }

  async load(): Promise<void> {
    if (this.isLoaded) return;
    await this.storageMutex.runExclusive(async () => {
      if (this.isLoaded) return;
      const [segments] = await Promise.all([this.log.read(), this.conflicts.load()]);
      for (const segment of segments) {
        this.applySegment(segment);
        if (segment.rows.length === ROWS_PER_TASK) await yieldToEventLoop();
      }
      this.isLoaded = true;
      this.dependencies.onChange();
    });
  }

  /** Resolves once no further storage write can happen. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.storageMutex.waitForUnlock();
  }

  /** Reads the rows that changed since the last read. */
  pull(): Promise<void> {
    return this.pullTask.requestRun();
  }

  /** Resolves once the resulting rows and conflicts are stored, so the queue may then forget `writes`. */
  upload(writes: readonly QueuedWrite<PendingEdit>[]): Promise<RefusalCodes> {
    const { companyId, companies } = this.dependencies;
    const request = { params: getCompanyParams(companyId), body: { writes: writes.map(toInventoryWrite) } };
    return this.runRequest(async () => {
      const { results, items, locations } = await companies.send(
        companyId,
        (http) => http.PUT("/companies/{companyId}/inventory", request),
        REQUEST_OPTIONS,
      );
      await this.storeChanges(
        { isSnapshot: false, rows: items, locations, cursor: this.cursor, isComplete: this.isComplete },
        results.flatMap(({ conflict }) => conflict ?? []),
      );
      const refusalCodes = new Map<string, string>();
      writes.forEach(({ id }, index) => {
        const code = results[index]?.code;
        if (code) refusalCodes.set(id, code);
      });
      return refusalCodes;
    });
  }

  dismissConflicts(conflictIds: readonly string[]): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      if (this.isClosed) return;
      await this.conflicts.update((conflicts) => conflicts.filter(({ id }) => !conflictIds.includes(id)));
    });
  }

  private async runRequest<T>(exchange: () => Promise<T>): Promise<T> {
    await this.load();
    return this.requestMutex.runExclusive(() => {
      // After a change of account, the request would carry another user's token.
      if (this.isClosed) throw new Error(`The inventory of company ${this.dependencies.companyId} is closed`);
      return exchange();
    });
  }

  private async runPull(): Promise<void> {
    let hasFailed = true;
    try {
      let hasMore = true;
      while (hasMore) hasMore = await this.runRequest(() => this.pullPage());
      hasFailed = false;
    } catch (error) {
      if (!this.isClosed) throw error;
    } finally {
      if (hasFailed !== this.hasPullFailed) {
        this.hasPullFailed = hasFailed;
        this.dependencies.onChange();
      }
    }
  }

  /** Resolves to whether another page follows. */
  private async pullPage(): Promise<boolean> {
    const { companyId, companies } = this.dependencies;
    const params = { ...getCompanyParams(companyId), query: { since: this.cursor ?? undefined } };
    const { items, locations, conflicts, cursor, hasMore, reset } = await companies.send(
      companyId,
      (http) => http.GET("/companies/{companyId}/inventory", { params }),
      REQUEST_OPTIONS,
    );
    const isSnapshot = reset || this.cursor === null;
    if (!isSnapshot && cursor === this.cursor && this.isComplete) return hasMore;
    const isComplete = !hasMore || (this.isComplete && !isSnapshot);
    await this.storeChanges({ isSnapshot, rows: items, locations, cursor, isComplete }, conflicts);
    return hasMore;
  }

  private storeChanges(segment: LogSegment, conflicts: readonly InventoryConflict[]): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      if (this.isClosed) return;
      // Notices come first: once the cursor is stored, the server does not send them again.
      await this.conflicts.update((current) => addConflicts(current, conflicts));
      await this.log.append(segment);
      this.applySegment(segment);
      this.dependencies.onChange();
      if (!this.log.needsCompaction(this.inventory.getServerRowCount())) return;
      // Without the snapshot the log is longer but whole, and the next change tries again.
      await this.log
        .append({ ...segment, ...this.inventory.getServerData(), isSnapshot: true })
        .catch(() => undefined);
    });
  }

  private applySegment(segment: LogSegment): void {
    if (segment.isSnapshot) this.inventory.clearServerData();
    this.inventory.applyServerChanges(segment);
    this.cursor = segment.cursor;
    this.isComplete = segment.isComplete;
  }
}
