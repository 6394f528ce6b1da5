import type { Brand, BrandSizes, CatalogueChanges } from "../domain/catalogue/CatalogueIndex";
import type { FixtureDetail, FixtureSummary } from "../domain/catalogue/fixture";
import type { SearchFilters } from "../domain/search/filters";
import { yieldToEventLoop } from "../domain/yieldToEventLoop";
import type { ApiClient } from "./ApiClient";
import { hasErrorCode } from "./ApiError";
import { assembleFixtures, extractSummary, type CataloguePage } from "./cataloguePage";

/** Lets the largest brand finish on a crowded venue's network. */
const DOWNLOAD_TIMEOUT_MS = 90_000;
/** Parsing more channels than this fills a task, so they are joined in the next one. */
const LARGE_BRAND_CHANNEL_COUNT = 1_000;
/** The most that the server returns. */
const MAX_SEARCH_RESULT_COUNT = 500;

export interface RemoteIndex {
  readonly cursor: string;
  readonly brands: readonly (Brand & BrandSizes)[];
  readonly fixtures: readonly FixtureSummary[];
}

/** Fixtures as they were when their brand had this `updatedAt`. */
export interface FixtureDownload {
  readonly brandUpdatedAt: string;
  readonly fixtures: readonly FixtureDetail[];
}

/** Resolves to null when the server refuses `request` with `code`. */
async function ignoreErrorCode<T>(code: string, request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, code)) return null;
    throw error;
  }
}

async function readDownload(page: CataloguePage | null): Promise<FixtureDownload | null> {
  const brand = page?.brands[0];
  if (!page || !brand || brand.deleted) return null;
  if (page.channels.length > LARGE_BRAND_CHANNEL_COUNT) await yieldToEventLoop();
  return { brandUpdatedAt: brand.updatedAt, fixtures: assembleFixtures(page) };
}

/** The catalogue's endpoints, in the app's own types. Every method rejects with ApiError. */
export class CatalogueApi {
  constructor(private readonly api: ApiClient) {}

  fetchIndex(signal?: AbortSignal): Promise<RemoteIndex> {
    return this.api.send((http) => http.GET("/catalogue/index"), { signal, timeoutMs: DOWNLOAD_TIMEOUT_MS });
  }

  /** Resolves to null if the brand is no longer listed. */
  async fetchBrand(id: string, signal?: AbortSignal): Promise<FixtureDownload | null> {
    const request = this.api.send(
      (http) => http.GET("/catalogue/brands/{id}", { params: { path: { id } } }),
      {
        signal,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      },
    );
    return readDownload(await ignoreErrorCode("brand_not_found", request));
  }

  /** Resolves to null if the fixture is no longer listed. */
  async fetchFixture(id: string, signal?: AbortSignal): Promise<FixtureDownload | null> {
    const request = this.api.send(
      (http) => http.GET("/catalogue/fixtures/{id}", { params: { path: { id } } }),
      {
        signal,
      },
    );
    return readDownload(await ignoreErrorCode("fixture_not_found", request));
  }

  /** Reads every page. Resolves to null if `since` is ahead of the server, whose database was restored. */
  fetchChanges(since: string): Promise<CatalogueChanges | null> {
    return ignoreErrorCode("cursor_ahead", this.fetchChangePages(since));
  }

  async searchFixtures(
    text: string,
    filters: SearchFilters,
    signal: AbortSignal,
  ): Promise<readonly FixtureSummary[]> {
    const query = {
      q: text,
      limit: MAX_SEARCH_RESULT_COUNT,
      type: filters.type ? [filters.type] : undefined,
      brandId: filters.brandId ? [filters.brandId] : undefined,
      minPowerW: filters.power?.minW ?? undefined,
      maxPowerW: filters.power?.maxW ?? undefined,
      footprint: filters.footprint ?? undefined,
    };
    return (await this.api.send((http) => http.GET("/search", { params: { query } }), { signal })).fixtures;
  }

  private async fetchChangePages(since: string): Promise<CatalogueChanges> {
    // A row that is published again during a paged read arrives twice; the later one counts.
    const brandsById = new Map<string, CataloguePage["brands"][number]>();
    const fixturesById = new Map<string, CataloguePage["fixtures"][number]>();
    let page: CataloguePage | undefined;
    do {
      const query: { since: string; pageToken?: string } = {
        since,
        pageToken: page?.nextPageToken ?? undefined,
      };
      page = await this.api.send((http) => http.GET("/catalogue", { params: { query } }), {
        timeoutMs: query.pageToken ? DOWNLOAD_TIMEOUT_MS : undefined,
      });
      for (const brand of page.brands) brandsById.set(brand.id, brand);
      for (const fixture of page.fixtures) fixturesById.set(fixture.id, fixture);
    } while (page.nextPageToken !== null);

    const brands = [...brandsById.values()];
    const fixtures = [...fixturesById.values()];
    return {
      cursor: page.cursor,
      brands: brands.filter(({ deleted }) => !deleted),
      fixtures: fixtures.filter(({ deleted }) => !deleted).map(extractSummary),
      removedBrandIds: brands.filter(({ deleted }) => deleted).map(({ id }) => id),
      removedFixtureIds: fixtures.filter(({ deleted }) => deleted).map(({ id }) => id),
    };
  }
}
