import type { FixtureSummary } from "../catalogue/fixture";
import { splitName } from "./words";

export const FIELD_SEPARATOR = "|";
export const WORD_BOUNDARY = "^";
const WORD_CONTINUATION = "-";

/**
 * The searchable form of a fixture. Spacing is kept apart from the text, so that one substring search
 * finds "mac aura" and "macaura" alike:
 *
 *     text        martinprofessional|martinmacaura|
 *     boundaries  ^-----^-----------^^-----^--^---^
 */
export interface SearchKey {
  /** Brand aliases, then the brand joined to the name, then name aliases. Each field ends in a separator. */
  readonly text: string;
  /** Holds `WORD_BOUNDARY` at each offset of `text` where a word or a separator starts. */
  readonly boundaries: string;
  readonly nameStart: number;
  readonly nameEnd: number;
}

export interface SearchEntry extends SearchKey {
  readonly summary: FixtureSummary;
}

function splitFields(fields: readonly string[]): string[] {
  return fields.flatMap((field) => [...splitName(field), FIELD_SEPARATOR]);
}

export function createSearchKey(name: string, aliases: readonly string[], brandWords: string[]): SearchKey {
  const nameWords = splitName(name);
  const words = [...brandWords, ...nameWords, FIELD_SEPARATOR, ...splitFields(aliases)];
  const nameStart = brandWords.join("").length;
  return {
    text: words.join(""),
    boundaries: words.map((word) => WORD_BOUNDARY.padEnd(word.length, WORD_CONTINUATION)).join(""),
    nameStart,
    nameEnd: nameStart + nameWords.join("").length,
  };
}

export function createSearchEntry(summary: FixtureSummary, brandAliases: readonly string[]): SearchEntry {
  const brandWords = [...splitFields(brandAliases), ...splitName(summary.brandName)];
  return { summary, ...createSearchKey(summary.name, summary.aliases, brandWords) };
}
