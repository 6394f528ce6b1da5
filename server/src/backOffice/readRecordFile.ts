import { readFile, stat } from "node:fs/promises";
import { getErrorMessage } from "../getErrorMessage.js";
import { MAX_DEFINITION_BYTES } from "../importers/index.js";
import { assertWithinSize } from "../importers/limits.js";
import { decodeText } from "../importers/text.js";

/** Reads the JSON object in an editor's record file. */
export async function readRecordFile(path: string): Promise<object> {
  assertWithinSize((await stat(path)).size, MAX_DEFINITION_BYTES, path);
  const value = parseJson(path, decodeText(await readFile(path)));
  if (typeof value !== "object" || value === null || Array.isArray(value)) {
    throw new Error(`${path} must hold one JSON object with "brand" and "name".`);
  }
  return value;
}

function parseJson(path: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not valid JSON: ${getErrorMessage(error)}`, { cause: error });
  }
}
