import { beforeAll, expect, test } from "vitest";
import { unpublishFixture } from "../../src/backOffice/editFixtures.js";
import type { FixtureSummary } from "../../src/catalogue/catalogueSchemas.js";
import { MAX_SEARCH_TEXT_LENGTH } from "../../src/config/limits.js";
import { resolveBrand } from "../../src/importers/index.js";
import { createTestMode, getBackOffice, publishTestFixture } from "../support/catalogue.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();

beforeAll(async () => {
  await publishTestFixture(server, {
    name: "Éclair Wash 600",
    type: "wash",
    powerW: 600,
    aliases: ["Pastry"],
  });
  await publishTestFixture(server, {
    name: "Spot 250+",
    type: "spot",
    powerW: 250,
    modes: [createTestMode(16)],
  });
  await publishTestFixture(server, { name: "Spot 250", type: "spot", powerW: 250 });
  await publishTestFixture(server, { brand: "ADJ", name: "Test Hotspot", type: "par" });
  await unpublishFixture(getBackOffice(server), await publishTestFixture(server, { name: "Withdrawn" }));
});

async function searchNames(query: object): Promise<string[]> {
  const { body } = await server.http.get("/search").query(query).expect(200);
  return body.fixtures.map(({ name }: FixtureSummary) => name);
}

test.each([
  ["letter case", "WASH"],
  ["accents", "eclair"],
  ["spacing", "wash600"],
  ["punctuation", "wash-600"],
  ["word order", "600 wash éclair"],
])("search ignores %s", async (_difference, q) => {
  expect(await searchNames({ q })).toEqual(["Éclair Wash 600"]);
});

test("a fixture is found by its alias", async () => {
  expect(await searchNames({ q: "pastry" })).toEqual(["Éclair Wash 600"]);
});

test("a fixture is found by its brand's alias", async () => {
  expect(await searchNames({ q: "american dj" })).toEqual(["Test Hotspot"]);
});

test("a misspelt word is corrected", async () => {
  expect(await searchNames({ q: "eclaar wash" })).toEqual(["Éclair Wash 600"]);
});

test("a wrong number is not corrected", async () => {
  expect(await searchNames({ q: "wash 6000" })).toEqual([]);
});

test("a whole word ranks above a part of one", async () => {
  expect(await searchNames({ q: "spot" })).toEqual(["Spot 250", "Spot 250+", "Test Hotspot"]);
});

test("a plus sign is part of a name", async () => {
  expect(await searchNames({ q: "spot 250+" })).toEqual(["Spot 250+"]);
});

test("a removed fixture is not found", async () => {
  expect(await searchNames({ q: "withdrawn" })).toEqual([]);
});

test.each([
  [{ type: "wash" }, ["Éclair Wash 600"]],
  [{ type: ["wash", "par"] }, ["Test Hotspot", "Éclair Wash 600"]],
  [{ brandId: resolveBrand("ADJ").id }, ["Test Hotspot"]],
  [{ minPowerW: 600 }, ["Éclair Wash 600"]],
  [{ maxPowerW: 250 }, ["Spot 250", "Spot 250+"]],
  [{ footprint: 16 }, ["Spot 250+"]],
  [{ q: "spot", type: "par" }, ["Test Hotspot"]],
])("the filter %o selects %o", async (query, expectedNames) => {
  expect((await searchNames(query)).toSorted()).toEqual(expectedNames);
});

test("limit keeps the best matches", async () => {
  expect(await searchNames({ q: "spot", limit: 1 })).toEqual(["Spot 250"]);
});

test("search text over 200 characters is refused with the limit", async () => {
  const q = "x".repeat(MAX_SEARCH_TEXT_LENGTH + 1);
  const { body } = await server.http.get("/search").query({ q }).expect(400);
  expect(body.message).toContain("limit of 200 characters");
});

test.each([{ type: "torch" }, { minPowerW: "many" }, { footprint: 513 }])(
  "the filter %o is refused",
  async (query) => {
    await server.http.get("/search").query(query).expect(400);
  },
);
