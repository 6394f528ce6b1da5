import { randomUUID } from "node:crypto";
import { rename, rm } from "node:fs/promises";

/** Lets `write` fill a temporary file, then renames it, so that `path` never holds partial content. */
export async function replaceFile(
  path: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}.partial`;
  try {
    await write(temporaryPath);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
