import type { FileDownload, FileStorage } from "../../src/device/adapters";

export class MemoryFileStorage implements FileStorage {
  capacityBytes = 10_000_000_000;

  constructor(
    private readonly fetch: (request: Request) => Promise<Response>,
    readonly contentsByName = new Map<string, Uint8Array>(),
  ) {}

  async listFiles() {
    return [...this.contentsByName].map(([name, bytes]) => ({ name, byteCount: bytes.length }));
  }

  async downloadFile({ url, name, expectedByteCount, signal, onProgress }: FileDownload) {
    const response = await this.fetch(new Request(url, { signal }));
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (bytes.length > (await this.getAvailableByteCount())) throw new Error("ENOSPC");
    if (bytes.length !== (expectedByteCount ?? bytes.length))
      throw new Error(`GET ${url} has the wrong size`);
    onProgress?.(bytes.length);
    this.contentsByName.set(name, bytes);
    return { name, byteCount: bytes.length };
  }

  async removeFile(name: string) {
    this.contentsByName.delete(name);
  }

  getFileUri(name: string) {
    return `file:///media/${name}`;
  }

  async getAvailableByteCount() {
    return [...this.contentsByName.values()].reduce((rest, bytes) => rest - bytes.length, this.capacityBytes);
  }
}
