import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { beforeAll, describe, expect, test } from "vitest";
import { exportCatalogue, seedCatalogue, SHIPPED_SEED_PATH } from "../../src/backOffice/seedFiles.js";
import type { FixtureSummary } from "../../src/catalogue/catalogueSchemas.js";
import { fetchChanges, fetchCursor, fetchIndex, getBackOffice } from "../support/catalogue.js";
import { writeTestFile, writeTestFiles } from "../support/fixtureFiles.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();
const emptyServer = await useTestServer();
beforeAll(() => seedCatalogue(getBackOffice(server), SHIPPED_SEED_PATH));

async function searchFullNames(q: string): Promise<string[]> {
  const { body } = await server.http.get("/search").query({ q, limit: 500 }).expect(200);
  return body.fixtures.map(({ brandName, name }: FixtureSummary) => `${brandName} ${name}`);
}

test("the seed publishes at least 1,700 fixtures of at least 170 brands", async () => {
  const { fixtures, brands } = await fetchIndex(server);
  expect(fixtures.length).toBeGreaterThanOrEqual(1700);
  expect(brands.length).toBeGreaterThanOrEqual(170);
});

test("the index and every brand download are at most 4 MB on the wire", async () => {
  const { headers } = await server.http.get("/catalogue/index");
  const { brands } = await fetchIndex(server);
  const brandBytes = brands.reduce((sum, { downloadBytes }) => sum + downloadBytes, 0);
  expect(Number(headers["content-length"]) + brandBytes).toBeLessThanOrEqual(4_000_000);
});

test("every row of the catalogue has its own ID", async () => {
  const { pages } = await fetchChanges(server);
  for (const table of ["brands", "fixtures", "modes", "channels", "valueRangeSets", "media"] as const) {
    const ids = pages.flatMap((page) => page[table].map(({ id }) => id));
    expect(new Set(ids).size).toBe(ids.length);
  }
});

test("seeding a catalogue that is not empty changes nothing", async () => {
  const cursor = await fetchCursor(server);
  expect(await seedCatalogue(getBackOffice(server), SHIPPED_SEED_PATH)).toBeNull();
  expect(await fetchCursor(server)).toBe(cursor);
});

test("exporting the seeded catalogue reproduces the seed", async () => {
  const path = join(await writeTestFiles({}), "export.ndjson.gz");
  await exportCatalogue(getBackOffice(server), path);
  expect(gunzipSync(await readFile(path)).equals(gunzipSync(await readFile(SHIPPED_SEED_PATH)))).toBe(true);
});

test.each([
  ["is truncated", (await readFile(SHIPPED_SEED_PATH)).subarray(0, 200_000)],
  ["is not gzip", Buffer.from("plain text")],
  ["has an invalid record", gzipSync('{"name":"No brand"}\n')],
])("a seed file that %s leaves the catalogue empty", async (_cause, content) => {
  const path = await writeTestFile("seed.ndjson.gz", content);
  await expect(seedCatalogue(getBackOffice(emptyServer), path)).rejects.toThrow("not a whole seed file");
  expect((await fetchIndex(emptyServer)).fixtures).toEqual([]);
});

describe("searching the seed", () => {
  test.each([
    ["mac aura", /^Martin MAC Aura$/],
    ["aura martin", /^Martin MAC Aura$/],
    ["macaura", /^Martin MAC Aura$/],
    ["sharpi", /^Clay ?Paky Sharpy$/i],
    ["source 4 lustr", /^ETC Source Four.*Lustr/],
    ["adj mega hex", /Mega Hex Par$/i],
    ["b eye k20", /B-EYE K20$/i],
    ["par64", /PAR ?64/i],
  ])('"%s" finds the intended fixture in the top three', async (q, expectedName) => {
    expect((await searchFullNames(q)).slice(0, 3)).toContainEqual(expect.stringMatching(expectedName));
  });

  test('"robe 600" puts Robe\'s fixtures before any strobe', async () => {
    const names = await searchFullNames("robe 600");
    const lastRobeIndex = names.findLastIndex((name) => name.startsWith("Robe "));
    expect(lastRobeIndex).toBeGreaterThanOrEqual(0);
    expect(names.slice(0, lastRobeIndex).filter((name) => /strobe/i.test(name))).toEqual([]);
  });
});
