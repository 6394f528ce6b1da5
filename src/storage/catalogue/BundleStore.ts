import { z } from "zod";
import type { DeviceAdapters } from "../../device/adapters";
import type { FixtureDetail } from "../../domain/catalogue/fixture";
import { listMediaFiles } from "../../domain/catalogue/mediaFiles";
import { groupBy } from "../../domain/groupBy";
import { ChunkedTextStorage } from "../ChunkedTextStorage";
import { decodeDocument, encodeDocument, type DocumentFormat } from "../documentCodec";
import type { DocumentStorage } from "../DocumentStorage";
import { StorageError } from "../StorageError";
import { StoredCollection } from "../StoredCollection";
import { decodeFixture, encodeFixture } from "./fixtureCodec";

/** Opening a fixture parses one shard, so its cost does not depend on the size of the catalogue or brand. */
const FIXTURES_PER_SHARD = 8;
/** Each write returns to the event loop, which keeps the screen responsive during a large brand. */
const SHARDS_PER_WRITE = 4;

const bundleSchema = z.object({
  id: z.string(),
  /** The brand's `updatedAt` when the fixtures were fetched; null once they are found damaged. */
  brandUpdatedAt: z.string().nullable(),
  revision: z.string(),
  shardCount: z.int().nonnegative(),
  fixtureCount: z.number(),
  byteCount: z.number(),
  mediaFiles: z.array(
    z.object({ fileKey: z.string(), byteCount: z.number().nullable(), kind: z.enum(["photo", "manual"]) }),
  ),
});

/** The pointer to a group of fixtures that are stored and replaced together: a brand, or a pinned fixture. */
export type Bundle = Readonly<z.infer<typeof bundleSchema>>;

export interface BundleContent {
  readonly brandUpdatedAt: Bundle["brandUpdatedAt"];
  readonly fixtures: readonly FixtureDetail[];
}

/** Stored fixtures by ID. Only the fixture that is opened is validated. */
const SHARD_FORMAT: DocumentFormat<Record<string, unknown>> = {
  schemaVersion: 1,
  schema: z.record(z.string(), z.unknown()),
};

function getShardIndex(fixtureId: string, shardCount: number): number {
  let hash = 0;
  for (let index = 0; index < fixtureId.length; index++)
    hash = (hash * 31 + fixtureId.charCodeAt(index)) >>> 0;
  return hash % shardCount;
}

/**
 * Fixture details on the device. A save writes shards under a new revision, switches the bundle's pointer
 * and then deletes the old shards, so a bundle always reads as its old or its new content.
 */
export class BundleStore {
  readonly bundles: StoredCollection<Bundle>;
  private readonly texts: ChunkedTextStorage;
  private readonly pointerPrefix: string;
  private readonly shardPrefix: string;
  private cleanup: Promise<void> = Promise.resolve();

  constructor(
    private readonly device: Pick<DeviceAdapters, "values" | "createId">,
    documents: DocumentStorage,
    keyPrefix: string,
  ) {
    this.pointerPrefix = `${keyPrefix}pointers/`;
    this.shardPrefix = `${keyPrefix}shards/`;
    this.texts = new ChunkedTextStorage(device.values);
    this.bundles = new StoredCollection<Bundle>(documents, {
      keyPrefix: this.pointerPrefix,
      schemaVersion: 1,
      schema: bundleSchema,
      getId: ({ id }) => id,
    });
  }

  get bundlesById(): ReadonlyMap<string, Bundle> {
    return this.bundles.getSnapshot().recordsById;
  }

  /** Reads the pointers only, and starts the cleanup of an earlier run without waiting for it. */
  async load(): Promise<void> {
    await this.bundles.load();
    // A failed cleanup is repeated at the next launch.
    this.cleanup = this.cleanUpKeys().catch(() => undefined);
  }

  /** Resolves once unreadable pointers are marked for download and orphaned shards are deleted. */
  waitForCleanup(): Promise<void> {
    return this.cleanup;
  }

  hasFixtures(bundleId: string): boolean {
    return (this.bundlesById.get(bundleId)?.fixtureCount ?? 0) > 0;
  }

  /** Resolves to null if the bundle lacks the fixture or its shard is damaged. */
  async readFixture(bundleId: string, fixtureId: string): Promise<FixtureDetail | null> {
    const bundle = this.bundlesById.get(bundleId);
    if (!bundle?.shardCount) return null;
    const key = this.getShardKey(bundle, getShardIndex(fixtureId, bundle.shardCount));
    const [text] = await this.texts.readTexts([key]);
    if (this.bundlesById.get(bundleId) !== bundle) return this.readFixture(bundleId, fixtureId);
    const shard = decodeDocument(SHARD_FORMAT, text ?? "");
    return shard.status === "valid" ? decodeFixture(shard.data[fixtureId]) : null;
  }

