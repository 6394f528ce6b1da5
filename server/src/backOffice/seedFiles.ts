// A seed file is gzipped text with one source record per line, as JSON.
import { createWriteStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import { eq, inArray } from "drizzle-orm";
import { readSnapshot } from "../catalogue/catalogueQueries.js";
import { fixtures } from "../catalogue/catalogueTables.js";
import { getErrorMessage } from "../getErrorMessage.js";
import type { Transaction } from "../database/Database.js";
import { BATCH_SIZE, splitIntoBatches } from "../database/upsert.js";
import { parseSourceRecord, removeImplausibleFigures, type SourceRecord } from "../importers/index.js";
import { replaceFile } from "../media/replaceFile.js";
import { saveSourceRecords } from "../publishing/inputs.js";
import { publishChanges } from "../publishing/publishChanges.js";
import { sourceRecords } from "../publishing/publishingTables.js";
import type { BackOffice } from "./BackOffice.js";

export const SHIPPED_SEED_PATH = resolve(import.meta.dirname, "../../data/catalogue-seed.ndjson.gz");

/** Loads a seed file into an empty catalogue. Returns the fixture count, or null if the catalogue is not empty. */
export async function seedCatalogue(
  { database, reportProgress }: BackOffice,
  path: string,
): Promise<number | null> {
  let isEmpty = true;
  const outcomes = await publishChanges(
    database,
    async (transaction) => {
      isEmpty = (await transaction.$count(fixtures)) === 0;
      if (!isEmpty) return [];
      const brandIds: string[] = [];
      for await (const records of readRecordBatches(path)) {
        brandIds.push(...(await saveSourceRecords(transaction, records)));
      }
      return brandIds;
    },
    { onBrandPublished: (...counts) => reportProgress("Publishing brands", ...counts) },
  );
  return isEmpty ? outcomes.length : null;
}

/** Writes the records of every listed fixture, without implausible figures. Returns the fixture count. */
export function exportCatalogue({ database }: BackOffice, path: string): Promise<number> {
  return readSnapshot(database, async (transaction) => {
    const rows = await transaction
      .select({ id: fixtures.id })
      .from(fixtures)
      .where(eq(fixtures.deleted, false))
      .orderBy(fixtures.id);
    const lines = generateLines(
      transaction,
      rows.map(({ id }) => id),
    );
    await replaceFile(path, (temporaryPath) =>
      pipeline(lines, createGzip({ level: constants.Z_BEST_COMPRESSION }), createWriteStream(temporaryPath)),
    );
    return rows.length;
  });
}

async function* generateLines(
  transaction: Transaction,
  fixtureIds: readonly string[],
): AsyncGenerator<string> {
  for (const batch of splitIntoBatches(fixtureIds)) {
    const rows = await transaction
      .select({ record: sourceRecords.record })
      .from(sourceRecords)
      .where(inArray(sourceRecords.fixtureId, batch))
      .orderBy(sourceRecords.fixtureId, sourceRecords.source);
    yield rows.map(({ record }) => `${JSON.stringify(removeImplausibleFigures(record))}\n`).join("");
  }
}

async function* readRecordBatches(path: string): AsyncGenerator<SourceRecord[]> {
  const input = createGunzip().end(await readFile(path));
  let batch: SourceRecord[] = [];
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      lineNumber += 1;
      batch.push(parseSourceRecord(JSON.parse(line)));
      if (batch.length === BATCH_SIZE) {
        yield batch;
        batch = [];
      }
    }
  } catch (error) {
    throw new Error(`${path} is not a whole seed file (line ${lineNumber}): ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
  yield batch;
}
