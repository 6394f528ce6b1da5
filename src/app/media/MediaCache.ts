import { z } from "zod";
import type { FileStorage } from "../../device/adapters";
import type { Media } from "../../domain/catalogue/fixture";
import type { MediaFile } from "../../domain/catalogue/mediaFiles";
import { ObservableState } from "../../domain/state/ObservableState";
import type { ApiClient } from "../../protocol/ApiClient";
import type { CatalogueStorage } from "../../storage/catalogue/CatalogueStorage";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredCollection } from "../../storage/StoredCollection";
import { downloadMediaFile, type TransferOptions } from "./downloadMediaFile";

const openedManualSchema = z.object({ fileKey: z.string(), brandId: z.string() });
type OpenedManual = z.infer<typeof openedManualSchema>;

/** A new snapshot follows every change, but all share one map. */
export interface MediaCacheState {
  readonly byteCountsByKey: ReadonlyMap<string, number>;
}

/**
 * Photos and manuals on the device, each named by its file key. A file is cached when the media directory
 * holds it, and it is kept while a downloaded brand, a pinned fixture or an opened manual refers to it.
 */
export class MediaCache {
  private readonly byteCountsByKey = new Map<string, number>();
  readonly state = new ObservableState<MediaCacheState>({ byteCountsByKey: this.byteCountsByKey });
  private readonly openedManuals: StoredCollection<OpenedManual>;
  private readonly transfersByKey = new Map<string, Promise<unknown>>();

  constructor(
    private readonly files: FileStorage,
    documents: DocumentStorage,
    private readonly api: ApiClient,
    private readonly storage: CatalogueStorage,
  ) {
    this.openedManuals = new StoredCollection<OpenedManual>(documents, {
      keyPrefix: "media/openedManuals/",
      schemaVersion: 1,
      schema: openedManualSchema,
      getId: ({ fileKey, brandId }) => `${brandId}/${fileKey}`,
    });
  }

  async load(): Promise<void> {
    for (const { name, byteCount } of await this.files.listFiles()) this.byteCountsByKey.set(name, byteCount);
    this.publishState();
  }

  getLocalUri(fileKey: string): string | null {
    return this.byteCountsByKey.has(fileKey) ? this.files.getFileUri(fileKey) : null;
  }

  getRemoteUrl(fileKey: string): string {
    return this.api.getMediaUrl(fileKey);
  }

  /**
   * Resolves to the manual's local URI, downloading it first if needed. It stays cached until its brand's
   * downloads are removed. Rejects with ApiError, or with StorageError when the device is full.
   */
  async openManual(manual: Media, brandId: string, options: TransferOptions = {}): Promise<string> {
    const { fileKey } = manual;
    if (fileKey === null) throw new Error(`Manual ${manual.id} has a sourceUrl and no fileKey`);
    await this.openedManuals
      .update(() => ({ put: [{ fileKey, brandId }] }))
      .catch((error: unknown) => {
        // A full device must still open the manuals that it holds.
        if (!this.byteCountsByKey.has(fileKey)) throw error;
      });
    await this.cacheFile({ fileKey, byteCount: manual.bytes, kind: "manual" }, options);
    return this.files.getFileUri(fileKey);
  }

  listMissingFiles(files: readonly MediaFile[]): MediaFile[] {
    return files.filter(({ fileKey }) => !this.byteCountsByKey.has(fileKey));
  }

  /** Returns the files that belong to the brand's download: its photos, and its manuals if they are on. */
  listBrandFiles(brandId: string): MediaFile[] {
    const { includesManuals } = this.storage.settings.getSnapshot();
    const files = this.storage.brands.bundlesById.get(brandId)?.mediaFiles ?? [];
    return files.filter(({ kind }) => kind === "photo" || includesManuals);
  }

  listPinnedFiles(fixtureId: string): MediaFile[] {
    return (this.storage.pins.bundlesById.get(fixtureId)?.mediaFiles ?? []).filter(
      ({ kind }) => kind === "photo",
    );
  }

  /** Downloads those of `files` that are not cached, one at a time. */
  async cacheFiles(files: readonly MediaFile[], { signal, onProgress }: TransferOptions = {}): Promise<void> {
    const missingFiles = this.listMissingFiles(files);
    const totalByteCount = missingFiles.reduce((sum, file) => sum + (file.byteCount ?? 1), 0);
    let finishedByteCount = 0;
    for (const file of missingFiles) {
      const byteCount = file.byteCount ?? 1;
      await this.cacheFile(file, {
        signal,
        onProgress: (fraction) => onProgress?.((finishedByteCount + fraction * byteCount) / totalByteCount),
      });
      finishedByteCount += byteCount;
    }
  }

  /** Lets `removeUnreferencedFiles` delete the opened manuals of the brands that `isRemoved` accepts. */
  async releaseOpenedManuals(isRemoved: (brandId: string) => boolean): Promise<void> {
    await this.openedManuals.update((manualsById) => ({
      removeIds: [...manualsById].filter(([, { brandId }]) => isRemoved(brandId)).map(([id]) => id),
    }));
  }

  async removeUnreferencedFiles(): Promise<void> {
    await this.openedManuals.load();
    const referencedKeys = new Set(
      [
        ...[...this.storage.brands.bundlesById.keys()].flatMap((id) => this.listBrandFiles(id)),
        ...[...this.storage.pins.bundlesById.keys()].flatMap((id) => this.listPinnedFiles(id)),
        ...this.openedManuals.getSnapshot().recordsById.values(),
      ].map(({ fileKey }) => fileKey),
    );
    const unreferencedKeys = [...this.byteCountsByKey.keys()].filter((key) => !referencedKeys.has(key));
    if (unreferencedKeys.length === 0) return;
    for (const fileKey of unreferencedKeys) this.byteCountsByKey.delete(fileKey);
    this.publishState();
    await Promise.all(unreferencedKeys.map((fileKey) => this.files.removeFile(fileKey)));
  }

  /** Two brands can ask for one file at once; the second waits, and downloads only if the first failed. */
  private async cacheFile(file: MediaFile, options: TransferOptions): Promise<void> {
    const { fileKey } = file;
    while (this.transfersByKey.has(fileKey)) await this.transfersByKey.get(fileKey)?.catch(() => undefined);
    if (this.byteCountsByKey.has(fileKey)) return;
    const transfer = downloadMediaFile(this.files, this.getRemoteUrl(fileKey), file, options)
      .then(({ byteCount }) => this.byteCountsByKey.set(fileKey, byteCount))
      .finally(() => this.transfersByKey.delete(fileKey));
    this.transfersByKey.set(fileKey, transfer);
    await transfer;
    this.publishState();
  }

  private publishState(): void {
    this.state.setSnapshot({ byteCountsByKey: this.byteCountsByKey });
  }
}
