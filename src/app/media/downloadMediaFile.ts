import type { FileStorage, StoredFile } from "../../device/adapters";
import type { MediaFile } from "../../domain/catalogue/mediaFiles";
import { ApiError } from "../../protocol/ApiError";
import { StorageError } from "../../storage/StorageError";

/** A manual can be 100 MB, so the timeout applies to the time without progress and not to the whole. */
const STALL_TIMEOUT_MS = 30_000;

export interface TransferOptions {
  readonly signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

/** The file system has no error code for a full disk, so the free space is compared instead. */
async function assertSpaceAvailable(files: FileStorage, { fileKey, byteCount }: MediaFile): Promise<void> {
  if ((await files.getAvailableByteCount()) < (byteCount ?? 1))
    throw new StorageError("write_failed", fileKey);
}

/** Rejects with StorageError when the device is full, and with ApiError for any other failure. */
export async function downloadMediaFile(
  files: FileStorage,
  url: string,
  file: MediaFile,
  { signal, onProgress }: TransferOptions,
): Promise<StoredFile> {
  await assertSpaceAvailable(files, file);
  if (signal?.aborted) throw new ApiError("cancelled");
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  signal?.addEventListener("abort", abortTransfer);
  try {
    return await files.downloadFile({
      url,
      name: file.fileKey,
      expectedByteCount: file.byteCount ?? undefined,
      signal: controller.signal,
      onProgress: (writtenByteCount) => {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        if (file.byteCount) onProgress?.(Math.min(1, writtenByteCount / file.byteCount));
      },
    });
  } catch (cause) {
    if (signal?.aborted) throw new ApiError("cancelled", null, cause);
    await assertSpaceAvailable(files, file);
    throw new ApiError("unreachable", null, cause);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortTransfer);
  }
}
