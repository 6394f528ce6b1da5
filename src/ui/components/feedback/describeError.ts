import { EDIT_REFUSAL_MESSAGES, InventoryEditError } from "../../../domain/inventory/InventoryEditError";
import { describePlanLimit } from "../../../domain/dmx/planLabels";
import { PlanLimitError } from "../../../domain/dmx/PlanLimitError";
import { ApiError } from "../../../protocol/ApiError";
import { StorageError } from "../../../storage/StorageError";

/** User text for the API error codes that a feature expects, by code. */
export type ErrorMessages = Readonly<Record<string, string>>;

/** Returns a sentence that tells the user what went wrong and what to do. */
export function describeError(error: unknown, messagesByCode: ErrorMessages = {}): string {
  if (error instanceof StorageError) {
    return error.kind === "newer_version"
      ? "This was saved by a newer version of Rigbook. Update the app to change it."
      : "Couldn't save on this device. Free some storage and try again.";
  }
  if (error instanceof InventoryEditError) return EDIT_REFUSAL_MESSAGES[error.code];
  if (error instanceof PlanLimitError) return describePlanLimit(error);
  if (!(error instanceof ApiError)) return "Something went wrong. Try again.";
  if (!error.response) return "Can't reach Rigbook. Check your connection and try again.";

  const { code, status } = error.response;
  if (messagesByCode[code]) return messagesByCode[code];
  if (status === 401) return "You've been signed out. Sign in again to continue.";
  if (status === 403) return "You don't have permission to do that.";
  if (status === 429) return "Too many attempts. Wait a few minutes and try again.";
  return error.kind === "unavailable"
    ? "Rigbook's server is having trouble. Try again in a moment."
    : "Rigbook couldn't accept that. Check it and try again.";
}
