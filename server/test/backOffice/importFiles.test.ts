import { truncate } from "node:fs/promises";
import { basename, join } from "node:path";
import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";
import { importFiles } from "../../src/backOffice/importFiles.js";
import { MAX_UNPACKED_ARCHIVE_BYTES } from "../../src/config/limits.js";
import { MAX_DEFINITION_BYTES } from "../../src/importers/index.js";
import { fetchChanges, fetchCursor, fetchFixture, fetchIndex, getBackOffice } from "../support/catalogue.js";
import {
  createGdtfArchive,
  createOflText,
  createPhoto,
  createQlcText,
  writeTestFile,
  writeTestFiles,
} from "../support/fixtureFiles.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();
const backOffice = getBackOffice(server);

async function importContents(contentsByPath: Record<string, string | Uint8Array>, options = {}) {
  return importFiles(backOffice, [await writeTestFiles(contentsByPath)], options);
}

/** Returns a one-entry archive whose central directory declares another unpacked size. */
function createArchiveDeclaring(unpackedBytes: number) {
  const archive = Buffer.from(zipSync({ "entry.qxf": strToU8(createQlcText("Declared")) }));
  archive.writeUInt32LE(unpackedBytes, archive.lastIndexOf("PK\x01\x02") + 24);
  return archive;
}

test("a directory is searched recursively, and its other files are ignored", async () => {
  const report = await importContents({
    "a/b/nested.qxf": createQlcText("Nested"),
    "test-brand/other.json": createOflText("Other"),
    "README.md": "Text",
  });
  expect(report.outcomes.map(({ fullName }) => fullName).toSorted()).toEqual([
    "Test Brand Nested",
    "Test Brand Other",
  ]);
  expect(report.skippedFiles).toEqual([]);
});

test("a zip archive imports like a directory", async () => {
  const archive = zipSync({ "library/test-brand/zipped.json": strToU8(createOflText("Zipped")) });
  const report = await importFiles(backOffice, [await writeTestFile("LIBRARY.ZIP", archive)]);
  expect(report.outcomes).toMatchObject([{ fullName: "Test Brand Zipped", status: "added" }]);
});

test("a file with a byte order mark, CRLF and an upper-case extension imports like the clean file", async () => {
  await importContents({ "clean.qxf": createQlcText("Windows") });
  const report = await importContents({
    "SAVED.QXF": `\uFEFF${createQlcText("Windows").replaceAll("\n", "\r\n")}`,
  });
  expect(report).toMatchObject({ outcomes: [{ status: "unchanged" }], skippedFiles: [] });
});

test("importing the same files again changes no updatedAt", async () => {
  const files = { "repeated.qxf": createQlcText("Repeated") };
  await importContents(files);
  const before = await fetchChanges(server);
  await importContents(files);
  expect(await fetchChanges(server)).toEqual(before);
});

test("a changed file replaces its fixture's rows and keeps its IDs", async () => {
  const { outcomes } = await importContents({ "edited.qxf": createQlcText("Edited", { footprint: 4 }) });
  const before = await fetchFixture(server, outcomes[0]!.fixtureId);
  const report = await importContents({ "edited.qxf": createQlcText("Edited", { footprint: 2 }) });
  expect(report.outcomes).toMatchObject([{ fixtureId: before.id, status: "changed" }]);
  expect(await fetchFixture(server, before.id)).toMatchObject({
    modes: [{ id: before.modes[0]!.id, footprint: 2 }],
    channels: before.channels.slice(0, 2),
  });
});

test("a dry run reports the outcome and changes nothing", async () => {
  const cursor = await fetchCursor(server);
  const files = { "rehearsed.qxf": createQlcText("Rehearsed") };
  expect((await importContents(files, { dryRun: true })).outcomes).toMatchObject([{ status: "added" }]);
  expect(await fetchCursor(server)).toBe(cursor);
  expect((await importContents(files)).outcomes).toMatchObject([{ status: "added" }]);
});

test.each([
  ["QLC+ first", ["qlc", "ofl"]],
  ["OFL first", ["ofl", "qlc"]],
] as const)("OFL supplies the modes and QLC+ fills the gaps when imported %s", async (name, order) => {
  const files = {
    qlc: { "shared.qxf": createQlcText(name, { footprint: 2, powerW: 100, weightKg: 5 }) },
    ofl: { "test-brand/shared.json": createOflText(name, { footprint: 3, powerW: 200 }) },
  };
  await importContents(files[order[0]]);
  const { outcomes } = await importContents(files[order[1]]);
  expect(await fetchFixture(server, outcomes[0]!.fixtureId)).toMatchObject({
    source: "ofl",
    footprints: [3],
    powerW: 200,
    weightKg: 5,
  });
});

