import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { allowBlankText, createIntegerTextSchema } from "../../../domain/forms/numberText";
import { formatPowerRange, type PowerRange } from "../../../domain/search/filters";
import { spacing } from "../../theme/theme";
import { Chip } from "../controls/Chip";
import { Dialog } from "../dialogs/Dialog";
import { DialogActions } from "../dialogs/DialogActions";
import { FieldRow } from "../forms/FieldRow";
import { FormTextField } from "../forms/FormTextField";

const MAX_POWER_W = 99_999;

const COMMON_RANGES: readonly PowerRange[] = [
  { minW: null, maxW: 100 },
  { minW: 100, maxW: 300 },
  { minW: 300, maxW: 700 },
  { minW: 700, maxW: null },
];

const boundSchema = allowBlankText(createIntegerTextSchema(0, MAX_POWER_W));
const powerRangeSchema = z
  .object({ minW: boundSchema, maxW: boundSchema })
  .refine(({ minW, maxW }) => minW === null || maxW === null || minW <= maxW, {
    path: ["maxW"],
    message: "Can't be below the minimum.",
  });

interface PowerFilterDialogProps {
  /** Receives null when the user chose no range. */
  readonly onClose: (range: PowerRange | null) => void;
}

export function PowerFilterDialog({ onClose }: PowerFilterDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(powerRangeSchema),
    defaultValues: { minW: "", maxW: "" },
  });
  const applyRange = handleSubmit((range) =>
    onClose(range.minW === null && range.maxW === null ? null : range),
  );
  const dismissDialog = (): void => onClose(null);
  const field = { control, inputMode: "numeric", suffix: "W" } as const;

  return (
    <Dialog
      title="Filter by power"
      onDismiss={dismissDialog}
      actions={<DialogActions confirmLabel="Apply" onConfirm={applyRange} onCancel={dismissDialog} />}
    >
      <View style={styles.ranges}>
        {COMMON_RANGES.map((range) => (
          <Chip
            key={formatPowerRange(range)}
            label={formatPowerRange(range)}
            onPress={() => onClose(range)}
          />
        ))}
      </View>
      <FieldRow>
        <FormTextField {...field} name="minW" label="Minimum" />
        <FormTextField {...field} name="maxW" label="Maximum" onSubmitEditing={() => void applyRange()} />
      </FieldRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  ranges: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
