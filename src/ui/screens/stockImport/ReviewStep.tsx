import { type ReactElement, useRef, useState } from "react";
import { formatCount } from "../../../domain/format/numbers";
import { countFileRows, type PlannedRow } from "../../../domain/stockImport/importPlan";
import type { ImportSummary, StockPreview } from "../../../domain/stockImport/stockPreview";
import { IconButton } from "../../components/controls/IconButton";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { DISCARD_CONFIRMATION } from "../../components/dialogs/ConfirmDialog";
import { useToast } from "../../components/feedback/ToastProvider";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Page } from "../../components/layout/Page";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SplitView } from "../../components/layout/SplitView";
import { useDialogs } from "../../hooks/useDialogs";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { describeImportError } from "./importErrors";
import { ReviewOverview } from "./ReviewOverview";
import { listReviewSections } from "./reviewSections";
import { RowSection } from "./RowSection";
import { useImportPlan } from "./useImportPlan";

interface ReviewStepProps {
  readonly companyId: string;
  readonly preview: StockPreview;
  readonly onImported: (summary: ImportSummary) => void;
  readonly onRestart: () => void;
}

export function ReviewStep({ companyId, preview, onImported, onRestart }: ReviewStepProps): ReactElement {
  const { stockImport, device } = useServices();
  const { confirmAction } = useDialogs();
  const showToast = useToast();
  const isWide = useIsWideLayout();
  const plan = useImportPlan(preview);
  const sections = listReviewSections(plan);
  const [selectedTitle, setSelectedTitle] = useState(
    sections.find((section) => section.needsAttention)?.title ?? "Stock",
  );
  const [isImporting, setIsImporting] = useState(false);
  const attempt = useRef<{ rows: readonly PlannedRow[]; operationId: string } | null>(null);
  useDiscardGuard(plan.isEdited);

  const readyRowCount = countFileRows(plan.includedRows);
  const importLabel = `Import ${formatCount(readyRowCount, "row")}`;

  async function confirmOmissions(): Promise<boolean> {
    const omittedRowCount = preview.rows.length + preview.problems.length - readyRowCount;
    if (omittedRowCount === 0) return true;
    return confirmAction({
      title: `Leave out ${formatCount(omittedRowCount, "row")}?`,
      message: "Rows that are skipped, unmatched, without a location or unreadable are not imported.",
      confirmLabel: importLabel,
    });
  }

  async function importRows(): Promise<void> {
    if (!(await confirmOmissions())) return;
    const rows = plan.includedRows;
    // A retry of the same rows keeps its ID, in case only the response was lost.
    if (attempt.current?.rows !== rows) attempt.current = { rows, operationId: device.createId() };
    setIsImporting(true);
    try {
      onImported(await stockImport.importRows(companyId, attempt.current.operationId, rows));
    } catch (error) {
      showToast({ message: describeImportError(error), isError: true });
      setIsImporting(false);
    }
  }

  async function restart(): Promise<void> {
    if (!plan.isEdited || (await confirmAction(DISCARD_CONFIRMATION))) onRestart();
  }

  const Content = sections.find(({ title }) => title === selectedTitle)?.Content ?? RowSection;
  const overview = (
    <ReviewOverview
      plan={plan}
      sections={sections}
      selectedTitle={selectedTitle}
      onSelect={setSelectedTitle}
    />
  );
  return (
    <Page
      title="Check the import"
      headerActions={<IconButton icon="file-replace-outline" label="Choose another file" onPress={restart} />}
      footer={
        <RaisedButton
          label={importLabel}
          variant="accent"
          isDisabled={readyRowCount === 0}
          isBusy={isImporting}
          onPress={importRows}
          style={actionBarStyles.button}
        />
      }
    >
      <SplitView
        list={isWide ? <ScrollContent>{overview}</ScrollContent> : <Content plan={plan} header={overview} />}
        detail={<Content plan={plan} />}
      />
    </Page>
  );
}
