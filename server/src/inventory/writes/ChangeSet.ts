import type { HistoryAction } from "../historySchemas.js";
import type { HistoryRow, ItemRow, LocationRow, OperationRow } from "../inventoryTables.js";
import type { WriteOutcome } from "../writeSchemas.js";

/** The history entry of units that arrived at `locationId` because their own location was deleted. */
export type Relocation = Pick<HistoryRow, "operationId" | "fixtureId" | "locationId" | "movedQuantity">;

/** The part of a company's inventory that a batch can touch, read under the company's lock. */
export interface StoredInventory {
  readonly companyId: string;
  readonly revision: number;
  readonly items: readonly ItemRow[];
  readonly locations: readonly LocationRow[];
  readonly operations: readonly OperationRow[];
  readonly relocations: readonly Relocation[];
  /** The batch's fixture IDs that exist in the catalogue. */
  readonly fixtureIds: ReadonlySet<string>;
  /** The batch's location IDs that belong to other companies. */
  readonly foreignLocationIds: ReadonlySet<string>;
}

/** Identifies a write. `updatedAt` is already clamped to the server's clock. */
export interface Stamp {
  readonly operationId: string;
  readonly updatedAt: Date;
}

export interface RowValue {
  readonly quantity: number;
  readonly notes: string;
}

export interface RowChange {
  readonly action: HistoryAction;
  readonly fixtureId: string;
  readonly location: LocationRow;
  /** Null deletes the row. */
  readonly value: RowValue | null;
  readonly isConflict?: boolean;
  readonly move?: { readonly quantity: number; readonly otherLocationName: string };
}

type HistoryDetails = Pick<HistoryRow, "action" | "locationId" | "locationName"> & Partial<HistoryRow>;
type LocationState = Pick<LocationRow, "id" | "name" | "deleted" | "mergedIntoId">;

export function getRowValue(item: ItemRow | undefined): RowValue | null {
  return item && !item.deleted ? item : null;
}

export function areValuesEqual(
  left: RowValue | null | undefined,
  right: RowValue | null | undefined,
): boolean {
  return left?.quantity === right?.quantity && left?.notes === right?.notes;
}

/** Location names that differ only in letter case or spacing are the same name. */
export function normaliseLocationName(name: string): string {
  return name.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();
}

export function formatRowKey(fixtureId: string, locationId: string): string {
  return `${fixtureId}/${locationId}`;
}

function getLaterTime(time: Date, otherTime: Date | undefined): Date {
  return otherTime && otherTime > time ? otherTime : time;
}

/**
 * Holds a batch's changes in memory, so that a batch of any size costs the same few queries.
 * Every change adds a history entry and takes that entry's revision.
 */
export class ChangeSet {
  readonly history: HistoryRow[] = [];
  readonly newOperations: OperationRow[] = [];
  private readonly items: Map<string, ItemRow>;
  private readonly locations: Map<string, LocationRow>;
  private readonly liveLocationsByName: Map<string, LocationRow>;
  private readonly outcomes: Map<string, WriteOutcome>;

  constructor(
    readonly stored: StoredInventory,
    readonly userId: string,
    readonly receivedAt: Date,
  ) {
    const liveLocations = stored.locations.filter((location) => !location.deleted);
    this.items = new Map(stored.items.map((item) => [formatRowKey(item.fixtureId, item.locationId), item]));
    this.locations = new Map(stored.locations.map((location) => [location.id, location]));
    this.liveLocationsByName = new Map(liveLocations.map((row) => [normaliseLocationName(row.name), row]));
    this.outcomes = new Map(
      stored.operations.map(({ operationId, status, code }) => [operationId, { status, code }]),
    );
  }

  get revision(): number {
    return this.stored.revision + this.history.length;
  }

  get changedItems(): ItemRow[] {
    return [...this.items.values()].filter((item) => item.revision > this.stored.revision);
  }

  get changedLocations(): LocationRow[] {
    return [...this.locations.values()].filter((location) => location.revision > this.stored.revision);
  }

  getOutcome(operationId: string): WriteOutcome | undefined {
    return this.outcomes.get(operationId);
  }

  getItem(fixtureId: string, locationId: string): ItemRow | undefined {
    return this.items.get(formatRowKey(fixtureId, locationId));
  }

