import { AccountDevice, MEMBER_EMAIL, OWNER_EMAIL } from "../../support/AccountDevice";
import { FakeAccountServer } from "../../support/FakeAccountServer";

/** A phone with one synced and one unsent plan and favourite. It is offline. */
async function prepareScenario() {
  const server = new FakeAccountServer();
  const phone = await AccountDevice.launch(server, OWNER_EMAIL);
  const planId = await phone.createPlan("Synced");
  await phone.addFavourite("Synced");
  await phone.sync();
  phone.device.setConnected(false);
  await phone.createPlan("Unsent");
  await phone.addFavourite("Unsent");
  return { server, phone, planId, account: server.getAccount(OWNER_EMAIL) };
}

/** Runs `scenario` with a kill at each storage write in turn, until one run is not killed. */
async function killAtEachWrite(scenario: (writeCount: number) => Promise<boolean>) {
  let writeCount = 0;
  while (await scenario(writeCount)) writeCount++;
  expect(writeCount).toBeGreaterThan(2);
}

/** Runs `operation`, kills the app after `writeCount` writes, and launches it offline. */
async function interrupt(app: AccountDevice, writeCount: number, operation: () => Promise<unknown>) {
  app.killAfterWrites(writeCount);
  await operation().catch(() => undefined);
  const { wasKilled } = app;
  app.device.setConnected(false);
  await app.restart();
  return wasKilled;
}

function expectEverywhere(
  holders: Pick<AccountDevice, "listPlanNames" | "listFavouriteIds">[],
  plans: string[],
  favourites = plans,
) {
  for (const holder of holders)
    expect([holder.listPlanNames(), holder.listFavouriteIds()]).toEqual([plans, favourites]);
}

test("a sync killed at any write loses and duplicates nothing", () =>
  killAtEachWrite(async (writeCount) => {
    const { server, phone, planId, account } = await prepareScenario();
    const tablet = await AccountDevice.launch(server, OWNER_EMAIL);
    await tablet.renamePlan(planId, "Edited");
    await tablet.addFavourite("Added");
    await tablet.services.favourites.removeFavourite("Synced");
    await tablet.sync();

    const wasKilled = await interrupt(phone, writeCount, () => phone.sync());
    await tablet.renamePlan(planId, "Edited again");
    for (const app of [tablet, phone, tablet]) await app.sync();

    expectEverywhere([phone, tablet, account], ["Edited again", "Unsent"], ["Added", "Unsent"]);
    expect(phone.services.sync.pendingCount.getSnapshot()).toBe(0);
    return wasKilled;
  }));

test("a conflict killed at any write keeps exactly two versions", () =>
  killAtEachWrite(async (writeCount) => {
    const { server, phone, planId } = await prepareScenario();
    const tablet = await AccountDevice.launch(server, OWNER_EMAIL);
    await tablet.renamePlan(planId, "Tablet");
    await tablet.sync();
    await phone.renamePlan(planId, "Phone");

    const wasKilled = await interrupt(phone, writeCount, () => phone.sync());
    await phone.sync();

    expect(phone.listPlanNames()).toEqual(["Phone", "Tablet (other version)", "Unsent"]);
    return wasKilled;
  }));

test("a sign-out killed at any write either keeps everything or leaves nothing", () =>
  killAtEachWrite(async (writeCount) => {
    const { phone } = await prepareScenario();
    const wasKilled = await interrupt(phone, writeCount, () => phone.services.session.signOut());
    expectEverywhere([phone], phone.user ? ["Synced", "Unsent"] : []);
    return wasKilled;
  }));

test("a sign-out killed at any write deletes nothing from the account", () =>
  killAtEachWrite(async (writeCount) => {
    const { phone, account } = await prepareScenario();
    await phone.sync();
    const wasKilled = await interrupt(phone, writeCount, () => phone.services.session.signOut());
    await phone.sync();
    if (!phone.user) await phone.signIn(OWNER_EMAIL);
    expectEverywhere([phone, account], ["Synced", "Unsent"]);
    return wasKilled;
  }));

test("a refused token killed at any write gives the data back to its owner alone", () =>
  killAtEachWrite(async (writeCount) => {
    const { server, phone, account } = await prepareScenario();
    server.accountsByToken.clear();
    const wasKilled = await interrupt(phone, writeCount, () => phone.sync());
    await phone.sync();

    await phone.signIn(MEMBER_EMAIL);
    expectEverywhere([phone, server.getAccount(MEMBER_EMAIL)], []);
    await phone.services.session.signOut();
    await phone.signIn(OWNER_EMAIL);
    expectEverywhere([phone, account], ["Synced", "Unsent"]);
    return wasKilled;
  }));

test("signing in again, killed at any write, loses nothing", () =>
  killAtEachWrite(async (writeCount) => {
    const { server, phone, account } = await prepareScenario();
    server.accountsByToken.clear();
    await phone.sync();

    const wasKilled = await interrupt(phone, writeCount, () => phone.signIn(OWNER_EMAIL));
    await phone.sync();
    if (!phone.user) await phone.signIn(OWNER_EMAIL);

    expectEverywhere([phone, account], ["Synced", "Unsent"]);
    return wasKilled;
  }));
