import { type SupportTicket, supportTicketSchema } from "../../domain/account/supportTicket";
import type { ApiClient } from "../../protocol/ApiClient";
import type { WriteChannel } from "../queue/writeKind";
import type { WriteQueue } from "../queue/WriteQueue";

export const SUPPORT_TICKET_KIND = "supportTicket";

export function registerSupportTickets(writeQueue: WriteQueue, api: ApiClient): WriteChannel<SupportTicket> {
  return writeQueue.register<SupportTicket>({
    kind: SUPPORT_TICKET_KIND,
    payloadSchema: supportTicketSchema,
    describe: ({ subject }) => `Support request: ${subject}`,
    upload: (ticket, id) => api.send((http) => http.POST("/support", { body: { id, ...ticket } })),
  });
}
