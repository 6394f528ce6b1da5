import { eq, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { sessions } from "../../src/auth/authTables.js";
import { SESSION_IDLE_TIMEOUT_DAYS, SessionRepository } from "../../src/auth/SessionRepository.js";
import { useTestServer } from "../support/testServer.js";
import { createSignedInUser } from "../support/users.js";

const server = await useTestServer();

function getAccount(token: string) {
  return server.http.get("/account").auth(token, { type: "bearer" });
}

function ageSessions(userId: string, dayCount: number) {
  return server.database
    .update(sessions)
    .set({ lastUsedAt: sql`${sessions.lastUsedAt} - make_interval(days => ${dayCount})` })
    .where(eq(sessions.userId, userId));
}

test("an unknown token is refused", async () => {
  const { body } = await getAccount("unknown").expect(401);
  expect(body.code).toBe("unauthorized");
});

test("a public route ignores an unknown token", async () => {
  await server.http.get("/catalogue/index").auth("unknown", { type: "bearer" }).expect(200);
});

test("a token is not stored", async () => {
  const { token } = await createSignedInUser(server);
  expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
});

test("signing out revokes only the request's token", async () => {
  const user = await createSignedInUser(server);
  const otherToken = await server.application.get(SessionRepository).createSession(server.database, user.id);
  await server.http.post("/auth/signout").set("Authorization", user.authorization).expect(200);
  await getAccount(user.token).expect(401);
  await getAccount(otherToken).expect(200);
});

test("a token expires when it is long unused", async () => {
  const user = await createSignedInUser(server);
  await ageSessions(user.id, SESSION_IDLE_TIMEOUT_DAYS + 1);
  await getAccount(user.token).expect(401);
});

test("using a token extends its life", async () => {
  const user = await createSignedInUser(server);
  await ageSessions(user.id, SESSION_IDLE_TIMEOUT_DAYS - 1);
  await getAccount(user.token).expect(200);
  await ageSessions(user.id, SESSION_IDLE_TIMEOUT_DAYS - 1);
  await getAccount(user.token).expect(200);
});
