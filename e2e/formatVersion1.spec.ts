import { readFile } from "node:fs/promises";
import path from "node:path";
import { runServerScript } from "../dev/stack/apiServer";
import { createTemporaryDatabase, dropDatabase, runQuery } from "../dev/stack/database";
import { SERVER_DIRECTORY } from "../dev/stack/paths";
import { startTemporaryStack } from "../dev/stack/temporaryStack";
import { createFrozenDevice } from "../test/support/formatData";
import { launchHeadlessApp, pullRow } from "./support/headlessApp";
import { test as baseTest, expect } from "./support/test";

const DUMP_PATH = path.join(SERVER_DIRECTORY, "test/files/format-1/database.sql");

const test = baseTest.extend({
  stack: async ({}, provide) => {
    const templateUrl = await createTemporaryDatabase();
    await runQuery(templateUrl, await readFile(DUMP_PATH, "utf8"));
    await runServerScript("migrate", { DATABASE_URL: templateUrl });
    const stack = await startTemporaryStack(templateUrl);
    await provide(stack);
    await stack.stop();
    await dropDatabase(templateUrl);
  },
});

test("a device of format version 1 uploads its unsent changes once", async ({ stack }) => {
  const device = createFrozenDevice(1);
  device.apiBaseUrl = stack.apiUrl;
  device.handleRequest = fetch;
  const app = await launchHeadlessApp(device, "owner@example.com");
  device.setConnected(true);
  await app.sync.requestSync();

  expect([app.sync.phase.getSnapshot(), app.session.getUnsentCount()]).toEqual(["idle", 0]);
  expect(await app.api.send((http) => http.GET("/account/export"))).toMatchObject({
    plans: [{ name: "Tour" }, { name: "Gala" }],
    favourites: [{ fixture: { name: "Sharpy" } }, { fixture: { name: "MAC Aura" } }],
    supportTickets: [{ subject: "Sent ticket" }, { subject: "Queued ticket" }],
  });
  expect(await pullRow(app, "Warehouse", "MAC Aura")).toMatchObject({ quantity: 9, pendingSync: false });
  expect(await pullRow(app, "Van", "MAC Aura")).toMatchObject({ quantity: 3, pendingSync: false });
  expect(await pullRow(app, "Van", "Sharpy")).toMatchObject({ quantity: 2, pendingSync: false });
  await app.companies.refresh();
  expect(app.companies.state.getSnapshot().selectedCompany?.invites).toMatchObject([
    { email: "invited@example.com" },
    { email: "queued@example.com" },
  ]);
  device.setConnected(false);
});
