import { z } from "zod";
import { fixtureSummarySchema } from "../catalogue/catalogueSchemas.js";
import { MAX_FAVOURITE_BATCH_SIZE } from "../config/limits.js";
import { createPageShape, revisionSchema } from "./revisionSchemas.js";

export const favouriteSchema = z
  .object({ fixtureId: z.uuid(), createdAt: z.iso.datetime(), fixture: fixtureSummarySchema })
  .meta({ id: "Favourite" });
export type Favourite = z.infer<typeof favouriteSchema>;

const favouriteRecordSchema = z
  .object({
    fixtureId: z.uuid(),
    revision: revisionSchema,
    favourite: favouriteSchema.nullable().describe("Null when the favourite is removed."),
  })
  .meta({ id: "FavouriteRecord" });
export type FavouriteRecord = z.infer<typeof favouriteRecordSchema>;

export const favouritePageSchema = z
  .object(createPageShape(favouriteRecordSchema))
  .meta({ id: "FavouritePage" });

export const changeFavouritesSchema = z
  .object({
    operationId: z.uuid().describe("A replay changes nothing and returns the first result."),
    added: z.array(favouriteSchema),
    removedFixtureIds: z.array(z.uuid()),
  })
  .refine(
    ({ added, removedFixtureIds }) => added.length + removedFixtureIds.length <= MAX_FAVOURITE_BATCH_SIZE,
    `A batch has at most ${MAX_FAVOURITE_BATCH_SIZE} changes`,
  )
  .meta({ id: "ChangeFavouritesRequest" });
export type ChangeFavourites = z.infer<typeof changeFavouritesSchema>;
