import { MAX_QUANTITY } from "../../config/limits.js";
import type { Cell } from "./table.js";

export type QuantityProblemCode =
  "quantity_missing" | "quantity_not_whole_number" | "quantity_ambiguous" | "quantity_out_of_range";

const UNIT_AFFIX = /^[x×] ?| ?(x|×|pcs?\.?|units?|ea\.?|off)$/gi;
/** "2.000" is two in Britain and two thousand in Germany. */
const AMBIGUOUS_NUMBER = /^[1-9][.,]000$/;
const GROUPED_THOUSANDS = /^([1-9]\d{0,2})[.,\s'’](\d{3})([.,]00?)?$/;
const WHOLE_NUMBER = /^([+-]?\d+)([.,]0*)?$/;

function checkRange(quantity: number): number | QuantityProblemCode {
  if (!Number.isInteger(quantity)) return "quantity_not_whole_number";
  return quantity < 0 || quantity > MAX_QUANTITY ? "quantity_out_of_range" : Math.abs(quantity);
}

/** Reads "12", "12.0", "12,00", "1,200", "1 200" and "12 pcs"; otherwise returns the cause. */
export function parseQuantity(cell: Cell): number | QuantityProblemCode {
  if (typeof cell === "number") return checkRange(cell);
  if (cell.trim() === "") return "quantity_missing";

  const text = cell.normalize("NFKC").trim().replace(UNIT_AFFIX, "");
  if (AMBIGUOUS_NUMBER.test(text)) return "quantity_ambiguous";
  const digits = WHOLE_NUMBER.exec(text.replace(GROUPED_THOUSANDS, "$1$2"))?.[1];
  return digits === undefined ? "quantity_not_whole_number" : checkRange(Number(digits));
}
