import { z } from "zod";
import { bodyShapeSchema } from "../catalogue/catalogueSchemas.js";
import { timestampSchema } from "../http/commonSchemas.js";

export const inventoryFixtureSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    brandName: z.string(),
    bodyShape: bodyShapeSchema,
    footprints: z.array(z.int()),
    listed: z.boolean().describe("False once the fixture has left the catalogue."),
  })
  .meta({ id: "InventoryFixture" });
export type InventoryFixture = z.infer<typeof inventoryFixtureSchema>;

export const inventoryItemSchema = z
  .object({
    id: z.uuid(),
    fixtureId: z.uuid(),
    locationId: z.uuid(),
    fixture: inventoryFixtureSchema,
    quantity: z.int(),
    notes: z.string(),
    deleted: z.boolean(),
    operationId: z.uuid().describe("The last write that was applied to the row."),
    revision: z.int(),
    updatedAt: timestampSchema,
    updatedBy: z.uuid().nullable(),
    updatedByName: z.string().nullable().describe("Null when the account has been deleted."),
  })
  .meta({ id: "InventoryItem" });
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const locationSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    deleted: z.boolean(),
    mergedIntoId: z.uuid().nullable().describe("The location of the same name that takes this one's writes."),
    revision: z.int(),
  })
  .meta({ id: "Location" });
export type Location = z.infer<typeof locationSchema>;

export const locationListSchema = z
  .object({ locations: z.array(locationSchema) })
  .meta({ id: "LocationList" });
export type LocationList = z.infer<typeof locationListSchema>;

const conflictValueSchema = z
  .object({
    quantity: z.int().nullable().describe("Null for a deleted row; for a lost move, the units to move."),
    notes: z.string(),
    userId: z.uuid().nullable(),
    userName: z.string().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: "ConflictValue" });
export type ConflictValue = z.infer<typeof conflictValueSchema>;

export const inventoryConflictSchema = z
  .object({
    id: z.uuid().describe("The operationId of the write that arrived second."),
    type: z.enum(["lost", "overwrote", "overwritten", "move_lost"]),
    fixture: inventoryFixtureSchema,
    locationId: z.uuid(),
    locationName: z.string(),
    winner: conflictValueSchema,
    loser: conflictValueSchema,
  })
  .meta({ id: "InventoryConflict" });
export type InventoryConflict = z.infer<typeof inventoryConflictSchema>;

export const inventoryQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}(\.\d{1,15}){0,2}$/, "Expected the cursor of an earlier response")
    .optional(),
});
export type InventoryQuery = z.infer<typeof inventoryQuerySchema>;

export const inventoryPageSchema = z
  .object({
    items: z.array(inventoryItemSchema),
    locations: z.array(locationSchema),
    conflicts: z.array(inventoryConflictSchema).describe("The caller's values that others overwrote unseen."),
    cursor: z.string().describe("The next request's `since`."),
    hasMore: z.boolean(),
    reset: z.boolean().describe("`since` is unknown: discard the stored rows before applying this page."),
  })
  .meta({ id: "InventoryPage" });
export type InventoryPage = z.infer<typeof inventoryPageSchema>;
