import { z } from "zod";
import {
  BODY_SHAPES,
  CHANNEL_RESOLUTIONS,
  FIXTURE_SOURCES,
  FIXTURE_TYPES,
  type FixtureDetail,
  type ValueRange,
} from "../../domain/catalogue/fixture";

const figureSchema = z.number().nullable();
const optionalTextSchema = z.string().nullable();

/** From, to, label, colours. */
const valueRangeRowSchema = z.tuple([z.number(), z.number(), z.string(), z.array(z.string()).readonly()]);

/** Number, function, default value, resolution, index in `valueRangeSets`. */
const channelRowSchema = z.tuple([
  z.number(),
  z.string(),
  figureSchema,
  z.enum(CHANNEL_RESOLUTIONS),
  z.number(),
]);

const mediaSchema = z.object({
  id: z.string(),
  kind: z.enum(["photo", "manual"]),
  title: z.string(),
  fileKey: optionalTextSchema,
  bytes: figureSchema,
  thumbnailKey: optionalTextSchema,
  thumbnailBytes: figureSchema,
  sourceUrl: optionalTextSchema,
});

/** Channels and value ranges are most of the catalogue, so they are stored as rows without field names. */
const storedFixtureSchema = z
  .object({
    id: z.string(),
    brandId: z.string(),
    brandName: z.string(),
    name: z.string(),
    aliases: z.array(z.string()).readonly(),
    type: z.enum(FIXTURE_TYPES),
    bodyShape: z.enum(BODY_SHAPES),
    powerW: figureSchema,
    footprints: z.array(z.number()).readonly(),
    thumbnailKey: optionalTextSchema,
    weightKg: figureSchema,
    ipRating: optionalTextSchema,
    widthMm: figureSchema,
    heightMm: figureSchema,
    depthMm: figureSchema,
    beamAngleMinDeg: figureSchema,
    beamAngleMaxDeg: figureSchema,
    lightSource: optionalTextSchema,
    dmxConnector: optionalTextSchema,
    powerConnector: optionalTextSchema,
    source: z.enum(FIXTURE_SOURCES),
    media: z.array(mediaSchema).readonly(),
    valueRangeSets: z.array(z.array(valueRangeRowSchema)),
    modes: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        footprint: z.number(),
        channels: z.array(channelRowSchema),
      }),
    ),
  })
  .refine(({ modes, valueRangeSets }) =>
    modes.every(({ channels }) => channels.every((channel) => channel[4] in valueRangeSets)),
  );
type StoredFixture = z.infer<typeof storedFixtureSchema>;

/** Channels that share one `valueRanges` array have it stored once. */
export function encodeFixture(fixture: FixtureDetail): StoredFixture {
  const setIndexes = new Map<readonly ValueRange[], number>();
  const getSetIndex = (ranges: readonly ValueRange[]): number => {
    if (!setIndexes.has(ranges)) setIndexes.set(ranges, setIndexes.size);
    return setIndexes.get(ranges)!;
  };
  return {
    ...fixture,
    modes: fixture.modes.map((mode) => ({
      ...mode,
      channels: mode.channels.map((channel) => [
        channel.number,
        channel.function,
        channel.defaultValue,
        channel.resolution,
        getSetIndex(channel.valueRanges),
      ]),
    })),
    valueRangeSets: [...setIndexes.keys()].map((ranges) =>
      ranges.map(({ from, to, label, colours }) => [from, to, label, colours]),
    ),
  };
}

/** Returns null if `value` is not a valid stored fixture. */
export function decodeFixture(value: unknown): FixtureDetail | null {
  const result = storedFixtureSchema.safeParse(value);
  if (!result.success) return null;
  const { valueRangeSets, modes, ...fixture } = result.data;
  const rangeSets = valueRangeSets.map((rows) =>
    rows.map(([from, to, label, colours]) => ({ from, to, label, colours })),
  );
  return {
    ...fixture,
    modes: modes.map((mode) => ({
      ...mode,
      channels: mode.channels.map(([number, channelFunction, defaultValue, resolution, setIndex]) => ({
        number,
        function: channelFunction,
        defaultValue,
        resolution,
        valueRanges: rangeSets[setIndex]!,
      })),
    })),
  };
}
