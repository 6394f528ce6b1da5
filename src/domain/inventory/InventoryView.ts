import { groupBy } from "../groupBy";
import { sortByKey } from "../sortByKey";
import { createListEntry, getSortKey, insertEntry, type ListEntry, type LocationGroup } from "./grouping";
import { getRowKey, type InventoryRow, type StockLocation, sumQuantities } from "./inventory";

export interface StockTotals {
  readonly unitCount: number;
  readonly rowCount: number;
}

type KnownLocation = StockLocation & { readonly deleted: boolean };

const NO_TOTALS: StockTotals = { unitCount: 0, rowCount: 0 };
const NO_ROWS: readonly InventoryRow[] = [];

function addRowToTotals(totals: StockTotals, row: InventoryRow | undefined, sign: 1 | -1): StockTotals {
  if (!row) return totals;
  return { unitCount: totals.unitCount + sign * row.quantity, rowCount: totals.rowCount + sign };
}

/**
 * The inventory as the user sees it, indexed so that a change of quantity costs the same at any size.
 * Every `get` method returns the same object until its content changes.
 */
export class InventoryView {
  private readonly rowsByKey = new Map<string, InventoryRow>();
  private readonly rowsByFixtureId = new Map<string, readonly InventoryRow[]>();
  private readonly locationsById = new Map<string, KnownLocation>();
  private readonly totalsByLocationId = new Map<string, StockTotals>();
  private totals = NO_TOTALS;
  /** Sorted on first use and kept in order from then on. */
  private entriesByLocationId: Map<string, readonly ListEntry[]> | null = null;
  private groups: readonly LocationGroup[] | null = null;
  private locations: readonly StockLocation[] | null = null;
  private ownedFixtureIds: ReadonlySet<string> | null = null;

  getRow(key: string): InventoryRow | undefined {
    return this.rowsByKey.get(key);
  }

  findRow(locationId: string, fixtureId: string): InventoryRow | undefined {
    return this.getRow(getRowKey(locationId, fixtureId));
  }

  getFixtureRows(fixtureId: string): readonly InventoryRow[] {
    return this.rowsByFixtureId.get(fixtureId) ?? NO_ROWS;
  }

  getOwnedQuantity(fixtureId: string): number {
    return sumQuantities(this.getFixtureRows(fixtureId));
  }

  /** The fixtures of which the company has at least one unit. */
  getOwnedFixtureIds(): ReadonlySet<string> {
    return (this.ownedFixtureIds ??= new Set(
      [...this.rowsByFixtureId.keys()].filter((fixtureId) => this.getOwnedQuantity(fixtureId) > 0),
    ));
  }

  getTotals(): StockTotals {
    return this.totals;
  }

  getLocationTotals(locationId: string): StockTotals {
    return this.totalsByLocationId.get(locationId) ?? NO_TOTALS;
  }

  /** A deleted location stays visible while it has rows: uploading them restores it. */
  getLocation(id: string): StockLocation | undefined {
    const location = this.locationsById.get(id);
    return location?.deleted && this.getLocationTotals(id).rowCount === 0 ? undefined : location;
  }

  /** In order of name. */
  getLocations(): readonly StockLocation[] {
    return (this.locations ??= sortByKey(
      [...this.locationsById.keys()].flatMap((id) => this.getLocation(id) ?? []),
      ({ name }) => getSortKey(name),
    ));
  }

  findLocationByName(name: string): StockLocation | undefined {
    return this.getLocations().find((location) => location.name.toLowerCase() === name.toLowerCase());
  }

  /** Unchanged by a change of quantity. */
  getGroups(): readonly LocationGroup[] {
    return (this.groups ??= this.getLocations().map((location) => ({
      location,
      entries: this.getEntries(location.id),
    })));
  }

  /** The units in `group`, which a search may have filtered. An unfiltered one uses its running total. */
  countGroupUnits({ location, entries }: LocationGroup): number {
    const { unitCount, rowCount } = this.getLocationTotals(location.id);
    if (entries.length === rowCount) return unitCount;
    return entries.reduce((sum, { key }) => sum + (this.getRow(key)?.quantity ?? 0), 0);
  }

  /** In order of brand and name. */
  listLocationRows(locationId: string): InventoryRow[] {
    return this.getEntries(locationId).flatMap(({ key }) => this.getRow(key) ?? []);
  }

  setLocation(id: string, location: KnownLocation | undefined): void {
    if (JSON.stringify(location) === JSON.stringify(this.locationsById.get(id))) return;
    if (location) this.locationsById.set(id, location);
    else this.locationsById.delete(id);
    this.locations = null;
    this.groups = null;
  }

  setRow(key: string, row: InventoryRow | undefined): void {
    const previous = this.rowsByKey.get(key);
    const identity = row ?? previous;
    if (!identity) return;
    if (row) this.rowsByKey.set(key, row);
    else this.rowsByKey.delete(key);
    this.updateTotals(identity.locationId, previous, row);
    this.updateFixtureRows(identity.fixture.id, previous, row);
    this.updateEntries(identity, previous, row);
  }

  /** Drops the sorted order. Sorting again costs less than inserting many rows one by one. */
  invalidateOrder(): void {
    this.entriesByLocationId = null;
    this.groups = null;
  }

  private getEntries(locationId: string): readonly ListEntry[] {
    this.entriesByLocationId ??= groupBy(
      sortByKey([...this.rowsByKey.values()].map(createListEntry), ({ sortKey }) => sortKey),
      (entry) => entry.locationId,
    );
    return this.entriesByLocationId.get(locationId) ?? [];
  }

  private updateTotals(locationId: string, previous?: InventoryRow, row?: InventoryRow): void {
    const replaceRow = (totals: StockTotals): StockTotals =>
      addRowToTotals(addRowToTotals(totals, previous, -1), row, 1);
    const wasVisible = this.getLocation(locationId) !== undefined;
    this.totals = replaceRow(this.totals);
    this.totalsByLocationId.set(locationId, replaceRow(this.getLocationTotals(locationId)));
    if (wasVisible !== (this.getLocation(locationId) !== undefined)) this.locations = null;
  }

  private updateFixtureRows(fixtureId: string, previous?: InventoryRow, row?: InventoryRow): void {
    const rows = this.getFixtureRows(fixtureId).filter((other) => other !== previous);
    if (row) rows.push(row);
    this.rowsByFixtureId.set(fixtureId, rows);
    if (this.ownedFixtureIds?.has(fixtureId) !== sumQuantities(rows) > 0) this.ownedFixtureIds = null;
  }

  private updateEntries(
    { key, locationId }: InventoryRow,
    previous?: InventoryRow,
    row?: InventoryRow,
  ): void {
    const hasSameText =
      previous?.notes === row?.notes &&
      previous?.fixture.name === row?.fixture.name &&
      previous?.fixture.brandName === row?.fixture.brandName;
    if (hasSameText || this.entriesByLocationId === null) return;
    const entries = this.getEntries(locationId).filter((entry) => entry.key !== key);
    if (row) insertEntry(entries, createListEntry(row));
    this.entriesByLocationId.set(locationId, entries);
    this.groups = null;
  }
}
