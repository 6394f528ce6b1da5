import { bigint, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accountTables.js";
import { instant } from "../database/columns.js";
import { ROLES } from "./companySchemas.js";

export const companies = pgTable("companies", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The revision of the latest history entry. It advances only under the company's row lock. */
  inventoryRevision: bigint({ mode: "number" }).notNull().default(0),
  createdAt: instant().notNull().defaultNow(),
});

export const memberships = pgTable(
  "memberships",
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: text({ enum: ROLES }).notNull(),
    joinedAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.userId] }), index().on(table.userId)],
);
