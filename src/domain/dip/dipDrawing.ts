import { type DipLayout, isFunctionSwitch, listSwitchNumbers } from "./dipLayout";
import { describeSwitches, encodeAddress, TOO_FEW_SWITCHES_LABEL } from "./dipSwitches";

const LEGEND_WIDTH = 16;
const SLOT_PITCH = 10;
const SLOT_WIDTH = 8;
const SLOT_HEIGHT = 16;
const DRAWING_HEIGHT = 25;

function drawRectangle(x: number, y: number, height: number): string {
  return `M${x} ${y + 0.5}h${SLOT_WIDTH}v${height}h-${SLOT_WIDTH}z`;
}

/**
 * Returns black-on-white inline SVG of the switches for `address`, for HTML that is printed.
 * A black block is the position of a lever; a function switch has an empty slot.
 * The drawing is 25 px high unless CSS sets the `height` of `.dip`.
 * An `address` above the maximum of `layout` gives a text `span` of class `dip-note`.
 */
export function renderDipDrawing(address: number, layout: DipLayout): string {
  const onSwitches = encodeAddress(address, layout);
  if (onSwitches === null) return `<span class="dip-note">${TOO_FEW_SWITCHES_LABEL}</span>`;

  let slots = "";
  let levers = "";
  let labels = `<text x="7" y="${layout.isOnDown ? 15 : 7}" font-weight="bold">ON</text>`;
  listSwitchNumbers(layout).forEach((switchNumber, index) => {
    const x = LEGEND_WIDTH + index * SLOT_PITCH;
    const isUp = onSwitches.includes(switchNumber) !== layout.isOnDown;
    slots += drawRectangle(x, 0, SLOT_HEIGHT);
    labels += `<text x="${x + SLOT_WIDTH / 2}" y="24">${switchNumber}</text>`;
    if (!isFunctionSwitch(switchNumber, layout)) {
      levers += drawRectangle(x, isUp ? 0 : SLOT_HEIGHT / 2, SLOT_HEIGHT / 2);
    }
  });

  const width = LEGEND_WIDTH + layout.switchCount * SLOT_PITCH;
  return (
    `<svg class="dip" role="img" aria-label="${describeSwitches(onSwitches)}" height="${DRAWING_HEIGHT}" ` +
    `viewBox="0 0 ${width} ${DRAWING_HEIGHT}" font-family="sans-serif" font-size="7" text-anchor="middle">` +
    `<path d="${slots}" fill="none" stroke="black" stroke-width="0.7"/><path d="${levers}"/>${labels}</svg>`
  );
}
