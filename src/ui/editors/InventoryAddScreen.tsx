import type { ReactElement } from "react";
import { formatNumber } from "../../domain/format/numbers";
import type { StockFormValues } from "../../domain/inventory/inventoryForms";
import { CompanyGuard } from "../components/company/CompanyGuard";
import { useToast } from "../components/feedback/ToastProvider";
import { useInventory } from "../hooks/useCompany";
import { useServices } from "../hooks/useServices";
import type { StackScreenProps } from "../navigation/routes";
import { StockForm } from "./StockForm";

export function InventoryAddScreen({ route }: StackScreenProps<"InventoryAdd">): ReactElement {
  const { companyId, fixture } = route.params;
  const { inventoryEdits } = useServices();
  const showToast = useToast();
  const locations = useInventory((view) => view.getLocations());
  const soleLocationId = locations.length === 1 ? locations[0]?.id : undefined;

  async function addUnits({ locationId, quantity, notes }: StockFormValues): Promise<void> {
    await inventoryEdits.addUnits(fixture, locationId, { quantity, notes });
    showToast({ message: `Added ${formatNumber(quantity)} × ${fixture.name}` });
  }

  return (
    <CompanyGuard companyId={companyId} title="Add to inventory">
      {(company) => (
        <StockForm
          mode="add"
          companyName={company.name}
          fixture={fixture}
          initialText={{
            locationId: route.params.locationId ?? soleLocationId ?? "",
            quantity: "1",
            notes: "",
          }}
          onSave={addUnits}
        />
      )}
    </CompanyGuard>
  );
}
