import { timestamp } from "drizzle-orm/pg-core";

/** A `timestamptz(3)` column: millisecond precision, so that values survive a round trip through `Date`. */
export function instant(): ReturnType<typeof timestamp<"date">> {
  return timestamp({ withTimezone: true, precision: 3, mode: "date" });
}
