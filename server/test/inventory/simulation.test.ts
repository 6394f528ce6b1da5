import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import type { HistoryEntry } from "../../src/inventory/historySchemas.js";
import type { InventoryPage } from "../../src/inventory/inventorySchemas.js";
import { publishTestFixture } from "../support/catalogue.js";
import { createStockedCompany, fetchHistory, fetchInventory } from "../support/inventory.js";
import { useTestServer } from "../support/testServer.js";
import { type Edit, type NetworkEvent, SimulatedDevice } from "./SimulatedDevice.js";

const STEP_COUNT = 300;
const CLOCK_ERRORS_MINUTES = [0, -7, 5];

const server = await useTestServer();
const fixtureIds = [
  await publishTestFixture(server, { name: "Wash" }),
  await publishTestFixture(server, { name: "Spot" }),
];

const editArbitrary: fc.Arbitrary<Edit> = fc.record({
  type: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom("set", "set", "move", "move", "delete") },
    { weight: 2, arbitrary: fc.constantFrom("create_location", "rename_location", "delete_location") },
  ),
  fixtureIndex: fc.nat(11),
  locationIndex: fc.nat(11),
  otherLocationIndex: fc.nat(11),
  quantity: fc.nat(40),
});
const stepArbitrary: fc.Arbitrary<{ deviceIndex: number; action: Edit | NetworkEvent }> = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.oneof(
    { weight: 3, arbitrary: editArbitrary },
    { weight: 1, arbitrary: fc.constantFrom("sync", "sync", "loseResponse", "restartDuringRead") },
  ),
});

describe.each([1, 2, 3, 4])("three devices with seed %i", (seed) => {
  let devices: SimulatedDevice[];
  let inventory: InventoryPage;
  /** Oldest first. */
  let history: HistoryEntry[];

  beforeAll(async () => {
    const company = await createStockedCompany(server, fixtureIds[0]!);
    const clients = [company.owner, company.member, await company.addMember()];
    devices = clients.map(
      (client, index) => new SimulatedDevice(client, fixtureIds, CLOCK_ERRORS_MINUTES[index]!),
    );
    const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT });
    for (const [minute, { deviceIndex, action }] of steps.entries()) {
      const device = devices[deviceIndex]!;
      if (typeof action === "string") await device[action]();
      else device.edit(action, minute);
    }
    await Promise.all(devices.map((device) => device.sync()));
    await Promise.all(devices.map((device) => device.sync()));
    inventory = await fetchInventory(company.owner);
    history = (await fetchHistory(company.owner, { limit: 500 })).reverse();
  });

  const listResults = () => devices.flatMap((device) => [...device.results.values()]);

  test("the run includes replays and every kind of conflict that a write can get", () => {
    expect(listResults().some(({ replayed }) => replayed)).toBe(true);
    expect(new Set(listResults().flatMap(({ conflict }) => conflict?.type ?? []))).toEqual(
      new Set(["lost", "overwrote", "move_lost"]),
    );
  });

  test("every device ends with the server's rows and locations", () => {
    for (const device of devices) {
      expect(new Set(device.items.values())).toEqual(new Set(inventory.items));
      expect(new Set(device.locations.values())).toEqual(new Set(inventory.locations));
    }
  });

  /** A count at a deleted location includes the units that it takes back from another. */
  function isUndoneRelocation({ action, operationId }: HistoryEntry) {
    return (
      action === "move_out" &&
      history.some((entry) => entry.operationId === operationId && entry.action === "set")
    );
  }

  test("every row write is in the history once, unless its device was told of its rejection", () => {
    for (const device of devices) {
      for (const { operationId, type } of device.writes.filter((write) => "fixtureId" in write)) {
        const entries = history.filter(
          (entry) => entry.operationId === operationId && entry.fixture && !isUndoneRelocation(entry),
        );
        const expectedCounts = { rejected: 0, lost: 1, applied: type === "move" ? 2 : 1 };
        expect(entries).toHaveLength(expectedCounts[device.results.get(operationId)!.status]);
      }
    }
  });

  test("the history accounts for every row's quantity, step by step", () => {
    for (const item of inventory.items) {
      let quantity: number | null = null;
      for (const entry of history.filter(
        ({ fixture, locationId }) => fixture?.id === item.fixtureId && locationId === item.locationId,
      )) {
        expect(entry.oldQuantity).toBe(quantity);
        if (!entry.lost) quantity = entry.newQuantity;
      }
      expect(quantity).toBe(item.deleted ? null : item.quantity);
    }
  });

  test("moves neither create nor destroy stock", () => {
    const moves = history.filter(
      (entry) => entry.movedQuantity !== null && !entry.lost && !isUndoneRelocation(entry),
    );

    expect(moves.reduce((sum, entry) => sum + (entry.newQuantity ?? 0) - (entry.oldQuantity ?? 0), 0)).toBe(
      0,
    );
  });

  test("no row is left in a deleted location", () => {
    const deletedIds = new Set(inventory.locations.filter(({ deleted }) => deleted).map(({ id }) => id));

    expect(inventory.items.filter((item) => !item.deleted && deletedIds.has(item.locationId))).toEqual([]);
  });

  test("no two live locations share a name", () => {
    const names = inventory.locations.filter(({ deleted }) => !deleted).map(({ name }) => name);

    expect(new Set(names).size).toBe(names.length);
  });
});
