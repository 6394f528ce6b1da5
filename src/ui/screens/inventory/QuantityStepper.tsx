import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "../../../domain/format/numbers";
import { type InventoryRow, MAX_QUANTITY } from "../../../domain/inventory/inventory";
import { AppText } from "../../components/AppText";
import { StepButton } from "../../components/controls/StepButton";
import { describeError } from "../../components/feedback/describeError";
import { useToast } from "../../components/feedback/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { sizes, spacing, textStyles } from "../../theme/theme";

interface QuantityStepperProps {
  readonly row: InventoryRow;
  /** Names the row in the buttons' accessible names. */
  readonly rowName: string;
  readonly isLarge?: boolean;
}

/** − and + for counting. */
export function QuantityStepper({ row, rowName, isLarge = false }: QuantityStepperProps): ReactElement {
  const { inventoryEdits, device } = useServices();
  const showToast = useToast();

  function stepQuantity(step: number): void {
    device.haptics.play("selection");
    inventoryEdits.stepQuantity(row, step).catch((error: unknown) => {
      device.haptics.play("error");
      showToast({ message: describeError(error), isError: true });
    });
  }

  function renderButton(step: 1 | -1, isDisabled: boolean): ReactElement {
    return (
      <StepButton
        label={`${step > 0 ? "Add" : "Remove"} one ${rowName}`}
        direction={step}
        isDisabled={isDisabled}
        onPress={() => stepQuantity(step)}
        iconSize={isLarge ? "xl" : "md"}
        faceStyle={isLarge ? styles.largeFace : styles.face}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(-1, row.quantity === 0)}
      <AppText
        variant="figureHeading"
        tone={row.quantity === 0 ? "textSecondary" : "text"}
        aria-live={isLarge ? "polite" : undefined}
        maxFontSizeMultiplier={isLarge ? 1 : 1.5}
        style={[styles.quantity, isLarge && styles.largeQuantity]}
      >
        {formatNumber(row.quantity)}
      </AppText>
      {renderButton(1, row.quantity === MAX_QUANTITY)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  face: { width: sizes.touchTarget - spacing.sm, height: sizes.touchTarget - spacing.xs },
  largeFace: { width: 1.5 * sizes.touchTarget, height: 1.5 * sizes.touchTarget },
  quantity: { minWidth: sizes.touchTarget - spacing.sm, textAlign: "center" },
  largeQuantity: {
    flex: 1,
    fontSize: 1.6 * textStyles.figureTitle.fontSize,
    lineHeight: 1.6 * textStyles.figureTitle.lineHeight,
  },
});
