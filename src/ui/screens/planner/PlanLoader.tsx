import type { ReactElement } from "react";
import type { Plan } from "../../../domain/dmx/plan";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { Page } from "../../components/layout/Page";
import { usePlan } from "../../hooks/usePlans";
import { PlanLoadingMessage } from "./PlanLoadingMessage";

interface PlanLoaderProps {
  readonly planId: string;
  readonly children: (plan: Plan) => ReactElement;
}

/** Renders a stack screen's content once its plan is available, and a page that says why when it is not. */
export function PlanLoader({ planId, children }: PlanLoaderProps): ReactElement {
  const { plan, ...loading } = usePlan(planId);
  if (plan) return children(plan);
  return (
    <Page title="Plan">
      {loading.status === "ready" ? (
        <StatusMessage
          icon="playlist-remove"
          title="This plan has been deleted"
          message="Go back to choose another."
        />
      ) : (
        <PlanLoadingMessage {...loading} />
      )}
    </Page>
  );
}
