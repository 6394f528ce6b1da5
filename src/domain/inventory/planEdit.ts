import { formatNumber } from "../format/numbers";
import type { EditPlan, InventoryEdit, RowEffect, RowValue, RowVersion } from "./edits";
import { type InventoryFixture, type InventoryRow, MAX_NOTES_LENGTH, MAX_QUANTITY } from "./inventory";
import { InventoryEditError } from "./InventoryEditError";
import type { InventoryView } from "./InventoryView";

type EditOfType<Type> = Extract<InventoryEdit, { type: Type }>;

/** Joins the distinct notes, as the server does when rows combine. */
export function joinNotes(...notes: readonly string[]): string {
  return [...new Set(notes)].filter(Boolean).join("; ").slice(0, MAX_NOTES_LENGTH);
}

export function getRowVersion({ operationId, quantity, notes }: InventoryRow): RowVersion {
  return { operationId, quantity, notes };
}

function getLocationName(view: InventoryView, locationId: string): string {
  const location = view.getLocation(locationId);
  if (!location) throw new InventoryEditError("location_not_found");
  return location.name;
}

function planRowEffect(
  view: InventoryView,
  fixture: InventoryFixture,
  locationId: string,
  getValue: (current: RowValue) => RowValue | null,
): RowEffect {
  const row = view.findRow(locationId, fixture.id);
  const after = getValue(row ?? { quantity: 0, notes: "" });
  if (after && after.quantity < 0) throw new InventoryEditError("insufficient_quantity");
  if (after && after.quantity > MAX_QUANTITY) throw new InventoryEditError("quantity_limit");
  return { fixture, locationId, before: row ? getRowVersion(row) : null, after };
}

function planRowEdit(view: InventoryView, edit: EditOfType<"set" | "delete">): EditPlan {
  const subject = `${edit.fixture.name} at ${getLocationName(view, edit.locationId)}`;
  const after = edit.type === "set" ? { quantity: edit.quantity, notes: edit.notes } : null;
  return {
    edit,
    description: after ? `Set ${subject} to ${formatNumber(after.quantity)}` : `Delete ${subject}`,
    rowEffects: [planRowEffect(view, edit.fixture, edit.locationId, () => after)],
    locationEffect: null,
  };
}

function planMove(view: InventoryView, edit: EditOfType<"move">): EditPlan {
  const { fixture, locationId, toLocationId, quantity: movedCount } = edit;
  if (locationId === toLocationId) throw new InventoryEditError("same_location");
  const route = `from ${getLocationName(view, locationId)} to ${getLocationName(view, toLocationId)}`;
  const source = planRowEffect(view, fixture, locationId, ({ quantity, notes }) =>
    quantity === movedCount && notes === "" ? null : { quantity: quantity - movedCount, notes },
  );
  const destination = planRowEffect(view, fixture, toLocationId, ({ quantity, notes }) => ({
    quantity: quantity + movedCount,
    notes,
  }));
  return {
    edit,
    description: `Move ${formatNumber(movedCount)} × ${fixture.name} ${route}`,
    rowEffects: [source, destination],
    locationEffect: null,
  };
}

function planLocationName(
  view: InventoryView,
  edit: EditOfType<"create_location" | "rename_location">,
): EditPlan {
  const { locationId, name } = edit;
  const sameNameLocation = view.findLocationByName(name);
  if (sameNameLocation && sameNameLocation.id !== locationId)
    throw new InventoryEditError("location_name_taken");
  const description =
    edit.type === "create_location"
      ? `Add the location ${name}`
      : `Rename ${getLocationName(view, locationId)} to ${name}`;
  return { edit, description, rowEffects: [], locationEffect: { id: locationId, name, deleted: false } };
}

function planLocationDeletion(view: InventoryView, edit: EditOfType<"delete_location">): EditPlan {
  const { locationId, destinationLocationId } = edit;
  const name = getLocationName(view, locationId);
  const rows = view.listLocationRows(locationId);
  const rowEffects = rows.map(({ fixture }) => planRowEffect(view, fixture, locationId, () => null));
  const plan = { edit, rowEffects, locationEffect: { id: locationId, name, deleted: true } };
  if (destinationLocationId === null) {
    if (rows.some(({ quantity }) => quantity > 0)) throw new InventoryEditError("location_not_empty");
    return { ...plan, description: `Delete the location ${name}` };
  }

  if (destinationLocationId === locationId) throw new InventoryEditError("same_location");
  const additions = rows.map((row) =>
    planRowEffect(view, row.fixture, destinationLocationId, ({ quantity, notes }) => ({
      quantity: quantity + row.quantity,
      notes: joinNotes(notes, row.notes),
    })),
  );
  return {
    ...plan,
    description: `Delete ${name} and move its stock to ${getLocationName(view, destinationLocationId)}`,
    rowEffects: [...rowEffects, ...additions],
  };
}

/** Returns the effects that `edit` has on `view`. Throws InventoryEditError when the edit is impossible. */
export function planEdit(view: InventoryView, edit: InventoryEdit): EditPlan {
  switch (edit.type) {
    case "set":
    case "delete":
      return planRowEdit(view, edit);
    case "move":
      return planMove(view, edit);
    case "create_location":
    case "rename_location":
      return planLocationName(view, edit);
    case "delete_location":
      return planLocationDeletion(view, edit);
  }
}
