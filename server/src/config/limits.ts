export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_SEARCH_TEXT_LENGTH = 200;
export const MAX_PLAN_ROW_COUNT = 1000;
export const MAX_FAVOURITE_BATCH_SIZE = 500;
export const MAX_MEDIA_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_ARCHIVE_BYTES = 500 * BYTES_PER_MEGABYTE;

export const MAX_COMPANY_NAME_LENGTH = 80;
export const MAX_PENDING_INVITE_COUNT = 200;
export const MAX_LOCATION_NAME_LENGTH = 60;
export const MAX_QUANTITY = 9_999;
export const MAX_NOTES_LENGTH = 500;
export const MAX_INVENTORY_BATCH_SIZE = 1_000;
export const MAX_IMPORT_FILE_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 20_000;
/** The rows of the largest stock file, as JSON. */
export const MAX_IMPORT_BODY_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_WORKBOOK_BYTES = 32 * BYTES_PER_MEGABYTE;
/** Last row × last column, summed over a workbook's sheets. */
export const MAX_WORKBOOK_CELL_COUNT = 4_000_000;

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}
