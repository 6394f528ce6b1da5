/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
};
/** A run of letters, a run of digits, or the plus sign that tells "MAC250+" from "MAC250". */
const WORD_PATTERN = /\p{L}+|\p{N}+|\+/gu;

const WHOLE_WORD_SCORE = 10;
const WORD_PREFIX_SCORE = 6;
const INFIX_SCORE = 1;

/** Splits text into lower-case words without accents: "PAR64 Écran" gives par, 64 and ecran. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize("NFKD")
    .replaceAll(/\p{M}/gu, "")
    .toLowerCase()
    .replaceAll(/[ßæœøłđ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** A name without its spaces and punctuation, so that a term matches however either is spaced. */
export class SearchableText {
  readonly letters: string;
  /** Offsets in `letters` at which a word starts or ends. */
  private readonly boundaries: number[] = [0];

  constructor(text: string) {
    const words = splitWords(text);
    this.letters = words.join("");
    let offset = 0;
    for (const word of words) {
      offset += word.length;
      this.boundaries.push(offset);
    }
  }

  /** Scores the best occurrence of `term`, or returns 0 when there is none. */
  scoreTerm(term: string): number {
    let bestScore = 0;
    for (let start = this.letters.indexOf(term); start >= 0; start = this.letters.indexOf(term, start + 1)) {
      bestScore = Math.max(bestScore, this.scoreSpan(start, start + term.length));
    }
    return bestScore;
  }

  private scoreSpan(start: number, end: number): number {
    if (!this.boundaries.includes(start)) return INFIX_SCORE;
    return this.boundaries.includes(end) ? WHOLE_WORD_SCORE : WORD_PREFIX_SCORE;
  }
}
