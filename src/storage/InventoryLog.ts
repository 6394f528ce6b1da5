import { z } from "zod";
import { serverLocationSchema, serverRowSchema } from "../domain/inventory/inventory";
import { yieldToEventLoop } from "../domain/yieldToEventLoop";
import type { DocumentFormat } from "./documentCodec";
import type { DocumentStorage } from "./DocumentStorage";

/** The cost of reading one more key, in rows. */
const SEGMENT_WEIGHT = 20;
const MIN_COMPACTION_WEIGHT = 2000;
/** Loading handles this many rows between two turns of the event loop, so that it does not hold up launch. */
export const ROWS_PER_TASK = 250;

const segmentSchema = z.object({
  /** A snapshot replaces all earlier segments. */
  isSnapshot: z.boolean(),
  rows: z.array(serverRowSchema).readonly(),
  locations: z.array(serverLocationSchema).readonly(),
  /** The `since` of the next read; null before the first. */
  cursor: z.string().nullable(),
  /** Whether a read has reached its last page since the rows were last discarded. */
  isComplete: z.boolean(),
});

export type LogSegment = Readonly<z.infer<typeof segmentSchema>>;

/** `parseSegment` validates the rows. */
const storedSegmentSchema = segmentSchema.extend({ rows: z.custom<readonly unknown[]>(Array.isArray) });
type StoredSegment = z.infer<typeof storedSegmentSchema>;

const SEGMENT_FORMAT: DocumentFormat<StoredSegment> = { schemaVersion: 1, schema: storedSegmentSchema };

/** Resolves to equivalent segments of at most ROWS_PER_TASK rows each, or to null when a row is invalid. */
async function parseSegment(stored: StoredSegment): Promise<LogSegment[] | null> {
  const parts: LogSegment[] = [];
  for (let start = 0; start === 0 || start < stored.rows.length; start += ROWS_PER_TASK) {
    if (stored.rows.length >= ROWS_PER_TASK) await yieldToEventLoop();
    const { data: rows } = segmentSchema.shape.rows.safeParse(
      stored.rows.slice(start, start + ROWS_PER_TASK),
    );
    if (!rows) return null;
    parts.push(start === 0 ? { ...stored, rows } : { ...stored, rows, isSnapshot: false, locations: [] });
  }
  return parts;
}

/**
 * The device's copy of one company's server rows: a snapshot followed by the changes since. A change
 * writes only its own rows, atomically with its cursor. One key for each row would not do, because
 * iOS rewrites a manifest of all small values on every write. Callers serialise their calls.
 */
export class InventoryLog {
  private storedIndexes: number[] = [];
  private weight = 0;

  constructor(
    private readonly documents: DocumentStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Resolves to the last snapshot and the segments after it, or to none when one of them is unreadable. */
  async read(): Promise<LogSegment[]> {
    const keys = await this.documents.listKeys(this.keyPrefix);
    const indexes = keys.map((key) => Number(key.slice(this.keyPrefix.length))).sort((a, b) => a - b);
    const documents = await this.documents.readDocuments(SEGMENT_FORMAT, this.getKeys(indexes));
    let segments: LogSegment[] = [];
    for (const [position, stored] of documents.entries()) {
      const parts = stored && (await parseSegment(stored));
      const isContiguous = segments.length > 0 && indexes[position - 1] === (indexes[position] ?? 0) - 1;
      if (parts && stored.isSnapshot) segments = parts;
      else if (parts && isContiguous) segments.push(...parts);
      else segments = [];
    }
    this.storedIndexes = indexes;
    this.weight = segments.reduce((sum, { rows }) => sum + rows.length + SEGMENT_WEIGHT, 0);
    return segments;
  }

  async append(segment: LogSegment): Promise<void> {
    const isSnapshot = segment.isSnapshot || this.weight === 0;
    const index = (this.storedIndexes[this.storedIndexes.length - 1] ?? 0) + 1;
    // Parsing strips the response fields that the app does not use.
    const document = segmentSchema.parse({ ...segment, isSnapshot });
    await this.documents.writeDocuments(SEGMENT_FORMAT, [[this.keyPrefix + index, document]]);
    const obsoleteIndexes = isSnapshot ? this.storedIndexes.splice(0) : [];
    this.storedIndexes.push(index);
    this.weight = (isSnapshot ? 0 : this.weight) + segment.rows.length + SEGMENT_WEIGHT;
    // The snapshot is committed. Segments that stay are ignored, and removed after the next launch's snapshot.
    await this.documents.removeDocuments(this.getKeys(obsoleteIndexes)).catch(() => undefined);
  }

  /** The threshold grows with `rowCount`, which keeps the average cost of a change constant. */
  needsCompaction(rowCount: number): boolean {
    return this.weight > 2 * rowCount + MIN_COMPACTION_WEIGHT;
  }

  private getKeys(indexes: readonly number[]): string[] {
    return indexes.map((index) => this.keyPrefix + index);
  }
}
