// Deleting a location moves its rows to another. A later count that was made offline at the deleted
// location includes those units, so they have to leave the other location again.
import { and, eq, exists } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { isAnyOf } from "../../database/bulkQueries.js";
import type { Transaction } from "../../database/Database.js";
import { inventoryHistory, type ItemRow, type LocationRow } from "../inventoryTables.js";
import type { ChangeSet, Relocation, Stamp } from "./ChangeSet.js";

/** Returns where the units of the deleted rows among `items` went, if deleting their location moved them. */
export async function selectRelocations(
  transaction: Transaction,
  companyId: string,
  items: readonly ItemRow[],
): Promise<Relocation[]> {
  const tombstones = items.filter((item) => item.deleted);
  if (tombstones.length === 0) return [];
  const { operationId, fixtureId, locationId, movedQuantity, action } = inventoryHistory;
  const deletions = alias(inventoryHistory, "deletions");
  const locationDeletion = transaction
    .select()
    .from(deletions)
    .where(
      and(
        eq(deletions.companyId, companyId),
        eq(deletions.operationId, operationId),
        eq(deletions.action, "delete_location"),
      ),
    );
  return transaction
    .select({ operationId, fixtureId, locationId, movedQuantity })
    .from(inventoryHistory)
    .where(
      and(
        eq(inventoryHistory.companyId, companyId),
        isAnyOf(
          operationId,
          tombstones.map((item) => item.operationId),
        ),
        isAnyOf(
          fixtureId,
          tombstones.map((item) => item.fixtureId),
        ),
        eq(action, "move_in"),
        exists(locationDeletion),
      ),
    );
}

/** Takes the units of `tombstone` out of the location that received them, unless it was counted since. */
export function undoRelocation(
  changes: ChangeSet,
  stamp: Stamp,
  tombstone: ItemRow,
  source: LocationRow,
): void {
  const { fixtureId, operationId } = tombstone;
  const relocation = changes.stored.relocations.find(
    (candidate) => candidate.operationId === operationId && candidate.fixtureId === fixtureId,
  );
  if (!relocation) return;
  const location = changes.getLocation(relocation.locationId);
  const item = changes.getItem(fixtureId, relocation.locationId);
  if (!location || !item || (item.countedAt && item.countedAt > tombstone.updatedAt)) return;
  const quantity = Math.min(relocation.movedQuantity ?? 0, item.quantity);
  if (quantity === 0) return;
  const remainder = { quantity: item.quantity - quantity, notes: item.notes };
  changes.applyRowChange(stamp, {
    action: "move_out",
    fixtureId,
    location,
    value: remainder.quantity === 0 && remainder.notes === "" ? null : remainder,
    move: { quantity, otherLocationName: source.name },
  });
}
