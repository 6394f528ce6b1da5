import { formatAddress } from "../../../src/domain/dmx/address";
import { calculateLive, formatShortAddress, stepLiveField } from "../../../src/domain/live/liveCalculation";

function buildInput(footprint, startAddress, count = 1) {
  return {
    footprint: String(footprint),
    startAddress: String(startAddress),
    count: String(count),
    universe: 1,
  };
}

describe("calculateLive", () => {
  it.each([
    [20, 101, 1, ["1/101"], "121"],
    [20, 481, 2, ["1/481", "2/001"], "2/021"],
    [16, 497, 1, ["1/497"], "2/001"],
  ])(
    "lays out footprint %i from %i, count %i, as %j with %s next",
    (footprint, start, count, units, nextFree) => {
      const { result } = calculateLive(buildInput(footprint, start, count));
      expect([result.units.map(formatAddress), formatShortAddress(result.nextFree)]).toEqual([
        units,
        nextFree,
      ]);
    },
  );

  it("moves the next unit past a free address where it does not fit", () => {
    const { result } = calculateLive(buildInput(20, 481));
    expect([result.nextFree, result.nextUnit].map(formatAddress)).toEqual(["1/501", "2/001"]);
  });

  it("refuses a first unit that would end past 512 and suggests the next universe", () => {
    expect(calculateLive(buildInput(20, 500))).toEqual({
      result: null,
      errors: { startAddress: expect.stringContaining("493 or lower") },
      suggestedStart: { universe: 2, address: 1 },
    });
  });

  it.each(["", "0", "513", "1.5", "abc"])("refuses the footprint %p", (footprint) => {
    expect(calculateLive(buildInput(footprint, 1)).errors.footprint).toContain("1 to 512");
  });

  it("refuses a count of 1000", () => {
    expect(calculateLive(buildInput(1, 1, 1000)).errors.count).toContain("1 to 999");
  });
});

describe("stepLiveField", () => {
  it.each([
    [1, "121"],
    [-1, "81"],
  ])("steps the start address by the footprint in direction %i", (direction, expected) => {
    expect(stepLiveField(buildInput(20, 101), "startAddress", direction).startAddress).toBe(expected);
  });

  it("rolls the start address into the next universe", () => {
    expect(stepLiveField(buildInput(20, 481), "startAddress", 1)).toMatchObject({
      universe: 2,
      startAddress: "1",
    });
  });

  it("stops at the end of a field's range", () => {
    expect(stepLiveField(buildInput(20, 1), "count", -1)).toBeNull();
  });

  it("steps an empty field up to 1", () => {
    expect(stepLiveField(buildInput("", 1), "footprint", 1).footprint).toBe("1");
  });
});
