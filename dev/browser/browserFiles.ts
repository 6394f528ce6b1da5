import { createStore, del, entries, set } from "idb-keyval";
import type { FileStorage } from "../../src/device/adapters";

/** Keeps files as blobs in IndexedDB and gives them object URLs. */
export async function createBrowserFiles(): Promise<FileStorage> {
  const store = createStore("rigbook-files", "files");
  const filesByName = new Map<string, { readonly uri: string; readonly byteCount: number }>();
  const registerFile = (name: string, blob: Blob): void => {
    filesByName.set(name, { uri: URL.createObjectURL(blob), byteCount: blob.size });
  };
  for (const [name, blob] of await entries<string, Blob>(store)) registerFile(name, blob);

  return {
    listFiles: async () => [...filesByName].map(([name, { byteCount }]) => ({ name, byteCount })),
    async downloadFile({ url, name, expectedByteCount, signal, onProgress }) {
      const response = await fetch(url, { signal, cache: "no-store" });
      const blob = await response.blob();
      if (!response.ok || blob.size !== (expectedByteCount ?? blob.size)) {
        throw new Error(`GET ${url} returned status ${response.status} with ${blob.size} bytes`);
      }
      onProgress?.(blob.size);
      await set(name, blob, store);
      registerFile(name, blob);
      return { name, byteCount: blob.size };
    },
    async removeFile(name) {
      await del(name, store);
      filesByName.delete(name);
    },
    getFileUri: (name) => filesByName.get(name)?.uri ?? "",
    async getAvailableByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
