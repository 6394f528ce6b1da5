import { z } from "zod";
import { createTextSchema } from "../forms/text";

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_DISPLAY_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;

export const userSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() }).readonly();
export type User = z.infer<typeof userSchema>;

export const emailFieldSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter an e-mail address.")
  .max(MAX_EMAIL_LENGTH, `An e-mail address has at most ${MAX_EMAIL_LENGTH} characters.`)
  .check(z.email("Enter an e-mail address like name@example.com."));

export const displayNameFieldSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, "Enter your name.");

/** Returns the digits of typed or pasted text, such as "123 456" or the whole e-mail. */
export function extractSignInCode(text: string): string {
  const wholeCode = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`).exec(text)?.[0];
  return wholeCode ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
