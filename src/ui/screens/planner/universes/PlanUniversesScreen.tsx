import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { countChannels, formatAddressRange, UNIVERSE_SIZE } from "../../../../domain/dmx/address";
import type { PlanRow } from "../../../../domain/dmx/plan";
import { analysePlan } from "../../../../domain/dmx/planAnalysis";
import { formatRowName } from "../../../../domain/dmx/planLabels";
import type { UniverseMap } from "../../../../domain/dmx/universeMap";
import { formatNumber } from "../../../../domain/format/numbers";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/layout/Card";
import { Page } from "../../../components/layout/Page";
import type { StackScreenProps } from "../../../navigation/routes";
import { getRowColour } from "../../../theme/planColours";
import { radii, spacing } from "../../../theme/theme";
import { ColumnList } from "../ColumnList";
import { FigureGrid } from "../FigureGrid";
import { PlanLoader } from "../PlanLoader";
import { WarningLine } from "../WarningLine";
import { UniverseGrid } from "./UniverseGrid";

const MAX_LEGEND_ROW_COUNT = 12;
const MIN_CARD_WIDTH = 360;

interface UniverseProps {
  readonly map: UniverseMap;
  readonly rows: readonly PlanRow[];
}

function RowLegend({ map, rows }: UniverseProps): ReactElement {
  const rowIndexes = [...new Set(map.blocks.map((block) => block.rowIndex))];
  const omittedCount = rowIndexes.length - MAX_LEGEND_ROW_COUNT;
  return (
    <View style={styles.legend}>
      {rowIndexes.slice(0, MAX_LEGEND_ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: getRowColour(rowIndex) }]} />
          <AppText variant="caption" numberOfLines={1} style={styles.legendName}>
            {rows[rowIndex] && formatRowName(rows[rowIndex])}
          </AppText>
        </View>
      ))}
      {omittedCount > 0 && (
        <AppText variant="caption" tone="textSecondary">
          and {formatNumber(omittedCount)} more
        </AppText>
      )}
    </View>
  );
}

function UniverseCard({ map, rows }: UniverseProps): ReactElement {
  const { largestFreeRange, overlapChannelCount, overlapRanges, usedChannelCount } = map;
  const largestFreeBlock = largestFreeRange
    ? `${formatAddressRange(largestFreeRange)} · ${countChannels(largestFreeRange)} ch`
    : "None";
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        Universe {map.universe}
      </AppText>
      <UniverseGrid map={map} />
      <RowLegend map={map} rows={rows} />
      <FigureGrid
        figures={[
          { label: "Used", value: String(usedChannelCount) },
          { label: "Free", value: String(UNIVERSE_SIZE - usedChannelCount) },
          {
            label: "Overlapping",
            value: String(overlapChannelCount),
            tone: overlapChannelCount > 0 ? "error" : "text",
          },
        ]}
      />
      <FigureGrid figures={[{ label: "Largest free block", value: largestFreeBlock }]} />
      {overlapRanges.length > 0 && (
        <WarningLine message={`Overlap at ${overlapRanges.map(formatAddressRange).join(", ")}`} />
      )}
    </Card>
  );
}

export function PlanUniversesScreen({ route }: StackScreenProps<"PlanUniverses">): ReactElement {
  const maxColumnCount = Math.floor(useWindowDimensions().width / MIN_CARD_WIDTH);
  return (
    <PlanLoader planId={route.params.planId}>
      {({ name, rows }) => (
        <Page title="Universes" subtitle={name}>
          <ColumnList
            columnCount={Math.max(1, Math.min(maxColumnCount, analysePlan(rows).totals.universeCount))}
            data={analysePlan(rows).universeMaps}
            keyExtractor={(map) => String(map.universe)}
            renderItem={(map) => <UniverseCard map={map} rows={rows} />}
          />
        </Page>
      )}
    </PlanLoader>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  legendName: { flexShrink: 1 },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
