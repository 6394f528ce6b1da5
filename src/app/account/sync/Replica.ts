import type { UnreadableReason } from "../../../storage/documentCodec";
import type { DocumentStorage } from "../../../storage/DocumentStorage";

/**
 * One account's copy of a collection on this device, with the stored bookkeeping that syncs it.
 * Every operation can be interrupted at any storage write or request and then run again.
 */
export interface Replica {
  /** Brings back suspended data and finishes an interrupted operation. Precedes `push` and `pull`. */
  restore(): Promise<void>;
  /** Uploads local changes. A change that the server refuses stays unsent and rejects the call. */
  push(signal: AbortSignal): Promise<void>;
  pull(signal: AbortSignal): Promise<void>;
  /** Forgets what was synced, so that the next sync merges both sides and deletes nothing. */
  reset(): Promise<void>;
  countUnsentChanges(): number;
  /** Moves the data out of sight, into storage that only this account reads. */
  suspend(): Promise<void>;
}

const KEY_PREFIX = "accountSync/";
export const SUSPENDED_PLANS_SEGMENT = "suspendedPlans/";

export function getAccountKeyPrefix(userId: string): string {
  return `${KEY_PREFIX}${userId}/`;
}

/** Returns the IDs of the plans that are hidden until their account, whichever it is, signs in again. */
export async function listSuspendedPlanIds(documents: DocumentStorage): Promise<string[]> {
  const keys = await documents.listKeys(KEY_PREFIX);
  return keys.flatMap((key) => key.split(SUSPENDED_PLANS_SEGMENT)[1] ?? []);
}

/** Returns why each unreadable record of a collection cannot be read, by record ID. */
export function getUnreadableReasons(
  documents: DocumentStorage,
  userDataLabel: string,
): Map<string, UnreadableReason> {
  const unreadable = documents.unreadableDocuments
    .getSnapshot()
    .filter(({ label }) => label === userDataLabel);
  return new Map(unreadable.map(({ key, reason }) => [key.slice(key.lastIndexOf("/") + 1), reason]));
}
