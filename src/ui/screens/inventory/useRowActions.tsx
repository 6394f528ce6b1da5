import { formatCount, formatNumber } from "../../../domain/format/numbers";
import { getRowKey, type InventoryRow } from "../../../domain/inventory/inventory";
import { useToast } from "../../components/feedback/ToastProvider";
import { type CompletedMove, MoveDialog } from "../../editors/MoveDialog";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";

interface RowActions {
  readonly moveUnits: (row: InventoryRow) => Promise<unknown>;
  readonly deleteRow: (row: InventoryRow) => Promise<unknown>;
}

/** `onRowChange` receives the destination of a move that empties the row. */
export function useRowActions(onRowChange: (rowKey: string) => void, onDelete?: () => void): RowActions {
  const { inventory, inventoryEdits } = useServices();
  const { showDialog, confirmAction } = useDialogs();
  const showToast = useToast();
  const getLocationName = (locationId: string): string | undefined =>
    inventory.state.getSnapshot().view.getLocation(locationId)?.name;

  async function moveUnits(row: InventoryRow): Promise<void> {
    const move = await showDialog<CompletedMove>((close) => <MoveDialog row={row} onClose={close} />);
    if (!move) return;
    const { toLocationId, quantity } = move;
    showToast({
      message: `Moved ${formatNumber(quantity)} × ${row.fixture.name} to ${getLocationName(toLocationId)}`,
    });
    if (quantity === row.quantity) onRowChange(getRowKey(toLocationId, row.fixture.id));
  }

  const deletion = useAction(async (row: InventoryRow) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${row.fixture.name} at ${getLocationName(row.locationId)}?`,
      message: `The count of ${formatCount(row.quantity, "unit")}${row.notes && " and the notes"} will be removed for everyone in the company.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await inventoryEdits.deleteRow(row);
    onDelete?.();
  });

  return { moveUnits, deleteRow: deletion.run };
}
