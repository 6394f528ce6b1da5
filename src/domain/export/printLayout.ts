import { type Html, html, type HtmlValue, trustMarkup } from "./html";

export interface PrintDocument {
  readonly title: string;
  readonly subtitle?: string;
  readonly body: HtmlValue;
  /** CSS appended to the shared styles. It must not contain user text. */
  readonly styles?: string;
}

export interface PrintColumn<Row> {
  readonly header: string;
  readonly renderCell: (row: Row) => HtmlValue;
  /** Right-aligned, monospaced and never wrapped. */
  readonly isFigure?: boolean;
}

/**
 * Matches only on iOS. Its print engine, WebKit, neither repeats a `thead` nor keeps a table row on one page,
 * but it does keep a block whole.
 */
export const IOS_CONDITION = "@supports (-webkit-touch-callout: none)";

/** On iOS, each group of this many rows is a block with a header of its own. */
const GROUP_ROW_COUNT = 12;

const PRINT_STYLES = `
@page { margin: 14mm 12mm; }
* { box-sizing: border-box; }
body { margin: 0; color: #000; background: #fff; font: 9.5pt/1.35 "Helvetica Neue", Roboto, Arial, sans-serif;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 8mm;
  margin-bottom: 4mm; padding-bottom: 2mm; border-bottom: 1.5pt solid #000; }
h1 { margin: 0; font-size: 18pt; line-height: 1.2; overflow-wrap: anywhere; }
h2 { margin: 6mm 0 1.5mm; font-size: 12pt; break-after: avoid; page-break-after: avoid; overflow-wrap: anywhere; }
p { margin: 1mm 0; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 1.1mm 1.6mm; text-align: left; vertical-align: middle; }
th { border-bottom: 1pt solid #000; font-size: 8pt; vertical-align: bottom; }
td { border-bottom: 0.5pt solid #999; overflow-wrap: anywhere; }
.figure { text-align: right; white-space: nowrap; }
td.figure, .mono { font-family: Menlo, "Roboto Mono", "DejaVu Sans Mono", monospace; font-size: 9pt; }
.note { font-size: 8pt; }
.warning { margin: 3mm 0; padding: 2mm 3mm; border: 1.5pt solid #000; break-inside: avoid; }
.group-header { display: none; }
${IOS_CONDITION} {
  .grouped { display: block; }
  .grouped thead { display: none; }
  .grouped tbody { display: table; width: 100%; table-layout: inherit; break-inside: avoid; }
  .group-header { display: table-row; }
}
`;

/** Renders a table whose header repeats on each page and whose rows never split across pages. */
export function renderPrintTable<Row>(columns: readonly PrintColumn<Row>[], rows: readonly Row[]): Html {
  const getClassName = (column: PrintColumn<Row>): string => (column.isFigure ? "figure" : "");
  const headers = columns.map((column) => html`<th class="${getClassName(column)}">${column.header}</th>`);
  const renderCells = (row: Row): Html[] =>
    columns.map((column) => html`<td class="${getClassName(column)}">${column.renderCell(row)}</td>`);
  const groups = Array.from({ length: Math.ceil(rows.length / GROUP_ROW_COUNT) }, (_, groupIndex) => {
    const groupRows = rows.slice(groupIndex * GROUP_ROW_COUNT, (groupIndex + 1) * GROUP_ROW_COUNT);
    // prettier-ignore
    return html`<tbody><tr class="group-header">${headers}</tr>${groupRows.map((row) => html`<tr>${renderCells(row)}</tr>`)}</tbody>`;
  });
  // prettier-ignore
  return html`<table class="grouped"><thead><tr>${headers}</tr></thead>${groups}</table>`;
}

/** Returns a complete black-on-white HTML page for conversion to PDF. */
export function renderPrintDocument({ title, subtitle = "", body, styles = "" }: PrintDocument): string {
  return html`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trustMarkup(`<style>${PRINT_STYLES}${styles}</style>`)}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </div>
          <strong>Rigbook</strong>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
