// The app's services against the real server, in the cases that Jest runs against FakeAccountServer.
import { runQuery } from "../dev/stack/database";
import type { TemporaryStack } from "../dev/stack/temporaryStack";
import { buildRow } from "../test/support/planBuilders";
import { type HeadlessApp, signInHeadless } from "./support/headlessApp";
import { revokeSessions } from "./support/revokeSessions";
import { receiveCode } from "./support/signIn";
import { expect, test } from "./support/test";

let phone: HeadlessApp;
let tablet: HeadlessApp;
let planId: string;

async function syncInTurn(...apps: HeadlessApp[]) {
  for (const { device, sync } of apps) {
    device.setConnected(true);
    await sync.requestSync();
    device.setConnected(false);
  }
}

function renamePlan({ plans }: HeadlessApp, name: string) {
  return plans.editPlan(planId, "Rename", (plan) => ({ ...plan, name }));
}

function expectPlansOnBothDevices(expectedNames: string[]) {
  for (const { plans, session } of [phone, tablet]) {
    expect(
      plans
        .listPlans()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(expectedNames);
    expect(session.getUnsentCount()).toBe(0);
  }
}

async function listServerPlanNames({ databaseUrl }: TemporaryStack) {
  const query = "select plan ->> 'name' as name from plans join users on users.id = user_id where email = $1";
  return (await runQuery(databaseUrl, query, [phone.email])).rows.map(({ name }) => name).sort();
}

async function signInAgain(stack: TemporaryStack, { device, session, email }: HeadlessApp) {
  device.setConnected(true);
  await session.signIn(email, await receiveCode(stack, email, () => session.requestCode(email)));
}

test.beforeEach(async ({ stack }) => {
  phone = await signInHeadless(stack, "Technician");
  tablet = await signInHeadless(stack, "Technician", phone.email);
  planId = (await phone.plans.createPlan("Tour")).id;
  await syncInTurn(phone, tablet);
});

test("an edit after a lost response is not a conflict", async () => {
  phone.device.handleRequest = async (request) => {
    const response = await fetch(request);
    if (request.method === "PUT") throw new TypeError("Network request failed");
    return response;
  };
  await renamePlan(phone, "First");
  await syncInTurn(phone);
  phone.device.handleRequest = fetch;
  await renamePlan(phone, "Second");
  await syncInTurn(phone, tablet);
  expectPlansOnBothDevices(["Second"]);
});

test("an edit survives another device's later deletion", async () => {
  await renamePlan(phone, "Edited");
  await tablet.plans.deletePlan(planId);
  await syncInTurn(phone, tablet);
  expectPlansOnBothDevices(["Edited"]);
});

test("the largest plan that the editors allow reaches the other device", async () => {
  const texts = { fixtureName: "灯".repeat(200), position: "桁".repeat(40) };
  const rows = Array.from({ length: 1000 }, () => buildRow({ ...texts, id: phone.device.createId() }));
  await phone.plans.editPlan(planId, "Add rows", (plan) => ({ ...plan, rows }));
  await syncInTurn(phone, tablet);
  expect(tablet.plans.getPlan(planId)?.rows).toEqual(rows);
});

test("a backup from before the account's writes gets its plans back", async ({ stack }) => {
  await runQuery(
    stack.databaseUrl,
    `with restored as (update users set sync_revision = 0 where email = $1 returning id),
       lost_plans as (delete from plans using restored where user_id = restored.id)
     delete from account_operations using restored where user_id = restored.id`,
    [phone.email],
  );
  await phone.plans.createPlan("Gala");
  await syncInTurn(phone, tablet);
  expectPlansOnBothDevices(["Gala", "Tour"]);
  expect(await listServerPlanNames(stack)).toEqual(["Gala", "Tour"]);
});

test("a backup from before the account gets its plans back after a new sign-in", async ({ stack }) => {
  await revokeSessions(stack, phone.email);
  await runQuery(stack.databaseUrl, "delete from users where email = $1", [phone.email]);
  await syncInTurn(phone);
  await expect.poll(() => phone.plans.listPlans()).toEqual([]);
  await signInAgain(stack, phone);
  await syncInTurn(phone);
  expect(await listServerPlanNames(stack)).toEqual(["Tour"]);
});

test("an account deleted on one device is erased from the other", async () => {
  phone.device.setConnected(true);
  await phone.session.deleteAccount();
  await syncInTurn(tablet);
  await expect.poll(() => JSON.stringify([...tablet.device.values.entries])).not.toContain("Tour");
});
