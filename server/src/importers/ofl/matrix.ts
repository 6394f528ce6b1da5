import type { ExpansionBudget } from "../ExpansionBudget.js";
import type { OflInsertBlock, OflMatrix } from "./schema.js";

interface Pixel {
  readonly key: string;
  readonly position: Readonly<Record<string, number>>;
}

export interface Matrix {
  readonly pixels: readonly Pixel[];
  readonly groupKeys: readonly string[];
}

const keyCollator = new Intl.Collator("en", { numeric: true });

/** A generated key lists the coordinates of the axes longer than 1: "3", or "(3, 2)". */
function generatePixels(
  [width, height, depth]: readonly [number, number, number],
  budget: ExpansionBudget,
): Pixel[] {
  budget.reserveItems(width * height * depth);
  const axisLengths = [width, height, depth];
  return Array.from({ length: width * height * depth }, (_, index) => {
    const X = (index % width) + 1;
    const Y = (Math.floor(index / width) % height) + 1;
    const Z = Math.floor(index / (width * height)) + 1;
    const coordinates = [X, Y, Z].filter((_coordinate, axis) => axisLengths[axis] !== 1);
    return {
      key: coordinates.length > 1 ? `(${coordinates.join(", ")})` : String(index + 1),
      position: { X, Y, Z },
    };
  });
}

function listNamedPixels(pixelKeys: NonNullable<OflMatrix["pixelKeys"]>): Pixel[] {
  return pixelKeys.flatMap((rows, Z) =>
    rows.flatMap((keys, Y) => keys.flatMap((key, X) => (key === null ? [] : { key, position: { X, Y, Z } }))),
  );
}

export function readMatrix(matrix: OflMatrix | undefined, budget: ExpansionBudget): Matrix {
  const pixels = matrix?.pixelCount
    ? generatePixels(matrix.pixelCount, budget)
    : listNamedPixels(matrix?.pixelKeys ?? []);
  return { pixels, groupKeys: Object.keys(matrix?.pixelGroups ?? {}) };
}

export function substitutePixelKey(template: string, pixelKey: string): string {
  return template.split("$pixelKey").join(pixelKey);
}

function listRepeatedKeys(
  { pixels, groupKeys }: Matrix,
  repeatFor: OflInsertBlock["repeatFor"],
): readonly string[] {
  if (Array.isArray(repeatFor)) return repeatFor;
  if (repeatFor === "eachPixelGroup") return groupKeys;
  if (repeatFor === "eachPixelABC") return pixels.map(({ key }) => key).sort(keyCollator.compare);
  // In "eachPixelXYZ", X varies fastest. Stable sorts by X, then Y, then Z leave Z as the primary order.
  const sortedPixels = [...pixels];
  for (const axis of repeatFor.slice(-3)) {
    sortedPixels.sort((left, right) => (left.position[axis] ?? 0) - (right.position[axis] ?? 0));
  }
  return sortedPixels.map(({ key }) => key);
}

/** Returns the channel keys that an insert block stands for. Null is an unused slot. */
export function expandInsertBlock(
  block: OflInsertBlock,
  matrix: Matrix,
  budget: ExpansionBudget,
): (string | null)[] {
  const { templateChannels, channelOrder, repeatFor } = block;
  const pixelKeys = listRepeatedKeys(matrix, repeatFor);
  budget.reserveItems(pixelKeys.length * templateChannels.length);
  const getKey = (template: string | null, pixelKey: string): string | null =>
    template === null ? null : substitutePixelKey(template, pixelKey);
  return channelOrder === "perPixel"
    ? pixelKeys.flatMap((pixelKey) => templateChannels.map((template) => getKey(template, pixelKey)))
    : templateChannels.flatMap((template) => pixelKeys.map((pixelKey) => getKey(template, pixelKey)));
}
