import { z } from "zod";
import { type Favourite, favouriteSchema } from "../../../domain/catalogue/favourite";
import type { ApiClient } from "../../../protocol/ApiClient";
import { getRefusalCode } from "../../../protocol/ApiError";
import type { components } from "../../../protocol/schema.generated";
import type { DocumentStorage } from "../../../storage/DocumentStorage";
import { StoredCollection } from "../../../storage/StoredCollection";
import { StoredDocument } from "../../../storage/StoredDocument";
import {
  FAVOURITE_FORMAT,
  FAVOURITE_KEY_PREFIX,
  type FavouriteChanges,
  type FavouriteService,
} from "../../favourites/FavouriteService";
import { getAccountKeyPrefix, getUnreadableReasons, type Replica } from "./Replica";
import { UnsentIdTracker } from "./UnsentIdTracker";

const MAX_BATCH_SIZE = 500;

const changesSchema = z.object({
  added: z.array(favouriteSchema).readonly(),
  removedFixtureIds: z.array(z.string()).readonly(),
});

const bookkeepingSchema = z.object({
  cursor: z.int(),
  /** Sent with `cursor`, so that the server can tell that it was restored from an earlier backup. */
  checkpoint: z.string().nullable(),
  /** The favourites that the server is known to have. Any local difference is an unsent change. */
  syncedFixtureIds: z.array(z.string()),
  /** Stored before it is sent, and sent unchanged until it is answered, so the server recognises a replay. */
  upload: changesSchema.extend({ operationId: z.string() }).nullable(),
  /** Pulled changes, stored before they are applied, so that they are never mistaken for local ones. */
  download: changesSchema.nullable(),
});
type Bookkeeping = z.infer<typeof bookkeepingSchema>;
const EMPTY_BOOKKEEPING: Bookkeeping = {
  cursor: 0,
  checkpoint: null,
  syncedFixtureIds: [],
  upload: null,
  download: null,
};

export interface FavouriteReplicaDependencies {
  readonly api: ApiClient;
  readonly documents: DocumentStorage;
  readonly favourites: FavouriteService;
  readonly createId: () => string;
}

export class FavouriteReplica implements Replica {
  private readonly bookkeeping: StoredDocument<Bookkeeping>;
  private readonly suspendedFavourites: StoredCollection<Favourite>;
  private readonly suspendedKeyPrefix: string;
  private readonly unsentIdTracker = new UnsentIdTracker();

  constructor(
    userId: string,
    private readonly dependencies: FavouriteReplicaDependencies,
  ) {
    const keyPrefix = getAccountKeyPrefix(userId);
    this.bookkeeping = new StoredDocument(dependencies.documents, {
      key: `${keyPrefix}favourites`,
      schemaVersion: 1,
      schema: bookkeepingSchema,
      initialValue: EMPTY_BOOKKEEPING,
    });
    this.suspendedKeyPrefix = `${keyPrefix}suspendedFavourites/`;
    this.suspendedFavourites = new StoredCollection(dependencies.documents, {
      ...FAVOURITE_FORMAT,
      keyPrefix: this.suspendedKeyPrefix,
    });
  }

  async restore(): Promise<void> {
    const { favourites, documents } = this.dependencies;
    await Promise.all([favourites.load(), this.bookkeeping.load(), this.suspendedFavourites.load()]);
    await documents.moveUnreadableDocuments(this.suspendedKeyPrefix, FAVOURITE_KEY_PREFIX);
    // An unreadable favourite was not removed by the user: the server's copy is downloaded again.
    const unreadable = getUnreadableReasons(documents, FAVOURITE_FORMAT.userDataLabel);
    await this.bookkeeping.update((state) => {
      const syncedFixtureIds = state.syncedFixtureIds.filter((fixtureId) => !unreadable.has(fixtureId));
      return syncedFixtureIds.length < state.syncedFixtureIds.length
        ? { ...state, syncedFixtureIds, cursor: 0 }
        : state;
    });
    const suspended = this.suspendedFavourites.getSnapshot().recordsById;
    if (suspended.size > 0) {
      await favourites.applyChanges({ added: [...suspended.values()], removedFixtureIds: [] });
      await this.suspendedFavourites.update(() => ({ removeIds: [...suspended.keys()] }));
    }
    await this.applyDownload();
  }

  async push(signal: AbortSignal): Promise<void> {
    await this.sendUpload(signal);
    for (let changes = this.listChanges(); countChanges(changes) > 0; changes = this.listChanges()) {
      const added = changes.added.slice(0, MAX_BATCH_SIZE);
      const removedFixtureIds = changes.removedFixtureIds.slice(0, MAX_BATCH_SIZE - added.length);
      const upload = { operationId: this.dependencies.createId(), added, removedFixtureIds };
      await this.bookkeeping.update((state) => ({ ...state, upload }));
      await this.sendUpload(signal);
    }
  }

