import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import { TICKET_LIMIT } from "../../src/support/SupportService.js";
import { SmtpListener, waitForEmptyMailQueue, waitForMailFailure } from "../support/SmtpListener.js";
import { useTestServer } from "../support/testServer.js";
import { createSignedInUser, type SignedInUser } from "../support/users.js";

const SUPPORT_EMAIL = "support@example.com";
const smtp = await SmtpListener.start();
afterAll(() => smtp.stop());
const server = await useTestServer({ SMTP_URL: smtp.url, SUPPORT_EMAIL });
let user: SignedInUser;

beforeEach(async () => {
  user = await createSignedInUser(server);
});

function sendTicket(overrides: object = {}) {
  const ticket = { subject: "Missing manual", message: "Please add the manual.", ...overrides };
  return server.http.post("/support").set("Authorization", user.authorization).send(ticket);
}

async function listDeliveredTickets() {
  await waitForEmptyMailQueue(server);
  return smtp.listMessages(SUPPORT_EMAIL).filter(({ replyTo }) => replyTo === user.email);
}

test("a ticket is mailed to the support address, with the user as the reply address", async () => {
  await sendTicket().expect(201);
  expect(await listDeliveredTickets()).toMatchObject([
    { subject: "[Priority] Missing manual", text: expect.stringContaining("Please add the manual.") },
  ]);
});

test("a ticket is stored with priority", async () => {
  await sendTicket().expect(201);
  const { body } = await server.http.get("/account/export").set("Authorization", user.authorization);
  expect(body.supportTickets).toMatchObject([{ subject: "Missing manual", priority: true }]);
});

test("a replayed ticket is mailed once", async () => {
  const id = randomUUID();
  await Promise.all([sendTicket({ id }).expect(201), sendTicket({ id }).expect(201)]);
  expect(await listDeliveredTickets()).toHaveLength(1);
});

test("a ticket sent during an SMTP outage is delivered afterwards", async () => {
  await smtp.stop();
  await sendTicket().expect(201);
  await waitForMailFailure(server);
  await smtp.resume();
  expect(await listDeliveredTickets()).toHaveLength(1);
});

test("a message over 5,000 characters is refused with the limit", async () => {
  const { body } = await sendTicket({ message: "x".repeat(5001) }).expect(400);
  expect(body.message).toContain("5000");
});

test("a ticket beyond the hourly limit is refused as transient", async () => {
  await Promise.all(Array.from({ length: TICKET_LIMIT.maxRequestCount }, () => sendTicket().expect(201)));
  await sendTicket().expect(429);
});
