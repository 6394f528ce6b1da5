import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { FixtureSnapshot } from "../../../domain/dmx/plan";
import { createCustomFixtureFormSchema, toCustomFixtureFormValues } from "../../../domain/dmx/planForms";
import { getWeightUnit } from "../../../domain/format/units";
import { FormDialog } from "../../components/dialogs/FormDialog";
import { FieldRow } from "../../components/forms/FieldRow";
import { FormTextField } from "../../components/forms/FormTextField";
import { useUnitSystem } from "../../hooks/useUnitSystem";

interface CustomFixtureDialogProps {
  readonly initialFixture?: FixtureSnapshot;
  readonly onClose: (fixture: FixtureSnapshot | null) => void;
}

export function CustomFixtureDialog({ initialFixture, onClose }: CustomFixtureDialogProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCustomFixtureFormSchema(unitSystem)),
    defaultValues: toCustomFixtureFormValues(initialFixture, unitSystem),
  });
  return (
    <FormDialog
      title="Custom fixture"
      confirmLabel="Continue"
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((fixture) => onClose(fixture))}
      onCancel={() => onClose(null)}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!initialFixture}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="footprint"
        label="Footprint"
        suffix="channels"
        inputMode="numeric"
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="powerW"
          label="Power"
          suffix="W"
          hint="Optional"
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="weight"
          label="Weight"
          suffix={getWeightUnit(unitSystem)}
          hint="Optional"
          inputMode="decimal"
        />
      </FieldRow>
    </FormDialog>
  );
}
