import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { MAX_PLAN_ROWS, type Plan } from "../../../../domain/dmx/plan";
import { describePlanLimit } from "../../../../domain/dmx/planLabels";
import { IconButton } from "../../../components/controls/IconButton";
import { RaisedButton } from "../../../components/controls/RaisedButton";
import { StatusMessage } from "../../../components/feedback/StatusMessage";
import { useToast } from "../../../components/feedback/ToastProvider";
import { actionBarStyles } from "../../../components/layout/ActionBar";
import { Page } from "../../../components/layout/Page";
import { AutoAddressDialog } from "../../../editors/plan/AutoAddressDialog";
import { useFixtureChoice } from "../../../editors/plan/useFixtureChoice";
import { useDialogs } from "../../../hooks/useDialogs";
import { usePlanCommands } from "../usePlanCommands";
import { ExportButton } from "./ExportButton";
import { PlanRowList } from "./PlanRowList";
import { UndoButton } from "./UndoButton";

interface PlanViewProps {
  readonly plan: Plan;
  readonly isPane?: boolean;
}

export function PlanView({ plan, isPane }: PlanViewProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const { showDialog } = useDialogs();
  const { showPlanMenu } = usePlanCommands();
  const { chooseFixture } = useFixtureChoice();
  const params = { planId: plan.id };

  async function addFixtures(): Promise<void> {
    if (plan.rows.length >= MAX_PLAN_ROWS) {
      showToast({ message: describePlanLimit({ limit: "rows", maximum: MAX_PLAN_ROWS }), isError: true });
      return;
    }
    const fixture = await chooseFixture();
    if (fixture) navigation.navigate("NewPlanRow", { ...params, fixture });
  }

  function showMenu(): void {
    const reorderOption = {
      label: "Reorder rows",
      icon: "swap-vertical",
      value: () => navigation.navigate("PlanOrder", params),
    } as const;
    void showPlanMenu(plan, {
      leadingOptions: plan.rows.length > 1 ? [reorderOption] : [],
      onDeleted: isPane ? undefined : navigation.goBack,
    });
  }

  const isEmpty = plan.rows.length === 0;
  return (
    <Page
      title={plan.name}
      isPane={isPane}
      headerActions={
        <>
          <UndoButton planId={plan.id} />
          <ExportButton plan={plan} />
          <IconButton icon="dots-vertical" label="Plan options" onPress={showMenu} />
        </>
      }
      footer={
        <>
          <RaisedButton
            label="Add fixtures"
            icon="plus"
            variant={isEmpty ? "accent" : "primary"}
            onPress={addFixtures}
            style={actionBarStyles.button}
          />
          {!isEmpty && (
            <RaisedButton
              label="Auto-address"
              icon="auto-fix"
              variant="accent"
              onPress={() =>
                showDialog((close) => <AutoAddressDialog plan={plan} onClose={() => close(null)} />)
              }
              style={actionBarStyles.button}
            />
          )}
        </>
      }
    >
      {isEmpty ? (
        <StatusMessage
          icon="playlist-plus"
          title="No fixtures yet"
          message="Add a row for each kind of fixture, from the catalogue or your own. Each takes the next free address."
        />
      ) : (
        <PlanRowList plan={plan} />
      )}
    </Page>
  );
}
