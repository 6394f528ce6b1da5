import type { CatalogueIndex } from "../../domain/catalogue/CatalogueIndex";
import type { CatalogueApi } from "../../protocol/CatalogueApi";
import type { BundleContent } from "../../storage/catalogue/BundleStore";
import type { CatalogueStorage } from "../../storage/catalogue/CatalogueStorage";
import type { MediaCache } from "../media/MediaCache";
import { runConcurrently } from "./runConcurrently";

/** Keeps chosen fixtures on the device, with their photos, while their brand is not downloaded. */
export class PinnedFixtures {
  /** The caller pins these again at every launch, so only their details are stored. */
  private readonly requestedIds = new Set<string>();

  constructor(
    private readonly api: CatalogueApi,
    private readonly storage: CatalogueStorage,
    private readonly media: MediaCache,
  ) {}

  get isEmpty(): boolean {
    return this.requestedIds.size === 0 && this.storage.pins.bundlesById.size === 0;
  }

  /** Returns those of `fixtureIds` that were not pinned yet. */
  addPins(fixtureIds: readonly string[]): string[] {
    const addedIds = fixtureIds.filter((id) => !this.requestedIds.has(id));
    for (const fixtureId of addedIds) this.requestedIds.add(fixtureId);
    return addedIds;
  }

  async removePins(fixtureIds: readonly string[]): Promise<void> {
    for (const fixtureId of fixtureIds) this.requestedIds.delete(fixtureId);
    if (!fixtureIds.some((id) => this.storage.pins.bundlesById.has(id))) return;
    await this.storage.pins.removeBundles(fixtureIds);
    await this.media.removeUnreferencedFiles();
  }

  /** Stores `content`, which holds the one fixture, unless it is unpinned meanwhile. */
  savePin(fixtureId: string, content: BundleContent): Promise<void> {
    return this.storage.pins.saveBundle(fixtureId, content, () => this.isPinned(fixtureId));
  }

  /** Copies the pinned fixtures out of brands that are about to be removed. Needs no connection. */
  async copyFromBrands(brandIds: ReadonlySet<string>): Promise<void> {
    const index = this.storage.index.state.getSnapshot();
    for (const fixtureId of this.requestedIds) {
      const brandId = index?.getSummary(fixtureId)?.brandId;
      if (brandId === undefined || !brandIds.has(brandId)) continue;
      const brandUpdatedAt = this.storage.brands.bundlesById.get(brandId)?.brandUpdatedAt ?? null;
      const fixture = await this.storage.brands.readFixture(brandId, fixtureId);
      if (fixture) await this.savePin(fixtureId, { brandUpdatedAt, fixtures: [fixture] });
    }
  }

  /** Fetches missing and outdated pins, and drops those that are unlisted or whose brand is downloaded. */
  async syncPins(index: CatalogueIndex): Promise<void> {
    const { brands, pins } = this.storage;
    const fixtureIds = [...new Set([...this.requestedIds, ...pins.bundlesById.keys()])];
    await runConcurrently(fixtureIds, async (fixtureId) => {
      const brand = index.getBrand(index.getSummary(fixtureId)?.brandId ?? "");
      if (!brand || brands.hasFixtures(brand.id)) {
        if (pins.bundlesById.has(fixtureId)) await pins.removeBundles([fixtureId]);
        return;
      }
      if (pins.bundlesById.get(fixtureId)?.brandUpdatedAt !== brand.updatedAt) {
        const download = await this.api.fetchFixture(fixtureId);
        if (download) await this.savePin(fixtureId, download);
      }
      await this.media.cacheFiles(this.media.listPinnedFiles(fixtureId));
    });
  }

  private isPinned(fixtureId: string): boolean {
    return this.requestedIds.has(fixtureId) || this.storage.pins.bundlesById.has(fixtureId);
  }
}
