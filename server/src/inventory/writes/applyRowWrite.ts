import type { ItemRow } from "../inventoryTables.js";
import type { WriteOfType, WriteOutcome } from "../writeSchemas.js";
import { areValuesEqual, type ChangeSet, getRowValue, type Stamp } from "./ChangeSet.js";
import { APPLIED, LOST, rejectWrite } from "./outcomes.js";
import { undoRelocation } from "./relocations.js";
import { resolveLocation, restoreLocationIfDeleted } from "./resolveLocation.js";

/** Between members a tie goes to the greater operationId, so the order of arrival does not decide it. */
function isLater(stamp: Stamp, userId: string, current: ItemRow): boolean {
  const difference = stamp.updatedAt.getTime() - current.updatedAt.getTime();
  if (difference !== 0) return difference > 0;
  return userId === current.updatedBy || stamp.operationId > current.operationId;
}

/** Applies a set or a delete. It wins if its writer had seen the current row, or else if it is later. */
export function applyRowWrite(
  changes: ChangeSet,
  stamp: Stamp,
  write: WriteOfType<"set" | "delete">,
): WriteOutcome {
  const { fixtureId, base } = write;
  if (!changes.stored.fixtureIds.has(fixtureId)) return rejectWrite("fixture_not_found");
  const location = resolveLocation(changes, write.locationId);
  if (!location) return rejectWrite("location_not_found");

  const current = changes.getItem(fixtureId, location.id);
  const currentValue = getRowValue(current);
  const value = write.type === "set" ? { quantity: write.quantity, notes: write.notes } : null;
  const change = { action: write.type, fixtureId, location, value };
  const changesValue = !areValuesEqual(value, currentValue);
  const sawValue = areValuesEqual(base, currentValue);
  const sawRow = sawValue && base?.operationId === current?.operationId;

  if (current && !sawRow && !isLater(stamp, changes.userId, current)) {
    changes.recordLostRowChange(stamp, { ...change, isConflict: changesValue });
    return LOST;
  }
  if (value) restoreLocationIfDeleted(changes, stamp, location);
  if (value && base && current?.deleted) undoRelocation(changes, stamp, current, location);
  changes.applyRowChange(stamp, { ...change, isConflict: changesValue && !sawValue });
  return APPLIED;
}
