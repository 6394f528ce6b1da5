import { type AddressRange, type DmxAddress, UNIVERSE_SIZE } from "./address";
import type { PlanRow } from "./plan";
import { getEndAddress, layOutUnits } from "./unitLayout";

/** The fields of a row that determine its addresses. */
export type RowLayout = Pick<
  PlanRow,
  "universe" | "startAddress" | "footprint" | "quantity" | "gapChannels" | "isSameAddress"
>;

/** One physical fixture of a plan. */
export interface PlanUnit extends DmxAddress {
  readonly row: PlanRow;
  /** 0-based; with `row.id`, identifies the unit. */
  readonly indexInRow: number;
  /** 1-based across the plan, in row order. */
  readonly unitNumber: number;
  /** Null when the row has no `firstFixtureNumber`. */
  readonly fixtureNumber: number | null;
}

export function getRowStart(row: Pick<PlanRow, "universe" | "startAddress">): DmxAddress {
  return { universe: row.universe, address: row.startAddress };
}

/** Returns the number of distinct addresses in `row`. */
export function countRowAddresses(row: RowLayout): number {
  return row.isSameAddress ? 1 : row.quantity;
}

/** Returns the distinct unit addresses of `row` in ascending order. */
export function listRowAddresses(row: RowLayout): DmxAddress[] {
  const { footprint, gapChannels } = row;
  return layOutUnits({ start: getRowStart(row), footprint, gapChannels, count: countRowAddresses(row) });
}

/** Returns the channels of a unit. The range of a first unit that does not fit is clamped to 512. */
export function getUnitRange({ universe, address }: DmxAddress, footprint: number): AddressRange {
  return { universe, start: address, end: Math.min(getEndAddress(address, footprint), UNIVERSE_SIZE) };
}

/** Returns one range for each universe that `row` reaches, from its first channel there to its last. */
export function listRowRanges(row: RowLayout): AddressRange[] {
  const rangesByUniverse = new Map<number, AddressRange>();
  for (const unit of listRowAddresses(row)) {
    const range = getUnitRange(unit, row.footprint);
    const start = rangesByUniverse.get(unit.universe)?.start ?? range.start;
    rangesByUniverse.set(unit.universe, { ...range, start });
  }
  return [...rangesByUniverse.values()];
}

export function countUnits(rows: readonly Pick<PlanRow, "quantity">[]): number {
  return rows.reduce((unitCount, row) => unitCount + row.quantity, 0);
}

export function listPlanUnits(rows: readonly PlanRow[]): PlanUnit[] {
  const units: PlanUnit[] = [];
  for (const row of rows) {
    const addresses = listRowAddresses(row);
    for (let indexInRow = 0; indexInRow < row.quantity; indexInRow++) {
      // A same-address row has one address, which every unit takes.
      const { universe, address } = addresses[indexInRow] ?? getRowStart(row);
      const fixtureNumber = row.firstFixtureNumber === null ? null : row.firstFixtureNumber + indexInRow;
      units.push({ row, indexInRow, unitNumber: units.length + 1, fixtureNumber, universe, address });
    }
  }
  return units;
}
