export interface InventoryCursor {
  /** The reader has every change up to this revision. */
  readonly revision: number;
  /** Conflicts up to this revision are not reported. It is ahead of `revision` during a paged first read. */
  readonly conflictRevision: number;
  /** When `conflictRevision` was written, in epoch milliseconds. A restored database uses revisions again. */
  readonly revisionTime: number;
}

export function parseCursor(text: string): InventoryCursor {
  const [revision = 0, conflictRevision = revision, revisionTime = 0] = text.split(".").map(Number);
  return { revision, conflictRevision, revisionTime };
}

export function formatCursor({ revision, conflictRevision, revisionTime }: InventoryCursor): string {
  return `${revision}.${conflictRevision}.${revisionTime}`;
}
