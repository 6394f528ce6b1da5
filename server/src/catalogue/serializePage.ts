import type { BrandRow, FixtureBundle } from "./catalogueQueries.js";
import type { CataloguePage } from "./catalogueSchemas.js";

interface PageContent {
  readonly brands: readonly BrandRow[];
  readonly bundles: readonly FixtureBundle[];
  readonly cursor: Date;
  readonly nextPageToken: string | null;
}

/** Returns the JSON text of a `CataloguePage`. The stored arrays, nearly all of its size, are never parsed. */
export function serializePage({ brands, bundles, cursor, nextPageToken }: PageContent): string {
  const jsonByField: Record<keyof CataloguePage, string> = {
    brands: JSON.stringify(brands),
    fixtures: JSON.stringify(bundles.map((bundle) => bundle.fixture)),
    modes: concatenateJsonArrays(bundles.map((bundle) => bundle.modes)),
    channels: concatenateJsonArrays(bundles.map((bundle) => bundle.channels)),
    valueRangeSets: concatenateJsonArrays(bundles.map((bundle) => bundle.valueRangeSets)),
    media: concatenateJsonArrays(bundles.map((bundle) => bundle.media)),
    cursor: JSON.stringify(cursor),
    nextPageToken: JSON.stringify(nextPageToken),
  };
  const members = Object.entries(jsonByField).map(([field, json]) => `"${field}":${json}`);
  return `{${members.join(",")}}`;
}

function concatenateJsonArrays(arrays: readonly string[]): string {
  const elementLists = arrays.filter((array) => array !== "[]").map((array) => array.slice(1, -1));
  return `[${elementLists.join(",")}]`;
}
