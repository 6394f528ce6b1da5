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

const analysesByRows = new WeakMap<readonly PlanRow[], PlanAnalysis>();

/** Memoised on the identity of `rows`, which are immutable, so all screens of a plan share one result. */
export function analysePlan(rows: readonly PlanRow[]): PlanAnalysis {
  const analysis = analysesByRows.get(rows) ?? {
    totals: calculateTotals(rows),
    universeMaps: buildUniverseMaps(rows),
    overlaps: findOverlaps(rows),
    duplicateNumbers: findDuplicateFixtureNumbers(rows),
    overflowingRows: rows.filter((row) => !fitsInUniverse(row.startAddress, row.footprint)),
  };
  analysesByRows.set(rows, analysis);
  return analysis;
}
