import type { ReactElement } from "react";
import { CompanyGuard } from "../components/company/CompanyGuard";
import { useServices } from "../hooks/useServices";
import type { StackScreenProps } from "../navigation/routes";
import { StockForm } from "./StockForm";

/** Edits the row as the user saw it on opening, so a sync meanwhile does not disturb the form. */
export function InventoryEditScreen({ route }: StackScreenProps<"InventoryEdit">): ReactElement {
  const { companyId, row } = route.params;
  const { inventoryEdits } = useServices();
  return (
    <CompanyGuard companyId={companyId} title="Edit stock">
      {(company) => (
        <StockForm
          mode="edit"
          companyName={company.name}
          fixture={row.fixture}
          initialText={{ locationId: row.locationId, quantity: String(row.quantity), notes: row.notes }}
          onSave={(values) => inventoryEdits.updateRow(row, values)}
        />
      )}
    </CompanyGuard>
  );
}
