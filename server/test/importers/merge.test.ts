import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { BRAND_TABLE } from "../../src/importers/brandTable.js";
import {
  FIXTURE_SOURCES,
  getFixtureId,
  mergeRecords,
  parseSourceRecord,
  resolveBrand,
  type SourceRecord,
} from "../../src/importers/index.js";

function createMode(name: string, footprint: number) {
  return { name, channels: Array.from({ length: footprint }, () => ({ function: "Dimmer" })) };
}

function createRecord(source: string, fields: object = {}) {
  return parseSourceRecord({
    source,
    brand: "Example",
    name: "Wash 1",
    modes: [createMode("Standard", 1)],
    ...fields,
  });
}

const mergeFixture = (...records: SourceRecord[]) => mergeRecords(records)?.fixture;

describe("mergeRecords", () => {
  const qlcRecord = createRecord("qlcplus", {
    name: "WASH-1",
    powerW: 100,
    weightKg: 5,
    modes: [createMode("A", 3), createMode("B", 8)],
  });
  const oflRecord = createRecord("ofl", { powerW: 120, modes: [createMode("Basic", 4)] });

  it.each([
    ["editor", "gdtf"],
    ["gdtf", "ofl"],
    ["ofl", "qlcplus"],
  ])("ranks %s above %s", (higher, lower) => {
    expect(mergeFixture(createRecord(lower), createRecord(higher))?.source).toBe(higher);
  });

  it("takes every mode from the highest source", () => {
    expect(mergeFixture(qlcRecord, oflRecord)?.footprints).toEqual([4]);
  });

  it("fills only the missing specifications from a lower source", () => {
    expect(mergeFixture(qlcRecord, oflRecord)).toMatchObject({ powerW: 120, weightKg: 5, widthMm: null });
  });

  it("keeps the other spelling as an alias", () => {
    expect(mergeFixture(qlcRecord, oflRecord)).toMatchObject({ name: "Wash 1", aliases: ["WASH-1"] });
  });

  it("adds what crews say as aliases", () => {
    expect(mergeFixture(createRecord("ofl", { name: "Source Four LED" }))?.aliases).toEqual([
      "Source 4 LED",
      "S4 LED",
    ]);
  });

  it("reports differing footprints", () => {
    expect(mergeRecords([qlcRecord, oflRecord])?.disagreements).toEqual([
      "footprints differ: ofl lists 4 (published), qlcplus lists 3, 8",
    ]);
  });

  it("reports nothing when the footprints agree", () => {
    expect(mergeRecords([createRecord("ofl"), createRecord("qlcplus")])?.disagreements).toEqual([]);
  });

  it("lets an editor add one field and keep the imported modes", () => {
    const editorRecord = createRecord("editor", { ipRating: "IP65", modes: [] });
    expect(mergeFixture(editorRecord, oflRecord)).toMatchObject({
      ipRating: "IP65",
      source: "ofl",
      footprints: [4],
    });
  });

  it("publishes nothing without modes", () => {
    expect(mergeRecords([createRecord("editor", { modes: [] })])).toBeNull();
  });

  it("serialises identically for every order of the records", () => {
    const records = FIXTURE_SOURCES.map((source, index) =>
      createRecord(source, { powerW: index + 10, aliases: [source] }),
    );
    const expected = JSON.stringify(mergeRecords(records));
    const property = fc.property(fc.shuffledSubarray(records, { minLength: records.length }), (shuffled) => {
      expect(JSON.stringify(mergeRecords(shuffled))).toBe(expected);
    });
    fc.assert(property, { seed: 512 });
  });

  it("keeps a mode's ID when the modes are reordered", () => {
    const reordered = { ...qlcRecord, modes: qlcRecord.modes.toReversed() };
    expect(mergeFixture(reordered)?.modes[1]?.id).toBe(mergeFixture(qlcRecord)?.modes[0]?.id);
  });

  it("gives distinct IDs to modes of the same name", () => {
    const modes = mergeFixture(
      createRecord("ofl", { modes: [createMode("A", 1), createMode("A", 2)] }),
    )?.modes;
    expect(new Set(modes?.map(({ id }) => id)).size).toBe(2);
  });
});

describe("identity", () => {
  it("derives the IDs that stored plans already refer to", () => {
    const fixture = mergeFixture(createRecord("ofl"));
    expect([fixture?.brand.id, fixture?.id, fixture?.modes[0]?.id]).toEqual([
      "5a218c7d-2104-5704-b964-e05f33672bf1",
      "6864f937-9876-5854-8f6a-6c1c5c702a86",
      "fff5c463-d6cf-5779-8dba-0ed1d2bb70a6",
    ]);
  });

  it("ignores case, spaces and punctuation in a model name", () => {
    expect(getFixtureId({ brand: "Martin", name: "mac-250" })).toBe(
      getFixtureId({ brand: "MARTIN", name: "MAC 250" }),
    );
  });

  it("distinguishes a model name with a plus sign", () => {
    expect(getFixtureId({ brand: "Martin", name: "MAC250+" })).not.toBe(
      getFixtureId({ brand: "Martin", name: "MAC250" }),
    );
  });

  it.each([
    ["American DJ", "ADJ"],
    ["Pro-Lights", "Prolights"],
    ["Chauvet Professional", "Chauvet"],
    ["Dmg Lumiere", "DMG Lumière"],
    ["Unlisted Brand", "Unlisted Brand"],
  ])("resolves the brand %s to %s", (spelling, name) => {
    expect(resolveBrand(spelling).name).toBe(name);
  });

  it("assigns no spelling in the brand table to two brands", () => {
    for (const { name, aliases = [] } of BRAND_TABLE) {
      expect([name, ...aliases].filter((spelling) => resolveBrand(spelling).name !== name)).toEqual([]);
    }
  });
});

describe("parseSourceRecord", () => {
  it.each([
    [{ powerW: 0 }, "powerW"],
    [{ ipRating: "waterproof" }, "ipRating"],
    [{ power: 100 }, '"power"'],
    [{ modes: [createMode("Large", 513)] }, "modes[0].channels"],
    [
      { modes: [{ name: "A", channels: [{ function: "Dimmer", valueRangeSetIndex: 0 }] }] },
      "valueRangeSetIndex",
    ],
  ])("names the invalid field in case %#", (fields, message) => {
    expect(() => createRecord("editor", fields)).toThrow(message);
  });
});
