import { win32 } from "node:path";
import { buildSourceRecord, type FixtureDefinition } from "./definition.js";
import { readArchiveEntry } from "./gdtf/archive.js";
import { readGdtfDefinition } from "./gdtf/readGdtfDefinition.js";
import { ImportError } from "./ImportError.js";
import { assertWithinSize, MAX_DEFINITION_BYTES, MAX_GDTF_BYTES } from "./limits.js";
import { formatManufacturerKey, getOflKeys } from "./ofl/keys.js";
import { readOflDefinition } from "./ofl/readOflDefinition.js";
import { oflRedirectSchema } from "./ofl/schema.js";
import { readQlcDefinition } from "./qlcplus/readQlcDefinition.js";
import type { SourceRecord } from "./sourceRecord.js";
import { collapseWhitespace, decodeText } from "./text.js";
import { validateInput } from "./validation.js";
import { parseXml } from "./xml.js";

export interface FixtureFile {
  /** The whole path, on disk or inside an archive: an OFL file takes its brand from its directory. */
  readonly path: string;
  readonly bytes: Uint8Array;
}

export interface Thumbnail {
  readonly fileName: string;
  readonly bytes: Uint8Array;
}

export interface ParsedFixture {
  readonly kind: "fixture";
  readonly path: string;
  readonly record: SourceRecord;
  readonly thumbnail: Thumbnail | null;
  readonly warnings: string[];
}

/** An OFL file that gives another name to the fixture at `redirectTo`, a `<manufacturer>/<fixture>` key. */
export interface ParsedRedirect {
  readonly kind: "redirect";
  readonly path: string;
  readonly brand: string;
  readonly name: string;
  readonly redirectTo: string;
}

export interface ParseFailure {
  readonly kind: "error";
  readonly path: string;
  readonly cause: string;
}

export type ParsedFile = ParsedFixture | ParsedRedirect | ParseFailure;

const EXTENSIONS = [".qxf", ".json", ".gdtf", ".xml"];
/** The libraries keep these beside their definitions. */
const INDEX_FILE_NAMES = ["index.json", "register.json", "manufacturers.json", "fixturesmap.xml"];
const MAX_CAUSE_LENGTH = 300;

// The win32 functions accept both path separators.
function getExtension(path: string): string {
  return win32.extname(path).toLowerCase();
}

/** Tells whether a file found in a directory or an archive is worth parsing. */
export function isFixtureFilePath(path: string): boolean {
  const fileName = win32.basename(path).toLowerCase();
  return (
    EXTENSIONS.includes(getExtension(path)) &&
    !fileName.startsWith(".") &&
    !INDEX_FILE_NAMES.includes(fileName)
  );
}

export function getMaxFileBytes(path: string): number {
  return getExtension(path) === ".gdtf" ? MAX_GDTF_BYTES : MAX_DEFINITION_BYTES;
}

function buildFixture(
  path: string,
  definition: FixtureDefinition,
  thumbnail: Thumbnail | null = null,
): ParsedFixture {
  return { kind: "fixture", path, thumbnail, ...buildSourceRecord(definition) };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`malformed or truncated JSON: ${(error as SyntaxError).message}`);
  }
}

function parseOflFile({ path, bytes }: FixtureFile): ParsedFile {
  const json = parseJson(decodeText(bytes));
  const brand = formatManufacturerKey(getOflKeys(path).manufacturerKey);
  if (json instanceof Object && "redirectTo" in json) {
    return {
      kind: "redirect",
      path,
      brand,
      ...validateInput(oflRedirectSchema, json, "Open Fixture Library redirect"),
    };
  }
  return buildFixture(path, readOflDefinition(json, brand));
}

function parseGdtfArchive({ path, bytes }: FixtureFile): ParsedFixture {
  const description = readArchiveEntry(bytes, "description.xml");
  if (!description) throw new ImportError("not a GDTF file: expected a zip archive with a description.xml");
  const definition = readGdtfDefinition(parseXml(decodeText(description)));
  const { thumbnailFileName: fileName } = definition;
  const thumbnailBytes = fileName === null ? null : readArchiveEntry(bytes, fileName);
  return buildFixture(
    path,
    definition,
    fileName && thumbnailBytes ? { fileName, bytes: thumbnailBytes } : null,
  );
}

function parseByExtension(file: FixtureFile): ParsedFile {
  const { path, bytes } = file;
  assertWithinSize(bytes.length, getMaxFileBytes(path), "the file");
  if (bytes.length === 0) throw new ImportError("the file is empty");
  switch (getExtension(path)) {
    case ".qxf":
      return buildFixture(path, readQlcDefinition(parseXml(decodeText(bytes))));
    case ".json":
      return parseOflFile(file);
    case ".gdtf":
      return parseGdtfArchive(file);
    case ".xml":
      return buildFixture(path, readGdtfDefinition(parseXml(decodeText(bytes))));
    default:
      throw new ImportError(`unsupported file type: expected ${EXTENSIONS.join(", ")}`);
  }
}

/** Parses one QLC+, OFL or GDTF file. Never throws, so that a bad file cannot stop an import. */
export function parseFixtureFile(file: FixtureFile): ParsedFile {
  try {
    return parseByExtension(file);
  } catch (error) {
    const cause = error instanceof ImportError ? error.message : `unexpected failure: ${String(error)}`;
    return { kind: "error", path: file.path, cause: collapseWhitespace(cause).slice(0, MAX_CAUSE_LENGTH) };
  }
}
