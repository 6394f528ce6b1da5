import { assertWithinLimit, MAX_EXPANSION_COUNT } from "./limits.js";

/** Counts the items that one file's templates and references generate, so that a small file cannot exhaust memory. */
export class ExpansionBudget {
  private itemCount = 0;

  /** Call before generating the items. Throws an ImportError once the total passes MAX_EXPANSION_COUNT. */
  reserveItems(count: number): void {
    this.itemCount += count;
    assertWithinLimit(
      this.itemCount,
      MAX_EXPANSION_COUNT,
      "the count of generated pixels, channels and value ranges",
    );
  }
}
