import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { type DmxAddress, formatAddress } from "../../../domain/dmx/address";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { colours, sizes, spacing } from "../../theme/theme";

interface UnitRowProps {
  readonly title: string;
  readonly description: string;
  readonly address: DmxAddress;
  /** Undefined where units are not ticked off. */
  readonly isTicked?: boolean;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function UnitRow({
  title,
  description,
  address,
  isTicked,
  isSelected,
  onPress,
}: UnitRowProps): ReactElement {
  const addressText = formatAddress(address);
  return (
    <Pressable
      role="button"
      aria-label={[title, description, addressText, isTicked && "set"].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, isSelected && styles.selected, pressed && styles.pressed]}
    >
      {isTicked !== undefined && (
        <Icon
          name={isTicked ? "check-circle" : "circle-outline"}
          tone={isTicked ? "success" : "textSecondary"}
        />
      )}
      <View style={styles.labels}>
        <AppText variant="strong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
          {description}
        </AppText>
      </View>
      <AppText variant="figureTitle" maxFontSizeMultiplier={1.3}>
        {addressText}
      </AppText>
      {isTicked === undefined && <Icon name="chevron-right" size="md" tone="textSecondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.rowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md - 3,
    paddingRight: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colours.transparent,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  selected: { borderLeftColor: colours.accent, backgroundColor: colours.surface },
  pressed: { backgroundColor: colours.pressed },
  labels: { flex: 1 },
});
