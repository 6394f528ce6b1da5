import { StandInServer } from "../../../dev/standInServer/StandInServer";
import { launchCatalogue, launchWithEverything, relaunchCatalogue } from "../../support/catalogue";

/** Martin gets enough fixtures for several shards. */
function createLargerServer(addedCount = 20) {
  const server = new StandInServer();
  for (let number = 1; number <= addedCount; number++)
    server.catalogue.addFixture("Martin", `Test ${number}`);
  return server;
}

/** Runs `action` once for each of its storage writes, killed at that write, and checks the next launch. */
async function killAtEachWrite(prepare, action, checkRelaunch) {
  for (let writeIndex = 0, wasKilled = true; wasKilled; writeIndex++) {
    const app = await prepare();
    const { values } = app.device;
    values.killAtWriteCount = values.writeCount + writeIndex;
    await action(app).catch(() => undefined);
    wasKilled = values.writeCount === values.killAtWriteCount;
    await checkRelaunch(await relaunchCatalogue(app, { isConnected: false }));
  }
}

async function expectStoredFixturesReadable(app) {
  const entries = app.catalogue.state.getSnapshot().index?.entries ?? [];
  for (const { summary } of entries.filter(
    ({ summary }) => app.getAvailability(summary.name) === "on_device",
  )) {
    expect((await app.loadStored(summary.name))?.id).toBe(summary.id);
  }
}

function expectNoOrphanedShards(app) {
  const revisions = [...app.catalogue.state.getSnapshot().storedBrands.values()].map(
    ({ revision }) => revision,
  );
  expect(app.listKeys("/shards/").filter((key) => !revisions.some((id) => key.includes(id)))).toEqual([]);
}

async function reconnect(app) {
  app.device.setConnected(true);
  await app.sync.requestSync();
}

describe("reading", () => {
  test("a launch reads no fixture details", async () => {
    const app = await launchWithEverything();
    const device = app.device.restart();
    const getValues = jest.spyOn(device.values, "getValues");

    await launchCatalogue(app.server, device);

    expect(getValues.mock.calls.flat(2).filter((key) => key.includes("/shards/"))).toEqual([]);
  });

  test("opening a fixture of a large brand reads one small value", async () => {
    const app = await launchWithEverything(createLargerServer(400));
    const getValues = jest.spyOn(app.device.values, "getValues");

    await app.loadStored("Test 200");

    const keys = getValues.mock.calls.flat(2);
    expect(keys).toHaveLength(1);
    expect(Object.keys(JSON.parse(app.device.values.entries.get(keys[0])).data).length).toBeLessThan(30);
  });

  test("a fixture larger than one stored value is read back whole", async () => {
    const server = new StandInServer();
    server.catalogue.addFixture("ETC", "Test Matrix", 30_000);
    const app = await relaunchCatalogue(await launchWithEverything(server), { isConnected: false });

    expect((await app.loadStored("Test Matrix")).modes[0].channels).toHaveLength(30_000);
  });
});

describe("an app killed at any write", () => {
  test("of a download keeps whole brands only, and can finish the download", async () => {
    await killAtEachWrite(
      () => launchCatalogue(createLargerServer()),
      (app) => app.downloads.downloadEverything(),
      async (app) => {
        await expectStoredFixturesReadable(app);
        await reconnect(app);
        await app.downloads.downloadEverything();
        expect(app.catalogue.state.getSnapshot().storedBrands.size).toBe(4);
        expectNoOrphanedShards(app);
      },
    );
  });

  test("of a sync stays readable, and gets every change at the next sync", async () => {
    await killAtEachWrite(
      async () => {
        const app = await launchWithEverything(createLargerServer());
        app.server.catalogue.updateFixture("MAC Aura", { ipRating: "IP20" });
        app.server.catalogue.updateFixture("Sharpy", { deleted: true });
        app.server.catalogue.addFixture("Test Brand", "Test Wash");
        return app;
      },
      (app) => app.sync.requestSync(),
      async (app) => {
        await expectStoredFixturesReadable(app);
        await reconnect(app);
        expect((await app.loadStored("MAC Aura")).ipRating).toBe("IP20");
        expect(["Sharpy", "Test Wash"].map(app.getAvailability)).toEqual(["no_longer_listed", "on_device"]);
        expectNoOrphanedShards(app);
      },
    );
  });

  test("of a removal has the whole brand or none of it", async () => {
    await killAtEachWrite(
      () => launchWithEverything(createLargerServer()),
      (app) => app.downloads.removeBrand(app.getBrandId("Martin")),
      async (app) => {
        await expectStoredFixturesReadable(app);
        await reconnect(app);
        expectNoOrphanedShards(app);
      },
    );
  });
});

describe.each([
  ["truncated", (text) => text.slice(0, text.length / 2)],
  ["of the wrong shape", (text) => text.replaceAll(/"(wash|revision)"/g, '"other_text"')],
  ["from a newer version", (text) => text.replace('"schemaVersion":1', '"schemaVersion":2')],
])("stored data that is %s", (_, damageText) => {
  test.each(["catalogue/index", "/pointers/", "/shards/"])("is downloaded again for %s", async (keyPart) => {
    const app = await launchCatalogue();
    await app.downloadBrand("Martin");
    const { entries } = app.device.values;
    for (const key of app.listKeys(keyPart)) entries.set(key, damageText(entries.get(key)));
    const relaunched = await relaunchCatalogue(app, { isConnected: false });
    expect(await relaunched.loadStored("MAC Aura")).toBeNull();

    await reconnect(relaunched);

    expect((await relaunched.loadStored("MAC Aura")).name).toBe("MAC Aura");
  });
});
