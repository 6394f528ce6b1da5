import { randomUUID } from "node:crypto";
import { type HistoryEntry, historyPageSchema } from "../../src/inventory/historySchemas.js";
import { inventoryPageSchema } from "../../src/inventory/inventorySchemas.js";
import {
  inventoryBatchResultSchema,
  type InventoryWrite,
  type WriteOfType,
} from "../../src/inventory/writeSchemas.js";
import { createTestCompany, type UserClient } from "./companies.js";
import type { TestServer } from "./testServer.js";

const START_TIME = Date.parse("2025-03-01T09:00:00Z");

/** A time in the past, `minute` minutes after the test companies were stocked. */
export function getTime(minute: number) {
  return new Date(START_TIME + minute * 60_000).toISOString();
}

export function createWrite<Type extends InventoryWrite["type"]>(
  type: Type,
  minute: number,
  fields: Omit<WriteOfType<Type>, "type" | "operationId" | "updatedAt">,
) {
  return { type, operationId: randomUUID(), updatedAt: getTime(minute), ...fields } as WriteOfType<Type>;
}

export async function sendWrites(client: UserClient, ...writes: InventoryWrite[]) {
  const { body } = await client.put("/inventory", { writes }).expect(200);
  return inventoryBatchResultSchema.parse(body);
}

export async function sendWrite(client: UserClient, write: InventoryWrite) {
  return (await sendWrites(client, write)).results[0]!;
}

export async function fetchInventory(client: UserClient, since?: string) {
  const { body } = await client.get("/inventory").query({ since }).expect(200);
  return inventoryPageSchema.parse(body);
}

/** The live rows as `{ "Location: Fixture": quantity }`. */
export async function fetchQuantities(client: UserClient) {
  const { items, locations } = await fetchInventory(client);
  const names = new Map(locations.map(({ id, name, deleted }) => [id, deleted ? `${name} (deleted)` : name]));
  const liveItems = items.filter((item) => !item.deleted);
  return Object.fromEntries(
    liveItems.map((item) => [`${names.get(item.locationId)}: ${item.fixture.name}`, item.quantity]),
  );
}

/** Every page of the history, newest first. */
export async function fetchHistory(client: UserClient, query: object = {}) {
  const entries: HistoryEntry[] = [];
  let before: number | undefined;
  do {
    const { body } = await client
      .get("/inventory/history")
      .query({ ...query, before })
      .expect(200);
    const page = historyPageSchema.parse(body);
    entries.push(...page.entries);
    before = page.nextCursor ?? undefined;
  } while (before);
  return entries;
}

/** Creates a company with the locations "Warehouse" and "Van", and ten of the fixture in the warehouse. */
export async function createStockedCompany(server: TestServer, fixtureId: string) {
  const company = await createTestCompany(server);
  const warehouseId: string = randomUUID();
  const vanId: string = randomUUID();
  const stocking = createWrite("set", 0, { fixtureId, locationId: warehouseId, quantity: 10, notes: "" });
  await sendWrites(
    company.owner,
    createWrite("create_location", 0, { locationId: warehouseId, name: "Warehouse" }),
    createWrite("create_location", 0, { locationId: vanId, name: "Van" }),
    stocking,
  );
  return {
    ...company,
    warehouseId,
    vanId,
    stocking,
    /** A count of the warehouse row by someone who last saw the ten units. */
    createCount: (minute: number, quantity: number, fields: Partial<WriteOfType<"set">> = {}) =>
      createWrite("set", minute, {
        fixtureId,
        locationId: warehouseId,
        quantity,
        notes: "",
        base: stocking,
        ...fields,
      }),
    /** A move from the warehouse to the van by someone who last saw the ten units. */
    createMove: (minute: number, quantity: number, fields: Partial<WriteOfType<"move">> = {}) =>
      createWrite("move", minute, {
        fixtureId,
        fromLocationId: warehouseId,
        toLocationId: vanId,
        quantity,
        fromBase: stocking,
        ...fields,
      }),
  };
}

export type StockedCompany = Awaited<ReturnType<typeof createStockedCompany>>;
