import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import type { User } from "../accounts/accountSchemas.js";
import { type RateLimit, RateLimiter } from "../auth/RateLimiter.js";
import { ServerConfig } from "../config/ServerConfig.js";
import { Database } from "../database/Database.js";
import { getSingleRow } from "../database/getSingleRow.js";
import { MailQueue } from "../mail/MailQueue.js";
import type { CreateTicket, Ticket } from "./supportSchemas.js";
import { supportTickets } from "./supportTables.js";

export const TICKET_LIMIT: RateLimit = {
  name: "support tickets per user",
  maxRequestCount: 30,
  windowMinutes: 60,
};

@Injectable()
export class SupportService {
  constructor(
    private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly mailQueue: MailQueue,
    private readonly rateLimiter: RateLimiter,
  ) {}

  createTicket(user: User, { id = randomUUID(), subject, message }: CreateTicket): Promise<Ticket> {
    return this.database.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .insert(supportTickets)
        .values({ userId: user.id, id, subject, message })
        .onConflictDoNothing();
      if (rowCount === 1) {
        await this.rateLimiter.countRequest(transaction, TICKET_LIMIT, user.id);
        await this.mailQueue.enqueue(transaction, {
          to: this.config.supportEmail,
          replyTo: user.email,
          subject: `[Priority] ${subject}`,
          text: `From: ${user.displayName} <${user.email}>\nTicket: ${id}\n\n${message}`,
        });
      }
      const rows = await transaction
        .select()
        .from(supportTickets)
        .where(and(eq(supportTickets.userId, user.id), eq(supportTickets.id, id)));
      return serializeTicket(getSingleRow(rows));
    });
  }

  async listTickets(userId: string): Promise<Ticket[]> {
    const rows = await this.database
      .select()
      .from(supportTickets)
      .where(eq(supportTickets.userId, userId))
      .orderBy(supportTickets.createdAt);
    return rows.map(serializeTicket);
  }
}

function serializeTicket({
  id,
  subject,
  message,
  priority,
  createdAt,
}: typeof supportTickets.$inferSelect): Ticket {
  return { id, subject, message, priority, createdAt: createdAt.toISOString() };
}
