import { z } from "zod";
import { MAX_LIST_LENGTH, MAX_MODE_COUNT, MAX_TEXT_LENGTH } from "../limits.js";
import { nameSchema } from "../sourceRecord.js";

// Describes only the properties that the importer reads, so that additions to the format stay importable.

const textSchema = z.string().max(MAX_TEXT_LENGTH);
const coloursSchema = z.array(textSchema).max(MAX_LIST_LENGTH);

const physicalSchema = z.object({
  dimensions: z.array(z.number()).optional(),
  weight: z.number().optional(),
  power: z.number().optional(),
  powerConnectors: z.record(textSchema, textSchema).optional(),
  DMXconnector: textSchema.optional(),
  bulb: z.object({ type: textSchema.optional() }).optional(),
  lens: z.object({ degreesMinMax: z.array(z.number()).optional() }).optional(),
});

/** Loose, because each capability type has its own properties, most with `Start` and `End` variants. */
const capabilitySchema = z.looseObject({
  type: textSchema,
  dmxRange: z.tuple([z.int(), z.int()]).optional(),
  comment: textSchema.optional(),
  wheel: z.union([textSchema, z.array(textSchema)]).optional(),
  colors: coloursSchema.optional(),
  colorsStart: coloursSchema.optional(),
  colorsEnd: coloursSchema.optional(),
  switchChannels: z.record(textSchema, textSchema.nullable()).optional(),
});

const channelSchema = z.object({
  name: textSchema.optional(),
  fineChannelAliases: z.array(textSchema).max(3).default([]),
  dmxValueResolution: z.enum(["8bit", "16bit", "24bit", "32bit"]).optional(),
  defaultValue: z.union([z.int().min(0), textSchema.regex(/^(100|\d{1,2}(\.\d+)?)%$/)]).optional(),
  capability: capabilitySchema.optional(),
  capabilities: z.array(capabilitySchema).default([]),
});

const wheelSlotSchema = z.object({
  type: textSchema,
  name: textSchema.optional(),
  resource: z.union([textSchema, z.object({ name: textSchema })]).optional(),
  colors: coloursSchema.default([]),
  colorTemperature: textSchema.optional(),
  facets: z.number().optional(),
  openPercent: textSchema.optional(),
  frostIntensity: textSchema.optional(),
});

const matrixSchema = z.object({
  pixelCount: z.tuple([z.int().min(1), z.int().min(1), z.int().min(1)]).optional(),
  pixelKeys: z.array(z.array(z.array(textSchema.nullable()))).optional(),
  pixelGroups: z.record(textSchema, z.unknown()).default({}),
});

const insertBlockSchema = z.object({
  insert: z.literal("matrixChannels"),
  repeatFor: z.union([
    z.array(textSchema),
    textSchema.regex(/^eachPixel(ABC|Group|XYZ|XZY|YXZ|YZX|ZXY|ZYX)$/),
  ]),
  channelOrder: z.enum(["perPixel", "perChannel"]),
  templateChannels: z.array(textSchema.nullable()).min(1),
});

const modeSchema = z.object({
  name: textSchema,
  physical: physicalSchema.optional(),
  channels: z.array(z.union([textSchema, z.null(), insertBlockSchema])),
});

export const oflFixtureSchema = z.object({
  name: textSchema,
  categories: z.array(textSchema).default([]),
  links: z.object({ manual: z.array(textSchema).optional() }).optional(),
  physical: physicalSchema.optional(),
  matrix: matrixSchema.optional(),
  wheels: z.record(textSchema, z.object({ slots: z.array(wheelSlotSchema) })).default({}),
  availableChannels: z.record(textSchema, channelSchema).default({}),
  templateChannels: z.record(textSchema, channelSchema).default({}),
  modes: z.array(modeSchema).max(MAX_MODE_COUNT),
});

export const oflRedirectSchema = z.object({ name: nameSchema, redirectTo: textSchema });

export type OflFixture = z.output<typeof oflFixtureSchema>;
export type OflPhysical = z.output<typeof physicalSchema>;
export type OflCapability = z.output<typeof capabilitySchema>;
export type OflChannel = z.output<typeof channelSchema>;
export type OflWheelSlot = z.output<typeof wheelSlotSchema>;
export type OflMatrix = z.output<typeof matrixSchema>;
export type OflInsertBlock = z.output<typeof insertBlockSchema>;
