import type { PlanRow } from "../../src/domain/dmx/plan";
import { listPlanUnits } from "../../src/domain/dmx/planUnits";

/** Maps each used `universe/channel` slot to the IDs of the rows that use it, by visiting every slot. */
export function mapSlotsToRowIds(rows: readonly PlanRow[]): Map<string, Set<string>> {
  const rowIdsBySlot = new Map<string, Set<string>>();
  for (const { row, universe, address } of listPlanUnits(rows)) {
    for (let channel = address; channel < address + row.footprint && channel <= 512; channel++) {
      const slot = `${universe}/${channel}`;
      rowIdsBySlot.set(slot, (rowIdsBySlot.get(slot) ?? new Set()).add(row.id));
    }
  }
  return rowIdsBySlot;
}

export function findPartnerIdsBySlot(rows: readonly PlanRow[]): Map<string, Set<string>> {
  const partnerIds = new Map(rows.map((row) => [row.id, new Set<string>()]));
  for (const rowIds of mapSlotsToRowIds(rows).values()) {
    for (const id of rowIds) for (const other of rowIds) if (other !== id) partnerIds.get(id).add(other);
  }
  return partnerIds;
}
