import { getPlanTicks } from "../../../src/app/live/LiveProgressService";
import { listPlanUnits } from "../../../src/domain/dmx/planUnits";
import { AccountDevice, flushPromises, MEMBER_EMAIL, OWNER_EMAIL } from "../../support/AccountDevice";
import { FakeAccountServer } from "../../support/FakeAccountServer";
import { buildRow } from "../../support/planBuilders";

let server: FakeAccountServer;
let app: AccountDevice;
let planId: string;

beforeEach(async () => {
  server = new FakeAccountServer();
  app = await AccountDevice.launch(server, OWNER_EMAIL);
  planId = await app.createPlan("Tour");
  await app.sync();
});

async function refuseToken() {
  server.accountsByToken.clear();
  await app.sync();
}

/** The app launches offline, so that no sync repairs `key` before the test acts. */
async function restartOfflineWith(key: string, text: string) {
  app.device.values.entries.set(key, text);
  app.device.setConnected(false);
  await app.restart();
}

function listUnreadableTexts() {
  return app.services.documents.unreadableDocuments.getSnapshot().map(({ text }) => text);
}

describe("a deleted account", () => {
  function expectNothingStored() {
    expect(JSON.stringify([...app.device.values.entries])).not.toMatch(/Tour|owner@example.com/);
    expect([app.user, app.device.secretsByKey.size]).toEqual([null, 0]);
  }

  test("is erased from its other devices", async () => {
    const tablet = await AccountDevice.launch(server, OWNER_EMAIL);
    await tablet.services.session.deleteAccount();
    await app.sync();
    expectNothingStored();
  });

  test("is erased by a second attempt when the first response is lost", async () => {
    server.loseNextResponse("DELETE /account");
    await expect(app.services.session.deleteAccount()).rejects.toMatchObject({ kind: "unreachable" });
    await app.services.session.deleteAccount();
    expectNothingStored();
  });
});

describe.each([
  ["a damaged plan", () => "plans/draft", "{ Draft"],
  ["a plan from a newer app", () => "plans/draft", '{"schemaVersion":99,"data":{}}'],
  ["a damaged favourite", () => "favourites/spot", "{ Spot"],
  ["a damaged queued write", () => `queue/${app.user!.id}/write`, "{ Count"],
])("after a refused token, %s", (_name, getKey, text) => {
  beforeEach(async () => {
    await restartOfflineWith(getKey(), text);
    await refuseToken();
  });

  test("is not offered to the next person", async () => {
    expect(listUnreadableTexts()).toEqual([]);
    await app.restart();
    expect(listUnreadableTexts()).toEqual([]);
  });

  test("is reported to its owner again, after another person has signed in and out", async () => {
    await app.signIn(MEMBER_EMAIL);
    await app.services.session.signOut();
    await app.signIn(OWNER_EMAIL);
    expect(listUnreadableTexts()).toEqual([text]);
  });
});

test("dismissing a damaged plan while signed out does not delete it from the account", async () => {
  app.device.secretsByKey.clear();
  await restartOfflineWith(`plans/${planId}`, "{");
  await app.services.documents.archiveDamagedDocuments();
  app.device.setConnected(true);
  await app.signIn(OWNER_EMAIL);
  expect([app.listPlanNames(), server.getAccount(OWNER_EMAIL).listPlanNames()]).toEqual([["Tour"], ["Tour"]]);
});

test("a plan damaged while it was hidden is downloaded again and then left alone", async () => {
  const key = `accountSync/${app.user!.id}/suspendedPlans/${planId}`;
  await refuseToken();
  await restartOfflineWith(key, "{");
  app.device.setConnected(true);
  await app.signIn(OWNER_EMAIL);
  const { revision } = server.getAccount(OWNER_EMAIL);
  await app.sync();
  expect([app.listPlanNames(), server.getAccount(OWNER_EMAIL).revision]).toEqual([["Tour"], revision]);
});

describe("a plan's Live ticks", () => {
  beforeEach(async () => {
    const rows = [buildRow()];
    await app.services.plans.editPlan(planId, "Add row", (plan) => ({ ...plan, rows }));
    await app.services.live.setUnitTicked(planId, listPlanUnits(rows)[0]!, true);
  });

  async function countTicks() {
    await flushPromises();
    await app.services.live.load();
    return Object.keys(getPlanTicks(app.services.live.progress.getSnapshot(), planId)).length;
  }

  test("survive a refused token", async () => {
    await refuseToken();
    await app.restart();
    await app.signIn(OWNER_EMAIL);
    expect(await countTicks()).toBe(1);
  });

  test("are erased by signing out", async () => {
    await app.services.session.signOut();
    expect(await countTicks()).toBe(0);
  });
});
