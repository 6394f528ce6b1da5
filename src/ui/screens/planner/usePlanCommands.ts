import type { Plan } from "../../../domain/dmx/plan";
import { planNameSchema } from "../../../domain/dmx/planForms";
import { countUnits } from "../../../domain/dmx/planUnits";
import { formatCount } from "../../../domain/format/numbers";
import type { Option } from "../../components/dialogs/OptionDialog";
import { useToast } from "../../components/feedback/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";

type Command = () => unknown;

interface PlanMenuOptions {
  /** Listed before the commands that every plan has. */
  readonly leadingOptions?: readonly Option<Command>[];
  readonly onDeleted?: () => void;
}

interface PlanCommands {
  /** Asks for a name and stores the plan. Resolves to null when the user cancels. */
  readonly createPlan: () => Promise<Plan | null>;
  readonly showPlanMenu: (plan: Plan, options?: PlanMenuOptions) => Promise<void>;
}

const NAME_FIELD = { label: "Plan name", placeholder: "Main stage" };

export function usePlanCommands(): PlanCommands {
  const { plans } = useServices();
  const { chooseOption, confirmAction, promptValue } = useDialogs();
  const showToast = useToast();
  const { run: runCommand } = useAction(async (command: Command) => command());

  async function createPlan(): Promise<Plan | null> {
    let plan: Plan | null = null;
    await promptValue({
      title: "New plan",
      field: NAME_FIELD,
      schema: planNameSchema,
      confirmLabel: "Create",
      onSubmit: async (name) => {
        plan = await plans.createPlan(name);
      },
    });
    return plan;
  }

  async function renamePlan(plan: Plan): Promise<void> {
    await promptValue({
      title: "Rename plan",
      field: NAME_FIELD,
      initialText: plan.name,
      schema: planNameSchema,
      confirmLabel: "Rename",
      onSubmit: (name) => plans.editPlan(plan.id, "Rename plan", (current) => ({ ...current, name })),
    });
  }

  async function duplicatePlan(plan: Plan): Promise<void> {
    const copy = await plans.duplicatePlan(plan);
    showToast({ message: `Created “${copy.name}”` });
  }

  async function deletePlan(plan: Plan, onDeleted?: () => void): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${plan.name}”?`,
      message: `The plan and its ${formatCount(countUnits(plan.rows), "fixture")} will be deleted. This can't be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await plans.deletePlan(plan.id);
    onDeleted?.();
  }

  async function showPlanMenu(
    plan: Plan,
    { leadingOptions = [], onDeleted }: PlanMenuOptions = {},
  ): Promise<void> {
    const command = await chooseOption<Command>({
      title: plan.name,
      options: [
        ...leadingOptions,
        { label: "Rename", icon: "pencil-outline", value: () => renamePlan(plan) },
        { label: "Duplicate plan", icon: "content-copy", value: () => duplicatePlan(plan) },
        {
          label: "Delete plan",
          icon: "trash-can-outline",
          isDestructive: true,
          value: () => deletePlan(plan, onDeleted),
        },
      ],
    });
    if (command) await runCommand(command);
  }

  return { createPlan, showPlanMenu };
}
