import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colours, radii, spacing, type Tone } from "../../theme/theme";

interface ProgressBarProps {
  /** The accessible name. */
  readonly label: string;
  /** From 0 to 1. */
  readonly progress: number;
  readonly tone?: Tone;
}

export function ProgressBar({ label, progress, tone = "accent" }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colours.divider,
  },
  fill: { height: "100%", borderRadius: radii.pill },
});
