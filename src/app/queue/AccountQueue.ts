import { Mutex } from "async-mutex";
import { z } from "zod";
import type { DocumentFormat } from "../../storage/documentCodec";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import type { QueuedWrite, RefusalCodes, WriteKind } from "./writeKind";

export interface AccountQueueDependencies {
  readonly documents: DocumentStorage;
  readonly createId: () => string;
  readonly getServerTime: () => number;
  readonly kindsByName: ReadonlyMap<string, WriteKind>;
  readonly onChange: () => void;
}

export function getQueueKeyPrefix(userId: string): string {
  return `queue/${userId}/`;
}

/** A write of an unknown kind, or with a payload that its kind rejects, is unreadable: kept and reported. */
function createWriteFormat(kindsByName: ReadonlyMap<string, WriteKind>): DocumentFormat<QueuedWrite> {
  const schema = z
    .object({
      id: z.string(),
      kind: z.string(),
      sequence: z.int(),
      timestamp: z.number(),
      payload: z.unknown(),
      refusalCode: z.string().nullable(),
    })
    .refine(({ kind, payload }) => kindsByName.get(kind)?.payloadSchema.safeParse(payload).success);
  return { schemaVersion: 1, schema, userDataLabel: "unsent changes" };
}

/** One account's writes, one stored key each. Memory changes only after storage has. */
export class AccountQueue {
  /** In upload order. */
  readonly pendingById = new Map<string, QueuedWrite>();
  readonly refusedById = new Map<string, QueuedWrite>();
  isClosed = false;
  private readonly mutex = new Mutex();
  private readonly format: DocumentFormat<QueuedWrite>;
  private isLoaded = false;
  private lastSequence = 0;
  private lastTimestamp = 0;
  /** The newest write, while it is certain that no request has carried it. */
  private unsentWrite: QueuedWrite | null = null;

  constructor(
    readonly userId: string,
    private readonly dependencies: AccountQueueDependencies,
  ) {
    this.format = createWriteFormat(dependencies.kindsByName);
  }

  load(): Promise<void> {
    return this.runExclusive(async () => undefined);
  }

  /** Resolves once no further storage write can happen. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitForUnlock();
  }

  append(kind: WriteKind, createPayload: () => unknown): Promise<void> {
    return this.runExclusive(async () => {
      const payload = createPayload();
      if (payload === null) return;
      const previous = this.unsentWrite?.kind === kind.kind ? this.unsentWrite : null;
      const mergedPayload = previous && kind.mergePayloads?.(previous.payload, payload);
      const write = mergedPayload
        ? this.createWrite(previous.id, kind, mergedPayload)
        : this.createWrite(this.dependencies.createId(), kind, payload);
      await this.putWrites([write]);
      this.unsentWrite = write;
    });
  }

  /** Moves a refused write to the end of the pending ones. */
  retry(writeId: string): Promise<void> {
    return this.runExclusive(async () => {
      const write = this.refusedById.get(writeId);
      const kind = write && this.dependencies.kindsByName.get(write.kind);
      if (!kind) return;
      const payload = kind.createRetryPayload?.(write.payload) ?? write.payload;
      await this.putWrites([this.createWrite(writeId, kind, payload)]);
    });
  }

  /** Returns the pending writes that `select` picks. From here on they count as possibly sent. */
  takeBatch(select: (pending: Iterable<QueuedWrite>) => QueuedWrite[]): Promise<QueuedWrite[]> {
    return this.runExclusive(async () => {
      this.unsentWrite = null;
      return select(this.pendingById.values());
    });
  }

  /** Marks the writes in `refusalCodes` as refused and removes the rest of `batch`. */
  settleBatch(batch: readonly QueuedWrite[], refusalCodes: RefusalCodes): Promise<void> {
    return this.runExclusive(async () => {
      const writes = batch
        .filter(({ id }) => this.pendingById.has(id))
        .map((write) => ({ ...write, refusalCode: refusalCodes.get(write.id) ?? null }));
      // Removals come first: on full storage they free the space that the refusals need.
      await this.removeWrites(writes.filter(({ refusalCode }) => refusalCode === null));
      await this.putWrites(writes.filter(({ refusalCode }) => refusalCode !== null));
    });
  }

  /** Resolves to the number of writes removed. */
  discard(isMatch: (write: QueuedWrite) => boolean): Promise<number> {
    return this.runExclusive(async () => {
      const writes = this.listWrites().filter(isMatch);
      await this.removeWrites(writes);
      return writes.length;
    });
  }

  listWrites(): QueuedWrite[] {
    return [...this.pendingById.values(), ...this.refusedById.values()];
  }

  private runExclusive<T>(operation: () => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) throw new Error(`The queue of user ${this.userId} is closed`);
      if (!this.isLoaded) await this.readWrites();
      return operation();
    });
  }

  private async readWrites(): Promise<void> {
    const { documents } = this.dependencies;
    const keys = await documents.listKeys(getQueueKeyPrefix(this.userId));
    const writes = (await documents.readDocuments(this.format, keys))
      .filter((write) => write !== undefined)
      .sort((first, second) => first.sequence - second.sequence);
    this.isLoaded = true;
    this.applyChange([], writes);
  }

  private createWrite(id: string, { kind }: WriteKind, payload: unknown): QueuedWrite {
    // Once the queue is empty the floor is dropped, so one wrong clock reading does not affect later writes.
    const floor = this.pendingById.size > 0 ? this.lastTimestamp + 1 : 0;
    const timestamp = Math.max(this.dependencies.getServerTime(), floor);
    return { id, kind, sequence: this.lastSequence + 1, timestamp, payload, refusalCode: null };
  }

  private getKey({ id }: QueuedWrite): string {
    return getQueueKeyPrefix(this.userId) + id;
  }

  private async putWrites(writes: readonly QueuedWrite[]): Promise<void> {
    if (writes.length === 0) return;
    const entries = writes.map((write) => [this.getKey(write), write] as const);
    await this.dependencies.documents.writeDocuments(this.format, entries);
    this.applyChange(writes, writes);
  }

  private async removeWrites(writes: readonly QueuedWrite[]): Promise<void> {
    if (writes.length === 0) return;
    await this.dependencies.documents.removeDocuments(writes.map((write) => this.getKey(write)));
    this.applyChange(writes, []);
  }

  /** Forgets the writes with the IDs of `outdated`, then appends `current`. */
  private applyChange(outdated: readonly QueuedWrite[], current: readonly QueuedWrite[]): void {
    if (this.isClosed) return;
    this.unsentWrite = null;
    const removed = outdated.flatMap(({ id }) => this.pendingById.get(id) ?? []);
    for (const { id } of outdated) {
      this.pendingById.delete(id);
      this.refusedById.delete(id);
    }
    for (const write of current) {
      this.lastSequence = Math.max(this.lastSequence, write.sequence);
      (write.refusalCode === null ? this.pendingById : this.refusedById).set(write.id, write);
    }
    const added = current.filter(({ refusalCode }) => refusalCode === null);
    this.lastTimestamp = added[added.length - 1]?.timestamp ?? this.lastTimestamp;
    for (const kind of this.dependencies.kindsByName.values()) {
      const isOfKind = (write: QueuedWrite): boolean => write.kind === kind.kind;
      kind.onPendingChange?.(removed.filter(isOfKind), added.filter(isOfKind));
    }
    this.dependencies.onChange();
  }
}
