import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatAddress } from "../../../domain/dmx/address";
import type { Plan, PlanRow } from "../../../domain/dmx/plan";
import { moveRow } from "../../../domain/dmx/planEdits";
import { formatRowName } from "../../../domain/dmx/planLabels";
import { getRowStart } from "../../../domain/dmx/planUnits";
import { createIntegerTextSchema } from "../../../domain/forms/numberText";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { Page } from "../../components/layout/Page";
import { useDialogs } from "../../hooks/useDialogs";
import type { StackScreenProps } from "../../navigation/routes";
import { colours, radii, spacing } from "../../theme/theme";
import { ColumnList } from "./ColumnList";
import { UndoButton } from "./plan/UndoButton";
import { PlanLoader } from "./PlanLoader";
import { PressableCard } from "./PressableCard";
import { usePlanEdit } from "./usePlanEdit";

function OrderView({ plan }: { readonly plan: Plan }): ReactElement {
  const editPlan = usePlanEdit(plan.id);
  const { promptValue } = useDialogs();

  function moveRowTo(row: PlanRow, targetIndex: number): void {
    void editPlan(`Move ${row.fixtureName}`, (current) => moveRow(current, row.id, targetIndex));
  }

  async function promptRowNumber(row: PlanRow, index: number): Promise<void> {
    const rowNumber = await promptValue({
      title: `Move ${formatRowName(row)}`,
      field: {
        label: "Row number",
        inputMode: "numeric",
        hint: `1 is first and ${plan.rows.length} is last`,
      },
      initialText: String(index + 1),
      schema: createIntegerTextSchema(1, plan.rows.length),
      confirmLabel: "Move",
    });
    if (rowNumber !== null) moveRowTo(row, rowNumber - 1);
  }

  function renderRow(row: PlanRow, index: number): ReactElement {
    const name = formatRowName(row);
    return (
      <View style={styles.item}>
        <PressableCard
          label={`Row ${index + 1}, ${name}`}
          onPress={() => promptRowNumber(row, index)}
          style={styles.card}
        >
          <AppText variant="figureHeading" tone="accent" style={styles.rowNumber}>
            {index + 1}
          </AppText>
          <View style={styles.names}>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="figureCaption" tone="textSecondary">
              {row.quantity}× from {formatAddress(getRowStart(row))}
            </AppText>
          </View>
        </PressableCard>
        <IconButton
          icon="arrow-up"
          label={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => moveRowTo(row, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${name} down`}
          isDisabled={index === plan.rows.length - 1}
          onPress={() => moveRowTo(row, index + 1)}
        />
      </View>
    );
  }

  return (
    <Page title="Reorder rows" subtitle={plan.name} headerActions={<UndoButton planId={plan.id} />}>
      <ColumnList
        data={plan.rows}
        keyExtractor={(row) => row.id}
        renderItem={renderRow}
        header={
          <AppText variant="caption" tone="textSecondary">
            Use the arrows, or tap a row to move it further. Addresses stay as they are until you
            auto-address.
          </AppText>
        }
      />
    </Page>
  );
}

export function PlanOrderScreen({ route }: StackScreenProps<"PlanOrder">): ReactElement {
  return <PlanLoader planId={route.params.planId}>{(plan) => <OrderView plan={plan} />}</PlanLoader>;
}

const styles = StyleSheet.create({
  item: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  card: { flex: 1, flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  rowNumber: { minWidth: spacing.xl },
  names: { flex: 1 },
});
