import type { ReactElement } from "react";
import { createFixtureSnapshot } from "../../../domain/dmx/fixtureSnapshot";
import type { Plan } from "../../../domain/dmx/plan";
import { formatMode } from "../../../domain/dmx/planLabels";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { LoadingMessage, StatusMessage } from "../../components/feedback/StatusMessage";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Page } from "../../components/layout/Page";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { AppText } from "../../components/AppText";
import { useFixtureDetail } from "../../hooks/useFixtureDetail";
import { usePlans } from "../../hooks/usePlans";
import type { StackScreenProps } from "../../navigation/routes";
import { PlanList } from "./PlanList";
import { PlanLoadingMessage } from "./PlanLoadingMessage";
import { usePlanCommands } from "./usePlanCommands";

const TITLE = "Add to plan";

export function AddToPlanScreen({ navigation, route }: StackScreenProps<"AddToPlan">): ReactElement {
  const { plans, ...loading } = usePlans();
  const { createPlan } = usePlanCommands();
  const detail = useFixtureDetail(route.params.fixtureId);
  const fixture = detail.status === "ready" ? detail.fixture : null;
  const mode = fixture?.modes.find(({ id }) => id === route.params.modeId);

  if (loading.status !== "ready")
    return (
      <Page title={TITLE}>
        <PlanLoadingMessage {...loading} />
      </Page>
    );
  if (detail.status === "loading")
    return (
      <Page title={TITLE}>
        <LoadingMessage label="Opening the fixture…" />
      </Page>
    );
  if (!fixture || !mode) {
    return (
      <Page title={TITLE}>
        <StatusMessage
          icon="cloud-off-outline"
          title="This mode isn't available"
          message="Check your connection and try again, or add a custom fixture in the Planner."
        >
          <RaisedButton label="Try again" variant="accent" onPress={detail.retry} />
        </StatusMessage>
      </Page>
    );
  }

  const snapshot = createFixtureSnapshot(fixture, mode);
  const openRowEditor = (plan: Plan | null): void => {
    if (plan) navigation.replace("NewPlanRow", { planId: plan.id, fixture: snapshot, opensPlanOnSave: true });
  };

  return (
    <Page
      title={TITLE}
      footer={
        <RaisedButton
          label="New plan"
          icon="plus"
          variant={plans.length === 0 ? "accent" : "primary"}
          onPress={async () => openRowEditor(await createPlan())}
          style={actionBarStyles.button}
        />
      }
    >
      <PlanList
        plans={plans}
        onSelect={openRowEditor}
        header={
          <>
            <SummaryRow
              icon="spotlight-beam"
              label={`${fixture.brandName} ${fixture.name}`}
              description={formatMode(snapshot)}
            />
            <SectionHeading title={plans.length === 0 ? "No plans yet" : "Choose a plan"} />
            {plans.length === 0 && (
              <AppText tone="textSecondary">Start a new plan with this fixture as its first row.</AppText>
            )}
          </>
        }
      />
    </Page>
  );
}
