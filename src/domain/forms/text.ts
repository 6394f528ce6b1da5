import { z } from "zod";
import { formatNumber } from "../format/numbers";

/** Trims a form field's text, and refuses more than `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}
