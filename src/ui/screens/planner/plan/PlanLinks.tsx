import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Plan } from "../../../../domain/dmx/plan";
import { countUnits } from "../../../../domain/dmx/planUnits";
import { formatNumber } from "../../../../domain/format/numbers";
import { PlanShortageRow } from "../../../components/company/PlanShortageRow";
import { SummaryRow } from "../../../components/controls/SummaryRow";

/** The rows that open the other views of `plan`. */
export function PlanLinks({ plan }: { readonly plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const params = { planId: plan.id };
  return (
    <>
      <SummaryRow
        label="Power by circuit"
        value={`${plan.powerOptions.voltage} V · ${plan.powerOptions.breakerAmps} A`}
        onPress={() => navigation.navigate("PlanPower", params)}
      />
      <PlanShortageRow plan={plan} />
      <SummaryRow
        label="Units and DIP switches"
        value={formatNumber(countUnits(plan.rows))}
        onPress={() => navigation.navigate("PlanUnits", params)}
      />
      <SummaryRow
        label="Address on the floor"
        onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Live", params }))}
      />
    </>
  );
}
