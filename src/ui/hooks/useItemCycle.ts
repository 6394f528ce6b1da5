import { useState } from "react";

interface ItemCycle<Item> {
  readonly item: Item | undefined;
  /** " (2 of 5)", or empty for a single item. */
  readonly positionSuffix: string;
  readonly showNext: () => void;
}

/** Steps through `items` one at a time, so that any number of notices takes the space of one. */
export function useItemCycle<Item>(items: readonly Item[]): ItemCycle<Item> {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = requestedIndex < items.length ? requestedIndex : 0;
  return {
    item: items[index],
    positionSuffix: items.length > 1 ? ` (${index + 1} of ${items.length})` : "",
    showNext: () => setRequestedIndex(index + 1),
  };
}