  /**
   * Replaces the bundle's content. `shouldCommit` is asked just before the pointer is switched, so that
   * a bundle removed meanwhile is not restored. Rejects with StorageError, leaving the old content.
   */
  async saveBundle(id: string, content: BundleContent, shouldCommit: () => boolean): Promise<void> {
    await this.cleanup;
    const draft: Bundle = {
      id,
      brandUpdatedAt: content.brandUpdatedAt,
      revision: this.device.createId(),
      shardCount: Math.ceil(content.fixtures.length / FIXTURES_PER_SHARD),
      fixtureCount: content.fixtures.length,
      byteCount: 0,
      mediaFiles: listMediaFiles(content.fixtures),
    };
    let previous: Bundle | undefined;
    try {
      const byteCount = await this.writeShards(draft, content.fixtures);
      await this.bundles.update((bundlesById) => {
        previous = bundlesById.get(id);
        return shouldCommit() ? { put: [{ ...draft, byteCount }] } : {};
      });
    } finally {
      const isCommitted = this.bundlesById.get(id)?.revision === draft.revision;
      await this.removeShards([isCommitted ? previous : draft]);
    }
  }

  async removeBundles(ids: readonly string[]): Promise<void> {
    await this.cleanup;
    let removed: (Bundle | undefined)[] = [];
    await this.bundles.update((bundlesById) => {
      removed = ids.map((id) => bundlesById.get(id));
      return { removeIds: ids.filter((id) => bundlesById.has(id)) };
    });
    await this.removeShards(removed);
  }

  /** Makes the bundle out of date, so that the next sync downloads it again. Intact shards stay readable. */
  markDamaged(id: string): Promise<void> {
    return this.bundles.update((bundlesById) => {
      const bundle = bundlesById.get(id);
      return bundle ? { put: [{ ...bundle, brandUpdatedAt: null }] } : {};
    });
  }

  private getShardKey({ revision }: Bundle, shardIndex: number): string {
    return `${this.shardPrefix}${revision}/${shardIndex}`;
  }

  /** Resolves to the length of the written text. */
  private async writeShards(bundle: Bundle, fixtures: readonly FixtureDetail[]): Promise<number> {
    const shards = [...groupBy(fixtures, ({ id }) => getShardIndex(id, bundle.shardCount))];
    let totalLength = 0;
    for (let start = 0; start < shards.length; start += SHARDS_PER_WRITE) {
      const entries = shards.slice(start, start + SHARDS_PER_WRITE).map(([shardIndex, shardFixtures]) => {
        const shard = Object.fromEntries(
          shardFixtures.map((fixture) => [fixture.id, encodeFixture(fixture)]),
        );
        return [this.getShardKey(bundle, shardIndex), encodeDocument(SHARD_FORMAT, shard)] as const;
      });
      totalLength += entries.reduce((length, [, text]) => length + text.length, 0);
      await this.texts.writeTexts(entries).catch((cause: unknown) => {
        throw new StorageError("write_failed", this.getShardKey(bundle, start), cause);
      });
    }
    return totalLength;
  }

  /** No pointer refers to these shards, so after a failure here the next launch deletes them. */
  private async removeShards(bundles: readonly (Bundle | undefined)[]): Promise<void> {
    const keys = bundles
      .filter((bundle) => bundle !== undefined)
      .flatMap((bundle) =>
        Array.from({ length: bundle.shardCount }, (_, index) => this.getShardKey(bundle, index)),
      );
    await this.texts.removeTexts(keys).catch(() => undefined);
  }

  private async cleanUpKeys(): Promise<void> {
    const keys = await this.device.values.getKeys();
    const unreadableIds = keys
      .filter((key) => key.startsWith(this.pointerPrefix) && !key.includes("#"))
      .map((key) => key.slice(this.pointerPrefix.length))
      .filter((id) => !this.bundlesById.has(id));
    const emptyBundle = { revision: "", shardCount: 0, fixtureCount: 0, byteCount: 0, mediaFiles: [] };
    await this.bundles.update(() => ({
      put: unreadableIds.map((id) => ({ ...emptyBundle, id, brandUpdatedAt: null })),
    }));

    const revisions = new Set([...this.bundlesById.values()].map(({ revision }) => revision));
    const getRevision = (key: string): string => key.slice(this.shardPrefix.length, key.lastIndexOf("/"));
    await this.texts.removeTexts(
      keys.filter((key) => key.startsWith(this.shardPrefix) && !revisions.has(getRevision(key))),
    );
  }
}
