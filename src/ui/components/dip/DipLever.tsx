import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { dipColours, dipSizes } from "../../theme/dipTheme";
import { radii, sizes } from "../../theme/theme";

const SLIDE_TIMING = { duration: 110, reduceMotion: ReduceMotion.System };

interface DipLeverProps {
  /** Null draws an empty slot, for a switch whose position is not known. */
  readonly isUp: boolean | null;
  readonly slotHeight: number;
}

export function DipLever({ isUp, slotHeight }: DipLeverProps): ReactElement {
  const leverHeight = slotHeight / 2 - 2 * dipSizes.leverInset;
  const offset = isUp ? 0 : slotHeight / 2;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, SLIDE_TIMING) }],
  }));
  return (
    <View style={[styles.slot, { height: slotHeight }]}>
      {isUp !== null && <Animated.View style={[styles.lever, { height: leverHeight }, slideStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignSelf: "stretch",
    padding: dipSizes.leverInset,
    borderRadius: radii.button,
    backgroundColor: dipColours.slot,
  },
  lever: {
    borderRadius: radii.button - 1,
    borderBottomWidth: sizes.buttonEdge,
    borderBottomColor: dipColours.leverEdge,
    backgroundColor: dipColours.lever,
  },
});
