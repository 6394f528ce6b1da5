import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Company } from "../../../domain/company/company";
import { formatInventoryCsv, renderInventoryDocument } from "../../../domain/inventory/inventoryExport";
import { IconButton } from "../../components/controls/IconButton";
import { useDialogs } from "../../hooks/useDialogs";
import { useFileExport } from "../../hooks/useFileExport";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";

export function InventoryHeaderActions({ company }: { readonly company: Company }): ReactElement {
  const navigation = useNavigation();
  const { inventory, device } = useServices();
  const { chooseOption } = useDialogs();
  const { exportFile, isExporting } = useFileExport();
  const canExport = useObservable(
    inventory.state,
    ({ status, view }) => status === "ready" && view.getTotals().rowCount > 0,
  );

  async function exportInventory(): Promise<void> {
    const format = await chooseOption<"pdf" | "csv">({
      title: "Export inventory",
      options: [
        {
          value: "pdf",
          label: "PDF",
          description: "A stock list to print, by location",
          icon: "file-pdf-box",
        },
        {
          value: "csv",
          label: "CSV",
          description: "For a spreadsheet, and to import again",
          icon: "file-delimited-outline",
        },
      ],
    });
    if (format === null) return;
    const { view } = inventory.state.getSnapshot();
    const baseName = `${company.name} inventory`;
    await exportFile(() =>
      format === "csv"
        ? { format, baseName, text: formatInventoryCsv(view) }
        : { format, baseName, html: renderInventoryDocument(view, company.name, device.getTime()) },
    );
  }

  async function openMenu(): Promise<void> {
    const routeName = await chooseOption<"Locations" | "InventoryHistory" | "StockImport">({
      title: "Inventory",
      options: [
        { value: "Locations", label: "Manage locations", icon: "map-marker-multiple-outline" },
        { value: "InventoryHistory", label: "History", icon: "history" },
        { value: "StockImport", label: "Import a stock list", icon: "file-import-outline" },
      ],
    });
    if (routeName !== null) navigation.navigate(routeName, { companyId: company.id });
  }

  return (
    <>
      <IconButton
        icon="export-variant"
        label="Export inventory"
        isDisabled={!canExport || isExporting}
        onPress={exportInventory}
      />
      <IconButton icon="dots-vertical" label="More inventory actions" onPress={openMenu} />
    </>
  );
}
