import { type Column, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

/** Like `inArray`, with one parameter for any number of values. */
export function isAnyOf(column: Column, values: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...values])})`;
}

/** A query for `insert(table).select(…)` that sends `rows` as one array for each column. */
export function unnestRows<Table extends PgTable>(table: Table, rows: readonly Table["$inferSelect"][]): SQL {
  const arrays = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.param(rows.map((row) => row[key]))}::${sql.raw(column.getSQLType())}[]`,
  );
  return sql`select * from unnest(${sql.join(arrays, sql`, `)})`;
}
