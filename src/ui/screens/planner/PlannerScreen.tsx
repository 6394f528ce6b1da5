import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Plan } from "../../../domain/dmx/plan";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { ActionBar, actionBarStyles } from "../../components/layout/ActionBar";
import { SplitView } from "../../components/layout/SplitView";
import { useIsWideLayout } from "../../hooks/useLayout";
import { usePlans } from "../../hooks/usePlans";
import { PlanView } from "./plan/PlanView";
import { PlanList } from "./PlanList";
import { PlanLoadingMessage } from "./PlanLoadingMessage";
import { usePlanCommands } from "./usePlanCommands";

export function PlannerScreen(): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { plans, ...loading } = usePlans();
  const { createPlan, showPlanMenu } = usePlanCommands();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  function openPlan(plan: Plan): void {
    setSelectedId(plan.id);
    if (!isWide) navigation.navigate("Plan", { planId: plan.id });
  }

  async function openNewPlan(): Promise<void> {
    const plan = await createPlan();
    if (plan) openPlan(plan);
  }

  if (loading.status !== "ready") return <PlanLoadingMessage {...loading} />;
  if (!selectedPlan) {
    return (
      <StatusMessage
        icon="playlist-edit"
        title="Plan your first rig"
        message="List the fixtures, address them in one tap, check the power and print the patch. Plans work without a connection."
      >
        <RaisedButton label="New plan" icon="plus" variant="accent" onPress={openNewPlan} />
      </StatusMessage>
    );
  }
  return (
    <SplitView
      list={
        <View style={styles.list}>
          <PlanList
            plans={plans}
            selectedId={isWide ? selectedPlan.id : undefined}
            onSelect={openPlan}
            onShowMenu={showPlanMenu}
          />
          <ActionBar>
            <RaisedButton
              label="New plan"
              icon="plus"
              variant={isWide ? "neutral" : "accent"}
              onPress={openNewPlan}
              style={actionBarStyles.button}
            />
          </ActionBar>
        </View>
      }
      detail={<PlanView key={selectedPlan.id} plan={selectedPlan} isPane />}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
