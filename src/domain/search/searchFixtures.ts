import { hasFilters, matchesFilters, NO_FILTERS, type SearchFilters } from "./filters";
import { findEntriesContaining } from "./joinedText";
import { findMatches, rankEntries, scanEntries, type ScoreBuckets } from "./scan";
import { findTerm } from "./scoring";
import type { SearchEntry } from "./searchKey";
import { findSpellings, findSplits } from "./spelling";
import { normaliseText, splitSearchText } from "./words";

const PENALTY_PER_ERROR = 16;
const MAX_UNKNOWN_TERM_COUNT = 2;
/** Correction costs one scan for each term, so it is skipped for text longer than any fixture's name. */
const MAX_CORRECTED_TERM_COUNT = 16;

export interface SearchQuery {
  readonly text: string;
  readonly filters?: SearchFilters;
  /** Restricts the results to these fixtures. */
  readonly fixtureIds?: ReadonlySet<string>;
}

export interface SearchResult {
  /** Best match first; in index order when the text is empty. */
  readonly entries: readonly SearchEntry[];
  /** The terms to highlight, corrected spellings included. */
  readonly terms: readonly string[];
  /** True if nothing matches the text as typed, and `entries` match a corrected spelling. */
  readonly isCorrected: boolean;
}

interface CorrectedMatches {
  readonly buckets: ScoreBuckets;
  readonly terms: Set<string>;
}

/**
 * Scans for corrected forms of `terms`. The suspect is a term that no entry contains, else each term in
 * turn. The other terms narrow the entries first, which leaves Fuse few words and only relevant ones.
 */
function scanCorrections(
  entries: readonly SearchEntry[],
  terms: readonly string[],
  penalty: number,
  matches: CorrectedMatches,
): void {
  const unknownTerms = terms.filter(
    (term) => !findEntriesContaining(entries, term).some((entry) => findTerm(entry, term, -1) >= 0),
  );
  if (unknownTerms.length > MAX_UNKNOWN_TERM_COUNT) return;
  for (const suspect of unknownTerms.length > 0 ? unknownTerms.slice(0, 1) : terms) {
    const otherTerms = terms.filter((term) => term !== suspect && !unknownTerms.includes(term));
    const candidates = findMatches(entries, otherTerms);
    for (const correction of [...findSpellings(candidates, suspect), ...findSplits(candidates, suspect)]) {
      const correctedTerms = terms.flatMap((term) => (term === suspect ? correction.terms : [term]));
      const totalPenalty = penalty + Math.round(correction.errorCount * PENALTY_PER_ERROR);
      correction.terms.forEach((term) => matches.terms.add(term));
      if (unknownTerms.some((term) => term !== suspect)) {
        scanCorrections(findMatches(candidates, correction.terms), correctedTerms, totalPenalty, matches);
      } else {
        scanEntries(candidates, correctedTerms, matches.buckets, totalPenalty);
      }
    }
  }
}

function searchCorrections(entries: readonly SearchEntry[], terms: readonly string[]): SearchResult {
  const matches: CorrectedMatches = { buckets: [], terms: new Set(terms) };
  scanCorrections(entries, terms, 0, matches);
  const correctedMatches = [...new Set(rankEntries(matches.buckets))];
  return { entries: correctedMatches, terms: [...matches.terms], isCorrected: correctedMatches.length > 0 };
}

function searchText(entries: readonly SearchEntry[], text: string): SearchResult {
  const terms = splitSearchText(text);
  // Text of punctuation alone, or in a script that no name uses, matches nothing.
  if (terms.length === 0 && text.trim() !== "") return { entries: [], terms, isCorrected: false };
  const exactMatches = findMatches(entries, terms);
  if (exactMatches.length > 0 || terms.length > MAX_CORRECTED_TERM_COUNT) {
    return { entries: exactMatches, terms, isCorrected: false };
  }
  const corrected = searchCorrections(entries, terms);
  // A typo in a model code ("EFX-8o0") leaves terms too short to correct, so each typed word is tried whole.
  const typedWords = text.split(/\s+/).map(normaliseText).filter(Boolean);
  return corrected.isCorrected || typedWords.length === terms.length
    ? corrected
    : searchCorrections(entries, typedWords);
}

/**
 * Searches names, brands and their aliases, ignoring case, accents, spacing and word order. Filters apply
 * after the text, so that a correct name which a filter excludes is not mistaken for a misspelling.
 */
export function searchFixtures(entries: readonly SearchEntry[], query: SearchQuery): SearchResult {
  const { text, filters = NO_FILTERS, fixtureIds } = query;
  const result = searchText(entries, text);
  if (!hasFilters(filters) && !fixtureIds) return result;
  return {
    ...result,
    entries: result.entries.filter(
      ({ summary }) => matchesFilters(summary, filters) && (fixtureIds?.has(summary.id) ?? true),
    ),
  };
}
