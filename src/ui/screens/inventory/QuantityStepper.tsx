import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { formatNumber } from "../../../domain/format/numbers";
import { type InventoryRow, MAX_QUANTITY } from "../../../domain/inventory/inventory";
import { AppText } from "../../components/AppText";
import { getRaisedStyle } from "../../components/controls/Tile";
import { describeError } from "../../components/feedback/describeError";
import { useToast } from "../../components/feedback/ToastProvider";
import { Icon } from "../../components/Icon";
import { useServices } from "../../hooks/useServices";
import { sizes, spacing, textStyles } from "../../theme/theme";

interface QuantityStepperProps {
  readonly row: InventoryRow;
  /** Names the row in the buttons' accessible names. */
  readonly rowName: string;
  readonly isLarge?: boolean;
}

/** − and + for counting. Plain pressables report every tap at once; RaisedButton waits for its animation. */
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
      <Pressable
        role="button"
        aria-label={`${step > 0 ? "Add" : "Remove"} one ${rowName}`}
        disabled={isDisabled}
        onPress={() => stepQuantity(step)}
        style={[styles.target, isDisabled && styles.disabled]}
      >
        {({ pressed }) => (
          <View style={[getRaisedStyle("neutral", pressed), isLarge ? styles.largeFace : styles.face]}>
            <Icon name={step > 0 ? "plus" : "minus"} size={isLarge ? "xl" : "md"} />
          </View>
        )}
      </Pressable>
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
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.35 },
  face: { width: sizes.touchTarget - spacing.sm, height: sizes.touchTarget - spacing.xs },
  largeFace: { width: 1.5 * sizes.touchTarget, height: 1.5 * sizes.touchTarget },
  quantity: { minWidth: sizes.touchTarget - spacing.sm, textAlign: "center" },
  largeQuantity: {
    flex: 1,
    fontSize: 1.6 * textStyles.figureTitle.fontSize,
    lineHeight: 1.6 * textStyles.figureTitle.lineHeight,
  },
});
