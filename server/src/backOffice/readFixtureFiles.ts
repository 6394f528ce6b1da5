import { readdir, readFile, stat } from "node:fs/promises";
import { extname, join, resolve } from "node:path";
import { buffer } from "node:stream/consumers";
import { type Entry, openPromise, type ZipFile } from "yauzl";
import { getErrorMessage } from "../getErrorMessage.js";
import { formatMegabytes, MAX_UNPACKED_ARCHIVE_BYTES } from "../config/limits.js";
import { getMaxFileBytes, isFixtureFilePath, type ParsedFile, parseFixtureFile } from "../importers/index.js";
import type { ProgressListener } from "../publishing/publishChanges.js";

/** A file on disk or in an archive. `readBytes` rejects with the cause if the file must be skipped. */
interface FoundFile {
  readonly path: string;
  readonly readBytes: () => Promise<Uint8Array>;
}

/** Finds and parses the fixture files in files, directories and zip archives. Failures become error results. */
export async function readFixtureFiles(
  paths: readonly string[],
  onFileRead: ProgressListener,
): Promise<ParsedFile[]> {
  const openArchives: ZipFile[] = [];
  try {
    const foundFiles: FoundFile[] = [];
    for (const path of paths) foundFiles.push(...(await findFiles(resolve(path), openArchives)));
    const parsedFiles: ParsedFile[] = [];
    for (const file of foundFiles) {
      parsedFiles.push(await parseFoundFile(file));
      onFileRead(parsedFiles.length, foundFiles.length);
    }
    return parsedFiles;
  } finally {
    for (const archive of openArchives) archive.close();
  }
}

async function parseFoundFile({ path, readBytes }: FoundFile): Promise<ParsedFile> {
  try {
    return parseFixtureFile({ path, bytes: await readBytes() });
  } catch (error) {
    return { kind: "error", path, cause: getErrorMessage(error) };
  }
}

async function findFiles(path: string, openArchives: ZipFile[]): Promise<FoundFile[]> {
  try {
    const stats = await stat(path);
    if (stats.isDirectory()) return requireFiles(await findDirectoryFiles(path, openArchives));
    if (!stats.isFile()) throw new Error("not a regular file");
    if (isArchivePath(path)) return requireFiles(await findArchiveFiles(path, openArchives));
    return [createFoundFile(path, stats.size, () => readFile(path))];
  } catch (error) {
    return [{ path, readBytes: () => Promise.reject(error) }];
  }
}

async function findDirectoryFiles(directory: string, openArchives: ZipFile[]): Promise<FoundFile[]> {
  const foundFiles: FoundFile[] = [];
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (!entry.isDirectory() && (isFixtureFilePath(path) || isArchivePath(path))) {
      foundFiles.push(...(await findFiles(path, openArchives)));
    }
  }
  return foundFiles;
}

/** Entries are read into memory, never extracted. yauzl rejects an entry that is larger than it declares. */
async function findArchiveFiles(archivePath: string, openArchives: ZipFile[]): Promise<FoundFile[]> {
  const archive = await openPromise(archivePath, { autoClose: false });
  openArchives.push(archive);
  const entries: Entry[] = [];
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_ARCHIVE_BYTES) {
      throw new Error(
        `the archive unpacks to more than the limit of ${formatMegabytes(MAX_UNPACKED_ARCHIVE_BYTES)}`,
      );
    }
    if (!entry.fileName.endsWith("/") && isFixtureFilePath(entry.fileName)) entries.push(entry);
  }
  return entries.map((entry) =>
    createFoundFile(join(archivePath, entry.fileName), entry.uncompressedSize, async () =>
      buffer(await archive.openReadStreamPromise(entry)),
    ),
  );
}

function createFoundFile(path: string, byteCount: number, readBytes: FoundFile["readBytes"]): FoundFile {
  const maxBytes = getMaxFileBytes(path);
  if (byteCount <= maxBytes) return { path, readBytes };
  const error = new Error(`the file is larger than the limit of ${formatMegabytes(maxBytes)}`);
  return { path, readBytes: () => Promise.reject(error) };
}

function requireFiles(files: FoundFile[]): FoundFile[] {
  if (files.length === 0) throw new Error("it contains no .qxf, .json, .gdtf or .xml fixture file");
  return files;
}

function isArchivePath(path: string): boolean {
  return extname(path).toLowerCase() === ".zip";
}
