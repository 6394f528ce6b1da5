import { type InventoryFixture, MAX_QUANTITY, sumQuantities } from "../inventory/inventory";
import type { PreviewLocation, PreviewRow, StockPreview } from "./stockPreview";

/** Null while the user has not decided. */
export type FixtureChoice = InventoryFixture | "skip" | null;

/** What each of the preview's fixtures and locations stands for, by index. */
export interface ImportChoices {
  readonly fixtures: readonly FixtureChoice[];
  readonly locations: readonly PreviewLocation[];
}

/** One inventory row that the import sets: the sum of the file's rows for that fixture and location. */
export interface PlannedRow {
  readonly key: string;
  readonly fixture: InventoryFixture;
  readonly location: PreviewLocation;
  readonly quantity: number;
  readonly fileRows: readonly PreviewRow[];
}

/** Only exact matches are chosen for the user. */
export function createInitialChoices({ fixtures, locations }: StockPreview): ImportChoices {
  return { fixtures: fixtures.map(({ match }) => match), locations };
}

/** The distinct names of the locations that the import would create. */
export function listNewLocationNames({ locations }: ImportChoices): string[] {
  const names = locations.filter(({ name, locationId }) => name && !locationId).map(({ name }) => name);
  return [...new Map(names.map((name) => [name.toLowerCase(), name])).values()];
}

/** Leaves out the rows that have no fixture or no location yet. */
export function groupImportRows(rows: readonly PreviewRow[], choices: ImportChoices): PlannedRow[] {
  const groups = new Map<string, Omit<PlannedRow, "quantity"> & { fileRows: PreviewRow[] }>();
  for (const row of rows) {
    const fixture = choices.fixtures[row.fixtureIndex];
    const location = choices.locations[row.locationIndex];
    if (!fixture || fixture === "skip" || !location?.name) continue;
    const key = `${fixture.id}/${location.name.toLowerCase()}`;
    const group = groups.get(key) ?? { key, fixture, location, fileRows: [] };
    group.fileRows.push(row);
    groups.set(key, group);
  }
  return [...groups.values()].map((group) => ({ ...group, quantity: sumQuantities(group.fileRows) }));
}

export function exceedsQuantityLimit({ quantity }: PlannedRow): boolean {
  return quantity > MAX_QUANTITY;
}

export function selectIncludedRows(
  rows: readonly PlannedRow[],
  skippedKeys: ReadonlySet<string>,
): PlannedRow[] {
  return rows.filter((row) => !skippedKeys.has(row.key) && !exceedsQuantityLimit(row));
}

export function countFileRows(rows: readonly PlannedRow[]): number {
  return rows.reduce((rowCount, { fileRows }) => rowCount + fileRows.length, 0);
}
