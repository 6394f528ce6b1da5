export interface InventoryCursor {
  /** The reader has every change up to this revision. */
  readonly revision: number;
  /** Conflicts up to this revision are not reported. It is ahead of `revision` during a paged first read. */
  readonly conflictRevision: number;
}

export function parseCursor(text: string): InventoryCursor {
  const [revision = 0, conflictRevision = revision] = text.split(".").map(Number);
  return { revision, conflictRevision };
}

export function formatCursor({ revision, conflictRevision }: InventoryCursor): string {
  return conflictRevision > revision ? `${revision}.${conflictRevision}` : String(revision);
}
