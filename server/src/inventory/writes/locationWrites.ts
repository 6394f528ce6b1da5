import { MAX_NOTES_LENGTH, MAX_QUANTITY } from "../../config/limits.js";
import type { ItemRow, LocationRow } from "../inventoryTables.js";
import type { WriteOfType, WriteOutcome } from "../writeSchemas.js";
import type { ChangeSet, RowValue, Stamp } from "./ChangeSet.js";
import { APPLIED, LOST, rejectWrite } from "./outcomes.js";
import { resolveLocation, restoreLocationIfDeleted } from "./resolveLocation.js";

/** Joins the distinct notes. What exceeds the length limit remains only in the history. */
export function joinNotes(notes: readonly string[]): string {
  return [...new Set(notes)].filter(Boolean).join("; ").slice(0, MAX_NOTES_LENGTH);
}

/** A name that exists makes the new ID an alias, so two members who add "Van" offline share one location. */
export function createLocation(
  changes: ChangeSet,
  stamp: Stamp,
  write: WriteOfType<"create_location">,
): WriteOutcome {
  if (changes.stored.foreignLocationIds.has(write.locationId)) return rejectWrite("location_not_found");
  if (changes.getLocation(write.locationId)) return APPLIED;
  const mergedIntoId = changes.findLiveLocation(write.name)?.id ?? null;
  changes.applyLocationChange(stamp, "create_location", {
    id: write.locationId,
    name: write.name,
    deleted: mergedIntoId !== null,
    mergedIntoId,
  });
  return APPLIED;
}

export function renameLocation(
  changes: ChangeSet,
  stamp: Stamp,
  write: WriteOfType<"rename_location">,
): WriteOutcome {
  const location = changes.getLocation(write.locationId);
  if (!location || location.deleted) return rejectWrite("location_not_found");
  const sameNameLocation = changes.findLiveLocation(write.name);
  if (sameNameLocation && sameNameLocation.id !== location.id) return rejectWrite("location_name_taken");
  if (stamp.updatedAt < location.updatedAt) {
    changes.recordLostRename(stamp, location, write.name);
    return LOST;
  }
  changes.applyLocationChange(stamp, "rename_location", { ...location, name: write.name });
  return APPLIED;
}

export function deleteLocation(
  changes: ChangeSet,
  stamp: Stamp,
  write: WriteOfType<"delete_location">,
): WriteOutcome {
  const { destinationLocationId } = write;
  const location = changes.getLocation(write.locationId);
  const destination = destinationLocationId === null ? null : resolveLocation(changes, destinationLocationId);
  if (!location || destination === undefined) return rejectWrite("location_not_found");
  if (location.deleted) {
    // Another member deleted it first. The history still records this write.
    changes.applyLocationChange(stamp, "delete_location", location);
    return APPLIED;
  }

  const outcome = destination
    ? moveAllItems(changes, stamp, location, destination)
    : deleteEmptyItems(changes, stamp, location);
  if (outcome === APPLIED)
    changes.applyLocationChange(stamp, "delete_location", { ...location, deleted: true });
  return outcome;
}

function deleteEmptyItems(changes: ChangeSet, stamp: Stamp, location: LocationRow): WriteOutcome {
  const items = changes.listLiveItems(location.id);
  if (items.some((item) => item.quantity > 0)) return rejectWrite("location_not_empty");
  for (const { fixtureId } of items) {
    changes.applyRowChange(stamp, { action: "delete", fixtureId, location, value: null });
  }
  return APPLIED;
}

function moveAllItems(changes: ChangeSet, stamp: Stamp, from: LocationRow, to: LocationRow): WriteOutcome {
  if (from.id === to.id) return rejectWrite("same_location");
  const items = changes.listLiveItems(from.id);
  const addToDestination = (item: ItemRow): RowValue => {
    const existing = changes.getItem(item.fixtureId, to.id);
    return {
      quantity: (existing?.quantity ?? 0) + item.quantity,
      notes: joinNotes([existing?.notes ?? "", item.notes]),
    };
  };
  if (items.some((item) => addToDestination(item).quantity > MAX_QUANTITY))
    return rejectWrite("quantity_limit");

  if (items.length > 0) restoreLocationIfDeleted(changes, stamp, to);
  for (const item of items) {
    const { fixtureId, quantity } = item;
    changes.applyRowChange(stamp, {
      action: "move_out",
      fixtureId,
      location: from,
      value: null,
      move: { quantity, otherLocationName: to.name },
    });
    changes.applyRowChange(stamp, {
      action: "move_in",
      fixtureId,
      location: to,
      value: addToDestination(item),
      move: { quantity, otherLocationName: from.name },
    });
  }
  return APPLIED;
}
