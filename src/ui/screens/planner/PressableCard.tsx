import type { ReactElement, ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { colours, radii, sizes, spacing } from "../../theme/theme";

interface PressableCardProps {
  /** The accessible name, which replaces the text of `children`. */
  readonly label: string;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export function PressableCard({ label, onPress, style, children }: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  pressed: { backgroundColor: colours.pressed },
});
