import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { spacing, type Tone } from "../../theme/theme";

export interface Figure {
  readonly label: string;
  readonly value: string;
  readonly tone?: Tone;
}

/** Labelled figures side by side, wrapping when they do not fit. */
export function FigureGrid({ figures }: { readonly figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" tone="textSecondary">
            {label}
          </AppText>
          <AppText variant="figureHeading" tone={tone}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // The minimum width aligns the columns of neighbouring cards.
  figure: { flexGrow: 1, minWidth: "20%" },
});
