import type { ReactElement } from "react";
import { CompanyGuard } from "../../components/company/CompanyGuard";
import { useInventoryPolling } from "../../hooks/useCompany";
import type { StackScreenProps } from "../../navigation/routes";
import { InventoryRowDetail } from "./InventoryRowDetail";

export function InventoryRowScreen({ navigation, route }: StackScreenProps<"InventoryRow">): ReactElement {
  useInventoryPolling();
  return (
    <CompanyGuard companyId={route.params.companyId} title="Inventory">
      {() => (
        <InventoryRowDetail
          {...route.params}
          onRowChange={(rowKey) => navigation.setParams({ rowKey })}
          onDelete={() => navigation.goBack()}
        />
      )}
    </CompanyGuard>
  );
}
