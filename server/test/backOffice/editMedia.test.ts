import { createHash } from "node:crypto";
import { truncate } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "vitest";
import { attachMedia, detachMedia } from "../../src/backOffice/editMedia.js";
import { MAX_MEDIA_FILE_BYTES } from "../../src/config/limits.js";
import {
  fetchChanges,
  fetchCursor,
  fetchFixture,
  fetchIndex,
  getBackOffice,
  publishTestFixture,
} from "../support/catalogue.js";
import { createManual, createPhoto, writeTestFile } from "../support/fixtureFiles.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();
const backOffice = getBackOffice(server);
const photo = await createPhoto();

async function attachContent(
  fixtureId: string,
  fileName: string,
  content: string | Uint8Array,
  options = {},
) {
  return attachMedia(backOffice, fixtureId, await writeTestFile(fileName, content), options);
}

test("a photo is stored under its content hash and served unchanged", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Hashed" });
  await attachContent(fixtureId, "Front.png", photo);
  const fileKey = `${createHash("sha256").update(photo).digest("hex")}.png`;
  expect((await fetchFixture(server, fixtureId)).media).toMatchObject([
    { kind: "photo", title: "Front", fileKey, bytes: photo.length },
  ]);
  expect((await server.http.get(`/media/${fileKey}`)).body).toEqual(photo);
});

test("a photo's thumbnail fits in 256 pixels", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Thumbnail" });
  await attachContent(fixtureId, "Front.png", photo);
  const { body } = await server.http.get(`/media/${(await fetchFixture(server, fixtureId)).thumbnailKey}`);
  expect(await sharp(body).metadata()).toMatchObject({ width: 256, height: 192 });
});

test("the first photo stays the fixture's thumbnail", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Gallery" });
  await attachContent(fixtureId, "Front.png", photo);
  await attachContent(fixtureId, "Back.png", await createPhoto("blue"));
  const { thumbnailKey, media } = await fetchFixture(server, fixtureId);
  expect(media).toMatchObject([{ title: "Front", thumbnailKey }, { title: "Back" }]);
});

test("an attached manual reaches the next sync", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Documented" });
  const since = await fetchCursor(server);
  await attachContent(fixtureId, "um.pdf", createManual(), { title: "User manual" });
  const { pages } = await fetchChanges(server, since);
  expect(pages).toMatchObject([{ media: [{ fixtureId, kind: "manual", title: "User manual" }] }]);
});

test("attaching the same file again changes nothing", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Repeated" });
  await attachContent(fixtureId, "Front.png", photo);
  expect((await attachContent(fixtureId, "Front.png", photo)).status).toBe("unchanged");
});

test("the index counts a file that two fixtures share once", async () => {
  for (const name of ["First", "Second"]) {
    const fixtureId = await publishTestFixture(server, { brand: "Sharing", name });
    await attachContent(fixtureId, "Manual.pdf", createManual());
  }
  const brand = (await fetchIndex(server)).brands.find(({ name }) => name === "Sharing");
  expect(brand).toMatchObject({ manualBytes: createManual().length, photoBytes: 0 });
});

test("the index's photo size includes thumbnails", async () => {
  const fixtureId = await publishTestFixture(server, { brand: "Pictured", name: "Model" });
  await attachContent(fixtureId, "Front.png", photo);
  const [media] = (await fetchFixture(server, fixtureId)).media;
  const brand = (await fetchIndex(server)).brands.find(({ name }) => name === "Pictured");
  expect(brand?.photoBytes).toBe(photo.length + media!.thumbnailBytes!);
});

test("the content decides a file's type, not its extension", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Misnamed" });
  await attachContent(fixtureId, "photo.pdf", photo);
  expect((await fetchFixture(server, fixtureId)).media).toMatchObject([{ kind: "photo" }]);
});

test.each([
  ["page.pdf", "<html>Not found</html>", /expected JPEG, PNG, WebP or PDF/],
  ["drawing.svg", '<svg xmlns="http://www.w3.org/2000/svg"/>', /expected JPEG, PNG, WebP or PDF/],
  ["truncated.pdf", createManual().subarray(0, 20), /truncated\.pdf: the PDF is truncated/],
  ["truncated.png", photo.subarray(0, photo.length / 2), /truncated\.png: the image cannot be decoded/],
])("%s is refused with its cause", async (fileName, content, cause) => {
  const fixtureId = await publishTestFixture(server, { name: "Refusing" });
  await expect(attachContent(fixtureId, fileName, content)).rejects.toThrow(cause);
  expect((await fetchFixture(server, fixtureId)).media).toEqual([]);
});

test("a file over 100 MB is refused with the limit", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Oversized" });
  const path = await writeTestFile("large.pdf", createManual());
  await truncate(path, MAX_MEDIA_FILE_BYTES + 1);
  await expect(attachMedia(backOffice, fixtureId, path)).rejects.toThrow("limit of 100 MB");
});

test("a detached photo leaves the fixture", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Detached" });
  await attachContent(fixtureId, "Front.png", photo);
  await detachMedia(backOffice, fixtureId, "Front");
  expect(await fetchFixture(server, fixtureId)).toMatchObject({ media: [], thumbnailKey: null });
});

test("a title that two files share detaches neither", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Ambiguous" });
  await attachContent(fixtureId, "Front.png", photo);
  await attachContent(fixtureId, "Front.png", await createPhoto("blue"));
  await expect(detachMedia(backOffice, fixtureId, "Front")).rejects.toThrow("Give one file key");
  expect((await fetchFixture(server, fixtureId)).media).toHaveLength(2);
});
