import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { exportUserData } from "../../../app/account/exportUserData";
import type { FileExport } from "../../../device/adapters";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { useToast } from "../../components/feedback/ToastProvider";
import { useFileExport } from "../../hooks/useFileExport";
import { useServices } from "../../hooks/useServices";
import { useUser } from "../../hooks/useUser";
import { colours } from "../../theme/theme";

export function ExportDataRow(): ReactElement {
  const services = useServices();
  const user = useUser();
  const showToast = useToast();
  const { exportFile, isExporting } = useFileExport();

  async function createExport(): Promise<FileExport> {
    const { file, isAccountMissing } = await exportUserData(services);
    if (isAccountMissing)
      showToast({ message: "Can't reach your account, so the file has only what is on this device." });
    return file;
  }

  return (
    <SummaryRow
      icon="export-variant"
      label="Export my data"
      description={user ? "Account, favourites and plans" : "Favourites and plans"}
      trailing={isExporting ? <ActivityIndicator aria-label="Exporting" color={colours.accent} /> : undefined}
      onPress={isExporting ? undefined : () => exportFile(createExport)}
    />
  );
}
