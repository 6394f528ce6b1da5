import { type DefinitionChannel, getResolution } from "../definition.js";
import type { ValueRange } from "../sourceRecord.js";
import { collapseWhitespace, normalizeName } from "../text.js";
import { isDmxValue, MAX_DMX_VALUE, selectColours } from "../valueRanges.js";
import { findChild, findChildren, type XmlElement } from "../xml.js";

export interface QlcChannel extends Omit<DefinitionChannel, "resolution"> {
  /** True when the preset or `Group@Byte` marks the least significant byte. */
  readonly isFlaggedFine: boolean;
  readonly hasFineName: boolean;
  /** The normalised name without words such as "fine" and "coarse". */
  readonly baseName: string;
  /** The preset without its `Fine` suffix, or else the group. */
  readonly attribute: string;
}

const POSITION_ATTRIBUTES = ["Pan", "Tilt"];
const FINE_WORDS = /fine\b|\blsb\b|\b16.?bit\b/i;
const RESOLUTION_WORDS = new RegExp(`${FINE_WORDS.source}|\\b(coarse|msb|8.?bit)\\b`, "gi");

/** A preset channel has no capabilities. These presets state a direction, which the name usually omits. */
const PRESET_LABELS: readonly (readonly [pattern: RegExp, label: string])[] = [
  [/SlowFast$/, "Slow to fast"],
  [/FastSlow$/, "Fast to slow"],
  [/NearFar$/, "Near to far"],
  [/FarNear$/, "Far to near"],
  [/SmallBig$/, "Narrow to wide"],
  [/BigSmall$/, "Wide to narrow"],
  [/MinToMax$/, "Minimum to maximum"],
  [/MaxToMin$/, "Maximum to minimum"],
];

function readValueRanges(element: XmlElement): ValueRange[] {
  const label = PRESET_LABELS.find(([pattern]) => pattern.test(element.attributes.Preset ?? ""))?.[1];
  const capabilities = findChildren(element, "Capability");
  if (capabilities.length === 0 && label) return [{ from: 0, to: MAX_DMX_VALUE, label, colours: [] }];
  return capabilities.map(({ attributes, text }) => ({
    from: Number(attributes.Min),
    to: Number(attributes.Max),
    label: text,
    // `Color` and `Color2` are the attributes of files written before QLC+ 4.12.
    colours: selectColours([attributes.Res1, attributes.Res2, attributes.Color, attributes.Color2]),
  }));
}

export function readChannel(element: XmlElement): QlcChannel {
  const { Name: name = "", Preset: preset, Default: defaultText = "" } = element.attributes;
  const group = findChild(element, "Group");
  const defaultValue = Number.parseInt(defaultText, 10);
  return {
    function: collapseWhitespace(name),
    defaultValue: isDmxValue(defaultValue) ? defaultValue : null,
    valueRanges: readValueRanges(element),
    isFlaggedFine: preset?.endsWith("Fine") === true || group?.attributes.Byte === "1",
    hasFineName: FINE_WORDS.test(name),
    baseName: normalizeName(name.replace(RESOLUTION_WORDS, "")),
    attribute: preset?.replace(/^Position|Master|Fine$/g, "") ?? group?.text ?? "",
  };
}

/**
 * QLC+ does not link a fine channel to its coarse channel. The partner is the channel of the same base
 * name, or else the nearest unpaired predecessor of the same attribute, or else the direct predecessor.
 * Returns -1 when the mode holds none.
 */
function findCoarseIndex(
  channels: readonly QlcChannel[],
  fineIndex: number,
  pairedIndexes: ReadonlySet<number>,
): number {
  const fine = channels[fineIndex];
  const isAvailable = (channel: QlcChannel, index: number): boolean =>
    !channel.isFlaggedFine && !channel.hasFineName && !pairedIndexes.has(index);
  const namedIndex = channels.findIndex(
    (channel, index) => isAvailable(channel, index) && channel.baseName === fine?.baseName,
  );
  if (namedIndex >= 0 || !fine?.isFlaggedFine) return namedIndex;
  // Some files flag unrelated channels, such as a strobe, so the flag alone does not justify a partner.
  if (!fine.hasFineName && !POSITION_ATTRIBUTES.includes(fine.attribute)) return -1;
  const predecessors = channels.slice(0, fineIndex);
  const attributeIndex = predecessors.findLastIndex(
    (channel, index) => isAvailable(channel, index) && channel.attribute === fine.attribute,
  );
  if (attributeIndex >= 0) return attributeIndex;
  return predecessors.findLastIndex(
    (channel, index) => isAvailable(channel, index) && index === fineIndex - 1,
  );
}

/** Sets each slot's resolution. An unflagged channel "X fine" counts as fine when the mode has a channel "X". */
export function assignResolutions(channels: readonly QlcChannel[]): DefinitionChannel[] {
  const coarseIndexes = new Set<number>();
  const fineIndexes = new Set<number>();
  for (const [index, { isFlaggedFine, hasFineName }] of channels.entries()) {
    if (!isFlaggedFine && !hasFineName) continue;
    const coarseIndex = findCoarseIndex(channels, index, coarseIndexes);
    if (coarseIndex >= 0) coarseIndexes.add(coarseIndex);
    if (coarseIndex >= 0 || isFlaggedFine) fineIndexes.add(index);
  }
  return channels.map((channel, index) => ({
    function: channel.function,
    defaultValue: channel.defaultValue,
    resolution: getResolution({ isFine: fineIndexes.has(index), hasFineByte: coarseIndexes.has(index) }),
    valueRanges: channel.valueRanges,
  }));
}
