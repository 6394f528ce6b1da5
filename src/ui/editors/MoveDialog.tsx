import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { formatCount } from "../../domain/format/numbers";
import { createIntegerTextSchema } from "../../domain/forms/numberText";
import type { InventoryRow } from "../../domain/inventory/inventory";
import { locationIdSchema } from "../../domain/inventory/inventoryForms";
import { FormDialog } from "../components/dialogs/FormDialog";
import { describeError } from "../components/feedback/describeError";
import { FormTextField } from "../components/forms/FormTextField";
import { useServices } from "../hooks/useServices";
import { LocationField } from "./LocationField";

export interface CompletedMove {
  readonly toLocationId: string;
  readonly quantity: number;
}

interface MoveDialogProps {
  readonly row: InventoryRow;
  readonly onClose: (move: CompletedMove | null) => void;
}

export function MoveDialog({ row, onClose }: MoveDialogProps): ReactElement {
  const { inventoryEdits } = useServices();
  const schema = z.object({
    toLocationId: locationIdSchema,
    quantity: createIntegerTextSchema(1, row.quantity),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { toLocationId: "", quantity: String(row.quantity) },
  });
  const { field: destinationField } = useController({ control, name: "toLocationId" });

  const moveUnits = handleSubmit(async (move) => {
    try {
      await inventoryEdits.moveUnits(row, move.toLocationId, move.quantity);
      onClose(move);
    } catch (error) {
      setError("quantity", { message: describeError(error) });
    }
  });

  return (
    <FormDialog
      title={`Move ${row.fixture.name}`}
      confirmLabel="Move"
      isDirty={formState.isDirty}
      isBusy={formState.isSubmitting}
      onSubmit={moveUnits}
      onCancel={() => onClose(null)}
    >
      <LocationField label="From" locationId={row.locationId} />
      <LocationField
        label="To"
        locationId={destinationField.value}
        onChange={destinationField.onChange}
        excludedLocationId={row.locationId}
        error={formState.errors.toLocationId?.message}
      />
      <FormTextField
        control={control}
        name="quantity"
        label="Quantity to move"
        inputMode="numeric"
        hint={`${formatCount(row.quantity, "unit")} available`}
      />
    </FormDialog>
  );
}
