import { z } from "zod";

/** 300,000 UTF-16 code units take at most 900 kB in UTF-8, below the 1 MB limit of one stored value. */
export const MAX_VALUE_LENGTH = 300_000;

export interface DocumentFormat<T> {
  readonly schemaVersion: number;
  readonly schema: z.ZodType<T>;
  /**
   * What the user calls this data ("plans"). A document with a label is user data: when unreadable it is
   * kept and reported. One without is a copy of server data: when unreadable it reads as absent.
   */
  readonly userDataLabel?: string;
  /** Converts the data of an earlier `schemaVersion`. Without it, such a document is unreadable. */
  readonly migrate?: (data: unknown, storedVersion: number) => unknown;
}

export type UnreadableReason = "damaged" | "newer_version";

export type DecodedDocument<T> =
  { readonly status: "valid"; readonly data: T } | { readonly status: UnreadableReason };

const envelopeSchema = z.object({ schemaVersion: z.int(), data: z.unknown() });
const CHUNK_POINTER_PREFIX = "chunks:";

export function encodeDocument<T>(format: DocumentFormat<T>, data: T): string {
  return JSON.stringify({ schemaVersion: format.schemaVersion, data });
}

export function decodeDocument<T>(format: DocumentFormat<T>, text: string): DecodedDocument<T> {
  try {
    const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(text));
    if (schemaVersion > format.schemaVersion) return { status: "newer_version" };
    if (schemaVersion === format.schemaVersion) return { status: "valid", data: format.schema.parse(data) };
    if (!format.migrate) return { status: "damaged" };
    return { status: "valid", data: format.schema.parse(format.migrate(data, schemaVersion)) };
  } catch {
    return { status: "damaged" };
  }
}

/** Splits `text` into values of at most MAX_VALUE_LENGTH code units, never inside a surrogate pair. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_VALUE_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Two generations alternate, so a write never touches the chunks that the pointer refers to. */
export interface ChunkPointer {
  readonly generation: "a" | "b";
  readonly chunkCount: number;
}

export function encodeChunkPointer({ generation, chunkCount }: ChunkPointer): string {
  return `${CHUNK_POINTER_PREFIX}${generation}${chunkCount}`;
}

/** Returns null when `value` is a document and not a pointer to one. */
export function decodeChunkPointer(value: string): ChunkPointer | null {
  if (!value.startsWith(CHUNK_POINTER_PREFIX)) return null;
  const match = /^([ab])(\d{1,4})$/.exec(value.slice(CHUNK_POINTER_PREFIX.length));
  return match && { generation: match[1] === "a" ? "a" : "b", chunkCount: Number(match[2]) };
}

export function getChunkKeys(key: string, { generation, chunkCount }: ChunkPointer): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}#${generation}${index}`);
}
