import { Injectable } from "@nestjs/common";
import { and, between, eq, gt, lt, not, sql } from "drizzle-orm";
import { type CompanyActor, createNotAMemberError } from "../companies/CompanyAccess.js";
import { companies } from "../companies/companyTables.js";
import { Database, READ_ONLY_SNAPSHOT, type Transaction } from "../database/Database.js";
import type { HistoryPage, HistoryQuery } from "./historySchemas.js";
import { formatCursor, type InventoryCursor, parseCursor } from "./inventoryCursor.js";
import { selectConflicts, selectHistory, selectItems, selectLocations } from "./inventoryQueries.js";
import type { InventoryConflict, InventoryPage, Location } from "./inventorySchemas.js";
import { inventoryHistory, inventoryItems, locations } from "./inventoryTables.js";

export const INVENTORY_PAGE_SIZE = 1_000;

/** The actor's values that someone else replaced without having seen them. */
async function selectOverwrittenValues(
  transaction: Transaction,
  { companyId, userId }: CompanyActor,
  start: Pick<InventoryCursor, "conflictRevision">,
  endRevision: number,
): Promise<InventoryConflict[]> {
  const filter = and(
    eq(inventoryHistory.conflictUserId, userId),
    sql`${inventoryHistory.userId} is distinct from ${userId}`,
    not(inventoryHistory.lost),
    between(inventoryHistory.revision, start.conflictRevision + 1, endRevision),
  );
  const conflicts = await selectConflicts(transaction, companyId, filter);
  return conflicts.map((conflict) => ({ ...conflict, type: "overwritten" }));
}

/** Resolves to 0 for a revision without a history entry, such as revision 0. */
async function selectRevisionTime(
  transaction: Transaction,
  companyId: string,
  revision: number,
): Promise<number> {
  const [entry] = await transaction
    .select({ receivedAt: inventoryHistory.receivedAt })
    .from(inventoryHistory)
    .where(and(eq(inventoryHistory.companyId, companyId), eq(inventoryHistory.revision, revision)));
  return entry?.receivedAt.getTime() ?? 0;
}

/**
 * Revisions are assigned under the company's lock, so they commit in order, and a snapshot that
 * holds one revision holds all earlier ones. That is why the cursor loses no update.
 */
async function selectPage(
  transaction: Transaction,
  actor: CompanyActor,
  since?: string,
): Promise<InventoryPage> {
  const { companyId } = actor;
  const [company] = await transaction.select().from(companies).where(eq(companies.id, companyId));
  if (!company) throw createNotAMemberError();
  const latestRevision = company.inventoryRevision;

  const cursor = since === undefined ? undefined : parseCursor(since);
  const reset =
    cursor !== undefined &&
    (cursor.conflictRevision > latestRevision ||
      cursor.revisionTime !== (await selectRevisionTime(transaction, companyId, cursor.conflictRevision)));
  const start = cursor && !reset ? cursor : { revision: 0, conflictRevision: latestRevision };

  const isChanged = gt(inventoryItems.revision, start.revision);
  const items = await selectItems(transaction, companyId, isChanged, INVENTORY_PAGE_SIZE);
  const endRevision = items[INVENTORY_PAGE_SIZE - 1]?.revision ?? latestRevision;
  const conflictRevision = Math.max(start.conflictRevision, endRevision);
  const revisionTime = await selectRevisionTime(transaction, companyId, conflictRevision);
  return {
    items,
    locations: await selectLocations(transaction, companyId, gt(locations.revision, start.revision)),
    conflicts: await selectOverwrittenValues(transaction, actor, start, endRevision),
    cursor: formatCursor({ revision: endRevision, conflictRevision, revisionTime }),
    hasMore: endRevision < latestRevision,
    reset,
  };
}

@Injectable()
export class InventoryReadService {
  constructor(private readonly database: Database) {}

  getChanges(actor: CompanyActor, since?: string): Promise<InventoryPage> {
    return this.database.transaction(
      (transaction) => selectPage(transaction, actor, since),
      READ_ONLY_SNAPSHOT,
    );
  }

  listLocations(companyId: string): Promise<Location[]> {
    return selectLocations(this.database, companyId, not(locations.deleted));
  }

  async getHistory(
    companyId: string,
    { before, limit, fixtureId, locationId }: HistoryQuery,
  ): Promise<HistoryPage> {
    const filter = and(
      before ? lt(inventoryHistory.revision, before) : undefined,
      fixtureId ? eq(inventoryHistory.fixtureId, fixtureId) : undefined,
      locationId ? eq(inventoryHistory.locationId, locationId) : undefined,
    );
    const rows = await selectHistory(this.database, companyId, filter, limit + 1);
    const entries = rows.slice(0, limit);
    return { entries, nextCursor: rows.length > limit ? (entries.at(-1)?.revision ?? null) : null };
  }
}
