import { setImmediate } from "node:timers/promises";
import { Injectable } from "@nestjs/common";
import { Mutex } from "async-mutex";
import type { CatalogueIndex, FixtureSummary } from "../catalogue/catalogueSchemas.js";
import { fixtures } from "../catalogue/catalogueTables.js";
import { IndexCache } from "../catalogue/IndexCache.js";
import { isAnyOf } from "../database/bulkQueries.js";
import { Database } from "../database/Database.js";
import { idSchema } from "../http/commonSchemas.js";
import { selectFixtures } from "../inventory/inventoryQueries.js";
import { InventoryReadService } from "../inventory/InventoryReadService.js";
import type { InventoryFixture } from "../inventory/inventorySchemas.js";
import { normaliseLocationName } from "../inventory/writes/ChangeSet.js";
import { parseStockFile, type StockRow } from "./parsing/parseStockFile.js";
import { normaliseFixtureName, StockFixtureMatcher } from "./StockFixtureMatcher.js";
import type { PreviewFixture, StockPreview } from "./stockImportSchemas.js";

/** Later unmatched names get no similar names: nobody reviews so many, and each costs a search. */
const MAX_SUGGESTED_NAME_COUNT = 1_000;
const MAX_CANDIDATE_COUNT = 5;

function toInventoryFixture({
  id,
  name,
  brandName,
  bodyShape,
  footprints,
}: FixtureSummary): InventoryFixture {
  return { id, name, brandName, bodyShape, footprints, listed: true };
}

/** Returns the first row of each distinct key, and each row's index in that list. */
function groupRows(
  rows: readonly StockRow[],
  getKey: (row: StockRow) => string,
): { firstRows: StockRow[]; indexes: number[] } {
  const firstRows: StockRow[] = [];
  const indexesByKey = new Map<string, number>();
  const indexes = rows.map((row) => {
    const key = getKey(row);
    const index = indexesByKey.get(key) ?? firstRows.push(row) - 1;
    indexesByKey.set(key, index);
    return index;
  });
  return { firstRows, indexes };
}

/** An ID counts only beside its own fixture's name: a row copied in a spreadsheet keeps a stale ID. */
function matchExactly(
  row: StockRow,
  identified: InventoryFixture | undefined,
  matcher: StockFixtureMatcher,
): PreviewFixture {
  const label = `${row.brandName} ${row.fixtureName}`.trim() || row.fixtureId;
  const named = matcher.findExactMatches(row.brandName, row.fixtureName).map(toInventoryFixture);
  if (!identified) {
    const match = named.length === 1 ? named[0] : undefined;
    return { label, match: match ?? null, candidates: match ? [] : named };
  }
  const isNameConsistent =
    row.fixtureName === "" ||
    named.some(({ id }) => id === identified.id) ||
    normaliseFixtureName(label) === normaliseFixtureName(`${identified.brandName} ${identified.name}`);
  return isNameConsistent
    ? { label, match: identified, candidates: [] }
    : { label, match: null, candidates: [...named, identified] };
}

@Injectable()
export class StockPreviewService {
  private readonly matchersByIndex = new WeakMap<CatalogueIndex, StockFixtureMatcher>();
  /** One file is parsed at a time, which bounds the process's memory. */
  private readonly parserMutex = new Mutex();

  constructor(
    private readonly database: Database,
    private readonly indexCache: IndexCache,
    private readonly inventory: InventoryReadService,
  ) {}

  async createPreview(companyId: string, bytes: Buffer): Promise<StockPreview> {
    const { rows, ...file } = await this.parserMutex.runExclusive(() => parseStockFile(bytes));
    const byFixture = groupRows(rows, (row) =>
      [row.brandName, row.fixtureName, row.fixtureId].join("\0").toLowerCase(),
    );
    const byLocation = groupRows(rows, (row) => normaliseLocationName(row.locationName));
    const locations = await this.inventory.listLocations(companyId);
    const locationsByName = new Map(
      locations.map((location) => [normaliseLocationName(location.name), location]),
    );
    return {
      ...file,
      fixtures: await this.matchFixtures(byFixture.firstRows),
      locations: byLocation.firstRows.map(({ locationName }) => {
        const existing = locationsByName.get(normaliseLocationName(locationName));
        return { name: existing?.name ?? locationName, locationId: existing?.id ?? null };
      }),
      rows: rows.map(({ rowNumber, quantity, notes }, index) => ({
        rowNumber,
        fixtureIndex: byFixture.indexes[index] ?? 0,
        locationIndex: byLocation.indexes[index] ?? 0,
        quantity,
        notes,
      })),
    };
  }

  private async matchFixtures(rows: readonly StockRow[]): Promise<PreviewFixture[]> {
    const matcher = await this.getMatcher();
    // Read from the table, not the index: an export can name a fixture that has left the catalogue.
    const fixtureIds = rows.flatMap((row) => idSchema.safeParse(row.fixtureId).data ?? []);
    const identified = await selectFixtures(this.database, isAnyOf(fixtures.id, fixtureIds));
    const fixturesById = new Map(identified.map((fixture) => [fixture.id, fixture]));
    const results = rows.map((row) => matchExactly(row, fixturesById.get(row.fixtureId), matcher));

    const unresolved = results.filter(({ match, candidates }) => !match && candidates.length === 0);
    for (const result of unresolved.slice(0, MAX_SUGGESTED_NAME_COUNT)) {
      result.candidates = matcher.findSimilar(result.label).map(toInventoryFixture);
      // Lets other requests run between searches.
      await setImmediate();
    }
    return results.map((result) => ({
      ...result,
      candidates: result.candidates.slice(0, MAX_CANDIDATE_COUNT),
    }));
  }

  private async getMatcher(): Promise<StockFixtureMatcher> {
    const { index } = await this.indexCache.getIndex();
    const matcher = this.matchersByIndex.get(index) ?? new StockFixtureMatcher(index);
    this.matchersByIndex.set(index, matcher);
    return matcher;
  }
}
