import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { colours, radii, sizes, spacing, type Tone } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

interface TextButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly tone?: Tone;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
}

/** A flat button for secondary actions. */
export function TextButton(props: TextButtonProps): ReactElement {
  const { label, onPress, icon, accessibilityLabel, isDisabled = false } = props;
  const tone = isDisabled ? "textSecondary" : (props.tone ?? "link");
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {icon && <Icon name={icon} size="md" tone={tone} />}
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  pressed: { backgroundColor: colours.pressed },
  label: { flexShrink: 1, textAlign: "center" },
});
