import { formatModeLabel } from "../catalogue/labels";
import { type CsvValue, formatCsv } from "../export/csv";
import { type Html, html } from "../export/html";
import { type PrintColumn, renderPrintDocument, renderPrintTable } from "../export/printLayout";
import { type Comparison, type ComparisonColumn, formatSwapQuestion } from "./comparison";
import { type ComparisonRow, type ComparisonSection, DIFFERENCE_LABELS } from "./comparisonRows";

const PRINT_STYLES = `
table { table-layout: fixed; }
th:first-child { width: 30mm; }
th:last-child { width: 21mm; }
td { vertical-align: top; }
`;

function getColumnTitle({ fixture }: ComparisonColumn): string {
  return `${fixture.brandName} ${fixture.name}`;
}

function getDifferenceLabel(row: ComparisonRow): string {
  return row.difference === null ? "" : DIFFERENCE_LABELS[row.difference];
}

/** The chosen modes and the verdicts. They explain the channel rows, so the toggle never hides them. */
function createSwapSection(comparison: Comparison): ComparisonSection {
  const createRow = (label: string, getValue: (column: ComparisonColumn) => string): ComparisonRow => ({
    label,
    values: comparison.columns.map(getValue),
    isFigure: false,
    difference: null,
  });
  return {
    title: formatSwapQuestion(comparison),
    note: null,
    rows: [
      createRow("Mode", ({ mode }) => formatModeLabel(mode)),
      createRow("Answer", ({ verdict }) =>
        verdict ? `${verdict.headline}. ${verdict.explanation}` : "Patched now",
      ),
    ],
  };
}

function listSections(comparison: Comparison): ComparisonSection[] {
  return [...comparison.overviewSections, createSwapSection(comparison), ...comparison.channelSections];
}

/** "MAC Aura vs MAC 101" */
export function getComparisonTitle(comparison: Comparison): string {
  return comparison.columns.map(({ fixture }) => fixture.name).join(" vs ");
}

export function formatComparisonCsv(comparison: Comparison): string {
  const records = listSections(comparison).flatMap((section) =>
    section.rows.map((row): CsvValue[] => [section.title, row.label, ...row.values, getDifferenceLabel(row)]),
  );
  return formatCsv([
    ["Section", "Item", ...comparison.columns.map(getColumnTitle), "Difference"],
    ...records,
  ]);
}

export function renderComparisonHtml(comparison: Comparison): string {
  const emphasiseDifference = (row: ComparisonRow, text: string): Html =>
    row.difference === null ? html`${text}` : html`<strong>${text}</strong>`;
  const columns: PrintColumn<ComparisonRow>[] = [
    { header: "", renderCell: (row) => emphasiseDifference(row, row.label) },
    ...comparison.columns.map((column, index) => ({
      header: getColumnTitle(column),
      renderCell: (row: ComparisonRow) => row.values[index] ?? "",
    })),
    { header: "", renderCell: (row) => html`<strong class="note">${getDifferenceLabel(row)}</strong>` },
  ];
  const body = listSections(comparison).map(
    ({ title, note, rows }) =>
      html`<h2>${title}</h2>
        ${renderPrintTable(columns, rows)} ${note !== null && html`<p class="note">${note}</p>`}`,
  );
  return renderPrintDocument({
    title: getComparisonTitle(comparison),
    subtitle: comparison.isDifferencesOnly ? "Fixture comparison, differences only" : "Fixture comparison",
    body,
    styles: PRINT_STYLES,
  });
}
