import type { ValueStorage } from "../../src/device/adapters";

const MAX_VALUE_BYTES = 1_000_000;

/** AsyncStorage in memory, with Android's size limits and iOS's non-atomic multi-key writes. */
export class MemoryValueStorage implements ValueStorage {
  readonly entries: Map<string, string>;
  /** Total capacity; a write beyond it fails as SQLite's does. */
  capacityBytes = Infinity;
  /** The number of single-key writes and removals so far. */
  writeCount = 0;
  /** Once `writeCount` reaches this, every write fails, as if the app had been killed. */
  killAtWriteCount = Infinity;
  usedBytes = 0;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.entries = new Map(entries);
    for (const value of this.entries.values()) this.usedBytes += Buffer.byteLength(value);
  }

  /** The storage as the next launch finds it. */
  clone() {
    return new MemoryValueStorage(this.entries);
  }

  async getKeys() {
    return [...this.entries.keys()];
  }

  async getValues(keys: readonly string[]) {
    return keys.map((key) => this.entries.get(key) ?? null);
  }

  async setValues(entries: readonly (readonly [string, string])[]) {
    for (const [key, value] of entries) {
      this.countWrite();
      const byteCount = Buffer.byteLength(value);
      if (byteCount > MAX_VALUE_BYTES) throw new Error(`Value of "${key}" has ${byteCount} bytes`);
      const usedBytes = this.usedBytes - Buffer.byteLength(this.entries.get(key) ?? "") + byteCount;
      if (usedBytes > this.capacityBytes) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      this.usedBytes = usedBytes;
      this.entries.set(key, value);
    }
  }

  async removeValues(keys: readonly string[]) {
    for (const key of keys) {
      this.countWrite();
      this.usedBytes -= Buffer.byteLength(this.entries.get(key) ?? "");
      this.entries.delete(key);
    }
  }

  private countWrite() {
    if (this.writeCount >= this.killAtWriteCount) throw new Error("The app was killed");
    this.writeCount += 1;
  }
}
