import type { ValueStorage } from "../device/adapters";
import {
  decodeChunkPointer,
  encodeChunkPointer,
  getChunkKeys,
  MAX_VALUE_LENGTH,
  splitIntoChunks,
  type ChunkPointer,
} from "./documentCodec";

/**
 * Stores text of any length in values under 1 MB. Long text is written as chunks, then the key's
 * pointer is switched, then the old chunks are removed, so a key always reads as the old or the new text.
 */
export class ChunkedTextStorage {
  /** The pointers of the chunked keys that were read or written since launch. */
  private readonly pointersByKey = new Map<string, ChunkPointer>();

  constructor(private readonly values: ValueStorage) {}

  async readTexts(keys: readonly string[]): Promise<(string | null)[]> {
    const texts = [...(await this.values.getValues(keys))];
    for (const [index, key] of keys.entries()) {
      const pointer = decodeChunkPointer(texts[index] ?? "");
      if (!pointer) continue;
      this.pointersByKey.set(key, pointer);
      texts[index] = (await this.values.getValues(getChunkKeys(key, pointer))).join("");
    }
    return texts;
  }

  async writeTexts(entries: readonly (readonly [key: string, text: string])[]): Promise<void> {
    const shortEntries = entries.filter(([, text]) => text.length <= MAX_VALUE_LENGTH);
    if (shortEntries.length > 0) await this.values.setValues(shortEntries);
    for (const [key, text] of entries) {
      if (text.length > MAX_VALUE_LENGTH) await this.writeChunks(key, text);
      else if (this.pointersByKey.has(key)) await this.removeChunks(key);
    }
  }

  async removeTexts(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.values.removeValues(keys);
    for (const key of keys) {
      if (this.pointersByKey.has(key)) await this.removeChunks(key);
    }
  }

  private async writeChunks(key: string, text: string): Promise<void> {
    const [currentValue] = await this.values.getValues([key]);
    const currentPointer = decodeChunkPointer(currentValue ?? "");
    if (currentPointer) this.pointersByKey.set(key, currentPointer);
    else this.pointersByKey.delete(key);

    const chunks = splitIntoChunks(text);
    const generation = currentPointer?.generation === "a" ? "b" : "a";
    const pointer: ChunkPointer = { generation, chunkCount: chunks.length };
    await this.values.setValues(
      getChunkKeys(key, pointer).map((chunkKey, index) => [chunkKey, chunks[index]!]),
    );
    await this.values.setValues([[key, encodeChunkPointer(pointer)]]);
    await this.removeChunks(key);
    this.pointersByKey.set(key, pointer);
  }

  /** The new text is already committed, so a failure here wastes space but does not fail the write. */
  private async removeChunks(key: string): Promise<void> {
    const pointer = this.pointersByKey.get(key);
    this.pointersByKey.delete(key);
    if (pointer) await this.values.removeValues(getChunkKeys(key, pointer)).catch(() => undefined);
  }
}
