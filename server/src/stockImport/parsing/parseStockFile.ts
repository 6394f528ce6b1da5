import { MAX_IMPORT_ROW_COUNT, MAX_LOCATION_NAME_LENGTH, MAX_NOTES_LENGTH } from "../../config/limits.js";
import type { RowProblem } from "../stockImportSchemas.js";
import {
  assertColumnsAreUnambiguous,
  findHeader,
  isRepeatedHeader,
  type Column,
  type Header,
} from "./header.js";
import { parseQuantity } from "./parseQuantity.js";
import { readDelimitedText } from "./readDelimitedText.js";
import { readWorkbook } from "./readWorkbook.js";
import { StockFileError } from "./StockFileError.js";
import { createRowLimitError, hasContent, type Cell, type Table, type TableRow } from "./table.js";

const MAX_QUOTED_LENGTH = 200;
/** The apostrophe that the app's export puts before text that a spreadsheet would evaluate. */
const FORMULA_GUARD = /^'(?=[=+\-@\t\r\n])/;

/** Text is "" where the cell is empty or the file has no such column. */
export interface StockRow {
  readonly rowNumber: number;
  readonly brandName: string;
  readonly fixtureName: string;
  readonly fixtureId: string;
  readonly locationName: string;
  readonly quantity: number;
  readonly notes: string;
}

export interface StockFile {
  readonly sheetName: string | null;
  /** Later sheets that also look like stock lists. */
  readonly ignoredSheetNames: string[];
  readonly rows: StockRow[];
  readonly problems: RowProblem[];
}

async function readTables(bytes: Buffer): Promise<Table[]> {
  const signature = bytes.toString("latin1", 0, 4);
  if (signature === "PK\x03\x04") return readWorkbook(bytes);
  if (signature === "\xD0\xCF\x11\xE0") {
    throw new StockFileError("unreadable_file", "The file is an XLS or password-protected workbook.");
  }
  return [readDelimitedText(bytes)];
}

function parseRow({ rowNumber, cells }: TableRow, header: Header): StockRow | RowProblem {
  const getCell = (column: Column): Cell => cells[header.columnIndexes[column] ?? -1] ?? "";
  const getText = (column: Column): string =>
    String(getCell(column)).replaceAll("\0", "").replace(FORMULA_GUARD, "").trim();
  const createProblem = (code: RowProblem["code"], value: string): RowProblem => ({
    rowNumber,
    code,
    value: value.slice(0, MAX_QUOTED_LENGTH),
  });

  // An unquoted delimiter shifts the later cells, so none of the row's values can be trusted.
  if (hasContent(cells.slice(header.row.cells.length))) {
    return createProblem("too_many_cells", getText("fixture"));
  }
  const fixtureName = getText("fixture").slice(0, MAX_QUOTED_LENGTH);
  const fixtureId = getText("fixtureId").slice(0, MAX_QUOTED_LENGTH).toLowerCase();
  if (fixtureName === "" && fixtureId === "") return createProblem("fixture_missing", "");

  const quantity = parseQuantity(getCell("quantity"));
  if (typeof quantity === "string") return createProblem(quantity, getText("quantity"));

  const locationName = getText("location");
  if (locationName.length > MAX_LOCATION_NAME_LENGTH) {
    return createProblem("location_too_long", locationName);
  }
  const notes = getText("notes");
  if (notes.length > MAX_NOTES_LENGTH) return createProblem("notes_too_long", notes);

  const brandName = getText("brand").slice(0, MAX_QUOTED_LENGTH);
  return { rowNumber, brandName, fixtureName, fixtureId, locationName, quantity, notes };
}

/** Reads a CSV or XLSX stock list. Throws `StockFileError` when the whole file is unusable. */
export async function parseStockFile(bytes: Buffer): Promise<StockFile> {
  const [stockTable, ...ignoredTables] = (await readTables(bytes)).flatMap((table) => {
    const header = findHeader(table.rows);
    return header ? [{ ...table, header }] : [];
  });
  if (!stockTable) {
    throw new StockFileError("header_not_found", "No row names a fixture and a quantity column.");
  }
  const { header } = stockTable;
  assertColumnsAreUnambiguous(header);

  const dataRows = stockTable.rows.filter(
    (row) => row.rowNumber > header.row.rowNumber && !isRepeatedHeader(row, header),
  );
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  if (dataRows.length === 0) throw new StockFileError("no_rows", "No rows follow the header.");

  const results = dataRows.map((row) => parseRow(row, header));
  return {
    sheetName: stockTable.sheetName,
    ignoredSheetNames: ignoredTables.flatMap((table) => table.sheetName ?? []),
    rows: results.filter((result) => "quantity" in result),
    problems: results.filter((result) => "code" in result),
  };
}
