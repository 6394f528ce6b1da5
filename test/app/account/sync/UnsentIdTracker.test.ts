import fc from "fast-check";
import { z } from "zod";
import { UnsentIdTracker } from "../../../../src/app/account/sync/UnsentIdTracker";
import { DocumentStorage } from "../../../../src/storage/DocumentStorage";
import { StoredCollection } from "../../../../src/storage/StoredCollection";
import { MemoryValueStorage } from "../../../support/MemoryValueStorage";

const ALL_IDS = ["a", "b", "c", "d"];
const ids = fc.subarray(ALL_IDS);
const step = fc.record({
  action: fc.constantFrom("put", "remove", "erase", "sync"),
  ids,
  isCounted: fc.boolean(),
});

test("the count equals a full comparison after any changes, seen or unseen", async () => {
  const property = fc.asyncProperty(fc.array(step, { size: "medium" }), async (steps) => {
    const documents = new DocumentStorage(new MemoryValueStorage(), () => "id");
    const definition = { keyPrefix: "ids/", schemaVersion: 1, schema: z.string(), getId: (id) => id };
    const collection = new StoredCollection(documents, definition);
    const tracker = new UnsentIdTracker();
    let syncedIds = [];
    for (const { action, ids, isCounted } of steps) {
      if (action === "sync") syncedIds = ids;
      else if (action === "erase") await collection.erase();
      else await collection.update(() => (action === "put" ? { put: ids } : { removeIds: ids }));
      if (!isCounted) continue;
      const snapshot = collection.getSnapshot();
      const expectedIds = ALL_IDS.filter((id) => snapshot.recordsById.has(id) !== syncedIds.includes(id));
      expect(tracker.countUnsentIds(snapshot, syncedIds)).toBe(expectedIds.length);
    }
  });
  await fc.assert(property, { seed: 1 });
});
