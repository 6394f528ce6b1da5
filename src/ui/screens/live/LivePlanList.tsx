import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getPlanTicks } from "../../../app/live/LiveProgressService";
import type { Plan } from "../../../domain/dmx/plan";
import { countUnits, listPlanUnits } from "../../../domain/dmx/planUnits";
import { formatCount } from "../../../domain/format/numbers";
import { countTickedUnits, formatProgress } from "../../../domain/live/unitTicks";
import { AppText } from "../../components/AppText";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { SplitView } from "../../components/layout/SplitView";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { OpenPlannerButton } from "./OpenPlannerButton";

interface LivePlanListProps {
  readonly header: ReactNode;
  readonly onSelect: (planId: string) => void;
}

export function LivePlanList({ header, onSelect }: LivePlanListProps): ReactElement {
  const { live, plans } = useServices();
  const progress = useObservable(live.progress);
  const planCount = useObservable(plans.state).recordsById.size;

  function renderPlan(plan: Plan): ReactElement {
    const unitCount = countUnits(plan.rows);
    const tickedCount = countTickedUnits(getPlanTicks(progress, plan.id), listPlanUnits(plan.rows));
    const isComplete = unitCount > 0 && tickedCount === unitCount;
    return (
      <View style={styles.item}>
        <SummaryRow
          icon={isComplete ? "check-circle" : "format-list-checks"}
          tone={isComplete ? "success" : "link"}
          label={plan.name}
          description={
            tickedCount === 0 ? formatCount(unitCount, "unit") : formatProgress(tickedCount, unitCount)
          }
          onPress={() => onSelect(plan.id)}
        />
      </View>
    );
  }

  const list = (
    <View style={[styles.list, layoutStyles.readableColumn]}>
      {header}
      {planCount === 0 ? (
        <StatusMessage
          icon="format-list-checks"
          title="No plans yet"
          message="Make a plan in the Planner, then step through it here and tick off each unit as you address it."
        >
          <OpenPlannerButton />
        </StatusMessage>
      ) : (
        <FlashList
          data={plans.listPlans()}
          keyExtractor={(plan) => plan.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <AppText tone="textSecondary" style={styles.item}>
              Choose a plan to address one unit at a time.
            </AppText>
          }
          renderItem={({ item }) => renderPlan(item)}
        />
      )}
    </View>
  );
  const detail = (
    <StatusMessage
      icon="dip-switch"
      tone="textSecondary"
      title="No plan open"
      message="Each unit's address and DIP switches appear here."
    />
  );
  return <SplitView list={list} detail={detail} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
