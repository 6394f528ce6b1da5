import { type AddressRange, countChannels, UNIVERSE_SIZE } from "./address";
import type { PlanRow } from "./plan";
import { getUnitRange, listRowAddresses, type PlanUnit } from "./planUnits";

/** The channels of one unit, or of all the units of a same-address row. */
export interface UnitBlock extends AddressRange {
  readonly rowIndex: number;
}

/** Every list is sorted by start. */
export interface UniverseMap {
  readonly universe: number;
  readonly blocks: readonly UnitBlock[];
  /** Channels that two or more rows use. */
  readonly overlapRanges: readonly AddressRange[];
  readonly freeRanges: readonly AddressRange[];
  readonly usedChannelCount: number;
  readonly overlapChannelCount: number;
  /** The first of the longest free ranges; null when the universe is full. */
  readonly largestFreeRange: AddressRange | null;
}

function sumChannels(ranges: readonly AddressRange[]): number {
  return ranges.reduce((channelCount, range) => channelCount + countChannels(range), 0);
}

/** Appends `range`, merging it with the last element if they touch. Ranges must arrive sorted by start. */
function appendMergedRange(ranges: AddressRange[], range: AddressRange): void {
  const last = ranges[ranges.length - 1];
  if (!last || last.end + 1 < range.start) ranges.push(range);
  else if (last.end < range.end) ranges[ranges.length - 1] = { ...last, end: range.end };
}

function buildUniverseMap(universe: number, blocks: UnitBlock[]): UniverseMap {
  const overlapRanges: AddressRange[] = [];
  const freeRanges: AddressRange[] = [];
  let highestEnd = 0;
  for (const { start, end } of blocks.sort((left, right) => left.start - right.start)) {
    if (start > highestEnd + 1) freeRanges.push({ universe, start: highestEnd + 1, end: start - 1 });
    if (start <= highestEnd)
      appendMergedRange(overlapRanges, { universe, start, end: Math.min(end, highestEnd) });
    highestEnd = Math.max(highestEnd, end);
  }
  if (highestEnd < UNIVERSE_SIZE) freeRanges.push({ universe, start: highestEnd + 1, end: UNIVERSE_SIZE });

  return {
    universe,
    blocks,
    overlapRanges,
    freeRanges,
    usedChannelCount: UNIVERSE_SIZE - sumChannels(freeRanges),
    overlapChannelCount: sumChannels(overlapRanges),
    largestFreeRange: freeRanges.reduce<AddressRange | null>(
      (largest, range) => (largest && countChannels(largest) >= countChannels(range) ? largest : range),
      null,
    ),
  };
}

/** Returns a map of each universe that `rows` use, in ascending order. */
export function buildUniverseMaps(rows: readonly PlanRow[]): UniverseMap[] {
  const blocksByUniverse = new Map<number, UnitBlock[]>();
  rows.forEach((row, rowIndex) => {
    for (const unit of listRowAddresses(row)) {
      const { universe, start, end } = getUnitRange(unit, row.footprint);
      const blocks = blocksByUniverse.get(universe) ?? [];
      blocks.push({ universe, start, end, rowIndex });
      blocksByUniverse.set(universe, blocks);
    }
  });
  return [...blocksByUniverse]
    .map(([universe, blocks]) => buildUniverseMap(universe, blocks))
    .sort((left, right) => left.universe - right.universe);
}

/** Returns a predicate that tells whether a unit of the mapped plan shares a channel with another row. */
export function createUnitOverlapCheck(maps: readonly UniverseMap[]): (unit: PlanUnit) => boolean {
  const overlapsByUniverse = new Map(maps.map((map) => [map.universe, map.overlapRanges]));
  return (unit) => {
    const { start, end } = getUnitRange(unit, unit.row.footprint);
    return (overlapsByUniverse.get(unit.universe) ?? []).some(
      (range) => range.start <= end && start <= range.end,
    );
  };
}
