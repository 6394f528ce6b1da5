import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import type { Plan, PlanRow } from "../../../domain/dmx/plan";
import { duplicateRow, putRow, removeRow } from "../../../domain/dmx/planEdits";
import { rowFormSchema, toRowFormValues } from "../../../domain/dmx/planForms";
import { formatRowName } from "../../../domain/dmx/planLabels";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { SwitchRow } from "../../components/controls/SwitchRow";
import { FieldRow } from "../../components/forms/FieldRow";
import { FormTextField } from "../../components/forms/FormTextField";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Page } from "../../components/layout/Page";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useDialogs } from "../../hooks/useDialogs";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import { usePlanEdit } from "../../screens/planner/usePlanEdit";
import { RowAddressPreview } from "./RowAddressPreview";
import { RowFixtureField } from "./RowFixtureField";

const SWITCH_FIELDS = [
  { name: "isLocked", label: "Lock address", description: "Auto-address leaves this row where it is" },
  { name: "isSameAddress", label: "Same address", description: "Every unit in this row shares one address" },
] as const;

interface RowEditorProps {
  readonly plan: Plan;
  /** The row as it was when the editor opened. */
  readonly row: PlanRow;
  readonly isNew: boolean;
  readonly onDone: () => void;
}

export function RowEditor({ plan, row, isNew, onDone }: RowEditorProps): ReactElement {
  const navigation = useNavigation();
  const { device } = useServices();
  const { confirmAction } = useDialogs();
  const editPlan = usePlanEdit(plan.id);
  const form = useForm({
    mode: "onChange",
    resolver: zodResolver(rowFormSchema),
    defaultValues: toRowFormValues(row),
  });
  const { control, handleSubmit } = form;
  const { isDirty, isSubmitting } = form.formState;
  // A new custom fixture is typed text too, even before any field here is edited.
  const allowLeaving = useDiscardGuard(isDirty || (isNew && row.fixtureId === null));

  async function commitEdit(label: string, edit: (plan: Plan) => Plan): Promise<void> {
    if (!(await editPlan(label, edit))) return;
    allowLeaving();
    onDone();
  }

  const saveRow = handleSubmit((values) =>
    commitEdit(`${isNew ? "Add" : "Edit"} ${values.fixtureName}`, (current) =>
      isNew || isDirty ? putRow(current, { ...values, id: row.id }) : current,
    ),
  );

  const saveAndDuplicateRow = handleSubmit((values) =>
    commitEdit(`Duplicate ${values.fixtureName}`, (current) =>
      duplicateRow(putRow(current, { ...values, id: row.id }), row.id, device.createId()),
    ),
  );

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Remove this row?",
      message: `${row.quantity} × ${formatRowName(row)} will leave the plan. The other rows keep their addresses.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await commitEdit(`Remove ${row.fixtureName}`, (current) => removeRow(current, row.id));
  }

  return (
    <Page
      title={isNew ? "Add fixtures" : "Edit row"}
      subtitle={plan.name}
      footer={
        <RaisedButton
          label={isNew ? "Add to plan" : "Save"}
          variant="accent"
          isBusy={isSubmitting}
          onPress={saveRow}
          style={actionBarStyles.button}
        />
      }
    >
      <ScrollContent>
        <RowFixtureField form={form} />
        <FieldRow>
          <FormTextField control={control} name="quantity" label="Quantity" inputMode="numeric" />
          <FormTextField
            control={control}
            name="gapChannels"
            label="Gap between units"
            suffix="ch"
            inputMode="numeric"
          />
        </FieldRow>
        <FieldRow>
          <FormTextField control={control} name="universe" label="Universe" inputMode="numeric" />
          <FormTextField control={control} name="startAddress" label="Start address" inputMode="numeric" />
        </FieldRow>
        <RowAddressPreview form={form} plan={plan} row={row} />
        <FieldRow>
          <FormTextField
            control={control}
            name="position"
            label="Position"
            hint="Optional, such as LX1"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="firstFixtureNumber"
            label="First fixture number"
            hint="Optional"
            inputMode="numeric"
          />
        </FieldRow>
        {SWITCH_FIELDS.map(({ name, ...texts }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => <SwitchRow {...texts} value={field.value} onChange={field.onChange} />}
          />
        ))}
        {!isNew && (
          <>
            <SectionHeading title="This row" />
            <SummaryRow
              icon="dip-switch"
              label="Units and DIP switches"
              description={isDirty ? "Save first, so that the list shows your changes" : undefined}
              onPress={
                isDirty
                  ? undefined
                  : () => navigation.navigate("PlanUnits", { planId: plan.id, rowId: row.id })
              }
            />
            <SummaryRow
              icon="content-copy"
              label={isDirty ? "Save and duplicate row" : "Duplicate row"}
              description="The copy takes the next free address"
              trailing={false}
              onPress={isSubmitting ? undefined : saveAndDuplicateRow}
            />
            <SummaryRow
              icon="trash-can-outline"
              tone="error"
              label="Remove row"
              trailing={false}
              onPress={confirmRemoval}
            />
          </>
        )}
      </ScrollContent>
    </Page>
  );
}
