import { html, type Html } from "../export/html";
import { renderPrintDocument, renderPrintTable, type PrintColumn } from "../export/printLayout";
import { formatCount } from "../format/numbers";
import type { UnitSystem } from "../format/units";
import { formatValueSpan, getChannelAddress, RESOLUTION_LABELS } from "./channelMap";
import type { Channel, DmxMode, FixtureDetail } from "./fixture";
import { FIXTURE_SOURCE_LABELS } from "./labels";
import { listExtraSpecifications, listMainSpecifications } from "./specifications";

export interface FixtureSheet {
  readonly fixture: FixtureDetail;
  readonly mode: DmxMode;
  readonly startAddress: number | null;
  readonly unitSystem: UnitSystem;
}

const SHEET_STYLES = `
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 2.5mm 6mm; margin: 0; }
dt { font-size: 8pt; }
dd { margin: 0; font-size: 11pt; font-weight: bold; }
td { vertical-align: top; }
td:last-child { width: 52%; font-size: 8pt; }
.range { display: inline-block; margin-right: 3mm; }
`;

function renderValueRanges({ valueRanges }: Channel): Html[] {
  return valueRanges.map(
    (range) => html`<span class="range"><b>${formatValueSpan(range)}</b> ${range.label}</span> `,
  );
}

function createChannelColumns(startAddress: number | null): PrintColumn<Channel>[] {
  const addressColumns: PrintColumn<Channel>[] =
    startAddress === null
      ? []
      : [
          {
            header: "Address",
            isFigure: true,
            renderCell: (channel) => getChannelAddress(channel, startAddress),
          },
        ];
  return [
    { header: "Ch", isFigure: true, renderCell: (channel) => channel.number },
    ...addressColumns,
    { header: "Function", renderCell: (channel) => channel.function },
    {
      header: "16-bit",
      isFigure: true,
      renderCell: (channel) => RESOLUTION_LABELS[channel.resolution] ?? "",
    },
    { header: "Default", isFigure: true, renderCell: (channel) => channel.defaultValue ?? "–" },
    { header: "Values", renderCell: renderValueRanges },
  ];
}

/** Renders one fixture's specifications and the channel map of one mode, for printing. */
export function renderFixtureSheet({ fixture, mode, startAddress, unitSystem }: FixtureSheet): string {
  const specifications = [
    ...listMainSpecifications(fixture, unitSystem),
    ...listExtraSpecifications(fixture),
  ];
  return renderPrintDocument({
    title: fixture.name,
    subtitle: fixture.brandName,
    styles: SHEET_STYLES,
    body: html`<dl>
        ${specifications.map(
          ({ label, value }) =>
            html`<div>
              <dt>${label}</dt>
              <dd>${value}</dd>
            </div>`,
        )}
      </dl>
      <h2>${mode.name} · ${formatCount(mode.footprint, "channel")}</h2>
      ${renderPrintTable(createChannelColumns(startAddress), mode.channels)}
      <p class="note">Source: ${FIXTURE_SOURCE_LABELS[fixture.source]}</p>`,
  });
}
