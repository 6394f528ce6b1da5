import { z } from "zod";
import { idSchema, timestampSchema } from "../http/commonSchemas.js";
import { inventoryFixtureSchema } from "./inventorySchemas.js";

export const HISTORY_ACTIONS = [
  "set",
  "delete",
  "import",
  "move_out",
  "move_in",
  "create_location",
  "rename_location",
  "delete_location",
  "restore_location",
] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;

export const historyQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional().describe("The previous page's `nextCursor`."),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  fixtureId: idSchema.optional(),
  locationId: idSchema.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const historyEntrySchema = z
  .object({
    revision: z.int(),
    operationId: z.uuid(),
    action: z.enum(HISTORY_ACTIONS),
    lost: z.boolean().describe("A later write won, so the old values stayed."),
    userId: z.uuid().nullable(),
    userName: z.string().nullable().describe("Null when the account has been deleted."),
    fixture: inventoryFixtureSchema.nullable().describe("Null for a change to a location."),
    locationId: z.uuid(),
    locationName: z.string().describe("The name at the time; for a rename, the new name."),
    otherLocationName: z
      .string()
      .nullable()
      .describe("The other end of a move, or the name before a rename."),
    oldQuantity: z.int().nullable().describe("Null when there was no row."),
    newQuantity: z.int().nullable().describe("Null when the write leaves no row."),
    movedQuantity: z.int().nullable(),
    oldNotes: z.string(),
    newNotes: z.string(),
    updatedAt: timestampSchema.describe("When the change was made on the device."),
    receivedAt: timestampSchema,
  })
  .meta({ id: "HistoryEntry" });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyPageSchema = z
  .object({ entries: z.array(historyEntrySchema), nextCursor: z.int().nullable() })
  .meta({ id: "HistoryPage" });
export type HistoryPage = z.infer<typeof historyPageSchema>;
