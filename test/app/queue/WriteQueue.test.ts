import { z } from "zod";
import { ServerClock } from "../../../src/app/queue/ServerClock";
import { getRetryDelayMs, MAX_RETRY_DELAY_MS, UPLOAD_DELAY_MS } from "../../../src/app/queue/UploadScheduler";
import { WriteQueue } from "../../../src/app/queue/WriteQueue";
import { SyncService } from "../../../src/app/sync/SyncService";
import { ObservableState } from "../../../src/domain/state/ObservableState";
import { ApiError } from "../../../src/protocol/ApiError";
import { DocumentStorage } from "../../../src/storage/DocumentStorage";
import { FakeDevice } from "../../support/FakeDevice";

const YEAR_MS = 365 * 24 * 3_600_000;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function createRefusal(status, code) {
  return new ApiError("refused", { status, code, message: code });
}

/** A queue of text notes, partitioned by the text before a colon. `server.received` lists the batches. */
async function launchQueue({ device = new FakeDevice(), userId = "ann", overrides = {} } = {}) {
  const documents = new DocumentStorage(device.values, device.createId);
  const sync = new SyncService(device, documents);
  const api = { clockOffsetMs: new ObservableState(null) };
  const clock = new ServerClock(device, api, documents);
  const session = new ObservableState({ user: { id: userId } });
  const queue = new WriteQueue({ documents, createId: device.createId, clock, sync, session });
  const server = { received: [], getError: (_texts) => null };
  const notes = queue.register({
    kind: "note",
    payloadSchema: z.string(),
    describe: (text) => `Note ${text}`,
    describeRefusal: (code) => (code === "too_long" ? "It is too long." : undefined),
    getPartitionKey: (text) => (text.includes(":") ? text.split(":")[0] : ""),
    maxBatchSize: 3,
    uploadBatch: async (writes) => {
      const texts = writes.map(({ payload }) => payload);
      const error = server.getError(texts);
      if (error) throw error;
      server.received.push(texts);
      return new Map();
    },
    ...overrides,
  });
  await Promise.all([clock.load(), queue.load()]);
  sync.start();
  await sync.requestSync();
  const enqueueAll = (...texts) => Promise.all(texts.map((text) => notes.enqueue(text)));
  const listTexts = () => notes.listWrites().map(({ payload }) => payload);
  return { device, documents, sync, api, session, queue, notes, server, enqueueAll, listTexts };
}

function launchOfflineQueue(options = {}) {
  const device = options.device ?? new FakeDevice();
  device.isConnected = false;
  return launchQueue({ ...options, device });
}

async function launchWithRefusedNote() {
  const context = await launchQueue();
  context.server.getError = (texts) => (texts.includes("bad") ? createRefusal(400, "too_long") : null);
  await context.enqueueAll("a", "bad", "c");
  await context.queue.flush();
  return { ...context, failed: context.queue.state.getSnapshot().failed };
}

describe("storing", () => {
  test("writes survive a restart in their order", async () => {
    const { device, enqueueAll } = await launchOfflineQueue();
    await enqueueAll("c", "a", "b");
    expect((await launchQueue({ device: device.restart() })).listTexts()).toEqual(["c", "a", "b"]);
  });

  test("a write that cannot be stored is rejected and never shown", async () => {
    const { device, notes, listTexts } = await launchOfflineQueue();
    device.values.capacityBytes = 0;
    await expect(notes.enqueue("a")).rejects.toMatchObject({ kind: "write_failed" });
    expect(listTexts()).toEqual([]);
  });

  test("a damaged write is reported and the others are still queued", async () => {
    const { device, notes, enqueueAll } = await launchOfflineQueue();
    await enqueueAll("a", "b");
    device.values.entries.set(`queue/ann/${notes.listWrites()[0].id}`, "{broken");
    const { documents, listTexts } = await launchQueue({ device: device.restart() });
    expect(documents.unreadableDocuments.getSnapshot()).toMatchObject([{ label: "unsent changes" }]);
    expect(listTexts()).toEqual(["b"]);
  });

  test("a write from a newer version is reported and outlasts an upload", async () => {
    const { device } = await launchOfflineQueue();
    const newerText = JSON.stringify({ schemaVersion: 2, data: {} });
    device.values.entries.set("queue/ann/newer", newerText);
    const relaunched = await launchQueue({ device: device.restart() });
    await relaunched.enqueueAll("a");
    relaunched.device.setConnected(true);
    await relaunched.queue.flush();
    expect(relaunched.documents.unreadableDocuments.getSnapshot()).toMatchObject([
      { reason: "newer_version" },
    ]);
    expect(relaunched.device.values.entries.get("queue/ann/newer")).toBe(newerText);
  });

  test("pending writes count towards the sync status", async () => {
    const { sync, enqueueAll } = await launchOfflineQueue();
    await enqueueAll("a", "b");
    expect(sync.pendingCount.getSnapshot()).toBe(2);
  });
});

describe("merging", () => {
  const overrides = { mergePayloads: (previous, next) => previous + next };

  test("a write merges into the unsent one before it", async () => {
    const { enqueueAll, listTexts } = await launchOfflineQueue({ overrides });
    await enqueueAll("a", "b");
    expect(listTexts()).toEqual(["ab"]);
  });

  test("a write that may have reached the server is never changed", async () => {
    const { queue, notes, server, listTexts } = await launchQueue({ overrides });
    server.getError = () => new ApiError("unreachable");
    await notes.enqueue("a");
    await queue.flush().catch(() => undefined);
    await notes.enqueue("b");
    expect(listTexts()).toEqual(["a", "b"]);
  });
});

