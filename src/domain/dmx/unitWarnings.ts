import type { PlanRow } from "./plan";
import { analysePlan } from "./planAnalysis";
import { OVERFLOW_LABEL } from "./planLabels";
import { listPlanUnits, type PlanUnit } from "./planUnits";
import { fitsInUniverse } from "./unitLayout";
import { createUnitOverlapCheck } from "./universeMap";

export interface CheckedUnit extends PlanUnit {
  /** User-facing labels; empty when the unit has no fault. */
  readonly warnings: readonly string[];
}

/** Lists the units of `rows`, each with the faults of that unit alone. */
export function listCheckedUnits(rows: readonly PlanRow[]): CheckedUnit[] {
  const units = listPlanUnits(rows);
  const isOverlapping = createUnitOverlapCheck(analysePlan(rows).universeMaps);
  const countsByFixtureNumber = new Map<number | null, number>();
  for (const { fixtureNumber } of units) {
    if (fixtureNumber === null) continue;
    countsByFixtureNumber.set(fixtureNumber, (countsByFixtureNumber.get(fixtureNumber) ?? 0) + 1);
  }
  return units.map((unit) => {
    const warnings: string[] = [];
    if (isOverlapping(unit)) warnings.push("Overlap");
    if (!fitsInUniverse(unit.address, unit.row.footprint)) warnings.push(OVERFLOW_LABEL);
    if ((countsByFixtureNumber.get(unit.fixtureNumber) ?? 0) > 1) warnings.push("Duplicate number");
    return { ...unit, warnings };
  });
}
