import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { CatalogueChange } from "../../../../domain/dmx/fixtureSnapshot";
import type { PlanRow } from "../../../../domain/dmx/plan";
import type { PlanAnalysis } from "../../../../domain/dmx/planAnalysis";
import {
  describeAddressErrors,
  describeCatalogueChange,
  describeDuplicateNumbers,
  formatFixtureNumbers,
  formatMode,
  formatRowRanges,
} from "../../../../domain/dmx/planLabels";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useUnitSystem } from "../../../hooks/useUnitSystem";
import { getRowColour } from "../../../theme/planColours";
import { colours, fonts, sizes, spacing } from "../../../theme/theme";
import { PressableCard } from "../PressableCard";
import { WarningLine } from "../WarningLine";

/** Below this width the ranges wrap under the name. */
const MIN_NAME_WIDTH = 130;

interface PlanRowCardProps {
  readonly row: PlanRow;
  readonly rowIndex: number;
  readonly analysis: PlanAnalysis;
  readonly catalogueChange: CatalogueChange | null;
  readonly onPress: () => void;
}

export function PlanRowCard({
  row,
  rowIndex,
  analysis,
  catalogueChange,
  onPress,
}: PlanRowCardProps): ReactElement {
  const unitSystem = useUnitSystem();
  const errors = describeAddressErrors(row, analysis);
  const notes = [
    describeDuplicateNumbers(row, analysis),
    catalogueChange && describeCatalogueChange(row, catalogueChange, unitSystem),
  ].filter((note) => note !== null);
  const details = [row.position, formatFixtureNumbers(row), row.isSameAddress && "Same address"].filter(
    Boolean,
  );
  const ranges = formatRowRanges(row);
  const label = [
    `${row.quantity} × ${row.fixtureName}`,
    formatMode(row),
    ...details,
    ...ranges,
    row.isLocked && "Locked",
    ...errors,
    ...notes,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <PressableCard
      label={label}
      onPress={onPress}
      style={[styles.card, errors.length > 0 && styles.invalidCard]}
    >
      <View style={[styles.stripe, { backgroundColor: getRowColour(rowIndex) }]} />
      <AppText variant="figureHeading" style={styles.quantity}>
        {row.quantity}×
      </AppText>
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.names}>
            <AppText variant="strong" numberOfLines={2}>
              {row.fixtureName}
            </AppText>
            <AppText variant="caption" tone="textSecondary">
              {formatMode(row)}
              {details.length > 0 && `\n${details.join(" · ")}`}
            </AppText>
          </View>
          <View style={styles.ranges}>
            {row.isLocked && <Icon name="lock" size="sm" tone="accent" />}
            <AppText
              variant="figureCaption"
              tone={errors.length > 0 ? "error" : "text"}
              style={styles.rangeText}
            >
              {ranges.join("\n")}
            </AppText>
          </View>
        </View>
        {errors.map((error) => (
          <WarningLine key={error} message={error} />
        ))}
        {notes.map((note) => (
          <WarningLine key={note} message={note} tone="accent" />
        ))}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.surface,
  },
  invalidCard: { borderColor: colours.error },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: spacing.xs },
  quantity: { minWidth: sizes.touchTarget - spacing.xs, textAlign: "right" },
  body: { flex: 1, gap: spacing.xs },
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  names: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  ranges: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  rangeText: { fontFamily: fonts.monoBold },
});
