import { autoAddressRows, findAppendAddress } from "./autoAddress";
import {
  type AutoAddressOptions,
  type FixtureSnapshot,
  MAX_FIXTURE_NUMBER,
  MAX_PLAN_NAME_LENGTH,
  type Plan,
  type PlanRow,
} from "./plan";

const COPY_SUFFIX = " (copy)";

/** Returns a row of one unit at the first address after the rows of `plan`. */
export function createRow(plan: Plan, id: string, snapshot: FixtureSnapshot): PlanRow {
  const { universe, address } = findAppendAddress(plan.rows, snapshot.footprint, plan.autoAddressOptions);
  return {
    ...snapshot,
    id,
    quantity: 1,
    universe,
    startAddress: address,
    gapChannels: plan.autoAddressOptions.gapChannels,
    position: "",
    firstFixtureNumber: null,
    isLocked: false,
    isSameAddress: false,
  };
}

/** Replaces the row that has the ID of `row`, or appends `row` if there is none. No other row moves. */
export function putRow(plan: Plan, row: PlanRow): Plan {
  const isNew = !plan.rows.some(({ id }) => id === row.id);
  const rows = isNew ? [...plan.rows, row] : plan.rows.map((other) => (other.id === row.id ? row : other));
  return { ...plan, rows };
}

export function removeRow(plan: Plan, rowId: string): Plan {
  return { ...plan, rows: plan.rows.filter(({ id }) => id !== rowId) };
}

/** Moves a row to `targetIndex`, clamped to the list. Addresses do not change. */
export function moveRow(plan: Plan, rowId: string, targetIndex: number): Plan {
  const row = plan.rows.find(({ id }) => id === rowId);
  const index = Math.max(0, Math.min(targetIndex, plan.rows.length - 1));
  if (!row || plan.rows[index] === row) return plan;
  const rows = plan.rows.filter((other) => other !== row);
  rows.splice(index, 0, row);
  return { ...plan, rows };
}

/** Returns the number after the highest fixture number of `rows`, or null if it exceeds the maximum. */
function findNextFixtureNumber(rows: readonly PlanRow[]): number | null {
  const nextNumber = rows.reduce(
    (highest, row) =>
      row.firstFixtureNumber === null ? highest : Math.max(highest, row.firstFixtureNumber + row.quantity),
    1,
  );
  return nextNumber <= MAX_FIXTURE_NUMBER ? nextNumber : null;
}

/** Inserts an unlocked copy after the row, with addresses and fixture numbers that no row uses. */
export function duplicateRow(plan: Plan, rowId: string, copyId: string): Plan {
  const row = plan.rows.find(({ id }) => id === rowId);
  if (!row) return plan;
  const { universe, address } = findAppendAddress(plan.rows, row.footprint, plan.autoAddressOptions);
  const firstFixtureNumber = row.firstFixtureNumber === null ? null : findNextFixtureNumber(plan.rows);
  const copy = { ...row, id: copyId, universe, startAddress: address, firstFixtureNumber, isLocked: false };
  return { ...plan, rows: plan.rows.flatMap((other) => (other === row ? [row, copy] : [other])) };
}

/** Packs the rows, and remembers `options` for the next run and for new rows. */
export function autoAddressPlan(plan: Plan, options: AutoAddressOptions): Plan {
  return { ...plan, rows: autoAddressRows(plan.rows, options), autoAddressOptions: options };
}

export function formatCopyName(name: string): string {
  return name.slice(0, MAX_PLAN_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}
