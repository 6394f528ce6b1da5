import { HttpStatus, Injectable } from "@nestjs/common";
import { and, count, eq } from "drizzle-orm";
import type { CompanyActor } from "../companies/CompanyAccess.js";
import { MAX_QUANTITY } from "../config/limits.js";
import { Database } from "../database/Database.js";
import { getSingleRow } from "../database/getSingleRow.js";
import { ApiError } from "../http/ApiError.js";
import { inventoryHistory, type LocationRow } from "../inventory/inventoryTables.js";
import { InventoryWriteService } from "../inventory/InventoryWriteService.js";
import {
  areValuesEqual,
  type ChangeSet,
  formatRowKey,
  getRowValue,
  normaliseLocationName,
  type Stamp,
} from "../inventory/writes/ChangeSet.js";
import { joinNotes } from "../inventory/writes/locationWrites.js";
import { APPLIED } from "../inventory/writes/outcomes.js";
import type { StockImport, StockImportResult, StockImportRow } from "./stockImportSchemas.js";

/** Adds up the rows for one fixture at one location, as an asset list has a row for each unit. */
function combineDuplicateRows(rows: readonly StockImportRow[]): StockImportRow[] {
  const groups = new Map<string, StockImportRow & { allNotes: string[] }>();
  for (const row of rows) {
    const key = formatRowKey(row.fixtureId, normaliseLocationName(row.locationName));
    const group = groups.get(key) ?? { ...row, quantity: 0, allNotes: [] };
    group.quantity += row.quantity;
    group.allNotes.push(row.notes);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ allNotes, ...row }) => ({ ...row, notes: joinNotes(allNotes) }));
}

function findOrCreateLocation(changes: ChangeSet, stamp: Stamp, name: string): LocationRow {
  const existing = changes.findLiveLocation(name);
  if (existing) return existing;
  const state = { id: crypto.randomUUID(), name, deleted: false, mergedIntoId: null };
  return changes.applyLocationChange(stamp, "create_location", state);
}

function importRow(changes: ChangeSet, stamp: Stamp, row: StockImportRow): void {
  const { fixtureId, locationName, quantity } = row;
  if (!changes.stored.fixtureIds.has(fixtureId)) {
    throw new ApiError(HttpStatus.BAD_REQUEST, "fixture_not_found", `fixtureId ${fixtureId} was not found.`);
  }
  if (quantity > MAX_QUANTITY) {
    const message = `The rows for one fixture and location exceed the limit of ${MAX_QUANTITY} in total.`;
    throw new ApiError(HttpStatus.BAD_REQUEST, "quantity_limit", message, { fixtureId, locationName });
  }
  const location = findOrCreateLocation(changes, stamp, locationName);
  const currentValue = getRowValue(changes.getItem(fixtureId, location.id));
  const value = { quantity, notes: row.notes || (currentValue?.notes ?? "") };
  if (!areValuesEqual(value, currentValue)) {
    changes.applyRowChange(stamp, { action: "import", fixtureId, location, value });
  }
}

@Injectable()
export class StockImportService {
  constructor(
    private readonly database: Database,
    private readonly inventory: InventoryWriteService,
  ) {}

  /** Sets the listed rows' quantities, all or none. Rows that the import does not list stay as they are. */
  async importStock(actor: CompanyActor, request: StockImport): Promise<StockImportResult> {
    const { operationId } = request;
    const rows = combineDuplicateRows(request.rows);
    const scope = {
      operationIds: [operationId],
      fixtureIds: [...new Set(rows.map((row) => row.fixtureId))],
      locationIds: [],
      deletedLocationIds: [],
      needsAllLocations: true,
    };
    await this.inventory.changeInventory(actor, scope, (changes) => {
      if (changes.getOutcome(operationId)) return;
      const stamp = { operationId, updatedAt: changes.receivedAt };
      for (const row of rows) importRow(changes, stamp, row);
      changes.recordOutcome(operationId, APPLIED);
    });
    return this.summariseImport(actor.companyId, operationId, rows.length);
  }

  /** Counts from the history, so that a replay gets the first delivery's summary. */
  private async summariseImport(
    companyId: string,
    operationId: string,
    rowCount: number,
  ): Promise<StockImportResult> {
    const { fixtureId, oldQuantity } = inventoryHistory;
    const counts = getSingleRow(
      await this.database
        .select({
          entryCount: count(),
          writtenRowCount: count(fixtureId),
          changedRowCount: count(oldQuantity),
        })
        .from(inventoryHistory)
        .where(and(eq(inventoryHistory.companyId, companyId), eq(inventoryHistory.operationId, operationId))),
    );
    return {
      addedRowCount: counts.writtenRowCount - counts.changedRowCount,
      changedRowCount: counts.changedRowCount,
      unchangedRowCount: rowCount - counts.writtenRowCount,
      addedLocationCount: counts.entryCount - counts.writtenRowCount,
    };
  }
}
