import type { FixtureSummary, FixtureType } from "../catalogue/fixture";
import { formatNumber } from "../format/numbers";
import { formatWatts } from "../format/units";

/** An inclusive range of watts. A null bound is open. */
export interface PowerRange {
  readonly minW: number | null;
  readonly maxW: number | null;
}

/** A null filter accepts every fixture. */
export interface SearchFilters {
  readonly type: FixtureType | null;
  readonly brandId: string | null;
  readonly power: PowerRange | null;
  /** Accepts fixtures that have a mode with exactly this many channels. */
  readonly footprint: number | null;
}

export const NO_FILTERS: SearchFilters = { type: null, brandId: null, power: null, footprint: null };

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).some((filter) => filter !== null);
}

/** A fixture whose power is not listed is in no range. */
function isInPowerRange(powerW: number | null, { minW, maxW }: PowerRange): boolean {
  return powerW !== null && powerW >= (minW ?? 0) && powerW <= (maxW ?? Infinity);
}

export function matchesFilters(summary: FixtureSummary, filters: SearchFilters): boolean {
  return (
    (filters.type === null || summary.type === filters.type) &&
    (filters.brandId === null || summary.brandId === filters.brandId) &&
    (filters.power === null || isInPowerRange(summary.powerW, filters.power)) &&
    (filters.footprint === null || summary.footprints.includes(filters.footprint))
  );
}

export function formatPowerRange({ minW, maxW }: PowerRange): string {
  if (minW === null) return maxW === null ? "Any power" : `Up to ${formatWatts(maxW)}`;
  if (maxW === null) return `${formatWatts(minW)} or more`;
  return minW === maxW ? formatWatts(maxW) : `${formatNumber(minW)}–${formatWatts(maxW)}`;
}
