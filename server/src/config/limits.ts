const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_SEARCH_TEXT_LENGTH = 200;
export const MAX_PLAN_ROW_COUNT = 1000;
export const MAX_FAVOURITE_BATCH_SIZE = 500;
export const MAX_MEDIA_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_ARCHIVE_BYTES = 500 * BYTES_PER_MEGABYTE;

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}
