import { Client } from "pg";
import type { TemporaryStack } from "../../dev/stack/temporaryStack";

/** Deletes the account's sessions, so that the server answers its devices with 401. */
export async function revokeSessions(stack: TemporaryStack, email: string) {
  const client = new Client({ connectionString: stack.databaseUrl });
  await client.connect();
  try {
    await client.query("delete from sessions using users where users.id = user_id and email = $1", [email]);
  } finally {
    await client.end();
  }
}
