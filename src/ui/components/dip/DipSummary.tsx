import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DipLayout } from "../../../domain/dip/dipLayout";
import { formatAddressSum, type OnSwitches } from "../../../domain/dip/dipSwitches";
import { formatList } from "../../../domain/format/text";
import { fonts, spacing } from "../../theme/theme";
import { AppText } from "../AppText";

interface DipSummaryProps {
  readonly onSwitches: OnSwitches;
  readonly layout: DipLayout;
}

/** The switches in words, and the sum that gives their address. */
export function DipSummary({ onSwitches, layout }: DipSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <AppText aria-live="polite" variant="heading" style={styles.sentence}>
        {onSwitches.length === 0 ? (
          "All switches off"
        ) : (
          <>
            {onSwitches.length === 1 ? "Switch " : "Switches "}
            <AppText variant="heading" tone="accent">
              {formatList(onSwitches)}
            </AppText>
            {" on"}
          </>
        )}
      </AppText>
      <AppText variant="figureCaption" tone="textSecondary" style={styles.sum}>
        {formatAddressSum(onSwitches, layout)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  sentence: { fontFamily: fonts.regular, textAlign: "center" },
  sum: { textAlign: "center" },
});
