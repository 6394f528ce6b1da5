import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { buildPlan, createAccountClient } from "../support/accountRequests.js";
import { publishTestFixture } from "../support/catalogue.js";
import { createStockedCompany, fetchInventory, sendWrite } from "../support/inventory.js";
import { useTestServer } from "../support/testServer.js";
import { createSignedInUser } from "../support/users.js";

const server = await useTestServer();
const fixtureId = await publishTestFixture(server, { name: "Wash 1" });

describe("an account's cursor", () => {
  async function syncOnePlan() {
    const user = await createSignedInUser(server);
    const client = createAccountClient(server, user);
    await client.savePlan(buildPlan()).expect(200);
    const { cursor, checkpoint } = (await client.readPage("plans").expect(200)).body;
    return { user, client, readChanges: () => client.readPage("plans", cursor, checkpoint) };
  }

  test("is refused after a restore, although new writes have reached its revision", async () => {
    const { user, client, readChanges } = await syncOnePlan();
    await server.database.execute(sql`delete from plans where user_id = ${user.id}`);
    await server.database.execute(sql`delete from account_operations where user_id = ${user.id}`);
    await server.database.execute(sql`update users set sync_revision = 0 where id = ${user.id}`);
    await client.savePlan(buildPlan()).expect(200);
    expect((await readChanges().expect(409)).body.code).toBe("cursor_ahead");
  });

  test("stays valid after two years without a write", async () => {
    const { user, client, readChanges } = await syncOnePlan();
    await server.database.execute(
      sql`update account_operations set applied_at = now() - interval '2 years' where user_id = ${user.id}`,
    );
    await client.savePlan(buildPlan()).expect(200);
    expect((await readChanges().expect(200)).body.records).toHaveLength(1);
  });
});

test("an inventory cursor starts again after a restore, although new writes have reached its revision", async () => {
  const company = await createStockedCompany(server, fixtureId);
  const lostWrite = company.createCount(1, 7);
  await sendWrite(company.owner, lostWrite);
  const { cursor } = await fetchInventory(company.member);
  await server.database.execute(sql`
    with lost as (delete from inventory_history where operation_id = ${lostWrite.operationId} returning *)
    update companies set inventory_revision = lost.revision - 1 from lost where id = lost.company_id`);
  await sendWrite(company.owner, company.createCount(2, 3));
  expect(await fetchInventory(company.member, cursor)).toMatchObject({
    reset: true,
    items: [{ quantity: 3 }],
  });
});
