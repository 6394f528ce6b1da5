import type { Brand } from "../../../domain/catalogue/CatalogueIndex";
import { groupBy } from "../../../domain/groupBy";
import { normaliseText } from "../../../domain/search/words";

export interface BrandRow {
  /** Set on the first row of each initial. */
  readonly heading: string | null;
  readonly brands: readonly Brand[];
}

function getInitial({ name }: Brand): string {
  const initial = normaliseText(name).charAt(0).toUpperCase();
  return /\d/.test(initial) ? "0–9" : initial;
}

/** Lays `brands`, which are in A–Z order, out in rows of up to `columnCount`; each initial starts a row. */
export function createBrandRows(brands: readonly Brand[], columnCount: number): BrandRow[] {
  return [...groupBy(brands, getInitial)].flatMap(([initial, group]) =>
    Array.from({ length: Math.ceil(group.length / columnCount) }, (_, rowIndex) => ({
      heading: rowIndex === 0 ? initial : null,
      brands: group.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
  );
}