  listLiveItems(locationId: string): ItemRow[] {
    return [...this.items.values()].filter((item) => item.locationId === locationId && !item.deleted);
  }

  getLocation(locationId: string): LocationRow | undefined {
    return this.locations.get(locationId);
  }

  findLiveLocation(name: string): LocationRow | undefined {
    return this.liveLocationsByName.get(normaliseLocationName(name));
  }

  recordOutcome(operationId: string, outcome: WriteOutcome): void {
    this.outcomes.set(operationId, outcome);
    this.newOperations.push({ companyId: this.stored.companyId, operationId, ...outcome });
  }

  applyRowChange(stamp: Stamp, change: RowChange): void {
    const { fixtureId, location, value } = change;
    const previous = this.getItem(fixtureId, location.id);
    // A row's time never goes back, or a write older than its present value could win.
    const updatedAt = getLaterTime(stamp.updatedAt, previous?.updatedAt);
    this.addRowEntry(stamp, change, false);
    this.items.set(formatRowKey(fixtureId, location.id), {
      id: previous?.id ?? crypto.randomUUID(),
      companyId: this.stored.companyId,
      fixtureId,
      locationId: location.id,
      quantity: value?.quantity ?? 0,
      notes: value?.notes ?? "",
      deleted: value === null,
      operationId: stamp.operationId,
      updatedBy: this.userId,
      updatedAt,
      countedAt: change.move ? (previous?.countedAt ?? null) : updatedAt,
      revision: this.revision,
    });
  }

  recordLostRowChange(stamp: Stamp, change: RowChange): void {
    this.addRowEntry(stamp, change, true);
  }

  applyLocationChange(stamp: Stamp, action: HistoryAction, state: LocationState): LocationRow {
    const previous = this.locations.get(state.id);
    const otherLocationName = action === "rename_location" ? previous?.name : undefined;
    this.addEntry(stamp, { action, locationId: state.id, locationName: state.name, otherLocationName });
    const location = {
      ...state,
      companyId: this.stored.companyId,
      updatedAt: getLaterTime(stamp.updatedAt, previous?.updatedAt),
      revision: this.revision,
    };
    this.locations.set(location.id, location);
    if (previous && !previous.deleted) this.liveLocationsByName.delete(normaliseLocationName(previous.name));
    if (!location.deleted) this.liveLocationsByName.set(normaliseLocationName(location.name), location);
    return location;
  }

  recordLostRename(stamp: Stamp, location: LocationRow, name: string): void {
    this.addEntry(stamp, {
      action: "rename_location",
      lost: true,
      locationId: location.id,
      locationName: name,
      otherLocationName: location.name,
    });
  }

  private addRowEntry(stamp: Stamp, change: RowChange, lost: boolean): void {
    const previous = this.getItem(change.fixtureId, change.location.id);
    const conflicting = change.isConflict ? previous : undefined;
    this.addEntry(stamp, {
      action: change.action,
      lost,
      fixtureId: change.fixtureId,
      locationId: change.location.id,
      locationName: change.location.name,
      otherLocationName: change.move?.otherLocationName,
      oldQuantity: getRowValue(previous)?.quantity,
      newQuantity: change.value?.quantity,
      movedQuantity: change.move?.quantity,
      oldNotes: previous?.notes,
      newNotes: change.value?.notes,
      conflictUpdatedAt: conflicting?.updatedAt,
      conflictUserId: conflicting?.updatedBy,
    });
  }

  private addEntry(stamp: Stamp, details: HistoryDetails): void {
    this.history.push({
      companyId: this.stored.companyId,
      revision: this.revision + 1,
      operationId: stamp.operationId,
      action: details.action,
      lost: details.lost ?? false,
      userId: this.userId,
      fixtureId: details.fixtureId ?? null,
      locationId: details.locationId,
      locationName: details.locationName,
      otherLocationName: details.otherLocationName ?? null,
      oldQuantity: details.oldQuantity ?? null,
      newQuantity: details.newQuantity ?? null,
      movedQuantity: details.movedQuantity ?? null,
      oldNotes: details.oldNotes ?? "",
      newNotes: details.newNotes ?? "",
      conflictUpdatedAt: details.conflictUpdatedAt ?? null,
      conflictUserId: details.conflictUserId ?? null,
      updatedAt: stamp.updatedAt,
      receivedAt: this.receivedAt,
    });
  }
}
