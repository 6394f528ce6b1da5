import { z } from "zod";
import { timestampSchema } from "../http/commonSchemas.js";
import {
  BODY_SHAPES,
  CHANNEL_RESOLUTIONS,
  FIXTURE_SOURCES,
  FIXTURE_TYPES,
} from "../importers/sourceRecord.js";

export const MEDIA_KINDS = ["photo", "manual"] as const;

const cursorSchema = timestampSchema.describe("The `since` of the next sync.");
const figureSchema = z.number().nullable();

const brandSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    aliases: z.array(z.string()),
    fixtureCount: z.int(),
    updatedAt: timestampSchema.describe("Changes whenever one of the brand's fixtures does."),
    deleted: z.boolean(),
  })
  .meta({ id: "Brand" });

const indexedBrandSchema = brandSchema
  .extend({
    downloadBytes: z.int().describe("Compressed size of the brand download."),
    photoBytes: z.int().describe("Size of the brand's photos and their thumbnails."),
    manualBytes: z.int().describe("Size of the brand's stored manuals."),
  })
  .meta({ id: "IndexedBrand" });

export const fixtureTypeSchema = z.enum(FIXTURE_TYPES).meta({ id: "FixtureType" });
export const bodyShapeSchema = z.enum(BODY_SHAPES).meta({ id: "BodyShape" });

export const fixtureSummarySchema = z
  .object({
    id: z.uuid(),
    brandId: z.uuid(),
    brandName: z.string(),
    name: z.string(),
    aliases: z.array(z.string()),
    type: fixtureTypeSchema,
    bodyShape: bodyShapeSchema,
    powerW: figureSchema,
    footprints: z.array(z.int()).describe("Distinct mode footprints in ascending order."),
    thumbnailKey: z.string().nullable().describe("File key of the first photo's thumbnail."),
  })
  .meta({ id: "FixtureSummary" });
export type FixtureSummary = z.infer<typeof fixtureSummarySchema>;

const fixtureSchema = fixtureSummarySchema
  .extend({
    weightKg: figureSchema,
    ipRating: z.string().nullable(),
    widthMm: figureSchema,
    heightMm: figureSchema,
    depthMm: figureSchema,
    beamAngleMinDeg: figureSchema,
    beamAngleMaxDeg: figureSchema,
    lightSource: z.string().nullable(),
    dmxConnector: z.string().nullable(),
    powerConnector: z.string().nullable(),
    source: z.enum(FIXTURE_SOURCES).describe("The source that supplied the modes."),
    updatedAt: timestampSchema,
    deleted: z.boolean().describe("A deleted fixture arrives without modes, channels or media."),
  })
  .meta({ id: "Fixture" });
export type Fixture = z.infer<typeof fixtureSchema>;

const modeSchema = z
  .object({ id: z.uuid(), fixtureId: z.uuid(), name: z.string(), footprint: z.int(), sortOrder: z.int() })
  .meta({ id: "Mode" });
export type Mode = z.infer<typeof modeSchema>;

const channelSchema = z
  .object({
    id: z.uuid(),
    modeId: z.uuid(),
    number: z.int(),
    function: z.string(),
    defaultValue: z.int().nullable(),
    resolution: z.enum(CHANNEL_RESOLUTIONS),
    valueRangeSetId: z.uuid().nullable(),
  })
  .meta({ id: "Channel" });
export type Channel = z.infer<typeof channelSchema>;

const valueRangeSchema = z
  .object({ from: z.int(), to: z.int(), label: z.string(), colours: z.array(z.string()) })
  .meta({ id: "ValueRange" });

const valueRangeSetSchema = z
  .object({ id: z.uuid(), fixtureId: z.uuid(), ranges: z.array(valueRangeSchema) })
  .meta({ id: "ValueRangeSet" });
export type ValueRangeSet = z.infer<typeof valueRangeSetSchema>;

const mediaSchema = z
  .object({
    id: z.uuid(),
    fixtureId: z.uuid(),
    kind: z.enum(MEDIA_KINDS),
    title: z.string(),
    fileKey: z.string().nullable().describe("Null for a manual that is known only by `sourceUrl`."),
    bytes: z.int().nullable(),
    thumbnailKey: z.string().nullable(),
    thumbnailBytes: z.int().nullable(),
    sourceUrl: z.string().nullable(),
  })
  .meta({ id: "Media" });
export type Media = z.infer<typeof mediaSchema>;

export const cataloguePageSchema = z
  .object({
    brands: z.array(brandSchema),
    fixtures: z.array(fixtureSchema),
    modes: z.array(modeSchema),
    channels: z.array(channelSchema),
    valueRangeSets: z.array(valueRangeSetSchema),
    media: z.array(mediaSchema).describe("In display order within each fixture."),
    cursor: cursorSchema,
    nextPageToken: z.string().nullable().describe("Null on the last page."),
  })
  .meta({ id: "CataloguePage" });
export type CataloguePage = z.infer<typeof cataloguePageSchema>;

export const catalogueIndexSchema = z
  .object({
    brands: z.array(indexedBrandSchema),
    fixtures: z.array(fixtureSummarySchema),
    cursor: cursorSchema,
  })
  .meta({ id: "CatalogueIndex" });
export type CatalogueIndex = z.infer<typeof catalogueIndexSchema>;

export const changesQuerySchema = z.object({
  since: timestampSchema
    .optional()
    .describe("A previous response's `cursor`. Without it, every row is returned."),
  pageToken: z
    .string()
    .max(500)
    .optional()
    .describe("The previous page's `nextPageToken`. It overrides `since`."),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
