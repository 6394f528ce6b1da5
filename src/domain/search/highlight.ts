import { findTerm } from "./scoring";
import { createSearchKey, type SearchKey } from "./searchKey";
import { normaliseText, splitName } from "./words";

export interface TextSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

export interface FixtureHighlights {
  readonly name: readonly TextSegment[];
  readonly brandName: readonly TextSegment[];
}

function findMatchedOffsets(key: SearchKey, terms: readonly string[]): Set<number> {
  const offsets = new Set<number>();
  let previousEnd = -1;
  for (const term of terms) {
    const start = findTerm(key, term, previousEnd);
    if (start < 0) continue;
    previousEnd = start + term.length;
    for (let offset = start; offset < previousEnd; offset++) offsets.add(offset);
  }
  return offsets;
}

/** Aligns `displayText` with `keyText` from `startOffset`, and splits it where the match state changes. */
function splitSegments(
  displayText: string,
  keyText: string,
  startOffset: number,
  matchedOffsets: ReadonlySet<number>,
): TextSegment[] {
  const segments: { text: string; isMatch: boolean }[] = [];
  let offset = startOffset;
  for (const character of displayText) {
    const keyCharacters = normaliseText(character) || character;
    const isInKey = keyText.startsWith(keyCharacters, offset);
    const previous = segments[segments.length - 1];
    // A space or punctuation mark is highlighted only between two highlighted characters.
    const isMatch = matchedOffsets.has(offset) && (isInKey || previous?.isMatch === true);
    if (isInKey) offset += keyCharacters.length;
    if (previous?.isMatch === isMatch) previous.text += character;
    else segments.push({ text: character, isMatch });
  }
  return segments;
}

/** Splits a fixture's name and brand into the segments that `terms` match and those that they do not. */
export function getHighlights(name: string, brandName: string, terms: readonly string[]): FixtureHighlights {
  if (terms.length === 0) {
    return { name: [{ text: name, isMatch: false }], brandName: [{ text: brandName, isMatch: false }] };
  }
  const key = createSearchKey(name, [], splitName(brandName));
  const matchedOffsets = findMatchedOffsets(key, terms);
  return {
    name: splitSegments(name, key.text, key.nameStart, matchedOffsets),
    brandName: splitSegments(brandName, key.text, 0, matchedOffsets),
  };
}
