import { formatCount, formatNumber } from "../format/numbers";
import type { InventoryFixture } from "./inventory";

export type HistoryAction =
  | "set"
  | "delete"
  | "import"
  | "move_out"
  | "move_in"
  | "create_location"
  | "rename_location"
  | "delete_location"
  | "restore_location";

export interface HistoryEntry {
  readonly revision: number;
  readonly action: HistoryAction;
  /** A later write won, so the old values stayed. */
  readonly lost: boolean;
  /** Null for a deleted account. */
  readonly userName: string | null;
  /** Null for a change to a location. */
  readonly fixture: InventoryFixture | null;
  readonly locationName: string;
  /** The other end of a move, or the name before a rename. */
  readonly otherLocationName: string | null;
  /** Null where there was, or is, no row. */
  readonly oldQuantity: number | null;
  readonly newQuantity: number | null;
  readonly movedQuantity: number | null;
  readonly oldNotes: string;
  readonly newNotes: string;
  readonly updatedAt: string;
  readonly receivedAt: string;
}

export interface HistoryFilter {
  readonly fixtureId?: string;
  readonly locationId?: string;
}

function describeEdit({ locationName, oldQuantity, newQuantity, oldNotes, newNotes }: HistoryEntry): string {
  if (oldQuantity === null) return `Added at ${locationName}`;
  const isNotesEdit = oldQuantity === newQuantity && oldNotes !== newNotes;
  return `${isNotesEdit ? "Notes changed" : "Counted"} at ${locationName}`;
}

export function describeAction(entry: HistoryEntry): string {
  const { locationName, otherLocationName } = entry;
  const movedUnits = formatCount(entry.movedQuantity ?? 0, "unit");
  switch (entry.action) {
    case "set":
      return describeEdit(entry);
    case "delete":
      return `Deleted from ${locationName}`;
    case "import":
      return `Imported at ${locationName}`;
    case "move_out":
      return `${movedUnits} left ${locationName} for ${otherLocationName}`;
    case "move_in":
      return `${movedUnits} arrived at ${locationName} from ${otherLocationName}`;
    case "create_location":
      return "Location added";
    case "rename_location":
      return `Location renamed from ${otherLocationName}`;
    case "delete_location":
      return "Location deleted";
    case "restore_location":
      return "Location restored, because stock arrived there";
  }
}

/** "10 → 12". Null when the entry has no quantity to show. */
export function formatQuantityChange(entry: HistoryEntry): string | null {
  if (entry.fixture === null || (entry.lost && entry.movedQuantity !== null)) return null;
  const [oldText, newText] = [formatNumber(entry.oldQuantity ?? 0), formatNumber(entry.newQuantity ?? 0)];
  return entry.lost || oldText === newText ? newText : `${oldText} → ${newText}`;
}

/** Null when the notes did not change. */
export function describeNotesChange({
  oldNotes,
  newNotes,
  lost,
  movedQuantity,
}: HistoryEntry): string | null {
  if (oldNotes === newNotes || (lost && movedQuantity !== null)) return null;
  if (newNotes === "") return `Notes were “${oldNotes}”`;
  return oldNotes === "" ? `Notes: “${newNotes}”` : `Notes: “${oldNotes}” → “${newNotes}”`;
}

/** Says what stayed in place of a write that lost. */
export function describeLoss({ fixture, oldQuantity }: HistoryEntry): string {
  if (fixture === null) return "Not applied: a later name stayed";
  const value = oldQuantity === null ? "deletion" : `count of ${formatNumber(oldQuantity)}`;
  return `Not applied: a later ${value} stayed`;
}
