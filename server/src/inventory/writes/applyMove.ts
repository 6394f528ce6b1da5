import { MAX_QUANTITY } from "../../config/limits.js";
import type { ItemRow } from "../inventoryTables.js";
import type { WriteBase, WriteOfType, WriteOutcome } from "../writeSchemas.js";
import type { ChangeSet, RowChange, Stamp } from "./ChangeSet.js";
import { APPLIED, LOST, rejectWrite } from "./outcomes.js";
import { resolveLocation, restoreLocationIfDeleted } from "./resolveLocation.js";

/** A count taken after the move already reflects it, so applying the move would move the units twice. */
function hasLaterUnseenCount(
  item: ItemRow | undefined,
  stamp: Stamp,
  base: WriteBase | null | undefined,
): boolean {
  if (!item?.countedAt) return false;
  return item.countedAt > stamp.updatedAt && item.operationId !== base?.operationId;
}

/** Changes both rows by the same number of units, or neither. */
export function applyMove(changes: ChangeSet, stamp: Stamp, write: WriteOfType<"move">): WriteOutcome {
  const { fixtureId, quantity } = write;
  if (!changes.stored.fixtureIds.has(fixtureId)) return rejectWrite("fixture_not_found");
  const from = resolveLocation(changes, write.fromLocationId);
  const to = resolveLocation(changes, write.toLocationId);
  if (!from || !to) return rejectWrite("location_not_found");
  if (from.id === to.id) return rejectWrite("same_location");

  const source = changes.getItem(fixtureId, from.id);
  const destination = changes.getItem(fixtureId, to.id);
  const sourceValue = { quantity: (source?.quantity ?? 0) - quantity, notes: source?.notes ?? "" };
  const destinationValue = {
    quantity: (destination?.quantity ?? 0) + quantity,
    notes: destination?.notes ?? "",
  };
  const outgoing: RowChange = {
    action: "move_out",
    fixtureId,
    location: from,
    value: sourceValue.quantity === 0 && sourceValue.notes === "" ? null : sourceValue,
    move: { quantity, otherLocationName: to.name },
  };
  const incoming: RowChange = {
    action: "move_in",
    fixtureId,
    location: to,
    value: destinationValue,
    move: { quantity, otherLocationName: from.name },
  };

  const isSourceRecounted = hasLaterUnseenCount(source, stamp, write.fromBase);
  if (isSourceRecounted || hasLaterUnseenCount(destination, stamp, write.toBase)) {
    changes.recordLostRowChange(stamp, {
      ...(isSourceRecounted ? outgoing : incoming),
      value: null,
      isConflict: true,
    });
    return LOST;
  }
  if (sourceValue.quantity < 0) return rejectWrite("insufficient_quantity");
  if (destinationValue.quantity > MAX_QUANTITY) return rejectWrite("quantity_limit");

  restoreLocationIfDeleted(changes, stamp, to);
  changes.applyRowChange(stamp, outgoing);
  changes.applyRowChange(stamp, incoming);
  return APPLIED;
}
