import { Mutex } from "async-mutex";
import type { DeviceAdapters } from "../../device/adapters";
import type { ApiClient } from "../../protocol/ApiClient";
import { CatalogueApi } from "../../protocol/CatalogueApi";
import { CatalogueStorage } from "../../storage/catalogue/CatalogueStorage";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { MediaCache } from "../media/MediaCache";
import type { SyncService } from "../sync/SyncService";
import { BrandInstaller } from "./BrandInstaller";
import { CatalogueService } from "./CatalogueService";
import { CatalogueSync } from "./CatalogueSync";
import { DownloadService } from "./DownloadService";
import { IndexUpdater } from "./IndexUpdater";
import { PinnedFixtures } from "./PinnedFixtures";

export interface CatalogueServices {
  readonly catalogue: CatalogueService;
  readonly downloads: DownloadService;
  readonly media: MediaCache;
}

/** Resolves once the index can be searched. Registers the catalogue's sync task. */
export async function createCatalogueServices(
  device: DeviceAdapters,
  documents: DocumentStorage,
  apiClient: ApiClient,
  sync: SyncService,
): Promise<CatalogueServices> {
  const api = new CatalogueApi(apiClient);
  const storage = new CatalogueStorage(device, documents);
  const media = new MediaCache(device.files, documents, apiClient, storage);
  const indexUpdater = new IndexUpdater(api, storage.index);
  const pins = new PinnedFixtures(api, storage, media);
  const installer = new BrandInstaller(api, storage, media, pins);
  const transferMutex = new Mutex();
  const catalogueSync = new CatalogueSync(storage, indexUpdater, installer, pins, media, transferMutex);
  const catalogue = new CatalogueService(api, storage, pins, () => void sync.requestSync());
  const downloads = new DownloadService(storage, indexUpdater, installer, media, transferMutex);

  await Promise.all([storage.load(), media.load()]);
  downloads.restoreUnfinishedDownload();
  sync.registerTask(() => catalogueSync.syncCatalogue());
  return { catalogue, downloads, media };
}
