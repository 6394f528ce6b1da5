import {
  describeAction,
  describeLoss,
  describeNotesChange,
  formatQuantityChange,
  type HistoryEntry,
} from "../../../src/domain/inventory/history";
import { buildHistoryEntry } from "../../support/historyBuilders";

const MOVE = { otherLocationName: "Dock", movedQuantity: 2 };

test.each<[string, string | null, Partial<HistoryEntry>]>([
  ["Counted at Van", "10 → 12", {}],
  ["Added at Van", "0 → 12", { oldQuantity: null }],
  ["Notes changed at Van", "10", { newQuantity: 10, newNotes: "Cased" }],
  ["Deleted from Van", "10 → 0", { action: "delete", newQuantity: null }],
  ["2 units arrived at Van from Dock", "10 → 12", { action: "move_in", ...MOVE }],
  ["2 units left Van for Dock", null, { action: "move_out", ...MOVE, lost: true }],
  [
    "Location renamed from Dock",
    null,
    { action: "rename_location", fixture: null, otherLocationName: "Dock" },
  ],
])("an entry reads %j with the figures %j", (expectedAction, expectedFigures, overrides) => {
  const entry = buildHistoryEntry(overrides);

  expect([describeAction(entry), formatQuantityChange(entry)]).toEqual([expectedAction, expectedFigures]);
});

test("a losing write shows its own value and names the one that stayed", () => {
  const entry = buildHistoryEntry({ lost: true });

  expect([formatQuantityChange(entry), describeLoss(entry)]).toEqual([
    "12",
    "Not applied: a later count of 10 stayed",
  ]);
});

test("changed notes show both texts", () => {
  expect(describeNotesChange(buildHistoryEntry({ oldNotes: "A", newNotes: "B" }))).toBe("Notes: “A” → “B”");
});
