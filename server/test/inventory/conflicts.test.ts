import { beforeEach, describe, expect, test } from "vitest";
import { publishTestFixture } from "../support/catalogue.js";
import {
  createStockedCompany,
  createWrite,
  fetchInventory,
  fetchQuantities,
  getTime,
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

describe("two counts of one row", () => {
  test.each([
    ["first", [2, 1]],
    ["last", [1, 2]],
  ])("the later count wins when it arrives %s", async (_order, minutes) => {
    await sendWrite(company.owner, company.createCount(minutes[0]!, minutes[0]!));
    await sendWrite(company.member, company.createCount(minutes[1]!, minutes[1]!));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 2 });
  });

  test("the loser is told both values, who wrote the winner and when", async () => {
    await sendWrite(company.owner, company.createCount(2, 8));

    const result = await sendWrite(company.member, company.createCount(1, 5));

    expect(result).toMatchObject({
      status: "lost",
      conflict: {
        type: "lost",
        fixture: { name: "Wash" },
        locationName: "Warehouse",
        winner: { quantity: 8, userName: company.owner.displayName, updatedAt: getTime(2) },
        loser: { quantity: 5 },
      },
    });
  });

  test("whoever overwrites a value they had not seen is told", async () => {
    await sendWrite(company.owner, company.createCount(1, 8));

    const result = await sendWrite(company.member, company.createCount(2, 5));

    expect(result).toMatchObject({
      status: "applied",
      conflict: {
        type: "overwrote",
        winner: { quantity: 5 },
        loser: { quantity: 8, userId: company.owner.id },
      },
    });
  });

  test("the member whose uploaded value was overwritten is told once, at the next read", async () => {
    await sendWrite(company.owner, company.createCount(1, 8));
    const { cursor } = await fetchInventory(company.owner);
    await sendWrite(company.member, company.createCount(2, 5));

    const page = await fetchInventory(company.owner, cursor);

    expect(page.conflicts).toMatchObject([
      { type: "overwritten", winner: { quantity: 5 }, loser: { quantity: 8 } },
    ]);
    expect((await fetchInventory(company.owner, page.cursor)).conflicts).toEqual([]);
  });

  test("a first read reports no old conflict", async () => {
    await sendWrite(company.owner, company.createCount(1, 8));
    await sendWrite(company.member, company.createCount(2, 5));

    expect((await fetchInventory(company.owner)).conflicts).toEqual([]);
  });

  test.each([1, 3])("the same value counted at minute %i is no conflict", async (minute) => {
    await sendWrite(company.owner, company.createCount(2, 8));

    expect((await sendWrite(company.member, company.createCount(minute, 8))).conflict).toBeNull();
  });

  test.each([
    ["a", "b"],
    ["b", "a"],
  ])("a tie goes to the greater operationId when %s arrives before %s", async (first, second) => {
    const createTiedCount = (digit: string) =>
      company.createCount(1, parseInt(digit, 16), {
        operationId: `${digit}0000000-0000-4000-8000-000000000000`,
      });

    await sendWrite(company.owner, createTiedCount(first));
    await sendWrite(company.member, createTiedCount(second));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 0xb });
  });

  test("two members who add the same fixture at one location end with one row", async () => {
    const addition = { locationId: company.vanId, base: null };

    await sendWrite(company.owner, company.createCount(1, 3, addition));
    await sendWrite(company.member, company.createCount(2, 4, addition));

    const { items } = await fetchInventory(company.owner);
    expect(items.filter((item) => item.locationId === company.vanId)).toMatchObject([{ quantity: 4 }]);
  });
});

describe("one device", () => {
  test("consecutive offline edits are no conflict", async () => {
    const first = company.createCount(1, 11);

    const { results } = await sendWrites(company.member, first, company.createCount(2, 12, { base: first }));

    expect(results.map(({ conflict }) => conflict)).toEqual([null, null]);
  });

  test("an edit of the value on screen applies although the device's clock is slow", async () => {
    expect((await sendWrite(company.member, company.createCount(-60, 5))).status).toBe("applied");
  });

  test("a row deleted and added again within a millisecond exists", { repeats: 5 }, async () => {
    const { stocking, warehouseId } = company;
    const deletion = createWrite("delete", 1, { fixtureId, locationId: warehouseId, base: stocking });

    await sendWrites(company.member, deletion, company.createCount(1, 3, { base: null }));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 3 });
  });

  test("a clock a year fast does not win against a later count", async () => {
    const nextYear = new Date(Date.now() + 365 * 86_400_000).toISOString();
    const { items } = await sendWrites(company.member, company.createCount(0, 99, { updatedAt: nextYear }));
    await expect.poll(() => Date.now()).toBeGreaterThan(Date.parse(items[0]!.updatedAt));

    await sendWrite(company.owner, company.createCount(0, 7, { updatedAt: new Date().toISOString() }));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 7 });
  });
});

describe("deletes", () => {
  const createDeletion = (minute: number) =>
    createWrite("delete", minute, { fixtureId, locationId: company.warehouseId, base: company.stocking });

  test("an earlier count does not bring a deleted row back", async () => {
    await sendWrite(company.owner, createDeletion(2));

    const result = await sendWrite(company.member, company.createCount(1, 5));

    expect(result.conflict).toMatchObject({ type: "lost", winner: { quantity: null } });
    expect(await fetchQuantities(company.owner)).toEqual({});
  });

  test("a later count brings a deleted row back", async () => {
    await sendWrite(company.owner, createDeletion(1));
    await sendWrite(company.member, company.createCount(2, 5));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 5 });
  });

  test("an earlier delete loses to a count", async () => {
    await sendWrite(company.owner, company.createCount(2, 5));

    expect((await sendWrite(company.member, createDeletion(1))).status).toBe("lost");
  });
});
