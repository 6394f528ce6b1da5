import { z } from "zod";
import { fixtureSummarySchema, fixtureTypeSchema } from "../catalogue/catalogueSchemas.js";
import { MAX_SEARCH_TEXT_LENGTH } from "../config/limits.js";

const DEFAULT_RESULT_COUNT = 50;
const MAX_RESULT_COUNT = 500;

/** Express parses a parameter that occurs once as a string, and a repeated one as an array. */
function wrapInArray(value: unknown): unknown {
  return typeof value === "string" ? [value] : value;
}

export const searchQuerySchema = z.object({
  q: z
    .string()
    .max(MAX_SEARCH_TEXT_LENGTH, `Search text exceeds the limit of ${MAX_SEARCH_TEXT_LENGTH} characters`)
    .optional(),
  type: z.preprocess(wrapInArray, z.array(fixtureTypeSchema)).optional().describe("Any of these types."),
  brandId: z.preprocess(wrapInArray, z.array(z.uuid())).optional().describe("Any of these brands."),
  minPowerW: z.coerce.number().min(0).optional().describe("Inclusive. Excludes fixtures of unknown power."),
  maxPowerW: z.coerce.number().min(0).optional().describe("Inclusive. Excludes fixtures of unknown power."),
  footprint: z.coerce.number().int().min(1).max(512).optional().describe("Has a mode with this footprint."),
  limit: z.coerce.number().int().min(1).max(MAX_RESULT_COUNT).default(DEFAULT_RESULT_COUNT),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchResultSchema = z
  .object({ fixtures: z.array(fixtureSummarySchema).describe("Best match first.") })
  .meta({ id: "SearchResult" });
export type SearchResult = z.infer<typeof searchResultSchema>;