test("sources that disagree on footprints are reported", async () => {
  const { warnings } = await importContents({
    "disputed.qxf": createQlcText("Disputed", { footprint: 2 }),
    "test-brand/disputed.json": createOflText("Disputed", { footprint: 3 }),
  });
  expect(warnings).toEqual([expect.stringMatching(/^Test Brand Disputed: footprints differ/)]);
});

test("a brand spelled in two ways is published under its commoner spelling", async () => {
  await importContents({ "1.qxf": createQlcText("One", { brand: "TwoWords" }) });
  await importContents({
    "2.qxf": createQlcText("Two", { brand: "Two-Words" }),
    "3.qxf": createQlcText("Three", { brand: "Two-Words" }),
  });
  const brandNames = (await fetchIndex(server)).fixtures.map(({ brandName }) => brandName);
  expect(brandNames.filter((name) => name.startsWith("Two"))).toEqual([
    "Two-Words",
    "Two-Words",
    "Two-Words",
  ]);
});

test("a GDTF thumbnail becomes the fixture's photo", async () => {
  const photo = await createPhoto();
  const { outcomes } = await importContents({ "pictured.gdtf": createGdtfArchive("Pictured", photo) });
  const { media } = await fetchFixture(server, outcomes[0]!.fixtureId);
  expect((await server.http.get(`/media/${media[0]!.fileKey}`)).body).toEqual(photo);
});

test("a newer GDTF file's thumbnail replaces the older one", async () => {
  await importContents({ "old.gdtf": createGdtfArchive("Repainted", await createPhoto("red")) });
  const { outcomes } = await importContents({
    "new.gdtf": createGdtfArchive("Repainted", await createPhoto("blue")),
  });
  expect(outcomes).toMatchObject([{ status: "changed" }]);
  expect((await fetchFixture(server, outcomes[0]!.fixtureId)).media).toHaveLength(1);
});

test("a damaged GDTF thumbnail gives a warning, and the fixture is imported", async () => {
  const thumbnail = (await createPhoto()).subarray(0, 100);
  expect(await importContents({ "damaged.gdtf": createGdtfArchive("Damaged", thumbnail) })).toMatchObject({
    outcomes: [{ status: "added" }],
    warnings: [expect.stringContaining("thumbnail picture.png ignored")],
  });
});

test.each([
  ["truncated.qxf", createQlcText("Truncated").slice(0, 300), /XML/],
  ["photo.qxf", await createPhoto(), /\w/],
  ["empty.json", "", /empty/],
  ["truncated.zip", zipSync({ "a.qxf": strToU8(createQlcText("Cut")) }).subarray(0, 100), /zip/],
  ["documents.zip", zipSync({ "notes.txt": strToU8("Text") }), /contains no/],
  ["huge.zip", createArchiveDeclaring(MAX_UNPACKED_ARCHIVE_BYTES + 1), /limit of 500 MB/],
])("%s is skipped with its cause, and the other file is imported", async (fileName, content, cause) => {
  const report = await importContents({ [fileName]: content, "good.qxf": createQlcText("Good") });
  expect(report.skippedFiles.map(({ path }) => basename(path))).toEqual([fileName]);
  expect(report.skippedFiles[0]!.cause).toMatch(cause);
  expect(report.outcomes).toMatchObject([{ fullName: "Test Brand Good" }]);
});

test("an archive entry that is larger than it declares is skipped", async () => {
  const report = await importContents({ "library.zip": createArchiveDeclaring(10) });
  expect(report).toMatchObject({
    outcomes: [],
    skippedFiles: [{ cause: expect.stringContaining("too many bytes") }],
  });
});

test("an oversized file is skipped with the limit", async () => {
  const path = await writeTestFile("large.qxf", "");
  await truncate(path, MAX_DEFINITION_BYTES + 1);
  const { skippedFiles } = await importFiles(backOffice, [path]);
  expect(skippedFiles).toEqual([{ path, cause: expect.stringContaining("limit of 20 MB") }]);
});

test("a missing path is skipped with its cause", async () => {
  const path = join(await writeTestFiles({}), "missing.qxf");
  const { skippedFiles } = await importFiles(backOffice, [path]);
  expect(skippedFiles).toEqual([{ path, cause: expect.stringContaining("no such file") }]);
});
