import { z } from "zod";
import { createTextSchema } from "../forms/text";

const MAX_SUBJECT_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 5000;

export const supportTicketSchema = z.object({
  subject: createTextSchema(MAX_SUBJECT_LENGTH).min(1, "Enter a subject."),
  message: createTextSchema(MAX_MESSAGE_LENGTH).min(1, "Tell us how we can help."),
});
export type SupportTicket = Readonly<z.infer<typeof supportTicketSchema>>;
