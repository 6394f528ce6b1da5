import { SyncService } from "../../../src/app/sync/SyncService";
import { ObservableState } from "../../../src/domain/state/ObservableState";
import { DocumentStorage } from "../../../src/storage/DocumentStorage";
import { FakeDevice } from "../../support/FakeDevice";
import { waitUntil } from "../../support/waitUntil";

async function startSync({ isConnected = true, task = jest.fn(async () => undefined) } = {}) {
  const device = new FakeDevice();
  device.isConnected = isConnected;
  const sync = new SyncService(device, new DocumentStorage(device.values, device.createId));
  sync.registerTask(task);
  sync.start();
  const waitUntilSettled = () => waitUntil(sync.phase, (phase) => phase !== "syncing");
  await waitUntilSettled();
  return { device, sync, task, waitUntilSettled };
}

test("launching online runs the tasks", async () => {
  expect((await startSync()).task).toHaveBeenCalledTimes(1);
});

test("launching offline runs no task", async () => {
  expect((await startSync({ isConnected: false })).task).not.toHaveBeenCalled();
});

test("reconnecting runs the tasks", async () => {
  const { device, task, waitUntilSettled } = await startSync({ isConnected: false });
  device.setConnected(true);
  await waitUntilSettled();
  expect(task).toHaveBeenCalledTimes(1);
});

test("returning to the foreground runs the tasks", async () => {
  const { device, task, waitUntilSettled } = await startSync();
  device.returnToForeground();
  await waitUntilSettled();
  expect(task).toHaveBeenCalledTimes(2);
});

test("simultaneous requests share one run", async () => {
  const { sync, task } = await startSync();
  task.mockClear();
  await Promise.all([sync.requestSync(), sync.requestSync(), sync.requestSync()]);
  expect(task).toHaveBeenCalledTimes(1);
});

test("a failed task fails the sync without recording a sync time", async () => {
  const { sync } = await startSync({ task: jest.fn().mockRejectedValue(new Error("unreachable")) });
  expect([sync.phase.getSnapshot(), sync.lastSyncAt.getSnapshot()]).toEqual(["failed", null]);
});

test("the pending count is the sum of the registered counts", async () => {
  const { sync } = await startSync();
  const queuedWriteCount = new ObservableState(0);
  sync.registerPendingCount(new ObservableState(2));
  sync.registerPendingCount(queuedWriteCount);
  queuedWriteCount.setSnapshot(3);
  expect(sync.pendingCount.getSnapshot()).toBe(5);
});
