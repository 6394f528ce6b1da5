import { AccountDevice, flushPromises, MEMBER_EMAIL, OWNER_EMAIL } from "../../support/AccountDevice";
import { FakeAccountServer } from "../../support/FakeAccountServer";
import { createCaptivePortalResponse, createErrorResponse } from "../../support/responses";

const TICKET = { subject: "Missing manual", message: "Please add the manual." };
let server: FakeAccountServer;
let app: AccountDevice;

beforeEach(async () => {
  server = new FakeAccountServer();
  app = await AccountDevice.launch(server, OWNER_EMAIL);
});

async function makeOfflineChanges() {
  app.device.setConnected(false);
  await app.createPlan("Tour");
  await app.addFavourite("Spot");
  await app.services.supportTickets.enqueue(TICKET);
}

function getStoredText() {
  return JSON.stringify([...app.device.values.entries]);
}

test("the token is kept only in the secret storage", () => {
  const [token] = server.accountsByToken.keys();
  expect([...app.device.secretsByKey.values()].join()).toContain(token);
  expect(getStoredText()).not.toContain(token);
});

test("the user is known after an offline restart", async () => {
  app.device.setConnected(false);
  await app.restart();
  expect(app.user?.email).toBe(OWNER_EMAIL);
});

test.each([
  ["a captive portal's page", () => createCaptivePortalResponse()],
  ["a captive portal's 401", () => createCaptivePortalResponse(401)],
  ["a 403", () => createErrorResponse(403, "not_a_member")],
  ["a 503", () => createErrorResponse(503, "database_unavailable")],
])("%s does not sign the user out", async (_name, createResponse) => {
  app.device.handleRequest = async () => createResponse();
  await app.sync();
  expect(app.user?.email).toBe(OWNER_EMAIL);
});

test("a token that outlived a reinstall is removed", async () => {
  app.device.values.entries.clear();
  await app.restart();
  expect([app.user, app.device.secretsByKey.size]).toEqual([null, 0]);
});

test("a display name changed on another device arrives with the next sync", async () => {
  const tablet = await AccountDevice.launch(server, OWNER_EMAIL);
  await tablet.services.session.setDisplayName("Chief LX");
  await app.sync();
  expect(app.user?.displayName).toBe("Chief LX");
});

describe("a refused token", () => {
  beforeEach(async () => {
    await makeOfflineChanges();
    server.accountsByToken.clear();
    await app.sync();
  });

  test("is cleared", () => {
    expect([app.user, app.device.secretsByKey.size]).toEqual([null, 0]);
  });

  test("hides the account's plans and favourites", () => {
    expect([app.listPlanNames(), app.listFavouriteIds()]).toEqual([[], []]);
  });

  test("keeps unsent changes for the same person", async () => {
    await app.restart();
    await app.signIn(OWNER_EMAIL);
    const account = server.getAccount(OWNER_EMAIL);
    expect([account.listPlanNames(), account.listFavouriteIds(), account.ticketsById.size]).toEqual([
      ["Tour"],
      ["Spot"],
      1,
    ]);
  });

  test("never lets a different person upload them", async () => {
    await app.signIn(MEMBER_EMAIL);
    const account = server.getAccount(MEMBER_EMAIL);
    expect([account.revision, account.ticketsById.size]).toEqual([0, 0]);
  });
});

test("while full storage keeps a refused account's plans visible, nobody else can sign in", async () => {
  await makeOfflineChanges();
  app.device.values.capacityBytes = app.device.values.usedBytes;
  server.accountsByToken.clear();
  await app.sync();
  await expect(app.signIn(MEMBER_EMAIL)).rejects.toMatchObject({ kind: "write_failed" });
});

describe("signing out", () => {
  test("counts the changes that would be lost", async () => {
    await makeOfflineChanges();
    expect(app.services.session.getUnsentCount()).toBe(3);
  });

  test("leaves nothing of the account on the device", async () => {
    const userId = app.user!.id;
    await makeOfflineChanges();
    await app.services.session.signOut();
    expect(getStoredText()).not.toMatch(new RegExp(`${userId}|${OWNER_EMAIL}|Tour|Spot|${TICKET.subject}`));
    expect(app.device.secretsByKey.size).toBe(0);
  });

  test("revokes the token", async () => {
    await app.services.session.signOut();
    await flushPromises();
    expect(server.accountsByToken.size).toBe(0);
  });

  test("during a download leaves none of the downloaded plans", async () => {
    const tablet = await AccountDevice.launch(server, OWNER_EMAIL);
    await tablet.createPlan("Tour");
    await tablet.sync();
    let signingOut;
    server.interceptors.set("GET /account/plans", async (handle) => {
      const response = await handle();
      signingOut = app.services.session.signOut();
      await flushPromises();
      return response;
    });
    await app.sync();
    await signingOut;
    expect(app.listPlanNames()).toEqual([]);
  });
});

test("deleting the account erases its data from the device", async () => {
  await app.createPlan("Tour");
  await app.services.session.deleteAccount();
  expect([app.user, app.listPlanNames()]).toEqual([null, []]);
});

test("a refused account deletion changes nothing", async () => {
  await app.createPlan("Tour");
  server.interceptors.set("DELETE /account", async () => createErrorResponse(409, "sole_owner"));
  await expect(app.services.session.deleteAccount()).rejects.toMatchObject({
    response: { code: "sole_owner" },
  });
  expect([app.user?.email, app.listPlanNames()]).toEqual([OWNER_EMAIL, ["Tour"]]);
});

test("a support ticket whose response is lost is stored once", async () => {
  server.loseNextResponse("POST /support");
  await app.services.supportTickets.enqueue(TICKET);
  await app.sync();
  await app.sync();
  expect([...server.getAccount(OWNER_EMAIL).ticketsById.values()]).toMatchObject([TICKET]);
  expect(app.services.sync.pendingCount.getSnapshot()).toBe(0);
});

test("signing out deletes the copies of exported files", async () => {
  await app.device.sharing.shareFile({ format: "csv", baseName: "Inventory", text: "" });
  await app.services.session.signOut();
  expect(app.device.sharedFiles).toEqual([]);
});
