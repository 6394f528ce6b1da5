import { z } from "zod";
import { MAX_MODE_COUNT } from "../limits.js";
import { nameSchema } from "../sourceRecord.js";

// Describes only the properties that the importer reads, so that additions to the format stay importable.

const physicalSchema = z.object({
  dimensions: z.array(z.number()).optional(),
  weight: z.number().optional(),
  power: z.number().optional(),
  powerConnectors: z.record(z.string(), z.string()).optional(),
  DMXconnector: z.string().optional(),
  bulb: z.object({ type: z.string().optional() }).optional(),
  lens: z.object({ degreesMinMax: z.array(z.number()).optional() }).optional(),
});

/** Loose, because each capability type has its own properties, most with `Start` and `End` variants. */
const capabilitySchema = z.looseObject({
  type: z.string(),
  dmxRange: z.tuple([z.int(), z.int()]).optional(),
  comment: z.string().optional(),
  wheel: z.union([z.string(), z.array(z.string())]).optional(),
  colors: z.array(z.string()).optional(),
  colorsStart: z.array(z.string()).optional(),
  colorsEnd: z.array(z.string()).optional(),
  switchChannels: z.record(z.string(), z.string().nullable()).optional(),
});

const channelSchema = z.object({
  name: z.string().optional(),
  fineChannelAliases: z.array(z.string()).max(3).default([]),
  dmxValueResolution: z.enum(["8bit", "16bit", "24bit", "32bit"]).optional(),
  defaultValue: z.union([z.int().min(0), z.string().regex(/^(100|\d{1,2}(\.\d+)?)%$/)]).optional(),
  capability: capabilitySchema.optional(),
  capabilities: z.array(capabilitySchema).default([]),
});

const wheelSlotSchema = z.object({
  type: z.string(),
  name: z.string().optional(),
  resource: z.union([z.string(), z.object({ name: z.string() })]).optional(),
  colors: z.array(z.string()).default([]),
  colorTemperature: z.string().optional(),
  facets: z.number().optional(),
  openPercent: z.string().optional(),
  frostIntensity: z.string().optional(),
});

const matrixSchema = z.object({
  pixelCount: z.tuple([z.int().min(1), z.int().min(1), z.int().min(1)]).optional(),
  pixelKeys: z.array(z.array(z.array(z.string().nullable()))).optional(),
  pixelGroups: z.record(z.string(), z.unknown()).default({}),
});

const insertBlockSchema = z.object({
  insert: z.literal("matrixChannels"),
  repeatFor: z.union([
    z.array(z.string()),
    z.string().regex(/^eachPixel(ABC|Group|XYZ|XZY|YXZ|YZX|ZXY|ZYX)$/),
  ]),
  channelOrder: z.enum(["perPixel", "perChannel"]),
  templateChannels: z.array(z.string().nullable()).min(1),
});

const modeSchema = z.object({
  name: z.string(),
  physical: physicalSchema.optional(),
  channels: z.array(z.union([z.string(), z.null(), insertBlockSchema])),
});

export const oflFixtureSchema = z.object({
  name: z.string(),
  categories: z.array(z.string()).default([]),
  links: z.object({ manual: z.array(z.string()).optional() }).optional(),
  physical: physicalSchema.optional(),
  matrix: matrixSchema.optional(),
  wheels: z.record(z.string(), z.object({ slots: z.array(wheelSlotSchema) })).default({}),
  availableChannels: z.record(z.string(), channelSchema).default({}),
  templateChannels: z.record(z.string(), channelSchema).default({}),
  modes: z.array(modeSchema).max(MAX_MODE_COUNT),
});

export const oflRedirectSchema = z.object({ name: nameSchema, redirectTo: z.string() });

export type OflFixture = z.output<typeof oflFixtureSchema>;
export type OflPhysical = z.output<typeof physicalSchema>;
export type OflCapability = z.output<typeof capabilitySchema>;
export type OflChannel = z.output<typeof channelSchema>;
export type OflWheelSlot = z.output<typeof wheelSlotSchema>;
export type OflMatrix = z.output<typeof matrixSchema>;
export type OflInsertBlock = z.output<typeof insertBlockSchema>;
