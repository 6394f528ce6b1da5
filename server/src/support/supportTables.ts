import { boolean, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accountTables.js";
import { instant } from "../database/columns.js";

export const supportTickets = pgTable(
  "support_tickets",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    id: uuid().notNull().defaultRandom(),
    subject: text().notNull(),
    message: text().notNull(),
    priority: boolean().notNull().default(true),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
