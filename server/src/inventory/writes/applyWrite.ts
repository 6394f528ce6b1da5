import type { InventoryWrite, WriteOutcome, WriteResult } from "../writeSchemas.js";
import { applyMove } from "./applyMove.js";
import { applyRowWrite } from "./applyRowWrite.js";
import type { ChangeSet, Stamp } from "./ChangeSet.js";
import { createLocation, deleteLocation, renameLocation } from "./locationWrites.js";

function dispatchWrite(changes: ChangeSet, stamp: Stamp, write: InventoryWrite): WriteOutcome {
  switch (write.type) {
    case "set":
    case "delete":
      return applyRowWrite(changes, stamp, write);
    case "move":
      return applyMove(changes, stamp, write);
    case "create_location":
      return createLocation(changes, stamp, write);
    case "rename_location":
      return renameLocation(changes, stamp, write);
    case "delete_location":
      return deleteLocation(changes, stamp, write);
  }
}

/** Applies a write once. A known operationId changes nothing and gets its first outcome. */
export function applyWrite(changes: ChangeSet, write: InventoryWrite): Omit<WriteResult, "conflict"> {
  const { operationId } = write;
  const firstOutcome = changes.getOutcome(operationId);
  if (firstOutcome) return { operationId, ...firstOutcome, replayed: true };

  // A clock set to next year must not win for a year, and PostgreSQL has no year 0.
  const clampedTime = Math.max(0, Math.min(Date.parse(write.updatedAt), changes.receivedAt.getTime()));
  const outcome = dispatchWrite(changes, { operationId, updatedAt: new Date(clampedTime) }, write);
  changes.recordOutcome(operationId, outcome);
  return { operationId, ...outcome, replayed: false };
}
