import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { formatNumber } from "../../../domain/format/numbers";
import type { ImportSummary } from "../../../domain/stockImport/stockPreview";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Page } from "../../components/layout/Page";

export function ResultStep({ summary }: { readonly summary: ImportSummary }): ReactElement {
  const navigation = useNavigation();
  const hasChanges = summary.addedRowCount + summary.changedRowCount > 0;
  const counts = [
    { label: "Rows added", count: summary.addedRowCount },
    { label: "Rows changed", count: summary.changedRowCount },
    { label: "Rows already right", count: summary.unchangedRowCount },
    { label: "Locations added", count: summary.addedLocationCount },
  ];
  return (
    <Page
      title="Import stock"
      footer={
        <RaisedButton
          label="Done"
          variant="accent"
          onPress={() => navigation.goBack()}
          style={actionBarStyles.button}
        />
      }
    >
      <StatusMessage
        icon="check"
        tone="success"
        title={hasChanges ? "Stock imported" : "Nothing to change"}
        message={
          hasChanges ? "Every member sees the new quantities." : "The inventory already matches the file."
        }
      >
        {counts
          .filter(({ count }) => count > 0)
          .map(({ label, count }) => (
            <SummaryRow key={label} label={label} value={formatNumber(count)} valueTone="text" />
          ))}
      </StatusMessage>
    </Page>
  );
}
