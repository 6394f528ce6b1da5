import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accountTables.js";
import { instant } from "../database/columns.js";

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, so that its devices can be told to erase their copies. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: instant().notNull().defaultNow(),
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** An address has one code at a time: a new request replaces the previous code. */
export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

export const rateLimitWindows = pgTable(
  "rate_limit_windows",
  {
    key: text().primaryKey(),
    requestCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
