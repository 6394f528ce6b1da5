import { Unzip, UnzipInflate } from "fflate";
import { ImportError } from "../ImportError.js";
import { assertWithinSize, MAX_DEFINITION_BYTES } from "../limits.js";

/** Deflate expands at most about 1,000 times, so one chunk yields at most about 16 MB. */
const CHUNK_BYTES = 16 * 1024;

function extractEntry(archive: Uint8Array, entryName: string): Uint8Array | null {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let content: Uint8Array | null = null;

  const unzip = new Unzip((entry) => {
    if (content || entry.name.toLowerCase() !== entryName.toLowerCase()) return;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      byteCount += chunk.length;
      assertWithinSize(byteCount, MAX_DEFINITION_BYTES, `${entryName} in the archive`);
      chunks.push(chunk);
      if (isFinal) content = Buffer.concat(chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    unzip.push(archive.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= archive.length);
  }
  return content;
}

/**
 * Returns one entry of a zip archive, or null when it has none of that name. The entry is inflated in
 * chunks and measured as it grows, because the size in a zip header can be false.
 */
export function readArchiveEntry(archive: Uint8Array, entryName: string): Uint8Array | null {
  try {
    return extractEntry(archive, entryName);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(`corrupt or truncated zip archive: ${(error as Error).message}`);
  }
}
