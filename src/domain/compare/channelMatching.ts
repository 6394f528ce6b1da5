import type { Channel, ValueRange } from "../catalogue/fixture";
import { memoise } from "../memoise";

const RESOLUTION_WORDS = /\b(coarse|fine|msb|lsb|(8|16) bit)\b/g;

/** Names that the fixture libraries use for the same control. */
const SYNONYMS: readonly (readonly [RegExp, string])[] = [
  [/\bcolour/g, "color"],
  [/^(master )?(dimmer|intensity)( intensity)?$/, "dimmer"],
  [/^(shutter|strobe|(shutter|stopper|stop) (and )?strobe|strobe shutter)$/, "shutter"],
  [/^(unused|not used|reserved|empty)$/, "no function"],
];

function normaliseLabel(text: string): string {
  return text
    .toLowerCase()
    .replace(/(\d+)/g, " $1 ")
    .replace(/[\s/()_,.:&-]+/g, " ")
    .trim();
}

/** Returns a key that is equal for channels with the same function, whatever its spelling. */
export const getFunctionKey = memoise((channel: Channel): string => {
  const text = normaliseLabel(channel.function);
  const isFine = channel.resolution === "16bit_fine" || /\b(fine|lsb)\b/.test(text);
  const name = SYNONYMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normaliseLabel(text.replace(RESOLUTION_WORDS, "")),
  );
  return isFine ? `${name} fine` : name;
});

const serialiseValueRanges = memoise((valueRanges: readonly ValueRange[]): string =>
  valueRanges.map(({ from, to, label }) => `${from}-${to} ${normaliseLabel(label)}`).join("\n"),
);

/** Returns a key that is equal for channels with the same value ranges. One range is a plain fader. */
export function getValueRangesKey({ valueRanges }: Channel): string {
  return valueRanges.length < 2 ? "" : serialiseValueRanges(valueRanges);
}
