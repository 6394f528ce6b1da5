import { FIELD_SEPARATOR, WORD_BOUNDARY, type SearchKey } from "./searchKey";

/** A shorter term inside a word is too unspecific: "a" would match almost every fixture. */
const MIN_INFIX_LENGTH = 3;

const INFIX_SCORE = 10;
const WORD_PREFIX_SCORE = 50;
const WHOLE_WORD_SCORE = 60;
/** Added when a term directly follows the previous term, or starts the name. */
const SEQUENCE_BONUS = 4;
/** Added when the terms cover the whole name, less one for each character that they leave over. */
const MAX_COVERAGE_BONUS = 30;

/** Scores the occurrence of a term at `start`–`end` of `key.text`. Returns 0 if it is not a match. */
function scoreOccurrence(key: SearchKey, start: number, end: number, previousEnd: number): number {
  const { boundaries } = key;
  if (start === previousEnd || boundaries[start] === WORD_BOUNDARY) {
    const wordScore = boundaries[end] === WORD_BOUNDARY ? WHOLE_WORD_SCORE : WORD_PREFIX_SCORE;
    return start === previousEnd || start === key.nameStart ? wordScore + SEQUENCE_BONUS : wordScore;
  }
  const isInfix = end - start >= MIN_INFIX_LENGTH && boundaries.indexOf(WORD_BOUNDARY, start) >= end;
  return isInfix ? INFIX_SCORE : 0;
}

/**
 * Returns the offset in `key.text` of the best occurrence of `term`, or -1.
 * `previousEnd` is the offset at which the previous term's occurrence ends, or -1.
 */
export function findTerm(key: SearchKey, term: string, previousEnd: number): number {
  let bestStart = -1;
  let bestScore = 0;
  for (let start = key.text.indexOf(term); start >= 0; start = key.text.indexOf(term, start + 1)) {
    const score = scoreOccurrence(key, start, start + term.length, previousEnd);
    if (score > bestScore) {
      bestStart = start;
      bestScore = score;
    }
  }
  return bestStart;
}

/** Returns the length of the name or alias that contains `offset`. */
function getFieldLength(key: SearchKey, offset: number): number {
  if (offset < key.nameEnd) return key.nameEnd - key.nameStart;
  return key.text.indexOf(FIELD_SEPARATOR, offset) - key.text.lastIndexOf(FIELD_SEPARATOR, offset) - 1;
}

/** Returns a positive integer that is higher for a better match, or 0 unless every term matches. */
export function scoreKey(key: SearchKey, terms: readonly string[]): number {
  let score = 0;
  let previousEnd = -1;
  let coveredLength = 0;
  let lastCoveredOffset = -1;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]!;
    const start = findTerm(key, term, previousEnd);
    if (start < 0) return 0;
    const end = start + term.length;
    score += scoreOccurrence(key, start, end, previousEnd);
    previousEnd = end;
    if (end > key.nameStart) {
      coveredLength += start < key.nameStart ? end - key.nameStart : term.length;
      lastCoveredOffset = end - 1;
    }
  }
  // Terms that match only the brand list its fixtures first, in index order.
  if (lastCoveredOffset < 0) return score + MAX_COVERAGE_BONUS;
  const uncoveredLength = Math.abs(getFieldLength(key, lastCoveredOffset) - coveredLength);
  return uncoveredLength < MAX_COVERAGE_BONUS ? score + MAX_COVERAGE_BONUS - uncoveredLength : score;
}
