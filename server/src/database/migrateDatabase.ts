import { resolve } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client } from "pg";
import { migrateJobQueue } from "../mail/jobQueue.js";

const MIGRATIONS_DIRECTORY = resolve(import.meta.dirname, "../../migrations");

/** Applies pending migrations. Concurrent callers take turns on a session-level advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('rigbook.migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue(client);
  } finally {
    await client.end();
  }
}
