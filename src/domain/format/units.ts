import { formatNumber } from "./numbers";

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const NOT_LISTED = "Not listed";

const KILOGRAMS_PER_POUND = 0.45359237;
const MILLIMETRES_PER_INCH = 25.4;

export interface Dimensions {
  readonly widthMm: number | null;
  readonly heightMm: number | null;
  readonly depthMm: number | null;
}

export function getWeightUnit(unitSystem: UnitSystem): "kg" | "lb" {
  return unitSystem === "metric" ? "kg" : "lb";
}

/** Converts `weightKg` to the unit that `getWeightUnit` names. */
export function convertWeight(weightKg: number, unitSystem: UnitSystem): number {
  return unitSystem === "metric" ? weightKg : weightKg / KILOGRAMS_PER_POUND;
}

export function convertWeightToKg(weight: number, unitSystem: UnitSystem): number {
  return unitSystem === "metric" ? weight : weight * KILOGRAMS_PER_POUND;
}

export function formatWeight(weightKg: number | null, unitSystem: UnitSystem): string {
  if (weightKg === null) return NOT_LISTED;
  const weight = convertWeight(weightKg, unitSystem);
  return `${formatNumber(weight, weight < 10 ? 2 : 1)} ${getWeightUnit(unitSystem)}`;
}

export function formatWatts(powerW: number | null): string {
  return powerW === null ? NOT_LISTED : `${formatNumber(powerW, 1)} W`;
}

export function formatLength(lengthMm: number | null, unitSystem: UnitSystem): string {
  if (lengthMm === null) return NOT_LISTED;
  return unitSystem === "metric"
    ? `${formatNumber(lengthMm)} mm`
    : `${formatNumber(lengthMm / MILLIMETRES_PER_INCH, 1)} in`;
}

/** "302 × 360 × 302 mm", with "?" for a side that is not listed. */
export function formatDimensions({ widthMm, heightMm, depthMm }: Dimensions, unitSystem: UnitSystem): string {
  const sidesMm = [widthMm, heightMm, depthMm];
  if (sidesMm.every((sideMm) => sideMm === null)) return NOT_LISTED;
  const sides = sidesMm.map((sideMm) => {
    if (sideMm === null) return "?";
    return unitSystem === "metric" ? formatNumber(sideMm) : formatNumber(sideMm / MILLIMETRES_PER_INCH, 1);
  });
  return `${sides.join(" × ")} ${unitSystem === "metric" ? "mm" : "in"}`;
}
