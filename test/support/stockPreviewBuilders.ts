import type { StockPreview } from "../../src/domain/stockImport/stockPreview";
import { buildInventoryFixture } from "./FakeInventory";

export const WASH = buildInventoryFixture("Wash");
export const SPOT = buildInventoryFixture("Spot");

/** 4 Wash and 2 of the misspelt "Spott" at Van, and 1 Wash without a location. */
export function buildPreview(): StockPreview {
  return {
    fileName: "stock.csv",
    sheetName: null,
    ignoredSheetNames: [],
    fixtures: [
      { label: "wash", match: WASH, candidates: [] },
      { label: "Spott", match: null, candidates: [SPOT] },
    ],
    locations: [
      { name: "Van", locationId: "Van" },
      { name: "", locationId: null },
    ],
    rows: [
      { rowNumber: 2, fixtureIndex: 0, locationIndex: 0, quantity: 4, notes: "" },
      { rowNumber: 3, fixtureIndex: 1, locationIndex: 0, quantity: 2, notes: "" },
      { rowNumber: 4, fixtureIndex: 0, locationIndex: 1, quantity: 1, notes: "" },
    ],
    problems: [],
  };
}
