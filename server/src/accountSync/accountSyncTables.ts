import { boolean, index, integer, json, jsonb, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/accountTables.js";
import { instant } from "../database/columns.js";
import type { Favourite } from "./favouriteSchemas.js";
import type { Plan } from "./planSchemas.js";

const revisionColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  revision: integer().notNull(),
};

/** A row whose `favourite` is null is a tombstone. */
export const favourites = pgTable(
  "favourites",
  { ...revisionColumns, fixtureId: uuid().notNull(), favourite: jsonb().$type<Favourite>() },
  (table) => [
    primaryKey({ columns: [table.userId, table.fixtureId] }),
    index().on(table.userId, table.revision),
  ],
);

/** A row whose `plan` is null is a tombstone. */
export const plans = pgTable(
  "plans",
  {
    ...revisionColumns,
    id: uuid().notNull(),
    /** Not jsonb, which refuses U+0000 and unpaired surrogates: the plan could then never sync. */
    plan: json().$type<Plan>(),
    isConflictCopy: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.userId, table.revision)],
);

/** The writes already applied, by which a replay is recognised. */
export const accountOperations = pgTable(
  "account_operations",
  { ...revisionColumns, operationId: uuid().notNull(), appliedAt: instant().notNull().defaultNow() },
  (table) => [
    primaryKey({ columns: [table.userId, table.operationId] }),
    index().on(table.userId, table.appliedAt),
  ],
);
