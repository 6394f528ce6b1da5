import { z } from "zod";
import { CatalogueIndex } from "../../domain/catalogue/CatalogueIndex";
import { BODY_SHAPES, FIXTURE_TYPES, type BodyShape, type FixtureType } from "../../domain/catalogue/fixture";
import type { SearchEntry } from "../../domain/search/searchKey";
import { ObservableState } from "../../domain/state/ObservableState";
import { yieldToEventLoop } from "../../domain/yieldToEventLoop";
import type { DocumentFormat } from "../documentCodec";
import type { DocumentStorage } from "../DocumentStorage";

const INDEX_KEY = "catalogue/index";

/** A search entry without field names, which would be half of the text that every launch parses. */
type EntryRow = readonly [
  id: string,
  brandIndex: number,
  name: string,
  aliases: readonly string[],
  type: FixtureType,
  bodyShape: BodyShape,
  powerW: number | null,
  footprints: readonly number[],
  thumbnailKey: string | null,
  text: string,
  boundaries: string,
  nameStart: number,
  nameEnd: number,
];

/** Runs for every fixture at launch, where a zod tuple would cost several times the JSON parse. */
function isEntryRow(row: unknown): row is EntryRow {
  return (
    Array.isArray(row) &&
    typeof row[0] === "string" &&
    typeof row[1] === "number" &&
    typeof row[2] === "string" &&
    Array.isArray(row[3]) &&
    FIXTURE_TYPES.includes(row[4]) &&
    BODY_SHAPES.includes(row[5]) &&
    (typeof row[6] === "number" || row[6] === null) &&
    Array.isArray(row[7]) &&
    (typeof row[8] === "string" || row[8] === null) &&
    typeof row[9] === "string" &&
    typeof row[10] === "string" &&
    typeof row[11] === "number" &&
    typeof row[12] === "number"
  );
}

const brandSchema = z.object({
  id: z.string(),
  name: z.string(),
  aliases: z.array(z.string()).readonly(),
  fixtureCount: z.number(),
  updatedAt: z.string(),
});

const storedIndexSchema = z
  .object({
    cursor: z.string(),
    brands: z.array(brandSchema),
    rows: z.custom<readonly EntryRow[]>((rows) => Array.isArray(rows) && rows.every(isEntryRow)),
  })
  .refine(({ brands, rows }) => rows.every((row) => row[1] in brands));
type StoredIndex = z.infer<typeof storedIndexSchema>;

/** The rows hold computed search keys: a change to how words are split needs a new `schemaVersion`. */
const INDEX_FORMAT: DocumentFormat<StoredIndex> = { schemaVersion: 1, schema: storedIndexSchema };

function encodeIndex({ cursor, brands, entries }: CatalogueIndex): StoredIndex {
  const brandIndexesById = new Map(brands.map(({ id }, brandIndex) => [id, brandIndex]));
  return {
    cursor,
    brands: brands.map(({ id, name, aliases, fixtureCount, updatedAt }) => ({
      id,
      name,
      aliases,
      fixtureCount,
      updatedAt,
    })),
    rows: entries.map(({ summary, text, boundaries, nameStart, nameEnd }) => [
      summary.id,
      brandIndexesById.get(summary.brandId)!,
      summary.name,
      summary.aliases,
      summary.type,
      summary.bodyShape,
      summary.powerW,
      summary.footprints,
      summary.thumbnailKey,
      text,
      boundaries,
      nameStart,
      nameEnd,
    ]),
  };
}

function decodeIndex({ cursor, brands, rows }: StoredIndex): CatalogueIndex {
  // Array destructuring would create an iterator for every row.
  const entries = rows.map((row): SearchEntry => {
    const brand = brands[row[1]]!;
    return {
      summary: {
        id: row[0],
        brandId: brand.id,
        brandName: brand.name,
        name: row[2],
        aliases: row[3],
        type: row[4],
        bodyShape: row[5],
        powerW: row[6],
        footprints: row[7],
        thumbnailKey: row[8],
      },
      text: row[9],
      boundaries: row[10],
      nameStart: row[11],
      nameEnd: row[12],
    };
  });
  return new CatalogueIndex(cursor, brands, entries);
}

/** The catalogue index and its sync cursor, as one atomically replaced document. */
export class IndexStore {
  /** Null before the first download, and when the stored index is unreadable. */
  readonly state = new ObservableState<CatalogueIndex | null>(null);

  constructor(private readonly documents: DocumentStorage) {}

  async load(): Promise<void> {
    const [storedIndex] = await this.documents.readDocuments(INDEX_FORMAT, [INDEX_KEY]);
    if (storedIndex) this.state.setSnapshot(decodeIndex(storedIndex));
  }

  async saveIndex(index: CatalogueIndex): Promise<void> {
    await yieldToEventLoop();
    await this.documents.writeDocuments(INDEX_FORMAT, [[INDEX_KEY, encodeIndex(index)]]);
    this.state.setSnapshot(index);
  }
}
