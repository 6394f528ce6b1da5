import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../domain/format/numbers";
import type { InventoryFixture } from "../../domain/inventory/inventory";
import { InventoryEditError } from "../../domain/inventory/InventoryEditError";
import {
  stockFormSchema,
  type StockFormText,
  type StockFormValues,
} from "../../domain/inventory/inventoryForms";
import { AppText } from "../components/AppText";
import { InventoryThumbnail } from "../components/company/InventoryThumbnail";
import { RaisedButton } from "../components/controls/RaisedButton";
import { describeError } from "../components/feedback/describeError";
import { Notice } from "../components/feedback/Notice";
import { FormTextField } from "../components/forms/FormTextField";
import { actionBarStyles } from "../components/layout/ActionBar";
import { Page } from "../components/layout/Page";
import { ScrollContent } from "../components/layout/ScrollContent";
import { useInventory } from "../hooks/useCompany";
import { useDiscardGuard } from "../hooks/useDiscardGuard";
import { spacing } from "../theme/theme";
import { LocationField } from "./LocationField";

interface StockFormProps {
  readonly mode: "add" | "edit";
  readonly companyName: string;
  readonly fixture: InventoryFixture;
  readonly initialText: StockFormText;
  readonly onSave: (values: StockFormValues) => Promise<void>;
}

/** The stack screen that adds units of a fixture or edits a row. It closes once the edit is stored. */
export function StockForm({ mode, companyName, fixture, initialText, onSave }: StockFormProps): ReactElement {
  const navigation = useNavigation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(stockFormSchema),
    defaultValues: initialText,
  });
  const { isDirty, isSubmitting, errors } = formState;
  const { field: locationField } = useController({ control, name: "locationId" });
  const existingRow = useInventory((view) => view.findRow(locationField.value, fixture.id));
  const allowLeaving = useDiscardGuard(isDirty);
  const isAdding = mode === "add";

  const save = handleSubmit(async (values) => {
    try {
      await onSave(values);
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      const isAboutQuantity = error instanceof InventoryEditError && error.code === "quantity_limit";
      setError(isAboutQuantity ? "quantity" : "root", { message: describeError(error) });
    }
  });

  return (
    <Page
      title={isAdding ? "Add to inventory" : "Edit stock"}
      subtitle={companyName}
      footer={
        <RaisedButton
          label={isAdding ? "Add to inventory" : "Save"}
          variant="accent"
          isBusy={isSubmitting}
          onPress={save}
          style={actionBarStyles.button}
        />
      }
    >
      <ScrollContent>
        <View style={styles.fixture}>
          <InventoryThumbnail fixture={fixture} />
          <View style={styles.names}>
            <AppText variant="heading">{fixture.name}</AppText>
            <AppText tone="textSecondary">{fixture.brandName}</AppText>
          </View>
        </View>
        {errors.root?.message !== undefined && <Notice kind="error" message={errors.root.message} />}
        <LocationField
          label="Location"
          locationId={locationField.value}
          onChange={isAdding ? locationField.onChange : undefined}
          error={errors.locationId?.message}
        />
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          inputMode="numeric"
          hint={
            isAdding && existingRow
              ? `Added to the ${formatCount(existingRow.quantity, "unit")} already at this location.`
              : undefined
          }
        />
        <FormTextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  fixture: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
  names: { flex: 1 },
});
