import { z } from "zod";
import type { DeviceAdapters } from "../../device/adapters";
import type { DocumentStorage } from "../DocumentStorage";
import { StoredDocument } from "../StoredDocument";
import { BundleStore } from "./BundleStore";
import { IndexStore } from "./IndexStore";

const downloadRequestSchema = z.object({ isEverything: z.boolean(), brandIds: z.array(z.string()) });
export type DownloadRequest = Readonly<z.infer<typeof downloadRequestSchema>>;

const downloadSettingsSchema = z.object({
  /** Set once everything is downloaded. Sync then also downloads the brands that are added later. */
  isEverything: z.boolean(),
  includesManuals: z.boolean(),
  /** The download that was neither completed nor cancelled. */
  unfinishedRequest: downloadRequestSchema.nullable(),
});
export type DownloadSettings = Readonly<z.infer<typeof downloadSettingsSchema>>;

/** Everything that the device stores of the catalogue, media files aside. */
export class CatalogueStorage {
  readonly index: IndexStore;
  /** Downloaded brands, by brand ID. */
  readonly brands: BundleStore;
  /** Single fixtures whose brand is not downloaded, by fixture ID. */
  readonly pins: BundleStore;
  readonly settings: StoredDocument<DownloadSettings>;

  constructor(device: Pick<DeviceAdapters, "values" | "createId">, documents: DocumentStorage) {
    this.index = new IndexStore(documents);
    this.brands = new BundleStore(device, documents, "catalogue/brands/");
    this.pins = new BundleStore(device, documents, "catalogue/pins/");
    this.settings = new StoredDocument<DownloadSettings>(documents, {
      key: "catalogue/settings",
      schemaVersion: 1,
      schema: downloadSettingsSchema,
      initialValue: { isEverything: false, includesManuals: false, unfinishedRequest: null },
    });
  }

  async load(): Promise<void> {
    await Promise.all([this.index.load(), this.brands.load(), this.pins.load(), this.settings.load()]);
  }

  updateSettings(changes: Partial<DownloadSettings>): Promise<void> {
    return this.settings.update((settings) => ({ ...settings, ...changes }));
  }
}
