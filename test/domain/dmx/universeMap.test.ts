import fc from "fast-check";

import { listPlanUnits } from "../../../src/domain/dmx/planUnits";
import { buildUniverseMaps, createUnitOverlapCheck } from "../../../src/domain/dmx/universeMap";
import { arbitraryRows, buildRow, PROPERTY_PARAMETERS } from "../../support/planBuilders";
import { mapSlotsToRowIds } from "../../support/slotOracle";

test("only universes in use are mapped, in ascending order", () => {
  const maps = buildUniverseMaps([buildRow({ universe: 10 }), buildRow({ universe: 2 })]);

  expect(maps.map((map) => map.universe)).toEqual([2, 10]);
});

test("the largest free block can lie between two rows", () => {
  const [map] = buildUniverseMaps([buildRow(), buildRow({ startAddress: 400 })]);

  expect(map.largestFreeRange).toEqual({ universe: 1, start: 17, end: 399 });
});

test("a full universe has no free block", () => {
  expect(buildUniverseMaps([buildRow({ quantity: 32 })])[0].largestFreeRange).toBeNull();
});

test("only the units that share a channel are marked as overlapping", () => {
  const rows = [buildRow({ quantity: 3 }), buildRow({ startAddress: 20, footprint: 2 })];

  expect(listPlanUnits(rows).map(createUnitOverlapCheck(buildUniverseMaps(rows)))).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test("used and overlapping channel counts agree with a slot-by-slot check", () => {
  fc.assert(
    fc.property(arbitraryRows, (rows) => {
      const slots = [...mapSlotsToRowIds(rows).values()];
      const sumField = (field) => buildUniverseMaps(rows).reduce((sum, map) => sum + map[field], 0);

      expect(sumField("usedChannelCount")).toBe(slots.length);
      expect(sumField("overlapChannelCount")).toBe(slots.filter((rowIds) => rowIds.size > 1).length);
    }),
    PROPERTY_PARAMETERS,
  );
});
