import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import type { FileStorage } from "../adapters";

const mediaDirectory = new Directory(Paths.document, "media");
/** Android streams into the destination, so a download goes here first and is moved when it is complete. */
const downloadDirectory = new Directory(Paths.cache, "downloads");
let hasStartedDownload = false;

function getMediaPath(): string {
  return decodeURIComponent(new URL(mediaDirectory.uri).pathname);
}

async function prepareDirectories(): Promise<void> {
  // What the first download finds belongs to one that was interrupted by the end of the process.
  if (!hasStartedDownload && downloadDirectory.exists) downloadDirectory.delete();
  hasStartedDownload = true;
  downloadDirectory.create({ idempotent: true });
  mediaDirectory.create({ idempotent: true });
  // iOS backs up the document directory to iCloud, which Apple forbids for files that can be downloaded again.
  if (Platform.OS === "ios") await BlobUtil.ios.excludeFromBackupKey(getMediaPath());
}

export const nativeFiles: FileStorage = {
  async listFiles() {
    if (!mediaDirectory.exists) return [];
    // One call off the JavaScript thread. Directory.list() would block the launch with several calls for each file.
    const entries = await BlobUtil.fs.lstat(getMediaPath());
    // Despite its declared type, `size` is a string.
    return entries.map(({ filename, size }) => ({ name: filename, byteCount: Number(size) }));
  },

  async downloadFile({ url, name, expectedByteCount, signal, onProgress }) {
    await prepareDirectories();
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

  getFileUri: (name) => Paths.join(mediaDirectory, name),
  getAvailableByteCount: async () => Paths.availableDiskSpace,
};
