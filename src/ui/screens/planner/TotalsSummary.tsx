import type { ReactElement } from "react";
import { describeUnlistedFigures, formatTotalPower, formatTotalWeight } from "../../../domain/dmx/planLabels";
import type { PlanTotals } from "../../../domain/dmx/planTotals";
import { formatNumber } from "../../../domain/format/numbers";
import type { UnitSystem } from "../../../domain/format/units";
import { AppText } from "../../components/AppText";
import { useUnitSystem } from "../../hooks/useUnitSystem";
import { type Figure, FigureGrid } from "./FigureGrid";

export function listTotalFigures(totals: PlanTotals, unitSystem: UnitSystem): Figure[] {
  return [
    { label: "Channels", value: formatNumber(totals.channelCount) },
    { label: "Universes", value: formatNumber(totals.universeCount) },
    { label: "Power", value: formatTotalPower(totals.powerW.total) },
    { label: "Weight", value: formatTotalWeight(totals.weightKg.total, unitSystem) },
  ];
}

export function TotalsSummary({ totals }: { readonly totals: PlanTotals }): ReactElement {
  const unlistedNotes = describeUnlistedFigures(totals);
  return (
    <>
      <FigureGrid figures={listTotalFigures(totals, useUnitSystem())} />
      {unlistedNotes.length > 0 && (
        <AppText variant="caption" tone="accent">
          {unlistedNotes.join("\n")}
        </AppText>
      )}
    </>
  );
}
