import { StockFileError } from "./StockFileError.js";
import type { Cell, TableRow } from "./table.js";

/** The header must be among this many non-empty rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Normalised column titles. Where a file has several for one column, the earliest listed wins. */
// prettier-ignore
const COLUMN_TITLES = {
  fixture: [
    "fixture", "fixtures", "fixturename", "fixturemodel", "model", "modelname", "product",
    "productname", "itemname", "luminaire", "instrument", "equipment", "name", "item",
    "makemodel", "makeandmodel", "fixturetype", "itemdescription", "description",
  ],
  quantity: [
    "quantity", "qty", "count", "stockcount", "instock", "stock", "quantityonhand", "qtyonhand",
    "onhand", "quantityinstock", "qtyinstock", "stockquantity", "stockqty", "stocklevel",
    "unitsinstock", "numberinstock", "noinstock", "counted", "quantitycounted", "qtycounted",
    "quantityowned", "qtyowned", "owned", "quantityheld", "qtyheld", "numberofunits", "noofunits",
    "units", "pieces", "pcs", "amount", "totalquantity", "totalqty", "totalstock",
  ],
  brand: ["brand", "brandname", "manufacturer", "make", "mfr", "mfg"],
  location: [
    "location", "locationname", "storagelocation", "stocklocation", "warehouse", "store",
    "storage", "site", "room", "currentlocation", "storedat", "where", "depot", "venue",
  ],
  notes: ["notes", "note", "comments", "comment", "remarks", "remark"],
  fixtureId: ["fixtureid"],
} as const;

export type Column = keyof typeof COLUMN_TITLES;

export interface Header {
  readonly row: TableRow;
  readonly columnIndexes: Readonly<Record<Column, number | undefined>>;
}

/** "Qty. (pcs)" becomes "qty". */
function normaliseTitle(cell: Cell): string {
  return String(cell)
    .slice(0, 100)
    .toLowerCase()
    .replace(/\(.*\)|[^\p{L}\p{N}]/gu, "");
}

function findColumnIndex(titles: readonly string[], column: Column): number | undefined {
  return COLUMN_TITLES[column].map((title) => titles.indexOf(title)).find((index) => index >= 0);
}

/** Returns the first row that names a quantity column and a fixture or fixture ID column. */
export function findHeader(rows: readonly TableRow[]): Header | undefined {
  for (const row of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    const titles = row.cells.map(normaliseTitle);
    const columnIndexes = {
      fixture: findColumnIndex(titles, "fixture"),
      quantity: findColumnIndex(titles, "quantity"),
      brand: findColumnIndex(titles, "brand"),
      location: findColumnIndex(titles, "location"),
      notes: findColumnIndex(titles, "notes"),
      fixtureId: findColumnIndex(titles, "fixtureId"),
    };
    const identifierIndex = columnIndexes.fixture ?? columnIndexes.fixtureId;
    if (identifierIndex !== undefined && columnIndexes.quantity !== undefined) {
      return { row, columnIndexes };
    }
  }
  return undefined;
}

export function assertColumnsAreUnambiguous({ row, columnIndexes }: Header): void {
  const titles = row.cells.map(normaliseTitle);
  for (const index of Object.values(columnIndexes)) {
    if (index !== undefined && titles.includes(titles[index] ?? "", index + 1)) {
      const title = String(row.cells[index]).trim();
      throw new StockFileError(
        "ambiguous_column",
        `Row ${row.rowNumber} has more than one column titled "${title}".`,
        { rowNumber: row.rowNumber, title },
      );
    }
  }
}

/** Printed reports repeat the header on every page. */
export function isRepeatedHeader(row: TableRow, header: Header): boolean {
  return Object.values(header.columnIndexes).every(
    (index) => index === undefined || row.cells[index] === header.row.cells[index],
  );
}
