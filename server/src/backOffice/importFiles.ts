import { getErrorMessage } from "../getErrorMessage.js";
import {
  getFixtureId,
  type ParsedFixture,
  resolveParsedFiles,
  type SkippedFile,
} from "../importers/index.js";
import { prepareMedia } from "../media/prepareMedia.js";
import { createAttachment } from "../publishing/createAttachment.js";
import { saveAttachments, saveSourceRecords } from "../publishing/inputs.js";
import type { FixtureOutcome } from "../publishing/publishBrand.js";
import { publishChanges } from "../publishing/publishChanges.js";
import type { NewAttachment } from "../publishing/publishingTables.js";
import type { BackOffice } from "./BackOffice.js";
import { readFixtureFiles } from "./readFixtureFiles.js";

export interface ImportReport {
  /** One for each imported fixture. */
  readonly outcomes: readonly FixtureOutcome[];
  readonly skippedFiles: readonly SkippedFile[];
  readonly warnings: readonly string[];
}

/** Publishes every valid fixture file under `paths` in one transaction. */
export async function importFiles(
  backOffice: BackOffice,
  paths: readonly string[],
  { dryRun = false } = {},
): Promise<ImportReport> {
  const { database, reportProgress } = backOffice;
  const parsedFiles = await readFixtureFiles(paths, (...counts) =>
    reportProgress("Reading files", ...counts),
  );
  const { fixtures, skipped } = resolveParsedFiles(parsedFiles);
  const thumbnails = await storeThumbnails(backOffice, fixtures, dryRun);
  const records = fixtures.map(({ record }) => record);
  const brandOutcomes = await publishChanges(
    database,
    async (transaction) => {
      await saveAttachments(transaction, thumbnails.attachments);
      return saveSourceRecords(transaction, records);
    },
    { dryRun, onBrandPublished: (...counts) => reportProgress("Publishing brands", ...counts) },
  );
  const importedIds = new Set(records.map(getFixtureId));
  const outcomes = brandOutcomes.filter(({ fixtureId }) => importedIds.has(fixtureId));
  const warnings = [
    ...fixtures.flatMap(({ path, warnings }) => warnings.map((warning) => `${path}: ${warning}`)),
    ...thumbnails.warnings,
    ...outcomes.flatMap(listOutcomeWarnings),
  ];
  return { outcomes, skippedFiles: skipped, warnings };
}

function listOutcomeWarnings({ fullName, disagreements, isUnpublished }: FixtureOutcome): string[] {
  const messages = isUnpublished ? ["stays unpublished"] : disagreements;
  return messages.map((message) => `${fullName}: ${message}`);
}

/** A damaged thumbnail gives a warning; its fixture is imported without it. */
async function storeThumbnails(
  { mediaStore }: BackOffice,
  fixtures: readonly ParsedFixture[],
  dryRun: boolean,
): Promise<{ attachments: NewAttachment[]; warnings: string[] }> {
  const attachments: NewAttachment[] = [];
  const warnings: string[] = [];
  for (const { path, record, thumbnail } of fixtures) {
    if (!thumbnail) continue;
    const media = await prepareMedia(Buffer.from(thumbnail.bytes), "photo").catch((error: unknown) => {
      warnings.push(`${path}: thumbnail ${thumbnail.fileName} ignored: ${getErrorMessage(error)}`);
    });
    if (!media) continue;
    if (!dryRun) await mediaStore.saveMedia(media);
    attachments.push(
      createAttachment({ fixtureId: getFixtureId(record), origin: "gdtf", title: record.name }, media),
    );
  }
  return { attachments, warnings };
}
