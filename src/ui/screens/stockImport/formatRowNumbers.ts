import { formatList } from "../../../domain/format/text";
import type { PreviewRow } from "../../../domain/stockImport/stockPreview";

const MAX_LISTED_ROW_COUNT = 3;

/** "Row 4", "Rows 4 and 9", "Rows 4, 9, 12 and 30 more". */
export function formatRowNumbers(rows: readonly PreviewRow[]): string {
  const numbers = rows.slice(0, MAX_LISTED_ROW_COUNT).map(({ rowNumber }) => rowNumber);
  const remainder = rows.length > MAX_LISTED_ROW_COUNT ? [`${rows.length - MAX_LISTED_ROW_COUNT} more`] : [];
  return `${rows.length === 1 ? "Row" : "Rows"} ${formatList([...numbers, ...remainder])}`;
}
