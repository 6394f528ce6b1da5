import { AccountDevice, OWNER_EMAIL } from "../../support/AccountDevice";
import { FakeAccountServer } from "../../support/FakeAccountServer";
import { createErrorResponse } from "../../support/responses";
import { waitUntil } from "../../support/waitUntil";

let server: FakeAccountServer;
let phone: AccountDevice;
let tablet: AccountDevice;
let planId: string;

async function syncInTurn(...apps: AccountDevice[]) {
  for (const app of apps) await app.sync();
}

function goOffline() {
  for (const { device } of [phone, tablet]) device.setConnected(false);
}

function expectOnBothDevices(expected: { plans?: string[]; favourites?: string[] }) {
  for (const app of [phone, tablet]) {
    expect({ plans: app.listPlanNames(), favourites: app.listFavouriteIds() }).toMatchObject(expected);
    expect(app.services.sync.pendingCount.getSnapshot()).toBe(0);
  }
}

beforeEach(async () => {
  server = new FakeAccountServer();
  phone = await AccountDevice.launch(server, OWNER_EMAIL);
  planId = await phone.createPlan("Tour");
  await phone.addFavourite("Spot");
  await phone.sync();
  tablet = await AccountDevice.launch(server, OWNER_EMAIL);
});

test("what was made before signing in joins the account", async () => {
  tablet = await AccountDevice.launch(server);
  await tablet.createPlan("Gala");
  for (const fixtureId of ["Beam", "Spot", "Wash"]) await tablet.addFavourite(fixtureId);
  await tablet.signIn(OWNER_EMAIL);
  await phone.sync();
  expectOnBothDevices({ plans: ["Gala", "Tour"], favourites: ["Beam", "Spot", "Wash"] });
});

test("without an account no plan or favourite leaves the device", async () => {
  const app = await AccountDevice.launch(server);
  await app.createPlan("Gala");
  await app.addFavourite("Wash");
  await app.sync();
  expect(app.device.requests.filter(({ method }) => method !== "GET")).toEqual([]);
});

test("an edit uploads by itself", async () => {
  await phone.renamePlan(planId, "Tour 2");
  await waitUntil(phone.services.sync.pendingCount, (count) => count === 0);
  expect(server.getAccount(OWNER_EMAIL).listPlanNames()).toEqual(["Tour 2"]);
});

test("offline changes count as pending after a restart", async () => {
  goOffline();
  await phone.renamePlan(planId, "Tour 2");
  await phone.services.favourites.removeFavourite("Spot");
  await phone.restart();
  expect(phone.services.sync.pendingCount.getSnapshot()).toBe(2);
});

test("a sync with nothing changed writes nothing to the account", async () => {
  const { revision } = server.getAccount(OWNER_EMAIL);
  await syncInTurn(phone, tablet, phone);
  expect(server.getAccount(OWNER_EMAIL).revision).toBe(revision);
});

test("deletions reach the other device", async () => {
  await phone.services.plans.deletePlan(planId);
  await phone.services.favourites.removeFavourite("Spot");
  await syncInTurn(phone, tablet);
  expectOnBothDevices({ plans: [], favourites: [] });
});

describe("a plan edited on two offline devices", () => {
  beforeEach(async () => {
    goOffline();
    await phone.renamePlan(planId, "Phone");
    await tablet.renamePlan(planId, "Tablet");
    await syncInTurn(phone, tablet, phone);
  });

  test("keeps both versions", () => {
    expectOnBothDevices({ plans: ["Phone (other version)", "Tablet"] });
  });

  test("is announced on both devices", () => {
    for (const { services } of [phone, tablet]) {
      expect(services.accountSync.latestConflictCopy.getSnapshot()).toEqual({
        name: "Phone (other version)",
      });
    }
  });
});

test.each(["edit", "deletion"])(
  "an edit survives another device's deletion when the %s syncs first",
  async (first) => {
    goOffline();
    await phone.renamePlan(planId, "Edited");
    await tablet.services.plans.deletePlan(planId);
    await syncInTurn(...(first === "edit" ? [phone, tablet] : [tablet, phone, tablet]));
    expectOnBothDevices({ plans: ["Edited"] });
  },
);

