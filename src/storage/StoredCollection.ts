import { Mutex } from "async-mutex";
import { ObservableState, type Observable } from "../domain/state/ObservableState";
import type { DocumentFormat } from "./documentCodec";
import type { DocumentStorage } from "./DocumentStorage";

export interface CollectionDefinition<T> extends DocumentFormat<T> {
  /** Ends with "/". A record's key is this prefix and its ID. */
  readonly keyPrefix: string;
  readonly getId: (record: T) => string;
}

/** A new snapshot follows every change, but all share one map, so a change does not copy the collection. */
export interface CollectionSnapshot<T> {
  readonly isLoaded: boolean;
  readonly recordsById: ReadonlyMap<string, T>;
  /** One more than the previous snapshot's. */
  readonly revision: number;
  /** Includes the ID of every record that differs from the previous snapshot. */
  readonly changedIds: readonly string[];
}

export interface CollectionChange<T> {
  readonly put?: readonly T[];
  readonly removeIds?: readonly string[];
}

/** Observable records with one stored key each, so the cost of a write does not grow with their number. */
export class StoredCollection<T> implements Observable<CollectionSnapshot<T>> {
  private readonly recordsById = new Map<string, T>();
  private readonly state = new ObservableState<CollectionSnapshot<T>>({
    isLoaded: false,
    recordsById: this.recordsById,
    revision: 0,
    changedIds: [],
  });
  private readonly mutex = new Mutex();
  readonly getSnapshot = this.state.getSnapshot;
  readonly subscribe = this.state.subscribe;

  constructor(
    private readonly storage: DocumentStorage,
    private readonly definition: CollectionDefinition<T>,
  ) {}

  /** Reads the records on the first call. Unreadable ones are left out. */
  async load(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      if (this.getSnapshot().isLoaded) return;
      const keys = await this.storage.listKeys(this.definition.keyPrefix);
      for (const record of await this.storage.readDocuments(this.definition, keys)) {
        if (record !== undefined) this.recordsById.set(this.definition.getId(record), record);
      }
      this.publishSnapshot([...this.recordsById.keys()]);
    });
  }

  /**
   * Applies the change that `getChange` derives from the current records: first the puts, then the
   * removals. Updates run one at a time. Each record is written atomically; the change as a whole is not.
   */
  async update(getChange: (recordsById: ReadonlyMap<string, T>) => CollectionChange<T>): Promise<void> {
    await this.load();
    await this.mutex.runExclusive(async () => {
      const { put = [], removeIds = [] } = getChange(this.recordsById);
      if (put.length === 0 && removeIds.length === 0) return;
      const { keyPrefix, getId } = this.definition;
      try {
        await this.storage.writeDocuments(
          this.definition,
          put.map((record) => [keyPrefix + getId(record), record]),
        );
        for (const record of put) this.recordsById.set(getId(record), record);
        await this.storage.removeDocuments(removeIds.map((id) => keyPrefix + id));
        for (const id of removeIds) this.recordsById.delete(id);
      } finally {
        this.publishSnapshot([...put.map(getId), ...removeIds]);
      }
    });
  }

  /** Erases every record, including unreadable ones. */
  async erase(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      await this.storage.erasePrefix(this.definition.keyPrefix);
      const erasedIds = [...this.recordsById.keys()];
      this.recordsById.clear();
      this.publishSnapshot(erasedIds);
    });
  }

  private publishSnapshot(changedIds: readonly string[]): void {
    const revision = this.getSnapshot().revision + 1;
    this.state.setSnapshot({ isLoaded: true, recordsById: this.recordsById, revision, changedIds });
  }
}
