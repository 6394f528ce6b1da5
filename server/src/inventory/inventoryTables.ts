import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/accountTables.js";
import { fixtures } from "../catalogue/catalogueTables.js";
import { companies } from "../companies/companyTables.js";
import { MAX_NOTES_LENGTH, MAX_QUANTITY } from "../config/limits.js";
import { instant } from "../database/columns.js";
import { HISTORY_ACTIONS } from "./historySchemas.js";
import { REJECTION_CODES, WRITE_STATUSES } from "./writeSchemas.js";

const companyColumn = {
  companyId: uuid()
    .notNull()
    .references(() => companies.id, { onDelete: "cascade" }),
};

export const locations = pgTable(
  "locations",
  {
    id: uuid().primaryKey(),
    ...companyColumn,
    name: text().notNull(),
    deleted: boolean().notNull(),
    mergedIntoId: uuid(),
    updatedAt: instant().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    unique("locations_company_id_id_unique").on(table.companyId, table.id),
    index("locations_revision_index").on(table.companyId, table.revision),
  ],
);
export type LocationRow = typeof locations.$inferSelect;

export const inventoryItems = pgTable(
  "inventory_items",
  {
    id: uuid().notNull(),
    ...companyColumn,
    fixtureId: uuid()
      .notNull()
      .references(() => fixtures.id),
    locationId: uuid().notNull(),
    quantity: integer().notNull(),
    notes: text().notNull(),
    deleted: boolean().notNull(),
    operationId: uuid().notNull(),
    updatedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    updatedAt: instant().notNull(),
    /** The time of the last write that stated the quantity outright, which a move does not. */
    countedAt: instant(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ name: "inventory_items_pk", columns: [table.locationId, table.fixtureId] }),
    foreignKey({
      name: "inventory_items_location_fk",
      columns: [table.companyId, table.locationId],
      foreignColumns: [locations.companyId, locations.id],
    }).onDelete("cascade"),
    index("inventory_items_revision_index").on(table.companyId, table.revision),
    index("inventory_items_updated_by_index").on(table.updatedBy),
    check("quantity_range", sql`${table.quantity} between 0 and ${sql.raw(String(MAX_QUANTITY))}`),
    check("notes_length", sql`length(${table.notes}) <= ${sql.raw(String(MAX_NOTES_LENGTH))}`),
  ],
);
export type ItemRow = typeof inventoryItems.$inferSelect;

/** One entry for each row or location that a write changed or lost against. */
export const inventoryHistory = pgTable(
  "inventory_history",
  {
    ...companyColumn,
    revision: bigint({ mode: "number" }).notNull(),
    operationId: uuid().notNull(),
    action: text({ enum: HISTORY_ACTIONS }).notNull(),
    lost: boolean().notNull(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    fixtureId: uuid().references(() => fixtures.id),
    locationId: uuid().notNull(),
    locationName: text().notNull(),
    otherLocationName: text(),
    oldQuantity: integer(),
    newQuantity: integer(),
    movedQuantity: integer(),
    oldNotes: text().notNull(),
    newNotes: text().notNull(),
    /** Set only for a conflict: when, and by whom, the old values had been written. */
    conflictUpdatedAt: instant(),
    conflictUserId: uuid().references(() => users.id, { onDelete: "set null" }),
    updatedAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: "inventory_history_pk", columns: [table.companyId, table.revision] }),
    index("inventory_history_operation_index").on(table.operationId),
    index("inventory_history_fixture_index").on(table.companyId, table.fixtureId, table.revision),
    index("inventory_history_user_index").on(table.userId),
    index("inventory_history_conflict_index")
      .on(table.conflictUserId, table.companyId, table.revision)
      .where(sql`${table.conflictUserId} is not null`),
  ],
);
export type HistoryRow = typeof inventoryHistory.$inferSelect;

/** The first outcome of every write, which a replay gets again. */
export const inventoryOperations = pgTable(
  "inventory_operations",
  {
    ...companyColumn,
    operationId: uuid().notNull(),
    status: text({ enum: WRITE_STATUSES }).notNull(),
    code: text({ enum: REJECTION_CODES }),
  },
  (table) => [primaryKey({ name: "inventory_operations_pk", columns: [table.companyId, table.operationId] })],
);
export type OperationRow = typeof inventoryOperations.$inferSelect;
