import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { isPublicAddress } from "../../src/backOffice/downloadFile.js";
import { unpublishFixture } from "../../src/backOffice/editFixtures.js";
import { mirrorManuals } from "../../src/backOffice/mirrorManuals.js";
import { MAX_MEDIA_FILE_BYTES } from "../../src/config/limits.js";
import { fetchFixture, getBackOffice, publishTestFixture } from "../support/catalogue.js";
import { createManual } from "../support/fixtureFiles.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();
const backOffice = getBackOffice(server);
const LOOPBACK_POLICY = { isAllowedAddress: (address: string) => address === "127.0.0.1", timeoutMs: 30_000 };

/** Starts a loopback server that stands in for a manufacturer's site, and publishes a fixture that links to it. */
async function linkManual(respond: RequestListener) {
  const requestedPaths: string[] = [];
  const site = createServer((request, response) => {
    requestedPaths.push(request.url!);
    respond(request, response);
  });
  await once(site.listen(0, "127.0.0.1"), "listening");
  const { port } = site.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}/manual`;
  const fixtureId = await publishTestFixture(server, {
    name: `Port ${port}`,
    manuals: [{ title: "Manual", url }],
  });
  onTestFinished(async () => {
    await unpublishFixture(backOffice, fixtureId);
    site.close();
    site.closeAllConnections();
  });
  return { fixtureId, url, requestedPaths };
}

const sendManual: RequestListener = (_request, response) => response.end(createManual());

const redirectToManual: RequestListener = (request, response) => {
  if (request.url === "/manual") response.writeHead(302, { Location: "/moved.pdf" }).end();
  else sendManual(request, response);
};

const sendEndlessBody: RequestListener = (_request, response) => {
  const chunk = Buffer.alloc(1024 * 1024);
  response.on("drain", () => response.write(chunk)).write(chunk);
};

test("a mirrored manual keeps its ID and URL and gains a file", async () => {
  const { fixtureId } = await linkManual(sendManual);
  const [link] = (await fetchFixture(server, fixtureId)).media;
  await mirrorManuals(backOffice, LOOPBACK_POLICY);
  const [manual] = (await fetchFixture(server, fixtureId)).media;
  expect(manual).toEqual({ ...link, fileKey: expect.any(String), bytes: createManual().length });
  expect((await server.http.get(`/media/${manual!.fileKey}`)).body).toEqual(createManual());
});

test("a second run does not download a mirrored manual again", async () => {
  const { requestedPaths } = await linkManual(sendManual);
  await mirrorManuals(backOffice, LOOPBACK_POLICY);
  await mirrorManuals(backOffice, LOOPBACK_POLICY);
  expect(requestedPaths).toEqual(["/manual"]);
});

test("a redirect is followed", async () => {
  await linkManual(redirectToManual);
  expect(await mirrorManuals(backOffice, LOOPBACK_POLICY)).toEqual({ mirroredCount: 1, failures: [] });
});

test("a host that the address check refuses is never contacted", async () => {
  const { requestedPaths } = await linkManual(sendManual);
  const { failures } = await mirrorManuals(backOffice, { ...LOOPBACK_POLICY, isAllowedAddress: () => false });
  expect(failures).toMatchObject([{ cause: expect.stringContaining("non-public address") }]);
  expect(requestedPaths).toEqual([]);
});

test("the address check applies again after a redirect", async () => {
  const { requestedPaths } = await linkManual(redirectToManual);
  const isAllowedAddress = () => requestedPaths.length === 0;
  const { failures } = await mirrorManuals(backOffice, { ...LOOPBACK_POLICY, isAllowedAddress });
  expect(failures).toMatchObject([{ cause: expect.stringContaining("non-public address") }]);
  expect(requestedPaths).toEqual(["/manual"]);
});

test.each<[string, RequestListener, string]>([
  ["a web page", (_request, response) => response.end("<html></html>"), "expected PDF"],
  ["an error status", (_request, response) => response.writeHead(404).end(), "status 404"],
  [
    "a redirect loop",
    (_request, response) => response.writeHead(302, { Location: "/manual" }).end(),
    "more than 5 times",
  ],
  [
    "a redirect to another protocol",
    (_request, response) => response.writeHead(302, { Location: "data:,text" }).end(),
    "protocol data:",
  ],
  [
    "a declared size over the limit",
    (_request, response) =>
      response.writeHead(200, { "Content-Length": MAX_MEDIA_FILE_BYTES + 1 }).flushHeaders(),
    "limit of 100 MB",
  ],
  ["an endless body", sendEndlessBody, "limit of 100 MB"],
  [
    "a dropped connection",
    (_request, response) => response.write("%PDF-1.4", () => response.destroy()),
    "aborted",
  ],
])("%s is skipped with its cause and leaves the link", async (_response, respond, cause) => {
  const { fixtureId, url } = await linkManual(respond);
  const { failures } = await mirrorManuals(backOffice, LOOPBACK_POLICY);
  expect(failures).toEqual([{ url, cause: expect.stringContaining(cause) }]);
  expect((await fetchFixture(server, fixtureId)).media).toMatchObject([{ fileKey: null, sourceUrl: url }]);
});

test("a stalled download is skipped at the timeout", async () => {
  await linkManual((_request, response) => response.write("%PDF-1.4"));
  const { failures } = await mirrorManuals(backOffice, { ...LOOPBACK_POLICY, timeoutMs: 200 });
  expect(failures).toMatchObject([{ cause: expect.stringContaining("timeout") }]);
});

test("a failed download does not stop the others", async () => {
  await linkManual((_request, response) => response.writeHead(500).end());
  await linkManual(sendManual);
  expect((await mirrorManuals(backOffice, LOOPBACK_POLICY)).mirroredCount).toBe(1);
});

// `isPublicAddress` only classifies text; these cases open no connection.
test.each([
  ["127.0.0.1", false],
  ["0.0.0.0", false],
  ["10.1.2.3", false],
  ["192.168.1.2", false],
  ["169.254.1.2", false],
  ["100.64.1.2", false],
  ["::1", false],
  ["fd12::1", false],
  ["::ffff:10.1.2.3", false],
  ["93.184.215.14", true],
  ["2606:2800:21f::1", true],
])("whether %s is a public address is %s", (address, expected) => {
  expect(isPublicAddress(address)).toBe(expected);
});
