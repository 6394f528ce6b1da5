import { renderDipDrawing } from "../../dip/dipDrawing";
import type { DipLayout } from "../../dip/dipLayout";
import { type Html, html, type HtmlValue, trustMarkup } from "../../export/html";
import { type PrintColumn, renderPrintDocument, renderPrintTable } from "../../export/printLayout";
import { formatNumber } from "../../format/numbers";
import { formatWatts, formatWeight, type UnitSystem } from "../../format/units";
import { formatAddress, formatChannel } from "../address";
import type { Plan } from "../plan";
import { analysePlan } from "../planAnalysis";
import {
  describeAddressErrors,
  describeUnlistedFigures,
  formatRowName,
  NO_POSITION_LABEL,
  summariseAddressErrors,
} from "../planLabels";
import { calculatePositionTotals, type PlanTotals } from "../planTotals";
import { getRowStart } from "../planUnits";
import { getEndAddress } from "../unitLayout";
import type { CheckedUnit } from "../unitWarnings";
import {
  formatPdfSubtitle,
  listPdfUnits,
  type PlanExportOptions,
  renderDipLegend,
  renderUnitWarnings,
  UNIT_WARNING_STYLES,
} from "./planExport";

const MAX_LISTED_ERROR_COUNT = 10;

const STYLES = `${UNIT_WARNING_STYLES}
.dip { display: block; height: 6.4mm; }
.address { font-size: 11pt; }
.checkbox { display: block; width: 3.6mm; height: 3.6mm; border: 0.8pt solid #000; }
.totals tbody:last-child tr:last-child td { border-bottom: 1pt solid #000; font-weight: bold; }
.totals .note { font-weight: normal; }
.units td { padding-top: 0.8mm; padding-bottom: 0.8mm; }
.units th:nth-child(3), .units th:nth-child(5) { width: 12%; }
`;

function renderAddressErrors(plan: Plan): HtmlValue {
  const analysis = analysePlan(plan.rows);
  const summary = summariseAddressErrors(analysis);
  if (summary === null) return null;
  const lines = plan.rows.flatMap((row) => {
    const errors = describeAddressErrors(row, analysis);
    return errors.length > 0
      ? [`${formatRowName(row)} from ${formatAddress(getRowStart(row))}: ${errors.join(". ")}`]
      : [];
  });
  const omittedCount = lines.length - MAX_LISTED_ERROR_COUNT;
  return html`<div class="warning">
    <strong>Warning: ${summary}. The affected units are marked below.</strong>
    ${lines.slice(0, MAX_LISTED_ERROR_COUNT).map((line) => html`<p>${line}</p>`)}
    ${omittedCount > 0 && html`<p>and ${formatNumber(omittedCount)} more</p>`}
  </div>`;
}

function renderTotals(plan: Plan, unitSystem: UnitSystem): Html {
  type TotalsRow = PlanTotals & { readonly label: string };
  const positionRows = plan.rows.some((row) => row.position)
    ? calculatePositionTotals(plan.rows).map((totals) => ({
        ...totals,
        label: totals.position || NO_POSITION_LABEL,
      }))
    : [];
  const columns: PrintColumn<TotalsRow>[] = [
    {
      header: "Position",
      renderCell: (row) =>
        html`${row.label}
          <div class="note">${describeUnlistedFigures(row).join(" · ")}</div>`,
    },
    { header: "Fixtures", isFigure: true, renderCell: (row) => formatNumber(row.unitCount) },
    { header: "Channels", isFigure: true, renderCell: (row) => formatNumber(row.channelCount) },
    { header: "Universes", isFigure: true, renderCell: (row) => formatNumber(row.universeCount) },
    { header: "Power", isFigure: true, renderCell: (row) => formatWatts(row.powerW.total) },
    { header: "Weight", isFigure: true, renderCell: (row) => formatWeight(row.weightKg.total, unitSystem) },
  ];
  return renderPrintTable(columns, [
    ...positionRows,
    { ...analysePlan(plan.rows).totals, label: "Whole plan" },
  ]);
}

function renderUnits(units: readonly CheckedUnit[], dipLayout: DipLayout): Html {
  const columns: PrintColumn<CheckedUnit>[] = [
    { header: "Unit", isFigure: true, renderCell: (unit) => unit.unitNumber },
    { header: "No.", isFigure: true, renderCell: (unit) => unit.fixtureNumber },
    { header: "Position", renderCell: ({ row }) => row.position },
    {
      header: "Fixture",
      renderCell: (unit) =>
        html`${unit.row.brandName} <strong>${unit.row.fixtureName}</strong> ${renderUnitWarnings(unit)}`,
    },
    { header: "Mode", renderCell: ({ row }) => row.modeName },
    { header: "Ch", isFigure: true, renderCell: ({ row }) => row.footprint },
    {
      header: "Address",
      isFigure: true,
      renderCell: (unit) => html`<strong class="address">${formatAddress(unit)}</strong>`,
    },
    {
      header: "End",
      isFigure: true,
      renderCell: (unit) => formatChannel(getEndAddress(unit.address, unit.row.footprint)),
    },
    { header: "DIP switches", renderCell: (unit) => trustMarkup(renderDipDrawing(unit.address, dipLayout)) },
    { header: "Set", renderCell: () => html`<span class="checkbox"></span>` },
  ];
  return renderPrintTable(columns, units);
}

/** Returns the HTML of the patch sheet: address errors, totals, and a table row for each unit. */
export function renderPatchSheet(
  plan: Plan,
  { unitSystem, dipLayout, exportedAt }: PlanExportOptions,
): string {
  const units = listPdfUnits(plan);
  return renderPrintDocument({
    title: plan.name,
    subtitle: formatPdfSubtitle("Patch sheet", plan, exportedAt),
    styles: STYLES,
    body: html`${renderAddressErrors(plan)}
      <h2>Totals</h2>
      <div class="totals">${renderTotals(plan, unitSystem)}</div>
      <h2>Patch</h2>
      ${renderDipLegend(dipLayout)}
      <div class="units">${renderUnits(units, dipLayout)}</div>`,
  });
}
