import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { UNIVERSE_SIZE } from "../../../../domain/dmx/address";
import type { Plan } from "../../../../domain/dmx/plan";
import { analysePlan } from "../../../../domain/dmx/planAnalysis";
import { describeUnlistedFigures } from "../../../../domain/dmx/planLabels";
import { formatCount } from "../../../../domain/format/numbers";
import { AppText } from "../../../components/AppText";
import { useUnitSystem } from "../../../hooks/useUnitSystem";
import { spacing } from "../../../theme/theme";
import { PressableCard } from "../PressableCard";
import { listTotalFigures, TotalsSummary } from "../TotalsSummary";
import { UniverseBar } from "../universes/UniverseBar";

const MAX_BAR_COUNT = 4;
const BAR_HEIGHT = 22;

/** The totals and the first universes of `plan`; each card opens its full screen. */
export function PlanOverview({ plan }: { readonly plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const { totals, universeMaps } = analysePlan(plan.rows);
  const figureLabels = listTotalFigures(totals, useUnitSystem()).map(
    ({ label, value }) => `${label} ${value}`,
  );
  const omittedCount = universeMaps.length - MAX_BAR_COUNT;
  return (
    <>
      <PressableCard
        label={["Totals", ...figureLabels, ...describeUnlistedFigures(totals)].join(", ")}
        onPress={() => navigation.navigate("PlanTotals", { planId: plan.id })}
      >
        <TotalsSummary totals={totals} />
      </PressableCard>
      <PressableCard
        label={`Universe maps, ${formatCount(universeMaps.length, "universe")}`}
        onPress={() => navigation.navigate("PlanUniverses", { planId: plan.id })}
      >
        {universeMaps.slice(0, MAX_BAR_COUNT).map((map) => (
          <View key={map.universe} style={styles.universe}>
            <View style={styles.caption}>
              <AppText variant="captionStrong">Universe {map.universe}</AppText>
              <AppText variant="figureCaption" tone="textSecondary">
                {map.usedChannelCount} / {UNIVERSE_SIZE}
              </AppText>
            </View>
            <UniverseBar map={map} height={BAR_HEIGHT} />
          </View>
        ))}
        {omittedCount > 0 && (
          <AppText variant="captionStrong" tone="link">
            {formatCount(omittedCount, "more universe")}
          </AppText>
        )}
      </PressableCard>
    </>
  );
}

const styles = StyleSheet.create({
  universe: { gap: spacing.xs },
  caption: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
