import { describe, expect, it } from "vitest";
import { isFixtureFilePath, MAX_DEFINITION_BYTES } from "../../src/importers/index.js";
import {
  createFile,
  createGdtfDescription,
  createOflFile,
  createQlcFile,
  getCause,
  parseFixture,
} from "./files.js";

describe.each([
  ["QLC+", createQlcFile({ name: "Lumière 1" })],
  ["OFL", createOflFile({ name: "Lumière 1" })],
  ["GDTF", createGdtfDescription({ name: "Lumière 1" })],
])("a %s file", (_format, file) => {
  const { path, bytes } = file;
  const text = Buffer.from(bytes).toString();
  const { record } = parseFixture(file);

  it("imports the same with a byte order mark", () => {
    expect(parseFixture(createFile(path, `\uFEFF${text}`)).record).toEqual(record);
  });

  it("imports the same with CRLF line ends", () => {
    expect(parseFixture(createFile(path, text.replaceAll("\n", "\r\n"))).record).toEqual(record);
  });

  it("imports the same with an upper-case extension", () => {
    const upperCasePath = path.replace(/\.\w+$/, (extension) => extension.toUpperCase());
    expect(parseFixture({ path: upperCasePath, bytes }).record).toEqual(record);
  });

  it("is refused when truncated at any byte", () => {
    for (let length = 1; length < bytes.length; length += 1) {
      expect(getCause({ path, bytes: bytes.subarray(0, length) })).toMatch(/truncated|not UTF-8/);
    }
  });

  it("is refused when empty", () => {
    expect(getCause(createFile(path, ""))).toBe("the file is empty");
  });

  it("is refused when oversized, naming the limit", () => {
    expect(getCause(createFile(path, new Uint8Array(MAX_DEFINITION_BYTES + 1)))).toContain("limit of 20 MB");
  });

  it("is refused when it is not UTF-8, so that no name is garbled", () => {
    expect(getCause(createFile(path, Buffer.from(text, "latin1")))).toBe("the content is not UTF-8 text");
  });
});

describe("parseFixtureFile", () => {
  it.each([
    ["show.qxf", "<Workspace/>", "not a QLC+ fixture definition"],
    ["map.xml", "<FixturesMap/>", "not a GDTF description"],
    ["example/package.json", '{ "name": "example" }', "invalid Open Fixture Library fixture: modes"],
    ["wash.gdtf", "plain text", "not a GDTF file"],
    ["manual.pdf", "%PDF-1.7", "unsupported file type"],
  ])("names the cause when %s has the wrong content", (path, content, cause) => {
    expect(getCause(createFile(path, content))).toContain(cause);
  });

  it("refuses entity declarations", () => {
    const content = `<!DOCTYPE a [<!ENTITY x "x"><!ENTITY y "&x;&x;">]><FixtureDefinition>&y;</FixtureDefinition>`;
    expect(getCause(createFile("wash.qxf", content))).toBe("XML entity declarations are not accepted");
  });

  it("refuses XML that is nested without bound", () => {
    const content = "<a>".repeat(50_000) + "</a>".repeat(50_000);
    expect(getCause(createFile("wash.qxf", content))).toContain("unreadable XML");
  });

  it("names a missing field", () => {
    expect(getCause(createQlcFile({ brand: "" }))).toContain("invalid fixture record: brand");
  });

  it("replaces the characters that PostgreSQL cannot store", () => {
    expect(parseFixture(createOflFile({ name: "Wash\u00001\ud800" })).record.name).toBe("Wash 1\uFFFD");
  });
});

describe("isFixtureFilePath", () => {
  it.each(["a/wash.qxf", "a/WASH.JSON", "wash.gdtf", "description.xml"])("accepts %s", (path) => {
    expect(isFixtureFilePath(path)).toBe(true);
  });

  it.each(["LICENSE", "fixtures/manufacturers.json", "FixturesMap.xml", "__MACOSX/a/._wash.qxf"])(
    "passes over %s",
    (path) => {
      expect(isFixtureFilePath(path)).toBe(false);
    },
  );
});
