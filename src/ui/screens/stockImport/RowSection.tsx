import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { formatNumber } from "../../../domain/format/numbers";
import { MAX_QUANTITY } from "../../../domain/inventory/inventory";
import { exceedsQuantityLimit, type PlannedRow } from "../../../domain/stockImport/importPlan";
import { AppText } from "../../components/AppText";
import { summaryRowStyles } from "../../components/controls/SummaryRow";
import { Icon } from "../../components/Icon";
import { useInventory } from "../../hooks/useCompany";
import { formatRowNumbers } from "./formatRowNumbers";
import { ReviewList, type ReviewSectionProps } from "./ReviewList";

export function RowSection({ plan, header }: ReviewSectionProps): ReactElement {
  const { plannedRows, skippedKeys, toggleRow } = plan;
  return (
    <ReviewList
      header={header}
      hint={
        plannedRows.length === 0
          ? "Rows appear here once they have a fixture and a location."
          : "These quantities replace the present ones. Untick a row to leave it as it is."
      }
      items={plannedRows}
      renderItem={(row) => (
        <ImportRow row={row} isSkipped={skippedKeys.has(row.key)} onToggle={() => toggleRow(row.key)} />
      )}
    />
  );
}

function describeChange(presentQuantity: number | undefined, quantity: number): string {
  if (presentQuantity === undefined) return "New";
  return presentQuantity === quantity ? "Same" : `Was ${formatNumber(presentQuantity)}`;
}

interface ImportRowProps {
  readonly row: PlannedRow;
  readonly isSkipped: boolean;
  readonly onToggle: () => void;
}

function ImportRow({ row, isSkipped, onToggle }: ImportRowProps): ReactElement {
  const { fixture, location, quantity, fileRows } = row;
  const presentQuantity = useInventory(
    (view) => view.findRow(location.locationId ?? "", fixture.id)?.quantity,
  );
  const isOverLimit = exceedsQuantityLimit(row);
  const isIncluded = !isSkipped && !isOverLimit;
  const name = `${fixture.brandName} ${fixture.name}`;
  const details = `${location.name} · ${formatRowNumbers(fileRows)}${fileRows.length > 1 ? ", added up" : ""}`;
  const inclusion = isSkipped ? "Skipped" : describeChange(presentQuantity, quantity);
  const status = isOverLimit ? `Over ${formatNumber(MAX_QUANTITY)}` : inclusion;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isIncluded}
      aria-label={[name, formatNumber(quantity), status, details].join(", ")}
      disabled={isOverLimit}
      onPress={onToggle}
      style={({ pressed }) => [summaryRowStyles.row, pressed && summaryRowStyles.pressed]}
    >
      <Icon
        name={isIncluded ? "checkbox-marked" : "checkbox-blank-outline"}
        tone={isIncluded ? "accent" : "textSecondary"}
      />
      <View style={styles.texts}>
        <AppText tone={isIncluded ? "text" : "textSecondary"}>{name}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {details}
        </AppText>
      </View>
      <View style={styles.figures}>
        <AppText variant="figureHeading" tone={isIncluded ? "text" : "textSecondary"}>
          {formatNumber(quantity)}
        </AppText>
        <AppText variant="caption" tone={isOverLimit ? "error" : "textSecondary"}>
          {status}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  figures: { alignItems: "flex-end" },
});
