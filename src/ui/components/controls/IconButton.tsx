import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { colours, radii, sizes, type Tone } from "../../theme/theme";
import { Icon, type IconName } from "../Icon";

interface IconButtonProps {
  readonly icon: IconName;
  /** The accessible name. */
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: Tone;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colours.pressed },
  disabled: { opacity: 0.35 },
});
