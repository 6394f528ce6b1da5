import { randomUUID } from "node:crypto";
import { Client, escapeIdentifier, type QueryResult } from "pg";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/rigbook";

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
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

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    "select 1 from pg_database where datname = $1",
    [name],
  );
  if (rowCount === 0) await runMaintenanceQuery(databaseUrl, `create database ${escapeIdentifier(name)}`);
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
