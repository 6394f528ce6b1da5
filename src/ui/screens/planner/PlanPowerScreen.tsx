import { type ReactElement, useMemo } from "react";
import type { Plan, PowerOptions } from "../../../domain/dmx/plan";
import { analysePlan } from "../../../domain/dmx/planAnalysis";
import { POWER_OPTION_SCHEMAS } from "../../../domain/dmx/planForms";
import { formatAmps, formatTotalPower } from "../../../domain/dmx/planLabels";
import { estimatePower } from "../../../domain/dmx/powerCircuits";
import { formatCount, formatNumber } from "../../../domain/format/numbers";
import { formatWatts, NOT_LISTED } from "../../../domain/format/units";
import { AppText } from "../../components/AppText";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { Notice } from "../../components/feedback/Notice";
import { Card } from "../../components/layout/Card";
import { Page } from "../../components/layout/Page";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";
import type { StackScreenProps } from "../../navigation/routes";
import { CircuitCard } from "./CircuitCard";
import { ColumnList } from "./ColumnList";
import { FigureGrid } from "./FigureGrid";
import { PlanLoader } from "./PlanLoader";

interface PowerSetting {
  readonly key: keyof PowerOptions;
  readonly label: string;
  readonly suffix: string;
  readonly hint: string;
}

const POWER_SETTINGS: readonly PowerSetting[] = [
  { key: "voltage", label: "Voltage", suffix: " V", hint: "230 in Europe; 120 or 208 in North America" },
  { key: "breakerAmps", label: "Breaker rating", suffix: " A", hint: "The rating of each circuit's breaker" },
  {
    key: "loadLimitPercent",
    label: "Load limit",
    suffix: "%",
    hint: "The share of the rating that a circuit may carry",
  },
];

function PowerSettingRow({
  plan,
  setting,
}: {
  readonly plan: Plan;
  readonly setting: PowerSetting;
}): ReactElement {
  const { key, label, suffix, hint } = setting;
  const { plans } = useServices();
  const { promptValue } = useDialogs();

  function editSetting(): void {
    void promptValue({
      title: label,
      field: { label, hint, suffix: suffix.trim(), inputMode: "numeric" },
      initialText: String(plan.powerOptions[key]),
      schema: POWER_OPTION_SCHEMAS[key],
      confirmLabel: "Save",
      onSubmit: (value) =>
        plans.editPlan(plan.id, `Change ${label.toLowerCase()}`, (current) => ({
          ...current,
          powerOptions: { ...current.powerOptions, [key]: value },
        })),
    });
  }

  return (
    <SummaryRow
      label={label}
      value={`${plan.powerOptions[key]}${suffix}`}
      valueTone="text"
      onPress={editSetting}
    />
  );
}

function PowerView({ plan }: { readonly plan: Plan }): ReactElement {
  const estimate = useMemo(() => estimatePower(plan.rows, plan.powerOptions), [plan]);
  const { total, unlistedUnitCount } = analysePlan(plan.rows).totals.powerW;
  const overloadedCount = estimate.circuits.filter((circuit) => circuit.isOverloaded).length;
  const header = (
    <>
      <Card>
        <FigureGrid
          figures={[
            { label: "Power", value: formatTotalPower(total) },
            { label: "Current", value: total === null ? NOT_LISTED : formatAmps(estimate.totalAmps) },
            { label: "Circuits", value: formatNumber(estimate.circuits.length) },
          ]}
        />
        <AppText variant="caption" tone="textSecondary">
          Estimated from listed watts. Power factor and inrush add to the real current, so check each
          fixture’s label.
        </AppText>
      </Card>
      {unlistedUnitCount > 0 && (
        <Notice
          kind="warning"
          title={`${formatCount(unlistedUnitCount, "fixture")} not listed`}
          message="Fixtures with no power figure are left out of this estimate. To count one, make its row a custom fixture and enter the watts."
        />
      )}
      {overloadedCount > 0 && (
        <Notice
          kind="error"
          message={`${formatCount(overloadedCount, "fixture is", "fixtures are each")} over the limit of a circuit.`}
        />
      )}
      {POWER_SETTINGS.map((setting) => (
        <PowerSettingRow key={setting.key} plan={plan} setting={setting} />
      ))}
      {estimate.circuits.length > 0 && (
        <>
          <SectionHeading title="Circuits" />
          <AppText variant="caption" tone="textSecondary">
            Filled in plan order, up to {formatAmps(estimate.circuitLimitAmps)} (
            {formatWatts(estimate.circuitLimitW)}) each.
          </AppText>
        </>
      )}
    </>
  );
  return (
    <Page title="Power by circuit" subtitle={plan.name}>
      <ColumnList
        data={estimate.circuits}
        keyExtractor={(circuit) => String(circuit.number)}
        renderItem={(circuit) => <CircuitCard circuit={circuit} limitW={estimate.circuitLimitW} />}
        header={header}
      />
    </Page>
  );
}

export function PlanPowerScreen({ route }: StackScreenProps<"PlanPower">): ReactElement {
  return <PlanLoader planId={route.params.planId}>{(plan) => <PowerView plan={plan} />}</PlanLoader>;
}
