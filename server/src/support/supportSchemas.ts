import { z } from "zod";

export const createTicketSchema = z
  .object({
    id: z
      .uuid()
      .optional()
      .describe("A replay with the same ID returns the stored ticket and sends no mail."),
    subject: z.string().trim().min(1).max(120),
    message: z.string().trim().min(1).max(5000),
  })
  .meta({ id: "CreateSupportTicketRequest" });
export type CreateTicket = z.infer<typeof createTicketSchema>;

export const ticketSchema = z
  .object({
    id: z.uuid(),
    subject: z.string(),
    message: z.string(),
    priority: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "SupportTicket" });
export type Ticket = z.infer<typeof ticketSchema>;
