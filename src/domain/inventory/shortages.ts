import type { PlanRow } from "../dmx/plan";

export interface FixtureDemand {
  readonly fixtureId: string;
  readonly fixtureName: string;
  readonly brandName: string;
  /** The plan rows that use the fixture. */
  readonly rows: readonly PlanRow[];
  readonly neededCount: number;
  readonly ownedCount: number;
  readonly shortCount: number;
}

export interface PlanAvailability {
  /** The largest shortage first, and otherwise in plan order. */
  readonly demands: readonly FixtureDemand[];
  readonly shortCount: number;
  /** Units of custom fixtures, which no inventory can hold. */
  readonly uncheckedCount: number;
}

/** Compares a plan with the stock. Rows of one fixture draw on the same units, whatever their mode. */
export function checkPlanAvailability(
  planRows: readonly PlanRow[],
  getOwnedQuantity: (fixtureId: string) => number,
): PlanAvailability {
  const demandsByFixtureId = new Map<string, FixtureDemand>();
  let uncheckedCount = 0;
  for (const row of planRows) {
    const { fixtureId, fixtureName, brandName, quantity } = row;
    if (fixtureId === null) {
      uncheckedCount += quantity;
      continue;
    }
    const earlier = demandsByFixtureId.get(fixtureId);
    const rows = [...(earlier?.rows ?? []), row];
    const neededCount = (earlier?.neededCount ?? 0) + quantity;
    const ownedCount = getOwnedQuantity(fixtureId);
    const shortCount = Math.max(0, neededCount - ownedCount);
    demandsByFixtureId.set(fixtureId, {
      fixtureId,
      fixtureName,
      brandName,
      rows,
      neededCount,
      ownedCount,
      shortCount,
    });
  }
  const demands = [...demandsByFixtureId.values()].sort(
    (first, second) => second.shortCount - first.shortCount,
  );
  return {
    demands,
    shortCount: demands.reduce((sum, { shortCount }) => sum + shortCount, 0),
    uncheckedCount,
  };
}