test("an edit made while a newer version downloads is not overwritten", async () => {
  await tablet.renamePlan(planId, "Tablet");
  await tablet.sync();
  server.interceptors.set("GET /account/plans", async (handle) => {
    server.interceptors.clear();
    await phone.renamePlan(planId, "Phone");
    return handle();
  });
  await syncInTurn(phone, phone, tablet);
  expectOnBothDevices({ plans: ["Phone", "Tablet (other version)"] });
});

describe("after a lost response", () => {
  test("a further edit of the plan is not a conflict", async () => {
    server.loseNextResponse("PUT /account/plans");
    await phone.renamePlan(planId, "First");
    await phone.sync();
    await phone.renamePlan(planId, "Second");
    await syncInTurn(phone, tablet);
    expectOnBothDevices({ plans: ["Second"] });
  });

  test("the replay does not undo another device's later edit", async () => {
    server.loseNextResponse("PUT /account/plans");
    await phone.renamePlan(planId, "First");
    await syncInTurn(phone, tablet);
    await tablet.renamePlan(planId, "Second");
    await syncInTurn(tablet, phone);
    expectOnBothDevices({ plans: ["Second"] });
  });

  test("a new plan that is then deleted does not return", async () => {
    server.loseNextResponse("PUT /account/plans");
    const draftId = await phone.createPlan("Draft");
    await phone.sync();
    await phone.services.plans.deletePlan(draftId);
    await syncInTurn(phone, tablet);
    expectOnBothDevices({ plans: ["Tour"] });
  });

  test("a favourite that another device then removes does not return", async () => {
    server.loseNextResponse("PATCH /account/favourites");
    await phone.addFavourite("Wash");
    await syncInTurn(phone, tablet);
    await tablet.services.favourites.removeFavourite("Wash");
    await syncInTurn(tablet, phone);
    expectOnBothDevices({ favourites: ["Spot"] });
  });
});

test("a plan that the server refuses stays pending and does not block downloads", async () => {
  await tablet.createPlan("Gala");
  await tablet.sync();
  server.interceptors.set("PUT /account/plans", async () => createErrorResponse(400, "validation_failed"));
  await phone.renamePlan(planId, "Refused");
  await phone.sync();
  expect(phone.listPlanNames()).toEqual(["Gala", "Refused"]);
  expect(phone.services.sync.pendingCount.getSnapshot()).toBe(1);
});

test("damaged plans and favourites are downloaded again and not deleted from the account", async () => {
  phone.device.values.entries.set(`plans/${planId}`, "{").set("favourites/Spot", "{");
  await phone.restart();
  await syncInTurn(phone, tablet);
  expectOnBothDevices({ plans: ["Tour"], favourites: ["Spot"] });
});

test("a plan stored by a newer app is neither overwritten nor deleted from the account", async () => {
  const newerText = JSON.stringify({ schemaVersion: 99, data: {} });
  phone.device.values.entries.set(`plans/${planId}`, newerText);
  await phone.restart();
  await phone.sync();
  expect(phone.device.values.entries.get(`plans/${planId}`)).toBe(newerText);
  expect(server.getAccount(OWNER_EMAIL).listPlanNames()).toEqual(["Tour"]);
});

test("damaged bookkeeping loses and duplicates nothing", async () => {
  const { entries } = phone.device.values;
  for (const key of entries.keys()) if (key.startsWith("accountSync/")) entries.set(key, "{");
  await phone.restart();
  await syncInTurn(phone, tablet);
  expectOnBothDevices({ plans: ["Tour"], favourites: ["Spot"] });
});

describe("a server restored from an older backup", () => {
  beforeEach(() => {
    goOffline();
    server.getAccount(OWNER_EMAIL).restoreEmptyBackup();
  });

  test("gets the device's plans again", async () => {
    await tablet.sync();
    expect(server.getAccount(OWNER_EMAIL).listPlanNames()).toEqual(["Tour"]);
  });

  test("gets them although offline edits bring its revision up to the device's cursor", async () => {
    for (const name of ["Gala", "Panto"]) await phone.createPlan(name);
    await syncInTurn(phone, tablet);
    const account = server.getAccount(OWNER_EMAIL);
    expect([account.listPlanNames(), account.listFavouriteIds()]).toEqual([
      ["Gala", "Panto", "Tour"],
      ["Spot"],
    ]);
    expectOnBothDevices({ plans: ["Gala", "Panto", "Tour"], favourites: ["Spot"] });
  });
});
