import type { CatalogueIndex, FixtureSummary } from "../catalogue/catalogueSchemas.js";
import { SearchableText, splitWords } from "./SearchableText.js";

const EXACT_NAME_SCORE = 5;

interface Entry {
  readonly fixture: FixtureSummary;
  /** The fixture's name, then its aliases. */
  readonly names: readonly SearchableText[];
  /** `names`, the brand's names, and brand and model as one text ("martinmac"). */
  readonly texts: readonly SearchableText[];
}

export interface FixtureMatch {
  readonly fixture: FixtureSummary;
  readonly score: number;
}

/** Matches text against names, aliases and brands, ignoring case, accents, spacing and word order. */
export class FixtureMatcher {
  private readonly entries: readonly Entry[];

  constructor({ brands, fixtures }: Pick<CatalogueIndex, "brands" | "fixtures">) {
    const textsByBrandId = new Map(
      brands.map((brand) => [brand.id, createTexts([brand.name, ...brand.aliases])]),
    );
    this.entries = fixtures.map((fixture) => {
      const names = createTexts([fixture.name, ...fixture.aliases]);
      const fullName = new SearchableText(`${fixture.brandName} ${fixture.name}`);
      return { fixture, names, texts: [...names, ...(textsByBrandId.get(fixture.brandId) ?? []), fullName] };
    });
  }

  /** Returns the fixtures that contain every term of `text`, best first. Empty text matches all, in index order. */
  findMatches(text: string): FixtureMatch[] {
    const terms = text
      .split(/[\s\p{P}]+/u)
      .map((term) => splitWords(term).join(""))
      .filter((term) => term !== "");
    if (terms.length === 0) return this.entries.map(({ fixture }) => ({ fixture, score: 0 }));
    const distinctTerms = [...new Set(terms)];
    const letters = terms.join("");
    const matches: FixtureMatch[] = [];
    for (const entry of this.entries) {
      const termScore = scoreTerms(entry, distinctTerms);
      if (termScore === 0) continue;
      const isExactName = entry.names.some((name) => name.letters === letters);
      matches.push({ fixture: entry.fixture, score: termScore + (isExactName ? EXACT_NAME_SCORE : 0) });
    }
    return matches.sort((a, b) => b.score - a.score || a.fixture.name.length - b.fixture.name.length);
  }
}

function createTexts(names: readonly string[]): SearchableText[] {
  return names.map((name) => new SearchableText(name));
}

/** Sums each term's best score, or returns 0 when a term does not occur. */
function scoreTerms(entry: Entry, terms: readonly string[]): number {
  let totalScore = 0;
  for (const term of terms) {
    const termScore = entry.texts.reduce((best, text) => Math.max(best, text.scoreTerm(term)), 0);
    if (termScore === 0) return 0;
    totalScore += termScore;
  }
  return totalScore;
}
