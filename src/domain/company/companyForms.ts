import { z } from "zod";
import { emailFieldSchema } from "../account/user";
import { createTextSchema } from "../forms/text";
import { type Company, isExpired, MAX_COMPANY_NAME_LENGTH } from "./company";

export const companyNameSchema = createTextSchema(MAX_COMPANY_NAME_LENGTH).min(
  1,
  "Enter the company's name.",
);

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
