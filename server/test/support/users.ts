import { randomUUID } from "node:crypto";
import { users } from "../../src/accounts/accountTables.js";
import { SessionRepository } from "../../src/auth/SessionRepository.js";
import type { TestServer } from "./testServer.js";

export function createEmailAddress() {
  return `user-${randomUUID()}@example.com`;
}

/** Inserts a user with a session, without the e-mail round trip. */
export async function createSignedInUser(server: TestServer, email = createEmailAddress()) {
  const displayName = email.slice(0, email.indexOf("@"));
  const id = randomUUID();
  await server.database.insert(users).values({ id, email, displayName });
  const token = await server.application.get(SessionRepository).createSession(server.database, id);
  return { id, email, displayName, token, authorization: `Bearer ${token}` };
}

export type SignedInUser = Awaited<ReturnType<typeof createSignedInUser>>;
