import { formatNumber } from "../format/numbers";
import { MAX_QUANTITY } from "./inventory";

/** User text for the reasons that the device or the server can have to refuse an edit. */
export const EDIT_REFUSAL_MESSAGES = {
  fixture_not_found: "This fixture is not in the catalogue.",
  location_not_found: "The location no longer exists.",
  location_name_taken: "Another location already has this name.",
  location_not_empty: "The location holds stock. Choose where it goes.",
  same_location: "The units are already at that location.",
  insufficient_quantity: "There are not that many units at this location.",
  quantity_limit: `A row can hold at most ${formatNumber(MAX_QUANTITY)} units.`,
} as const;

export type EditRefusalCode = keyof typeof EDIT_REFUSAL_MESSAGES;

export class InventoryEditError extends Error {
  override readonly name = "InventoryEditError";

  constructor(readonly code: EditRefusalCode) {
    super(`Inventory edit refused: ${code}`);
  }
}
