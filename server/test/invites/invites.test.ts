import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, expect, test } from "vitest";
import { inviteSchema } from "../../src/invites/inviteSchemas.js";
import { invites } from "../../src/invites/inviteTables.js";
import {
  createTestCompany,
  createUserClient,
  describeFailure,
  type TestCompany,
  type UserClient,
} from "../support/companies.js";
import { SmtpListener, waitForEmptyMailQueue, waitForMailFailure } from "../support/SmtpListener.js";
import { useTestServer } from "../support/testServer.js";
import { createEmailAddress, createSignedInUser } from "../support/users.js";

const smtp = await SmtpListener.start();
afterAll(() => smtp.stop());
const server = await useTestServer({ SMTP_URL: smtp.url });
let company: TestCompany;
let invitee: UserClient;

beforeEach(async () => {
  company = await createTestCompany(server);
  invitee = createUserClient(server, await createSignedInUser(server));
});

async function sendInvite(fields = {}) {
  const { body } = await company.owner.post("/invites", { email: invitee.email, ...fields }).expect(201);
  return inviteSchema.parse(body);
}

async function expireInvite(id: string) {
  await server.database
    .update(invites)
    .set({ expiresAt: new Date(0) })
    .where(eq(invites.id, id));
}

test("the invite mail names the company and the sender", async () => {
  await sendInvite();

  const message = await smtp.waitForMessage(invitee.email);

  expect(message.subject).toBe("Join Northern Lights on Rigbook");
  expect(message.text).toContain(`${company.owner.displayName} has invited you`);
});

test("a line break in the company's name adds no mail header", async () => {
  await company.owner.patch("", { name: "Hire\r\nReply-To: other@example.com" }).expect(200);
  await sendInvite();

  expect((await smtp.waitForMessage(invitee.email)).replyTo).toBeUndefined();
});

test("an invite sent during an SMTP outage is delivered afterwards", async () => {
  await waitForEmptyMailQueue(server);
  await smtp.stop();
  await sendInvite();
  await waitForMailFailure(server);

  await smtp.resume();

  expect((await smtp.waitForMessage(invitee.email)).subject).toContain(company.name);
});

test("accepting an invite makes the user a member", async () => {
  const { id } = await sendInvite();

  const { body } = await invitee.post(`/invites/${id}/accept`).expect(200);

  expect(body).toMatchObject({ id: company.id, role: "member", memberCount: 3 });
});

test("an invite waits for an account made later with its address in another case", async () => {
  const email = createEmailAddress();
  const { id } = await sendInvite({ email: email.toUpperCase() });

  const newcomer = createUserClient(server, await createSignedInUser(server, email));

  expect((await newcomer.get("/invites")).body.invites).toMatchObject([{ id, companyName: company.name }]);
});

test("an invite expires after seven days", async () => {
  const { createdAt, expiresAt } = await sendInvite();

  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(7 * 24 * 60 * 60 * 1000);
});

test("an expired invite cannot be accepted", async () => {
  const { id } = await sendInvite();
  await expireInvite(id);

  expect(describeFailure(await invitee.post(`/invites/${id}/accept`))).toBe("409 invite_expired");
});

test("an expired invite is listed for the owner but not for the invitee", async () => {
  await expireInvite((await sendInvite()).id);

  expect((await company.owner.get("/invites")).body.invites).toMatchObject([{ status: "expired" }]);
  expect((await invitee.get("/invites")).body.invites).toEqual([]);
});

test("inviting again replaces an expired invite", async () => {
  await expireInvite((await sendInvite()).id);

  const { id } = await sendInvite();

  expect((await company.owner.get("/invites")).body.invites).toMatchObject([{ id, status: "pending" }]);
});

test("inviting a pending address again sends no second mail", async () => {
  await Promise.all([sendInvite(), sendInvite()]);
  await waitForEmptyMailQueue(server);

  expect(smtp.listMessages(invitee.email)).toHaveLength(1);
});

test("a replayed invite does not reopen one that was revoked meanwhile", async () => {
  const { id } = await sendInvite({ id: randomUUID() });
  await company.owner.delete(`/invites/${id}`).expect(200);

  expect((await sendInvite({ id })).status).toBe("revoked");
});

test("a revoked invite cannot be accepted", async () => {
  const { id } = await sendInvite();
  await company.owner.delete(`/invites/${id}`).expect(200);

  expect(describeFailure(await invitee.post(`/invites/${id}/accept`))).toBe("409 invite_closed");
});

test("a declined invite leaves the owner's list", async () => {
  await invitee.post(`/invites/${(await sendInvite()).id}/decline`).expect(200);

  expect((await company.owner.get("/invites")).body.invites).toEqual([]);
});

test("accepting twice at once succeeds both times", async () => {
  const { id } = await sendInvite();

  const responses = await Promise.all([1, 2].map(() => invitee.post(`/invites/${id}/accept`)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test("a removed member cannot rejoin with the old invite", async () => {
  const { id } = await sendInvite();
  await invitee.post(`/invites/${id}/accept`).expect(200);
  await company.owner.delete(`/members/${invitee.id}`).expect(200);

  expect(describeFailure(await invitee.post(`/invites/${id}/accept`))).toBe("403 not_a_member");
});

test("a member's address cannot be invited", async () => {
  const response = await company.owner.post("/invites", { email: company.member.email });

  expect(describeFailure(response)).toBe("409 already_member");
});

test("another company's owner cannot revoke the invite", async () => {
  const { id } = await sendInvite();
  const other = await createTestCompany(server);

  expect(describeFailure(await other.owner.delete(`/invites/${id}`))).toBe("404 invite_not_found");
});

test("another company's invite ID is refused in a body", async () => {
  const { id, email } = await sendInvite();
  const other = await createTestCompany(server);

  expect(describeFailure(await other.owner.post("/invites", { id, email }))).toBe("409 id_in_use");
});

test("the 201st pending invite is refused, naming the limit", async () => {
  const expiresAt = new Date(Date.now() + 3_600_000);
  const pending = Array.from({ length: 200 }, () => ({
    id: randomUUID(),
    companyId: company.id,
    email: createEmailAddress(),
    expiresAt,
  }));
  await server.database.insert(invites).values(pending);

  const { body } = await company.owner.post("/invites", { email: invitee.email }).expect(409);

  expect(body).toMatchObject({ code: "invite_limit", details: { limit: 200 } });
});
