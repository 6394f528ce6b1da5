import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { inventoryItems } from "../../src/inventory/inventoryTables.js";
import { publishTestFixture } from "../support/catalogue.js";
import { describeFailure } from "../support/companies.js";
import {
  createStockedCompany,
  createWrite,
  fetchHistory,
  fetchInventory,
  fetchQuantities,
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

describe("replay", () => {
  test("a replayed batch changes nothing", async () => {
    const writes = [company.createMove(1, 4), company.createMove(2, 1)];
    await sendWrites(company.member, ...writes);
    const before = await fetchInventory(company.member);

    await sendWrites(company.member, ...writes);

    expect(await fetchInventory(company.member)).toEqual(before);
  });

  test("a replay after someone else's edit is not a conflict and returns the current row", async () => {
    const count = company.createCount(1, 5);
    await sendWrite(company.member, count);
    await sendWrite(company.owner, company.createCount(2, 6, { base: count }));

    const { results, items } = await sendWrites(company.member, count);

    expect(results).toMatchObject([{ status: "applied", replayed: true, conflict: null }]);
    expect(items).toMatchObject([{ quantity: 6 }]);
  });

  test("a conflict whose response was lost after the commit is reported on the retry", async () => {
    await sendWrite(company.owner, company.createCount(2, 8));
    const count = company.createCount(1, 5);
    const lostResponse = await sendWrite(company.member, count);

    const retry = await sendWrite(company.member, count);

    expect(retry).toEqual({ ...lostResponse, replayed: true });
    expect(retry.conflict?.type).toBe("lost");
  });

  test("a retry that overlaps the first request applies once", async () => {
    const move = company.createMove(1, 4);

    await Promise.all([1, 2, 3].map(() => sendWrite(company.member, move)));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 6, "Van: Wash": 4 });
  });

  test("a rejected write stays rejected when it would now succeed", async () => {
    const move = company.createMove(2, 15);
    await sendWrite(company.member, move);
    await sendWrite(company.owner, company.createCount(1, 20));

    expect((await sendWrite(company.member, move)).code).toBe("insufficient_quantity");
  });
});

describe("refusals", () => {
  test("a rejected write does not block the rest of its batch", async () => {
    const unknownFixture = company.createCount(1, 1, { fixtureId: randomUUID() });

    const { results } = await sendWrites(company.member, unknownFixture, company.createCount(2, 5));

    expect(results).toMatchObject([{ status: "rejected", code: "fixture_not_found" }, { status: "applied" }]);
  });

  test("no kind of write accepts another company's location", async () => {
    const other = await createStockedCompany(server, fixtureId);
    const locationId = other.warehouseId;

    const { results, items, locations } = await sendWrites(
      company.owner,
      company.createCount(1, 1, { locationId }),
      createWrite("delete", 1, { fixtureId, locationId }),
      company.createMove(1, 1, { fromLocationId: locationId }),
      company.createMove(1, 1, { toLocationId: locationId }),
      createWrite("create_location", 1, { locationId, name: "Mine" }),
      createWrite("rename_location", 1, { locationId, name: "Mine" }),
      createWrite("delete_location", 1, { locationId, destinationLocationId: company.vanId }),
      createWrite("delete_location", 1, {
        locationId: company.warehouseId,
        destinationLocationId: locationId,
      }),
    );

    expect(results.map(({ code }) => code)).toEqual(Array(8).fill("location_not_found"));
    expect([...items, ...locations]).toEqual([]);
  });

  test("another company's operationId reveals nothing of that company", async () => {
    const other = await createStockedCompany(server, fixtureId);

    const response = await sendWrites(
      company.owner,
      company.createCount(1, 1, { operationId: other.stocking.operationId }),
    );

    expect(JSON.stringify(response)).not.toContain(other.warehouseId);
  });

  test.each([-1, 10_000, 1.5])("a quantity of %d refuses the batch", async (quantity) => {
    const response = await company.member.put("/inventory", { writes: [company.createCount(1, quantity)] });

    expect(describeFailure(response)).toBe("400 validation_failed");
  });

  test.each([-1, 10_000])("the database refuses a quantity of %d", async (quantity) => {
    const update = server.database
      .update(inventoryItems)
      .set({ quantity })
      .where(eq(inventoryItems.companyId, company.id));

    await expect(update).rejects.toMatchObject({ cause: { constraint: "quantity_range" } });
  });

  test("a batch that the database refuses leaves nothing behind", async () => {
    const location = createWrite("create_location", 1, { locationId: randomUUID(), name: "Dock" });
    const before = await fetchHistory(company.member);

    await company.member
      .put("/inventory", { writes: [location, company.createCount(1, 5, { notes: "\0" })] })
      .expect(400);

    expect(await fetchHistory(company.member)).toEqual(before);
  });
});

describe("limits", () => {
  const createCounts = (length: number) =>
    Array.from({ length }, (_, index) => company.createCount(index + 1, index + 1));

  test("a batch of 1,000 writes is applied in order", async () => {
    await sendWrites(company.member, ...createCounts(1_000));

    expect(await fetchQuantities(company.member)).toEqual({ "Warehouse: Wash": 1_000 });
  });

  test("a batch of 1,001 writes is refused, naming the limit", async () => {
    const { body } = await company.member.put("/inventory", { writes: createCounts(1_001) }).expect(400);

    expect(body.message).toContain("limit of 1000 writes");
  });

  test("notes with quotes, braces and line breaks are stored as typed", async () => {
    const notes = "NULL, {\"a\"} \\ 'b'\nMünchen 💡";

    expect((await sendWrites(company.member, company.createCount(1, 5, { notes }))).items).toMatchObject([
      { notes },
    ]);
  });
});
