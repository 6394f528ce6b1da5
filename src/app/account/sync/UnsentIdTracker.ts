import type { CollectionSnapshot } from "../../../storage/StoredCollection";

/**
 * The IDs that only one of a collection and the server has. When it sees consecutive snapshots it examines
 * only the changed IDs, so the cost of one change does not grow with the collection.
 */
export class UnsentIdTracker {
  private syncedIds: readonly string[] | null = null;
  private syncedIdSet: ReadonlySet<string> = new Set();
  private revision = 0;
  private readonly unsentIds = new Set<string>();

  countUnsentIds(snapshot: CollectionSnapshot<unknown>, syncedIds: readonly string[]): number {
    if (syncedIds !== this.syncedIds || snapshot.revision > this.revision + 1) {
      this.syncedIds = syncedIds;
      this.syncedIdSet = new Set(syncedIds);
      this.unsentIds.clear();
      this.compareIds([...snapshot.recordsById.keys(), ...syncedIds], snapshot);
    } else {
      this.compareIds(snapshot.changedIds, snapshot);
    }
    this.revision = snapshot.revision;
    return this.unsentIds.size;
  }

  private compareIds(ids: readonly string[], { recordsById }: CollectionSnapshot<unknown>): void {
    for (const id of ids) {
      if (recordsById.has(id) === this.syncedIdSet.has(id)) this.unsentIds.delete(id);
      else this.unsentIds.add(id);
    }
  }
}
