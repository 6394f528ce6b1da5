import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { buttonColours, radii, sizes, spacing, type ButtonVariant } from "../../theme/theme";
import { Icon, type IconName } from "../Icon";

const CORNER_SIZE = 40;
const CORNER_HIT_SLOP = (sizes.touchTarget - CORNER_SIZE) / 2;

export interface TileCorner {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
}

interface TileProps {
  /** The accessible name. */
  readonly label: string;
  readonly onPress: () => void;
  readonly corner: TileCorner;
  readonly variant?: ButtonVariant;
  readonly children: ReactNode;
}

/** A raised grid cell with a second button on its corner. Unlike RaisedButton it grows with its content. */
export function Tile({ label, onPress, corner, variant = "neutral", children }: TileProps): ReactElement {
  const cornerVariant = corner.variant ?? "primary";
  return (
    <View style={styles.cell}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.face, getRaisedStyle(variant, pressed)]}
      >
        {children}
      </Pressable>
      <Pressable
        role="button"
        aria-label={corner.label}
        hitSlop={CORNER_HIT_SLOP}
        onPress={() => corner.onPress()}
        style={({ pressed }) => [styles.corner, getRaisedStyle(cornerVariant, pressed)]}
      >
        <Icon name={corner.icon} size="md" tone={buttonColours[cornerVariant].label} />
      </Pressable>
    </View>
  );
}

export function getRaisedStyle(variant: ButtonVariant, isPressed: boolean): StyleProp<ViewStyle> {
  const { fill, edge } = buttonColours[variant];
  return [styles.raised, { backgroundColor: fill, borderBottomColor: edge }, isPressed && styles.pressed];
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  raised: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
    borderBottomWidth: sizes.buttonEdge,
  },
  pressed: { opacity: 0.85, transform: [{ translateY: sizes.buttonEdge / 2 }] },
  face: { flexGrow: 1, minHeight: 112, padding: spacing.sm, paddingBottom: spacing.xl + spacing.xs },
  corner: { position: "absolute", right: 0, bottom: 0, width: CORNER_SIZE, height: CORNER_SIZE },
});
