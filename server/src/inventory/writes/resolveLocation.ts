import type { LocationRow } from "../inventoryTables.js";
import type { ChangeSet, Stamp } from "./ChangeSet.js";

/**
 * Returns the location that takes the writes addressed to `locationId`: the one that it was merged
 * into or, for a deleted one, the live location that now has its name. The result may be deleted.
 */
export function resolveLocation(changes: ChangeSet, locationId: string): LocationRow | undefined {
  const location = changes.getLocation(locationId);
  if (location?.mergedIntoId) return resolveLocation(changes, location.mergedIntoId);
  return location?.deleted ? (changes.findLiveLocation(location.name) ?? location) : location;
}

/** Stock that arrives at a location deleted meanwhile brings it back, so that the stock stays visible. */
export function restoreLocationIfDeleted(changes: ChangeSet, stamp: Stamp, location: LocationRow): void {
  if (location.deleted)
    changes.applyLocationChange(stamp, "restore_location", { ...location, deleted: false });
}
