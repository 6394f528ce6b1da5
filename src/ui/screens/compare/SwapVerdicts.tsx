import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import {
  type Comparison,
  type ComparisonColumn,
  formatSwapQuestion,
} from "../../../domain/compare/comparison";
import type { SwapOutcome } from "../../../domain/compare/swapVerdict";
import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { colours, radii, sizes, spacing, type Tone } from "../../theme/theme";
import { tableStyles, useLabelWidth } from "./tableLayout";

const OUTCOME_STYLES: Readonly<Record<SwapOutcome, { readonly icon: IconName; readonly tone: Tone }>> = {
  direct: { icon: "check-circle", tone: "success" },
  check: { icon: "check-circle-outline", tone: "success" },
  new_profile: { icon: "alert", tone: "accent" },
  repatch: { icon: "close-circle", tone: "error" },
};

interface SwapVerdictsProps {
  readonly comparison: Comparison;
  readonly onChooseMode: (column: ComparisonColumn) => void;
}

/** The chosen mode of each fixture, and whether each can replace the first. */
export function SwapVerdicts({ comparison, onChooseMode }: SwapVerdictsProps): ReactElement {
  const labelWidth = useLabelWidth();
  return (
    <>
      <View style={tableStyles.columns}>
        <View style={{ width: labelWidth }} />
        {comparison.columns.map((column) => (
          <View key={column.fixture.id} style={tableStyles.cell}>
            <Pressable
              role="button"
              aria-label={`${column.fixture.name} mode: ${column.mode.name}, ${column.mode.footprint} channels`}
              onPress={() => onChooseMode(column)}
              style={({ pressed }) => [styles.modeButton, pressed && styles.pressed]}
            >
              <View style={styles.footprint}>
                <AppText variant="captionStrong">{`${column.mode.footprint} ch`}</AppText>
                <Icon name="chevron-down" size="sm" />
              </View>
              <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
                {column.mode.name}
              </AppText>
            </Pressable>
          </View>
        ))}
      </View>
      <View style={styles.verdicts}>
        <SectionHeading title={formatSwapQuestion(comparison)} />
        <Card style={styles.card}>
          {comparison.columns.map(
            ({ fixture, verdict }) =>
              verdict && (
                <View key={fixture.id} accessible style={styles.verdict}>
                  <Icon
                    name={OUTCOME_STYLES[verdict.outcome].icon}
                    tone={OUTCOME_STYLES[verdict.outcome].tone}
                  />
                  <View style={styles.verdictText}>
                    <AppText variant="strong">{fixture.name}</AppText>
                    <AppText variant="strong" tone={OUTCOME_STYLES[verdict.outcome].tone}>
                      {verdict.headline}
                    </AppText>
                    <AppText variant="caption" tone="textSecondary">
                      {verdict.explanation}
                    </AppText>
                  </View>
                </View>
              ),
          )}
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  modeButton: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm - 2,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colours.pressed },
  footprint: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  verdicts: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  card: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  verdict: { flexGrow: 1, flexShrink: 1, flexBasis: 260, flexDirection: "row", gap: spacing.sm },
  verdictText: { flex: 1 },
});
