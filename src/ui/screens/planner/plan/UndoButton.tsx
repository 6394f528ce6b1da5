import type { ReactElement } from "react";
import { IconButton } from "../../../components/controls/IconButton";
import { useToast } from "../../../components/feedback/ToastProvider";
import { useAction } from "../../../hooks/useAction";
import { useObservable } from "../../../hooks/useObservable";
import { useServices } from "../../../hooks/useServices";

export function UndoButton({ planId }: { readonly planId: string }): ReactElement {
  const { plans } = useServices();
  const showToast = useToast();
  const canUndo = useObservable(plans.undoSteps, (stepsByPlanId) =>
    Boolean(stepsByPlanId.get(planId)?.length),
  );
  const undo = useAction(async () => {
    const label = await plans.undoEdit(planId);
    if (label !== null) showToast({ message: `Undone: ${label}` });
  });
  return <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undo.run} />;
}
