import { z } from "zod";
import { formatNumber } from "../format/numbers";
import { getRowKey, inventoryFixtureSchema } from "./inventory";

const conflictValueSchema = z.object({
  /** Null for a deleted row. For the loser of `move_lost`, the units that were to be moved. */
  quantity: z.int().nullable(),
  notes: z.string(),
  /** Null for a deleted account. */
  userName: z.string().nullable(),
  updatedAt: z.string(),
});

export const conflictSchema = z.object({
  id: z.string(),
  /**
   * - lost: this user's write lost to a later one.
   * - overwrote: this user's write replaced a value that they had not seen.
   * - overwritten: this user's uploaded value was replaced by someone who had not seen it.
   * - move_lost: this user's move was not applied, because a row was counted later.
   */
  type: z.enum(["lost", "overwrote", "overwritten", "move_lost"]),
  fixture: inventoryFixtureSchema,
  locationId: z.string(),
  locationName: z.string(),
  winner: conflictValueSchema,
  loser: conflictValueSchema,
});

export type InventoryConflict = Readonly<z.infer<typeof conflictSchema>>;
type ConflictValue = InventoryConflict["winner"];

export function getAuthorName(userName: string | null): string {
  return userName ?? "Deleted account";
}

/** Successive lost writes to one row share an identity, so only the last is shown. */
function getNoticeKey({ id, type, locationId, fixture }: InventoryConflict): string {
  return type === "lost" ? getRowKey(locationId, fixture.id) : `${type}/${id}`;
}

/** Appends `incoming` to `current` without repeating a notice. */
export function addConflicts(
  current: readonly InventoryConflict[],
  incoming: readonly InventoryConflict[],
): readonly InventoryConflict[] {
  if (incoming.length === 0) return current;
  return [
    ...new Map([...current, ...incoming].map((conflict) => [getNoticeKey(conflict), conflict])).values(),
  ];
}

function describeValue({ quantity, notes }: ConflictValue, other: ConflictValue): string {
  if (quantity === null) return "deletion";
  const count = `count of ${formatNumber(quantity)}`;
  if (notes === other.notes || other.quantity === null) return count;
  return `${count} (${notes === "" ? "no notes" : `“${notes}”`})`;
}

/** User text that names both values. */
export function describeConflict({ type, winner, loser }: InventoryConflict): string {
  const winnerName = getAuthorName(winner.userName);
  if (type === "move_lost") {
    const value = describeValue(winner, winner);
    return `Your move of ${formatNumber(loser.quantity ?? 0)} was not applied. ${winnerName}'s later ${value} stands.`;
  }
  const [winnerValue, loserValue] = [describeValue(winner, loser), describeValue(loser, winner)];
  return type === "overwrote"
    ? `Your later ${winnerValue} replaced ${getAuthorName(loser.userName)}'s ${loserValue}.`
    : `${winnerName}'s later ${winnerValue} replaced your ${loserValue}.`;
}
