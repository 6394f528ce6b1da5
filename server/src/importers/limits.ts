import { BYTES_PER_MEGABYTE, formatMegabytes } from "../config/limits.js";
import { ImportError } from "./ImportError.js";

/** Applies to `.qxf`, `.json` and `.xml` files, and to each entry read from a `.gdtf` archive. */
export const MAX_DEFINITION_BYTES = 20 * BYTES_PER_MEGABYTE;
/** A `.gdtf` archive also holds 3D models and gobo images, which are not read. */
export const MAX_GDTF_BYTES = 100 * BYTES_PER_MEGABYTE;

export const MAX_FOOTPRINT = 512;
export const MAX_MODE_COUNT = 256;
export const MAX_NAME_LENGTH = 200;
export const MAX_LABEL_LENGTH = 300;
/** Applies to aliases, manuals, the colours of a range and the breaks of a reference. */
export const MAX_LIST_LENGTH = 100;
/** Applies to the texts of a file that are copied for each pixel. */
export const MAX_TEXT_LENGTH = 2_000;
/** Bounds the pixels, channels and value ranges that templates and references generate from one file. */
export const MAX_EXPANSION_COUNT = 100_000;

export function assertWithinLimit(count: number, limit: number, subject: string): void {
  if (count > limit) {
    throw new ImportError(`${subject} exceeds the limit of ${limit.toLocaleString("en-GB")}`);
  }
}

export function assertWithinSize(byteCount: number, maxBytes: number, subject: string): void {
  if (byteCount > maxBytes) {
    throw new ImportError(`${subject} is larger than the limit of ${formatMegabytes(maxBytes)}`);
  }
}
