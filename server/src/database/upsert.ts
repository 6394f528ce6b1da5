import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

/** Keeps one statement below PostgreSQL's 65,535 parameters and a few megabytes. */
export const BATCH_SIZE = 200;

/** Returns the `set` clause of an upsert that replaces every column except the primary key and identity. */
export function replaceColumns(table: PgTable): Record<string, SQL> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.primary && !column.generatedIdentity,
  );
  return Object.fromEntries(columns.map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]));
}

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batchCount = Math.ceil(rows.length / BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
