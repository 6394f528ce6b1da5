import { formatCsv } from "../export/csv";
import { html } from "../export/html";
import { type PrintColumn, renderPrintDocument, renderPrintTable } from "../export/printLayout";
import { formatDateTime } from "../format/dates";
import { formatCount, formatNumber } from "../format/numbers";
import type { InventoryRow } from "./inventory";
import type { InventoryView } from "./InventoryView";

const CSV_HEADER = ["Location", "Brand", "Fixture", "Quantity", "Notes", "Fixture ID"];

const PRINT_COLUMNS: readonly PrintColumn<InventoryRow>[] = [
  { header: "Brand", renderCell: ({ fixture }) => fixture.brandName },
  { header: "Fixture", renderCell: ({ fixture }) => fixture.name },
  {
    header: "Quantity",
    renderCell: ({ quantity, pendingSync }) => `${pendingSync ? "* " : ""}${formatNumber(quantity)}`,
    isFigure: true,
  },
  { header: "Notes", renderCell: ({ notes }) => notes },
];

const PRINT_STYLES = `
table { table-layout: fixed; }
th:nth-child(1) { width: 20%; }
th:nth-child(2) { width: 32%; }
th:nth-child(3) { width: 11%; }
th:nth-child(4), td:nth-child(4) { padding-left: 6mm; white-space: pre-line; }
h2 .note { font-weight: normal; margin-left: 2mm; }
`;

export function formatInventoryCsv(view: InventoryView): string {
  const records = view
    .getLocations()
    .flatMap(({ id, name }) =>
      view
        .listLocationRows(id)
        .map(({ fixture, quantity, notes }) => [
          name,
          fixture.brandName,
          fixture.name,
          quantity,
          notes,
          fixture.id,
        ]),
    );
  return formatCsv([CSV_HEADER, ...records]);
}

/** A stock list with one table for each location that has rows. */
export function renderInventoryDocument(view: InventoryView, companyName: string, time: number): string {
  const groups = view
    .getLocations()
    .map((location) => ({ location, rows: view.listLocationRows(location.id) }))
    .filter(({ rows }) => rows.length > 0);
  const sections = groups.map(({ location, rows }) => {
    const total = formatCount(view.getLocationTotals(location.id).unitCount, "unit");
    // prettier-ignore
    return html`<h2>${location.name} <span class="note">${total}</span></h2>${renderPrintTable(PRINT_COLUMNS, rows)}`;
  });
  const hasPendingRow = groups.some(({ rows }) => rows.some(({ pendingSync }) => pendingSync));
  const summary = `${formatCount(view.getTotals().unitCount, "unit")} at ${formatCount(groups.length, "location")}`;
  return renderPrintDocument({
    title: `${companyName} inventory`,
    subtitle: `${summary} · ${formatDateTime(time)}`,
    body: [
      hasPendingRow && html`<p class="note">* Changed on this device and not uploaded yet.</p>`,
      sections,
    ],
    styles: PRINT_STYLES,
  });
}
