import type { RejectionCode, WriteOutcome } from "../writeSchemas.js";

export const APPLIED: WriteOutcome = { status: "applied", code: null };
export const LOST: WriteOutcome = { status: "lost", code: null };

/** A write must be rejected before it changes anything: the rest of its batch still commits. */
export function rejectWrite(code: RejectionCode): WriteOutcome {
  return { status: "rejected", code };
}
