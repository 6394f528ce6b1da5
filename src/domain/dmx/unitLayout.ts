import { type DmxAddress, toAbsoluteAddress, UNIVERSE_SIZE } from "./address";

/** Identical units that follow one another from `start`. */
export interface UnitSequence {
  readonly start: DmxAddress;
  readonly footprint: number;
  readonly count: number;
  /** Unused channels after each unit. Defaults to 0. */
  readonly gapChannels?: number;
}

/** Returns the last channel of a unit at `address`. It exceeds 512 when the unit does not fit. */
export function getEndAddress(address: number, footprint: number): number {
  return address + footprint - 1;
}

/** Returns the highest address at which a unit ends within its universe. */
export function getLastStartAddress(footprint: number): number {
  return UNIVERSE_SIZE - footprint + 1;
}

export function fitsInUniverse(address: number, footprint: number): boolean {
  return getEndAddress(address, footprint) <= UNIVERSE_SIZE;
}

/** Returns `candidate` if a whole unit fits there, otherwise address 1 of the next universe. */
export function fitUnit(candidate: DmxAddress, footprint: number): DmxAddress {
  return fitsInUniverse(candidate.address, footprint)
    ? candidate
    : { universe: candidate.universe + 1, address: 1 };
}

/** Returns the start address of the identical unit that follows the one at `unit`. */
export function getNextUnitAddress(unit: DmxAddress, footprint: number, gapChannels = 0): DmxAddress {
  return fitUnit({ universe: unit.universe, address: unit.address + footprint + gapChannels }, footprint);
}

/** Returns the first channel after the unit at `lastUnit`; the channel after 512 is 1 of the next universe. */
export function getNextFreeAddress(lastUnit: DmxAddress, footprint: number): DmxAddress {
  return fitUnit({ universe: lastUnit.universe, address: lastUnit.address + footprint }, 1);
}

/**
 * Returns the start address of each unit. The first unit is at `start` even if it does not fit
 * there; callers check that with `fitsInUniverse`.
 */
export function layOutUnits({ start, footprint, count, gapChannels = 0 }: UnitSequence): DmxAddress[] {
  const addresses: DmxAddress[] = [];
  let unit = start;
  while (addresses.length < count) {
    addresses.push(unit);
    unit = getNextUnitAddress(unit, footprint, gapChannels);
  }
  return addresses;
}

/** For a unit that would end past 512 at `start`, returns the valid address on each side, nearest first. */
export function findNearestValidAddresses(start: DmxAddress, footprint: number): [DmxAddress, DmxAddress] {
  const before = { universe: start.universe, address: getLastStartAddress(footprint) };
  const after = { universe: start.universe + 1, address: 1 };
  const distanceBefore = start.address - before.address;
  const distanceAfter = toAbsoluteAddress(after) - toAbsoluteAddress(start);
  return distanceBefore <= distanceAfter ? [before, after] : [after, before];
}
