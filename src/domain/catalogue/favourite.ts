import { z } from "zod";
import { BODY_SHAPES, FIXTURE_TYPES, type FixtureSummary } from "./fixture";

export interface Favourite {
  readonly fixtureId: string;
  readonly createdAt: string;
  /** Keeps the favourite readable when the fixture is not on the device or has left the catalogue. */
  readonly fixture: FixtureSummary;
}

export const fixtureSummarySchema: z.ZodType<FixtureSummary> = z.object({
  id: z.string(),
  brandId: z.string(),
  brandName: z.string(),
  name: z.string(),
  aliases: z.array(z.string()),
  type: z.enum(FIXTURE_TYPES),
  bodyShape: z.enum(BODY_SHAPES),
  powerW: z.number().nullable(),
  footprints: z.array(z.int()),
  thumbnailKey: z.string().nullable(),
});

export const favouriteSchema: z.ZodType<Favourite> = z.object({
  fixtureId: z.string(),
  createdAt: z.iso.datetime(),
  fixture: fixtureSummarySchema,
});
