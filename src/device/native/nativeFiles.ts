import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { FileStorage } from "../adapters";

/** Android streams into the destination, so a download goes to a temporary file and is moved when complete. */
export function createNativeFiles(): FileStorage {
  const mediaDirectory = new Directory(Paths.document, "media");
  const downloadDirectory = new Directory(Paths.cache, "downloads");
  mediaDirectory.create({ idempotent: true });
  // Whatever is left belongs to a download that was interrupted by the end of the process.
  if (downloadDirectory.exists) downloadDirectory.delete();

  return {
    listFiles: async () => mediaDirectory.list().map(({ name, size }) => ({ name, byteCount: size ?? 0 })),

    async downloadFile({ url, name, expectedByteCount, signal, onProgress }) {
      downloadDirectory.create({ idempotent: true });
      const temporaryFile = new File(downloadDirectory, randomUUID());
      try {
        const file = await File.downloadFileAsync(url, temporaryFile, {
          signal,
          onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
        });
        const byteCount = file.size;
        if (expectedByteCount !== undefined && byteCount !== expectedByteCount) {
          throw new Error(`Download of ${name} has ${byteCount} bytes, expected ${expectedByteCount}`);
        }
        await file.move(new File(mediaDirectory, name), { overwrite: true });
        return { name, byteCount };
      } finally {
        if (temporaryFile.exists) temporaryFile.delete();
      }
    },

    async removeFile(name) {
      const file = new File(mediaDirectory, name);
      if (file.exists) file.delete();
    },

    getFileUri: (name) => new File(mediaDirectory, name).uri,
    getAvailableByteCount: async () => Paths.availableDiskSpace,
  };
}
