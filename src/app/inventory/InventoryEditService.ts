import type { InventoryEdit, RowValue } from "../../domain/inventory/edits";
import { type InventoryFixture, type InventoryRow, MAX_QUANTITY } from "../../domain/inventory/inventory";
import { getRowVersion, joinNotes, planEdit } from "../../domain/inventory/planEdit";
import type { InventoryService } from "./InventoryService";

type RowIdentity = Pick<InventoryRow, "fixture" | "locationId">;

/**
 * The user's edits to the selected company's inventory. Each works offline, resolves once it is stored,
 * and rejects with InventoryEditError or StorageError, changing nothing.
 */
export class InventoryEditService {
  constructor(
    private readonly inventory: InventoryService,
    private readonly createId: () => string,
  ) {}

  /** Adds to the row of that fixture and location if there is one. */
  addUnits(fixture: InventoryFixture, locationId: string, added: RowValue): Promise<void> {
    return this.inventory.submitEdit((view) => {
      const row = view.findRow(locationId, fixture.id);
      const quantity = (row?.quantity ?? 0) + added.quantity;
      const notes = joinNotes(row?.notes ?? "", added.notes);
      return planEdit(view, { type: "set", fixture, locationId, quantity, notes });
    });
  }

  /** Does nothing when the result would be outside 0 to MAX_QUANTITY, or the row no longer exists. */
  stepQuantity({ fixture, locationId }: RowIdentity, step: number): Promise<void> {
    return this.inventory.submitEdit((view) => {
      const row = view.findRow(locationId, fixture.id);
      const quantity = (row?.quantity ?? 0) + step;
      if (!row || quantity < 0 || quantity > MAX_QUANTITY) return null;
      return planEdit(view, { type: "set", fixture, locationId, quantity, notes: row.notes });
    });
  }

  /**
   * Saves an editor that opened on `seenRow`. A field that the user left alone keeps its current value.
   * If a changed field was also changed by someone else meanwhile, the server reports a conflict.
   */
  updateRow(seenRow: InventoryRow, edited: RowValue): Promise<void> {
    const { fixture, locationId } = seenRow;
    return this.inventory.submitEdit((view) => {
      const changedFields = (["quantity", "notes"] as const).filter(
        (field) => edited[field] !== seenRow[field],
      );
      if (changedFields.length === 0) return null;
      const row = view.findRow(locationId, fixture.id);
      const { quantity } = changedFields.includes("quantity") ? edited : (row ?? edited);
      const { notes } = changedFields.includes("notes") ? edited : (row ?? edited);
      const plan = planEdit(view, { type: "set", fixture, locationId, quantity, notes });
      if (changedFields.every((field) => row?.[field] === seenRow[field])) return plan;
      const before = getRowVersion(seenRow);
      return { ...plan, rowEffects: plan.rowEffects.map((effect) => ({ ...effect, before })) };
    });
  }

  deleteRow({ fixture, locationId }: RowIdentity): Promise<void> {
    return this.submit({ type: "delete", fixture, locationId });
  }

  moveUnits({ fixture, locationId }: RowIdentity, toLocationId: string, quantity: number): Promise<void> {
    return this.submit({ type: "move", fixture, locationId, toLocationId, quantity });
  }

  /** Resolves to the new location's ID. */
  async createLocation(name: string): Promise<string> {
    const locationId = this.createId();
    await this.submit({ type: "create_location", locationId, name });
    return locationId;
  }

  renameLocation(locationId: string, name: string): Promise<void> {
    return this.submit({ type: "rename_location", locationId, name });
  }

  /** A location that holds units needs a `destinationLocationId` for them. */
  deleteLocation(locationId: string, destinationLocationId: string | null): Promise<void> {
    return this.submit({ type: "delete_location", locationId, destinationLocationId });
  }

  private submit(edit: InventoryEdit): Promise<void> {
    return this.inventory.submitEdit((view) => planEdit(view, edit));
  }
}
