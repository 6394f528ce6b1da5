import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { fixtures } from "../../src/catalogue/catalogueTables.js";
import { type StockImportRow, stockPreviewSchema } from "../../src/stockImport/stockImportSchemas.js";
import { publishTestFixture } from "../support/catalogue.js";
import { describeFailure } from "../support/companies.js";
import {
  createStockedCompany,
  fetchHistory,
  fetchInventory,
  fetchQuantities,
  sendWrite,
  type StockedCompany,
} from "../support/inventory.js";
import { useTestServer } from "../support/testServer.js";
import { createCsv, createWorkbook } from "./stockFiles.js";

const server = await useTestServer();
const fixtureId = await publishTestFixture(server, { brand: "Alpha", name: "Wash 250", aliases: ["W250"] });
const plusId = await publishTestFixture(server, { brand: "Alpha", name: "Wash 250+" });
const alphaParId = await publishTestFixture(server, { brand: "Alpha", name: "PAR 64" });
const betaParId = await publishTestFixture(server, { brand: "Beta", name: "PAR 64" });
let company: StockedCompany;

beforeEach(async () => {
  company = await createStockedCompany(server, fixtureId);
});

function uploadFile(bytes: Buffer) {
  return company.member.post("/inventory/import/preview").type("application/octet-stream").send(bytes);
}

async function fetchPreview(bytes: Buffer) {
  return stockPreviewSchema.parse((await uploadFile(bytes).expect(200)).body);
}

async function matchFixture(brand: string, name: string, id = "") {
  const preview = await fetchPreview(
    createCsv("Brand,Fixture,Quantity,Fixture ID", `${brand},${name},1,${id}`),
  );
  const { match, candidates } = preview.fixtures[0]!;
  return { matchId: match?.id, candidateIds: candidates.map((candidate) => candidate.id) };
}

function importRows(rows: Partial<StockImportRow>[], operationId = randomUUID()) {
  const completeRows = rows.map((row) => ({
    fixtureId,
    locationName: "Warehouse",
    quantity: 1,
    notes: "",
    ...row,
  }));
  return company.member.post("/inventory/import", { operationId, rows: completeRows });
}

describe("preview", () => {
  test("it writes nothing", async () => {
    const before = await fetchInventory(company.member);

    await fetchPreview(createCsv("Location,Fixture,Quantity", "Dock,Wash 250,4"));

    expect(await fetchInventory(company.member)).toEqual(before);
  });

  test("rows refer to distinct fixtures and to existing, new or missing locations", async () => {
    const rows = [
      ["Location", "Fixture", "Quantity"],
      ["VAN", "Wash 250", 1],
      ["Dock", "wash 250", 2],
      [null, "Wash 250+", 3],
    ];

    const preview = await fetchPreview(await createWorkbook({ Stock: rows }));

    expect(preview.locations).toEqual([
      { name: "Van", locationId: company.vanId },
      { name: "Dock", locationId: null },
      { name: "", locationId: null },
    ]);
    expect(preview.rows.map((row) => [row.fixtureIndex, row.locationIndex])).toEqual([
      [0, 0],
      [0, 1],
      [1, 2],
    ]);
  });

  test.each([
    ["Alpha", "Wash 250", fixtureId],
    ["", "WASH-250", fixtureId],
    ["", "Alpha Wash250", fixtureId],
    ["Alpha", "Alpha Wash 250", fixtureId],
    ["", "w250", fixtureId],
    ["", "Wash 250+", plusId],
    ["beta", "par64", betaParId],
  ])("brand %j and fixture %j match exactly", async (brand, name, expectedId) => {
    expect((await matchFixture(brand, name)).matchId).toBe(expectedId);
  });

  test("a name that two brands use is left to the user", async () => {
    expect(await matchFixture("", "PAR 64")).toEqual({
      matchId: undefined,
      candidateIds: [alphaParId, betaParId],
    });
  });

  test.each([
    ["a misspelt name", "Alpha", "Wsah 250"],
    ["a name with extra words", "", "Wash 250 in flight case"],
    ["a name under another brand", "Gamma", "Wash 250"],
  ])("%s is suggested first but not matched", async (_case, brand, name) => {
    const { matchId, candidateIds } = await matchFixture(brand, name);

    expect([matchId, candidateIds[0]]).toEqual([undefined, fixtureId]);
  });

  test("an unrelated name has no candidates", async () => {
    expect((await matchFixture("", "Gaffer tape")).candidateIds).toEqual([]);
  });

  test("a fixture ID settles an ambiguous name", async () => {
    expect((await matchFixture("", "PAR 64", betaParId)).matchId).toBe(betaParId);
  });

  test("a fixture ID beside another fixture's name is left to the user", async () => {
    expect(await matchFixture("Alpha", "Wash 250+", fixtureId)).toEqual({
      matchId: undefined,
      candidateIds: [plusId, fixtureId],
    });
  });

  test("an exported fixture that has left the catalogue still matches", async () => {
    const retiredId = await publishTestFixture(server, { brand: "Alpha", name: "Retired" });
    await server.database.update(fixtures).set({ deleted: true }).where(eq(fixtures.id, retiredId));

    expect((await matchFixture("Alpha", "Retired", retiredId)).matchId).toBe(retiredId);
  });

  test("a file past 5 MB is refused, naming the limit", async () => {
    const { body } = await uploadFile(Buffer.alloc(5 * 1024 * 1024 + 1, "a")).expect(413);

    expect(body.message).toContain("5 MB");
  });

  test("a request without a file is refused", async () => {
    expect(describeFailure(await company.member.post("/inventory/import/preview"))).toBe(
      "400 header_not_found",
    );
  });
});

