import fc from "fast-check";
import { NO_FILTERS } from "../../../src/domain/search/filters";
import { searchFixtures } from "../../../src/domain/search/searchFixtures";
import { createSearchEntry } from "../../../src/domain/search/searchKey";
import { createTestSummary } from "../../support/fixtureSummaries";

const entries = [
  createTestSummary("Acme", "Test Strobe 600", { type: "strobe", powerW: 600, footprints: [2, 4] }),
  createTestSummary("Acme", "Éclair Bühne", { type: "par", powerW: 100, footprints: [4] }),
  createTestSummary("Acme", "PAR 64", { type: "par" }),
  createTestSummary("Acme", "Sample 250"),
  createTestSummary("Acme", "Sample 250+"),
  createTestSummary("Acme", "Sample 2500 Wash"),
  createTestSummary("Acme", "Quad RGBW"),
  createTestSummary("Example Lighting", "Profile Four", { aliases: ["P4"], powerW: 750 }),
  createTestSummary("Robe", "Test LEDWash 600", { type: "wash", powerW: 415, footprints: [15, 37] }),
].map((summary) => createSearchEntry(summary, summary.brandName === "Example Lighting" ? ["EXL"] : []));

function findNames(text, options = {}) {
  return searchFixtures(entries, { text, ...options }).entries.map(({ summary }) => summary.name);
}

function filterNames(filters) {
  return findNames("", { filters: { ...NO_FILTERS, ...filters } });
}

describe("search text", () => {
  test("empty text lists every fixture in index order", () => {
    expect(findNames("  ")).toEqual(entries.map(({ summary }) => summary.name));
  });

  test.each([
    ["letter case", "pRoFiLe fOUR", "Profile Four"],
    ["accents in the name", "eclair buhne", "Éclair Bühne"],
    ["accents in the text", "prófile", "Profile Four"],
    ["missing spaces", "par64", "PAR 64"],
    ["extra spaces", "quad rgb w", "Quad RGBW"],
    ["word order", "four profile example", "Profile Four"],
    ["word order and spacing together", "fourexample", "Profile Four"],
    ["unfinished words", "prof fo", "Profile Four"],
    ["punctuation", "par-64", "PAR 64"],
  ])("ignores %s", (_, text, expectedName) => {
    expect(findNames(text)).toEqual([expectedName]);
  });

  test("finds a fixture by its alias", () => {
    expect(findNames("p4")[0]).toBe("Profile Four");
  });

  test("finds a fixture by its brand's alias", () => {
    expect(findNames("exl profile")).toEqual(["Profile Four"]);
  });

  test("ranks a whole word above the same letters inside a word", () => {
    expect(findNames("robe 600")).toEqual(["Test LEDWash 600", "Test Strobe 600"]);
  });

  test("ranks the exact name above longer names", () => {
    expect(findNames("sample 250")).toEqual(["Sample 250", "Sample 250+", "Sample 2500 Wash"]);
  });

  test("treats a trailing plus sign as part of the name", () => {
    expect(findNames("sample 250+")).toEqual(["Sample 250+"]);
  });

  test.each(["zzzz", "***", "مرحبا"])("finds nothing for %s", (text) => {
    expect(findNames(text)).toEqual([]);
  });

  test("returns each fixture at most once for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme", maxLength: 200 }), (text) => {
        const names = findNames(text);
        expect(new Set(names).size).toBe(names.length);
      }),
      { seed: 1 },
    );
  });
});

describe("misspelled search text", () => {
  test.each([
    ["a wrong letter", "profyle"],
    ["a wrong first letter", "brofile"],
    ["a missing letter", "profle"],
    ["an extra letter", "proffile"],
    ["swapped letters", "profile fuor"],
    ["a wrong letter and no spaces", "profilefoor"],
    ["two misspelled words", "exampel profle"],
  ])("finds the fixture despite %s", (_, text) => {
    expect(findNames(text)[0]).toBe("Profile Four");
  });

  test("finds a model code with a letter in place of a digit", () => {
    expect(findNames("sample 2o00")[0]).toBe("Sample 2500 Wash");
  });

  test("reports that the results are for a corrected spelling", () => {
    expect(searchFixtures(entries, { text: "profyle" }).isCorrected).toBe(true);
  });

  test("does not correct a name that only a filter excludes", () => {
    expect(findNames("sample 2500", { fixtureIds: new Set(["Sample 250"]) })).toEqual([]);
  });
});

describe("search filters", () => {
  test("the type filter keeps that type", () => {
    expect(filterNames({ type: "par" })).toEqual(["Éclair Bühne", "PAR 64"]);
  });

  test("the brand filter keeps that brand", () => {
    expect(filterNames({ brandId: "Robe" })).toEqual(["Test LEDWash 600"]);
  });

  test("the power filter includes both bounds", () => {
    expect(filterNames({ power: { minW: 415, maxW: 600 } })).toEqual(["Test Strobe 600", "Test LEDWash 600"]);
  });

  test("the power filter excludes fixtures whose power is not listed", () => {
    expect(filterNames({ power: { minW: null, maxW: 100 } })).toEqual(["Éclair Bühne"]);
  });

  test("the footprint filter keeps fixtures that have a mode of that size", () => {
    expect(filterNames({ footprint: 4 })).toEqual(["Test Strobe 600", "Éclair Bühne"]);
  });

  test("filters combine", () => {
    expect(filterNames({ footprint: 4, type: "strobe" })).toEqual(["Test Strobe 600"]);
  });

  test("a set of fixture IDs restricts the results", () => {
    expect(findNames("sample", { fixtureIds: new Set(["Sample 250+", "PAR 64"]) })).toEqual(["Sample 250+"]);
  });
});
