import { z } from "zod";
import { emailFieldSchema } from "../account/user";
import { type Company, isExpired, MAX_COMPANY_NAME_LENGTH } from "./company";

export const companyNameSchema = z
  .string()
  .trim()
  .min(1, "Enter the company's name.")
  .max(MAX_COMPANY_NAME_LENGTH, `Use at most ${MAX_COMPANY_NAME_LENGTH} characters.`);

/** Refuses an address that is already a member, has a valid invite, or is in `queuedEmails`. */
export function createInviteEmailSchema(
  { members, invites }: Company,
  queuedEmails: readonly string[],
  time: number,
): z.ZodType<string, string> {
  const invitedEmails = invites.filter((invite) => !isExpired(invite, time)).map(({ email }) => email);
  return emailFieldSchema
    .refine((email) => !members.some((member) => member.email === email), "This person is already a member.")
    .refine(
      (email) => ![...invitedEmails, ...queuedEmails].includes(email),
      "This person is already invited.",
    );
}