describe("confirmation", () => {
  test("it sets quantities, creates missing locations and reports the counts", async () => {
    const { body } = await importRows([{ quantity: 4 }, { locationName: "Dock", quantity: 2 }]).expect(200);

    expect(body).toEqual({
      addedRowCount: 1,
      changedRowCount: 1,
      unchangedRowCount: 0,
      addedLocationCount: 1,
    });
    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash 250": 4, "Dock: Wash 250": 2 });
  });

  test("importing twice changes nothing the second time", async () => {
    const rows = [{ locationName: "Dock", quantity: 2 }];
    await importRows(rows).expect(200);
    const before = await fetchHistory(company.owner);

    await importRows(rows).expect(200);

    expect(await fetchHistory(company.owner)).toEqual(before);
  });

  test("a replayed import does not undo a count made since", async () => {
    const operationId = randomUUID();
    await importRows([{ quantity: 4 }], operationId).expect(200);
    const [base] = (await fetchInventory(company.owner)).items;
    await sendWrite(company.owner, company.createCount(1, 3, { base }));

    await importRows([{ quantity: 4 }], operationId).expect(200);

    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash 250": 3 });
  });

  test("rows for one fixture and location are added together", async () => {
    await importRows([
      { quantity: 1, notes: "A1" },
      { quantity: 2, notes: "A2", locationName: "warehouse" },
    ]).expect(200);

    expect((await fetchInventory(company.owner)).items).toMatchObject([{ quantity: 3, notes: "A1; A2" }]);
  });

  test("empty notes keep the row's notes", async () => {
    await sendWrite(company.owner, company.createCount(1, 10, { notes: "Shelf 4" }));

    await importRows([{ quantity: 4 }]).expect(200);

    expect((await fetchInventory(company.owner)).items).toMatchObject([{ quantity: 4, notes: "Shelf 4" }]);
  });

  test.each([
    ["400 fixture_not_found", [{ fixtureId: randomUUID() }]],
    ["400 quantity_limit", [{ quantity: 9_999 }, { quantity: 1 }]],
  ])("%s imports none of the rows", async (expectedFailure, badRows) => {
    const response = await importRows([{ locationName: "Dock" }, ...badRows]);

    expect(describeFailure(response)).toBe(expectedFailure);
    expect(await fetchQuantities(company.owner)).toEqual({ "Warehouse: Wash 250": 10 });
  });

  test("20,000 rows are imported in one request", async () => {
    const fixtureIds = [fixtureId, plusId, alphaParId, betaParId];
    const rows = Array.from({ length: 20_000 }, (_, index) => ({
      fixtureId: fixtureIds[index % 4],
      locationName: `Flight case ${Math.floor(index / 4)}`,
      notes: "Checked",
    }));

    expect((await importRows(rows).expect(200)).body.addedRowCount).toBe(20_000);
  });

  test("20,001 rows are refused, naming the limit", async () => {
    const { body } = await importRows(Array.from({ length: 20_001 }, () => ({}))).expect(400);

    expect(body.message).toContain("limit of 20000 rows");
  });
});
