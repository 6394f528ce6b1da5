import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import type { PlanRecord } from "../../src/accountSync/planSchemas.js";
import { PLAN_PAGE_SIZE } from "../../src/accountSync/PlanService.js";
import { buildPlan, createAccountClient } from "../support/accountRequests.js";
import { useTestServer } from "../support/testServer.js";
import { createSignedInUser } from "../support/users.js";

const server = await useTestServer();
const plan = buildPlan({ name: "Tour" });
let client: ReturnType<typeof createAccountClient>;

beforeEach(async () => {
  client = createAccountClient(server, await createSignedInUser(server));
  await client.savePlan(plan).expect(200, { revision: 1 });
});

async function listRecords(since = 0): Promise<PlanRecord[]> {
  return (await client.readPage("plans", since).expect(200)).body.records;
}

async function listNames() {
  return (await listRecords()).map((record) => record.plan?.name);
}

test("a saved plan is returned unchanged", async () => {
  expect(await listRecords()).toEqual([{ id: plan.id, revision: 1, plan, isConflictCopy: false }]);
});

test("a read from the latest cursor is empty", async () => {
  const { body } = await client.readPage("plans", 1).expect(200);
  expect(body).toEqual({ records: [], cursor: 1, checkpoint: expect.any(String), hasMore: false });
});

test("an edit of the current revision replaces the plan", async () => {
  await client.savePlan({ ...plan, name: "Edited" }, 1).expect(200, { revision: 2 });
  expect(await listNames()).toEqual(["Edited"]);
});

test("an edit of an outdated revision keeps the other version as a separate plan", async () => {
  const phonePlan = buildPlan({ id: plan.id, name: "Tour" }, 2);
  const tabletPlan = buildPlan({ id: plan.id, name: "Tour" }, 3);
  await client.savePlan(phonePlan, 1).expect(200);
  await client.savePlan(tabletPlan, 1).expect(200);
  expect(await listRecords()).toMatchObject([
    { isConflictCopy: true, plan: { name: "Tour (other version)", rows: phonePlan.rows } },
    { isConflictCopy: false, plan: tabletPlan },
  ]);
});

test("two simultaneous edits of one revision both survive", async () => {
  await Promise.all(
    [2, 3].map((rowCount) => client.savePlan(buildPlan({ id: plan.id }, rowCount), 1).expect(200)),
  );
  expect(new Set((await listRecords()).map((record) => record.plan?.rows.length))).toEqual(new Set([2, 3]));
});

test("the same edit made on two devices leaves one plan", async () => {
  await client.savePlan({ ...plan, name: "Edited" }, 1).expect(200);
  await client.savePlan({ ...plan, name: "Edited", updatedAt: "2027-02-01T00:00:00.000Z" }, 1).expect(200);
  expect(await listNames()).toEqual(["Edited"]);
});

test("a conflict copy's name is cut to the limit between characters", async () => {
  await client.savePlan({ ...plan, name: `a${"💡".repeat(39)}` }, 1).expect(200);
  await client.savePlan({ ...plan, name: "Edited" }, 1).expect(200);
  expect(await listNames()).toEqual([`a${"💡".repeat(31)} (other version)`, "Edited"]);
});

test("a replay returns the first result and does not undo a later edit", async () => {
  const operationId = randomUUID();
  await client.savePlan({ ...plan, name: "First" }, 1, operationId).expect(200, { revision: 2 });
  await client.savePlan({ ...plan, name: "Second" }, 2).expect(200);
  await client.savePlan({ ...plan, name: "First" }, 1, operationId).expect(200, { revision: 2 });
  expect(await listNames()).toEqual(["Second"]);
});

test("a deleted plan reaches other devices as a tombstone", async () => {
  await client.deletePlan(plan.id, 1).expect(200);
  expect(await listRecords(1)).toMatchObject([{ id: plan.id, plan: null }]);
});

test("a repeated deletion changes nothing", async () => {
  const { body: tombstone } = await client.deletePlan(plan.id, 1);
  await client.deletePlan(plan.id, 1).expect(200, tombstone);
});

test("a deletion does not remove an edit that the device had not seen", async () => {
  await client.savePlan({ ...plan, name: "Edited" }, 1).expect(200);
  const { body } = await client.deletePlan(plan.id, 1).expect(200);
  expect(body.plan.name).toBe("Edited");
});

test("an edit restores a plan that another device deleted", async () => {
  await client.deletePlan(plan.id, 1).expect(200);
  await client.savePlan({ ...plan, name: "Edited" }, 1).expect(200);
  expect(await listNames()).toEqual(["Edited"]);
});

test("pages together hold every plan once", async () => {
  await Promise.all(Array.from({ length: PLAN_PAGE_SIZE }, () => client.savePlan(buildPlan()).expect(200)));
  const { body: firstPage } = await client.readPage("plans");
  const { body: secondPage } = await client.readPage("plans", firstPage.cursor);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  const ids = [...firstPage.records, ...secondPage.records].map(({ id }) => id);
  expect(new Set(ids).size).toBe(PLAN_PAGE_SIZE + 1);
});

test("another user's plan with the same ID is a separate plan", async () => {
  const otherClient = createAccountClient(server, await createSignedInUser(server));
  await otherClient.savePlan({ ...plan, name: "Other" }).expect(200);
  await otherClient.deletePlan(plan.id, 1).expect(200);
  expect(await listNames()).toEqual(["Tour"]);
});

test.each(["\u0000", "\ud83d"])("a plan whose name holds %j is stored unchanged", async (name) => {
  await client.savePlan({ ...plan, name }, 1).expect(200);
  expect(await listNames()).toEqual([name]);
});

test("a plan of 1,000 rows is accepted", async () => {
  await client.savePlan(buildPlan({}, 1000)).expect(200);
});

test("a plan of 1,001 rows is refused with the limit", async () => {
  const { body } = await client.savePlan(buildPlan({}, 1001)).expect(400);
  expect(body.message).toContain("at most 1000 rows");
});

test("a cursor from before a database restore is refused", async () => {
  const { body } = await client.readPage("plans", 2).expect(409);
  expect(body.code).toBe("cursor_ahead");
});
