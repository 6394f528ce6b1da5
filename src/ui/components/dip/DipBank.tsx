import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { type DipLayout, isFunctionSwitch, listSwitchNumbers } from "../../../domain/dip/dipLayout";
import { describeSwitches, getSwitchValue, type OnSwitches } from "../../../domain/dip/dipSwitches";
import { useIsTablet } from "../../hooks/useLayout";
import { dipColours, dipSizes } from "../../theme/dipTheme";
import { fontSizes, radii, sizes, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { DipLever } from "./DipLever";

interface DipBankProps {
  readonly onSwitches: OnSwitches;
  readonly layout: DipLayout;
  /** Without it the bank is a drawing, and a function switch has no lever. */
  readonly onToggle?: (switchNumber: number) => void;
  /** Greys the housing while the switches do not match the address beside them. */
  readonly isInactive?: boolean;
}

/** A row of DIP switches as they appear on the fixture. */
export function DipBank({ onSwitches, layout, onToggle, isInactive }: DipBankProps): ReactElement {
  const phoneSlotHeight = onToggle ? dipSizes.slotHeight : dipSizes.compactSlotHeight;
  const slotHeight = useIsTablet() ? dipSizes.tabletSlotHeight : phoneSlotHeight;

  function renderSwitch(switchNumber: number): ReactElement {
    const isOn = onSwitches.includes(switchNumber);
    const isFunction = isFunctionSwitch(switchNumber, layout);
    const content = (
      <>
        <DipLever isUp={isFunction && !onToggle ? null : isOn !== layout.isOnDown} slotHeight={slotHeight} />
        <AppText variant="figureHeading" maxFontSizeMultiplier={1.2} style={styles.number}>
          {switchNumber}
        </AppText>
        <AppText variant="figureCaption" allowFontScaling={false} style={styles.value}>
          {isFunction ? "Fn" : getSwitchValue(switchNumber, layout)}
        </AppText>
      </>
    );
    if (!onToggle) {
      return (
        <View key={switchNumber} style={styles.switch}>
          {content}
        </View>
      );
    }
    return (
      <Pressable
        key={switchNumber}
        role="switch"
        aria-label={`Switch ${switchNumber}`}
        aria-checked={isOn}
        onPress={() => onToggle(switchNumber)}
        style={({ pressed }) => [styles.switch, pressed && styles.pressed]}
      >
        {content}
      </Pressable>
    );
  }

  return (
    <View
      accessible={!onToggle}
      role={onToggle ? "group" : "img"}
      aria-label={onToggle ? "DIP switches" : describeSwitches(onSwitches)}
      style={[styles.housing, isInactive && styles.inactiveHousing]}
    >
      <View style={styles.legend}>
        <AppText variant="heading">ON</AppText>
        <Icon name={layout.isOnDown ? "arrow-down-bold" : "arrow-up-bold"} size="md" />
      </View>
      <View style={styles.switches}>{listSwitchNumbers(layout).map(renderSwitch)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  housing: {
    gap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    borderBottomWidth: sizes.buttonEdge + 2,
    borderBottomColor: dipColours.housingEdge,
    backgroundColor: dipColours.housing,
  },
  inactiveHousing: {
    borderBottomColor: dipColours.inactiveHousingEdge,
    backgroundColor: dipColours.inactiveHousing,
  },
  legend: { flexDirection: "row", alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.xs },
  switches: { flexDirection: "row" },
  switch: { flex: 1, alignItems: "center", paddingHorizontal: "1%" },
  pressed: { opacity: 0.8 },
  number: { marginTop: spacing.sm },
  value: { fontSize: fontSizes.xs, lineHeight: 16 },
});
