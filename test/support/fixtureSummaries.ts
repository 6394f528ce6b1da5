import type { FixtureSummary } from "../../src/domain/catalogue/fixture";

/** Creates a summary for a test. Its ID is its name, and its brand's ID is the brand's name. */
export function createTestSummary(
  brandName: string,
  name: string,
  overrides: Partial<FixtureSummary> = {},
): FixtureSummary {
  return {
    id: name,
    brandId: brandName,
    brandName,
    name,
    aliases: [],
    type: "other",
    bodyShape: "effect",
    powerW: null,
    footprints: [1],
    thumbnailKey: null,
    ...overrides,
  };
}
