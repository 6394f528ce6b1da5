import { and, eq, or } from "drizzle-orm";
import { fixtures } from "../../catalogue/catalogueTables.js";
import type { LockedCompany } from "../../companies/CompanyAccess.js";
import { companies } from "../../companies/companyTables.js";
import { isAnyOf, unnestRows } from "../../database/bulkQueries.js";
import type { Transaction } from "../../database/Database.js";
import { replaceColumns } from "../../database/upsert.js";
import {
  inventoryHistory,
  inventoryItems,
  inventoryOperations,
  type LocationRow,
  locations,
} from "../inventoryTables.js";
import type { InventoryWrite } from "../writeSchemas.js";
import { ChangeSet } from "./ChangeSet.js";
import { selectRelocations } from "./relocations.js";

/** What a batch names. Only that is read, so its cost does not grow with the inventory. */
export interface BatchScope {
  readonly operationIds: readonly string[];
  readonly fixtureIds: readonly string[];
  readonly locationIds: readonly string[];
  /** Locations whose every row the batch may move. */
  readonly deletedLocationIds: readonly string[];
  /** Names are compared across all of the company's locations. */
  readonly needsAllLocations: boolean;
}

function listLocationIds(write: InventoryWrite): string[] {
  if (write.type === "move") return [write.fromLocationId, write.toLocationId];
  return [write.locationId];
}

export function getBatchScope(writes: readonly InventoryWrite[]): BatchScope {
  return {
    operationIds: writes.map((write) => write.operationId),
    fixtureIds: writes.flatMap((write) => ("fixtureId" in write ? write.fixtureId : [])),
    locationIds: writes.flatMap(listLocationIds),
    deletedLocationIds: writes.flatMap((write) => (write.type === "delete_location" ? write.locationId : [])),
    needsAllLocations: writes.some((write) => !("fixtureId" in write)),
  };
}

/** The result includes named locations of other companies. */
async function selectLocations(
  transaction: Transaction,
  companyId: string,
  scope: BatchScope,
): Promise<LocationRow[]> {
  const isNamed = isAnyOf(locations.id, scope.locationIds);
  if (!scope.needsAllLocations) {
    const namedLocations = await transaction.select().from(locations).where(isNamed);
    // A deleted location may resolve to any other.
    if (namedLocations.every((location) => !location.deleted)) return namedLocations;
  }
  return transaction
    .select()
    .from(locations)
    .where(or(isNamed, eq(locations.companyId, companyId)));
}

async function selectFixtureIds(transaction: Transaction, scope: BatchScope): Promise<Set<string>> {
  const namedFixtures = transaction
    .select({ id: fixtures.id })
    .from(fixtures)
    .where(isAnyOf(fixtures.id, scope.fixtureIds));
  const movedFixtures = transaction
    .select({ id: inventoryItems.fixtureId })
    .from(inventoryItems)
    .where(isAnyOf(inventoryItems.locationId, scope.deletedLocationIds));
  const rows = await namedFixtures.union(movedFixtures);
  return new Set(rows.map(({ id }) => id));
}

export async function loadChangeSet(
  transaction: Transaction,
  company: LockedCompany,
  userId: string,
  scope: BatchScope,
): Promise<ChangeSet> {
  const companyId = company.id;
  const locationRows = await selectLocations(transaction, companyId, scope);
  const ownLocations = locationRows.filter((location) => location.companyId === companyId);
  const foreignLocations = locationRows.filter((location) => location.companyId !== companyId);
  const fixtureIds = await selectFixtureIds(transaction, scope);
  const ownLocationIds = ownLocations.map(({ id }) => id);
  const items = await transaction
    .select()
    .from(inventoryItems)
    .where(
      and(isAnyOf(inventoryItems.locationId, ownLocationIds), isAnyOf(inventoryItems.fixtureId, fixtureIds)),
    );
  const relocations = await selectRelocations(transaction, companyId, items);
  const missingIds = relocations
    .map(({ locationId }) => locationId)
    .filter((id) => !ownLocationIds.includes(id));
  if (missingIds.length > 0) {
    return loadChangeSet(transaction, company, userId, {
      ...scope,
      locationIds: [...scope.locationIds, ...missingIds],
    });
  }
  const operations = await transaction
    .select()
    .from(inventoryOperations)
    .where(
      and(
        eq(inventoryOperations.companyId, companyId),
        isAnyOf(inventoryOperations.operationId, scope.operationIds),
      ),
    );
  const stored = {
    companyId,
    revision: company.inventoryRevision,
    items,
    locations: ownLocations,
    operations,
    relocations,
    fixtureIds,
    foreignLocationIds: new Set(foreignLocations.map(({ id }) => id)),
  };
  return new ChangeSet(stored, userId, new Date());
}

export async function saveChangeSet(transaction: Transaction, changes: ChangeSet): Promise<void> {
  const { changedLocations, changedItems, history, newOperations } = changes;
  if (changedLocations.length > 0) {
    await transaction
      .insert(locations)
      .select(unnestRows(locations, changedLocations))
      .onConflictDoUpdate({
        target: [locations.companyId, locations.id],
        set: replaceColumns(locations),
      });
  }
  if (changedItems.length > 0) {
    await transaction
      .insert(inventoryItems)
      .select(unnestRows(inventoryItems, changedItems))
      .onConflictDoUpdate({
        target: [inventoryItems.locationId, inventoryItems.fixtureId],
        set: replaceColumns(inventoryItems),
      });
  }
  await transaction.insert(inventoryHistory).select(unnestRows(inventoryHistory, history));
  await transaction.insert(inventoryOperations).select(unnestRows(inventoryOperations, newOperations));
  await transaction
    .update(companies)
    .set({ inventoryRevision: changes.revision })
    .where(eq(companies.id, changes.stored.companyId));
}
