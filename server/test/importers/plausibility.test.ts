import { describe, expect, it } from "vitest";
import { parseSourceRecord, removeImplausibleFigures } from "../../src/importers/index.js";
import { createOflFile, parseFixture } from "./files.js";

const parsePhysical = (physical: object) => parseFixture(createOflFile({ physical }));

const correctPhysical = (physical: object) => removeImplausibleFigures(parsePhysical(physical).record);

describe("plausibility", () => {
  it("imports an implausible figure with a warning", () => {
    expect(parsePhysical({ power: 11000 })).toMatchObject({
      record: { powerW: 11000 },
      warnings: ["implausible power of 11000 W"],
    });
  });

  it("does not warn about ordinary figures", () => {
    expect(parsePhysical({ power: 260, weight: 5.6, dimensions: [302, 360, 302] }).warnings).toEqual([]);
  });

  it("removes only the implausible figure", () => {
    expect(correctPhysical({ power: 11000, weight: 52 })).toMatchObject({ powerW: null, weightKg: 52 });
  });

  it("removes dimensions given in centimetres and keeps the weight", () => {
    expect(correctPhysical({ weight: 22, dimensions: [50, 72, 46] })).toMatchObject({
      weightKg: 22,
      widthMm: null,
      heightMm: null,
      depthMm: null,
    });
  });

  it("removes both weight and dimensions when either could be wrong", () => {
    expect(correctPhysical({ weight: 47, dimensions: [205, 273, 214] })).toMatchObject({
      weightKg: null,
      widthMm: null,
    });
  });

  it("keeps an editor's figures", () => {
    const record = parseSourceRecord({
      source: "editor",
      brand: "Example",
      name: "Searchlight",
      powerW: 30000,
    });
    expect(removeImplausibleFigures(record).powerW).toBe(30000);
  });
});
