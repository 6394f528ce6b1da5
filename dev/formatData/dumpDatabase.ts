import { execa } from "execa";
import { escapeIdentifier } from "pg";
import { runQuery } from "../stack/database";

/** Lets the dump be restored in any later year as if it had just been taken. */
const RENEWAL_STATEMENTS = `
UPDATE public.sessions SET last_used_at = now();
UPDATE public.invites SET expires_at = now() + interval '7 days';
UPDATE pgboss.job SET start_after = now(), keep_until = now() + interval '14 days';
`;

async function assertNoEmptyTable(databaseUrl: string): Promise<void> {
  const { rows } = await runQuery(databaseUrl, "select tablename from pg_tables where schemaname = 'public'");
  for (const { tablename } of rows) {
    const { rowCount } = await runQuery(databaseUrl, `select from ${escapeIdentifier(tablename)} limit 1`);
    if (rowCount === 0) throw new Error(`Table ${tablename} has no rows`);
  }
}

/** Resolves to plain SQL without psql's commands, which one `pg` query can run. Needs pg_dump. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  await assertNoEmptyTable(databaseUrl);
  const { stdout } = await execa("pg_dump", ["--inserts", "--no-owner", "--no-privileges", databaseUrl]);
  const statements = stdout.replace(/^(\\(un)?restrict |--|SET transaction_timeout).*\n/gm, "");
  return statements.replace(/\n{3,}/g, "\n\n").trimStart() + RENEWAL_STATEMENTS;
}
