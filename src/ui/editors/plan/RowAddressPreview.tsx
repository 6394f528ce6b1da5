import { type ReactElement, useDeferredValue, useMemo } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { type DmxAddress, formatAddress, UNIVERSE_SIZE } from "../../../domain/dmx/address";
import { findAppendAddress } from "../../../domain/dmx/autoAddress";
import type { Plan, PlanRow } from "../../../domain/dmx/plan";
import { putRow, removeRow } from "../../../domain/dmx/planEdits";
import { type RowFormOutput, type RowFormValues, rowLayoutFormSchema } from "../../../domain/dmx/planForms";
import { describeOverlap, formatRowRanges } from "../../../domain/dmx/planLabels";
import { getRowStart } from "../../../domain/dmx/planUnits";
import { findOverlaps } from "../../../domain/dmx/rowConflicts";
import { findNearestValidAddresses, fitsInUniverse, getEndAddress } from "../../../domain/dmx/unitLayout";
import { AppText } from "../../components/AppText";
import { TextButton } from "../../components/controls/TextButton";
import { Notice } from "../../components/feedback/Notice";
import { Card } from "../../components/layout/Card";

export type RowForm = UseFormReturn<RowFormValues, unknown, RowFormOutput>;

interface RowAddressPreviewProps {
  readonly form: RowForm;
  readonly plan: Plan;
  readonly row: PlanRow;
}

/** Shows the addresses that the form's values would give, and offers a way out of each fault. */
export function RowAddressPreview({ form, plan, row }: RowAddressPreviewProps): ReactElement | null {
  // Deferred, so that checking a large plan does not delay typing.
  const values = useDeferredValue(useWatch({ control: form.control }));
  const preview = useMemo(() => {
    const layout = rowLayoutFormSchema.safeParse(values).data;
    if (!layout) return null;
    const { fixture, ...fields } = layout;
    const draft = { ...row, ...fixture, ...fields };
    return { draft, partners: findOverlaps(putRow(plan, draft).rows).get(row.id) };
  }, [plan, row, values]);
  if (!preview) return null;
  const { draft, partners } = preview;

  function renderAddressOffer(start: DmxAddress): ReactElement {
    function applyAddress(): void {
      form.setValue("universe", String(start.universe), { shouldDirty: true });
      form.setValue("startAddress", String(start.address), { shouldDirty: true, shouldValidate: true });
    }
    return (
      <TextButton key={formatAddress(start)} label={`Use ${formatAddress(start)}`} onPress={applyAddress} />
    );
  }

  if (!fitsInUniverse(draft.startAddress, draft.footprint)) {
    return (
      <Notice
        kind="error"
        message={`${draft.footprint} channels from ${draft.startAddress} run to ${getEndAddress(draft.startAddress, draft.footprint)}, and a universe ends at ${UNIVERSE_SIZE}.`}
      >
        {findNearestValidAddresses(getRowStart(draft), draft.footprint).map(renderAddressOffer)}
      </Notice>
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <AppText tone="textSecondary">Channels</AppText>
        <View>
          {formatRowRanges(draft).map((range) => (
            <AppText key={range} variant="figure" tone={partners ? "error" : "text"} style={styles.range}>
              {range}
            </AppText>
          ))}
        </View>
      </Card>
      {partners && (
        <Notice kind="error" message={describeOverlap(partners)}>
          {renderAddressOffer(
            findAppendAddress(removeRow(plan, row.id).rows, draft.footprint, plan.autoAddressOptions),
          )}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  range: { textAlign: "right" },
});
