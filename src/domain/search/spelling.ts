import Fuse from "fuse.js";
import { findEntriesContaining } from "./joinedText";
import { FIELD_SEPARATOR, WORD_BOUNDARY, type SearchEntry } from "./searchKey";

const MIN_TERM_LENGTH = 3;
const MAX_TERM_LENGTH = 32;
/** Terms of this length or more may contain two errors; shorter terms, one. */
const TWO_ERROR_TERM_LENGTH = 8;
const MAX_CORRECTION_COUNT = 6;

export interface Correction {
  /** The terms that replace the misspelled one. */
  readonly terms: readonly string[];
  readonly errorCount: number;
}

/**
 * Collects the distinct words of `entries` that could be `term`. A word no longer than `term` is joined to
 * the following words, as in "macaura". One error leaves one of the first two letters among the first two.
 */
function collectCandidateWords(entries: readonly SearchEntry[], term: string): Set<string> {
  const words = new Set<string>();
  const first = term[0];
  const second = term[1];
  for (const { text, boundaries } of entries) {
    for (let start = 0; start >= 0; start = boundaries.indexOf(WORD_BOUNDARY, start + 1)) {
      const initial = text[start];
      if (
        initial !== first &&
        initial !== second &&
        text[start + 1] !== second &&
        text[start + 1] !== first
      ) {
        continue;
      }
      const end = boundaries.indexOf(WORD_BOUNDARY, start + term.length - 1);
      if (end < 0) break;
      words.add(text.slice(start, end));
      if (end - start <= term.length)
        words.add(text.slice(start, boundaries.indexOf(WORD_BOUNDARY, end + 1)));
    }
  }
  return words;
}

/** Returns each spelling of `term` with two adjacent letters swapped, which Fuse counts as two errors. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

/** Returns the closest spellings of `term` among the words of `entries`, best first. */
export function findSpellings(entries: readonly SearchEntry[], term: string): Correction[] {
  if (term.length < MIN_TERM_LENGTH || term.length > MAX_TERM_LENGTH) return [];
  const words = [...collectCandidateWords(entries, term)].filter((word) => !word.includes(FIELD_SEPARATOR));
  const transpositions = listTranspositions(term).filter((spelling) => words.includes(spelling));
  const maxErrorCount = term.length >= TWO_ERROR_TERM_LENGTH ? 2 : 1;
  const fuse = new Fuse(words, {
    includeScore: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    threshold: (maxErrorCount + 0.5) / term.length,
  });
  const getLengthDifference = (word: string): number => Math.abs(word.length - term.length);
  return [
    ...transpositions.map((word) => ({ word, errorCount: 1 })),
    ...fuse
      .search(term)
      .map(({ item, score = 0 }) => ({ word: item, errorCount: Math.round(score * term.length) })),
  ]
    .sort((a, b) => a.errorCount - b.errorCount || getLengthDifference(a.word) - getLengthDifference(b.word))
    .filter(({ errorCount }, _, [best]) => errorCount <= Math.max(1, best!.errorCount))
    .slice(0, MAX_CORRECTION_COUNT)
    .map(({ word, errorCount }) => ({
      terms: [word],
      errorCount: errorCount + getLengthDifference(word) / 4,
    }));
}

/** Returns the ways to read `term` as two words that occur apart in one fixture, as in "auramartin". */
export function findSplits(entries: readonly SearchEntry[], term: string): Correction[] {
  const corrections: Correction[] = [];
  let candidates = entries;
  for (let length = MIN_TERM_LENGTH; length <= term.length - MIN_TERM_LENGTH; length++) {
    const prefix = term.slice(0, length);
    const suffix = term.slice(length);
    candidates = findEntriesContaining(candidates, prefix);
    if (findEntriesContaining(candidates, suffix).length > 0) {
      corrections.push({ terms: [prefix, suffix], errorCount: 1 });
    }
  }
  return corrections;
}
