import { ImportError } from "./ImportError.js";

/** Decodes UTF-8 and drops a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError("the content is not UTF-8 text");
  }
}

export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** Returns the comparison key of a name: case, accents, spaces and punctuation other than `+` are dropped. */
export function normalizeName(name: string): string {
  return name
    .replaceAll("™", "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}+]/gu, "");
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Turns "RampUpDown" into "Ramp up down". */
export function splitPascalCase(identifier: string): string {
  return identifier.replace(/(?<=[a-z\d])[A-Z](?=[a-z])/g, (letter) => ` ${letter.toLowerCase()}`);
}

/** Orders by code unit, so that the result does not depend on the locale. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
