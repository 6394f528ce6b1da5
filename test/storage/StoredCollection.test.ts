import { randomUUID } from "node:crypto";
import { z } from "zod";
import { DocumentStorage } from "../../src/storage/DocumentStorage";
import { StoredCollection } from "../../src/storage/StoredCollection";
import { MemoryValueStorage } from "../support/MemoryValueStorage";

function createCollection(values) {
  return new StoredCollection(new DocumentStorage(values, randomUUID), {
    keyPrefix: "notes/",
    schemaVersion: 1,
    schema: z.object({ id: z.string() }),
    getId: (note) => note.id,
    userDataLabel: "notes",
  });
}

async function readIds(values) {
  const collection = createCollection(values);
  await collection.load();
  return [...collection.getSnapshot().recordsById.keys()];
}

async function createStoredNotes(...ids) {
  const values = new MemoryValueStorage();
  await createCollection(values).update(() => ({ put: ids.map((id) => ({ id })) }));
  return values;
}

test("puts and removals survive a restart", async () => {
  const values = await createStoredNotes("a", "b");
  await createCollection(values).update(() => ({ put: [{ id: "c" }], removeIds: ["a"] }));
  expect(await readIds(values)).toEqual(["b", "c"]);
});

test("putting one record writes one key", async () => {
  const values = (await createStoredNotes("a", "b")).clone();
  await createCollection(values).update(() => ({ put: [{ id: "c" }] }));
  expect(values.writeCount).toBe(1);
});

test("a damaged record does not hide the others", async () => {
  const values = await createStoredNotes("a", "b");
  values.entries.set("notes/a", "{broken");
  expect(await readIds(values)).toEqual(["b"]);
});

test("erasing removes unreadable records too", async () => {
  const values = await createStoredNotes("a");
  values.entries.set("notes/b", "{broken");
  await createCollection(values).erase();
  expect(values.entries.size).toBe(0);
});
