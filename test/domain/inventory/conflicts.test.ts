import { addConflicts, describeConflict } from "../../../src/domain/inventory/conflicts";
import { buildConflict } from "../../support/FakeInventory";

const { winner, loser } = buildConflict();

test.each([
  [{ type: "lost" }, "Member's later count of 8 replaced your count of 5."],
  [{ type: "overwritten" }, "Member's later count of 8 replaced your count of 5."],
  [{ type: "overwrote" }, "Your later count of 8 replaced Owner's count of 5."],
  [{ type: "move_lost" }, "Your move of 5 was not applied. Member's later count of 8 stands."],
  [{ winner: { ...winner, quantity: null } }, "Member's later deletion replaced your count of 5."],
  [{ winner: { ...winner, userName: null } }, "Deleted account's later count of 8 replaced your count of 5."],
  [
    { loser: { ...loser, quantity: 8, notes: "Bent yoke" } },
    "Member's later count of 8 (no notes) replaced your count of 8 (“Bent yoke”).",
  ],
])("a notice names both values (%#)", (overrides, expected) => {
  expect(describeConflict(buildConflict(overrides))).toBe(expected);
});

test("a replayed conflict is not listed twice", () => {
  const conflict = buildConflict({ type: "overwrote" });
  expect(addConflicts([conflict], [conflict])).toEqual([conflict]);
});

test("of several lost writes to one row, only the last is listed", () => {
  const lastConflict = buildConflict();
  expect(addConflicts([buildConflict()], [lastConflict])).toEqual([lastConflict]);
});
