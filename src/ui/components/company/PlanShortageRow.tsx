import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Plan } from "../../../domain/dmx/plan";
import { formatNumber } from "../../../domain/format/numbers";
import { useSelectedCompany } from "../../hooks/useCompany";
import { usePlanAvailability } from "../../hooks/usePlanAvailability";
import { SummaryRow } from "../controls/SummaryRow";

/** How many units the selected company lacks for `plan`. Renders nothing without a company. */
export function PlanShortageRow({ plan }: { readonly plan: Pick<Plan, "id" | "rows"> }): ReactElement | null {
  const navigation = useNavigation();
  const company = useSelectedCompany();
  const availability = usePlanAvailability(plan.rows);
  if (!company || !availability || availability.demands.length === 0) return null;
  const { shortCount, uncheckedCount } = availability;
  const inStockLabel = uncheckedCount > 0 ? "None short" : "All in stock";
  return (
    <SummaryRow
      label="Company inventory"
      value={shortCount > 0 ? `${formatNumber(shortCount)} short` : inStockLabel}
      valueTone={shortCount > 0 ? "error" : "success"}
      onPress={() => navigation.navigate("PlanShortage", { companyId: company.id, planId: plan.id })}
    />
  );
}
