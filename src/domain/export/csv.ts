/** Null is written as an empty field. Numbers are written as they are, so `-3` stays a number. */
export type CsvValue = string | number | null;

const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
/** RFC 4180's special characters, plus the field separators of other spreadsheet locales. */
const NEEDS_QUOTES = /[",\r\n;\t]/;

function formatField(value: CsvValue): string {
  if (typeof value !== "string") return value === null ? "" : String(value);
  const text = FORMULA_PREFIX.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/**
 * Writes RFC 4180 CSV with a byte order mark and CRLF line endings. Text that a spreadsheet
 * would evaluate as a formula gets a leading apostrophe.
 */
export function formatCsv(records: readonly (readonly CsvValue[])[]): string {
  return BYTE_ORDER_MARK + records.map((record) => `${record.map(formatField).join(",")}\r\n`).join("");
}
