import { memo, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { FIXTURE_TYPE_LABELS, formatFootprints } from "../../../domain/catalogue/labels";
import { formatWatts } from "../../../domain/format/units";
import { getHighlights, type TextSegment } from "../../../domain/search/highlight";
import { catalogueSizes } from "../../theme/catalogueSizes";
import { colours, fonts, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { FixtureMarks } from "./FixtureMarks";
import { FixtureThumbnail } from "./FixtureThumbnail";

interface FixtureRowProps {
  readonly fixture: FixtureSummary;
  readonly onPress: (fixture: FixtureSummary) => void;
  readonly isSelected?: boolean;
  readonly badge?: ReactNode;
  readonly highlightTerms?: readonly string[];
}

function renderSegments(segments: readonly TextSegment[]): ReactNode {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

/** Has no label of its own, so that a screen reader also reads its marks. */
export const FixtureRow = memo(function FixtureRow(props: FixtureRowProps): ReactElement {
  const { fixture, onPress, isSelected = false, badge, highlightTerms = [] } = props;
  const highlights = getHighlights(fixture.name, fixture.brandName, highlightTerms);
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(fixture)}
      style={({ pressed }) => [styles.row, isSelected && styles.selected, pressed && styles.pressed]}
    >
      {isSelected && <View style={styles.selectionMark} />}
      <View style={styles.content}>
        <FixtureThumbnail fixture={fixture} backgroundColour={isSelected ? colours.background : undefined} />
        <View style={styles.labels}>
          <AppText variant="strong" numberOfLines={3}>
            {renderSegments(highlights.name)}
          </AppText>
          <View style={styles.details}>
            <AppText variant="caption" tone="textSecondary" style={styles.brand}>
              {renderSegments(highlights.brandName)}
              {` · ${FIXTURE_TYPE_LABELS[fixture.type]}`}
            </AppText>
            <FixtureMarks fixtureId={fixture.id} />
            {badge}
          </View>
        </View>
        <View style={styles.figures}>
          {fixture.powerW !== null && <AppText variant="figure">{formatWatts(fixture.powerW)}</AppText>}
          {fixture.footprints.length > 0 && (
            <AppText variant="figureCaption" tone="textSecondary" style={styles.footprints}>
              {formatFootprints(fixture.footprints)}
            </AppText>
          )}
        </View>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, paddingHorizontal: spacing.md, backgroundColor: colours.background },
  selected: { backgroundColor: colours.surface },
  pressed: { backgroundColor: colours.pressed },
  selectionMark: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: catalogueSizes.selectionMarkWidth,
    backgroundColor: colours.accent,
  },
  content: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  labels: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs },
  brand: { flexShrink: 1 },
  match: { color: colours.accent, fontFamily: fonts.bold },
  figures: { maxWidth: "30%", alignItems: "flex-end" },
  footprints: { textAlign: "right" },
});
