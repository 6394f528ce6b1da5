import { memoise } from "../memoise";
import { normaliseText, removeAccents, splitSearchText } from "../search/words";
import type { InventoryRow, StockLocation } from "./inventory";

/** The part of a row that decides where it is listed and what finds it. It has no quantity. */
export interface ListEntry {
  readonly key: string;
  readonly locationId: string;
  readonly sortKey: string;
  readonly fullName: string;
  readonly notes: string;
}

export interface LocationGroup {
  readonly location: StockLocation;
  readonly entries: readonly ListEntry[];
}

/** Orders text without case or accents, and numbers by value: "Van 2" comes before "Van 10". */
export function getSortKey(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}

export function createListEntry({ key, locationId, fixture, notes }: InventoryRow): ListEntry {
  const fullName = `${fixture.brandName} ${fixture.name}`;
  return { key, locationId, sortKey: `${getSortKey(fullName)} ${key}`, fullName, notes };
}

/** Computed at the first search, so that opening a large inventory only sorts it. */
const getSearchText = memoise(
  ({ fullName, notes }: ListEntry) => `${normaliseText(fullName)} ${normaliseText(notes)}`,
);

/** Inserts `entry` into `sortedEntries` in place. */
export function insertEntry(sortedEntries: ListEntry[], entry: ListEntry): void {
  const index = sortedEntries.findIndex(({ sortKey }) => sortKey > entry.sortKey);
  sortedEntries.splice(index === -1 ? sortedEntries.length : index, 0, entry);
}

/** Keeps the entries that have every term of `text` in their brand, name, notes or location. */
export function searchGroups(groups: readonly LocationGroup[], text: string): readonly LocationGroup[] {
  const terms = splitSearchText(text);
  if (terms.length === 0) return groups;
  return groups
    .map(({ location, entries }) => {
      const locationText = normaliseText(location.name);
      const rowTerms = terms.filter((term) => !locationText.includes(term));
      const isMatch = (entry: ListEntry): boolean =>
        rowTerms.every((term) => getSearchText(entry).includes(term));
      return { location, entries: entries.filter(isMatch) };
    })
    .filter(({ entries }) => entries.length > 0);
}
