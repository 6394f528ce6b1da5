import {
  type CompanyApp,
  createStockedServer,
  launchCompany,
  launchCompanyThenDisconnect,
  relaunchCompany,
} from "../../support/company";
import { FakeDevice } from "../../support/FakeDevice";
import { buildConflict } from "../../support/FakeInventory";
import {
  createCaptivePortalResponse,
  createErrorResponse,
  createJsonResponse,
  dropConnection,
} from "../../support/responses";
import { storeSession } from "../../support/signedInDevice";
import { waitUntil } from "../../support/waitUntil";

const YEAR_MS = 365 * 24 * 3_600_000;

function getWashQuantities(app: CompanyApp) {
  return [app.getRow().quantity, app.getRow("Van").quantity];
}

/** A move is relative, so applying it twice or never would show in the quantities. */
async function launchWithQueuedMove() {
  const app = await launchCompanyThenDisconnect();
  await app.inventoryEdits.moveUnits(app.getRow(), "Van", 3);
  return app;
}

function loseUploadResponses(app: CompanyApp) {
  app.device.handleRequest = async (request) => {
    const response = await app.server.handleRequest(request);
    if (request.method === "PUT") return dropConnection();
    return response;
  };
}

test("a kill at any storage write of a flush loses and repeats nothing", async () => {
  let wasKilled = true;
  let killCount = 0;
  for (; wasKilled; killCount += 1) {
    const app = await launchWithQueuedMove();
    await app.inventoryEdits.stepQuantity(app.getRow("Warehouse", "Spot"), 1);
    await app.inventoryEdits.deleteRow(app.getRow("Warehouse", "Spot"));
    await app.inventoryEdits.moveUnits(app.getRow(), "Van", 1);
    app.serverInventory.getOutcome = ({ type }) => {
      if (type === "set") return { conflict: buildConflict({ type: "overwrote" }) };
      return type === "delete" ? { status: "rejected", code: "location_not_found" } : undefined;
    };
    const { values } = app.device;
    values.killAtWriteCount = values.writeCount + killCount;
    await app.reconnect();
    wasKilled = values.writeCount >= values.killAtWriteCount;

    const relaunched = await relaunchCompany(app);
    expect(getWashQuantities(relaunched)).toEqual([6, 6]);
    await relaunched.reconnect();
    expect(getWashQuantities(relaunched)).toEqual([6, 6]);
    expect(relaunched.serverInventory.writes).toHaveLength(4);
    expect(relaunched.inventory.state.getSnapshot().conflicts).toHaveLength(1);
    expect(relaunched.getQueueState()).toMatchObject({ pendingCount: 0, failed: [{ kind: "inventory" }] });
  }
  expect(killCount).toBeGreaterThan(6);
});

test("a flush on full storage keeps the edit pending until there is room", async () => {
  const app = await launchWithQueuedMove();
  app.device.values.capacityBytes = app.device.values.usedBytes;
  await app.reconnect();
  expect(app.getRow()).toMatchObject({ quantity: 7, pendingSync: true });
  app.device.values.capacityBytes = Infinity;
  await app.requestSync();
  expect(app.getRow()).toMatchObject({ quantity: 7, pendingSync: false });
});

test.each([
  ["a captive portal's page", () => createCaptivePortalResponse()],
  ["a captive portal's 403", () => createCaptivePortalResponse(403)],
  ["a server error", () => createErrorResponse(500, "internal_error")],
])("%s drops neither the queued edit nor the company", async (_, createResponse) => {
  const app = await launchWithQueuedMove();
  app.device.handleRequest = async () => createResponse();
  await app.reconnect();
  expect(app.getQueueState()).toEqual({ pendingCount: 1, failed: [] });
  expect(getWashQuantities(app)).toEqual([7, 5]);
});

test("after a response is lost, reading the committed move does not show it twice", async () => {
  const app = await launchWithQueuedMove();
  loseUploadResponses(app);
  await app.reconnect();
  await app.inventory.pull();
  expect(getWashQuantities(app)).toEqual([7, 5]);
});

test("after a response is lost, the replayed move is applied once", async () => {
  const app = await launchWithQueuedMove();
  loseUploadResponses(app);
  await app.reconnect();
  const relaunched = await relaunchCompany(app, { isConnected: true });
  expect(relaunched.getQueueState().pendingCount).toBe(0);
  expect(relaunched.serverInventory.getQuantity("Van", "Wash")).toBe(5);
});

test("an edit survives a 401 and uploads after the next sign-in", async () => {
  const app = await launchWithQueuedMove();
  app.device.handleRequest = async () => createErrorResponse(401, "unauthorized");
  await app.reconnect();
  await waitUntil(app.session, ({ user }) => user === null);
  const signedOut = await relaunchCompany(app);
  await storeSession(signedOut.device);
  await relaunchCompany(signedOut, { isConnected: true });
  expect(app.serverInventory.getQuantity("Van", "Wash")).toBe(5);
});

test("a device whose clock is a year fast sends the server's time", async () => {
  const device = new FakeDevice();
  device.clockSkewMs = YEAR_MS;
  const app = await relaunchCompany(await launchCompany(createStockedServer(), device));
  await app.inventoryEdits.stepQuantity(app.getRow(), 1);
  await app.reconnect();
  expect(Math.abs(Date.parse(app.serverInventory.writes[0].updatedAt) - Date.now())).toBeLessThan(
    YEAR_MS / 365,
  );
});

test("a response that arrives after signing out stores nothing", async () => {
  const app = await launchCompany();
  app.serverInventory.setRow("Van", "Spot", 1);
  app.device.handleRequest = async (request) => {
    if (!request.url.includes("/inventory")) return createJsonResponse({ ok: true });
    await app.session.signOut();
    return app.server.handleRequest(request);
  };
  await app.inventory.pull();
  expect(app.listKeys("companies/")).toEqual([]);
});
