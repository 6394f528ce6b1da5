import type { ReactElement } from "react";
import { formatNumber } from "../../../domain/format/numbers";
import { useInventory } from "../../hooks/useCompany";
import { Badge } from "../Badge";

/** The selected company's units of a fixture. Renders nothing when it has none. */
export function OwnedQuantityBadge({ fixtureId }: { readonly fixtureId: string }): ReactElement | null {
  const quantity = useInventory((view) => view.getOwnedQuantity(fixtureId));
  return quantity > 0 ? <Badge label={`× ${formatNumber(quantity)}`} tone="success" /> : null;
}
