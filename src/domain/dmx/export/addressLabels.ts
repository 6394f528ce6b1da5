import { renderDipDrawing } from "../../dip/dipDrawing";
import type { DipLayout } from "../../dip/dipLayout";
import { type Html, html, trustMarkup } from "../../export/html";
import { IOS_CONDITION, renderPrintDocument } from "../../export/printLayout";
import { formatAddress } from "../address";
import type { Plan } from "../plan";
import { analysePlan } from "../planAnalysis";
import { formatMode, formatUnitNumber, summariseAddressErrors } from "../planLabels";
import type { CheckedUnit } from "../unitWarnings";
import {
  formatPdfSubtitle,
  listPdfUnits,
  type PlanExportOptions,
  renderDipLegend,
  renderUnitWarnings,
  UNIT_WARNING_STYLES,
} from "./planExport";

const COLUMN_COUNT = 3;

// A table, because WebKit's print engine splits grid and flex items across pages.
const STYLES = `${UNIT_WARNING_STYLES}
table { margin-top: 3mm; table-layout: fixed; }
td { padding: 0; border: 0; vertical-align: top; }
td.label { height: 33mm; padding: 2mm 3mm; border: 0.5pt dashed #000; }
.heading { display: flex; justify-content: space-between; gap: 2mm; font-size: 9pt; font-weight: bold; }
.heading span:first-child { flex: none; }
.heading span:last-child { text-align: right; }
.address { font-size: 24pt; font-weight: bold; line-height: 1.15; }
.dip { display: block; height: 9.5mm; margin-top: 1mm; }
${IOS_CONDITION} {
  table, tbody { display: block; }
  tr { display: table; width: 100%; table-layout: fixed; }
}
`;

function renderLabel(unit: CheckedUnit | undefined, dipLayout: DipLayout): Html {
  if (!unit) return html`<td></td>`;
  return html`<td class="label">
    <div class="heading"><span>${formatUnitNumber(unit)}</span><span>${unit.row.position}</span></div>
    <span class="mono address">${formatAddress(unit)}</span> ${renderUnitWarnings(unit)}
    <div class="note"><strong>${unit.row.fixtureName}</strong> · ${formatMode(unit.row)}</div>
    ${trustMarkup(renderDipDrawing(unit.address, dipLayout))}
  </td>`;
}

/** Returns the HTML of one cut-out label for each unit. */
export function renderAddressLabels(plan: Plan, { dipLayout, exportedAt }: PlanExportOptions): string {
  const units = listPdfUnits(plan);
  const errorSummary = summariseAddressErrors(analysePlan(plan.rows));
  const tableRows = Array.from({ length: Math.ceil(units.length / COLUMN_COUNT) }, (_, rowIndex) => {
    const cells = Array.from({ length: COLUMN_COUNT }, (_, columnIndex) =>
      renderLabel(units[rowIndex * COLUMN_COUNT + columnIndex], dipLayout),
    );
    return html`<tr>
      ${cells}
    </tr>`;
  });
  return renderPrintDocument({
    title: plan.name,
    subtitle: formatPdfSubtitle("Address labels", plan, exportedAt),
    styles: STYLES,
    body: html`${errorSummary && html`<p class="warning"><strong>Warning: ${errorSummary}. The affected labels are marked.</strong></p>`}
      ${renderDipLegend(dipLayout)}
      <table>
        ${tableRows}
      </table>`,
  });
}
