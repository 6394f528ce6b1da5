import { z } from "zod";
import { MAX_IMPORT_ROW_COUNT } from "../config/limits.js";
import { idSchema } from "../http/commonSchemas.js";
import { inventoryFixtureSchema } from "../inventory/inventorySchemas.js";
import { locationNameSchema, notesSchema, quantitySchema } from "../inventory/writeSchemas.js";

const rowProblemSchema = z
  .object({
    rowNumber: z.int().describe("As a spreadsheet numbers the row."),
    code: z.enum([
      "fixture_missing",
      "quantity_missing",
      "quantity_not_whole_number",
      "quantity_ambiguous",
      "quantity_out_of_range",
      "location_too_long",
      "notes_too_long",
      "too_many_cells",
    ]),
    value: z.string().describe("The start of the offending cell."),
  })
  .meta({ id: "StockRowProblem" });
export type RowProblem = z.infer<typeof rowProblemSchema>;

const previewFixtureSchema = z
  .object({
    label: z.string().describe("Brand and fixture as the file spells them."),
    match: inventoryFixtureSchema.nullable().describe("Set only when exactly one fixture has that name."),
    candidates: z.array(inventoryFixtureSchema).describe("Best first. Empty when there is a match."),
  })
  .meta({ id: "StockPreviewFixture" });
export type PreviewFixture = z.infer<typeof previewFixtureSchema>;

const previewLocationSchema = z
  .object({
    name: z.string().describe("Empty for the rows that name no location."),
    locationId: z.uuid().nullable().describe("Null when the company has no location of that name."),
  })
  .meta({ id: "StockPreviewLocation" });

const previewRowSchema = z
  .object({
    rowNumber: z.int(),
    fixtureIndex: z.int(),
    locationIndex: z.int(),
    quantity: z.int(),
    notes: z.string(),
  })
  .meta({ id: "StockPreviewRow" });

export const stockPreviewSchema = z
  .object({
    sheetName: z.string().nullable(),
    ignoredSheetNames: z.array(z.string()).describe("Later sheets that also look like stock lists."),
    fixtures: z.array(previewFixtureSchema),
    locations: z.array(previewLocationSchema),
    rows: z.array(previewRowSchema),
    problems: z.array(rowProblemSchema),
  })
  .meta({ id: "StockPreview" });
export type StockPreview = z.infer<typeof stockPreviewSchema>;

const stockImportRowSchema = z
  .object({
    fixtureId: idSchema,
    locationName: locationNameSchema.describe("A location is created when none has this name."),
    quantity: quantitySchema,
    notes: notesSchema.describe("Empty keeps the row's present notes."),
  })
  .meta({ id: "StockImportRow" });
export type StockImportRow = z.infer<typeof stockImportRowSchema>;

export const stockImportSchema = z
  .object({
    operationId: idSchema,
    rows: z
      .array(stockImportRowSchema)
      .min(1)
      .max(MAX_IMPORT_ROW_COUNT, `The import exceeds the limit of ${MAX_IMPORT_ROW_COUNT} rows`),
  })
  .meta({ id: "StockImport" });
export type StockImport = z.infer<typeof stockImportSchema>;

export const stockImportResultSchema = z
  .object({
    addedRowCount: z.int(),
    changedRowCount: z.int(),
    unchangedRowCount: z.int(),
    addedLocationCount: z.int(),
  })
  .meta({ id: "StockImportResult" });
export type StockImportResult = z.infer<typeof stockImportResultSchema>;
