import { z } from "zod";
import type { UserRow } from "./accountTables.js";

export const MAX_DISPLAY_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;

/** Normalises to lower case, the form in which addresses are stored and compared. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const userSchema = z
  .object({ id: z.uuid(), email: z.string(), displayName: z.string(), createdAt: z.iso.datetime() })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

export const updateAccountSchema = z
  .object({
    displayName: z
      .string()
      .trim()
      .min(1)
      .max(MAX_DISPLAY_NAME_LENGTH)
      .regex(/^[^\r\n]*$/, "Expected a single line"),
  })
  .meta({ id: "UpdateAccountRequest" });
export type UpdateAccount = z.infer<typeof updateAccountSchema>;

export function serializeUser({ id, email, displayName, createdAt }: UserRow): User {
  return { id, email, displayName, createdAt: createdAt.toISOString() };
}
