import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";
import {
  getFixtureId,
  mergeRecords,
  parseSourceRecord,
  type SourceRecord,
} from "../../src/importers/index.js";
import { findImplausibleFigures } from "../../src/importers/plausibility.js";

const lines = gunzipSync(readFileSync(new URL("../../data/catalogue-seed.ndjson.gz", import.meta.url)))
  .toString()
  .trim()
  .split("\n");
const records = lines.map((line) => parseSourceRecord(JSON.parse(line)));

const recordsByFixtureId = new Map<string, SourceRecord[]>();
for (const record of records) {
  const id = getFixtureId(record);
  recordsByFixtureId.set(id, [...(recordsByFixtureId.get(id) ?? []), record]);
}
const fixtures = [...recordsByFixtureId.values()].flatMap((group) => mergeRecords(group)?.fixture ?? []);

const findFixture = (name: string) =>
  fixtures.find((fixture) => [fixture.name, ...fixture.aliases].includes(name));

describe("the catalogue seed", () => {
  it("has at least 1,700 fixtures", () => {
    expect(fixtures.length).toBeGreaterThanOrEqual(1700);
  });

  it("has at least 170 brands", () => {
    expect(new Set(fixtures.map(({ brand }) => brand.id)).size).toBeGreaterThanOrEqual(170);
  });

  it("spells each brand one way", () => {
    expect(new Set(fixtures.map(({ brand }) => brand.name)).size).toBe(
      new Set(fixtures.map(({ brand }) => brand.id)).size,
    );
  });

  it("has at most one record per fixture and source", () => {
    expect(new Set(records.map((record) => `${getFixtureId(record)} ${record.source}`)).size).toBe(
      records.length,
    );
  });

  it("classifies under 30% of its fixtures as other", () => {
    expect(fixtures.filter(({ type }) => type === "other").length / fixtures.length).toBeLessThan(0.3);
  });

  it("holds no implausible figure", () => {
    expect(records.flatMap(findImplausibleFigures)).toEqual([]);
  });

  it.each([
    [
      "MAC Aura",
      { brand: { name: "Martin" }, type: "wash", powerW: 260, weightKg: 5.6, footprints: [14, 25] },
    ],
    ["Sharpy", { brand: { name: "Clay Paky" }, type: "beam", footprints: [16, 20] }],
    ["Source 4 LED Series 2 Lustr", { brand: { name: "ETC" }, type: "profile" }],
    ["Atomic 3000", { type: "strobe", powerW: 3000 }],
    ["Mega Hex Par", { brand: { name: "ADJ", aliases: ["American DJ"] }, type: "par" }],
    ["Bee Eye K20", { brand: { name: "Clay Paky" }, type: "wash" }],
    ["G-Profile", { powerW: null, weightKg: 52 }],
  ])("lists %s", (name, expected) => {
    expect(findFixture(name)).toMatchObject(expected);
  });
});
