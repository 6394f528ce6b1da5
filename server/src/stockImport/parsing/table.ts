import { MAX_IMPORT_ROW_COUNT } from "../../config/limits.js";
import { StockFileError } from "./StockFileError.js";

/** Workbook numbers stay numbers, so that 1.125 is never read as text with a thousands separator. */
export type Cell = string | number;

export interface TableRow {
  /** 1-based, as a spreadsheet numbers it. */
  readonly rowNumber: number;
  readonly cells: readonly Cell[];
}

/** The non-empty rows of a text file or of one sheet. */
export interface Table {
  readonly sheetName: string | null;
  readonly rows: readonly TableRow[];
}

export function hasContent(cells: readonly Cell[]): boolean {
  return cells.some((cell) => String(cell).trim() !== "");
}

export function createRowLimitError(): StockFileError {
  return new StockFileError("too_many_rows", `The file exceeds the limit of ${MAX_IMPORT_ROW_COUNT} rows.`, {
    limit: MAX_IMPORT_ROW_COUNT,
  });
}
