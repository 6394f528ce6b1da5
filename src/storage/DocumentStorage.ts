import type { ValueStorage } from "../device/adapters";
import { ObservableState } from "../domain/state/ObservableState";
import { ChunkedTextStorage } from "./ChunkedTextStorage";
import { decodeDocument, encodeDocument, type DocumentFormat, type UnreadableReason } from "./documentCodec";
import { StorageError } from "./StorageError";

export interface UnreadableDocument {
  readonly key: string;
  readonly label: string;
  readonly reason: UnreadableReason;
  readonly text: string;
}

/**
 * Versioned, validated JSON documents by key. Callers serialise their own writes to a key.
 * A key must not contain "#", which marks chunks and archived copies.
 */
export class DocumentStorage {
  /** User data that failed to read since launch. */
  readonly unreadableDocuments = new ObservableState<readonly UnreadableDocument[]>([]);
  private readonly texts: ChunkedTextStorage;

  constructor(
    private readonly values: ValueStorage,
    private readonly createId: () => string,
  ) {
    this.texts = new ChunkedTextStorage(values);
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.values.getKeys()).filter((key) => key.startsWith(prefix) && !key.includes("#"));
  }

  /** Resolves to one document per key; undefined where it is absent or unreadable. */
  async readDocuments<T>(format: DocumentFormat<T>, keys: readonly string[]): Promise<(T | undefined)[]> {
    const texts = await this.texts.readTexts(keys);
    return keys.map((key, index) => {
      const text = texts[index];
      if (text === null || text === undefined) return undefined;
      const decoded = decodeDocument(format, text);
      if (decoded.status === "valid") return decoded.data;
      if (format.userDataLabel) {
        const others = this.unreadableDocuments.getSnapshot().filter((document) => document.key !== key);
        const unreadable = { key, label: format.userDataLabel, reason: decoded.status, text };
        this.unreadableDocuments.setSnapshot([...others, unreadable]);
      }
      return undefined;
    });
  }

  /** Each document is written atomically; the group is not. */
  async writeDocuments<T>(
    format: DocumentFormat<T>,
    entries: readonly (readonly [key: string, data: T])[],
  ): Promise<void> {
    await this.changeKeys(
      entries.map(([key]) => key),
      () => this.texts.writeTexts(entries.map(([key, data]) => [key, encodeDocument(format, data)])),
    );
  }

  async removeDocuments(keys: readonly string[]): Promise<void> {
    await this.changeKeys(keys, () => this.texts.removeTexts(keys));
  }

  /** Erases every value under `prefix`, including unreadable documents and their archived copies. */
  async erasePrefix(prefix: string): Promise<void> {
    await this.texts.removeTexts((await this.values.getKeys()).filter((key) => key.startsWith(prefix)));
    this.hideUnreadableDocuments(prefix);
  }

  /** Stops reporting the unreadable documents under `prefix` until they are read again. */
  hideUnreadableDocuments(prefix: string): void {
    this.forgetUnreadable((document) => document.key.startsWith(prefix));
  }

  /** Moves the unreadable documents under `fromPrefix` unchanged. One whose new key is taken is archived there. */
  async moveUnreadableDocuments(fromPrefix: string, toPrefix: string): Promise<void> {
    for (const document of this.unreadableDocuments.getSnapshot()) {
      if (!document.key.startsWith(fromPrefix)) continue;
      const key = toPrefix + document.key.slice(fromPrefix.length);
      const [existingText] = await this.texts.readTexts([key]);
      try {
        await this.texts.writeTexts([
          [existingText === null ? key : this.createArchiveKey(key), document.text],
        ]);
        await this.texts.removeTexts([document.key]);
      } catch (cause) {
        throw new StorageError("write_failed", key, cause);
      }
      const others = this.unreadableDocuments.getSnapshot().filter((other) => other !== document);
      this.unreadableDocuments.setSnapshot(
        existingText === null ? [...others, { ...document, key }] : others,
      );
    }
  }

  /** Moves every damaged document to an archive key, where it is kept but no longer reported. */
  async archiveDamagedDocuments(): Promise<void> {
    const damaged = this.unreadableDocuments.getSnapshot().filter(({ reason }) => reason === "damaged");
    await this.removeDocuments(damaged.map(({ key }) => key));
  }

  /** Runs `change` once no unreadable user data under `keys` can be lost by it. */
  private async changeKeys(keys: readonly string[], change: () => Promise<void>): Promise<void> {
    const affected = this.unreadableDocuments.getSnapshot().filter(({ key }) => keys.includes(key));
    const newer = affected.find(({ reason }) => reason === "newer_version");
    if (newer) throw new StorageError("newer_version", newer.key);
    try {
      if (affected.length > 0) {
        await this.texts.writeTexts(affected.map(({ key, text }) => [this.createArchiveKey(key), text]));
      }
      await change();
    } catch (cause) {
      throw new StorageError("write_failed", keys[0] ?? "", cause);
    }
    if (affected.length > 0) this.forgetUnreadable((document) => affected.includes(document));
  }

  private createArchiveKey(key: string): string {
    return `${key}#damaged-${this.createId()}`;
  }

  private forgetUnreadable(isMatch: (document: UnreadableDocument) => boolean): void {
    this.unreadableDocuments.setSnapshot(
      this.unreadableDocuments.getSnapshot().filter((document) => !isMatch(document)),
    );
  }
}
