import type { CatalogueIndex } from "../../domain/catalogue/CatalogueIndex";
import type { FixtureDetail, FixtureSummary } from "../../domain/catalogue/fixture";
import type { SearchFilters } from "../../domain/search/filters";
import { ObservableState } from "../../domain/state/ObservableState";
import { ApiError } from "../../protocol/ApiError";
import type { CatalogueApi, FixtureDownload } from "../../protocol/CatalogueApi";
import type { Bundle, BundleStore } from "../../storage/catalogue/BundleStore";
import type { CatalogueStorage } from "../../storage/catalogue/CatalogueStorage";
import { FixtureUnavailableError } from "./FixtureUnavailableError";
import type { PinnedFixtures } from "./PinnedFixtures";

export type FixtureAvailability = "on_device" | "online_only" | "no_longer_listed";

/** A new snapshot follows every change to the index, the downloaded brands or the pinned fixtures. */
export interface CatalogueState {
  /** Null before the first download. */
  readonly index: CatalogueIndex | null;
  /** The downloaded brands, by brand ID. All snapshots share this map. */
  readonly storedBrands: ReadonlyMap<string, Bundle>;
  /** The pinned fixtures whose brand is not downloaded, by fixture ID. All snapshots share this map. */
  readonly storedPins: ReadonlyMap<string, Bundle>;
}

/** Reads the catalogue: from the device where it can, else from the server. */
export class CatalogueService {
  readonly state: ObservableState<CatalogueState>;
  /** Fixtures that the server has reported and the index does not have yet. */
  private readonly unindexedSummaries = new Map<string, FixtureSummary>();
  /** Kept so that the fixture on screen can be pinned after the connection is lost. */
  private latestDownload: FixtureDownload | null = null;

  constructor(
    private readonly api: CatalogueApi,
    private readonly storage: CatalogueStorage,
    private readonly pins: PinnedFixtures,
    private readonly requestSync: () => void,
  ) {
    const getState = (): CatalogueState => ({
      index: this.index,
      storedBrands: storage.brands.bundlesById,
      storedPins: storage.pins.bundlesById,
    });
    this.state = new ObservableState(getState());
    storage.index.state.subscribe(() => this.unindexedSummaries.clear());
    for (const source of [storage.index.state, storage.brands.bundles, storage.pins.bundles]) {
      source.subscribe(() => this.state.setSnapshot(getState()));
    }
  }

  getSummary(fixtureId: string): FixtureSummary | null {
    return this.index?.getSummary(fixtureId) ?? this.unindexedSummaries.get(fixtureId) ?? null;
  }

  getAvailability(fixtureId: string): FixtureAvailability {
    if (this.index && !this.getSummary(fixtureId)) return "no_longer_listed";
    return this.findBundle(fixtureId) ? "on_device" : "online_only";
  }

  /** Returns text that changes whenever loading the fixture again could give another result. */
  getFixtureVersion(fixtureId: string): string {
    const brand = this.index?.getBrand(this.getSummary(fixtureId)?.brandId ?? "");
    return this.findBundle(fixtureId)?.bundle.revision ?? brand?.updatedAt ?? "";
  }

  /** Resolves to null unless the fixture is on the device. Damaged data is downloaded again. */
  async loadStoredFixture(fixtureId: string): Promise<FixtureDetail | null> {
    const location = this.findBundle(fixtureId);
    if (!location) return null;
    const { store, bundle } = location;
    const fixture = await store.readFixture(bundle.id, fixtureId);
    if (!fixture && bundle.brandUpdatedAt !== null) {
      // If the mark cannot be written, the next read finds the damage again.
      store.markDamaged(bundle.id).then(this.requestSync, () => undefined);
    }
    return fixture;
  }

  /** Rejects with FixtureUnavailableError, or with ApiError when the server fails or `signal` aborts. */
  async loadFixture(fixtureId: string, signal?: AbortSignal): Promise<FixtureDetail> {
    const storedFixture = await this.loadStoredFixture(fixtureId);
    if (storedFixture) return storedFixture;
    const download = await this.api.fetchFixture(fixtureId, signal).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.kind === "unreachable")) throw error;
      const isUnlisted = this.getAvailability(fixtureId) === "no_longer_listed";
      throw new FixtureUnavailableError(fixtureId, isUnlisted ? "no_longer_listed" : "online_only");
    });
    const fixture = download?.fixtures[0];
    if (!fixture) throw new FixtureUnavailableError(fixtureId, "no_longer_listed");
    this.latestDownload = download;
    this.rememberUnindexed([fixture]);
    return fixture;
  }

  /** Resolves to the server's matches that the index lacks; to none, without a request, if it has everything. */
  async searchOnline(text: string, filters: SearchFilters, signal: AbortSignal): Promise<FixtureSummary[]> {
    if (this.index && this.storage.settings.getSnapshot().isEverything) return [];
    return this.rememberUnindexed(await this.api.searchFixtures(text, filters, signal));
  }

  /**
   * Keeps these fixtures on the device whether or not their brand is downloaded. Pins last until the app
   * closes, so call this with all of them at launch. Never rejects: the next sync fetches what is missing.
   */
  async pinFixtures(fixtureIds: readonly string[]): Promise<void> {
    const missingIds = this.pins
      .addPins(fixtureIds)
      .filter((id) => this.getAvailability(id) === "online_only");
    if (missingIds.length === 0) return;
    const download = this.latestDownload;
    const latestId = download?.fixtures[0]?.id ?? "";
    if (download && missingIds.includes(latestId)) {
      await this.pins.savePin(latestId, download).catch(() => undefined);
    }
    this.requestSync();
  }

  /** Never rejects: details that cannot be removed only take up space. */
  async unpinFixtures(fixtureIds: readonly string[]): Promise<void> {
    await this.pins.removePins(fixtureIds).catch(() => undefined);
  }

  private get index(): CatalogueIndex | null {
    return this.storage.index.state.getSnapshot();
  }

  private findBundle(fixtureId: string): { store: BundleStore; bundle: Bundle } | null {
    const { brands, pins } = this.storage;
    const brandId = this.index?.getSummary(fixtureId)?.brandId;
    if (brandId && brands.hasFixtures(brandId))
      return { store: brands, bundle: brands.bundlesById.get(brandId)! };
    return pins.hasFixtures(fixtureId) ? { store: pins, bundle: pins.bundlesById.get(fixtureId)! } : null;
  }

  private rememberUnindexed(summaries: readonly FixtureSummary[]): FixtureSummary[] {
    const unindexed = summaries.filter(({ id }) => !this.index?.getSummary(id));
    for (const summary of unindexed) this.unindexedSummaries.set(summary.id, summary);
    return unindexed;
  }
}
