import { expect, test } from "vitest";
import { unpublishFixture } from "../../src/backOffice/editFixtures.js";
import { FIXTURES_PER_PAGE } from "../../src/catalogue/CatalogueService.js";
import { catalogueClock } from "../../src/catalogue/catalogueTables.js";
import { parseSourceRecord } from "../../src/importers/index.js";
import { saveSourceRecords } from "../../src/publishing/inputs.js";
import { publishChanges } from "../../src/publishing/publishChanges.js";
import {
  createTestMode,
  fetchChanges,
  fetchCursor,
  fetchPage,
  getBackOffice,
  publishTestFixture,
} from "../support/catalogue.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();

async function publishManyFixtures(brand: string, fixtureCount: number) {
  const records = Array.from({ length: fixtureCount }, (_, index) =>
    parseSourceRecord({ source: "editor", brand, name: `Model ${index}`, modes: [createTestMode(2)] }),
  );
  await publishChanges(server.database, (transaction) => saveSourceRecords(transaction, records));
}

async function expectNothingToSync(since: string) {
  expect(await fetchChanges(server, since)).toMatchObject({ brands: [], fixtures: [], cursor: since });
}

test("a sync returns only the fixtures changed since the cursor", async () => {
  await publishTestFixture(server, { name: "Earlier" });
  const since = await fetchCursor(server);
  await publishTestFixture(server, { name: "Later" });
  const changes = await fetchChanges(server, since);
  expect(changes.fixtures.map(({ name }) => name)).toEqual(["Later"]);
  await expectNothingToSync(changes.cursor);
});

test("a changed fixture arrives with its brand and all its rows", async () => {
  const since = await fetchCursor(server);
  const ranges = [{ from: 0, to: 255, label: "Red", colours: ["#ff0000"] }];
  const fixtureId = await publishTestFixture(server, {
    name: "Whole",
    valueRangeSets: [ranges],
    modes: [{ name: "Basic", channels: [{ function: "Colour", valueRangeSetIndex: 0 }] }],
    manuals: [{ title: "Manual", url: "https://example.com/manual.pdf" }],
  });
  const page = await fetchPage(server, "/catalogue", { since });
  expect(page).toMatchObject({
    brands: [{ name: "Test Brand", updatedAt: page.cursor }],
    fixtures: [{ id: fixtureId, footprints: [1], updatedAt: page.cursor }],
    modes: [{ fixtureId, name: "Basic", footprint: 1 }],
    channels: [{ modeId: page.modes[0]!.id, number: 1, valueRangeSetId: page.valueRangeSets[0]!.id }],
    valueRangeSets: [{ fixtureId, ranges }],
    media: [{ fixtureId, kind: "manual", fileKey: null, sourceUrl: "https://example.com/manual.pdf" }],
  });
  await expectNothingToSync(page.cursor);
});

test("removing a brand's last fixture syncs both as deleted", async () => {
  const fixtureId = await publishTestFixture(server, { brand: "Short Lived", name: "Only" });
  const since = await fetchCursor(server);
  await unpublishFixture(getBackOffice(server), fixtureId);
  const page = await fetchPage(server, "/catalogue", { since });
  expect(page).toMatchObject({
    brands: [{ name: "Short Lived", deleted: true, fixtureCount: 0 }],
    fixtures: [{ id: fixtureId, deleted: true }],
    modes: [],
    channels: [],
  });
  await expectNothingToSync(page.cursor);
});

test("a sync with nothing changed is under 1 kB with its headers", async () => {
  const { text, headers } = await server.http
    .get("/catalogue")
    .query({ since: await fetchCursor(server) })
    .expect(200);
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  expect(text.length + headerLines.join("").length).toBeLessThan(1000);
});

test("pages deliver each fixture of one large publication once", async () => {
  const since = await fetchCursor(server);
  await publishManyFixtures("Paged", FIXTURES_PER_PAGE * 2 + 1);
  const changes = await fetchChanges(server, since);
  expect(changes.pages.map((page) => page.fixtures.length)).toEqual([
    FIXTURES_PER_PAGE,
    FIXTURES_PER_PAGE,
    1,
  ]);
  expect(new Set(changes.fixtures.map(({ id }) => id)).size).toBe(FIXTURES_PER_PAGE * 2 + 1);
  await expectNothingToSync(changes.cursor);
});

test("a paged read keeps its first page's cursor when a publication interrupts it", async () => {
  const since = await fetchCursor(server);
  await publishManyFixtures("Interrupted", FIXTURES_PER_PAGE + 1);
  const firstPage = await fetchPage(server, "/catalogue", { since });
  await publishTestFixture(server, { name: "Interruption" });
  const lastPage = await fetchPage(server, "/catalogue", { pageToken: firstPage.nextPageToken });
  expect(lastPage.cursor).toBe(firstPage.cursor);
});

test("a brand created during a paged read arrives with its fixture", async () => {
  const since = await fetchCursor(server);
  await publishManyFixtures("Before", FIXTURES_PER_PAGE + 1);
  const { nextPageToken } = await fetchPage(server, "/catalogue", { since });
  await publishTestFixture(server, { brand: "During", name: "New" });
  const lastPage = await fetchPage(server, "/catalogue", { pageToken: nextPageToken });
  expect(lastPage.fixtures.at(-1)!.brandName).toBe("During");
  expect(lastPage.brands.map(({ name }) => name)).toEqual(["During"]);
});

test("a device that syncs during concurrent publications misses no update", async () => {
  const [publisherCount, publicationCount] = [6, 15];
  let cursor = await fetchCursor(server);
  const syncedIds = new Set<string>();
  let finishedCount = 0;
  async function syncDevice() {
    const changes = await fetchChanges(server, cursor);
    for (const { id } of changes.fixtures) syncedIds.add(id);
    cursor = changes.cursor;
  }
  async function runPublisher(_: unknown, publisherIndex: number) {
    for (let index = 0; index < publicationCount; index += 1) {
      await publishTestFixture(server, {
        brand: `Publisher ${publisherIndex}`,
        name: `${publisherIndex} x ${index}`,
      });
    }
    finishedCount += 1;
  }
  const publishers = Promise.all(Array.from({ length: publisherCount }, runPublisher));
  while (finishedCount < publisherCount) await syncDevice();
  await publishers;
  await syncDevice();
  expect(syncedIds.size).toBe(publisherCount * publicationCount);
  await expectNothingToSync(cursor);
});

test("a publication follows the cursor even when the system time is behind it", async () => {
  const since = new Date(Date.now() + 60_000);
  await server.database.update(catalogueClock).set({ stamp: since });
  await publishTestFixture(server, { name: "Behind" });
  const changes = await fetchChanges(server, since.toISOString());
  expect(changes.fixtures.map(({ name }) => name)).toEqual(["Behind"]);
  await expectNothingToSync(changes.cursor);
});

test("a cursor ahead of the clock tells the device to download again", async () => {
  const since = new Date(Date.parse(await fetchCursor(server)) + 1).toISOString();
  const { body } = await server.http.get("/catalogue").query({ since }).expect(409);
  expect(body.code).toBe("cursor_ahead");
});

test.each([
  [{ since: "yesterday" }, "validation_failed"],
  [{ pageToken: "1_2_3" }, "invalid_page_token"],
])("the query %o is refused as %s", async (query, code) => {
  const { body } = await server.http.get("/catalogue").query(query).expect(400);
  expect(body.code).toBe(code);
});
