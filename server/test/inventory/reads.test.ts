import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { INVENTORY_PAGE_SIZE } from "../../src/inventory/InventoryReadService.js";
import { publishTestFixture } from "../support/catalogue.js";
import { createUserClient } from "../support/companies.js";
import {
  createStockedCompany,
  createWrite,
  fetchHistory,
  fetchInventory,
  sendWrite,
  sendWrites,
  type StockedCompany,
} from "../support/inventory.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();
const fixtureId = await publishTestFixture(server, { name: "Wash" });
let company: StockedCompany;

beforeEach(async () => {
  company = await createStockedCompany(server, fixtureId);
});

describe("changes", () => {
  test("a row carries what a device needs to show it without the catalogue", async () => {
    const { items } = await fetchInventory(company.member);

    expect(items).toMatchObject([
      {
        fixture: { name: "Wash", brandName: "Test Brand", footprints: [4], listed: true },
        updatedByName: company.owner.displayName,
      },
    ]);
  });

  test("nothing is returned when nothing has changed", async () => {
    const { cursor } = await fetchInventory(company.member);

    expect(await fetchInventory(company.member, cursor)).toEqual({
      items: [],
      locations: [],
      conflicts: [],
      cursor,
      hasMore: false,
      reset: false,
    });
  });

  test("a deleted row arrives as a tombstone", async () => {
    const { cursor } = await fetchInventory(company.member);
    await sendWrite(company.owner, createWrite("delete", 1, { fixtureId, locationId: company.warehouseId }));

    expect((await fetchInventory(company.member, cursor)).items).toMatchObject([{ deleted: true }]);
  });

  test("a cursor ahead of a restored database starts again", async () => {
    expect(await fetchInventory(company.member, "999")).toMatchObject({
      reset: true,
      items: [{ quantity: 10 }],
    });
  });

  test("a large inventory arrives in pages, each row once", async () => {
    const rows = Array.from({ length: INVENTORY_PAGE_SIZE + 10 }, (_, index) => ({
      fixtureId,
      locationName: `Case ${index}`,
      quantity: 1,
      notes: "",
    }));
    await company.owner.post("/inventory/import", { operationId: randomUUID(), rows }).expect(200);

    const first = await fetchInventory(company.member);
    const second = await fetchInventory(company.member, first.cursor);

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([first.items.length, second.items.length]).toEqual([INVENTORY_PAGE_SIZE, 11]);
  });

  test("a reader that polls during 50 concurrent writes misses none", async () => {
    const addRow = async (index: number) => {
      const locationId = randomUUID();
      const location = createWrite("create_location", 1, { locationId, name: `Case ${index}` });
      await sendWrites(company.member, location, company.createCount(1, 1, { locationId, base: null }));
    };
    const seenIds = new Set<string>();
    let { cursor } = await fetchInventory(company.owner);
    const poll = async () => {
      const page = await fetchInventory(company.owner, cursor);
      for (const item of page.items) seenIds.add(item.id);
      cursor = page.cursor;
    };

    const writes = Array.from({ length: 50 }, (_, index) => addRow(index));
    for (const write of writes) await Promise.all([write, poll()]);
    await poll();

    expect(seenIds.size).toBe(50);
  });
});

describe("history", () => {
  test("an entry says who changed what, from which values to which", async () => {
    await sendWrite(company.member, company.createCount(1, 5, { notes: "Five on hire" }));

    expect((await fetchHistory(company.owner))[0]).toMatchObject({
      action: "set",
      userName: company.member.displayName,
      fixture: { name: "Wash" },
      locationName: "Warehouse",
      oldQuantity: 10,
      newQuantity: 5,
      oldNotes: "",
      newNotes: "Five on hire",
    });
  });

  test("a losing write is recorded", async () => {
    await sendWrite(company.owner, company.createCount(2, 8));
    await sendWrite(company.member, company.createCount(1, 5));

    expect((await fetchHistory(company.owner))[0]).toMatchObject({
      lost: true,
      oldQuantity: 8,
      newQuantity: 5,
    });
  });

  test("a move is recorded at both locations", async () => {
    await sendWrite(company.member, company.createMove(1, 4));

    expect((await fetchHistory(company.owner)).slice(0, 2)).toMatchObject([
      {
        action: "move_in",
        locationName: "Van",
        otherLocationName: "Warehouse",
        movedQuantity: 4,
        newQuantity: 4,
      },
      {
        action: "move_out",
        locationName: "Warehouse",
        otherLocationName: "Van",
        movedQuantity: 4,
        newQuantity: 6,
      },
    ]);
  });

  test("pages run from the newest entry to the oldest without a gap", async () => {
    const entries = await fetchHistory(company.owner, { limit: 2 });

    expect(entries.map(({ revision }) => revision)).toEqual([3, 2, 1]);
  });

  test("an entry about a location has no fixture", async () => {
    expect((await fetchHistory(company.owner)).at(-1)).toMatchObject({
      action: "create_location",
      fixture: null,
    });
  });

  test("it can be limited to one row", async () => {
    await sendWrite(company.member, company.createMove(1, 4));

    expect(await fetchHistory(company.owner, { fixtureId, locationId: company.vanId })).toMatchObject([
      { action: "move_in" },
    ]);
  });

  test("a deleted account's changes stay, without its name", async () => {
    await sendWrite(company.member, company.createCount(1, 5));

    await createUserClient(server, company.member).delete("/account").expect(200);

    expect((await fetchHistory(company.owner))[0]).toMatchObject({
      newQuantity: 5,
      userId: null,
      userName: null,
    });
    expect((await fetchInventory(company.owner)).items).toMatchObject([{ quantity: 5, updatedByName: null }]);
  });
});
