import type { z } from "zod";

export interface QueuedWrite<Payload = unknown> {
  readonly id: string;
  readonly kind: string;
  /** Position in the account's queue. */
  readonly sequence: number;
  /** Epoch milliseconds on the server's clock. */
  readonly timestamp: number;
  readonly payload: Payload;
  /** The server's error code once it has refused the write; null while the write is pending. */
  readonly refusalCode: string | null;
}

/** The error codes of the writes in a batch that the server refused, by write ID. */
export type RefusalCodes = ReadonlyMap<string, string>;

interface WriteKindBase<Payload> {
  /** Stored with each write, so it never changes. */
  readonly kind: string;
  readonly payloadSchema: z.ZodType<Payload>;
  /** User text that names the write. */
  describe(payload: Payload): string;
  /** User text for a refusal, or undefined for a generic one. */
  describeRefusal?(code: string): string | undefined;
  /** Writes of one kind and partition upload in order; partitions do not wait for each other. */
  getPartitionKey?(payload: Payload): string;
  /** Combines `next` with the write just before it, which was never sent. Null keeps them apart. */
  mergePayloads?(previous: Payload, next: Payload): Payload | null;
  /** The payload that replaces a refused one when the user retries it. */
  createRetryPayload?(payload: Payload): Payload;
  /** Called synchronously once a change to this kind's pending writes is stored. */
  onPendingChange?(removed: readonly QueuedWrite<Payload>[], added: readonly QueuedWrite<Payload>[]): void;
}

interface SingleWriteKind<Payload> extends WriteKindBase<Payload> {
  /** Must be idempotent: it runs again when its response is lost or the app is killed. */
  upload(payload: Payload, writeId: string): Promise<unknown>;
}

interface BatchedWriteKind<Payload> extends WriteKindBase<Payload> {
  readonly maxBatchSize: number;
  /** Must be idempotent. `writes` share one partition. */
  uploadBatch(writes: readonly QueuedWrite<Payload>[]): Promise<RefusalCodes>;
}

export type WriteKind<Payload = unknown> = SingleWriteKind<Payload> | BatchedWriteKind<Payload>;

/** One kind's view of the signed-in account's queue. */
export interface WriteChannel<Payload> {
  /** Resolves once the write is stored. Rejects, changing nothing, when it cannot be. */
  enqueue(payload: Payload): Promise<void>;
  /** Like `enqueue`, but `createPayload` runs after all earlier writes are stored. Null queues nothing. */
  enqueueDerived(createPayload: () => Payload | null): Promise<void>;
  /** Pending writes in upload order, then refused ones. */
  listWrites(): QueuedWrite<Payload>[];
}
