import { isUtf8 } from "node:buffer";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { MAX_IMPORT_ROW_COUNT } from "../../config/limits.js";
import { findHeader, HEADER_SEARCH_ROW_COUNT } from "./header.js";
import { StockFileError } from "./StockFileError.js";
import { createRowLimitError, hasContent, type Table, type TableRow } from "./table.js";

const UTF_16_ENCODINGS_BY_MARK: Readonly<Record<string, "utf-16le" | "utf-16be">> = {
  fffe: "utf-16le",
  feff: "utf-16be",
};
const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
/** Excel's delimiter declaration, which it does not show as a row. */
const DELIMITER_DECLARATION = /^"?sep=.*\n/i;

/** Excel saves text as UTF-16 with a byte order mark, as UTF-8, or in the ANSI code page. */
function decodeText(bytes: Buffer): string {
  const utf16Encoding = UTF_16_ENCODINGS_BY_MARK[bytes.toString("hex", 0, 2)];
  return iconv.decode(bytes, utf16Encoding ?? (isUtf8(bytes) ? "utf-8" : "windows-1252"));
}

/** Titles and notes mislead frequency-based guessing, so take the delimiter that yields a header. */
function findDelimiter(text: string): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  return DELIMITERS.find((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: "greedy" });
    return findHeader(data.map((cells, index) => ({ rowNumber: index + 1, cells })));
  });
}

export function readDelimitedText(bytes: Buffer): Table {
  const text = decodeText(bytes).replace(/\r\n?/g, "\n").replace(DELIMITER_DECLARATION, "");
  const delimiter = findDelimiter(text);
  const rows: TableRow[] = [];
  if (delimiter === undefined) return { sheetName: null, rows };

  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        // An unbalanced quote swallows the rows after it, so they cannot be reported one by one.
        throw new StockFileError("malformed_quotes", `Row ${rowNumber} has an unbalanced quote.`, {
          rowNumber,
        });
      }
      if (hasContent(cells)) rows.push({ rowNumber, cells });
      if (rows.length > HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
    },
  });
  return { sheetName: null, rows };
}
