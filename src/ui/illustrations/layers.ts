import type { IllustrationColour } from "../theme/illustrationColours";

/** The side of the square that every drawing is laid out in. */
export const CANVAS_SIZE = 96;

/** One SVG path. Shapes of one colour share a layer, which keeps the node count of a list row low. */
export interface Layer {
  readonly colour: IllustrationColour;
  readonly path: string;
  /** When set, `path` is stroked and not filled. */
  readonly strokeWidth?: number;
  readonly opacity?: number;
  readonly transform?: string;
}

/** Layers from back to front. */
export type Drawing = readonly Layer[];
export type Point = readonly [x: number, y: number];

export function fillPaths(colour: IllustrationColour, ...paths: string[]): Layer {
  return { colour, path: paths.join("") };
}

export function strokePaths(colour: IllustrationColour, strokeWidth: number, ...paths: string[]): Layer {
  return { colour, strokeWidth, path: paths.join("") };
}

export function fadeLayer(opacity: number, layer: Layer): Layer {
  return { ...layer, opacity };
}

export function rotateLayers(degrees: number, [x, y]: Point, layers: Drawing): Drawing {
  return layers.map((layer) => ({ ...layer, transform: `rotate(${degrees} ${x} ${y})` }));
}

export function drawRect(x: number, y: number, width: number, height: number, radius = 0): string {
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

export function drawEllipse([x, y]: Point, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function drawCircles(radius: number, ...centres: Point[]): string {
  return centres.map((centre) => drawEllipse(centre, radius, radius)).join("");
}

/** Returns the points at `angles` (degrees, clockwise from 3 o'clock) on an ellipse around `centre`. */
export function getRingPoints(
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  angles: readonly number[],
): Point[] {
  return angles.map((degrees) => {
    const radians = (degrees * Math.PI) / 180;
    return [
      Number((x + radiusX * Math.cos(radians)).toFixed(2)),
      Number((y + radiusY * Math.sin(radians)).toFixed(2)),
    ];
  });
}
