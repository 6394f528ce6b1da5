// The published catalogue. Only `publishing/` writes to these tables. Removed rows stay, flagged `deleted`.
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../database/columns.js";
import type { Channel, Media, Mode, ValueRangeSet } from "./catalogueSchemas.js";
import { BODY_SHAPES, FIXTURE_SOURCES, FIXTURE_TYPES } from "../importers/sourceRecord.js";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** One row, holding the `updatedAt` of the latest publication. */
export const catalogueClock = pgTable(
  "catalogue_clock",
  { id: boolean().primaryKey().default(true), stamp: instant().notNull() },
  (table) => [check("catalogue_clock_single_row", sql`${table.id}`)],
);

export const brands = pgTable("brands", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  aliases: text().array().notNull(),
  fixtureCount: integer().notNull(),
  updatedAt: instant().notNull(),
  deleted: boolean().notNull(),
});

/** Each brand's gzipped download, rebuilt in the transaction that changes the brand. */
export const brandDownloads = pgTable("brand_downloads", {
  brandId: uuid()
    .primaryKey()
    .references(() => brands.id),
  body: bytea().notNull(),
  photoBytes: bigint({ mode: "number" }).notNull(),
  manualBytes: bigint({ mode: "number" }).notNull(),
});

export const fixtures = pgTable(
  "fixtures",
  {
    id: uuid().primaryKey(),
    brandId: uuid()
      .notNull()
      .references(() => brands.id),
    brandName: text().notNull(),
    name: text().notNull(),
    aliases: text().array().notNull(),
    type: text({ enum: FIXTURE_TYPES }).notNull(),
    bodyShape: text({ enum: BODY_SHAPES }).notNull(),
    powerW: doublePrecision(),
    footprints: integer().array().notNull(),
    thumbnailKey: text(),
    weightKg: doublePrecision(),
    ipRating: text(),
    widthMm: doublePrecision(),
    heightMm: doublePrecision(),
    depthMm: doublePrecision(),
    beamAngleMinDeg: doublePrecision(),
    beamAngleMaxDeg: doublePrecision(),
    lightSource: text(),
    dmxConnector: text(),
    powerConnector: text(),
    source: text({ enum: FIXTURE_SOURCES }).notNull(),
    updatedAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [index().on(table.updatedAt, table.id), index().on(table.brandId)],
);

/** A fixture's dependent rows. They are always read and replaced together, so each kind is one JSON array. */
export const fixtureContents = pgTable("fixture_contents", {
  fixtureId: uuid()
    .primaryKey()
    .references(() => fixtures.id),
  /** SHA-256 of everything that is published for the fixture. */
  contentHash: text().notNull(),
  modes: json().$type<Mode[]>().notNull(),
  channels: json().$type<Channel[]>().notNull(),
  valueRangeSets: json().$type<ValueRangeSet[]>().notNull(),
  media: json().$type<Media[]>().notNull(),
});
