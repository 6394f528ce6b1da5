import { z } from "zod";
import {
  MAX_INVENTORY_BATCH_SIZE,
  MAX_LOCATION_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
} from "../config/limits.js";
import { idSchema, timestampSchema } from "../http/commonSchemas.js";
import { inventoryConflictSchema, inventoryItemSchema, locationSchema } from "./inventorySchemas.js";

export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);
export const locationNameSchema = z.string().trim().min(1).max(MAX_LOCATION_NAME_LENGTH);

const writeBaseSchema = z
  .object({ operationId: idSchema, quantity: z.int(), notes: z.string() })
  .describe("The row as the writer's screen showed it, pending writes included.")
  .meta({ id: "WriteBase" });
export type WriteBase = z.infer<typeof writeBaseSchema>;

const baseSchema = writeBaseSchema.nullish();
const commonFields = { operationId: idSchema, updatedAt: timestampSchema };
const rowFields = { ...commonFields, fixtureId: idSchema, locationId: idSchema, base: baseSchema };

const inventoryWriteSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("set"), ...rowFields, quantity: quantitySchema, notes: notesSchema }),
    z.object({ type: z.literal("delete"), ...rowFields }),
    z.object({
      type: z.literal("move"),
      ...commonFields,
      fixtureId: idSchema,
      fromLocationId: idSchema,
      toLocationId: idSchema,
      quantity: quantitySchema.min(1),
      fromBase: baseSchema,
      toBase: baseSchema,
    }),
    z.object({
      type: z.literal("create_location"),
      ...commonFields,
      locationId: idSchema,
      name: locationNameSchema,
    }),
    z.object({
      type: z.literal("rename_location"),
      ...commonFields,
      locationId: idSchema,
      name: locationNameSchema,
    }),
    z.object({
      type: z.literal("delete_location"),
      ...commonFields,
      locationId: idSchema,
      destinationLocationId: idSchema.nullable(),
    }),
  ])
  .meta({ id: "InventoryWrite" });
export type InventoryWrite = z.infer<typeof inventoryWriteSchema>;
export type WriteOfType<Type extends InventoryWrite["type"]> = Extract<InventoryWrite, { type: Type }>;

export const inventoryBatchSchema = z
  .object({
    writes: z
      .array(inventoryWriteSchema)
      .min(1)
      .max(MAX_INVENTORY_BATCH_SIZE, `The batch exceeds the limit of ${MAX_INVENTORY_BATCH_SIZE} writes`),
  })
  .meta({ id: "InventoryBatch" });
export type InventoryBatch = z.infer<typeof inventoryBatchSchema>;

export const WRITE_STATUSES = ["applied", "lost", "rejected"] as const;
export const REJECTION_CODES = [
  "fixture_not_found",
  "location_not_found",
  "location_name_taken",
  "location_not_empty",
  "same_location",
  "insufficient_quantity",
  "quantity_limit",
] as const;
export type RejectionCode = (typeof REJECTION_CODES)[number];

const writeResultSchema = z
  .object({
    operationId: z.uuid(),
    status: z.enum(WRITE_STATUSES),
    code: z.enum(REJECTION_CODES).nullable(),
    replayed: z.boolean().describe("The write had arrived before; the other fields are its first outcome."),
    conflict: inventoryConflictSchema.nullable(),
  })
  .meta({ id: "WriteResult" });
export type WriteResult = z.infer<typeof writeResultSchema>;
export type WriteOutcome = Pick<WriteResult, "status" | "code">;

export const inventoryBatchResultSchema = z
  .object({
    results: z.array(writeResultSchema).describe("One for each write, in the same order."),
    items: z.array(inventoryItemSchema).describe("The current state of the rows that the batch touched."),
    locations: z.array(locationSchema),
  })
  .meta({ id: "InventoryBatchResult" });
export type InventoryBatchResult = z.infer<typeof inventoryBatchResultSchema>;
