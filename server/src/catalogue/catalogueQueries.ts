import { asc, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import {
  type Database,
  type QueryRunner,
  READ_ONLY_SNAPSHOT,
  type Transaction,
} from "../database/Database.js";
import { getSingleRow } from "../database/getSingleRow.js";
import type { CatalogueIndex } from "./catalogueSchemas.js";
import { brandDownloads, brands, catalogueClock, fixtureContents, fixtures } from "./catalogueTables.js";

export type BrandRow = typeof brands.$inferSelect;

/** A fixture with its dependent rows as the JSON text of one array each. */
export interface FixtureBundle {
  readonly fixture: typeof fixtures.$inferSelect;
  readonly modes: string;
  readonly channels: string;
  readonly valueRangeSets: string;
  readonly media: string;
}

/** Runs `read` on one snapshot, in which `clock` covers exactly the visible publications. */
export function readSnapshot<Result>(
  database: Database,
  read: (transaction: Transaction, clock: Date) => Promise<Result>,
): Promise<Result> {
  return database.transaction(
    async (transaction) => read(transaction, await readClock(transaction)),
    READ_ONLY_SNAPSHOT,
  );
}

export async function readClock(runner: QueryRunner): Promise<Date> {
  return getSingleRow(await runner.select().from(catalogueClock)).stamp;
}

/** Returns the matching fixtures in (updatedAt, id) order. */
export function selectFixtureBundles(
  runner: QueryRunner,
  condition: SQL | undefined,
  limit?: number,
): Promise<FixtureBundle[]> {
  const query = runner
    .select({
      fixture: fixtures,
      modes: castToText(fixtureContents.modes),
      channels: castToText(fixtureContents.channels),
      valueRangeSets: castToText(fixtureContents.valueRangeSets),
      media: castToText(fixtureContents.media),
    })
    .from(fixtures)
    .innerJoin(fixtureContents, eq(fixtureContents.fixtureId, fixtures.id))
    .where(condition)
    .orderBy(asc(fixtures.updatedAt), asc(fixtures.id));
  return limit === undefined ? query : query.limit(limit);
}

export async function selectIndex(transaction: Transaction, clock: Date): Promise<CatalogueIndex> {
  const brandRows = await transaction
    .select({
      ...getTableColumns(brands),
      downloadBytes: sql<number>`octet_length(${brandDownloads.body})`,
      photoBytes: brandDownloads.photoBytes,
      manualBytes: brandDownloads.manualBytes,
    })
    .from(brands)
    .innerJoin(brandDownloads, eq(brandDownloads.brandId, brands.id))
    .where(eq(brands.deleted, false))
    .orderBy(sql`lower(${brands.name})`);
  const { id, brandId, brandName, name, aliases, type, bodyShape, powerW, footprints, thumbnailKey } =
    fixtures;
  const summaries = await transaction
    .select({ id, brandId, brandName, name, aliases, type, bodyShape, powerW, footprints, thumbnailKey })
    .from(fixtures)
    .where(eq(fixtures.deleted, false))
    .orderBy(sql`lower(${brandName})`, sql`lower(${name})`);
  return {
    brands: brandRows.map((brand) => ({ ...brand, updatedAt: brand.updatedAt.toISOString() })),
    fixtures: summaries,
    cursor: clock.toISOString(),
  };
}

function castToText(column: PgColumn): SQL<string> {
  return sql<string>`${column}::text`;
}
