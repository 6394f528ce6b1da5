import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { colours, radii, sizes, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly isSelected?: boolean;
  readonly trailingIcon?: IconName;
  readonly role?: "button" | "radio" | "checkbox";
  readonly accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, isSelected = false, trailingIcon, role = "button", accessibilityLabel } = props;
  const tone = isSelected ? "background" : "text";
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            trailingIcon && styles.withIcon,
            isSelected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <AppText variant="captionStrong" tone={tone} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} size="sm" tone={tone} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: sizes.chipHeight,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.pill,
  },
  withIcon: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  selected: { backgroundColor: colours.accent, borderColor: colours.accent },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
});
