import { z } from "zod";
import { inventoryFixtureSchema } from "./inventory";

const rowValueSchema = z.object({ quantity: z.int(), notes: z.string() });
const rowVersionSchema = rowValueSchema.extend({ operationId: z.string() });
const rowIdentityShape = { fixture: inventoryFixtureSchema, locationId: z.string() };

/** What the user asked for. */
const inventoryEditSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("set"), ...rowIdentityShape, ...rowValueSchema.shape }),
  z.object({ type: z.literal("delete"), ...rowIdentityShape }),
  z.object({ type: z.literal("move"), ...rowIdentityShape, toLocationId: z.string(), quantity: z.int() }),
  z.object({ type: z.literal("create_location"), locationId: z.string(), name: z.string() }),
  z.object({ type: z.literal("rename_location"), locationId: z.string(), name: z.string() }),
  z.object({
    type: z.literal("delete_location"),
    locationId: z.string(),
    destinationLocationId: z.string().nullable(),
  }),
]);

/** Null is an absent row. `before` tells the server which version the user saw. */
const rowEffectSchema = z.object({
  ...rowIdentityShape,
  before: rowVersionSchema.nullable(),
  after: rowValueSchema.nullable(),
});

/**
 * An edit with its expected effects. The effects are absolute values, so laying them over server rows
 * that already include the edit (after a lost response) gives the same result.
 */
export const pendingEditSchema = z.object({
  companyId: z.string(),
  operationId: z.string(),
  edit: inventoryEditSchema,
  /** User text. */
  description: z.string(),
  /** For a move, the source and then the destination. */
  rowEffects: z.array(rowEffectSchema).readonly(),
  locationEffect: z.object({ id: z.string(), name: z.string(), deleted: z.boolean() }).nullable(),
});

export type RowValue = Readonly<z.infer<typeof rowValueSchema>>;
export type RowVersion = Readonly<z.infer<typeof rowVersionSchema>>;
export type InventoryEdit = Readonly<z.infer<typeof inventoryEditSchema>>;
export type RowEffect = Readonly<z.infer<typeof rowEffectSchema>>;
export type PendingEdit = Readonly<z.infer<typeof pendingEditSchema>>;
export type EditPlan = Omit<PendingEdit, "companyId" | "operationId">;

/** Consecutive counts of one row become one write, from the first `before` to the last `after`. */
export function mergeEdits(previous: PendingEdit, next: PendingEdit): PendingEdit | null {
  const [previousEffect] = previous.rowEffects;
  const [nextEffect] = next.rowEffects;
  if (previous.edit.type !== "set" || next.edit.type !== "set" || !previousEffect || !nextEffect) return null;
  if (nextEffect.before?.operationId !== previous.operationId) return null;
  return { ...next, rowEffects: [{ ...nextEffect, before: previousEffect.before }] };
}
