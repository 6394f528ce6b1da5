import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { analysePlan } from "../../../domain/dmx/planAnalysis";
import { NO_POSITION_LABEL } from "../../../domain/dmx/planLabels";
import { calculatePositionTotals, type PlanTotals } from "../../../domain/dmx/planTotals";
import { formatCount } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/layout/Card";
import { Page } from "../../components/layout/Page";
import { SectionHeading } from "../../components/layout/SectionHeading";
import type { StackScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme/theme";
import { ColumnList } from "./ColumnList";
import { PlanLoader } from "./PlanLoader";
import { TotalsSummary } from "./TotalsSummary";

function TotalsCard({
  title,
  totals,
}: {
  readonly title: string;
  readonly totals: PlanTotals;
}): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText tone="textSecondary">{formatCount(totals.unitCount, "fixture")}</AppText>
      </View>
      <TotalsSummary totals={totals} />
    </Card>
  );
}

export function PlanTotalsScreen({ route }: StackScreenProps<"PlanTotals">): ReactElement {
  return (
    <PlanLoader planId={route.params.planId}>
      {({ name, rows }) => {
        const hasPositions = rows.some((row) => row.position);
        return (
          <Page title="Totals" subtitle={name}>
            <ColumnList
              data={hasPositions ? calculatePositionTotals(rows) : []}
              keyExtractor={({ position }) => position}
              renderItem={(totals) => (
                <TotalsCard title={totals.position || NO_POSITION_LABEL} totals={totals} />
              )}
              header={
                <>
                  <TotalsCard title="Whole plan" totals={analysePlan(rows).totals} />
                  <SectionHeading title="By position" />
                  {!hasPositions && (
                    <AppText tone="textSecondary">
                      Give rows a position, such as LX1, to see the power and weight on each bar.
                    </AppText>
                  )}
                </>
              }
              footer={
                <AppText variant="caption" tone="textSecondary">
                  Weights are of the fixtures alone, without clamps, cable or accessories.
                </AppText>
              }
            />
          </Page>
        );
      }}
    </PlanLoader>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  title: { flex: 1 },
});
