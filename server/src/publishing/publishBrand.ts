import { isDeepStrictEqual } from "node:util";
import { and, eq } from "drizzle-orm";
import { type BrandRow, selectFixtureBundles } from "../catalogue/catalogueQueries.js";
import type { Media } from "../catalogue/catalogueSchemas.js";
import { brandDownloads, brands, fixtureContents, fixtures } from "../catalogue/catalogueTables.js";
import { serializePage } from "../catalogue/serializePage.js";
import type { Transaction } from "../database/Database.js";
import { replaceColumns, splitIntoBatches } from "../database/upsert.js";
import { compressJson } from "../http/gzippedJson.js";
import { type Brand, mergeRecords } from "../importers/index.js";
import { buildFixtureRows, type FixtureRows } from "./buildFixtureRows.js";
import { loadBrandInputs } from "./inputs.js";

export interface FixtureOutcome {
  readonly fixtureId: string;
  /** Brand and model name. */
  readonly fullName: string;
  readonly status: "added" | "changed" | "unchanged";
  readonly isUnpublished: boolean;
  readonly disagreements: readonly string[];
}

export interface BrandOutcome {
  readonly isChanged: boolean;
  readonly fixtures: readonly FixtureOutcome[];
}

/** Derives all of a brand's rows from its inputs, and writes those that differ with `updatedAt = stamp`. */
export async function publishBrand(
  transaction: Transaction,
  brandId: string,
  stamp: Date,
): Promise<BrandOutcome> {
  const merges = (await loadBrandInputs(transaction, brandId)).flatMap((inputs) => {
    const result = mergeRecords(inputs.records);
    return result ? [{ inputs, ...result }] : [];
  });
  const brand = chooseBrandSpelling(merges.map(({ fixture }) => fixture.brand));
  if (!brand) return { isChanged: false, fixtures: [] };

  const storedHashes = await loadContentHashes(transaction, brandId);
  const builds = merges.map(({ fixture, inputs, disagreements }) => {
    const rows = buildFixtureRows(fixture, inputs, brand.name);
    const outcome: FixtureOutcome = {
      fixtureId: fixture.id,
      fullName: `${brand.name} ${fixture.name}`,
      status: compareHashes(storedHashes.get(fixture.id), rows.contents.contentHash),
      isUnpublished: inputs.isUnpublished,
      disagreements,
    };
    return { rows, outcome };
  });
  const changedRows = builds.filter(({ outcome }) => outcome.status !== "unchanged").map(({ rows }) => rows);
  const isChanged = changedRows.length > 0 || !(await hasStoredAliases(transaction, brand));
  if (isChanged) {
    const fixtureCount = builds.filter(({ outcome }) => !outcome.isUnpublished).length;
    const brandRow = { ...brand, fixtureCount, updatedAt: stamp, deleted: fixtureCount === 0 };
    await transaction
      .insert(brands)
      .values(brandRow)
      .onConflictDoUpdate({ target: brands.id, set: brandRow });
    await saveFixtures(transaction, changedRows, stamp);
    await saveDownload(
      transaction,
      brandRow,
      builds.flatMap(({ rows }) => rows.contents.media),
    );
  }
  return { isChanged, fixtures: builds.map(({ outcome }) => outcome) };
}

/** Sources can spell a brand outside the brand table differently. The choice does not depend on import order. */
function chooseBrandSpelling(spellings: readonly Brand[]): Brand | undefined {
  const counts = new Map<string, number>();
  for (const { name } of spellings) counts.set(name, (counts.get(name) ?? 0) + 1);
  const getCount = ({ name }: Brand): number => counts.get(name) ?? 0;
  return spellings.toSorted((a, b) => getCount(b) - getCount(a) || (a.name < b.name ? -1 : 1))[0];
}

function compareHashes(storedHash: string | undefined, contentHash: string): FixtureOutcome["status"] {
  if (storedHash === undefined) return "added";
  return storedHash === contentHash ? "unchanged" : "changed";
}

async function loadContentHashes(transaction: Transaction, brandId: string): Promise<Map<string, string>> {
  const rows = await transaction
    .select({ id: fixtures.id, contentHash: fixtureContents.contentHash })
    .from(fixtures)
    .innerJoin(fixtureContents, eq(fixtureContents.fixtureId, fixtures.id))
    .where(eq(fixtures.brandId, brandId));
  return new Map(rows.map(({ id, contentHash }) => [id, contentHash]));
}

async function hasStoredAliases(transaction: Transaction, brand: Brand): Promise<boolean> {
  const [stored] = await transaction.select().from(brands).where(eq(brands.id, brand.id));
  return isDeepStrictEqual(stored?.aliases, brand.aliases);
}

async function saveFixtures(
  transaction: Transaction,
  rows: readonly FixtureRows[],
  stamp: Date,
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insert(fixtures)
      .values(batch.map(({ fixture }) => ({ ...fixture, updatedAt: stamp })))
      .onConflictDoUpdate({ target: fixtures.id, set: replaceColumns(fixtures) });
    await transaction
      .insert(fixtureContents)
      .values(batch.map(({ contents }) => contents))
      .onConflictDoUpdate({ target: fixtureContents.fixtureId, set: replaceColumns(fixtureContents) });
  }
}

async function saveDownload(
  transaction: Transaction,
  brand: BrandRow,
  media: readonly Media[],
): Promise<void> {
  const bundles = await selectFixtureBundles(
    transaction,
    and(eq(fixtures.brandId, brand.id), eq(fixtures.deleted, false)),
  );
  const json = serializePage({ brands: [brand], bundles, cursor: brand.updatedAt, nextPageToken: null });
  await transaction
    .insert(brandDownloads)
    .values({
      brandId: brand.id,
      body: await compressJson(json),
      photoBytes: sumFileBytes(media.filter(({ kind }) => kind === "photo")),
      manualBytes: sumFileBytes(media.filter(({ kind }) => kind === "manual")),
    })
    .onConflictDoUpdate({ target: brandDownloads.brandId, set: replaceColumns(brandDownloads) });
}

/** A file that several fixtures share counts once, as a device stores it once. */
function sumFileBytes(media: readonly Media[]): number {
  const bytesByFileKey = new Map(
    media.map((item) => [item.fileKey, (item.bytes ?? 0) + (item.thumbnailBytes ?? 0)]),
  );
  return [...bytesByFileKey.values()].reduce((sum, bytes) => sum + bytes, 0);
}
