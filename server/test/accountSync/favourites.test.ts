import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { MAX_FAVOURITE_BATCH_SIZE } from "../../src/config/limits.js";
import { buildFavourite, createAccountClient } from "../support/accountRequests.js";
import { useTestServer } from "../support/testServer.js";
import { createSignedInUser } from "../support/users.js";

const server = await useTestServer();
const favourite = buildFavourite();
const { fixtureId } = favourite;
let client: ReturnType<typeof createAccountClient>;

beforeEach(async () => {
  client = createAccountClient(server, await createSignedInUser(server));
});

async function listRecords(since = 0) {
  return (await client.readPage("favourites", since).expect(200)).body.records;
}

test("a favourite is returned with its fixture snapshot", async () => {
  await client.changeFavourites([favourite]).expect(200);
  expect(await listRecords()).toEqual([{ fixtureId, revision: 1, favourite }]);
});

test("a fixture that two devices add is one favourite", async () => {
  await Promise.all([client.changeFavourites([favourite]), client.changeFavourites([favourite])]);
  expect(await listRecords()).toHaveLength(1);
});

test("a removal reaches other devices as a tombstone", async () => {
  await client.changeFavourites([favourite]).expect(200);
  await client.changeFavourites([], [fixtureId]).expect(200);
  expect(await listRecords(1)).toEqual([{ fixtureId, revision: 2, favourite: null }]);
});

test("a replayed addition does not undo a later removal", async () => {
  const operationId = randomUUID();
  await client.changeFavourites([favourite], [], operationId).expect(200);
  await client.changeFavourites([], [fixtureId]).expect(200);
  await client.changeFavourites([favourite], [], operationId).expect(200);
  expect(await listRecords()).toMatchObject([{ favourite: null }]);
});

test("a reader that follows the cursor during concurrent writes misses no favourite", async () => {
  const added = Array.from({ length: 40 }, buildFavourite);
  const progress = { isWriting: true, cursor: 0 };
  const writes = Promise.all(added.map((item) => client.changeFavourites([item]))).finally(() => {
    progress.isWriting = false;
  });
  const receivedIds: string[] = [];
  const readChanges = async () => {
    const { body } = await client.readPage("favourites", progress.cursor).expect(200);
    receivedIds.push(...body.records.map((record: { fixtureId: string }) => record.fixtureId));
    progress.cursor = body.cursor;
  };
  while (progress.isWriting) await readChanges();
  await writes;
  await readChanges();
  expect(receivedIds.sort()).toEqual(added.map((item) => item.fixtureId).sort());
});

test("favourites are visible only to their user", async () => {
  await createAccountClient(server, await createSignedInUser(server))
    .changeFavourites([favourite])
    .expect(200);
  expect(await listRecords()).toEqual([]);
});

test("a batch over the limit is refused with the limit", async () => {
  const removedIds = Array.from({ length: MAX_FAVOURITE_BATCH_SIZE }, () => randomUUID());
  const { body } = await client.changeFavourites([favourite], removedIds).expect(400);
  expect(body.message).toContain("at most 500 changes");
});
