import { z } from "zod";
import { formatNumber } from "../format/numbers";

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 5000;

export const supportTicketSchema = z.object({
  subject: z
    .string()
    .trim()
    .min(1, "Enter a subject.")
    .max(MAX_SUBJECT_LENGTH, `Use at most ${MAX_SUBJECT_LENGTH} characters.`),
  message: z
    .string()
    .trim()
    .min(1, "Tell us how we can help.")
    .max(MAX_MESSAGE_LENGTH, `Use at most ${formatNumber(MAX_MESSAGE_LENGTH)} characters.`),
});
export type SupportTicket = Readonly<z.infer<typeof supportTicketSchema>>;
