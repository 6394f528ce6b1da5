import { findEntriesContaining } from "./joinedText";
import { scoreKey } from "./scoring";
import type { SearchEntry } from "./searchKey";

/** Entries grouped by score: the array index is the score. Grouping ranks them without a sort. */
export type ScoreBuckets = (SearchEntry[] | undefined)[];

/** Adds each of `entries` that matches every term to `buckets`, with its score lowered by `penalty`. */
export function scanEntries(
  entries: readonly SearchEntry[],
  terms: readonly string[],
  buckets: ScoreBuckets,
  penalty = 0,
): void {
  const [longestTerm = "", secondLongestTerm] = [...terms].sort((a, b) => b.length - a.length);
  const candidates = findEntriesContaining(entries, longestTerm);
  // This loop can run for every fixture; an iterator would double its cost on Hermes.
  for (let index = 0; index < candidates.length; index++) {
    const entry = candidates[index]!;
    if (secondLongestTerm && !entry.text.includes(secondLongestTerm)) continue;
    const score = scoreKey(entry, terms);
    if (score > 0) (buckets[score > penalty ? score - penalty : 0] ??= []).push(entry);
  }
}

/** Returns the entries of `buckets`, highest score first, and in index order within a score. */
export function rankEntries(buckets: ScoreBuckets): SearchEntry[] {
  const groups = buckets.filter((bucket) => bucket !== undefined).reverse();
  return ([] as SearchEntry[]).concat(...groups);
}

/** Returns the entries that match every one of `terms`, best match first. */
export function findMatches(
  entries: readonly SearchEntry[],
  terms: readonly string[],
): readonly SearchEntry[] {
  if (terms.length === 0) return entries;
  const buckets: ScoreBuckets = [];
  scanEntries(entries, terms, buckets);
  return rankEntries(buckets);
}
