import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { text } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { expect, onTestFinished } from "vitest";
import type { Database } from "../../src/database/Database.js";

export const SERVER_DIRECTORY = resolve(import.meta.dirname, "../..");

/** Starts Node in the server's directory. The process is killed after the test. */
export function spawnNode(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  return child;
}

export function spawnCatalogueCommand(environment: NodeJS.ProcessEnv, ...commandArguments: string[]) {
  return spawnNode(["--import", "tsx", "src/cli/catalogue.ts", ...commandArguments], environment);
}

export async function runCatalogueCommand(environment: NodeJS.ProcessEnv, ...commandArguments: string[]) {
  const child = spawnCatalogueCommand(environment, ...commandArguments);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, "exit")]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Blocks every other connection's use of a table, to pause a request or a command at a known statement. */
export async function lockTable(database: Database, tableName: string) {
  const client = await database.pool.connect();
  await client.query(`begin; lock table ${tableName} in access exclusive mode`);
  onTestFinished(() => client.release(true));
  const blockedQuery = sql`
    select from pg_locks
    where not granted and relation = ${tableName}::regclass
      and database = (select oid from pg_database where datname = current_database())`;
  return {
    async waitForBlockedQuery() {
      const countBlockedQueries = async () => (await database.execute(blockedQuery)).rowCount;
      await expect.poll(countBlockedQueries, { timeout: 50_000 }).toBeGreaterThan(0);
    },
    release: () => client.query("rollback"),
  };
}
