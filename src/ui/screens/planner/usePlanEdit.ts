import type { Plan } from "../../../domain/dmx/plan";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";

/** Stores an undoable edit and shows any failure. Never rejects; resolves to whether the edit was stored. */
export type EditPlan = (label: string, edit: (plan: Plan) => Plan) => Promise<boolean>;

export function usePlanEdit(planId: string): EditPlan {
  const { plans } = useServices();
  return useAction((label: string, edit: (plan: Plan) => Plan) => plans.editPlan(planId, label, edit)).run;
}
