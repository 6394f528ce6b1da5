import type { MaterialTopTabScreenProps } from "@react-navigation/material-top-tabs";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import type { LiveSelection } from "../../../app/live/LiveProgressService";
import { ChoiceChips } from "../../components/controls/ChoiceChips";
import { FailureMessage } from "../../components/feedback/FailureMessage";
import { LoadingMessage } from "../../components/feedback/StatusMessage";
import { useAction } from "../../hooks/useAction";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import type { TabParamList } from "../../navigation/routes";
import { spacing } from "../../theme/theme";
import { LiveCalculator } from "./LiveCalculator";
import { LivePlanList } from "./LivePlanList";
import { PlanWalkthrough } from "./PlanWalkthrough";
import { useLiveCalculator } from "./useLiveCalculator";

const SOURCE_OPTIONS = [
  { value: "calculator", label: "Calculator" },
  { value: "plan", label: "Saved plan" },
] as const;

export function LiveScreen({
  route,
  navigation,
}: MaterialTopTabScreenProps<TabParamList, "Live">): ReactElement {
  const { live, plans } = useServices();
  const { source, planId } = useObservable(live.selection);
  const isLoaded = useObservable(live.progress, (progress) => progress.isLoaded);
  const plan = useObservable(plans.state, ({ recordsById }) => recordsById.get(planId ?? ""));
  const calculator = useLiveCalculator();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const selectSource = useAction((value: LiveSelection["source"]) => live.selectSource(value));
  const selectPlan = useAction((id: string | null) => live.selectPlan(id));

  useEffect(() => {
    if (!hasLoadFailed) live.load().catch(() => setHasLoadFailed(true));
  }, [live, hasLoadFailed]);

  const requestedPlanId = route.params?.planId;
  const openRequestedPlan = useEffectEvent((id: string) => {
    void selectPlan.run(id);
    navigation.setParams({ planId: undefined });
  });
  useEffect(() => {
    if (requestedPlanId !== undefined) openRequestedPlan(requestedPlanId);
  }, [requestedPlanId]);

  if (hasLoadFailed) {
    return (
      <FailureMessage
        title="Couldn't open Live"
        message="Your plans and ticks are still on this device."
        onRetry={() => setHasLoadFailed(false)}
      />
    );
  }
  if (!isLoaded) return <LoadingMessage label="Opening Live…" />;
  if (source === "plan" && plan) {
    return <PlanWalkthrough key={plan.id} plan={plan} onClose={() => selectPlan.run(null)} />;
  }

  const sourceChips = (
    <ChoiceChips<LiveSelection["source"]>
      label="What to address"
      options={SOURCE_OPTIONS}
      value={source}
      onChange={selectSource.run}
      style={styles.chips}
    />
  );
  return source === "calculator" ? (
    <LiveCalculator header={sourceChips} calculator={calculator} />
  ) : (
    <LivePlanList header={sourceChips} onSelect={selectPlan.run} />
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } });
