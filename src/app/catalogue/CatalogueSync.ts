import type { Mutex } from "async-mutex";
import type { CatalogueStorage } from "../../storage/catalogue/CatalogueStorage";
import type { MediaCache } from "../media/MediaCache";
import type { BrandInstaller } from "./BrandInstaller";
import type { IndexUpdater } from "./IndexUpdater";
import type { PinnedFixtures } from "./PinnedFixtures";
import { runConcurrently } from "./runConcurrently";

/**
 * Updates the index from the server's changes, then makes the device match the index. The second step
 * compares stored state only, so a sync that was interrupted at any point is completed by the next.
 */
export class CatalogueSync {
  constructor(
    private readonly storage: CatalogueStorage,
    private readonly indexUpdater: IndexUpdater,
    private readonly installer: BrandInstaller,
    private readonly pins: PinnedFixtures,
    private readonly media: MediaCache,
    /** Shared with downloads, which never run at the same time as a sync. */
    private readonly transferMutex: Mutex,
  ) {}

  syncCatalogue(): Promise<void> {
    return this.transferMutex.runExclusive(async () => {
      const { brands, pins, settings } = this.storage;
      await Promise.all([brands.waitForCleanup(), pins.waitForCleanup()]);
      const isFreshInstall =
        this.storage.index.state.getSnapshot() === null && brands.bundlesById.size === 0 && this.pins.isEmpty;
      if (isFreshInstall) return;

      const index = await this.indexUpdater.syncIndex();
      await brands.removeBundles([...brands.bundlesById.keys()].filter((id) => !index.getBrand(id)));

      const isRequired = (id: string): boolean =>
        settings.getSnapshot().isEverything || brands.bundlesById.has(id);
      const outdatedBrands = index.brands.filter(
        (brand) => isRequired(brand.id) && !this.installer.isComplete(brand),
      );
      // Fixtures come first, so that a photo which fails or does not fit cannot hold back a channel map.
      await runConcurrently(outdatedBrands, (brand) =>
        this.installer.installFixtures(brand, () => isRequired(brand.id)),
      );
      await this.pins.syncPins(index);
      await this.media.removeUnreferencedFiles();
      await runConcurrently(outdatedBrands, (brand) => this.installer.installMedia(brand));
    });
  }
}
