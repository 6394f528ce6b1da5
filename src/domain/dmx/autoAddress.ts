import { type AddressRange, type DmxAddress, toAbsoluteAddress } from "./address";
import type { AutoAddressOptions, PlanRow } from "./plan";
import { countRowAddresses, getUnitRange, listRowAddresses, listRowRanges } from "./planUnits";
import { fitUnit, getNextFreeAddress, getNextUnitAddress } from "./unitLayout";

function compareRanges(left: AddressRange, right: AddressRange): number {
  return left.universe - right.universe || left.start - right.start;
}

function endsBefore(range: AddressRange, unit: DmxAddress): boolean {
  return range.universe === unit.universe ? range.end < unit.address : range.universe < unit.universe;
}

/** Allocates addresses in ascending order, never inside a reserved range. */
class AddressAllocator {
  private cursor: DmxAddress;
  private reservedIndex = 0;

  /** `reservedRanges` must be sorted by start. */
  constructor(
    private readonly options: AutoAddressOptions,
    private readonly reservedRanges: readonly AddressRange[],
  ) {
    this.cursor = { universe: options.startUniverse, address: 1 };
  }

  /** Returns the first address at or after the cursor from which `count` consecutive units are free. */
  allocateUnits(footprint: number, count: number): DmxAddress {
    const { gapChannels } = this.options;
    let start = fitUnit(this.cursor, footprint);
    let unit = start;
    let allocatedCount = 0;
    while (allocatedCount < count) {
      const conflict = this.findConflict(unit, footprint);
      if (conflict) {
        // A row stores only its first address, so the whole row restarts after the conflict.
        start = fitUnit({ universe: conflict.universe, address: conflict.end + 1 }, footprint);
        unit = start;
        allocatedCount = 0;
      } else {
        this.cursor = { universe: unit.universe, address: unit.address + footprint + gapChannels };
        unit = getNextUnitAddress(unit, footprint, gapChannels);
        allocatedCount++;
      }
    }
    return start;
  }

  /** Successive calls must pass ascending addresses. */
  private findConflict(unit: DmxAddress, footprint: number): AddressRange | null {
    let range = this.reservedRanges[this.reservedIndex];
    while (range && endsBefore(range, unit)) range = this.reservedRanges[++this.reservedIndex];
    return range?.universe === unit.universe && range.start < unit.address + footprint ? range : null;
  }
}

/** Packs the unlocked rows in order. Gaps left at the end of a universe or before a locked row stay free. */
export function autoAddressRows(rows: readonly PlanRow[], options: AutoAddressOptions): PlanRow[] {
  const lockedRanges = rows
    .filter((row) => row.isLocked)
    .flatMap((row) => listRowAddresses(row).map((unit) => getUnitRange(unit, row.footprint)))
    .sort(compareRanges);
  const allocator = new AddressAllocator(options, lockedRanges);
  const { gapChannels } = options;
  return rows.map((row) => {
    if (row.isLocked) return row;
    const { universe, address } = allocator.allocateUnits(row.footprint, countRowAddresses(row));
    const isUnchanged =
      row.universe === universe && row.startAddress === address && row.gapChannels === gapChannels;
    return isUnchanged ? row : { ...row, universe, startAddress: address, gapChannels };
  });
}

/** Returns where a unit of `footprint` channels fits after the highest channel that `rows` use. */
export function findAppendAddress(
  rows: readonly PlanRow[],
  footprint: number,
  options: AutoAddressOptions,
): DmxAddress {
  let candidate: DmxAddress = { universe: options.startUniverse, address: 1 };
  for (const { universe, end } of rows.flatMap(listRowRanges)) {
    const nextFree = getNextFreeAddress({ universe, address: end }, 1 + options.gapChannels);
    if (toAbsoluteAddress(nextFree) > toAbsoluteAddress(candidate)) candidate = nextFree;
  }
  return fitUnit(candidate, footprint);
}
