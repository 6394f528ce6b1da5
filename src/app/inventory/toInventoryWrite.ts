import type { PendingEdit } from "../../domain/inventory/edits";
import type { components } from "../../protocol/schema.generated";
import type { QueuedWrite } from "../queue/writeKind";

type InventoryWrite = components["schemas"]["InventoryWrite"];

/** Converts a queued edit to the API's shape. */
export function toInventoryWrite({ payload, timestamp }: QueuedWrite<PendingEdit>): InventoryWrite {
  const { edit, operationId, rowEffects } = payload;
  const stamp = { operationId, updatedAt: new Date(timestamp).toISOString() };
  const base = rowEffects[0]?.before ?? null;
  switch (edit.type) {
    case "set":
    case "delete": {
      const { fixture, ...fields } = edit;
      return { ...stamp, ...fields, fixtureId: fixture.id, base };
    }
    case "move": {
      const { fixture, locationId, ...fields } = edit;
      const bases = { fromBase: base, toBase: rowEffects[1]?.before ?? null };
      return { ...stamp, ...fields, ...bases, fixtureId: fixture.id, fromLocationId: locationId };
    }
    default:
      return { ...stamp, ...edit };
  }
}
