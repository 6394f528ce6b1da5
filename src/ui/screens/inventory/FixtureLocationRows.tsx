import type { ReactElement } from "react";
import { formatCount } from "../../../domain/format/numbers";
import type { InventoryRow } from "../../../domain/inventory/inventory";
import { useInventory } from "../../hooks/useCompany";
import { SummaryRow } from "../../components/controls/SummaryRow";

interface FixtureLocationRowsProps {
  /** Rows of one fixture. */
  readonly rows: readonly InventoryRow[];
  readonly onPress: (row: InventoryRow) => void;
}

/** One line for each location that holds a fixture, in order of name. */
export function FixtureLocationRows({ rows, onPress }: FixtureLocationRowsProps): ReactElement {
  const locations = useInventory((view) => view.getLocations());
  const rowsByLocationId = new Map(rows.map((row) => [row.locationId, row]));
  return (
    <>
      {locations.map(({ id, name }) => {
        const row = rowsByLocationId.get(id);
        if (!row) return null;
        return (
          <SummaryRow
            key={id}
            icon="map-marker-outline"
            label={name}
            description={row.pendingSync ? "Pending" : row.notes || undefined}
            value={formatCount(row.quantity, "unit")}
            valueTone="text"
            onPress={() => onPress(row)}
          />
        );
      })}
    </>
  );
}
