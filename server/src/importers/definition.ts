import { classifyFixture } from "./classification.js";
import { ImportError } from "./ImportError.js";
import { MAX_FOOTPRINT } from "./limits.js";
import { findImplausibleFigures } from "./plausibility.js";
import {
  type ChannelResolution,
  type FixtureSource,
  parseSourceRecord,
  type SourceMode,
  type SourceRecord,
  type ValueRange,
} from "./sourceRecord.js";
import { combineSpecifications, findIpRating, type Specifications } from "./specifications.js";
import { cleanValueRanges } from "./valueRanges.js";

export interface DefinitionChannel {
  readonly function: string;
  readonly defaultValue: number | null;
  readonly resolution: ChannelResolution;
  /** Channels that share a definition share this array, so that it is cleaned once. */
  readonly valueRanges: readonly ValueRange[];
}

export interface DefinitionMode {
  readonly name: string;
  readonly channels: readonly DefinitionChannel[];
}

/** What a format's reader extracts from one file, before the rules that all formats share are applied. */
export interface FixtureDefinition {
  readonly source: FixtureSource;
  readonly brand: string;
  readonly name: string;
  readonly aliases: readonly string[];
  /** QLC+ and OFL category names, the primary one first. */
  readonly categories: readonly string[];
  /** The fixture's own specifications first, then each mode's. */
  readonly specifications: readonly Specifications[];
  readonly manuals: SourceRecord["manuals"];
  readonly modes: readonly DefinitionMode[];
  readonly warnings: readonly string[];
}

export const UNUSED_CHANNEL: DefinitionChannel = {
  function: "No function",
  defaultValue: null,
  resolution: "8bit",
  valueRanges: [],
};

/** `hasFineByte` is true when the same mode also holds a fine byte of the slot's channel. */
export function getResolution(slot: { isFine: boolean; hasFineByte: boolean }): ChannelResolution {
  if (slot.isFine) return "16bit_fine";
  return slot.hasFineByte ? "16bit_coarse" : "8bit";
}

function hasValidFootprint({ channels }: DefinitionMode): boolean {
  return channels.length >= 1 && channels.length <= MAX_FOOTPRINT;
}

/** Stores each distinct list of value ranges once and points the channels at it. */
function extractValueRangeSets(
  modes: readonly DefinitionMode[],
): Pick<SourceRecord, "modes" | "valueRangeSets"> {
  const valueRangeSets: ValueRange[][] = [];
  const indexByJson = new Map<string, number>();
  const indexByRanges = new Map<readonly ValueRange[], number | null>();

  function addSet({ function: channelName, valueRanges }: DefinitionChannel): number | null {
    const ranges = cleanValueRanges(valueRanges, channelName);
    if (ranges.length === 0) return null;
    const json = JSON.stringify(ranges);
    const index = indexByJson.get(json) ?? valueRangeSets.push(ranges) - 1;
    indexByJson.set(json, index);
    return index;
  }

  const sourceModes = modes.map(({ name, channels }): SourceMode => ({
    name,
    channels: channels.map((channel) => {
      const { valueRanges, ...fields } = channel;
      if (!indexByRanges.has(valueRanges)) indexByRanges.set(valueRanges, addSet(channel));
      return { ...fields, valueRangeSetIndex: indexByRanges.get(valueRanges) ?? null };
    }),
  }));
  return { modes: sourceModes, valueRangeSets };
}

export function buildSourceRecord(definition: FixtureDefinition): {
  record: SourceRecord;
  warnings: string[];
} {
  const { source, brand, name, aliases, categories, specifications, manuals, modes } = definition;
  const validModes = modes.filter(hasValidFootprint);
  if (validModes.length === 0) throw new ImportError(`no DMX mode has 1 to ${MAX_FOOTPRINT} channels`);

  const figures = combineSpecifications(specifications);
  const record = parseSourceRecord({
    source,
    brand,
    name,
    aliases,
    manuals,
    ipRating: findIpRating(name),
    ...classifyFixture({ name, categories, hasLightSource: figures.lightSource !== null }),
    ...figures,
    ...extractValueRangeSets(validModes),
  });
  const warnings = [
    ...definition.warnings,
    ...modes
      .filter((mode) => !hasValidFootprint(mode))
      .map(
        (mode) =>
          `mode "${mode.name}" is omitted: it has ${mode.channels.length} channels, expected 1 to ${MAX_FOOTPRINT}`,
      ),
    ...findImplausibleFigures(record).map((finding) => finding.message),
  ];
  return { record, warnings };
}
