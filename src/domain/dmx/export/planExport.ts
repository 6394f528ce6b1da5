import { describeLayoutDifferences, type DipLayout } from "../../dip/dipLayout";
import { type Html, html } from "../../export/html";
import { formatDateTime } from "../../format/dates";
import { formatCount } from "../../format/numbers";
import type { UnitSystem } from "../../format/units";
import type { Plan } from "../plan";
import { PlanLimitError } from "../PlanLimitError";
import { countUnits } from "../planUnits";
import { type CheckedUnit, listCheckedUnits } from "../unitWarnings";

/** Bounds the HTML that the phone's print engine holds in memory. */
const MAX_PDF_UNITS = 10_000;

export interface PlanExportOptions {
  readonly unitSystem: UnitSystem;
  readonly dipLayout: DipLayout;
  readonly exportedAt: Date;
}

/** Throws PlanLimitError when `plan` has more than MAX_PDF_UNITS units. */
export function listPdfUnits(plan: Plan): CheckedUnit[] {
  if (countUnits(plan.rows) > MAX_PDF_UNITS) throw new PlanLimitError("pdfUnits", MAX_PDF_UNITS);
  return listCheckedUnits(plan.rows);
}

export function formatPdfSubtitle(documentName: string, plan: Plan, exportedAt: Date): string {
  const fixtureCount = formatCount(countUnits(plan.rows), "fixture");
  return `${documentName} · ${fixtureCount} · ${formatDateTime(exportedAt)}`;
}

export function renderDipLegend(dipLayout: DipLayout): Html {
  const differences = describeLayoutDifferences(dipLayout);
  return html`<p class="note">
    DIP switches: a black block is the position of the lever.
    ${differences.length > 0 && html`<strong>Switch layout: ${differences.join("; ")}.</strong>`}
  </p>`;
}

export function renderUnitWarnings({ warnings }: CheckedUnit): Html[] {
  return warnings.map((warning) => html`<span class="flag">${warning}</span> `);
}

export const UNIT_WARNING_STYLES = `
.flag { display: inline-block; padding: 0 1mm; border: 1.2pt solid #000; font-size: 7pt; font-weight: bold;
  text-transform: uppercase; white-space: nowrap; }
.dip-note { font-size: 7.5pt; }
`;
