import type { PendingEdit } from "./edits";
import {
  getRowKey,
  type InventoryRow,
  type ServerChanges,
  type ServerLocation,
  type ServerRow,
} from "./inventory";
import { InventoryView } from "./InventoryView";
import { PendingValues } from "./PendingValues";

/** Above this many rows in one change, the view sorts again instead of inserting each. */
const BULK_ROW_COUNT = 200;

function toInventoryRow(key: string, row: ServerRow): InventoryRow {
  const { fixture, locationId, quantity, notes, operationId, updatedAt, updatedByName } = row;
  const lastUpdate = { updatedAt, updatedByName };
  return { key, fixture, locationId, quantity, notes, operationId, pendingSync: false, lastUpdate };
}

/** One company's server rows with this device's pending edits laid over them. `view` is the result. */
export class LayeredInventory {
  readonly view = new InventoryView();
  private readonly serverRowsByKey = new Map<string, ServerRow>();
  private readonly serverLocationsById = new Map<string, ServerLocation>();
  private readonly editsByOperationId = new Map<string, PendingEdit>();
  /** Null is a pending deletion. */
  private readonly pendingRows = new PendingValues<InventoryRow | null>();
  private readonly pendingLocations = new PendingValues<NonNullable<PendingEdit["locationEffect"]>>();

  getServerRowCount(): number {
    return this.serverRowsByKey.size;
  }

  getServerData(): ServerChanges {
    return { rows: [...this.serverRowsByKey.values()], locations: [...this.serverLocationsById.values()] };
  }

  applyServerChanges({ rows, locations }: ServerChanges): void {
    const hasMerge = locations.some(({ mergedIntoId }) => mergedIntoId !== null);
    if (hasMerge) this.reapplyEdits(() => this.setServerLocations(locations));
    else this.setServerLocations(locations);
    if (rows.length > BULK_ROW_COUNT) this.view.invalidateOrder();
    for (const row of rows) {
      const key = getRowKey(row.locationId, row.fixture.id);
      if (row.deleted) this.serverRowsByKey.delete(key);
      else this.serverRowsByKey.set(key, row);
      this.refreshRow(key);
    }
  }

  clearServerData(): void {
    const { rows, locations } = this.getServerData();
    this.applyServerChanges({ rows: rows.map((row) => ({ ...row, deleted: true })), locations: [] });
    this.reapplyEdits(() => this.serverLocationsById.clear());
    for (const { id } of locations) this.refreshLocation(id);
  }

  addEdit(edit: PendingEdit): void {
    const { operationId, rowEffects, locationEffect } = edit;
    this.editsByOperationId.set(operationId, edit);
    if (rowEffects.length > BULK_ROW_COUNT) this.view.invalidateOrder();
    for (const effect of rowEffects) {
      const { fixture, after } = effect;
      const locationId = this.resolveLocationId(effect.locationId);
      const key = getRowKey(locationId, fixture.id);
      const row = after && {
        ...after,
        key,
        fixture,
        locationId,
        operationId,
        pendingSync: true,
        lastUpdate: null,
      };
      this.pendingRows.add(key, operationId, row);
      this.refreshRow(key);
    }
    if (!locationEffect) return;
    this.pendingLocations.add(locationEffect.id, operationId, locationEffect);
    this.refreshLocation(locationEffect.id);
  }

  removeEdit({ operationId, rowEffects, locationEffect }: PendingEdit): void {
    this.editsByOperationId.delete(operationId);
    for (const { locationId, fixture } of rowEffects) {
      const key = getRowKey(this.resolveLocationId(locationId), fixture.id);
      this.pendingRows.remove(key, operationId);
      this.refreshRow(key);
    }
    if (!locationEffect) return;
    this.pendingLocations.remove(locationEffect.id, operationId);
    this.refreshLocation(locationEffect.id);
  }

  private resolveLocationId(locationId: string): string {
    return this.serverLocationsById.get(locationId)?.mergedIntoId ?? locationId;
  }

  /** Pending rows are keyed by their resolved location, so they are taken out while that mapping changes. */
  private reapplyEdits(changeLocations: () => void): void {
    const edits = [...this.editsByOperationId.values()];
    for (const edit of edits) this.removeEdit(edit);
    changeLocations();
    for (const edit of edits) this.addEdit(edit);
  }

  private setServerLocations(locations: readonly ServerLocation[]): void {
    for (const location of locations) {
      this.serverLocationsById.set(location.id, location);
      this.refreshLocation(location.id);
    }
  }

  private refreshRow(key: string): void {
    const pendingRow = this.pendingRows.getLatest(key);
    const serverRow = this.serverRowsByKey.get(key);
    const row = pendingRow === undefined ? serverRow && toInventoryRow(key, serverRow) : pendingRow;
    this.view.setRow(key, row ?? undefined);
  }

  private refreshLocation(id: string): void {
    const pending = this.resolveLocationId(id) === id ? this.pendingLocations.getLatest(id) : undefined;
    const location = pending ?? this.serverLocationsById.get(id);
    this.view.setLocation(
      id,
      location && { id, name: location.name, deleted: location.deleted, pendingSync: pending !== undefined },
    );
  }
}
