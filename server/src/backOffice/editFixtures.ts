import { eq } from "drizzle-orm";
import { brands } from "../catalogue/catalogueTables.js";
import type { Database, Transaction } from "../database/Database.js";
import {
  getFixtureId,
  mergeRecords,
  parseSourceRecord,
  resolveBrand,
  type SourceRecord,
} from "../importers/index.js";
import { saveSourceRecords } from "../publishing/inputs.js";
import type { FixtureOutcome } from "../publishing/publishBrand.js";
import { publishChanges } from "../publishing/publishChanges.js";
import { sourceRecords, unpublishedFixtures } from "../publishing/publishingTables.js";
import type { BackOffice } from "./BackOffice.js";
import { findFixture } from "./findFixture.js";

/** Publishes one fixture's edit and returns its outcome. */
export async function editFixture(
  database: Database,
  fixture: { readonly id: string; readonly brandId: string },
  editInputs: (transaction: Transaction) => Promise<unknown>,
): Promise<FixtureOutcome> {
  const outcomes = await publishChanges(database, async (transaction) => {
    await editInputs(transaction);
    return [fixture.brandId];
  });
  const outcome = outcomes.find(({ fixtureId }) => fixtureId === fixture.id);
  if (!outcome) throw new Error(`Fixture ${fixture.id} has no source record with modes.`);
  return outcome;
}

/**
 * Stores the fields of `statement` in the fixture's editor record, and lists the fixture if it was unpublished.
 * Fields that the statement omits keep the value of an earlier statement; null withdraws one.
 */
export async function publishRecord({ database }: BackOffice, statement: object): Promise<FixtureOutcome> {
  const stated = parseSourceRecord({ ...statement, source: "editor" });
  const fixtureId = getFixtureId(stated);
  return editFixture(
    database,
    { id: fixtureId, brandId: resolveBrand(stated.brand).id },
    async (transaction) => {
      const rows = await transaction
        .select()
        .from(sourceRecords)
        .where(eq(sourceRecords.fixtureId, fixtureId));
      const storedRecords = rows.map((row) => row.record);
      const record = applyStatement(
        storedRecords.find(({ source }) => source === "editor"),
        statement,
      );
      if (!mergeRecords([record, ...storedRecords.filter(({ source }) => source !== "editor")])) {
        throw new Error(
          `No import lists ${record.brand} ${record.name}. Check brand and name, or state its modes.`,
        );
      }
      await saveSourceRecords(transaction, [record]);
      await transaction.delete(unpublishedFixtures).where(eq(unpublishedFixtures.fixtureId, fixtureId));
    },
  );
}

function applyStatement(earlierRecord: SourceRecord | undefined, statement: object): SourceRecord {
  // Modes refer to value range sets by index, so new modes never inherit the earlier sets.
  const resetFields = "modes" in statement ? { valueRangeSets: [] } : {};
  return parseSourceRecord({ ...earlierRecord, ...resetFields, ...statement, source: "editor" });
}

export async function unpublishFixture({ database }: BackOffice, reference: string): Promise<FixtureOutcome> {
  const fixture = await findFixture(database, reference);
  return editFixture(database, fixture, (transaction) =>
    transaction.insert(unpublishedFixtures).values({ fixtureId: fixture.id }).onConflictDoNothing(),
  );
}

/** Derives every brand again from the stored records, which applies changed merge rules after an upgrade. */
export function rebuildCatalogue({ database, reportProgress }: BackOffice): Promise<FixtureOutcome[]> {
  return publishChanges(
    database,
    async (transaction) => (await transaction.select({ id: brands.id }).from(brands)).map(({ id }) => id),
    { onBrandPublished: (...counts) => reportProgress("Publishing brands", ...counts) },
  );
}
