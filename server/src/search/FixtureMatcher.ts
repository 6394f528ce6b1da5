import { closest, distance } from "fastest-levenshtein";
import type { CatalogueIndex, FixtureSummary } from "../catalogue/catalogueSchemas.js";
import { SearchableText, splitWords } from "./SearchableText.js";

const EXACT_NAME_SCORE = 5;
const LETTERS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 2;

interface Entry {
  readonly fixture: FixtureSummary;
  /** The fixture's name, then its aliases. */
  readonly names: readonly SearchableText[];
  /** `names`, the brand's names, and brand and model as one text ("martinmac"). */
  readonly texts: readonly SearchableText[];
  /** The letters of all `texts`, so that one substring search rules out most entries. */
  readonly allLetters: string;
}

export interface FixtureMatch {
  readonly fixture: FixtureSummary;
  readonly score: number;
}

/** Matches text against names, aliases and brands, ignoring case, accents, spacing and word order. */
export class FixtureMatcher {
  private readonly entries: readonly Entry[];
  /** The distinct words of brand and fixture names. */
  private readonly vocabulary: string[];

  constructor({ brands, fixtures }: Pick<CatalogueIndex, "brands" | "fixtures">) {
    const textsByBrandId = new Map(
      brands.map((brand) => [brand.id, createTexts([brand.name, ...brand.aliases])]),
    );
    this.entries = fixtures.map((fixture) => {
      const names = createTexts([fixture.name, ...fixture.aliases]);
      const fullName = new SearchableText(`${fixture.brandName} ${fixture.name}`);
      const texts = [...names, ...(textsByBrandId.get(fixture.brandId) ?? []), fullName];
      return { fixture, names, texts, allLetters: texts.map(({ letters }) => letters).join(" ") };
    });
    const allNames = [...brands, ...fixtures].flatMap(({ name, aliases }) => [name, ...aliases]);
    this.vocabulary = [...new Set(allNames.flatMap(splitWords))];
  }

  /** Replaces each term that occurs in no fixture with the closest word, if one is close enough. */
  correctSpelling(text: string): string {
    const terms = splitTerms(text).map((term) => {
      const maxDistance = Math.min(Math.floor(term.length / LETTERS_PER_EDIT), MAX_EDIT_COUNT);
      // A different number is another model, not a misspelling.
      if (maxDistance === 0 || /\d/.test(term)) return term;
      if (this.entries.some((entry) => scoreTerms(entry, [term]) > 0)) return term;
      const word = closest(term, this.vocabulary) ?? term;
      return distance(term, word) <= maxDistance ? word : term;
    });
    return terms.join(" ");
  }

  /** Returns the fixtures that contain every term of `text`, best first. Empty text matches all, in index order. */
  findMatches(text: string): FixtureMatch[] {
    const terms = splitTerms(text);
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

/** Splits at spaces and punctuation only: "PAR64 b-eye" gives par64, b and eye. */
function splitTerms(text: string): string[] {
  return text
    .split(/[\s\p{P}]+/u)
    .map((term) => splitWords(term).join(""))
    .filter((term) => term !== "");
}

function createTexts(names: readonly string[]): SearchableText[] {
  return names.map((name) => new SearchableText(name));
}

/** Sums each term's best score, or returns 0 when a term does not occur. */
function scoreTerms(entry: Entry, terms: readonly string[]): number {
  let totalScore = 0;
  for (const term of terms) {
    if (!entry.allLetters.includes(term)) return 0;
    const termScore = entry.texts.reduce((best, text) => Math.max(best, text.scoreTerm(term)), 0);
    if (termScore === 0) return 0;
    totalScore += termScore;
  }
  return totalScore;
}
