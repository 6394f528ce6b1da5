import { describe, expect, it } from "vitest";
import { classifyFixture } from "../../src/importers/classification.js";

describe("classifyFixture", () => {
  it.each([
    ["MAC Aura", ["Moving Head", "Color Changer"], "wash", "moving_wash"],
    ["Sharpy", ["Moving Head"], "beam", "moving_beam"],
    ["Robin 600E Spot", ["Color Changer", "Moving Head"], "spot", "moving_spot"],
    ["MAC 700 Profile", ["Moving Head"], "profile", "moving_spot"],
    ["Proteus Hybrid", ["Moving Head"], "moving_head", "moving_spot"],
    ["Source Four LED Series 2 Lustr", ["Color Changer"], "profile", "profile"],
    ["Mega PAR Profile", ["Color Changer"], "par", "par"],
    ["LED PARty Spot", ["Color Changer"], "spot", "par"],
    ["Ovation F-915FC", ["Color Changer"], "wash", "fresnel"],
    ["Skypanel S60C", ["Color Changer"], "wash", "panel"],
    ["FP1 Titan Tube", ["Pixel Bar"], "led_bar", "bar"],
    ["Atomic 3000", ["Strobe"], "strobe", "strobe"],
    ["Sunstrip Active", ["LED Bar (Pixels)"], "strobe", "blinder"],
    ["Unique 2.1", ["Hazer"], "other", "hazer"],
    ["DMX-4", ["Dimmer"], "other", "dimmer"],
    ["Unlisted", [], null, null],
  ])("classifies %s in %j as %s with the body %s", (name, categories, type, bodyShape) => {
    expect(classifyFixture({ name, categories, hasLightSource: false })).toEqual({ type, bodyShape });
  });

  it("does not take a light in the dimmer category for a dimmer pack", () => {
    expect(
      classifyFixture({ name: "Europe 105", categories: ["Dimmer"], hasLightSource: true }).bodyShape,
    ).toBe("fresnel");
  });
});
