import type { IllustrationColour } from "../theme/illustrationColours";
import { drawCircles, type Drawing, drawRect, fadeLayer, fillPaths, strokePaths } from "./layers";

const BAR_COLOURS: readonly IllustrationColour[] = ["red", "green", "blue"];

/** Returns the x coordinates of the two cells that have the colour at `colourIndex`. */
function getBarCellOffsets(colourIndex: number): number[] {
  return [colourIndex, colourIndex + 3].map((cellIndex) => 16.75 + cellIndex * 12.5);
}

export const BAR: Drawing = [
  ...BAR_COLOURS.map((colour, index) =>
    fadeLayer(
      0.45,
      fillPaths(colour, ...getBarCellOffsets(index).map((x) => `M${x - 3} 47l-2.5-24h11l-2.5 24z`)),
    ),
  ),
  strokePaths("bracket", 3.5, "M20 66v7m-6 0h12M76 66v7m-6 0h12"),
  fillPaths("housing", drawRect(5, 46, 86, 21, 4)),
  fillPaths("recess", drawRect(9, 49.5, 78, 14, 2.5)),
  ...BAR_COLOURS.map((colour, index) =>
    fillPaths(colour, ...getBarCellOffsets(index).map((x) => drawCircles(4.8, [x, 56.5]))),
  ),
];

const PANEL_COLOURS: readonly IllustrationColour[] = ["blue", "violet", "red", "lamp"];

/** Draws the cells of the 5 × 5 matrix that lie on the diagonal band at `bandIndex`. */
function drawPanelBand(bandIndex: number): string {
  return Array.from({ length: 25 }, (_, cellIndex) => [cellIndex % 5, Math.floor(cellIndex / 5)] as const)
    .filter(([column, row]) => Math.round(((column + row) * 3) / 8) === bandIndex)
    .map(([column, row]) => drawRect(24 + column * 10, 19 + row * 10, 8, 8, 1.5))
    .join("");
}

export const PANEL: Drawing = [
  strokePaths("bracket", 3.5, "M18 43h-5v32a5 5 0 0 0 5 5h60a5 5 0 0 0 5-5V43h-5M48 80v6m-12 0h24"),
  fillPaths("housing", drawRect(18, 13, 60, 60, 5)),
  fillPaths("recess", drawRect(21.5, 16.5, 53, 53, 2.5)),
  ...PANEL_COLOURS.map((colour, index) => fillPaths(colour, drawPanelBand(index))),
];

export const STROBE: Drawing = [
  strokePaths("ice", 3, "M48 25V13M31 26l-4-10M65 26l4-10M16 28l-6-7M80 28l6-7"),
  strokePaths("bracket", 3.5, "M12 53H7v20a5 5 0 0 0 5 5h72a5 5 0 0 0 5-5V53h-5"),
  fillPaths("housing", drawRect(11, 34, 74, 38, 5)),
  fillPaths("recess", drawRect(14.5, 37.5, 67, 31, 2.5)),
  fadeLayer(0.35, fillPaths("ice", "M17 40h62l-7 8H24z", "M24 58h48l7 8H17z")),
  fillPaths("base", drawRect(17, 49, 62, 8, 1.5)),
  fillPaths("white", drawRect(22, 50, 52, 6, 3)),
];
