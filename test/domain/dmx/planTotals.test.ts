import { calculatePositionTotals, calculateTotals } from "../../../src/domain/dmx/planTotals";
import { buildRow } from "../../support/planBuilders";

test("totals sum the known figures and count the units without one", () => {
  const totals = calculateTotals([
    buildRow({ quantity: 2, powerW: 350, weightKg: 19 }),
    buildRow({ quantity: 3, weightKg: 2 }),
  ]);

  expect(totals.powerW).toEqual({ total: 700, unlistedUnitCount: 3 });
  expect(totals.weightKg).toEqual({ total: 44, unlistedUnitCount: 0 });
});

test("a figure that no unit lists is unknown, not zero", () => {
  expect(calculateTotals([buildRow()]).powerW.total).toBeNull();
});

test("a same-address row counts its channels once and its power for every unit", () => {
  expect(calculateTotals([buildRow({ quantity: 4, powerW: 100, isSameAddress: true })])).toMatchObject({
    channelCount: 16,
    powerW: { total: 400 },
  });
});

test("universes count those in use, not the highest number", () => {
  expect(calculateTotals([buildRow({ quantity: 40 }), buildRow({ universe: 9 })]).universeCount).toBe(3);
});

test("positions are grouped ignoring letter case, with unpositioned rows last", () => {
  const rows = ["", "LX1", "FOH", "lx1"].map((position) => buildRow({ position }));

  expect(calculatePositionTotals(rows).map(({ position, unitCount }) => [position, unitCount])).toEqual([
    ["LX1", 2],
    ["FOH", 1],
    ["", 1],
  ]);
});
