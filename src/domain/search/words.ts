/** Letters that Unicode decomposition does not reduce to an ASCII base letter. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
};

const NON_ASCII_PATTERN = /[^ -~]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/**
 * Matches an acronym, a capitalised or lower-case word, a number, a trailing plus sign ("MAC 250+" is
 * not "MAC 250"), or a run of Greek, Cyrillic or CJK letters. Everything else separates words.
 */
const WORD_PATTERN = /[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+|\b\+(?!\w)|[\u0370-\u052f\u3040-\ud7af]+/g;

/** Removes accents from `text` and keeps its letter case. */
export function removeAccents(text: string): string {
  return text.replace(
    NON_ASCII_PATTERN,
    (character) =>
      LETTER_REPLACEMENTS[character.toLowerCase()] ??
      (character === "™" ? " " : character.normalize("NFKD").replace(COMBINING_MARK_PATTERN, "")),
  );
}

/** Splits a name into lower-case words, also at case and digit changes: "LEDWash600" gives led, wash, 600. */
export function splitName(name: string): string[] {
  return (removeAccents(name).match(WORD_PATTERN) ?? []).map((word) => word.toLowerCase());
}

/** Splits search text into terms. The letter case of `text` has no effect on the result. */
export function splitSearchText(text: string): string[] {
  return splitName(text.toLowerCase());
}

/** Returns `text` without case, accents, spacing or punctuation. */
export function normaliseText(text: string): string {
  return splitSearchText(text).join("");
}
