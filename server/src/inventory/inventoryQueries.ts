import { and, desc, eq, isNotNull, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "../accounts/accountTables.js";
import { fixtures } from "../catalogue/catalogueTables.js";
import type { QueryRunner } from "../database/Database.js";
import type { HistoryEntry } from "./historySchemas.js";
import type {
  ConflictValue,
  InventoryConflict,
  InventoryFixture,
  InventoryItem,
  Location,
} from "./inventorySchemas.js";
import { type HistoryRow, inventoryHistory, inventoryItems, locations } from "./inventoryTables.js";

const FIXTURE_COLUMNS = {
  id: fixtures.id,
  name: fixtures.name,
  brandName: fixtures.brandName,
  bodyShape: fixtures.bodyShape,
  footprints: fixtures.footprints,
  listed: sql<boolean>`not ${fixtures.deleted}`,
};

export function selectFixtures(runner: QueryRunner, filter: SQL): Promise<InventoryFixture[]> {
  return runner.select(FIXTURE_COLUMNS).from(fixtures).where(filter);
}

/** In order of revision. */
export async function selectItems(
  runner: QueryRunner,
  companyId: string,
  filter: SQL,
  limit?: number,
): Promise<InventoryItem[]> {
  const query = runner
    .select({
      id: inventoryItems.id,
      fixtureId: inventoryItems.fixtureId,
      locationId: inventoryItems.locationId,
      fixture: FIXTURE_COLUMNS,
      quantity: inventoryItems.quantity,
      notes: inventoryItems.notes,
      deleted: inventoryItems.deleted,
      operationId: inventoryItems.operationId,
      revision: inventoryItems.revision,
      updatedAt: inventoryItems.updatedAt,
      updatedBy: inventoryItems.updatedBy,
      updatedByName: users.displayName,
    })
    .from(inventoryItems)
    .innerJoin(fixtures, eq(fixtures.id, inventoryItems.fixtureId))
    .leftJoin(users, eq(users.id, inventoryItems.updatedBy))
    .where(and(eq(inventoryItems.companyId, companyId), filter))
    .orderBy(inventoryItems.revision);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

export function selectLocations(runner: QueryRunner, companyId: string, filter: SQL): Promise<Location[]> {
  const { id, name, deleted, mergedIntoId, revision } = locations;
  return runner
    .select({ id, name, deleted, mergedIntoId, revision })
    .from(locations)
    .where(and(eq(locations.companyId, companyId), filter))
    .orderBy(name, id);
}

/** Matches the rows that the history entries matching `historyFilter` concern. */
export function matchTouchedItems(historyFilter: SQL): SQL {
  return sql`(${inventoryItems.locationId}, ${inventoryItems.fixtureId}) in (
    select location_id, fixture_id from ${inventoryHistory} where ${historyFilter})`;
}

/** Matches the locations that those entries concern, and the locations that they were merged into. */
export function matchTouchedLocations(historyFilter: SQL): SQL {
  return sql`${locations.id} = any(array(
    select unnest(array[touched.id, touched.merged_into_id]) from ${locations} touched
    where touched.id in (select location_id from ${inventoryHistory} where ${historyFilter})))`;
}

/** Newest first. */
export async function selectHistory(
  runner: QueryRunner,
  companyId: string,
  filter: SQL | undefined,
  limit: number,
): Promise<HistoryEntry[]> {
  const rows = await runner
    .select({ entry: inventoryHistory, fixture: FIXTURE_COLUMNS, userName: users.displayName })
    .from(inventoryHistory)
    .leftJoin(fixtures, eq(fixtures.id, inventoryHistory.fixtureId))
    .leftJoin(users, eq(users.id, inventoryHistory.userId))
    .where(and(eq(inventoryHistory.companyId, companyId), filter))
    .orderBy(desc(inventoryHistory.revision))
    .limit(limit);
  return rows.map(({ entry, fixture, userName }) => ({
    revision: entry.revision,
    operationId: entry.operationId,
    action: entry.action,
    lost: entry.lost,
    userId: entry.userId,
    userName,
    fixture: entry.fixtureId === null ? null : fixture,
    locationId: entry.locationId,
    locationName: entry.locationName,
    otherLocationName: entry.otherLocationName,
    oldQuantity: entry.oldQuantity,
    newQuantity: entry.newQuantity,
    movedQuantity: entry.movedQuantity,
    oldNotes: entry.oldNotes,
    newNotes: entry.newNotes,
    updatedAt: entry.updatedAt.toISOString(),
    receivedAt: entry.receivedAt.toISOString(),
  }));
}

function getConflictType({ lost, movedQuantity }: HistoryRow): InventoryConflict["type"] {
  if (!lost) return "overwrote";
  return movedQuantity === null ? "lost" : "move_lost";
}

/** Describes each conflict from the side of the write that arrived second. */
export async function selectConflicts(
  runner: QueryRunner,
  companyId: string,
  filter: SQL | undefined,
): Promise<InventoryConflict[]> {
  const conflictUsers = alias(users, "conflict_users");
  const rows = await runner
    .select({
      entry: inventoryHistory,
      fixture: FIXTURE_COLUMNS,
      userName: users.displayName,
      conflictUserName: conflictUsers.displayName,
    })
    .from(inventoryHistory)
    .innerJoin(fixtures, eq(fixtures.id, inventoryHistory.fixtureId))
    .leftJoin(users, eq(users.id, inventoryHistory.userId))
    .leftJoin(conflictUsers, eq(conflictUsers.id, inventoryHistory.conflictUserId))
    .where(
      and(eq(inventoryHistory.companyId, companyId), isNotNull(inventoryHistory.conflictUpdatedAt), filter),
    )
    .orderBy(inventoryHistory.revision);
  return rows.map(({ entry, fixture, userName, conflictUserName }) => {
    const stored: ConflictValue = {
      quantity: entry.oldQuantity,
      notes: entry.oldNotes,
      userId: entry.conflictUserId,
      userName: conflictUserName,
      updatedAt: (entry.conflictUpdatedAt ?? entry.receivedAt).toISOString(),
    };
    const incoming: ConflictValue = {
      quantity: entry.movedQuantity ?? entry.newQuantity,
      notes: entry.newNotes,
      userId: entry.userId,
      userName,
      updatedAt: entry.updatedAt.toISOString(),
    };
    return {
      id: entry.operationId,
      type: getConflictType(entry),
      fixture,
      locationId: entry.locationId,
      locationName: entry.locationName,
      winner: entry.lost ? stored : incoming,
      loser: entry.lost ? incoming : stored,
    };
  });
}