  async pull(signal: AbortSignal): Promise<void> {
    for (let hasMore = true; hasMore;) {
      const { cursor, checkpoint } = this.bookkeeping.getSnapshot();
      const query = { since: cursor, checkpoint: checkpoint ?? undefined };
      const page = await this.dependencies.api.send(
        (http) => http.GET("/account/favourites", { params: { query } }),
        {
          signal,
        },
      );
      if (page.records.length === 0 && page.checkpoint === checkpoint) return;
      const unreadable = getUnreadableReasons(this.dependencies.documents, FAVOURITE_FORMAT.userDataLabel);
      const records = page.records.filter(({ fixtureId }) => unreadable.get(fixtureId) !== "newer_version");
      await this.bookkeeping.update((state) => {
        const download = findRemoteChanges(records, new Set(state.syncedFixtureIds));
        return { ...markSynced(state, download), cursor: page.cursor, checkpoint: page.checkpoint, download };
      });
      await this.applyDownload();
      hasMore = page.hasMore;
    }
  }

  reset(): Promise<void> {
    return this.bookkeeping.update(() => EMPTY_BOOKKEEPING);
  }

  countUnsentChanges(): number {
    const { syncedFixtureIds } = this.bookkeeping.getSnapshot();
    return this.unsentIdTracker.countUnsentIds(
      this.dependencies.favourites.state.getSnapshot(),
      syncedFixtureIds,
    );
  }

  async suspend(): Promise<void> {
    const { favourites, documents } = this.dependencies;
    await favourites.load();
    const visible = favourites.state.getSnapshot().recordsById;
    await this.suspendedFavourites.update(() => ({ put: [...visible.values()] }));
    await favourites.applyChanges({ added: [], removedFixtureIds: [...visible.keys()] });
    await documents.moveUnreadableDocuments(FAVOURITE_KEY_PREFIX, this.suspendedKeyPrefix);
  }

  private listChanges(): FavouriteChanges {
    const { recordsById } = this.dependencies.favourites.state.getSnapshot();
    const { syncedFixtureIds } = this.bookkeeping.getSnapshot();
    const synced = new Set(syncedFixtureIds);
    return {
      added: [...recordsById.values()].filter(({ fixtureId }) => !synced.has(fixtureId)),
      removedFixtureIds: syncedFixtureIds.filter((fixtureId) => !recordsById.has(fixtureId)),
    };
  }

  private async sendUpload(signal: AbortSignal): Promise<void> {
    const { upload } = this.bookkeeping.getSnapshot();
    if (!upload) return;
    const body = {
      ...upload,
      added: upload.added.map(toWireFavourite),
      removedFixtureIds: [...upload.removedFixtureIds],
    };
    try {
      await this.dependencies.api.send((http) => http.PATCH("/account/favourites", { body }), {
        signal,
      });
    } catch (error) {
      if (getRefusalCode(error) !== null)
        await this.bookkeeping.update((state) => ({ ...state, upload: null }));
      throw error;
    }
    await this.bookkeeping.update((state) => ({ ...markSynced(state, upload), upload: null }));
  }

  private async applyDownload(): Promise<void> {
    const { download } = this.bookkeeping.getSnapshot();
    if (!download) return;
    await this.dependencies.favourites.applyChanges(download);
    await this.bookkeeping.update((state) => ({ ...state, download: null }));
  }
}

function toWireFavourite({ fixture, ...favourite }: Favourite): components["schemas"]["Favourite"] {
  return {
    ...favourite,
    fixture: { ...fixture, aliases: [...fixture.aliases], footprints: [...fixture.footprints] },
  };
}

function countChanges({ added, removedFixtureIds }: FavouriteChanges): number {
  return added.length + removedFixtureIds.length;
}

/** A record that agrees with `synced` is no change, and so never undoes an unsent local one. */
function findRemoteChanges(
  records: readonly components["schemas"]["FavouriteRecord"][],
  synced: ReadonlySet<string>,
): FavouriteChanges {
  return {
    added: records.flatMap(({ fixtureId, favourite }) =>
      favourite && !synced.has(fixtureId) ? [favourite] : [],
    ),
    removedFixtureIds: records.flatMap(({ fixtureId, favourite }) =>
      !favourite && synced.has(fixtureId) ? [fixtureId] : [],
    ),
  };
}

function markSynced(state: Bookkeeping, { added, removedFixtureIds }: FavouriteChanges): Bookkeeping {
  const synced = new Set(state.syncedFixtureIds);
  for (const { fixtureId } of added) synced.add(fixtureId);
  for (const fixtureId of removedFixtureIds) synced.delete(fixtureId);
  return { ...state, syncedFixtureIds: [...synced] };
}
