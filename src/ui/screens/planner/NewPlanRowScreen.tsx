import { type ReactElement, useState } from "react";
import type { Plan } from "../../../domain/dmx/plan";
import { createRow } from "../../../domain/dmx/planEdits";
import { RowEditor } from "../../editors/plan/RowEditor";
import { useServices } from "../../hooks/useServices";
import type { StackScreenProps } from "../../navigation/routes";
import { PlanLoader } from "./PlanLoader";

type NewPlanRowScreenProps = StackScreenProps<"NewPlanRow">;

function NewRowEditor({
  plan,
  navigation,
  route,
}: NewPlanRowScreenProps & { readonly plan: Plan }): ReactElement {
  const { device } = useServices();
  const { fixture, opensPlanOnSave } = route.params;
  const [row] = useState(() => createRow(plan, device.createId(), fixture));

  function closeEditor(): void {
    if (opensPlanOnSave) navigation.replace("Plan", { planId: plan.id });
    else navigation.goBack();
  }

  return <RowEditor plan={plan} row={row} isNew onDone={closeEditor} />;
}

export function NewPlanRowScreen(props: NewPlanRowScreenProps): ReactElement {
  return (
    <PlanLoader planId={props.route.params.planId}>
      {(plan) => <NewRowEditor {...props} plan={plan} />}
    </PlanLoader>
  );
}
