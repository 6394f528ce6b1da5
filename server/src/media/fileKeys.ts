import { createHash } from "node:crypto";
import { join } from "node:path";

export type MediaExtension = "jpg" | "png" | "webp" | "pdf";

/** A file key is the SHA-256 of the content and an extension, so it cannot contain a path separator. */
const FILE_KEY_PATTERN = /^[0-9a-f]{64}\.(jpg|png|webp|pdf)$/;

export function computeFileKey(content: Uint8Array, extension: MediaExtension): string {
  return `${createHash("sha256").update(content).digest("hex")}.${extension}`;
}

export function isFileKey(text: string): boolean {
  return FILE_KEY_PATTERN.test(text);
}

/** Returns the path below the media directory. The first two digits spread files over 256 subdirectories. */
export function getRelativePath(fileKey: string): string {
  return join(fileKey.slice(0, 2), fileKey);
}
