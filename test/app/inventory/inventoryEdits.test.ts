import {
  createStockedServer,
  COMPANY_ID,
  launchCompanyThenDisconnect,
  relaunchCompany,
} from "../../support/company";
import { buildInventoryFixture } from "../../support/FakeInventory";

const WASH = buildInventoryFixture("Wash");

function tapRepeatedly(app, step, tapCount) {
  const row = app.getRow();
  return Promise.all(Array.from({ length: tapCount }, () => app.inventoryEdits.stepQuantity(row, step)));
}

describe("counting", () => {
  test("an offline edit shows as pending", async () => {
    const app = await launchCompanyThenDisconnect();
    await app.inventoryEdits.updateRow(app.getRow(), { quantity: 5, notes: "" });
    expect(app.getRow()).toMatchObject({ quantity: 5, pendingSync: true });
  });

  test("a pending edit survives a restart", async () => {
    const app = await launchCompanyThenDisconnect();
    await tapRepeatedly(app, 1, 1);
    expect((await relaunchCompany(app)).getRow()).toMatchObject({ quantity: 11, pendingSync: true });
  });

  test("reconnecting uploads an edit and clears its pending mark", async () => {
    const app = await launchCompanyThenDisconnect();
    await tapRepeatedly(app, 1, 1);
    await app.reconnect();
    expect(app.getRow()).toMatchObject({ quantity: 11, pendingSync: false });
  });

  test("simultaneous taps are all counted", async () => {
    const app = await launchCompanyThenDisconnect();
    await tapRepeatedly(app, 1, 50);
    expect(app.getRow().quantity).toBe(60);
  });

  test("taps made while uploads are in flight are all counted", async () => {
    const app = await launchCompanyThenDisconnect();
    await app.reconnect();
    for (let round = 0; round < 10; round += 1) {
      await Promise.all([app.writeQueue.flush(), app.inventory.pull(), tapRepeatedly(app, 1, 3)]);
    }
    await app.requestSync();
    expect(app.serverInventory.getQuantity("Warehouse", "Wash")).toBe(40);
  });

  test("a run of taps uploads as one write, based on the value before the first", async () => {
    const app = await launchCompanyThenDisconnect();
    const { operationId } = app.getRow();
    await tapRepeatedly(app, 1, 5);
    await app.reconnect();
    expect(app.serverInventory.writes).toMatchObject([{ quantity: 15, base: { operationId, quantity: 10 } }]);
  });

  test("stepping down stops at zero", async () => {
    const app = await launchCompanyThenDisconnect();
    await tapRepeatedly(app, -1, 12);
    expect(app.getRow().quantity).toBe(0);
  });

  test("an edit on full storage is rejected and not shown", async () => {
    const app = await launchCompanyThenDisconnect();
    app.device.values.capacityBytes = app.device.values.usedBytes;
    await expect(tapRepeatedly(app, 1, 1)).rejects.toMatchObject({ kind: "write_failed" });
    expect(app.getRow()).toMatchObject({ quantity: 10, pendingSync: false });
  });
});

