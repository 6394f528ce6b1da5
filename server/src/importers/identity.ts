import { v5 as createUuid } from "uuid";
import { BRAND_TABLE } from "./brandTable.js";
import type { SourceRecord } from "./sourceRecord.js";
import { normalizeName } from "./text.js";

export interface Brand {
  readonly id: string;
  readonly name: string;
  readonly aliases: string[];
}

/** Plans, favourites and inventories store the derived IDs, so this value and the keys below never change. */
const ID_NAMESPACE = "7c1f3a52-9d46-4e0b-8a7d-52b6c0e4f913";

const brandEntriesByKey = new Map(
  BRAND_TABLE.flatMap((entry) =>
    [entry.name, ...(entry.aliases ?? [])].map((name) => [normalizeName(name), entry] as const),
  ),
);

/** A spelling that the brand table does not list is a brand of its own. */
export function resolveBrand(spelling: string): Brand {
  const { name, aliases = [] } = brandEntriesByKey.get(normalizeName(spelling)) ?? { name: spelling };
  return { id: createUuid(`brand:${normalizeName(name)}`, ID_NAMESPACE), name, aliases: [...aliases] };
}

export function getFixtureId({ brand, name }: Pick<SourceRecord, "brand" | "name">): string {
  return createUuid(`fixture:${normalizeName(name)}`, resolveBrand(brand).id);
}

/** `occurrence` counts the fixture's earlier modes that have the same normalised name. */
export function getModeId(fixtureId: string, modeName: string, occurrence: number): string {
  return createUuid(`mode:${normalizeName(modeName)}:${occurrence}`, fixtureId);
}

export function getValueRangeSetId(fixtureId: string, index: number): string {
  return createUuid(`valueRangeSet:${index}`, fixtureId);
}

export function getManualId(fixtureId: string, url: string): string {
  return createUuid(`manual:${url}`, fixtureId);
}
