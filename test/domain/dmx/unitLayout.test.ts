import { formatAddress, formatAddressRange, toAbsoluteAddress } from "../../../src/domain/dmx/address";
import { listPlanUnits, listRowRanges } from "../../../src/domain/dmx/planUnits";
import {
  findNearestValidAddresses,
  fitsInUniverse,
  getNextFreeAddress,
  layOutUnits,
} from "../../../src/domain/dmx/unitLayout";
import { buildRow } from "../../support/planBuilders";

test.each([
  [1, 512, true],
  [2, 512, false],
  [497, 16, true],
  [498, 16, false],
  [512, 1, true],
])("a unit at %i with %i channels fits: %s", (address, footprint, expected) => {
  expect(fitsInUniverse(address, footprint)).toBe(expected);
});

test.each([
  [20, 101, 1, ["1/101"], "1/121"],
  [20, 481, 2, ["1/481", "2/001"], "2/021"],
  [16, 497, 1, ["1/497"], "2/001"],
])(
  "footprint %i from %i, count %i, gives %j and next free %s",
  (footprint, address, count, expected, nextFree) => {
    const units = layOutUnits({ start: { universe: 1, address }, footprint, count });

    expect(units.map(formatAddress)).toEqual(expected);
    expect(formatAddress(getNextFreeAddress(units.at(-1), footprint))).toBe(nextFree);
  },
);

test("a gap does not carry into the next universe", () => {
  const units = layOutUnits({
    start: { universe: 1, address: 477 },
    footprint: 16,
    count: 3,
    gapChannels: 4,
  });

  expect(units.map(formatAddress)).toEqual(["1/477", "1/497", "2/001"]);
});

test.each([
  [500, ["1/497", "2/001"]],
  [510, ["2/001", "1/497"]],
])("16 channels at %i are offered %j, nearest first", (address, expected) => {
  expect(findNearestValidAddresses({ universe: 1, address }, 16).map(formatAddress)).toEqual(expected);
});

test("the absolute address of 2/001 is 513", () => {
  expect(toAbsoluteAddress({ universe: 2, address: 1 })).toBe(513);
});

test("a row has one range in each universe that it reaches", () => {
  expect(listRowRanges(buildRow({ quantity: 40 })).map(formatAddressRange)).toEqual([
    "1/001–1/512",
    "2/001–2/128",
  ]);
});

test("a same-address row of 4 has four units and one range", () => {
  const row = buildRow({ quantity: 4, footprint: 5, startAddress: 25, isSameAddress: true });

  expect(listPlanUnits([row]).map(formatAddress)).toEqual(["1/025", "1/025", "1/025", "1/025"]);
  expect(listRowRanges(row).map(formatAddressRange)).toEqual(["1/025–1/029"]);
});

test("fixture numbers count up from the row's first fixture number", () => {
  const units = listPlanUnits([buildRow({ quantity: 2, firstFixtureNumber: 101 }), buildRow()]);

  expect(units.map((unit) => unit.fixtureNumber)).toEqual([101, 102, null]);
});
