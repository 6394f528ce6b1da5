import { planSchema } from "../../../src/domain/dmx/plan";
import { duplicateRow, formatCopyName, moveRow, putRow, removeRow } from "../../../src/domain/dmx/planEdits";
import { buildUniverseMaps } from "../../../src/domain/dmx/universeMap";
import { buildPlan, buildRow } from "../../support/planBuilders";

const rows = [1, 4, 7].map((startAddress) => buildRow({ startAddress, footprint: 3 }));
const plan = buildPlan({ rows });
const listAddresses = ({ rows }) => rows.map((row) => row.startAddress);

test("when the first row shrinks from 3 channels to 2, the others stay and address 3 is free", () => {
  const edited = putRow(plan, { ...rows[0], footprint: 2 });

  expect(listAddresses(edited)).toEqual([1, 4, 7]);
  expect(buildUniverseMaps(edited.rows)[0].freeRanges[0]).toEqual({ universe: 1, start: 3, end: 3 });
});

test("a row whose fixture is swapped for one with the same footprint keeps its address", () => {
  expect(listAddresses(putRow(plan, { ...rows[1], fixtureName: "Other" }))).toEqual([1, 4, 7]);
});

test("removing a row moves no other row", () => {
  expect(listAddresses(removeRow(plan, rows[0].id))).toEqual([4, 7]);
});

test.each([
  [0, [4, 1, 7]],
  [2, [1, 7, 4]],
  [-1, [4, 1, 7]],
  [9, [1, 7, 4]],
])("moving the second row to index %i reorders without readdressing", (targetIndex, expected) => {
  expect(listAddresses(moveRow(plan, rows[1].id, targetIndex))).toEqual(expected);
});

test("a duplicate row follows its original and takes the next free address", () => {
  expect(listAddresses(duplicateRow(plan, rows[0].id, "copy"))).toEqual([1, 10, 4, 7]);
});

test("a duplicate row continues the plan's fixture numbers", () => {
  const row = buildRow({ firstFixtureNumber: 101, quantity: 8 });

  expect(duplicateRow(buildPlan({ rows: [row] }), row.id, "copy").rows[1].firstFixtureNumber).toBe(109);
});

test("the copy of a plan with the longest name has a valid name", () => {
  expect(planSchema.shape.name.safeParse(formatCopyName("n".repeat(80))).success).toBe(true);
});
