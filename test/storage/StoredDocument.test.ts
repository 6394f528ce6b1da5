import { randomUUID } from "node:crypto";
import { z } from "zod";
import { DocumentStorage } from "../../src/storage/DocumentStorage";
import { StoredDocument } from "../../src/storage/StoredDocument";
import { MemoryValueStorage } from "../support/MemoryValueStorage";

const NOTE = { key: "note", schemaVersion: 1, schema: z.string(), initialValue: "", userDataLabel: "notes" };
const LONG_TEXT = "a💡".repeat(400_000);

async function openNote(values, definition = NOTE) {
  const storage = new DocumentStorage(values, randomUUID);
  const note = new StoredDocument(storage, definition);
  await note.load();
  return { note, storage };
}

async function readNote(values) {
  return (await openNote(values.clone())).note.getSnapshot();
}

test("an update survives a restart", async () => {
  const values = new MemoryValueStorage();
  await (await openNote(values)).note.update(() => "focus at six");
  expect(await readNote(values)).toBe("focus at six");
});

test("concurrent updates each see the previous one's result", async () => {
  const { note } = await openNote(new MemoryValueStorage());
  await Promise.all(["a", "b", "c"].map((letter) => note.update((text) => text + letter)));
  expect(note.getSnapshot()).toBe("abc");
});

test("a write to full storage rejects and leaves the value unchanged", async () => {
  const values = new MemoryValueStorage();
  const { note } = await openNote(values);
  values.capacityBytes = 0;
  await expect(note.update(() => "lost")).rejects.toMatchObject({ kind: "write_failed" });
  expect(note.getSnapshot()).toBe("");
});

test("a document over 1 MB survives a restart", async () => {
  const values = new MemoryValueStorage();
  await (await openNote(values)).note.update(() => LONG_TEXT);
  expect((await readNote(values)) === LONG_TEXT).toBe(true);
});

test("no chunk ends inside a surrogate pair", async () => {
  const values = new MemoryValueStorage();
  await (await openNote(values)).note.update(() => "💡".repeat(400_000));
  expect([...values.entries.values()].filter((value) => !value.isWellFormed())).toHaveLength(0);
});

test("shrinking a large document removes its chunks", async () => {
  const values = new MemoryValueStorage();
  const { note } = await openNote(values);
  await note.update(() => LONG_TEXT);
  await note.update(() => "short");
  expect([...values.entries.keys()]).toEqual(["note"]);
});

test("a kill at any write of a large document leaves the old or the new value", async () => {
  const original = new MemoryValueStorage();
  await (await openNote(original)).note.update(() => `old${LONG_TEXT}`);
  const outcomes = new Set();
  for (let writeCount = 0; writeCount < 12; writeCount += 1) {
    const values = original.clone();
    const { note } = await openNote(values);
    values.killAtWriteCount = writeCount;
    await note.update(() => `new${LONG_TEXT}`).catch(() => undefined);
    outcomes.add((await readNote(values)).replace(LONG_TEXT, ""));
  }
  expect([...outcomes]).toEqual(["old", "new"]);
});

test.each(['{"schemaVersion":1,"da', '{"schemaVersion":1,"data":5}', "null"])(
  "damaged user data %s is reported",
  async (text) => {
    const { storage } = await openNote(new MemoryValueStorage([["note", text]]));
    expect(storage.unreadableDocuments.getSnapshot()).toEqual([
      { key: "note", label: "notes", reason: "damaged", text },
    ]);
  },
);

test("damaged user data is archived before its key is written again", async () => {
  const values = new MemoryValueStorage([["note", "{broken"]]);
  await (await openNote(values)).note.update(() => "new");
  expect([...values.entries.values()]).toContain("{broken");
});

test("user data from a newer version is never overwritten", async () => {
  const text = '{"schemaVersion":2,"data":{}}';
  const values = new MemoryValueStorage([["note", text]]);
  const { note } = await openNote(values);
  await expect(note.update(() => "older")).rejects.toMatchObject({ kind: "newer_version" });
  expect(values.entries.get("note")).toBe(text);
});

test("a damaged copy of server data is not reported", async () => {
  const values = new MemoryValueStorage([["note", "{broken"]]);
  const { storage } = await openNote(values, { ...NOTE, userDataLabel: undefined });
  expect(storage.unreadableDocuments.getSnapshot()).toEqual([]);
});
