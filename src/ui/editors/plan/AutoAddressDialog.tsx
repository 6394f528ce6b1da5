import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Plan } from "../../../domain/dmx/plan";
import { autoAddressPlan } from "../../../domain/dmx/planEdits";
import { autoAddressFormSchema } from "../../../domain/dmx/planForms";
import { describeAutoAddress } from "../../../domain/dmx/planLabels";
import { AppText } from "../../components/AppText";
import { describeError } from "../../components/feedback/describeError";
import { Notice } from "../../components/feedback/Notice";
import { FormDialog } from "../../components/dialogs/FormDialog";
import { FieldRow } from "../../components/forms/FieldRow";
import { FormTextField } from "../../components/forms/FormTextField";
import { useServices } from "../../hooks/useServices";

interface AutoAddressDialogProps {
  readonly plan: Plan;
  readonly onClose: () => void;
}

export function AutoAddressDialog({ plan, onClose }: AutoAddressDialogProps): ReactElement {
  const { plans } = useServices();
  const { startUniverse, gapChannels } = plan.autoAddressOptions;
  const { control, handleSubmit, setError, formState } = useForm({
    mode: "onChange",
    resolver: zodResolver(autoAddressFormSchema),
    defaultValues: { startUniverse: String(startUniverse), gapChannels: String(gapChannels) },
  });
  const previewOptions = autoAddressFormSchema.safeParse(useWatch({ control })).data;
  const saveError = formState.errors.root?.message;

  const applyOptions = handleSubmit(async (options) => {
    try {
      await plans.editPlan(plan.id, "Auto-address", (current) => autoAddressPlan(current, options));
      onClose();
    } catch (error) {
      setError("root", { message: describeError(error) });
    }
  });

  return (
    <FormDialog
      title="Auto-address"
      confirmLabel="Apply"
      isDirty={formState.isDirty}
      isBusy={formState.isSubmitting}
      onSubmit={applyOptions}
      onCancel={onClose}
    >
      <AppText tone="textSecondary">Packs the rows in order. No unit is split across universes.</AppText>
      <FieldRow>
        <FormTextField control={control} name="startUniverse" label="Starting universe" inputMode="numeric" />
        <FormTextField
          control={control}
          name="gapChannels"
          label="Gap between units"
          suffix="ch"
          inputMode="numeric"
        />
      </FieldRow>
      {previewOptions && (
        <Notice
          kind="info"
          message={describeAutoAddress(plan.rows, autoAddressPlan(plan, previewOptions).rows)}
        />
      )}
      {saveError !== undefined && <Notice kind="error" message={saveError} />}
    </FormDialog>
  );
}
