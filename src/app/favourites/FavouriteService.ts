import type { DeviceAdapters } from "../../device/adapters";
import { type Favourite, favouriteSchema, fixtureSummarySchema } from "../../domain/catalogue/favourite";
import type { FixtureSummary } from "../../domain/catalogue/fixture";
import type { Observable } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { type CollectionSnapshot, StoredCollection } from "../../storage/StoredCollection";
import type { CatalogueService } from "../catalogue/CatalogueService";

export const FAVOURITE_KEY_PREFIX = "favourites/";

export const FAVOURITE_FORMAT = {
  schemaVersion: 1,
  schema: favouriteSchema,
  userDataLabel: "favourites",
  getId: (favourite: Favourite): string => favourite.fixtureId,
};

export interface FavouriteChanges {
  readonly added: readonly Favourite[];
  readonly removedFixtureIds: readonly string[];
}

/** The favourites by fixture ID. The catalogue keeps each one's details on the device. */
export class FavouriteService {
  readonly state: Observable<CollectionSnapshot<Favourite>>;
  private readonly collection: StoredCollection<Favourite>;

  constructor(
    private readonly device: Pick<DeviceAdapters, "getTime">,
    documents: DocumentStorage,
    private readonly catalogue: Pick<CatalogueService, "pinFixtures" | "unpinFixtures">,
  ) {
    this.collection = new StoredCollection(documents, {
      ...FAVOURITE_FORMAT,
      keyPrefix: FAVOURITE_KEY_PREFIX,
    });
    this.state = this.collection;
  }

  async load(): Promise<void> {
    if (this.state.getSnapshot().isLoaded) return;
    await this.collection.load();
    await this.catalogue.pinFixtures(this.listFixtureIds());
  }

  addFavourite(fixture: FixtureSummary): Promise<void> {
    const createdAt = new Date(this.device.getTime()).toISOString();
    // Parsing drops the modes and media of a FixtureDetail.
    const favourite = { fixtureId: fixture.id, createdAt, fixture: fixtureSummarySchema.parse(fixture) };
    return this.applyChanges({ added: [favourite], removedFixtureIds: [] });
  }

  removeFavourite(fixtureId: string): Promise<void> {
    return this.applyChanges({ added: [], removedFixtureIds: [fixtureId] });
  }

  /** Stores `added` exactly as given, for undo and for account sync. Idempotent. */
  async applyChanges({ added, removedFixtureIds }: FavouriteChanges): Promise<void> {
    await this.load();
    await this.collection.update(() => ({ put: added, removeIds: removedFixtureIds }));
    await this.catalogue.pinFixtures(added.map(({ fixtureId }) => fixtureId));
    await this.catalogue.unpinFixtures(removedFixtureIds);
  }

  /** Erases every favourite, including unreadable ones. */
  async erase(): Promise<void> {
    await this.load();
    await this.catalogue.unpinFixtures(this.listFixtureIds());
    await this.collection.erase();
  }

  private listFixtureIds(): string[] {
    return [...this.state.getSnapshot().recordsById.keys()];
  }
}
