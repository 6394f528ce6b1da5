import { STANDARD_DIP_LAYOUT } from "../../../../src/domain/dip/dipLayout";
import { renderAddressLabels } from "../../../../src/domain/dmx/export/addressLabels";
import { formatPatchCsv } from "../../../../src/domain/dmx/export/patchCsv";
import { renderPatchSheet } from "../../../../src/domain/dmx/export/patchSheet";
import { buildPlan, buildRow } from "../../../support/planBuilders";

const OPTIONS = { unitSystem: "metric", dipLayout: STANDARD_DIP_LAYOUT, exportedAt: new Date(2027, 0, 10) };
const OVERLAPPING_ROWS = [{ quantity: 3 }, { startAddress: 20, footprint: 2 }];

function exportRows(exportPlan, rows, options = {}) {
  return exportPlan(buildPlan({ rows: rows.map(buildRow) }), { ...OPTIONS, ...options });
}

function exportCsvRecords(rows, options) {
  const [headers, ...records] = exportRows(formatPatchCsv, rows, options)
    .trim()
    .split("\r\n")
    .map((line) => line.split(/,(?! )/));
  return records.map((fields) => Object.fromEntries(headers.map((header, index) => [header, fields[index]])));
}

describe("the CSV", () => {
  test("has a line for each unit, with universe, address and absolute address as integers", () => {
    const records = exportCsvRecords([{ quantity: 40 }]);

    expect(records).toHaveLength(40);
    expect(records[32]).toMatchObject({ Unit: "33", Universe: "2", Address: "1", "Absolute address": "513" });
  });

  test("marks only the units that overlap", () => {
    expect(exportCsvRecords(OVERLAPPING_ROWS).map((record) => record.Warning)).toEqual([
      "",
      "Overlap",
      "",
      "Overlap",
    ]);
  });

  test("marks a unit that ends past 512", () => {
    expect(exportCsvRecords([{ startAddress: 510 }])[0].Warning).toBe("Ends past 512");
  });

  test("marks only the units that share a fixture number", () => {
    const rows = [
      { quantity: 2, firstFixtureNumber: 1 },
      { universe: 2, firstFixtureNumber: 2 },
    ];

    expect(exportCsvRecords(rows).map((record) => record.Warning)).toEqual([
      "",
      "Duplicate number",
      "Duplicate number",
    ]);
  });

  test("keeps a position that looks like a formula as text", () => {
    expect(exportCsvRecords([{ position: "=LX1" }])[0].Position).toBe("'=LX1");
  });

  test("gives weight in pounds for imperial units", () => {
    expect(exportCsvRecords([{ weightKg: 10 }], { unitSystem: "imperial" })[0]["Weight (lb)"]).toBe("22.05");
  });

  test("lists the DIP switches of each address", () => {
    expect(exportCsvRecords([{ startAddress: 37 }])[0]["DIP switches on"]).toBe('"1, 3 and 6"');
  });
});

describe.each([
  ["the patch sheet", renderPatchSheet],
  ["the label sheet", renderAddressLabels],
])("%s", (_title, render) => {
  test("draws the DIP switches of each unit", () => {
    expect(exportRows(render, [{ quantity: 40 }]).match(/<svg/g)).toHaveLength(40);
  });

  test("warns of overlaps and marks the units", () => {
    const markup = exportRows(render, OVERLAPPING_ROWS);

    expect(markup).toContain("2 rows overlap");
    expect(markup.match(/class="flag">Overlap</g)).toHaveLength(2);
  });

  test("escapes user text", () => {
    const row = { fixtureName: "<img src=x>", modeName: "<img>", brandName: "<img>", position: "<img>" };

    expect(exportRows(render, [row, row])).not.toContain("<img");
  });

  test("names a switch layout that is not standard", () => {
    const dipLayout = { ...STANDARD_DIP_LAYOUT, isOnDown: true };

    expect(exportRows(render, [{}], { dipLayout })).toContain("ON is down");
  });

  test("refuses more than 10,000 units", () => {
    expect(() => exportRows(render, Array(11).fill({ quantity: 999 }))).toThrow("10000");
  });
});

test("the patch sheet sums the known watts and says how many fixtures are not listed", () => {
  const markup = exportRows(renderPatchSheet, [
    { quantity: 2, powerW: 350 },
    { quantity: 3, universe: 2 },
  ]);

  expect(markup).toContain("700 W");
  expect(markup).toContain("Power: 3 fixtures not listed");
});
