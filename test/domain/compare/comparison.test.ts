import { createComparison } from "../../../src/domain/compare/comparison";
import { formatComparisonCsv, renderComparisonHtml } from "../../../src/domain/compare/comparisonExport";
import { buildFixture, buildMode } from "../../support/compareBuilders";

const RGB = ["Red", "Green", "Blue"];
const SMALL = buildFixture("Small", {
  powerW: 100,
  weightKg: 4,
  widthMm: 254,
  modes: [buildMode(RGB, "RGB")],
});
const LARGE = buildFixture("Large", {
  powerW: 200,
  weightKg: 4,
  widthMm: 254,
  modes: [buildMode([...RGB, "Zoom"], "Extended"), buildMode(RGB, "Basic")],
});

function compare(options = {}, fixtures = [SMALL, LARGE]) {
  return createComparison(fixtures, {
    unitSystem: "metric",
    isDifferencesOnly: false,
    modeIdsByFixtureId: {},
    ...options,
  });
}

function listRows(comparison) {
  return comparison.overviewSections.flatMap((section) => section.rows);
}

function findRow(comparison, label) {
  return listRows(comparison).find((row) => row.label === label);
}

describe("createComparison", () => {
  it("marks a specification that differs", () => {
    expect(findRow(compare(), "Power")).toMatchObject({ values: ["100 W", "200 W"], difference: "content" });
  });

  it("does not mark a specification that agrees", () => {
    expect(findRow(compare(), "Weight").difference).toBeNull();
  });

  it("shows an unknown specification as not listed", () => {
    expect(findRow(compare(), "IP rating").values).toEqual(["Not listed", "Not listed"]);
  });

  it("omits the beam angle when no source gives one", () => {
    expect(findRow(compare(), "Beam angle")).toBeUndefined();
  });

  it("shows a zoom range and a fixed beam angle", () => {
    const fixtures = [
      buildFixture("Zoom", { beamAngleMinDeg: 11, beamAngleMaxDeg: 58 }),
      buildFixture("Fixed", { beamAngleMinDeg: 3.8, beamAngleMaxDeg: 3.8 }),
    ];
    expect(findRow(compare({}, fixtures), "Beam angle").values).toEqual(["11–58°", "3.8°"]);
  });

  it("names the modes of each footprint", () => {
    expect(findRow(compare(), "4 channels")).toMatchObject({
      values: ["None", "Extended"],
      difference: "content",
    });
  });

  it("keeps only the differing rows when isDifferencesOnly is set", () => {
    const labels = listRows(compare({ isDifferencesOnly: true })).map((row) => row.label);
    expect(labels).toEqual(["Power", "4 channels", "Zoom"]);
  });

  it("converts weight and size to imperial units", () => {
    const comparison = compare({ unitSystem: "imperial" });
    expect([findRow(comparison, "Weight").values[0], findRow(comparison, "Width").values[0]]).toEqual([
      "8.82 lb",
      "10 in",
    ]);
  });

  it("selects the mode that is closest to the first fixture's", () => {
    expect(compare().columns[1].mode.name).toBe("Basic");
  });

  it("uses the mode that the user selected", () => {
    const comparison = compare({ modeIdsByFixtureId: { [LARGE.id]: "mode-Extended" } });
    expect(comparison.channelSections[0].rows[3]).toMatchObject({
      values: ["None", "Zoom"],
      difference: "content",
    });
  });

  it("ignores a selected mode that the catalogue has removed", () => {
    expect(compare({ modeIdsByFixtureId: { [LARGE.id]: "mode-Removed" } }).columns[1].mode.name).toBe(
      "Basic",
    );
  });
});

describe("formatComparisonCsv", () => {
  it("has a column for each fixture", () => {
    expect(formatComparisonCsv(compare())).toContain("Section,Item,Test Small,Test Large,Difference\r\n");
  });

  it("marks a differing row in words", () => {
    expect(formatComparisonCsv(compare())).toContain("Specifications,Power,100 W,200 W,Differs\r\n");
  });

  it("omits agreeing rows when isDifferencesOnly is set", () => {
    expect(formatComparisonCsv(compare({ isDifferencesOnly: true }))).not.toContain("Weight");
  });

  it("keeps a channel name that looks like a formula as text", () => {
    const fixture = buildFixture("Tint", { modes: [buildMode(["+/- Green"])] });
    expect(formatComparisonCsv(compare({}, [SMALL, fixture]))).toContain(",'+/- Green,");
  });
});

describe("renderComparisonHtml", () => {
  it("escapes fixture names", () => {
    expect(renderComparisonHtml(compare({}, [SMALL, buildFixture("<b>Bold</b>")]))).not.toContain("<b>");
  });

  it("says when it holds differences only", () => {
    expect(renderComparisonHtml(compare({ isDifferencesOnly: true }))).toContain("differences only");
  });

  it("includes the swap verdict", () => {
    expect(renderComparisonHtml(compare())).toContain("Yes, without repatching");
  });
});
