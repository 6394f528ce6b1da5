import fc from "fast-check";
import { setLayoutOption } from "../../../src/domain/dip/dipLayout";
import {
  decodeAddress,
  describeSwitches,
  encodeAddress,
  formatAddressSum,
  getMaxAddress,
  toggleSwitch,
} from "../../../src/domain/dip/dipSwitches";
import { FUNCTION_SWITCH, NINE, TEN } from "../../support/dipLayouts";

const FROM_ZERO = { ...NINE, countsFromZero: true };

const ALL_LAYOUTS = ["isRightToLeft", "isOnDown", "countsFromZero"].reduce(
  (layouts, option) => layouts.flatMap((layout) => [layout, setLayoutOption(layout, option, true)]),
  [NINE, TEN, FUNCTION_SWITCH],
);

describe("encodeAddress", () => {
  it("sets switches 1, 3 and 6 for 37", () => {
    expect(encodeAddress(37, NINE)).toEqual([1, 3, 6]);
  });

  it("sets switches 4, 5, 7 and 10 for 600 on ten switches", () => {
    expect(encodeAddress(600, TEN)).toEqual([4, 5, 7, 10]);
  });

  it("leaves every switch off for 1 when counting from zero", () => {
    expect(encodeAddress(1, FROM_ZERO)).toEqual([]);
  });

  it.each([0, -1, 1.5, 512, NaN])("returns null for %p on nine switches", (address) => {
    expect(encodeAddress(address, NINE)).toBeNull();
  });
});

describe("decodeAddress", () => {
  it("returns null when every switch is off", () => {
    expect(decodeAddress([], NINE)).toBeNull();
  });

  it("reads 3, 4, 6 and 10 as 44 when 10 is a function switch", () => {
    expect(decodeAddress([3, 4, 6, 10], FUNCTION_SWITCH)).toBe(44);
  });

  it("returns null when only the function switch is on", () => {
    expect(decodeAddress([10], FUNCTION_SWITCH)).toBeNull();
  });
});

describe("getMaxAddress", () => {
  it.each([
    ["nine switches", NINE, 511],
    ["ten switches", TEN, 1023],
    ["a function switch", FUNCTION_SWITCH, 511],
    ["nine switches counting from zero", FROM_ZERO, 512],
  ])("is correct for %s", (_name, layout, expected) => {
    expect(getMaxAddress(layout)).toBe(expected);
  });
});

describe.each(ALL_LAYOUTS)("the layout %j", (layout) => {
  it("decodes every encoded address to itself", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: getMaxAddress(layout) }),
        (address) => decodeAddress(encodeAddress(address, layout), layout) === address,
      ),
      { seed: 512, numRuns: 500 },
    );
  });

  it("encodes every decoded set of address switches to itself", () => {
    const addressSwitches = encodeAddress(getMaxAddress(layout), layout);
    fc.assert(
      fc.property(fc.subarray(addressSwitches, { minLength: 1 }), (onSwitches) => {
        expect(encodeAddress(decodeAddress(onSwitches, layout), layout)).toEqual(onSwitches);
      }),
      { seed: 512 },
    );
  });
});

describe("toggleSwitch", () => {
  it("inserts a switch in numeric order", () => {
    expect(toggleSwitch([1, 10], 2)).toEqual([1, 2, 10]);
  });

  it("removes a switch that is on", () => {
    expect(toggleSwitch([1, 3, 6], 3)).toEqual([1, 6]);
  });
});

describe("describeSwitches", () => {
  it.each([
    [[], "All switches off"],
    [[4], "Switch 4 on"],
    [[1, 2], "Switches 1 and 2 on"],
    [[1, 3, 6], "Switches 1, 3 and 6 on"],
  ])("describes %j as %p", (onSwitches, expected) => {
    expect(describeSwitches(onSwitches)).toBe(expected);
  });
});

describe("formatAddressSum", () => {
  it("adds the values of the switches that are on", () => {
    expect(formatAddressSum([1, 3, 6], NINE)).toBe("1 + 4 + 32 = 37");
  });

  it("omits the function switch", () => {
    expect(formatAddressSum([3, 4, 6, 10], FUNCTION_SWITCH)).toBe("4 + 8 + 32 = 44");
  });

  it("shows the added 1 when counting from zero", () => {
    expect(formatAddressSum([3, 6], FROM_ZERO)).toBe("(4 + 32) + 1 = 37");
  });
});
