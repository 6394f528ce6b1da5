import { groupBy } from "../groupBy";
import type { PlanRow } from "./plan";
import { countRowAddresses, countUnits, listRowAddresses } from "./planUnits";

/** The sum of a figure over the units that list it. */
export interface PartialSum {
  /** Null when no unit lists the figure. */
  readonly total: number | null;
  readonly unlistedUnitCount: number;
}

export interface PlanTotals {
  readonly unitCount: number;
  /** The sum of footprints, counting a same-address row once. */
  readonly channelCount: number;
  readonly universeCount: number;
  readonly powerW: PartialSum;
  readonly weightKg: PartialSum;
}

export interface PositionTotals extends PlanTotals {
  /** Empty for the rows that have no position. */
  readonly position: string;
}

function sumFigure(rows: readonly PlanRow[], figure: "powerW" | "weightKg"): PartialSum {
  let total: number | null = null;
  let unlistedUnitCount = 0;
  for (const row of rows) {
    const value = row[figure];
    if (value === null) unlistedUnitCount += row.quantity;
    else total = (total ?? 0) + value * row.quantity;
  }
  return { total, unlistedUnitCount };
}

export function calculateTotals(rows: readonly PlanRow[]): PlanTotals {
  const universes = new Set<number>();
  let channelCount = 0;
  for (const row of rows) {
    channelCount += countRowAddresses(row) * row.footprint;
    for (const unit of listRowAddresses(row)) universes.add(unit.universe);
  }
  return {
    unitCount: countUnits(rows),
    channelCount,
    universeCount: universes.size,
    powerW: sumFigure(rows, "powerW"),
    weightKg: sumFigure(rows, "weightKg"),
  };
}

/** Groups rows by position, ignoring letter case, in order of first use. Rows without a position come last. */
export function calculatePositionTotals(rows: readonly PlanRow[]): PositionTotals[] {
  const groups = groupBy(rows, ({ position }) => position.toLowerCase());
  const totals = [...groups.values()].map((group) => ({
    position: group[0]?.position ?? "",
    ...calculateTotals(group),
  }));
  return [
    ...totals.filter(({ position }) => position !== ""),
    ...totals.filter(({ position }) => position === ""),
  ];
}
