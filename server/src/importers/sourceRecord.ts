import { z } from "zod";
import {
  MAX_FOOTPRINT,
  MAX_LABEL_LENGTH,
  MAX_LIST_LENGTH,
  MAX_MODE_COUNT,
  MAX_NAME_LENGTH,
} from "./limits.js";
import { collapseWhitespace, normalizeName } from "./text.js";
import { validateInput } from "./validation.js";

export const FIXTURE_TYPES = [
  "moving_head",
  "wash",
  "spot",
  "beam",
  "profile",
  "par",
  "led_bar",
  "strobe",
  "other",
] as const;
export type FixtureType = (typeof FIXTURE_TYPES)[number];

export const BODY_SHAPES = [
  "moving_spot",
  "moving_beam",
  "moving_wash",
  "scanner",
  "profile",
  "fresnel",
  "par",
  "bar",
  "panel",
  "strobe",
  "blinder",
  "laser",
  "hazer",
  "dimmer",
  "effect",
] as const;
export type BodyShape = (typeof BODY_SHAPES)[number];

/** In order of precedence, highest first. */
export const FIXTURE_SOURCES = ["editor", "gdtf", "ofl", "qlcplus"] as const;
export type FixtureSource = (typeof FIXTURE_SOURCES)[number];

export const CHANNEL_RESOLUTIONS = ["8bit", "16bit_coarse", "16bit_fine"] as const;
export type ChannelResolution = (typeof CHANNEL_RESOLUTIONS)[number];

// PostgreSQL refuses control characters such as NUL, and unpaired surrogates, in jsonb.
const cleanTextSchema = z
  .string()
  .overwrite((text) => collapseWhitespace(text.replace(/\p{Cs}/gu, "\uFFFD")))
  .min(1);
const textSchema = cleanTextSchema.max(MAX_NAME_LENGTH);
export const nameSchema = textSchema.refine(
  (name) => normalizeName(name) !== "",
  "expected a letter or a digit",
);
const dmxValueSchema = z.int().min(0).max(255);
const figureSchema = z.number().positive().nullable().default(null);

export const valueRangeSchema = z
  .strictObject({
    from: dmxValueSchema,
    to: dmxValueSchema,
    label: cleanTextSchema.max(MAX_LABEL_LENGTH),
    colours: z.array(z.string().regex(/^#[0-9a-f]{6}$/)).default([]),
  })
  .refine(({ from, to }) => from <= to, "from is greater than to");

const channelSchema = z.strictObject({
  function: textSchema,
  defaultValue: dmxValueSchema.nullable().default(null),
  resolution: z.enum(CHANNEL_RESOLUTIONS).default("8bit"),
  valueRangeSetIndex: z.int().min(0).nullable().default(null),
});

const modeSchema = z.strictObject({
  name: textSchema,
  channels: z.array(channelSchema).min(1).max(MAX_FOOTPRINT),
});

export const manualUrlSchema = z
  .url({ protocol: /^https?$/ })
  .max(2000)
  .regex(/^[^\p{Cc}\p{Cs}]+$/u);

/** One fixture as one source states it. Null is a value that the source does not state. */
export const sourceRecordSchema = z
  .strictObject({
    source: z.enum(FIXTURE_SOURCES),
    brand: nameSchema,
    name: nameSchema,
    aliases: z.array(nameSchema).max(MAX_LIST_LENGTH).default([]),
    type: z.enum(FIXTURE_TYPES).nullable().default(null),
    bodyShape: z.enum(BODY_SHAPES).nullable().default(null),
    powerW: figureSchema,
    weightKg: figureSchema,
    ipRating: z
      .string()
      .regex(/^IP[0-6X][0-9X]K?$/, 'expected a rating such as "IP65"')
      .nullable()
      .default(null),
    widthMm: figureSchema,
    heightMm: figureSchema,
    depthMm: figureSchema,
    beamAngleMinDeg: figureSchema,
    beamAngleMaxDeg: figureSchema,
    lightSource: textSchema.nullable().default(null),
    dmxConnector: textSchema.nullable().default(null),
    powerConnector: textSchema.nullable().default(null),
    manuals: z
      .array(z.strictObject({ title: textSchema, url: manualUrlSchema }))
      .max(MAX_LIST_LENGTH)
      .default([]),
    valueRangeSets: z.array(z.array(valueRangeSchema).min(1)).default([]),
    modes: z.array(modeSchema).max(MAX_MODE_COUNT).default([]),
  })
  .refine(
    ({ modes, valueRangeSets }) =>
      modes.every(({ channels }) =>
        channels.every(({ valueRangeSetIndex: index }) => index === null || index < valueRangeSets.length),
      ),
    "a channel's valueRangeSetIndex is outside valueRangeSets",
  );

export type SourceRecord = z.output<typeof sourceRecordSchema>;
export type SourceMode = z.output<typeof modeSchema>;
export type ValueRange = z.output<typeof valueRangeSchema>;

export function parseSourceRecord(value: unknown): SourceRecord {
  return validateInput(sourceRecordSchema, value, "fixture record");
}