describe("uploading", () => {
  test("a write uploads soon after it is made", async () => {
    const { notes, server } = await launchQueue();
    await notes.enqueue("a");
    await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);
    expect(server.received).toEqual([["a"]]);
  });

  test("reconnecting uploads in order, in batches of the maximum size", async () => {
    const { device, server, enqueueAll } = await launchOfflineQueue();
    await enqueueAll("a", "b", "c", "d");
    device.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.received).toEqual([["a", "b", "c"], ["d"]]);
  });

  test.each(["unreachable", "unavailable"])(
    "a write is retried until an %s server accepts it",
    async (kind) => {
      const { notes, server } = await launchQueue();
      server.getError = () => new ApiError(kind);
      await notes.enqueue("a");
      await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);
      server.getError = () => null;
      await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
      expect(server.received).toEqual([["a"]]);
    },
  );

  test.each([
    [1, 0, 1000],
    [1, 0.5, 1500],
    [3, 0, 4000],
    [2000, 0.5, 45_000],
  ])("after %i failures with jitter %d the retry delay is %i ms", (failureCount, jitter, expected) => {
    expect(getRetryDelayMs(failureCount, jitter)).toBe(expected);
  });

  test("a partition that the server cannot take does not delay another", async () => {
    const { queue, server, enqueueAll } = await launchQueue();
    server.getError = (texts) => (texts.includes("x:1") ? new ApiError("unavailable") : null);
    await enqueueAll("x:1", "y:1");
    await queue.flush().catch(() => undefined);
    expect(server.received).toEqual([["y:1"]]);
  });

  test("a batch over the body limit is sent in smaller ones", async () => {
    const { queue, server, enqueueAll } = await launchQueue();
    server.getError = (texts) => (texts.length > 2 ? createRefusal(413, "payload_too_large") : null);
    await enqueueAll("a", "b", "c");
    await queue.flush();
    expect(server.received).toEqual([["a", "b"], ["c"]]);
  });
});

describe("a refused write", () => {
  test("is shown as failed with the reason", async () => {
    const { failed } = await launchWithRefusedNote();
    expect(failed).toMatchObject([{ description: "Note bad", reason: "It is too long." }]);
  });

  test("does not block the writes around it", async () => {
    expect((await launchWithRefusedNote()).server.received.flat()).toEqual(["a", "c"]);
  });

  test("is still failed after a restart", async () => {
    const { device, failed } = await launchWithRefusedNote();
    const { queue } = await launchQueue({ device: device.restart() });
    expect(queue.state.getSnapshot()).toEqual({ pendingCount: 0, failed });
  });

  test("uploads when retried", async () => {
    const { queue, server, failed } = await launchWithRefusedNote();
    server.getError = () => null;
    await queue.retry(failed[0].id);
    await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);
    expect(server.received.flat()).toEqual(["a", "c", "bad"]);
  });

  test("is gone when discarded", async () => {
    const { queue, failed } = await launchWithRefusedNote();
    await queue.discard(failed[0].id);
    expect(queue.getUnsentCount()).toBe(0);
  });
});

describe("accounts", () => {
  test("a write survives a 401 and uploads after its author signs in again", async () => {
    const { queue, notes, server, session } = await launchQueue();
    server.getError = () => {
      session.setSnapshot({ user: null });
      return createRefusal(401, "unauthorized");
    };
    await notes.enqueue("a");
    await queue.flush();
    server.getError = () => null;
    session.setSnapshot({ user: { id: "ann" } });
    await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);
    expect(server.received).toEqual([["a"]]);
  });

  test("another account neither sees nor uploads a write", async () => {
    const { queue, notes, server, session, listTexts } = await launchQueue();
    await notes.enqueue("a");
    session.setSnapshot({ user: { id: "bob" } });
    await queue.flush();
    expect([listTexts(), server.received]).toEqual([[], []]);
  });

  test("erasing an account leaves none of its writes", async () => {
    const { device, queue, enqueueAll } = await launchOfflineQueue();
    await enqueueAll("a", "b");
    await queue.erase("ann");
    expect(await device.values.getKeys()).toEqual([]);
  });
});

describe("timestamps", () => {
  test("a clock a year fast is corrected, also after a restart without a network", async () => {
    const device = new FakeDevice();
    device.clockSkewMs = YEAR_MS;
    const { api } = await launchOfflineQueue({ device });
    api.clockOffsetMs.setSnapshot(-YEAR_MS);
    await jest.advanceTimersByTimeAsync(0);
    const { notes } = await launchQueue({ device: device.restart() });
    await notes.enqueue("a");
    expect(notes.listWrites()[0].timestamp).toBe(Date.now());
  });

  test("timestamps increase when the clock is set back", async () => {
    const { device, notes } = await launchOfflineQueue();
    await notes.enqueue("a");
    device.clockSkewMs = -YEAR_MS;
    await notes.enqueue("b");
    expect(notes.listWrites().map(({ timestamp }) => timestamp)).toEqual([Date.now(), Date.now() + 1]);
  });
});
