import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { FileExport } from "../../../../device/adapters";
import { renderAddressLabels } from "../../../../domain/dmx/export/addressLabels";
import { formatPatchCsv } from "../../../../domain/dmx/export/patchCsv";
import { renderPatchSheet } from "../../../../domain/dmx/export/patchSheet";
import type { PlanExportOptions } from "../../../../domain/dmx/export/planExport";
import type { Plan } from "../../../../domain/dmx/plan";
import { analysePlan } from "../../../../domain/dmx/planAnalysis";
import { summariseAddressErrors } from "../../../../domain/dmx/planLabels";
import { IconButton } from "../../../components/controls/IconButton";
import type { Option } from "../../../components/dialogs/OptionDialog";
import { useDialogs } from "../../../hooks/useDialogs";
import { useDipLayout } from "../../../hooks/useDipLayout";
import { useFileExport } from "../../../hooks/useFileExport";
import { useServices } from "../../../hooks/useServices";
import { useUnitSystem } from "../../../hooks/useUnitSystem";
import { colours, sizes } from "../../../theme/theme";

type CreateExport = (plan: Plan, options: PlanExportOptions) => FileExport;

const EXPORT_OPTIONS: readonly Option<CreateExport>[] = [
  {
    label: "Patch sheet (PDF)",
    description: "Totals, and each unit with its DIP switches",
    icon: "file-document-outline",
    value: (plan, options) => ({
      format: "pdf",
      baseName: `${plan.name} patch`,
      html: renderPatchSheet(plan, options),
    }),
  },
  {
    label: "Address labels (PDF)",
    description: "One to cut out for each unit",
    icon: "label-outline",
    value: (plan, options) => ({
      format: "pdf",
      baseName: `${plan.name} labels`,
      html: renderAddressLabels(plan, options),
    }),
  },
  {
    label: "Spreadsheet (CSV)",
    description: "A line for each unit",
    icon: "file-delimited-outline",
    value: (plan, options) => ({
      format: "csv",
      baseName: `${plan.name} patch`,
      text: formatPatchCsv(plan, options),
    }),
  },
];

export function ExportButton({ plan }: { readonly plan: Plan }): ReactElement {
  const { device } = useServices();
  const dipLayout = useDipLayout();
  const unitSystem = useUnitSystem();
  const { chooseOption, confirmAction } = useDialogs();
  const { exportFile, isExporting } = useFileExport();

  async function confirmAddressErrors(): Promise<boolean> {
    const errorSummary = summariseAddressErrors(analysePlan(plan.rows));
    if (errorSummary === null) return true;
    return confirmAction({
      title: errorSummary,
      message: "These fixtures won't work properly as addressed. The file will mark them.",
      confirmLabel: "Export anyway",
    });
  }

  async function exportPlan(): Promise<void> {
    const createExport = await chooseOption({ title: "Export plan", options: EXPORT_OPTIONS });
    if (!createExport || !(await confirmAddressErrors())) return;
    await exportFile(() =>
      createExport(plan, { unitSystem, dipLayout, exportedAt: new Date(device.getTime()) }),
    );
  }

  if (isExporting)
    return <ActivityIndicator aria-label="Exporting" color={colours.accent} style={styles.spinner} />;
  return (
    <IconButton
      icon="export-variant"
      label="Export"
      isDisabled={plan.rows.length === 0}
      onPress={exportPlan}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
