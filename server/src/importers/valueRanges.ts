import { MAX_LABEL_LENGTH } from "./limits.js";
import type { ValueRange } from "./sourceRecord.js";
import { capitalizeText, collapseWhitespace, normalizeName } from "./text.js";

export const MAX_DMX_VALUE = 255;

export function isDmxValue(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_DMX_VALUE;
}

/** Returns one byte of a value that is `byteCount` bytes wide. `byteIndex` 0 is the most significant. */
export function getByte(value: number, byteCount: number, byteIndex: number): number {
  return Math.floor(value / 256 ** (byteCount - 1 - byteIndex)) % 256;
}

/**
 * Converts a span of `byteCount`-wide values to the coarse values that select it while the fine bytes
 * are 0. A span that no such value selects comes back with `from` greater than `to`.
 */
export function scaleToCoarseSpan(
  from: number,
  to: number,
  byteCount: number,
): Pick<ValueRange, "from" | "to"> {
  const step = 256 ** (byteCount - 1);
  return { from: Math.ceil(from / step), to: Math.floor(to / step) };
}

/** Keeps the `#rrggbb` values among `candidates`, in lower case. */
export function selectColours(candidates: readonly (string | undefined)[]): string[] {
  return candidates.flatMap((candidate) => candidate?.toLowerCase().match(/^#[0-9a-f]{6}$/)?.[0] ?? []);
}

function cleanLabel(text: string): string {
  const label = capitalizeText(collapseWhitespace(text));
  return label.length > MAX_LABEL_LENGTH ? `${label.slice(0, MAX_LABEL_LENGTH - 1)}…` : label;
}

/** Sorts the ranges and drops those that are empty, unlabelled, or only repeat the channel's name. */
export function cleanValueRanges(ranges: readonly ValueRange[], channelName: string): ValueRange[] {
  const repeatsChannelName = ({ from, to, label }: ValueRange): boolean =>
    from === 0 && to === MAX_DMX_VALUE && normalizeName(label) === normalizeName(channelName);
  return ranges
    .map(({ from, to, label, colours }) => ({ from, to, label: cleanLabel(label), colours }))
    .filter(({ from, to, label }) => isDmxValue(from) && isDmxValue(to) && from <= to && label !== "")
    .filter((range) => !repeatsChannelName(range))
    .sort((left, right) => left.from - right.from);
}
