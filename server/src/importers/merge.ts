import { listColloquialNames } from "./aliases.js";
import {
  type Brand,
  getFixtureId,
  getManualId,
  getModeId,
  getValueRangeSetId,
  resolveBrand,
} from "./identity.js";
import {
  type BodyShape,
  type ChannelResolution,
  FIXTURE_SOURCES,
  type FixtureSource,
  type FixtureType,
  type SourceRecord,
  type ValueRange,
} from "./sourceRecord.js";
import { normalizeName } from "./text.js";

export interface MergedChannel {
  readonly number: number;
  readonly function: string;
  readonly defaultValue: number | null;
  readonly resolution: ChannelResolution;
  readonly valueRangeSetId: string | null;
}

export interface MergedMode {
  readonly id: string;
  readonly name: string;
  readonly footprint: number;
  readonly sortOrder: number;
  readonly channels: MergedChannel[];
}

export interface MergedFixture extends Omit<
  SourceRecord,
  "brand" | "type" | "bodyShape" | "manuals" | "valueRangeSets" | "modes"
> {
  readonly id: string;
  readonly brand: Brand;
  readonly type: FixtureType;
  readonly bodyShape: BodyShape;
  /** The source that supplied the modes. */
  readonly source: FixtureSource;
  /** Distinct mode footprints in ascending order. */
  readonly footprints: number[];
  readonly manuals: { readonly id: string; readonly title: string; readonly url: string }[];
  readonly valueRangeSets: { readonly id: string; readonly ranges: ValueRange[] }[];
  readonly modes: MergedMode[];
}

export interface MergeResult {
  readonly fixture: MergedFixture;
  /** One message for each source whose footprints differ from the published ones. */
  readonly disagreements: string[];
}

/** Keeps the first item of each key. */
function removeDuplicates<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) === index);
}

function listFootprints({ modes }: SourceRecord): number[] {
  return [...new Set(modes.map(({ channels }) => channels.length))].sort((left, right) => left - right);
}

function buildModes(
  fixtureId: string,
  { modes }: SourceRecord,
  valueRangeSetIds: readonly string[],
): MergedMode[] {
  const keys = modes.map(({ name }) => normalizeName(name));
  return modes.map(({ name, channels }, sortOrder) => ({
    id: getModeId(fixtureId, name, keys.slice(0, sortOrder).filter((key) => key === keys[sortOrder]).length),
    name,
    footprint: channels.length,
    sortOrder,
    channels: channels.map(({ valueRangeSetIndex, ...channel }, index) => ({
      number: index + 1,
      function: channel.function,
      defaultValue: channel.defaultValue,
      resolution: channel.resolution,
      valueRangeSetId: valueRangeSetIndex === null ? null : (valueRangeSetIds[valueRangeSetIndex] ?? null),
    })),
  }));
}

function listAliases(name: string, records: readonly SourceRecord[]): string[] {
  const spellings = [name, ...records.flatMap((record) => [record.name, ...record.aliases])];
  const names = [...spellings, ...listColloquialNames(name)];
  return removeDuplicates(names, (spelling) => spelling.toLowerCase()).slice(1);
}

function listDisagreements(modeRecord: SourceRecord, records: readonly SourceRecord[]): string[] {
  const formatFootprints = (record: SourceRecord): string => listFootprints(record).join(", ");
  const published = formatFootprints(modeRecord);
  return records
    .filter((record) => record.modes.length > 0 && formatFootprints(record) !== published)
    .map(
      (record) =>
        `footprints differ: ${modeRecord.source} lists ${published} (published), ${record.source} lists ${formatFootprints(record)}`,
    );
}

/**
 * Merges the records of one fixture, at most one per source and in any order. The highest source that has
 * modes supplies all of them; each other field comes from the highest source that states it.
 * Returns null when no record has modes.
 */
export function mergeRecords(unorderedRecords: readonly SourceRecord[]): MergeResult | null {
  const records = FIXTURE_SOURCES.flatMap((source) =>
    unorderedRecords.filter((record) => record.source === source),
  );
  const [topRecord] = records;
  const modeRecord = records.find(({ modes }) => modes.length > 0);
  if (!topRecord || !modeRecord) return null;

  const findValue = <Field extends keyof SourceRecord>(field: Field): SourceRecord[Field] | null =>
    records.find((record) => record[field] !== null)?.[field] ?? null;
  const id = getFixtureId(topRecord);
  const valueRangeSets = modeRecord.valueRangeSets.map((ranges, index) => ({
    id: getValueRangeSetId(id, index),
    // Rebuilt field by field, because jsonb does not preserve key order and callers hash the result.
    ranges: ranges.map(({ from, to, label, colours }) => ({ from, to, label, colours })),
  }));
  const manuals = removeDuplicates(
    records.flatMap((record) => record.manuals),
    ({ url }) => url,
  );

  const fixture: MergedFixture = {
    id,
    brand: resolveBrand(topRecord.brand),
    name: topRecord.name,
    aliases: listAliases(topRecord.name, records),
    type: findValue("type") ?? "other",
    bodyShape: findValue("bodyShape") ?? "effect",
    source: modeRecord.source,
    powerW: findValue("powerW"),
    weightKg: findValue("weightKg"),
    ipRating: findValue("ipRating"),
    widthMm: findValue("widthMm"),
    heightMm: findValue("heightMm"),
    depthMm: findValue("depthMm"),
    beamAngleMinDeg: findValue("beamAngleMinDeg"),
    beamAngleMaxDeg: findValue("beamAngleMaxDeg"),
    lightSource: findValue("lightSource"),
    dmxConnector: findValue("dmxConnector"),
    powerConnector: findValue("powerConnector"),
    footprints: listFootprints(modeRecord),
    manuals: manuals.map(({ title, url }) => ({ id: getManualId(id, url), title, url })),
    valueRangeSets,
    modes: buildModes(
      id,
      modeRecord,
      valueRangeSets.map((set) => set.id),
    ),
  };
  return { fixture, disagreements: listDisagreements(modeRecord, records) };
}
