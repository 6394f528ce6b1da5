import { formatAddress } from "../dmx/address";
import type { PlanUnit } from "../dmx/planUnits";
import { formatNumber } from "../format/numbers";

/** Maps the key of each ticked unit to the setting that it was ticked at. */
export type UnitTicks = Readonly<Record<string, string>>;

export function getUnitKey(unit: PlanUnit): string {
  return `${unit.row.id}:${unit.indexInRow}`;
}

/** What the technician sets on the fixture: its address and its mode. */
function getUnitSetting(unit: PlanUnit): string {
  return `${formatAddress(unit)} ${unit.row.modeId ?? ""}`;
}

export function isUnitTicked(ticks: UnitTicks, unit: PlanUnit): boolean {
  return ticks[getUnitKey(unit)] === getUnitSetting(unit);
}

export function setUnitTick(ticks: UnitTicks, unit: PlanUnit, isTicked: boolean): UnitTicks {
  const { [getUnitKey(unit)]: _previousSetting, ...otherTicks } = ticks;
  return isTicked ? { ...otherTicks, [getUnitKey(unit)]: getUnitSetting(unit) } : otherTicks;
}

export function countTickedUnits(ticks: UnitTicks, units: readonly PlanUnit[]): number {
  return units.filter((unit) => isUnitTicked(ticks, unit)).length;
}

/** "12 of 40 set" */
export function formatProgress(tickedCount: number, unitCount: number): string {
  return `${formatNumber(tickedCount)} of ${formatNumber(unitCount)} set`;
}

/** Drops the ticks of units that were removed or whose setting changed. Returns `ticks` itself if none was. */
export function removeStaleTicks(ticks: UnitTicks, units: readonly PlanUnit[]): UnitTicks {
  const tickedUnits = units.filter((unit) => isUnitTicked(ticks, unit));
  if (tickedUnits.length === Object.keys(ticks).length) return ticks;
  return Object.fromEntries(tickedUnits.map((unit) => [getUnitKey(unit), getUnitSetting(unit)]));
}

/** Returns the index of the first unticked unit from `startIndex`, wrapping around; null when all are ticked. */
export function findUntickedIndex(
  ticks: UnitTicks,
  units: readonly PlanUnit[],
  startIndex: number,
): number | null {
  const laterIndex = units.findIndex((unit, index) => index >= startIndex && !isUnitTicked(ticks, unit));
  const index = laterIndex >= 0 ? laterIndex : units.findIndex((unit) => !isUnitTicked(ticks, unit));
  return index >= 0 ? index : null;
}
