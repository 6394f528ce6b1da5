import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { prepareMedia } from "../../src/media/prepareMedia.js";
import { getBackOffice } from "../support/catalogue.js";
import { createManual } from "../support/fixtureFiles.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();
const manual = await prepareMedia(createManual());
await getBackOffice(server).mediaStore.saveMedia(manual);
const path = `/media/${manual.file.fileKey}`;

test("a file is served with its bytes and media type", async () => {
  const { body } = await server.http.get(path).expect(200).expect("Content-Type", "application/pdf");
  expect(body).toEqual(manual.file.content);
});

test("a file is immutable", async () => {
  await server.http.get(path).expect("Cache-Control", /immutable/);
});

test("a Range request gets only those bytes", async () => {
  const { body } = await server.http.get(path).set("Range", "bytes=1-3").expect(206);
  expect(body.toString()).toBe("PDF");
});

test("a Range beyond the end is refused in the common error shape", async () => {
  const { body } = await server.http.get(path).set("Range", "bytes=9999-").expect(416);
  expect(body.code).toBe("range_not_satisfiable");
});

test("an unknown key is not found, and the refusal is not cached", async () => {
  const response = await server.http.get(`/media/${"0".repeat(64)}.pdf`).expect(404);
  expect(response.body.code).toBe("media_not_found");
  expect(response.headers["cache-control"]).toBe("no-store");
});

test.each(["notes.txt", "..%2Fnotes.txt", "..%5Cnotes.txt", `${manual.file.fileKey}%2F..%2F..%2Fnotes.txt`])(
  "the key %s names no file, since only content hashes do",
  async (fileKey) => {
    await writeFile(join(server.config.mediaDirectory, "notes.txt"), "Not a media file");
    const { body } = await server.http.get(`/media/${fileKey}`).expect(404);
    expect(body.code).toBe("media_not_found");
  },
);
