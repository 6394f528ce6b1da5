import { HttpStatus, Injectable } from "@nestjs/common";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import pLimit from "p-limit";
import { Database } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import { compressJson } from "../http/gzippedJson.js";
import { readSnapshot, selectFixtureBundles } from "./catalogueQueries.js";
import type { ChangesQuery } from "./catalogueSchemas.js";
import { brands, fixtures } from "./catalogueTables.js";
import { ClockReader } from "./ClockReader.js";
import { decodePageToken, encodePageToken, type PagePosition } from "./pageToken.js";
import { serializePage } from "./serializePage.js";

export const FIXTURES_PER_PAGE = 100;
/** A page takes megabytes until it is compressed, so this bounds the memory of any number of clients. */
const MAX_CONCURRENT_PAGE_BUILDS = 2;

/** Reads catalogue pages as gzipped JSON. */
@Injectable()
export class CatalogueService {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_PAGE_BUILDS);

  constructor(
    private readonly database: Database,
    private readonly clockReader: ClockReader,
  ) {}

  async readChanges(query: ChangesQuery): Promise<Buffer> {
    const position = query.pageToken ? decodePageToken(query.pageToken) : null;
    // Earlier pages carried every brand up to their cursor, so a later page adds only newer ones.
    const since = position?.cursor ?? parseSince(query.since);
    const clock = await this.clockReader.readClock();
    if (since > clock) {
      const message = `since (${since.toISOString()}) is ahead of the catalogue clock. Download again.`;
      throw new ApiError(HttpStatus.CONFLICT, "cursor_ahead", message);
    }
    if (!position && since.getTime() === clock.getTime()) {
      return compressJson(serializePage({ brands: [], bundles: [], cursor: clock, nextPageToken: null }));
    }
    return this.limitConcurrency(async () => compressJson(await this.buildPage(since, position)));
  }

  async readFixture(fixtureId: string): Promise<Buffer> {
    const json = await readSnapshot(this.database, async (transaction, cursor) => {
      const condition = and(eq(fixtures.id, fixtureId), eq(fixtures.deleted, false));
      const [bundle] = await selectFixtureBundles(transaction, condition);
      if (!bundle) {
        throw new ApiError(HttpStatus.NOT_FOUND, "fixture_not_found", `Fixture ${fixtureId} is not listed.`);
      }
      const brandRows = await transaction.select().from(brands).where(eq(brands.id, bundle.fixture.brandId));
      return serializePage({ brands: brandRows, bundles: [bundle], cursor, nextPageToken: null });
    });
    return compressJson(json);
  }

  private buildPage(since: Date, position: PagePosition | null): Promise<string> {
    return readSnapshot(this.database, async (transaction, clock) => {
      const changedBrands = await transaction.select().from(brands).where(gt(brands.updatedAt, since));
      const condition = position ? isAfterPosition(position) : gt(fixtures.updatedAt, since);
      const candidates = await selectFixtureBundles(transaction, condition, FIXTURES_PER_PAGE + 1);
      const bundles = candidates.slice(0, FIXTURES_PER_PAGE);
      const cursor = position?.cursor ?? clock;
      const last = bundles.at(-1)?.fixture;
      const nextPageToken =
        last && candidates.length > bundles.length
          ? encodePageToken({ cursor, lastUpdatedAt: last.updatedAt, lastFixtureId: last.id })
          : null;
      return serializePage({ brands: changedBrands, bundles, cursor, nextPageToken });
    });
  }
}

/** The clock starts at the Unix epoch, so a missing or earlier `since` selects every row. */
function parseSince(since: string | undefined): Date {
  return new Date(since ? Math.max(Date.parse(since), 0) : 0);
}

function isAfterPosition({ lastUpdatedAt, lastFixtureId }: PagePosition): SQL {
  return sql`(${fixtures.updatedAt}, ${fixtures.id}) > (${lastUpdatedAt.toISOString()}, ${lastFixtureId})`;
}
