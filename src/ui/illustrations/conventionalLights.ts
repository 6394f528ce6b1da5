import {
  drawCircles,
  drawEllipse,
  type Drawing,
  drawRect,
  fadeLayer,
  fillPaths,
  getRingPoints,
  type Point,
  rotateLayers,
  strokePaths,
} from "./layers";

const PROFILE_PIVOT: Point = [35, 50];

export const PROFILE: Drawing = [
  ...rotateLayers(16, PROFILE_PIVOT, [
    fadeLayer(0.3, fillPaths("lamp", "M77 40l12-5v30l-12-5z")),
    strokePaths("highlight", 2, "M46 40l2-9M46 60l2 9"),
    fillPaths(
      "base",
      drawRect(6, 42, 10, 16, 3),
      drawRect(42, 41, 14, 18),
      drawRect(45, 27, 7, 5, 2),
      drawRect(45, 68, 7, 5, 2),
    ),
    fillPaths("housing", "M14 41l12-5h14a3 3 0 0 1 3 3v22a3 3 0 0 1-3 3H26l-12-5z", "M52 40l21-2v24l-21-2z"),
    strokePaths("base", 1.8, "M19 44v12M23.5 42v16M58 50h9"),
    fillPaths("lamp", "M76 40c5 3 5 17 0 20z"),
    fillPaths("highlight", drawRect(72, 35, 5, 30, 1.5)),
  ]),
  strokePaths("bracket", 6, "M35 50V22"),
  strokePaths("housing", 3, "M31 19h8a5.5 5.5 0 0 0 0-11h-4"),
  fillPaths("shade", drawCircles(4.5, PROFILE_PIVOT)),
];

const FRESNEL_LENS: Point = [48, 52];

export const FRESNEL: Drawing = [
  strokePaths("base", 3.5, "M22 48V18a5 5 0 0 1 5-5h42a5 5 0 0 1 5 5v30M48 13V7"),
  fillPaths(
    "bracket",
    "M30 32l-5-12h46l-5 12z",
    "M30 72l-5 14h46l-5-14z",
    "M28 34L10 40v24l18 6z",
    "M68 34l18 6v24l-18 6z",
  ),
  fillPaths("highlight", drawRect(27, 31, 42, 42, 4)),
  fillPaths("recess", drawCircles(18.5, FRESNEL_LENS)),
  fillPaths("lamp", drawCircles(16, FRESNEL_LENS)),
  strokePaths("lampShade", 1.5, drawCircles(12, FRESNEL_LENS), drawCircles(8, FRESNEL_LENS)),
  fillPaths("white", drawCircles(4, FRESNEL_LENS)),
];

const PAR_PIVOT: Point = [42, 46];
const PAR_FACE: Point = [64, 46];

function drawParCells(angles: readonly number[]): string {
  return getRingPoints(PAR_FACE, 8.2, 13.5, angles)
    .map((centre) => drawEllipse(centre, 3.3, 5))
    .join("");
}

export const PAR: Drawing = [
  strokePaths("base", 4.5, "M42 50l18 34h9"),
  ...rotateLayers(-22, PAR_PIVOT, [
    fillPaths("bracket", "M32 26c-14 1-20 10-20 20s6 19 20 20z"),
    fillPaths("housing", "M34 22h30v48H34c-12-6-12-42 0-48z"),
    fillPaths("highlight", drawEllipse(PAR_FACE, 17, 25.5)),
    fillPaths("recess", drawEllipse(PAR_FACE, 13.8, 21.5)),
    fillPaths("red", drawParCells([30, 210])),
    fillPaths("green", drawParCells([90, 270])),
    fillPaths("blue", drawParCells([150, 330])),
    fillPaths("white", drawEllipse(PAR_FACE, 3.3, 5)),
  ]),
  strokePaths("base", 4.5, "M38 49L27 84h-8"),
  fillPaths("shade", drawCircles(5, [38, 49])),
];

const BLINDER_LAMPS: readonly Point[] = [
  [34, 40],
  [62, 40],
  [34, 68],
  [62, 68],
];

export const BLINDER: Drawing = [
  strokePaths("bracket", 3.5, "M18 54h-5V21a5 5 0 0 1 5-5h60a5 5 0 0 1 5 5v33h-5M48 16V9"),
  fillPaths("housing", drawRect(18, 24, 60, 60, 7)),
  fillPaths("recess", drawCircles(12.8, ...BLINDER_LAMPS)),
  fillPaths("amber", drawCircles(10.5, ...BLINDER_LAMPS)),
  fillPaths("lamp", drawCircles(7, ...BLINDER_LAMPS)),
  fillPaths("white", drawCircles(3.5, ...BLINDER_LAMPS)),
];
