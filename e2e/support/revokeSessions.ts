import { runQuery } from "../../dev/stack/database";
import type { TemporaryStack } from "../../dev/stack/temporaryStack";

/** Deletes the account's sessions, so that the server answers its devices with 401. */
export async function revokeSessions(stack: TemporaryStack, email: string) {
  await runQuery(
    stack.databaseUrl,
    "delete from sessions using users where users.id = user_id and email = $1",
    [email],
  );
}
