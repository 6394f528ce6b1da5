import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import type { Location } from "../../src/inventory/inventorySchemas.js";
import { publishTestFixture } from "../support/catalogue.js";
import {
  createStockedCompany,
  createWrite,
  fetchHistory,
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

async function fetchLocationNames() {
  const { body } = await company.owner.get("/locations").expect(200);
  return body.locations.map((location: Location) => location.name);
}

function createDeletion(minute: number, locationId: string, destinationLocationId: string | null = null) {
  return createWrite("delete_location", minute, { locationId, destinationLocationId });
}

function createAddition(minute: number, quantity: number, locationId: string, notes = "") {
  return company.createCount(minute, quantity, { locationId, notes, base: null });
}

describe("names", () => {
  test("a second location of the same name is merged into the first", async () => {
    const locationId = randomUUID();

    const { locations } = await sendWrites(
      company.member,
      createWrite("create_location", 1, { locationId, name: "VAN" }),
    );

    expect(locations).toContainEqual(
      expect.objectContaining({ id: locationId, mergedIntoId: company.vanId }),
    );
    expect(await fetchLocationNames()).toEqual(["Van", "Warehouse"]);
  });

  test("later writes to a merged location reach the first one", async () => {
    const locationId = randomUUID();
    await sendWrite(company.member, createWrite("create_location", 1, { locationId, name: "van" }));

    await sendWrite(company.member, createAddition(2, 3, locationId));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 10, "Van: Wash": 3 });
  });

  test("the later of two renames wins", async () => {
    await sendWrite(
      company.owner,
      createWrite("rename_location", 2, { locationId: company.vanId, name: "Truck" }),
    );
    await sendWrite(
      company.member,
      createWrite("rename_location", 1, { locationId: company.vanId, name: "Lorry" }),
    );

    expect(await fetchLocationNames()).toEqual(["Truck", "Warehouse"]);
  });

  test("a rename to another location's name is rejected", async () => {
    const rename = createWrite("rename_location", 1, { locationId: company.vanId, name: "warehouse" });

    expect((await sendWrite(company.member, rename)).code).toBe("location_name_taken");
  });

  test("a renamed location frees its name within the batch", async () => {
    await sendWrites(
      company.member,
      createWrite("rename_location", 1, { locationId: company.vanId, name: "Truck" }),
      createWrite("create_location", 2, { locationId: randomUUID(), name: "Van" }),
    );

    expect(await fetchLocationNames()).toEqual(["Truck", "Van", "Warehouse"]);
  });
});

describe("deleting", () => {
  test("two members' deletions of one location are both in the history", async () => {
    await sendWrite(company.owner, createDeletion(1, company.vanId));
    await sendWrite(company.member, createDeletion(2, company.vanId));

    const entries = await fetchHistory(company.owner);

    expect(entries.filter(({ action }) => action === "delete_location")).toHaveLength(2);
  });

  test("a location that holds units needs a destination", async () => {
    expect((await sendWrite(company.member, createDeletion(1, company.warehouseId))).code).toBe(
      "location_not_empty",
    );
  });

  test("a location whose rows are all zero needs none", async () => {
    await sendWrites(company.member, company.createCount(1, 0), createDeletion(2, company.warehouseId));

    expect(await fetchLocationNames()).toEqual(["Van"]);
    expect(await fetchQuantities(company.owner)).toEqual({});
  });

  test("its quantities and notes are added to the destination's", async () => {
    await sendWrites(
      company.member,
      company.createCount(1, 10, { notes: "Shelf 4" }),
      createAddition(1, 2, company.vanId, "Cased"),
    );

    const { items } = await sendWrites(company.member, createDeletion(2, company.vanId, company.warehouseId));

    expect(items.filter((item) => !item.deleted)).toMatchObject([{ quantity: 12, notes: "Shelf 4; Cased" }]);
  });

  test("a sum past 9,999 moves no row", async () => {
    const spotId = await publishTestFixture(server, { name: "Spot" });
    await sendWrites(
      company.member,
      company.createCount(1, 1, { fixtureId: spotId, base: null }),
      createAddition(1, 9_990, company.vanId),
    );

    const result = await sendWrite(company.member, createDeletion(2, company.warehouseId, company.vanId));

    expect(result.code).toBe("quantity_limit");
    expect(await fetchQuantities(company.owner)).toEqual({
      "Warehouse: Wash": 10,
      "Warehouse: Spot": 1,
      "Van: Wash": 9_990,
    });
  });
});

describe("writes to a location deleted meanwhile", () => {
  test("an addition restores the location", async () => {
    await sendWrite(company.owner, createDeletion(2, company.vanId));

    await sendWrite(company.member, createAddition(1, 3, company.vanId));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 10, "Van: Wash": 3 });
  });

  test("a later count takes its units back from where the deletion moved them", async () => {
    await sendWrite(company.owner, createAddition(1, 3, company.vanId));
    await sendWrite(company.owner, createDeletion(2, company.warehouseId, company.vanId));

    await sendWrite(company.member, company.createCount(3, 11));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 11, "Van: Wash": 3 });
  });

  test("a later count takes them back after another write has restored the location", async () => {
    const spotId = await publishTestFixture(server, { name: "Spot" });
    await sendWrite(company.owner, createDeletion(2, company.warehouseId, company.vanId));
    await sendWrite(company.member, company.createCount(3, 1, { fixtureId: spotId, base: null }));

    await sendWrite(company.member, company.createCount(4, 11));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Spot": 1, "Warehouse: Wash": 11 });
  });

  test("a later count leaves a destination that was counted since", async () => {
    await sendWrite(company.owner, createDeletion(2, company.warehouseId, company.vanId));
    await sendWrite(company.owner, createAddition(3, 4, company.vanId));

    await sendWrite(company.member, company.createCount(4, 6));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 6, "Van: Wash": 4 });
  });

  test("a move into it restores the location", async () => {
    await sendWrite(company.owner, createDeletion(2, company.vanId));

    await sendWrite(company.member, company.createMove(1, 4));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 6, "Van: Wash": 4 });
  });

  test("an addition goes to a new location of the same name", async () => {
    const replacement = createWrite("create_location", 3, { locationId: randomUUID(), name: "VAN" });
    await sendWrites(company.owner, createDeletion(2, company.vanId), replacement);

    await sendWrite(company.member, createAddition(1, 3, company.vanId));

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 10, "VAN: Wash": 3 });
  });

  test("an earlier count of units that have been moved away loses, so they are not counted twice", async () => {
    await sendWrite(company.owner, createDeletion(2, company.warehouseId, company.vanId));

    const result = await sendWrite(company.member, company.createCount(1, 9));

    expect(result.conflict?.type).toBe("lost");
    expect(await fetchQuantities(company.owner)).toEqual({ "Van: Wash": 10 });
  });
});
