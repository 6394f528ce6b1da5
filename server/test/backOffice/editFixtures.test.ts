import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { publishRecord, rebuildCatalogue, unpublishFixture } from "../../src/backOffice/editFixtures.js";
import { findFixture } from "../../src/backOffice/findFixture.js";
import { importFiles } from "../../src/backOffice/importFiles.js";
import { exportCatalogue } from "../../src/backOffice/seedFiles.js";
import { fixtureContents } from "../../src/catalogue/catalogueTables.js";
import { createTestMode, fetchFixture, getBackOffice, publishTestFixture } from "../support/catalogue.js";
import { createQlcText, writeTestFile, writeTestFiles } from "../support/fixtureFiles.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();
const backOffice = getBackOffice(server);
const brand = "Test Brand";

async function importFixture(name: string, fields = {}) {
  const path = await writeTestFile("fixture.qxf", createQlcText(name, { powerW: 100, ...fields }));
  return (await importFiles(backOffice, [path])).outcomes[0]!.fixtureId;
}

async function exportText() {
  const path = join(await writeTestFiles({}), "export.ndjson.gz");
  await exportCatalogue(backOffice, path);
  return gunzipSync(await readFile(path)).toString();
}

test("a record with only an IP rating adds it to the imported fixture", async () => {
  const fixtureId = await importFixture("Rated");
  await publishRecord(backOffice, { brand, name: "Rated", ipRating: "IP65" });
  expect(await fetchFixture(server, fixtureId)).toMatchObject({
    ipRating: "IP65",
    powerW: 100,
    source: "qlcplus",
    footprints: [2],
  });
});

test("an editor's record outranks and survives a later import", async () => {
  const fixtureId = await publishTestFixture(server, {
    name: "Corrected",
    powerW: 150,
    modes: [createTestMode(7)],
  });
  await importFixture("Corrected");
  expect(await fetchFixture(server, fixtureId)).toMatchObject({
    powerW: 150,
    source: "editor",
    footprints: [7],
  });
});

test("a second record keeps the fields of the first", async () => {
  const fixtureId = await importFixture("Accumulated");
  await publishRecord(backOffice, { brand, name: "Accumulated", ipRating: "IP65" });
  await publishRecord(backOffice, { brand, name: "Accumulated", weightKg: 4 });
  expect(await fetchFixture(server, fixtureId)).toMatchObject({ ipRating: "IP65", weightKg: 4 });
});

test("null withdraws an editor's value, so that the imported one shows again", async () => {
  const fixtureId = await importFixture("Withdrawn");
  await publishRecord(backOffice, { brand, name: "Withdrawn", powerW: 150 });
  await publishRecord(backOffice, { brand, name: "Withdrawn", powerW: null });
  expect((await fetchFixture(server, fixtureId)).powerW).toBe(100);
});

test("a record without modes for an unknown fixture is refused", async () => {
  await expect(publishRecord(backOffice, { brand, name: "Misspelt", ipRating: "IP65" })).rejects.toThrow(
    "No import lists Test Brand Misspelt",
  );
});

test.each([{ ipRating: "waterproof" }, { powerW: -5 }, { wattage: 100 }])(
  "the field %o is refused by name",
  async (field) => {
    await expect(publishTestFixture(server, { name: "Invalid", ...field })).rejects.toThrow(
      Object.keys(field)[0],
    );
  },
);

test("an unpublished fixture stays removed when it is imported again", async () => {
  const fixtureId = await importFixture("Removed");
  await unpublishFixture(backOffice, fixtureId);
  await importFixture("Removed", { powerW: 120 });
  await server.http.get(`/catalogue/fixtures/${fixtureId}`).expect(404);
});

test("publishing its brand and name lists an unpublished fixture again", async () => {
  const fixtureId = await importFixture("Restored");
  await unpublishFixture(backOffice, fixtureId);
  await publishRecord(backOffice, { brand, name: "Restored" });
  expect((await fetchFixture(server, fixtureId)).channels).toHaveLength(2);
});

test("a fixture is found by brand and name in any case and spacing", async () => {
  const fixtureId = await importFixture("Wash 300");
  expect((await findFixture(server.database, "test brand WASH-300")).id).toBe(fixtureId);
});

test("a name that fits two fixtures is refused with their IDs", async () => {
  await publishTestFixture(server, { brand: "Split", name: "Light Bar" });
  const fixtureId = await publishTestFixture(server, { brand: "Split Light", name: "Bar" });
  await expect(unpublishFixture(backOffice, "Split Light Bar")).rejects.toThrow(fixtureId);
});

test("unpublishing an unknown fixture is refused", async () => {
  await expect(unpublishFixture(backOffice, "Test Brand Unknown")).rejects.toThrow("No fixture matches");
});

test("an export omits unpublished fixtures", async () => {
  await unpublishFixture(backOffice, await importFixture("Unexported"));
  expect(await exportText()).not.toContain("Unexported");
});

test("an export writes an implausible figure as null", async () => {
  await importFixture("Implausible", { powerW: 99_999 });
  const lines = (await exportText()).split("\n");
  expect(JSON.parse(lines.find((line) => line.includes("Implausible"))!).powerW).toBeNull();
});

test("a rebuild publishes again only the fixtures whose derived rows differ", async () => {
  await importFixture("Current");
  const fixtureId = await importFixture("Outdated");
  await server.database
    .update(fixtureContents)
    .set({ contentHash: "outdated" })
    .where(eq(fixtureContents.fixtureId, fixtureId));
  const outcomes = await rebuildCatalogue(backOffice);
  expect(outcomes.filter(({ status }) => status !== "unchanged")).toMatchObject([{ fixtureId }]);
});
