import { randomUUID } from "node:crypto";
import type { InventoryEdit } from "../../src/domain/inventory/edits";
import type { ServerRow } from "../../src/domain/inventory/inventory";
import { LayeredInventory } from "../../src/domain/inventory/LayeredInventory";
import { planEdit } from "../../src/domain/inventory/planEdit";
import { buildInventoryFixture } from "./FakeInventory";

type RowValues = readonly [locationName: string, fixtureName: string, quantity: number, notes?: string];

export function buildServerRow([locationId, fixtureName, quantity, notes = ""]: RowValues): ServerRow {
  const stamp = { operationId: randomUUID(), updatedAt: "2027-01-04T09:30:00.000Z", updatedByName: "Member" };
  return {
    fixture: buildInventoryFixture(fixtureName),
    locationId,
    quantity,
    notes,
    deleted: false,
    ...stamp,
  };
}

/** IDs are names. */
export function buildInventory(...rows: RowValues[]) {
  const inventory = new LayeredInventory();
  const locations = rows.map(([name]) => ({ id: name, name, deleted: false, mergedIntoId: null }));
  inventory.applyServerChanges({ rows: rows.map(buildServerRow), locations });
  return inventory;
}

export function addPendingEdit(inventory: LayeredInventory, edit: InventoryEdit) {
  const pendingEdit = { ...planEdit(inventory.view, edit), companyId: "company", operationId: randomUUID() };
  inventory.addEdit(pendingEdit);
  return pendingEdit;
}

/** The visible rows in list order, in the form that `buildInventory` takes. */
export function listRowValues({ view }: LayeredInventory) {
  return view
    .getLocations()
    .flatMap(({ id, name }) =>
      view
        .listLocationRows(id)
        .map(({ fixture, quantity, notes }) => [name, fixture.name, quantity, ...(notes ? [notes] : [])]),
    );
}
