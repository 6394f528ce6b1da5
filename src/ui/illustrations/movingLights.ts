import {
  drawCircles,
  type Drawing,
  drawRect,
  fadeLayer,
  fillPaths,
  getRingPoints,
  type Point,
  rotateLayers,
  strokePaths,
} from "./layers";

const BASE: Drawing = [
  fillPaths("shade", drawRect(37, 69, 22, 6), drawRect(27, 85, 9, 4, 1.5), drawRect(60, 85, 9, 4, 1.5)),
  fillPaths("base", drawRect(22, 74, 52, 13, 3.5)),
  fillPaths(
    "blue",
    drawRect(41, 77.5, 14, 6, 1.2),
    drawCircles(1.1, [60, 80.5], [64, 80.5], [36, 80.5], [32, 80.5]),
  ),
];

const FRONT_YOKE: Drawing = [
  fillPaths("shade", drawRect(22, 36, 52, 8)),
  fillPaths(
    "bracket",
    "M17 37a4 4 0 0 1 8 0v21a6 6 0 0 0 6 6h34a6 6 0 0 0 6-6V37a4 4 0 0 1 8 0v22a12 12 0 0 1-12 12H29a12 12 0 0 1-12-12z",
  ),
];

const SPOT_LENS: Point = [48, 24];

export const MOVING_SPOT: Drawing = [
  ...BASE,
  ...FRONT_YOKE,
  fillPaths("housing", "M31 24h34l3 16-2.5 15a8 8 0 0 1-8 6.5h-19a8 8 0 0 1-8-6.5L28 40z"),
  strokePaths("base", 1.8, "M38 47.5h20M39 51.5h18M41 55.5h14"),
  fillPaths("highlight", drawCircles(17.5, SPOT_LENS)),
  fillPaths("recess", drawCircles(14, SPOT_LENS)),
  fillPaths("lamp", drawCircles(11.5, SPOT_LENS)),
  fillPaths("white", "M48 14.5q1.6 7.9 9.5 9.5q-7.9 1.6-9.5 9.5q-1.6-7.9-9.5-9.5q7.9-1.6 9.5-9.5z"),
];

const BEAM_PIVOT: Point = [46, 46];

export const MOVING_BEAM: Drawing = [
  ...BASE,
  ...rotateLayers(-42, BEAM_PIVOT, [
    fadeLayer(0.45, fillPaths("lamp", drawRect(68, 37, 30, 18))),
    fillPaths("lamp", "M69 35c8 3 8 19 0 22z"),
    strokePaths("lamp", 1.5, "M79 46h17M78 40.5h11M78 51.5h11"),
    fillPaths("housing", "M33 31h19l13 2.5v25L52 61H33a10 10 0 0 1-10-10V41a10 10 0 0 1 10-10z"),
    fillPaths("highlight", drawRect(63, 31.5, 7, 29, 2)),
    strokePaths("base", 1.8, "M28.5 41v10M32.5 38.5v15M58 37v18"),
  ]),
  fillPaths("bracket", "M37.5 46a8.5 8.5 0 0 1 17 0L60 68a2.5 2.5 0 0 1-2.5 3h-20a2.5 2.5 0 0 1-2.5-3z"),
  fillPaths("shade", drawCircles(4, BEAM_PIVOT)),
];

const WASH_FACE: Point = [48, 35];

function drawWashCells(angles: readonly number[]): string {
  return drawCircles(5.4, ...getRingPoints(WASH_FACE, 12.4, 12.4, angles));
}

export const MOVING_WASH: Drawing = [
  ...BASE,
  ...FRONT_YOKE,
  fillPaths("highlight", drawCircles(24, WASH_FACE)),
  fillPaths("recess", drawCircles(20, WASH_FACE)),
  fillPaths("green", drawWashCells([0, 180])),
  fillPaths("blue", drawWashCells([60, 240])),
  fillPaths("red", drawWashCells([120, 300])),
  fillPaths("white", drawCircles(5.4, WASH_FACE)),
];

export const SCANNER: Drawing = [
  fadeLayer(0.3, fillPaths("lamp", "M54 50h12l-2-40h24L77 50l-9 13H54z")),
  fillPaths("shade", drawRect(14, 76, 9, 4, 1.5), drawRect(73, 76, 9, 4, 1.5), drawRect(50, 48, 8, 17, 2)),
  fillPaths("base", "M48 68h16l19-21a3 3 0 0 1 5.5 2v25a4 4 0 0 1-4 4H48z"),
  fillPaths("housing", "M13 40h33a5 5 0 0 1 5 5v33H13a5 5 0 0 1-5-5V45a5 5 0 0 1 5-5z"),
  strokePaths("bracket", 3.5, "M21 39v-4a3 3 0 0 1 3-3h11a3 3 0 0 1 3 3v4M72 57l5 5"),
  strokePaths("base", 1.8, "M15 48v14M19.5 48v14M24 48v14M28.5 48v14"),
  fillPaths("lamp", "M58 50.5c4 2 4 10 0 12z"),
  fillPaths("blue", drawRect(32, 68, 13, 5.5, 1.2)),
  strokePaths("ice", 4.5, "M62 65l18-20"),
];
