import { formatNumber } from "../format/numbers";
import {
  type InventoryFixture,
  MAX_LOCATION_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUANTITY,
} from "../inventory/inventory";

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_ROW_COUNT = 20_000;

/** One way in which the file names a fixture. */
export interface PreviewFixture {
  readonly label: string;
  readonly match: InventoryFixture | null;
  readonly candidates: readonly InventoryFixture[];
}

export interface PreviewLocation {
  /** Empty for the rows that name no location. */
  readonly name: string;
  readonly locationId: string | null;
}

export interface PreviewRow {
  readonly rowNumber: number;
  readonly fixtureIndex: number;
  readonly locationIndex: number;
  readonly quantity: number;
  readonly notes: string;
}

const PROBLEM_MESSAGES = {
  fixture_missing: () => "It names no fixture.",
  quantity_missing: () => "It has no quantity.",
  quantity_not_whole_number: (value: string) => `The quantity “${value}” is not a whole number.`,
  quantity_ambiguous: (value: string) =>
    `The quantity “${value}” could be thousands or decimals. Write it with digits only.`,
  quantity_out_of_range: (value: string) =>
    `The quantity “${value}” is outside 0 to ${formatNumber(MAX_QUANTITY)}.`,
  location_too_long: () => `The location is longer than ${MAX_LOCATION_NAME_LENGTH} characters.`,
  notes_too_long: () => `The notes are longer than ${MAX_NOTES_LENGTH} characters.`,
  too_many_cells: () => "It has more cells than the header. Look for a stray comma or an untitled column.",
} as const;

export interface RowProblem {
  readonly rowNumber: number;
  readonly code: keyof typeof PROBLEM_MESSAGES;
  readonly value: string;
}

/** A stock file as the server has read it. Rows refer to `fixtures` and `locations` by index. */
export interface StockPreview {
  readonly fileName: string;
  readonly sheetName: string | null;
  readonly ignoredSheetNames: readonly string[];
  readonly fixtures: readonly PreviewFixture[];
  readonly locations: readonly PreviewLocation[];
  readonly rows: readonly PreviewRow[];
  readonly problems: readonly RowProblem[];
}

export interface ImportSummary {
  readonly addedRowCount: number;
  readonly changedRowCount: number;
  readonly unchangedRowCount: number;
  readonly addedLocationCount: number;
}

export function describeProblem({ code, value }: RowProblem): string {
  return PROBLEM_MESSAGES[code](value);
}
