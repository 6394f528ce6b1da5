import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { buildFavourite, buildPlan, createAccountClient } from "../support/accountRequests.js";
import { useTestServer } from "../support/testServer.js";
import { createSignedInUser, type SignedInUser } from "../support/users.js";

const server = await useTestServer();

function sendAs(user: SignedInUser, method: "get" | "patch" | "delete", path = "/account") {
  return server.http[method](path).set("Authorization", user.authorization);
}

async function createUserWithData() {
  const user = await createSignedInUser(server);
  const [plan, favourite] = [buildPlan(), buildFavourite()];
  await createAccountClient(server, user).savePlan(plan).expect(200);
  await createAccountClient(server, user).changeFavourites([favourite]).expect(200);
  return { user, plan, favourite };
}

test("a new display name is stored without surrounding spaces", async () => {
  const user = await createSignedInUser(server);
  await sendAs(user, "patch").send({ displayName: " Chief LX " }).expect(200);
  const { body } = await sendAs(user, "get").expect(200);
  expect(body).toEqual({
    id: user.id,
    email: user.email,
    displayName: "Chief LX",
    createdAt: expect.any(String),
  });
});

test.each([" ", "x".repeat(81), "two\nlines"])("the display name %j is refused", async (displayName) => {
  await sendAs(await createSignedInUser(server), "patch")
    .send({ displayName })
    .expect(400);
});

test("the export holds the user's own favourites and plans", async () => {
  await createUserWithData();
  const { user, plan, favourite } = await createUserWithData();
  const { body } = await sendAs(user, "get", "/account/export").expect(200);
  expect(body).toMatchObject({ user: { id: user.id }, plans: [plan], favourites: [favourite] });
});

test("deleting the account leaves no row of the user", async () => {
  const { user } = await createUserWithData();
  await sendAs(user, "delete").expect(200, { ok: true });
  const { rows } = await server.database.execute(sql`
    select id from users where id = ${user.id}
    union all select user_id from sessions where user_id = ${user.id}
    union all select user_id from plans where user_id = ${user.id}
    union all select user_id from favourites where user_id = ${user.id}
    union all select user_id from account_operations where user_id = ${user.id}`);
  expect(rows).toEqual([]);
});

test("deleting an account keeps other users' data", async () => {
  const { user, plan } = await createUserWithData();
  await sendAs(await createSignedInUser(server), "delete").expect(200);
  expect((await sendAs(user, "get", "/account/export")).body.plans).toEqual([plan]);
});

test("a token of a deleted account is refused as account_deleted", async () => {
  const user = await createSignedInUser(server);
  await sendAs(user, "delete").expect(200);
  expect((await sendAs(user, "get").expect(401)).body.code).toBe("account_deleted");
});
