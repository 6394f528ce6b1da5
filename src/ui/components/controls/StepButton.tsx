import type { ReactElement } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { type iconSizes, sizes } from "../../theme/theme";
import { Icon } from "../Icon";
import { getRaisedStyle } from "./Tile";

interface StepButtonProps {
  readonly label: string;
  readonly direction: 1 | -1;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
  readonly iconSize: keyof typeof iconSizes;
  /** Sizes the visible face. The touch target is never smaller than `sizes.touchTarget`. */
  readonly faceStyle: StyleProp<ViewStyle>;
}

/** A stepper's + or −. It reports every tap at once, where RaisedButton waits for its animation. */
export function StepButton(props: StepButtonProps): ReactElement {
  const { label, direction, isDisabled, onPress, iconSize, faceStyle } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View style={[getRaisedStyle("neutral", pressed), faceStyle]}>
          <Icon name={direction === 1 ? "plus" : "minus"} size={iconSize} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.45 },
});
