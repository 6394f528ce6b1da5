import { findClosestMode, getSwapVerdict } from "../../../src/domain/compare/swapVerdict";
import { buildMode } from "../../support/compareBuilders";

const RGB = ["Red", "Green", "Blue"];

function buildStrobeChannel(splitValue) {
  return {
    function: "Strobe",
    valueRanges: [
      { from: 0, to: splitValue, label: "Open", colours: [] },
      { from: splitValue + 1, to: 255, label: "Strobe", colours: [] },
    ],
  };
}

describe("getSwapVerdict", () => {
  it("allows a direct swap when every channel has the same function", () => {
    expect(getSwapVerdict(buildMode(RGB), buildMode(RGB)).outcome).toBe("direct");
  });

  it.each([
    ["Colour Wheel", "color wheel"],
    ["Master Dimmer", "Intensity"],
    ["Shutter / Strobe", "Strobe"],
    ["Pan (coarse)", "Pan"],
    ["Gobo1", "Gobo 1"],
    ["Pan fine", { function: "Pan 16bit", resolution: "16bit_fine" }],
  ])("treats %j and %j as the same function", (first, second) => {
    expect(getSwapVerdict(buildMode([first]), buildMode([second])).outcome).toBe("direct");
  });

  it.each([
    ["Pan", "Pan fine"],
    ["Red 1", "Red 2"],
    ["Dimmer", "Dimmer speed"],
  ])("treats %j and %j as different functions", (first, second) => {
    expect(getSwapVerdict(buildMode([first]), buildMode([second])).outcome).toBe("new_profile");
  });

  it("requires a repatch for a larger footprint, even when the shared channels agree", () => {
    expect(getSwapVerdict(buildMode(RGB), buildMode([...RGB, "White"]))).toMatchObject({
      outcome: "repatch",
      explanation: expect.stringContaining("4 channels instead of 3"),
    });
  });

  it("keeps the address but needs another profile when the order differs", () => {
    expect(getSwapVerdict(buildMode(RGB), buildMode(["Red", "Blue", "Green"]))).toMatchObject({
      outcome: "new_profile",
      explanation: expect.stringContaining("2 channels"),
    });
  });

  it("cautions when the replacement lacks the last channels", () => {
    expect(getSwapVerdict(buildMode([...RGB, "White"]), buildMode(RGB))).toMatchObject({
      outcome: "check",
      explanation: expect.stringContaining("nothing after channel 3"),
    });
  });

  it("names the channels whose value ranges differ", () => {
    const verdict = getSwapVerdict(
      buildMode([...RGB, buildStrobeChannel(9)]),
      buildMode([...RGB, buildStrobeChannel(31)]),
    );
    expect(verdict).toMatchObject({ outcome: "check", explanation: expect.stringContaining("channel 4") });
  });
});

describe("findClosestMode", () => {
  it("prefers a mode that swaps directly to an earlier one that does not", () => {
    const candidates = [
      buildMode(["Dimmer", ...RGB], "Full"),
      buildMode(["Hue"], "Hue"),
      buildMode(RGB, "RGB"),
    ];
    expect(findClosestMode(buildMode(RGB), candidates).name).toBe("RGB");
  });
});
