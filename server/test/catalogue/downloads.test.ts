import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { unpublishFixture } from "../../src/backOffice/editFixtures.js";
import { resolveBrand } from "../../src/importers/index.js";
import { fetchIndex, fetchPage, getBackOffice, publishTestFixture } from "../support/catalogue.js";
import { startServer, useTestServer } from "../support/testServer.js";

const server = await useTestServer();

function getBrandPath(brand: string) {
  return `/catalogue/brands/${resolveBrand(brand).id}`;
}

test("a brand download holds that brand's listed fixtures only", async () => {
  await publishTestFixture(server, { brand: "Alpha", name: "Listed" });
  await publishTestFixture(server, { brand: "Beta", name: "Other" });
  await unpublishFixture(
    getBackOffice(server),
    await publishTestFixture(server, { brand: "Alpha", name: "Removed" }),
  );
  expect(await fetchPage(server, getBrandPath("Alpha"))).toMatchObject({
    brands: [{ name: "Alpha", fixtureCount: 1 }],
    fixtures: [{ name: "Listed" }],
    nextPageToken: null,
  });
});

test("the index states the size of a brand's download on the wire", async () => {
  await publishTestFixture(server, { brand: "Sized", name: "Model" });
  const { headers } = await server.http.get(getBrandPath("Sized")).expect("Content-Encoding", "gzip");
  const brand = (await fetchIndex(server)).brands.find(({ name }) => name === "Sized");
  expect(brand?.downloadBytes).toBe(Number(headers["content-length"]));
});

test("the index omits a removed fixture and its emptied brand", async () => {
  await unpublishFixture(
    getBackOffice(server),
    await publishTestFixture(server, { brand: "Emptied", name: "Gone" }),
  );
  expect(JSON.stringify(await fetchIndex(server))).not.toMatch(/Emptied|Gone/);
});

test("a client that does not accept gzip gets plain JSON", async () => {
  await publishTestFixture(server, { brand: "Plain", name: "Model" });
  const { headers, body } = await server.http.get(getBrandPath("Plain")).set("Accept-Encoding", "identity");
  expect(headers["content-encoding"]).toBeUndefined();
  expect(body.fixtures).toHaveLength(1);
});

test.each(["/catalogue/index", getBrandPath("Cached")])(
  "%s answers 304 to its current ETag",
  async (path) => {
    await publishTestFixture(server, { brand: "Cached", name: "Model" });
    const { headers } = await server.http.get(path).expect(200);
    await server.http.get(path).set("If-None-Match", headers.etag!).expect(304);
  },
);

test("a brand's ETag survives a change to another brand", async () => {
  await publishTestFixture(server, { brand: "Stable", name: "Model" });
  const { headers } = await server.http.get(getBrandPath("Stable"));
  await publishTestFixture(server, { brand: "Unrelated", name: "Model" });
  await server.http.get(getBrandPath("Stable")).set("If-None-Match", headers.etag!).expect(304);
});

test.each([
  ["/catalogue/index", "First"],
  [getBrandPath("Shared"), "Second"],
  ["/search?q=shared", "Third"],
])("%s is fresh after another server's publication", async (path, name) => {
  const otherServer = await startServer(server.environment);
  onTestFinished(otherServer.close);
  await publishTestFixture(server, { brand: "Shared", name: "Model" });
  await server.http.get(path).expect(200);
  await publishTestFixture(otherServer, { brand: "Shared", name });
  const { body } = await server.http.get(path).expect(200);
  expect(body.fixtures).toContainEqual(expect.objectContaining({ brandName: "Shared", name }));
});

test("fifty clients behind one address download without being throttled", async () => {
  await publishTestFixture(server, { brand: "Popular", name: "Model" });
  const paths = ["/catalogue/index", ...Array<string>(10).fill(getBrandPath("Popular"))];
  const statuses = new Set<number>();
  async function downloadPaths() {
    for (const path of paths) statuses.add((await server.http.get(path)).status);
  }
  await Promise.all(Array.from({ length: 50 }, downloadPaths));
  expect([...statuses]).toEqual([200]);
});

test("one fixture is served with its brand and rows", async () => {
  const fixtureId = await publishTestFixture(server, { brand: "Single", name: "Model" });
  const page = await fetchPage(server, `/catalogue/fixtures/${fixtureId}`);
  expect(page).toMatchObject({ brands: [{ name: "Single" }], fixtures: [{ id: fixtureId }] });
  expect(page.channels.map(({ number }) => number)).toEqual([1, 2, 3, 4]);
});

test("a removed fixture is not found", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Withdrawn" });
  await unpublishFixture(getBackOffice(server), fixtureId);
  const { body } = await server.http.get(`/catalogue/fixtures/${fixtureId}`).expect(404);
  expect(body.code).toBe("fixture_not_found");
});

test("an unknown brand is not found", async () => {
  const { body } = await server.http.get(`/catalogue/brands/${randomUUID()}`).expect(404);
  expect(body.code).toBe("brand_not_found");
});

test.each(["brands", "fixtures"])("a malformed ID under /catalogue/%s is refused", async (collection) => {
  await server.http.get(`/catalogue/${collection}/martin`).expect(400);
});
