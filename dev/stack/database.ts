import { randomUUID } from "node:crypto";
import { Client, escapeIdentifier, type QueryResult } from "pg";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/rigbook";

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

export async function runQuery(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Runs `text` on the maintenance database of the server that `databaseUrl` names. */
function runMaintenanceQuery(databaseUrl: string, text: string, values?: unknown[]): Promise<QueryResult> {
  return runQuery(replaceDatabaseName(databaseUrl, "postgres"), text, values);
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    "select 1 from pg_database where datname = $1",
    [getDatabaseName(databaseUrl)],
  );
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) return;
  await runMaintenanceQuery(databaseUrl, `create database ${escapeIdentifier(getDatabaseName(databaseUrl))}`);
}

export async function renameDatabase(databaseUrl: string, name: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `alter database ${escapeIdentifier(getDatabaseName(databaseUrl))} rename to ${escapeIdentifier(name)}`,
  );
}

/** Creates an empty database, or a copy of `templateUrl`'s, beside DATABASE_URL's. Resolves to its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `rigbook_temporary_${randomUUID().replaceAll("-", "")}`;
  const template = templateUrl ? ` template ${escapeIdentifier(getDatabaseName(templateUrl))}` : "";
  await runMaintenanceQuery(getDatabaseUrl(), `create database ${name}${template}`);
  return replaceDatabaseName(getDatabaseUrl(), name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `drop database ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
