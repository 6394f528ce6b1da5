import { deriveFeatures } from "../../../src/domain/compare/fixtureFeatures";
import { buildFixture, buildMode } from "../../support/compareBuilders";

function deriveFromChannels(channels, overrides = {}) {
  return deriveFeatures(buildFixture("Test", { modes: [buildMode(channels)], ...overrides }));
}

describe("deriveFeatures", () => {
  it.each([
    [["Red", "Green", "Blue"], ["RGB"]],
    [["Red 1", "Green 1", "Blue 1", "Warm White 1", "Amber 1", "UV 1"], ["RGBWA+UV"]],
    [["Cyan", "Magenta", "Yellow"], ["CMY"]],
    [
      ["Red/Cyan", "Green/Magenta", "Blue/Yellow", "White"],
      ["RGBW", "CMY"],
    ],
    [["Hue", "Saturation"], ["Hue and saturation"]],
    [["Red & Pink", "Green & Amber", "Blue & White"], []],
    [["Red Gobo", "Green Gobo", "Blue Gobo"], []],
    [["Colour wheel", "Green-Magenta Point"], []],
  ])("reads the colour mixing of %j as %j", (channels, expected) => {
    expect(deriveFromChannels(channels).colourSystems).toEqual(expected);
  });

  it("does not combine emitters from different modes", () => {
    const modes = [
      buildMode(["Red", "Green", "Blue", "White"]),
      buildMode(["Red", "Green", "Blue", "Amber"]),
    ];
    expect(deriveFromChannels([], { modes }).colourSystems).toEqual(["RGBW"]);
  });

  it.each([
    ["hasZoom", "Motorized Zoom"],
    ["hasIris", "Beam Iris"],
    ["hasGoboWheel", "Gobo1"],
    ["hasPrism", "3-facet prism"],
    ["hasFraming", "Framing blade 1, position"],
    ["hasFraming", "Shutter 1a"],
    ["hasFraming", "Shutter A Insertion"],
    ["has16BitMovement", "Pan fine"],
    ["has16BitMovement", { function: "Tilt 16 bit", resolution: "16bit_fine" }],
  ])("sets %s for the channel %j", (feature, channel) => {
    expect(deriveFromChannels([channel])[feature]).toBe(true);
  });

  it.each([
    ["hasZoom", "Prism zoom"],
    ["hasIris", "Stat. gobo+zoom+focus+frost+iris+prism time"],
    ["hasGoboWheel", "Color / Gobo Speed"],
    ["hasFraming", "Shutter 1"],
    ["hasFraming", "Blade A Dimmer"],
    ["hasFraming", "Frame 1 Red"],
    ["has16BitMovement", "Pan"],
    ["has16BitMovement", { function: "Dimmer fine", resolution: "16bit_fine" }],
  ])("does not set %s for the channel %j", (feature, channel) => {
    expect(deriveFromChannels([channel])[feature]).toBe(false);
  });

  it("does not take a laser's pattern size for a zoom lens", () => {
    expect(deriveFromChannels(["Zoom"], { bodyShape: "laser" }).hasZoom).toBe(false);
  });
});
