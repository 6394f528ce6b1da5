import type { CatalogueIndex, FixtureSummary } from "../catalogue/catalogueSchemas.js";
import { splitWords } from "../search/SearchableText.js";

const MAX_CANDIDATE_COUNT = 3;
/** The least Dice coefficient of two names' trigrams that is worth showing. */
const MIN_SIMILARITY = 0.35;

/** Ignores case, accents, spacing and punctuation, but not "+". */
export function normaliseFixtureName(text: string): string {
  return splitWords(text).join("");
}

function listTrigrams(text: string): Set<string> {
  const padded = ` ${normaliseFixtureName(text)} `;
  return new Set(Array.from({ length: padded.length - 2 }, (_, index) => padded.slice(index, index + 3)));
}

function addToGroup<Value>(groups: Map<string, Set<Value>>, key: string, value: Value): void {
  groups.set(key, (groups.get(key) ?? new Set<Value>()).add(value));
}

/** One way to write a fixture's name, with or without its brand. */
interface Spelling {
  readonly fixture: FixtureSummary;
  readonly trigramCount: number;
}

/** Finds the fixtures that a stock list's free-text names refer to. */
export class StockFixtureMatcher {
  private readonly fixturesByName = new Map<string, Set<FixtureSummary>>();
  private readonly fixturesByAlias = new Map<string, Set<FixtureSummary>>();
  private readonly brandNamesById: Map<string, string[]>;
  private readonly spellingsByTrigram = new Map<string, Set<Spelling>>();

  constructor({ brands, fixtures }: Pick<CatalogueIndex, "brands" | "fixtures">) {
    this.brandNamesById = new Map(
      brands.map(({ id, name, aliases }) => [id, [name, ...aliases].map(normaliseFixtureName)]),
    );
    for (const fixture of fixtures) {
      this.indexName(this.fixturesByName, fixture, fixture.name);
      for (const alias of fixture.aliases) this.indexName(this.fixturesByAlias, fixture, alias);
      for (const name of [fixture.name, ...fixture.aliases]) {
        this.indexTrigrams(fixture, name);
        this.indexTrigrams(fixture, `${fixture.brandName} ${name}`);
      }
    }
  }

  /** Returns the fixtures of exactly this name or, failing that, alias. `brandName` may be empty. */
  findExactMatches(brandName: string, fixtureName: string): FixtureSummary[] {
    const brandKey = normaliseFixtureName(brandName);
    const hasBrand = (fixture: FixtureSummary): boolean =>
      brandKey === "" || (this.brandNamesById.get(fixture.brandId) ?? []).includes(brandKey);
    const findIn = (groups: Map<string, Set<FixtureSummary>>): FixtureSummary[] =>
      [...(groups.get(normaliseFixtureName(fixtureName)) ?? [])].filter(hasBrand);
    const namedFixtures = findIn(this.fixturesByName);
    return namedFixtures.length > 0 ? namedFixtures : findIn(this.fixturesByAlias);
  }

  /** Returns the fixtures with the most similar names, best first. Extra words and typos are tolerated. */
  findSimilar(text: string): FixtureSummary[] {
    const trigrams = listTrigrams(text);
    const sharedCounts = new Map<Spelling, number>();
    for (const trigram of trigrams) {
      for (const spelling of this.spellingsByTrigram.get(trigram) ?? []) {
        sharedCounts.set(spelling, (sharedCounts.get(spelling) ?? 0) + 1);
      }
    }
    const rankedFixtures = [...sharedCounts]
      .map(([{ fixture, trigramCount }, sharedCount]) => ({
        fixture,
        similarity: (2 * sharedCount) / (trigramCount + trigrams.size),
      }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity)
      .map(({ fixture }) => fixture);
    return [...new Set(rankedFixtures)].slice(0, MAX_CANDIDATE_COUNT);
  }

  private indexName(groups: Map<string, Set<FixtureSummary>>, fixture: FixtureSummary, name: string): void {
    const nameKey = normaliseFixtureName(name);
    for (const brandKey of ["", ...(this.brandNamesById.get(fixture.brandId) ?? [])]) {
      addToGroup(groups, brandKey + nameKey, fixture);
    }
  }

  private indexTrigrams(fixture: FixtureSummary, text: string): void {
    const trigrams = listTrigrams(text);
    const spelling = { fixture, trigramCount: trigrams.size };
    for (const trigram of trigrams) addToGroup(this.spellingsByTrigram, trigram, spelling);
  }
}
