import type { Brand } from "../catalogue/CatalogueIndex";
import { normaliseText } from "./words";

/** Returns the brands whose name or an alias contains `text`, ignoring case, accents and spacing. */
export function searchBrands<T extends Brand>(brands: readonly T[], text: string): readonly T[] {
  if (text.trim() === "") return brands;
  const term = normaliseText(text);
  if (term === "") return [];
  return brands.filter(({ name, aliases }) =>
    [name, ...aliases].some((spelling) => normaliseText(spelling).includes(term)),
  );
}
