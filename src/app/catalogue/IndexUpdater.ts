import { CatalogueIndex, sortBrands } from "../../domain/catalogue/CatalogueIndex";
import { ObservableState } from "../../domain/state/ObservableState";
import type { CatalogueApi, RemoteIndex } from "../../protocol/CatalogueApi";
import type { IndexStore } from "../../storage/catalogue/IndexStore";

/** The server's brands, A–Z, with their download sizes. */
export type BrandListing = Pick<RemoteIndex, "cursor" | "brands">;

/** Brings the stored index up to date. Callers serialise the methods that write it. */
export class IndexUpdater {
  /** Held in memory only: sync does not report sizes, and they matter only with a connection. */
  readonly listing = new ObservableState<BrandListing | null>(null);

  constructor(
    private readonly api: CatalogueApi,
    private readonly store: IndexStore,
  ) {}

  /** Fetches the listing unless it is as recent as the stored index. Stores nothing. */
  async loadListing(signal?: AbortSignal): Promise<void> {
    if (!this.isListingCurrent()) await this.fetchIndex(signal);
  }

  /** Resolves to a stored index that matches the listing. */
  async prepareIndex(signal?: AbortSignal): Promise<CatalogueIndex> {
    const index = this.store.state.getSnapshot();
    return index && this.isListingCurrent() ? index : this.downloadIndex(signal);
  }

  /** Applies the server's changes since the stored cursor. Without changes, it writes nothing. */
  async syncIndex(): Promise<CatalogueIndex> {
    const index = this.store.state.getSnapshot();
    const changes = index && (await this.api.fetchChanges(index.cursor));
    if (!index || !changes) return this.downloadIndex();
    if (changes.cursor === index.cursor) return index;
    const changedIndex = await index.applyChanges(changes);
    await this.store.saveIndex(changedIndex);
    return changedIndex;
  }

  private isListingCurrent(): boolean {
    const listing = this.listing.getSnapshot();
    return listing !== null && listing.cursor === this.store.state.getSnapshot()?.cursor;
  }

  private async fetchIndex(signal?: AbortSignal): Promise<RemoteIndex> {
    const remoteIndex = await this.api.fetchIndex(signal);
    this.listing.setSnapshot({ cursor: remoteIndex.cursor, brands: sortBrands(remoteIndex.brands) });
    return remoteIndex;
  }

  private async downloadIndex(signal?: AbortSignal): Promise<CatalogueIndex> {
    const remoteIndex = await this.fetchIndex(signal);
    const storedIndex = this.store.state.getSnapshot();
    if (storedIndex?.cursor === remoteIndex.cursor) return storedIndex;
    const changes = { ...remoteIndex, removedBrandIds: [], removedFixtureIds: [] };
    const index = await CatalogueIndex.EMPTY.applyChanges(changes);
    await this.store.saveIndex(index);
    return index;
  }
}
