// What editors and imports supply. The published catalogue is derived from these tables.
import { bigint, index, integer, json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { MEDIA_KINDS } from "../catalogue/catalogueSchemas.js";
import { FIXTURE_SOURCES, type SourceRecord } from "../importers/sourceRecord.js";

/** One fixture as one source states it. */
export const sourceRecords = pgTable(
  "source_records",
  {
    fixtureId: uuid().notNull(),
    source: text({ enum: FIXTURE_SOURCES }).notNull(),
    brandId: uuid().notNull(),
    record: json().$type<SourceRecord>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fixtureId, table.source] }), index().on(table.brandId)],
);

/** Fixtures that stay removed whatever is imported. */
export const unpublishedFixtures = pgTable("unpublished_fixtures", { fixtureId: uuid().primaryKey() });

/** Files in the media store: an editor's, a GDTF thumbnail, or the mirrored copy of the manual at `sourceUrl`. */
export const attachments = pgTable(
  "attachments",
  {
    id: uuid().primaryKey(),
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    fixtureId: uuid().notNull(),
    origin: text({ enum: ["editor", "gdtf", "mirror"] }).notNull(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    title: text().notNull(),
    fileKey: text().notNull(),
    bytes: integer().notNull(),
    thumbnailKey: text(),
    thumbnailBytes: integer(),
    sourceUrl: text(),
  },
  (table) => [index().on(table.fixtureId)],
);

export type Attachment = typeof attachments.$inferSelect;
export type NewAttachment = typeof attachments.$inferInsert;
