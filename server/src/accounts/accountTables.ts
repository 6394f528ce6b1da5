import { sql } from "drizzle-orm";
import { check, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../database/columns.js";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    createdAt: instant().notNull().defaultNow(),
    /** The last revision that a favourite or plan of this user received. */
    syncRevision: integer().notNull().default(0),
  },
  (table) => [check("users_email_lower_case", sql`${table.email} = lower(${table.email})`)],
);

export type UserRow = typeof users.$inferSelect;
