import { toAbsoluteAddress } from "./address";
import { findIntersectingRows, type RowInterval, sortIntervals } from "./intersections";
import type { PlanRow } from "./plan";
import { getUnitRange, listRowAddresses } from "./planUnits";

/** Maps the ID of each row in conflict to up to `MAX_PARTNER_COUNT` of the rows that it conflicts with. */
export type RowConflicts = ReadonlyMap<string, readonly PlanRow[]>;

function findConflicts(rows: readonly PlanRow[], intervals: RowInterval[]): RowConflicts {
  const conflicts = new Map<string, PlanRow[]>();
  findIntersectingRows(sortIntervals(intervals)).forEach((partnerIndexes, rowIndex) => {
    const row = rows[rowIndex];
    const partners = partnerIndexes.map((index) => rows[index]).filter((partner) => partner !== undefined);
    if (row) conflicts.set(row.id, partners);
  });
  return conflicts;
}

/** Finds the rows that have a unit sharing a channel with a unit of another row. */
export function findOverlaps(rows: readonly PlanRow[]): RowConflicts {
  const intervals: RowInterval[] = [];
  rows.forEach((row, rowIndex) => {
    for (const unit of listRowAddresses(row)) {
      const { start, end } = getUnitRange(unit, row.footprint);
      const absoluteStart = toAbsoluteAddress(unit);
      intervals.push({ rowIndex, start: absoluteStart, end: absoluteStart + end - start });
    }
  });
  return findConflicts(rows, intervals);
}

/** Finds the rows that give a unit the same fixture number as a unit of another row. */
export function findDuplicateFixtureNumbers(rows: readonly PlanRow[]): RowConflicts {
  const intervals = rows.flatMap(({ firstFixtureNumber: start, quantity }, rowIndex) =>
    start === null ? [] : [{ rowIndex, start, end: start + quantity - 1 }],
  );
  return findConflicts(rows, intervals);
}
