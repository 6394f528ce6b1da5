import fc from "fast-check";

import { formatAddress, formatAddressRange, toAbsoluteAddress } from "../../../src/domain/dmx/address";
import { autoAddressRows, findAppendAddress } from "../../../src/domain/dmx/autoAddress";
import { DEFAULT_AUTO_ADDRESS_OPTIONS as DEFAULTS } from "../../../src/domain/dmx/plan";
import { calculateTotals } from "../../../src/domain/dmx/planTotals";
import { getRowStart, getUnitRange, listPlanUnits } from "../../../src/domain/dmx/planUnits";
import { arbitraryRows, buildRow, PROPERTY_PARAMETERS } from "../../support/planBuilders";
import { findPartnerIdsBySlot } from "../../support/slotOracle";

function listAutoAddressedRanges(rowOverrides, options = {}) {
  const rows = autoAddressRows(rowOverrides.map(buildRow), { ...DEFAULTS, ...options });
  return listPlanUnits(rows).map((unit) => formatAddressRange(getUnitRange(unit, unit.row.footprint)));
}

test("40 × 16 channels fill universe 1 with 32 units and end at 2/128", () => {
  const ranges = listAutoAddressedRanges([{ quantity: 40, universe: 7, startAddress: 99 }]);

  expect([ranges[31], ranges[32], ranges[39]]).toEqual(["1/497–1/512", "2/001–2/016", "2/113–2/128"]);
});

test("16 × 32 channels use exactly one universe", () => {
  const rows = autoAddressRows([buildRow({ quantity: 16, footprint: 32 })], DEFAULTS);

  expect(formatAddress(listPlanUnits(rows)[15])).toBe("1/481");
  expect(calculateTotals(rows).universeCount).toBe(1);
});

test("2 × 512 channels take a universe each", () => {
  expect(listAutoAddressedRanges([{ quantity: 2, footprint: 512 }])).toEqual(["1/001–1/512", "2/001–2/512"]);
});

test("a later row does not fill the gap at the end of an earlier universe", () => {
  const ranges = listAutoAddressedRanges([{ quantity: 30, footprint: 20 }, { footprint: 4 }]);

  expect([ranges[25], ranges[30]]).toEqual(["2/001–2/020", "2/101–2/104"]);
});

test("a row that would run into a locked row starts after it", () => {
  const ranges = listAutoAddressedRanges([
    { startAddress: 101, footprint: 20, isLocked: true },
    { quantity: 10 },
  ]);

  expect(ranges.slice(0, 2)).toEqual(["1/101–1/120", "1/121–1/136"]);
});

test("a row that fits before a locked row goes there", () => {
  const ranges = listAutoAddressedRanges([{ startAddress: 17, isLocked: true }, { footprint: 16 }]);

  expect(ranges[1]).toBe("1/001–1/016");
});

test("a locked row in the unused tail of a universe does not displace a row that spills", () => {
  const ranges = listAutoAddressedRanges([
    { quantity: 30, footprint: 20 },
    { startAddress: 505, footprint: 2, isLocked: true },
  ]);

  expect(ranges[0]).toBe("1/001–1/020");
});

test("packing begins in the starting universe", () => {
  expect(listAutoAddressedRanges([{}], { startUniverse: 5 })).toEqual(["5/001–5/016"]);
});

test("the gap separates units within a row and between rows", () => {
  expect(listAutoAddressedRanges([{ quantity: 2 }, {}], { gapChannels: 4 })).toEqual([
    "1/001–1/016",
    "1/021–1/036",
    "1/041–1/056",
  ]);
});

test("a same-address row takes one footprint", () => {
  expect(listAutoAddressedRanges([{ quantity: 4, isSameAddress: true }, {}])[4]).toBe("1/017–1/032");
});

test.each([
  [[], "1/001"],
  [[{ quantity: 40 }, { startAddress: 5 }], "2/129"],
  [[{ startAddress: 490 }], "2/001"],
])("after rows %j a new 16-channel row is appended at %s", (rows, expected) => {
  expect(formatAddress(findAppendAddress(rows.map(buildRow), 16, DEFAULTS))).toBe(expected);
});

describe("for any rows and options", () => {
  const arbitraryOptions = fc.record({
    startUniverse: fc.integer({ min: 1, max: 3 }),
    gapChannels: fc.nat(30),
  });
  const assertProperty = (check) =>
    fc.assert(
      fc.property(arbitraryRows, arbitraryOptions, (rows, options) => {
        check(autoAddressRows(rows, options), rows, options);
      }),
      PROPERTY_PARAMETERS,
    );
  const listUnlocked = (rows) => rows.filter((row) => !row.isLocked);

  test("no unlocked row overlaps another row", () => {
    assertProperty((result) => {
      const partnerIds = findPartnerIdsBySlot(result);
      expect(listUnlocked(result).flatMap((row) => [...partnerIds.get(row.id)])).toEqual([]);
    });
  });

  test("no unlocked unit straddles two universes", () => {
    assertProperty((result) => {
      const units = listPlanUnits(listUnlocked(result));
      expect(units.filter((unit) => unit.address + unit.row.footprint - 1 > 512)).toEqual([]);
    });
  });

  test("unlocked rows get ascending addresses", () => {
    assertProperty((result) => {
      const starts = listUnlocked(result).map((row) => toAbsoluteAddress(getRowStart(row)));
      expect(starts).toEqual([...starts].sort((left, right) => left - right));
    });
  });

  test("locked rows are unchanged", () => {
    assertProperty((result, rows) => {
      expect(result.filter((row) => row.isLocked)).toEqual(rows.filter((row) => row.isLocked));
    });
  });

  test("a second run changes nothing", () => {
    assertProperty((result, _rows, options) => {
      expect(autoAddressRows(result, options)).toEqual(result);
    });
  });
});
