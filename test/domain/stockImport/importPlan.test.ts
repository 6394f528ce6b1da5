import {
  createInitialChoices,
  groupImportRows,
  selectIncludedRows,
} from "../../../src/domain/stockImport/importPlan";
import { buildPreview, SPOT, WASH } from "../../support/stockPreviewBuilders";

function listPlannedValues(...parameters: Parameters<typeof groupImportRows>) {
  return groupImportRows(...parameters).map(({ fixture, location, quantity }) => [
    fixture.name,
    location.name,
    quantity,
  ]);
}

const preview = buildPreview();
const choices = createInitialChoices(preview);

test("a suggestion is never chosen for the user", () => {
  expect(choices.fixtures).toEqual([WASH, null]);
});

test("rows without a fixture or a location are left out", () => {
  expect(listPlannedValues(preview.rows, choices)).toEqual([["Wash", "Van", 4]]);
});

test("a chosen fixture brings its rows in", () => {
  expect(listPlannedValues(preview.rows, { ...choices, fixtures: ["skip", SPOT] })).toEqual([
    ["Spot", "Van", 2],
  ]);
});

test("two names for one fixture at one location are added together", () => {
  expect(listPlannedValues(preview.rows, { ...choices, fixtures: [WASH, WASH] })).toEqual([
    ["Wash", "Van", 6],
  ]);
});

test("two spellings of one location are added together", () => {
  const locations = [choices.locations[0], { name: "VAN", locationId: null }];

  expect(listPlannedValues(preview.rows, { ...choices, locations })).toEqual([["Wash", "Van", 5]]);
});

test("a skipped row is not included", () => {
  const rows = groupImportRows(preview.rows, choices);

  expect(selectIncludedRows(rows, new Set([rows[0].key]))).toEqual([]);
});

test("rows that add up to more than 9,999 are not included", () => {
  const rows = groupImportRows([preview.rows[0], { ...preview.rows[0], quantity: 9_996 }], choices);

  expect(selectIncludedRows(rows, new Set())).toEqual([]);
});
