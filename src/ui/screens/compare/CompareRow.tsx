import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type ComparisonRow, DIFFERENCE_LABELS, isAbsentValue } from "../../../domain/compare/comparisonRows";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { colours, fontSizes, spacing } from "../../theme/theme";
import { tableStyles, useIsCrowded, useLabelWidth } from "./tableLayout";

interface CompareRowProps {
  readonly row: ComparisonRow;
  readonly fixtureNames: readonly string[];
}

function describeRow({ label, values, difference }: ComparisonRow, fixtureNames: readonly string[]): string {
  const heading = difference === null ? label : `${label}, ${DIFFERENCE_LABELS[difference].toLowerCase()}`;
  return `${heading}: ${values.map((value, index) => `${fixtureNames[index]} ${value}`).join("; ")}`;
}

export const CompareRow = memo(function CompareRow({ row, fixtureNames }: CompareRowProps): ReactElement {
  const labelWidth = useLabelWidth();
  const isCrowded = useIsCrowded(fixtureNames.length);
  const isLabelAbove = labelWidth === 0;
  const tone = row.difference === null ? "textSecondary" : "accent";
  const label = (
    <View style={[styles.label, isLabelAbove ? styles.labelAbove : { width: labelWidth }]}>
      <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.3} style={styles.labelText}>
        {row.label}
      </AppText>
      {row.difference === "content" && <Icon name="not-equal-variant" size="sm" tone={tone} />}
      {row.difference === "values" && <Badge label={DIFFERENCE_LABELS.values} tone={tone} />}
    </View>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={describeRow(row, fixtureNames)}
      style={[styles.row, row.difference !== null && styles.differentRow]}
    >
      {isLabelAbove && label}
      <View style={tableStyles.columns}>
        {!isLabelAbove && label}
        {row.values.map((value, index) => (
          <AppText
            key={index}
            variant={row.isFigure && !isAbsentValue(value) ? "figure" : "body"}
            tone={isAbsentValue(value) ? "textSecondary" : "text"}
            style={[tableStyles.cell, isCrowded && styles.crowdedValue]}
          >
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs / 2,
    paddingVertical: spacing.sm + 2,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  differentRow: { backgroundColor: colours.surface },
  label: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignSelf: "flex-start",
    columnGap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  labelAbove: { paddingLeft: spacing.md },
  labelText: { flexShrink: 1 },
  crowdedValue: { paddingRight: spacing.sm, fontSize: fontSizes.sm, lineHeight: 18 },
});
