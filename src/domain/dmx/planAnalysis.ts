import { memoise } from "../memoise";
import type { PlanRow } from "./plan";
import { calculateTotals, type PlanTotals } from "./planTotals";
import { findDuplicateFixtureNumbers, findOverlaps, type RowConflicts } from "./rowConflicts";
import { fitsInUniverse } from "./unitLayout";
import { buildUniverseMaps, type UniverseMap } from "./universeMap";

export interface PlanAnalysis {
  readonly totals: PlanTotals;
  readonly universeMaps: readonly UniverseMap[];
  readonly overlaps: RowConflicts;
  readonly duplicateNumbers: RowConflicts;
  /** The rows whose first unit ends past channel 512. */
  readonly overflowingRows: readonly PlanRow[];
}

/** Memoised on the identity of `rows`, which are immutable, so all screens of a plan share one result. */
export const analysePlan = memoise((rows: readonly PlanRow[]): PlanAnalysis => ({
  totals: calculateTotals(rows),
  universeMaps: buildUniverseMaps(rows),
  overlaps: findOverlaps(rows),
  duplicateNumbers: findDuplicateFixtureNumbers(rows),
  overflowingRows: rows.filter((row) => !fitsInUniverse(row.startAddress, row.footprint)),
}));
