import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accountTables.js";
import { companies } from "../companies/companyTables.js";
import { instant } from "../database/columns.js";
import { INVITE_STATUSES } from "./inviteSchemas.js";

export const invites = pgTable(
  "invites",
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: "cascade" }),
    email: text().notNull(),
    /** Stays "pending" past `expiresAt` until a new invite replaces it; responses report "expired". */
    status: text({ enum: INVITE_STATUSES }).notNull().default("pending"),
    invitedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: instant().notNull().defaultNow(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.email, table.companyId)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.companyId),
  ],
);
