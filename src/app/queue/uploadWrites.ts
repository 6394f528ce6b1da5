import { getRefusalCode } from "../../protocol/ApiError";
import type { AccountQueue } from "./AccountQueue";
import type { QueuedWrite, RefusalCodes, WriteKind } from "./writeKind";

async function sendBatch(kind: WriteKind, batch: readonly QueuedWrite[]): Promise<RefusalCodes> {
  if ("uploadBatch" in kind) return kind.uploadBatch(batch);
  for (const { payload, id } of batch) await kind.upload(payload, id);
  return new Map();
}

async function uploadPartition(queue: AccountQueue, kind: WriteKind, partitionKey?: string): Promise<void> {
  const maxBatchSize = "uploadBatch" in kind ? kind.maxBatchSize : 1;
  const isInPartition = (write: QueuedWrite): boolean =>
    write.kind === kind.kind && kind.getPartitionKey?.(write.payload) === partitionKey;
  let batchSize = maxBatchSize;
  for (;;) {
    const batch = await queue.takeBatch((pending) => [...pending].filter(isInPartition).slice(0, batchSize));
    // After a change of account, a request would carry another user's token.
    if (batch.length === 0 || queue.isClosed) return;
    try {
      await queue.settleBatch(batch, await sendBatch(kind, batch));
      batchSize = Math.min(batchSize * 2, maxBatchSize);
    } catch (error) {
      const code = getRefusalCode(error);
      if (code === null) throw error;
      // Halving a refused batch fits it within the body limit, or isolates the one invalid write.
      if (batch.length > 1) batchSize = Math.ceil(batch.length / 2);
      else await queue.settleBatch(batch, new Map(batch.map(({ id }) => [id, code])));
    }
  }
}

/** Uploads every pending write of `queue`. Rejects with the first transient error, after all partitions end. */
export async function uploadWrites(queue: AccountQueue, kinds: Iterable<WriteKind>): Promise<void> {
  await queue.load();
  const pending = [...queue.pendingById.values()];
  const uploads = [...kinds].flatMap((kind) => {
    const writes = pending.filter((write) => write.kind === kind.kind);
    const partitionKeys = new Set(writes.map(({ payload }) => kind.getPartitionKey?.(payload)));
    return [...partitionKeys].map((partitionKey) => uploadPartition(queue, kind, partitionKey));
  });
  await Promise.allSettled(uploads);
  await Promise.all(uploads);
}
