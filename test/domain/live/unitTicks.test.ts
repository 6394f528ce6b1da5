import { listPlanUnits } from "../../../src/domain/dmx/planUnits";
import {
  findUntickedIndex,
  isUnitTicked,
  removeStaleTicks,
  setUnitTick,
} from "../../../src/domain/live/unitTicks";
import { buildRow } from "../../support/planBuilders";

const ROW = buildRow({ quantity: 3, modeId: "standard" });
const UNITS = listPlanUnits([ROW]);

function tickUnits(...indices) {
  return indices.reduce((ticks, index) => setUnitTick(ticks, UNITS[index], true), {});
}

function listTickStates(ticks, rows) {
  return listPlanUnits(rows).map((unit) => isUnitTicked(ticks, unit));
}

describe("a unit's tick", () => {
  it("can be removed again", () => {
    expect(setUnitTick(tickUnits(0), UNITS[0], false)).toEqual({});
  });

  it("lapses only for the units whose address changed", () => {
    expect(listTickStates(tickUnits(0, 1, 2), [{ ...ROW, gapChannels: 4 }])).toEqual([true, false, false]);
  });

  it("lapses when the universe changes", () => {
    expect(listTickStates(tickUnits(0), [{ ...ROW, universe: 2 }])).not.toContain(true);
  });

  it("lapses when the mode changes at the same address", () => {
    expect(listTickStates(tickUnits(0), [{ ...ROW, modeId: "vector" }])).not.toContain(true);
  });

  it("follows its unit when a row is inserted before it", () => {
    expect(listTickStates(tickUnits(0), [buildRow({ universe: 2 }), ROW])).toEqual([
      false,
      true,
      false,
      false,
    ]);
  });

  it("is dropped with its unit", () => {
    expect(removeStaleTicks(tickUnits(0, 2), UNITS.slice(0, 2))).toEqual(tickUnits(0));
  });
});

describe("findUntickedIndex", () => {
  it("skips ticked units", () => {
    expect(findUntickedIndex(tickUnits(1), UNITS, 1)).toBe(2);
  });

  it("wraps around to a unit that was skipped", () => {
    expect(findUntickedIndex(tickUnits(1, 2), UNITS, 2)).toBe(0);
  });

  it("returns null when every unit is ticked", () => {
    expect(findUntickedIndex(tickUnits(0, 1, 2), UNITS, 0)).toBeNull();
  });
});
