import {
  COMPANY_ID,
  createStockedServer,
  launchCompany,
  launchCompanyThenDisconnect,
  relaunchCompany,
} from "../../support/company";
import { buildConflict, FakeInventory } from "../../support/FakeInventory";

const listConflicts = (app) => app.inventory.state.getSnapshot().conflicts;

describe("reading", () => {
  test("the inventory reads offline after a restart", async () => {
    const app = await relaunchCompany(await launchCompany());
    expect(app.inventory.state.getSnapshot().status).toBe("ready");
    expect(app.getView().getTotals()).toEqual({ unitCount: 16, rowCount: 3 });
  });

  test("every page of the first download is read", async () => {
    const server = createStockedServer();
    server.companiesById.get(COMPANY_ID).inventory.pageSize = 1;
    expect((await launchCompany(server)).getView().getTotals().rowCount).toBe(3);
  });

  test("after a restart a sync asks only for changes", async () => {
    const app = await relaunchCompany(await launchCompany(), { isConnected: true });
    const urls = app.device.requests.map(({ url }) => url).filter((url) => url.includes("/inventory"));
    expect(new Set(urls.map((url) => new URL(url).search))).toEqual(
      new Set([`?since=${app.serverInventory.revision}`]),
    );
  });

  test("a read with nothing changed writes nothing to storage", async () => {
    const app = await launchCompany();
    const { writeCount } = app.device.values;
    await app.inventory.pull();
    expect(app.device.values.writeCount).toBe(writeCount);
  });

  test("a colleague's deletion removes the row", async () => {
    const app = await launchCompany();
    app.serverInventory.setRow("Warehouse", "Wash", null);
    await app.requestSync();
    expect(app.getRow()).toBeUndefined();
  });

  test("a pending edit stays on top of a colleague's count", async () => {
    const app = await launchCompanyThenDisconnect();
    await app.inventoryEdits.stepQuantity(app.getRow(), 1);
    app.serverInventory.setRow("Warehouse", "Wash", 8);
    app.device.isConnected = true;
    await app.inventory.pull();
    expect(app.getRow()).toMatchObject({ quantity: 11, pendingSync: true });
  });

  test("a restored database replaces the stored rows", async () => {
    const app = await launchCompany();
    app.serverCompany.inventory = new FakeInventory();
    app.serverCompany.inventory.setRow("Warehouse", "Spot", 1);
    await app.requestSync();
    expect((await relaunchCompany(app)).getView().getTotals()).toEqual({ unitCount: 1, rowCount: 1 });
  });

  test("a damaged stored page is downloaded again", async () => {
    const app = await launchCompany();
    app.serverInventory.setRow("Van", "Spot", 1);
    await app.requestSync();
    app.device.values.entries.set(app.listKeys("/log/")[0], "{broken");
    expect((await relaunchCompany(app, { isConnected: true })).getView().getTotals().unitCount).toBe(17);
  });

  test("many changes are compacted without losing a row", async () => {
    const app = await launchCompany();
    for (let quantity = 1; quantity <= 250; quantity += 1) {
      app.serverInventory.setRow("Van", "Spot", quantity);
      await app.inventory.pull();
    }
    expect(app.listKeys("/log/").length).toBeLessThan(100);
    expect((await relaunchCompany(app)).getView().getTotals()).toEqual({ unitCount: 266, rowCount: 4 });
  });
});

describe("conflicts", () => {
  async function launchAfterLostWrite() {
    const app = await launchCompanyThenDisconnect();
    await app.inventoryEdits.updateRow(app.getRow(), { quantity: 5, notes: "" });
    app.serverInventory.setRow("Warehouse", "Wash", 8);
    app.serverInventory.getOutcome = () => ({ status: "lost", conflict: buildConflict() });
    await app.reconnect();
    return app;
  }

  test("a lost write gives way to the later value", async () => {
    expect((await launchAfterLostWrite()).getRow()).toMatchObject({ quantity: 8, pendingSync: false });
  });

  test("a notice survives a restart", async () => {
    expect(listConflicts(await relaunchCompany(await launchAfterLostWrite()))).toMatchObject([
      { winner: { quantity: 8 }, loser: { quantity: 5 } },
    ]);
  });

  test("a dismissed notice does not return", async () => {
    const app = await launchAfterLostWrite();
    await app.inventory.dismissConflicts([listConflicts(app)[0].id]);
    expect(listConflicts(await relaunchCompany(app, { isConnected: true }))).toEqual([]);
  });

  test("a sync tells the user that their uploaded count was overwritten", async () => {
    const app = await launchCompany();
    app.serverInventory.setRow("Warehouse", "Wash", 8);
    app.serverInventory.conflicts = [buildConflict({ type: "overwritten" })];
    await app.requestSync();
    expect(listConflicts(app)).toMatchObject([{ type: "overwritten" }]);
  });
});

describe("a refused move", () => {
  async function launchAfterRefusedMove() {
    const app = await launchCompanyThenDisconnect();
    await app.inventoryEdits.moveUnits(app.getRow(), "Van", 3);
    await app.inventoryEdits.stepQuantity(app.getRow("Warehouse", "Spot"), 1);
    app.serverInventory.getOutcome = ({ type }) =>
      type === "move" ? { status: "rejected", code: "insufficient_quantity" } : undefined;
    await app.reconnect();
    return app;
  }

  test("is shown as failed with the reason", async () => {
    expect((await launchAfterRefusedMove()).getQueueState().failed).toMatchObject([
      {
        description: "Move 3 × Wash from Warehouse to Van",
        reason: "There are not that many units at this location.",
      },
    ]);
  });

  test("no longer shows in either row", async () => {
    const app = await launchAfterRefusedMove();
    expect([app.getRow().quantity, app.getRow("Van").quantity]).toEqual([10, 2]);
  });

  test("does not block the edit after it", async () => {
    expect((await launchAfterRefusedMove()).serverInventory.getQuantity("Warehouse", "Spot")).toBe(5);
  });

  test("is applied as a new operation when retried", async () => {
    const app = await launchAfterRefusedMove();
    app.serverInventory.getOutcome = () => undefined;
    await app.writeQueue.retry(app.getQueueState().failed[0].id);
    await app.requestSync();
    expect(app.serverInventory.getQuantity("Van", "Wash")).toBe(5);
  });
});
