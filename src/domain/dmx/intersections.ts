/** The most partners recorded for one row. The bound keeps the sweep linear when many rows intersect. */
export const MAX_PARTNER_COUNT = 4;

/** An inclusive span of integers. The intervals of one row must not intersect each other. */
export interface RowInterval {
  readonly rowIndex: number;
  readonly start: number;
  readonly end: number;
}

/**
 * Maps the index of each row that intersects another to the indexes of up to `MAX_PARTNER_COUNT`
 * such rows. `intervals` must be sorted by `start`.
 */
export function findIntersectingRows(intervals: readonly RowInterval[]): Map<number, number[]> {
  const partnersByRow = new Map<number, number[]>();

  /** Returns whether `partners` can take more. */
  function addPartner(partners: number[], { rowIndex }: RowInterval): boolean {
    if (partners.length < MAX_PARTNER_COUNT && !partners.includes(rowIndex)) partners.push(rowIndex);
    return partners.length < MAX_PARTNER_COUNT;
  }

  // The earlier intervals with the highest ends, in descending order of end.
  const furthestIntervals: RowInterval[] = [];
  intervals.forEach((interval, index) => {
    const intersectsEarlier = (furthestIntervals[0]?.end ?? -Infinity) >= interval.start;
    const intersectsLater = (intervals[index + 1]?.start ?? Infinity) <= interval.end;
    if (!intersectsEarlier && !intersectsLater) return;

    const partners = partnersByRow.get(interval.rowIndex) ?? [];
    partnersByRow.set(interval.rowIndex, partners);
    for (const earlier of furthestIntervals) {
      if (earlier.end < interval.start || !addPartner(partners, earlier)) break;
    }
    for (let laterIndex = index + 1; ; laterIndex++) {
      const later = intervals[laterIndex];
      if (!later || later.start > interval.end || !addPartner(partners, later)) break;
    }
    if (interval.end <= (furthestIntervals[MAX_PARTNER_COUNT - 1]?.end ?? -Infinity)) return;
    const rank = furthestIntervals.findIndex((earlier) => earlier.end < interval.end);
    furthestIntervals.splice(rank === -1 ? furthestIntervals.length : rank, 0, interval);
    if (furthestIntervals.length > MAX_PARTNER_COUNT) furthestIntervals.pop();
  });
  return partnersByRow;
}

export function sortIntervals(intervals: RowInterval[]): RowInterval[] {
  return intervals.sort((left, right) => left.start - right.start);
}
