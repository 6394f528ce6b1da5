import {
  describeLayoutDifferences,
  listSwitchNumbers,
  setLayoutOption,
  setSwitchCount,
  STANDARD_DIP_LAYOUT,
} from "../../../src/domain/dip/dipLayout";

describe("a DIP layout", () => {
  it("gains a tenth switch when the function switch is enabled", () => {
    expect(setLayoutOption(STANDARD_DIP_LAYOUT, "hasFunctionSwitch", true).switchCount).toBe(10);
  });

  it("loses the function switch when nine switches are selected", () => {
    const layout = setLayoutOption(STANDARD_DIP_LAYOUT, "hasFunctionSwitch", true);
    expect(setSwitchCount(layout, 9)).toEqual(STANDARD_DIP_LAYOUT);
  });

  it("lists switch 1 last when numbered right to left", () => {
    const layout = { ...STANDARD_DIP_LAYOUT, isRightToLeft: true };
    expect(listSwitchNumbers(layout)).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1]);
  });

  it("is standard on ten plain switches", () => {
    expect(describeLayoutDifferences(setSwitchCount(STANDARD_DIP_LAYOUT, 10))).toEqual([]);
  });

  it("names every option that is enabled", () => {
    const layout = { ...STANDARD_DIP_LAYOUT, isOnDown: true, countsFromZero: true };
    expect(describeLayoutDifferences(layout)).toEqual(["ON is down", "Counts from zero"]);
  });
});
