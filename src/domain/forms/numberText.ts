import { z } from "zod";
import { formatNumber } from "../format/numbers";

/** Parses a form field's text as an integer from `min` to `max`. Every failure has the same message, which ends with `reason`. */
export function createIntegerTextSchema(
  min: number,
  max: number,
  reason: string = "",
): z.ZodType<number, string> {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}. ${reason}`.trim();
  return z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, {
      message,
      abort: true,
    })
    .transform(Number);
}

/**
 * Parses a form field's text as a number above 0 and up to `max`. The decimal separator is a point, or a
 * comma as on many keypads. At most two decimals are accepted, so "1,200" is refused and not read as 1.2.
 */
export function createDecimalTextSchema(max: number): z.ZodType<number, string> {
  const message = `Enter a number above 0 and up to ${max}, with at most two decimals.`;
  return z
    .string()
    .trim()
    .regex(/^\d*[.,]?\d{0,2}$/, message)
    .transform((text) => Number(text.replace(",", ".")))
    .refine((value) => value > 0 && value <= max, message);
}

/** Parses blank text as null, and other text with `schema`. */
export function allowBlankText<T>(schema: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
