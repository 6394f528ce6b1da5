import type { AddressRange } from "../../../../domain/dmx/address";
import type { UniverseMap } from "../../../../domain/dmx/universeMap";
import { getRowColour } from "../../../theme/planColours";
import { colours } from "../../../theme/theme";

/**
 * Returns SVG path data for each fill colour, overlaps last, so that a universe takes a few
 * native views however many units it holds.
 */
export function buildMapPaths(
  map: UniverseMap,
  drawRange: (range: AddressRange) => string,
): [colour: string, pathData: string][] {
  const pathsByColour = new Map<string, string>();
  for (const block of map.blocks) {
    const colour = getRowColour(block.rowIndex);
    pathsByColour.set(colour, (pathsByColour.get(colour) ?? "") + drawRange(block));
  }
  if (map.overlapRanges.length > 0)
    pathsByColour.set(colours.error, map.overlapRanges.map(drawRange).join(""));
  return [...pathsByColour];
}

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}