describe("adding and editing", () => {
  test("adding a fixture to a location that has it increases that row", async () => {
    const app = await launchCompanyThenDisconnect();
    await app.inventoryEdits.addUnits(WASH, "Warehouse", { quantity: 3, notes: "New" });
    expect(app.getRow()).toMatchObject({ quantity: 13, notes: "New" });
  });

  test("a total above 9,999 is refused", async () => {
    const app = await launchCompanyThenDisconnect();
    const addition = app.inventoryEdits.addUnits(WASH, "Warehouse", { quantity: 9990, notes: "" });
    await expect(addition).rejects.toMatchObject({ code: "quantity_limit" });
  });

  test("saving only the notes keeps a count that arrived while the editor was open", async () => {
    const app = await launchCompanyThenDisconnect();
    const seenRow = app.getRow();
    app.serverInventory.setRow("Warehouse", "Wash", 8);
    await app.reconnect();
    await app.inventoryEdits.updateRow(seenRow, { quantity: 10, notes: "Serviced" });
    expect(app.getRow()).toMatchObject({ quantity: 8, notes: "Serviced" });
  });

  test("a count saved over one that arrived while the editor was open is based on the value seen", async () => {
    const app = await launchCompanyThenDisconnect();
    const seenRow = app.getRow();
    app.serverInventory.setRow("Warehouse", "Wash", 8);
    await app.reconnect();
    await app.inventoryEdits.updateRow(seenRow, { quantity: 5, notes: "" });
    await app.requestSync();
    expect(app.serverInventory.writes).toMatchObject([{ quantity: 5, base: { quantity: 10 } }]);
  });

  test("saving an unchanged row queues nothing", async () => {
    const app = await launchCompanyThenDisconnect();
    await app.inventoryEdits.updateRow(app.getRow(), { quantity: 10, notes: "" });
    expect(app.getQueueState().pendingCount).toBe(0);
  });
});

describe("uploading", () => {
  test("a move is one write that names both rows as the user saw them", async () => {
    const app = await launchCompanyThenDisconnect();
    await app.inventoryEdits.moveUnits(app.getRow(), "Van", 3);
    await app.reconnect();
    expect(app.serverInventory.writes).toMatchObject([
      { type: "move", quantity: 3, fromBase: { quantity: 10 }, toBase: { quantity: 2 } },
    ]);
  });

  test("a location added offline uploads before the stock put in it", async () => {
    const app = await launchCompanyThenDisconnect();
    const locationId = await app.inventoryEdits.createLocation("Stage");
    await app.inventoryEdits.addUnits(WASH, locationId, { quantity: 1, notes: "" });
    await app.reconnect();
    expect(app.serverInventory.writes.map(({ type }) => type)).toEqual(["create_location", "set"]);
  });

  test("a long queue uploads in batches of 1,000", async () => {
    const app = await launchCompanyThenDisconnect();
    for (let index = 0; index < 1001; index += 1) {
      await app.inventoryEdits.addUnits(buildInventoryFixture(`Par ${index}`), "Van", {
        quantity: 1,
        notes: "",
      });
    }
    await app.reconnect();
    expect(app.serverInventory.batchSizes).toEqual([1000, 1]);
  });

  test("an edit uploads after the user has switched to another company", async () => {
    const server = createStockedServer();
    server.addCompany("Other Hire");
    const app = await launchCompanyThenDisconnect(server);
    await tapRepeatedly(app, 1, 1);
    await app.companies.select("Other Hire");
    await app.reconnect();
    expect(app.serverInventory.getQuantity("Warehouse", "Wash")).toBe(11);
  });
});

describe("at 10,000 rows", () => {
  async function launchWithRows(rowCount) {
    const server = createStockedServer();
    const { inventory } = server.companiesById.get(COMPANY_ID);
    for (let index = 0; index < rowCount; index += 1) inventory.setRow("Warehouse", `Par ${index}`, 1);
    return launchCompanyThenDisconnect(server);
  }

  async function countBytesWrittenByOneEdit(rowCount) {
    const app = await launchWithRows(rowCount);
    const setValues = jest.spyOn(app.device.values, "setValues");
    await tapRepeatedly(app, 1, 1);
    await app.reconnect();
    return JSON.stringify(setValues.mock.calls).length;
  }

  test("an edit and its upload write as much to storage as at 1,000 rows", async () => {
    expect((await countBytesWrittenByOneEdit(10_000)) / (await countBytesWrittenByOneEdit(1000))).toBeCloseTo(
      1,
      1,
    );
  });

  test("an edit and its upload do not regroup the list", async () => {
    const app = await launchWithRows(10_000);
    const groups = app.getView().getGroups();
    await tapRepeatedly(app, 1, 2);
    await app.reconnect();
    expect(app.getView().getGroups() === groups).toBe(true);
  });
});
