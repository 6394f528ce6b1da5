import type { Brand } from "../../domain/catalogue/CatalogueIndex";
import type { CatalogueApi } from "../../protocol/CatalogueApi";
import type { CatalogueStorage } from "../../storage/catalogue/CatalogueStorage";
import type { TransferOptions } from "../media/downloadMediaFile";
import type { MediaCache } from "../media/MediaCache";
import type { PinnedFixtures } from "./PinnedFixtures";

/** Puts brands on the device and takes them off. A first download, an update and a repair are one operation. */
export class BrandInstaller {
  constructor(
    private readonly api: CatalogueApi,
    private readonly storage: CatalogueStorage,
    private readonly media: MediaCache,
    private readonly pins: PinnedFixtures,
  ) {}

  /** True if the device has the brand's current fixtures and all the media that belongs to its download. */
  isComplete(brand: Brand): boolean {
    return (
      this.hasCurrentFixtures(brand) &&
      this.media.listMissingFiles(this.media.listBrandFiles(brand.id)).length === 0
    );
  }

  /** Fetches the brand's fixtures unless they are current, and stores them if `isRequired` still holds. */
  async installFixtures(brand: Brand, isRequired: () => boolean, signal?: AbortSignal): Promise<void> {
    if (this.hasCurrentFixtures(brand)) return;
    const download = await this.api.fetchBrand(brand.id, signal);
    if (download) await this.storage.brands.saveBundle(brand.id, download, isRequired);
  }

  installMedia(brand: Brand, options?: TransferOptions): Promise<void> {
    return this.media.cacheFiles(this.media.listBrandFiles(brand.id), options);
  }

  /** Removes the accepted brands' fixtures and the files that nothing else uses. Pinned fixtures stay. */
  async removeBrands(isRemoved: (brandId: string) => boolean): Promise<void> {
    const brandIds = [...this.storage.brands.bundlesById.keys()].filter(isRemoved);
    // Removal is how a full device gets space back, so it goes ahead; the next sync fetches the pins.
    await this.pins.copyFromBrands(new Set(brandIds)).catch(() => undefined);
    await this.storage.brands.removeBundles(brandIds);
    await this.media.releaseOpenedManuals(isRemoved);
    await this.media.removeUnreferencedFiles();
  }

  /** Any other timestamp is out of date, an earlier one too: the server's database may have been restored. */
  private hasCurrentFixtures({ id, updatedAt }: Brand): boolean {
    return this.storage.brands.bundlesById.get(id)?.brandUpdatedAt === updatedAt;
  }
}
