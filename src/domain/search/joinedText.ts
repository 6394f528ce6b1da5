import { memoise } from "../memoise";
import type { SearchEntry } from "./searchKey";

const getJoinedText = memoise((entries: readonly SearchEntry[]) => entries.map(({ text }) => text).join(""));

/**
 * Returns the entries whose text contains `term`, in order. On Hermes one search of their joined texts is
 * many times faster than a search of each. No match spans two texts, because each ends in a separator.
 */
export function findEntriesContaining(entries: readonly SearchEntry[], term: string): SearchEntry[] {
  const joinedText = getJoinedText(entries);
  const matches: SearchEntry[] = [];
  let matchOffset = joinedText.indexOf(term);
  let entryEnd = 0;
  for (let index = 0; matchOffset >= 0 && index < entries.length; index++) {
    const entry = entries[index]!;
    entryEnd += entry.text.length;
    if (matchOffset >= entryEnd) continue;
    matches.push(entry);
    matchOffset = joinedText.indexOf(term, entryEnd);
  }
  return matches;
}
