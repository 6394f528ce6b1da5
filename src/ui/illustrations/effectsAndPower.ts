import { drawCircles, type Drawing, drawRect, fadeLayer, fillPaths, strokePaths } from "./layers";

export const LASER: Drawing = [
  fadeLayer(0.16, fillPaths("green", "M48 62L10 24l17-11 21-4 21 4 17 11z")),
  fillPaths("shade", drawRect(24, 81, 9, 5, 1.5), drawRect(63, 81, 9, 5, 1.5)),
  fillPaths("housing", drawRect(18, 53, 60, 31, 4)),
  fillPaths("recess", drawRect(37, 58, 22, 15, 3)),
  strokePaths("base", 1.8, "M24 61h8M24 65.5h8M24 70h8M24 74.5h8"),
  fillPaths("lamp", "M68 67l6.5 11.5h-13z"),
  strokePaths("recess", 1.2, "M68 71.5v3M68 76.6v.1"),
  strokePaths("green", 2, "M48 66L10 24M48 66L27 13M48 66V9M48 66l21-53M48 66l38-42"),
  fillPaths("white", drawCircles(3, [48, 66])),
];

export const HAZER: Drawing = [
  fadeLayer(
    0.3,
    fillPaths(
      "ice",
      drawCircles(14, [76, 32]),
      drawCircles(11, [60, 22]),
      drawCircles(8, [46, 25], [82, 46], [74, 54]),
    ),
  ),
  fadeLayer(
    0.75,
    fillPaths("ice", drawCircles(4.5, [69, 60]), drawCircles(7, [76, 51]), drawCircles(9, [77, 38])),
  ),
  strokePaths("bracket", 3.5, "M22 48v-5a3 3 0 0 1 3-3h17a3 3 0 0 1 3 3v5"),
  fillPaths("shade", drawRect(14, 78, 9, 5, 1.5), drawRect(45, 78, 9, 5, 1.5)),
  fillPaths("highlight", "M57 58l9-2v13l-9-2z"),
  fillPaths("housing", drawRect(8, 48, 51, 33, 5)),
  fillPaths("recess", drawRect(14, 54, 12, 21, 2.5)),
  fillPaths("blue", drawRect(16, 62, 8, 11, 1.5)),
  strokePaths("base", 1.8, "M33 57h19M33 62h19M33 67h19M33 72h19"),
];

const DIMMER_CHANNELS = [
  { x: 24, faderY: 38 },
  { x: 40, faderY: 31 },
  { x: 56, faderY: 45 },
  { x: 72, faderY: 35 },
] as const;

export const DIMMER: Drawing = [
  fillPaths("bracket", drawRect(5, 26, 86, 46, 2)),
  fillPaths("housing", drawRect(12, 21, 72, 56, 4)),
  fillPaths(
    "recess",
    ...DIMMER_CHANNELS.map(({ x }) => drawRect(x - 1.5, 27, 3, 26, 1.5) + drawCircles(6.3, [x, 65])),
    drawCircles(1.3, [8.5, 32], [87.5, 32], [8.5, 66], [87.5, 66]),
  ),
  fillPaths("lamp", ...DIMMER_CHANNELS.map(({ x, faderY }) => drawRect(x - 5, faderY, 10, 5, 1.5))),
  fillPaths(
    "blue",
    ...DIMMER_CHANNELS.map(({ x }) => drawCircles(1.3, [x - 2.5, 66.5], [x + 2.5, 66.5], [x, 62.3])),
  ),
];

export const EFFECT: Drawing = [
  fillPaths("shade", drawRect(29, 80, 9, 5, 1.5), drawRect(58, 80, 9, 5, 1.5)),
  fillPaths("highlight", "M21 66a27 27 0 0 1 54 0z"),
  fillPaths("recess", "M24.5 66a23.5 23.5 0 0 1 47 0z"),
  fillPaths("base", "M22 69h52l-3 11a4 4 0 0 1-4 3H29a4 4 0 0 1-4-3z"),
  fillPaths("housing", drawRect(18, 65, 60, 6, 2.5)),
  strokePaths("red", 3.5, "M18 50L7 44M58 33l6-18", drawCircles(1.8, [32.5, 59], [54, 50])),
  strokePaths("green", 3.5, "M26 39L14 26M70 39l12-13", drawCircles(1.8, [42, 50], [63.5, 59])),
  strokePaths("blue", 3.5, "M38 33l-6-18M78 50l11-6M43 76.5h10", drawCircles(1.8, [53.2, 59])),
  strokePaths("lamp", 3.5, "M48 31V11", drawCircles(1.8, [42.8, 59])),
];
