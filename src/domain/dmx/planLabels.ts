import { formatModeLabel } from "../catalogue/labels";
import { formatCount, formatNumber } from "../format/numbers";
import { formatList } from "../format/text";
import { convertWeight, formatWatts, formatWeight, getWeightUnit, type UnitSystem } from "../format/units";
import { formatAddressRange, UNIVERSE_SIZE } from "./address";
import type { CatalogueChange, ComparedField } from "./fixtureSnapshot";
import { MAX_PARTNER_COUNT } from "./intersections";
import type { FixtureSnapshot, PlanRow } from "./plan";
import type { PlanAnalysis } from "./planAnalysis";
import type { PlanLimitError } from "./PlanLimitError";
import type { PlanTotals } from "./planTotals";
import { listRowRanges, type PlanUnit } from "./planUnits";
import { fitsInUniverse } from "./unitLayout";

const MAX_RANGE_LINE_COUNT = 4;

export const NO_POSITION_LABEL = "No position";
export const OVERFLOW_LABEL = `Ends past ${UNIVERSE_SIZE}`;

/** "Standard · 16 ch", or "Custom · 16 ch". */
export function formatMode({ modeName, footprint }: FixtureSnapshot): string {
  return formatModeLabel({ name: modeName || "Custom", footprint });
}

/** "Sharpy (LX1)"; the position tells rows of one fixture apart. */
export function formatRowName({ fixtureName, position }: PlanRow): string {
  return position ? `${fixtureName} (${position})` : fixtureName;
}

/** "#101–108", or null when `row` has no fixture numbers. */
export function formatFixtureNumbers({ firstFixtureNumber, quantity }: PlanRow): string | null {
  if (firstFixtureNumber === null) return null;
  return quantity === 1
    ? `#${firstFixtureNumber}`
    : `#${firstFixtureNumber}–${firstFixtureNumber + quantity - 1}`;
}

/** "#101", or "Unit 7" when `unit` has no fixture number. */
export function formatUnitNumber({ fixtureNumber, unitNumber }: PlanUnit): string {
  return fixtureNumber === null ? `Unit ${unitNumber}` : `#${fixtureNumber}`;
}

/** Returns a line for each universe that `row` reaches; of many, the first and the last. */
export function formatRowRanges(row: PlanRow): string[] {
  const lines = listRowRanges(row).map(formatAddressRange);
  if (lines.length <= MAX_RANGE_LINE_COUNT) return lines;
  return [...lines.slice(0, 1), `${lines.length - 2} more…`, ...lines.slice(-1)];
}

/** "950 W", "11.4 kW". */
export function formatTotalPower(powerW: number | null): string {
  return powerW !== null && powerW >= 10_000 ? `${formatNumber(powerW / 1000, 1)} kW` : formatWatts(powerW);
}

/** "39.2 kg", "867 kg". */
export function formatTotalWeight(weightKg: number | null, unitSystem: UnitSystem): string {
  if (weightKg === null || weightKg < 100) return formatWeight(weightKg, unitSystem);
  return `${formatNumber(convertWeight(weightKg, unitSystem))} ${getWeightUnit(unitSystem)}`;
}

export function formatAmps(amps: number): string {
  return `${formatNumber(amps, 1)} A`;
}

/** "Power: 3 fixtures not listed". Empty when every unit has both figures. */
export function describeUnlistedFigures({ powerW, weightKg }: PlanTotals): string[] {
  const describeCount = (figure: string, unitCount: number): string[] =>
    unitCount === 0 ? [] : [`${figure}: ${formatCount(unitCount, "fixture")} not listed`];
  return [
    ...describeCount("Power", powerW.unlistedUnitCount),
    ...describeCount("Weight", weightKg.unlistedUnitCount),
  ];
}

/** A full list of partners may be truncated, so its last name is replaced with "others". */
function formatPartners(partners: readonly PlanRow[]): string {
  const names = [...new Set(partners.slice(0, MAX_PARTNER_COUNT - 1).map(formatRowName))];
  return formatList(partners.length < MAX_PARTNER_COUNT ? names : [...names, "others"]);
}

export function describeOverlap(partners: readonly PlanRow[]): string {
  return `Overlaps ${formatPartners(partners)}`;
}

/** Returns the address errors of `row`: "Overlaps MAC Aura", "Ends past 512". */
export function describeAddressErrors(row: PlanRow, analysis: PlanAnalysis): string[] {
  const partners = analysis.overlaps.get(row.id);
  return [
    ...(partners ? [describeOverlap(partners)] : []),
    ...(fitsInUniverse(row.startAddress, row.footprint) ? [] : [OVERFLOW_LABEL]),
  ];
}

export function describeDuplicateNumbers(row: PlanRow, analysis: PlanAnalysis): string | null {
  const partners = analysis.duplicateNumbers.get(row.id);
  return partners ? `Shares fixture numbers with ${formatPartners(partners)}` : null;
}

/** "2 rows overlap and 1 row ends past 512", or null when every address is valid. */
export function summariseAddressErrors({ overlaps, overflowingRows }: PlanAnalysis): string | null {
  const clauses = [
    ...(overlaps.size > 0 ? [`${formatNumber(overlaps.size)} rows overlap`] : []),
    ...(overflowingRows.length > 0
      ? [`${formatCount(overflowingRows.length, "row ends", "rows end")} past ${UNIVERSE_SIZE}`]
      : []),
  ];
  return clauses.length > 0 ? formatList(clauses) : null;
}

/** Says what auto-address will change. It returns an unmoved row as the same object. */
export function describeAutoAddress(rows: readonly PlanRow[], addressedRows: readonly PlanRow[]): string {
  const movedCount = addressedRows.filter((row, index) => row !== rows[index]).length;
  const lockedCount = rows.filter((row) => row.isLocked).length;
  const moved = movedCount === 0 ? "No row needs to move." : `${formatCount(movedCount, "row")} will move.`;
  return lockedCount === 0
    ? moved
    : `${moved} ${formatCount(lockedCount, "locked row stays", "locked rows stay")} put.`;
}

export function describeCatalogueChange(
  snapshot: FixtureSnapshot,
  change: CatalogueChange,
  unitSystem: UnitSystem,
): string {
  if (change.kind === "fixtureRemoved") return "No longer listed in the catalogue";
  if (change.kind === "modeMissing")
    return `Mode “${snapshot.modeName}” was renamed or removed in the catalogue`;
  if (change.kind === "footprintMissing")
    return `The catalogue no longer lists a ${snapshot.footprint}-channel mode`;
  const { current } = change;
  const clausesByField: Record<ComparedField, string> = {
    footprint: `${formatCount(current.footprint, "channel")} (was ${snapshot.footprint})`,
    modeName: `this mode as “${current.modeName}”`,
    powerW: current.powerW === null ? "no power figure" : formatWatts(current.powerW),
    weightKg: current.weightKg === null ? "no weight" : formatWeight(current.weightKg, unitSystem),
  };
  return `The catalogue now lists ${formatList(change.fields.map((field) => clausesByField[field]))}`;
}

export function describePlanLimit({ limit, maximum }: Pick<PlanLimitError, "limit" | "maximum">): string {
  if (limit === "pdfUnits") {
    return `A PDF holds up to ${formatNumber(maximum)} fixtures. Export a CSV or split the plan.`;
  }
  return `A plan holds up to ${formatNumber(maximum)} ${limit === "rows" ? "rows" : "fixtures"}. Start another plan for the rest.`;
}
