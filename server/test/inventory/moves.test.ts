import { beforeEach, expect, test } from "vitest";
import { publishTestFixture } from "../support/catalogue.js";
import {
  createStockedCompany,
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

test("two members' offline moves both apply", async () => {
  await sendWrite(company.owner, company.createMove(2, 4));
  await sendWrite(company.member, company.createMove(1, 3));

  expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 3, "Van: Wash": 7 });
});

test("moving every unit removes the source row", async () => {
  await sendWrite(company.member, company.createMove(1, 10));

  expect(await fetchQuantities(company.owner)).toEqual({ "Van: Wash": 10 });
});

test("an emptied row with notes stays", async () => {
  await sendWrites(
    company.member,
    company.createCount(1, 10, { notes: "Shelf 4" }),
    company.createMove(2, 10),
  );

  expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 0, "Van: Wash": 10 });
});

test("a move applies on top of an earlier count that the mover had not seen", async () => {
  await sendWrite(company.owner, company.createCount(1, 12));
  await sendWrite(company.member, company.createMove(2, 4));

  expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 8, "Van: Wash": 4 });
});

test("a move loses as a whole to a later count of its source", async () => {
  await sendWrite(company.owner, company.createCount(2, 6));

  const { conflict } = await sendWrite(company.member, company.createMove(1, 4));

  expect(conflict).toMatchObject({ type: "move_lost", winner: { quantity: 6 }, loser: { quantity: 4 } });
  expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 6 });
});

test("a move loses as a whole to a later count of its destination", async () => {
  await sendWrite(company.owner, company.createCount(2, 1, { locationId: company.vanId, base: null }));
  await sendWrite(company.member, company.createMove(1, 4));

  expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 10, "Van: Wash": 1 });
});

test("a count from before a move does not undo half of it", async () => {
  await sendWrite(company.owner, company.createMove(2, 4));
  await sendWrite(company.member, company.createCount(1, 11));

  expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 6, "Van: Wash": 4 });
});

test("a count after the device's own move is told of a change that the move hid", async () => {
  await sendWrite(company.owner, company.createCount(1, 12));
  const move = company.createMove(2, 4);
  const base = { operationId: move.operationId, quantity: 6, notes: "" };

  const { results } = await sendWrites(company.member, move, company.createCount(3, 5, { base }));

  expect(results[1]?.conflict).toMatchObject({ type: "overwrote", loser: { quantity: 8 } });
});

test("concurrent moves never take more units than the source has", async () => {
  const results = await Promise.all(
    [1, 2, 3, 4, 5].map((minute) => sendWrite(company.member, company.createMove(minute, 3))),
  );

  expect(results.flatMap(({ code }) => code ?? [])).toEqual([
    "insufficient_quantity",
    "insufficient_quantity",
  ]);
  expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 1, "Van: Wash": 9 });
});

test("a move that would take the destination past 9,999 changes neither row", async () => {
  await sendWrite(company.owner, company.createCount(1, 9_999, { locationId: company.vanId, base: null }));

  expect((await sendWrite(company.member, company.createMove(2, 1))).code).toBe("quantity_limit");
  expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash": 10, "Van: Wash": 9_999 });
});

test("a move to its own source is rejected", async () => {
  const move = company.createMove(1, 1, { toLocationId: company.warehouseId });

  expect((await sendWrite(company.member, move)).code).toBe("same_location");
});
