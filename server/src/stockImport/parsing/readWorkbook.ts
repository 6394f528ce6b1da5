import { strFromU8, unzipSync, zipSync, type Unzipped } from "fflate";
import readExcelFile from "read-excel-file/node";
import {
  formatMegabytes,
  MAX_UNPACKED_WORKBOOK_BYTES,
  MAX_WORKBOOK_CELL_COUNT,
} from "../../config/limits.js";
import { StockFileError } from "./StockFileError.js";
import { hasContent, type Cell, type Table } from "./table.js";

/** The opening tag of a row, or of a cell with content: `<row r="7" …>`, `<c r="B7" …>`. */
const ROW_OR_CELL_TAG = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br=["']([A-Z]*)(\d+)["']([^<>]*)>/g;

function unpackXmlEntries(bytes: Buffer): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_WORKBOOK_BYTES) {
        throw new StockFileError(
          "workbook_too_large",
          `The workbook exceeds the limit of ${formatMegabytes(MAX_UNPACKED_WORKBOOK_BYTES)} unpacked.`,
        );
      }
      return true;
    },
  });
}

function parseColumnNumber(letters: string): number {
  return letters.split("").reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The number of cells that the reader will allocate for a sheet; 0 for any other entry. */
function countAllocatedCells(xml: string): number {
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [, letters = "", digits, attributes = ""] of xml.matchAll(ROW_OR_CELL_TAG)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (letters !== "" && !attributes.endsWith("/")) {
      lastFilledRow = lastRow;
      lastFilledColumn = Math.max(lastFilledColumn, parseColumnNumber(letters));
    }
  }
  return lastRow + lastFilledRow * lastFilledColumn;
}

function assertCellCountIsWithinLimit(entries: Unzipped): void {
  const cellCount = Object.values(entries).reduce(
    (sum, entry) => sum + countAllocatedCells(strFromU8(entry)),
    0,
  );
  if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
    throw new StockFileError(
      "workbook_too_large",
      `The workbook's used range exceeds the limit of ${MAX_WORKBOOK_CELL_COUNT} cells.`,
    );
  }
}

function toCell(value: unknown): Cell {
  if (typeof value === "string" || typeof value === "number") return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === "boolean" ? String(value) : "";
}

/** Returns one table for each sheet of an XLSX file. */
export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  try {
    const entries = unpackXmlEntries(bytes);
    assertCellCountIsWithinLimit(entries);
    // The reader has no size limits of its own, so it gets only the entries checked above.
    const archive = zipSync(entries, { level: 0 });
    const sheets = await readExcelFile(Buffer.from(archive.buffer));
    return sheets.map(({ sheet, data }) => ({
      sheetName: sheet,
      rows: data.flatMap((values, index) => {
        const cells = values.map(toCell);
        return hasContent(cells) ? [{ rowNumber: index + 1, cells }] : [];
      }),
    }));
  } catch (error) {
    if (error instanceof StockFileError) throw error;
    throw new StockFileError("unreadable_file", "The file is damaged or is not an XLSX workbook.");
  }
}
