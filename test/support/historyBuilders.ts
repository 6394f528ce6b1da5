import type { HistoryEntry } from "../../src/domain/inventory/history";
import { WASH } from "./stockPreviewBuilders";

/** By default, Member counts Wash at Van from 10 to 12. */
export function buildHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    revision: 1,
    action: "set",
    lost: false,
    userName: "Member",
    fixture: WASH,
    locationName: "Van",
    otherLocationName: null,
    oldQuantity: 10,
    newQuantity: 12,
    movedQuantity: null,
    oldNotes: "",
    newNotes: "",
    updatedAt: "2027-01-01T12:00:00.000Z",
    receivedAt: "2027-01-01T12:00:00.000Z",
    ...overrides,
  };
}
