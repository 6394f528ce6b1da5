import { sql } from "drizzle-orm";
import { afterAll, beforeEach, expect, test } from "vitest";
import { CLIENT_CODE_LIMIT } from "../../src/auth/AuthService.js";
import { rateLimitWindows, signInCodes } from "../../src/auth/authTables.js";
import { MAX_CODE_ATTEMPT_COUNT } from "../../src/auth/SignInCodeRepository.js";
import { SmtpListener, waitForEmptyMailQueue } from "../support/SmtpListener.js";
import { startServer, useTestServer } from "../support/testServer.js";
import { createEmailAddress, createSignedInUser } from "../support/users.js";

const smtp = await SmtpListener.start();
afterAll(() => smtp.stop());
const server = await useTestServer({ SMTP_URL: smtp.url, TRUSTED_PROXY_COUNT: "1" });
const secondServer = await startServer(server.environment);
afterAll(() => secondServer.close());
let email: string;

beforeEach(async () => {
  email = createEmailAddress();
  await server.database.delete(rateLimitWindows);
});

function requestCode(address = email, { http } = server) {
  return http.post("/auth/code").send({ email: address });
}

async function receiveCode(address = email) {
  const messageIndex = smtp.listMessages(address).length;
  await requestCode(address).expect(200);
  return (await smtp.waitForMessage(address, messageIndex)).subject.slice(0, 6);
}

function submitCode(code: string, address = email, { http } = server) {
  return http.post("/auth/signin").send({ email: address, code });
}

function getIncorrectCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

function selectServer(index: number) {
  return index % 2 === 0 ? server : secondServer;
}

async function exhaustAddressLimit() {
  for (let index = 0; index < 5; index++) await requestCode(email, selectServer(index)).expect(200);
}

test("the mailed code creates the account and returns a working token", async () => {
  const { body } = await submitCode(await receiveCode()).expect(200);
  expect(body.user.email).toBe(email);
  await server.http.get("/account").auth(body.token, { type: "bearer" }).expect(200, body.user);
});

test("an account that is created again has its earlier ID", async () => {
  const signIn = async () => (await submitCode(await receiveCode()).expect(200)).body.user.id;
  const firstId = await signIn();
  await server.database.execute(sql`delete from users where id = ${firstId}`);
  expect(await signIn()).toBe(firstId);
});

test("an address in another letter case is the same account", async () => {
  const user = await createSignedInUser(server, email);
  const { body } = await submitCode(await receiveCode(), ` ${email.toUpperCase()} `).expect(200);
  expect(body.user.id).toBe(user.id);
});

test("the reply to a code request is the same whether or not the account exists", async () => {
  const user = await createSignedInUser(server);
  await requestCode(user.email).expect(200, { ok: true });
  await requestCode(email).expect(200, { ok: true });
});

test.each(["", "owner", "a@example.com, b@example.com"])("the address %j is refused", async (address) => {
  await requestCode(address).expect(400);
});

test("an incorrect code is refused with the attempts that remain", async () => {
  const { body } = await submitCode(getIncorrectCode(await receiveCode())).expect(401);
  expect(body).toMatchObject({ code: "code_incorrect", details: { remainingAttemptCount: 4 } });
});

test("a code does not sign in another address", async () => {
  await submitCode(await receiveCode(), createEmailAddress()).expect(401);
});

test("a code submitted to two servers at once signs in once", async () => {
  const code = await receiveCode();
  const responses = await Promise.all([submitCode(code), submitCode(code, email, secondServer)]);
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 401]));
});

test("the fifth attempt can succeed", async () => {
  const code = await receiveCode();
  for (let count = 1; count < MAX_CODE_ATTEMPT_COUNT; count++)
    await submitCode(getIncorrectCode(code)).expect(401);
  await submitCode(code).expect(200);
});

test("two servers together compare a code at most five times", async () => {
  const code = await receiveCode();
  const responses = await Promise.all(
    Array.from({ length: 12 }, (_, index) => submitCode(getIncorrectCode(code), email, selectServer(index))),
  );
  expect(responses.filter(({ body }) => body.code === "code_incorrect")).toHaveLength(MAX_CODE_ATTEMPT_COUNT);
  await submitCode(code).expect(401);
});

test("a code expires after ten minutes", async () => {
  const code = await receiveCode();
  await server.database.update(signInCodes).set({ expiresAt: sql`expires_at - interval '10 minutes'` });
  expect((await submitCode(code).expect(401)).body.code).toBe("code_expired");
});

test("a new code works after the attempts of the previous one are used up", async () => {
  const incorrectCode = getIncorrectCode(await receiveCode());
  for (let count = 0; count < MAX_CODE_ATTEMPT_COUNT; count++) await submitCode(incorrectCode);
  await submitCode(await receiveCode()).expect(200);
});

test("a sent code is not stored", async () => {
  const code = await receiveCode();
  await waitForEmptyMailQueue(server);
  expect(JSON.stringify(await server.database.select().from(signInCodes))).not.toContain(`"${code}"`);
});

test("two servers together send an address five codes in fifteen minutes", async () => {
  await exhaustAddressLimit();
  const { body } = await requestCode().expect(429);
  expect(body.details.retryAfterSeconds).toBeGreaterThan(0);
});

test("an address can request codes again after the window", async () => {
  await exhaustAddressLimit();
  await server.database.update(rateLimitWindows).set({ expiresAt: sql`expires_at - interval '15 minutes'` });
  await requestCode().expect(200);
});

test("successful sign-ins do not count towards the limit of an address", async () => {
  for (let count = 0; count < 6; count++) await submitCode(await receiveCode()).expect(200);
});

test.each([
  { first: "192.0.2.1", second: "192.0.2.1", status: 429 },
  { first: "192.0.2.1", second: "192.0.2.2", status: 200 },
  { first: "2001:db8::1", second: "2001:db8::2", status: 429 },
])("when client $first reaches its limit, $second gets $status", async ({ first, second, status }) => {
  await requestCode().set("X-Forwarded-For", first).expect(200);
  await server.database.update(rateLimitWindows).set({ requestCount: CLIENT_CODE_LIMIT.maxRequestCount });
  await requestCode(createEmailAddress()).set("X-Forwarded-For", second).expect(status);
});

test("fifty people behind one address can all sign in at once", async () => {
  const addresses = Array.from({ length: 50 }, createEmailAddress);
  await Promise.all(
    addresses.map(async (address) => submitCode(await receiveCode(address), address).expect(200)),
  );
});
