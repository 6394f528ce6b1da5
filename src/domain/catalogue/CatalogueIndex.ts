import { groupBy } from "../groupBy";
import { createSearchEntry, type SearchEntry } from "../search/searchKey";
import { normaliseText } from "../search/words";
import { sortByKey } from "../sortByKey";
import { yieldToEventLoop } from "../yieldToEventLoop";
import type { FixtureSummary } from "./fixture";

/** Search keys are computed for this many fixtures between two turns of the event loop. */
const ENTRIES_PER_TASK = 150;

export interface Brand {
  readonly id: string;
  readonly name: string;
  readonly aliases: readonly string[];
  readonly fixtureCount: number;
  /** The server's timestamp, which changes whenever one of the brand's fixtures does. */
  readonly updatedAt: string;
}

export interface BrandSizes {
  /** The compressed size of the brand's fixtures. */
  readonly downloadBytes: number;
  readonly photoBytes: number;
  readonly manualBytes: number;
}

/** What changed on the server since a cursor. Every changed fixture's brand is among the brands. */
export interface CatalogueChanges {
  readonly cursor: string;
  readonly brands: readonly Brand[];
  readonly fixtures: readonly FixtureSummary[];
  readonly removedBrandIds: readonly string[];
  readonly removedFixtureIds: readonly string[];
}

export function sortBrands<T extends Brand>(brands: readonly T[]): T[] {
  return sortByKey(brands, ({ name }) => normaliseText(name));
}

/** A summary of every fixture in the catalogue, downloaded or not, ordered by brand and then by name. */
export class CatalogueIndex {
  static readonly EMPTY = new CatalogueIndex("", [], []);

  private readonly brandsById: ReadonlyMap<string, Brand>;
  private readonly entriesById = new Map<string, SearchEntry>();

  constructor(
    /** The `since` of the next sync. */
    readonly cursor: string,
    readonly brands: readonly Brand[],
    readonly entries: readonly SearchEntry[],
  ) {
    this.brandsById = new Map(brands.map((brand) => [brand.id, brand]));
    entries.forEach((entry) => this.entriesById.set(entry.summary.id, entry));
  }

  getBrand(brandId: string): Brand | undefined {
    return this.brandsById.get(brandId);
  }

  getSummary(fixtureId: string): FixtureSummary | undefined {
    return this.entriesById.get(fixtureId)?.summary;
  }

  /** Returns a new index. Only the changed brands have their search keys computed again. */
  async applyChanges(changes: CatalogueChanges): Promise<CatalogueIndex> {
    const changedBrandIds = new Set([...changes.removedBrandIds, ...changes.brands.map(({ id }) => id)]);
    const changedFixtureIds = new Set([
      ...changes.removedFixtureIds,
      ...changes.fixtures.map(({ id }) => id),
    ]);
    const brands = sortBrands([
      ...this.brands.filter(({ id }) => !changedBrandIds.has(id)),
      ...changes.brands,
    ]);
    const keptEntries = groupBy(
      this.entries.filter(({ summary }) => !changedFixtureIds.has(summary.id)),
      ({ summary }) => summary.brandId,
    );
    const changedFixtures = groupBy(changes.fixtures, ({ brandId }) => brandId);
    await yieldToEventLoop();

    const entryGroups: (readonly SearchEntry[])[] = [];
    let computedCount = 0;
    for (const brand of brands) {
      const kept = keptEntries.get(brand.id) ?? [];
      if (!changedBrandIds.has(brand.id)) {
        entryGroups.push(kept);
        continue;
      }
      const entries: SearchEntry[] = [];
      for (const summary of [
        ...kept.map((entry) => entry.summary),
        ...(changedFixtures.get(brand.id) ?? []),
      ]) {
        entries.push(createSearchEntry({ ...summary, brandName: brand.name }, brand.aliases));
        if (++computedCount % ENTRIES_PER_TASK === 0) await yieldToEventLoop();
      }
      entryGroups.push(sortByKey(entries, ({ text, nameStart, nameEnd }) => text.slice(nameStart, nameEnd)));
    }
    return new CatalogueIndex(changes.cursor, brands, entryGroups.flat());
  }
}
