import { eq, inArray } from "drizzle-orm";
import type { Transaction } from "../database/Database.js";
import { replaceColumns, splitIntoBatches } from "../database/upsert.js";
import { getFixtureId, resolveBrand, type SourceRecord } from "../importers/index.js";
import {
  type Attachment,
  attachments,
  type NewAttachment,
  sourceRecords,
  unpublishedFixtures,
} from "./publishingTables.js";

/** Everything that determines what is published for one fixture. */
export interface FixtureInputs {
  readonly records: SourceRecord[];
  /** In the order in which they were attached. */
  readonly attachments: Attachment[];
  readonly isUnpublished: boolean;
}

/** Stores each record in place of its source's earlier one, and returns the IDs of their brands. */
export async function saveSourceRecords(
  transaction: Transaction,
  records: readonly SourceRecord[],
): Promise<string[]> {
  const rows = records.map((record) => ({
    fixtureId: getFixtureId(record),
    source: record.source,
    brandId: resolveBrand(record.brand).id,
    record,
  }));
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insert(sourceRecords)
      .values(batch)
      .onConflictDoUpdate({
        target: [sourceRecords.fixtureId, sourceRecords.source],
        set: replaceColumns(sourceRecords),
      });
  }
  return rows.map((row) => row.brandId);
}

export async function saveAttachments(
  transaction: Transaction,
  rows: readonly NewAttachment[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insert(attachments)
      .values(batch)
      .onConflictDoUpdate({ target: attachments.id, set: replaceColumns(attachments) });
  }
}

export async function loadBrandInputs(transaction: Transaction, brandId: string): Promise<FixtureInputs[]> {
  const recordRows = await transaction
    .select({
      fixtureId: sourceRecords.fixtureId,
      record: sourceRecords.record,
      unpublishedId: unpublishedFixtures.fixtureId,
    })
    .from(sourceRecords)
    .leftJoin(unpublishedFixtures, eq(unpublishedFixtures.fixtureId, sourceRecords.fixtureId))
    .where(eq(sourceRecords.brandId, brandId));
  const fixtureIdQuery = transaction
    .select({ fixtureId: sourceRecords.fixtureId })
    .from(sourceRecords)
    .where(eq(sourceRecords.brandId, brandId));
  const attachmentRows = await transaction
    .select()
    .from(attachments)
    .where(inArray(attachments.fixtureId, fixtureIdQuery))
    .orderBy(attachments.sequenceNumber);

  const inputsByFixtureId = new Map<string, FixtureInputs>();
  for (const { fixtureId, record, unpublishedId } of recordRows) {
    const inputs = inputsByFixtureId.get(fixtureId) ?? {
      records: [],
      attachments: [],
      isUnpublished: unpublishedId !== null,
    };
    inputs.records.push(record);
    inputsByFixtureId.set(fixtureId, inputs);
  }
  for (const attachment of attachmentRows) {
    inputsByFixtureId.get(attachment.fixtureId)?.attachments.push(attachment);
  }
  return [...inputsByFixtureId.values()];
}
