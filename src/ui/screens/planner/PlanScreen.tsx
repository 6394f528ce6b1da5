import type { ReactElement } from "react";
import type { StackScreenProps } from "../../navigation/routes";
import { PlanView } from "./plan/PlanView";
import { PlanLoader } from "./PlanLoader";

export function PlanScreen({ route }: StackScreenProps<"Plan">): ReactElement {
  return <PlanLoader planId={route.params.planId}>{(plan) => <PlanView plan={plan} />}</PlanLoader>;
}
