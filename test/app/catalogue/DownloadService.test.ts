import { launchCatalogue, launchWithEverything, relaunchCatalogue } from "../../support/catalogue";
import {
  createCaptivePortalResponse,
  createErrorResponse,
  dropConnection,
  stallRequest,
} from "../../support/responses";
import { waitUntil } from "../../support/waitUntil";

/** Starts downloading everything, and resolves once only Martin's request is still unanswered. */
async function startStalledDownload(app) {
  app.interceptRequests(app.getBrandId("Martin"), stallRequest);
  const completion = app.downloads.downloadEverything();
  await waitUntil(app.downloads.state, () =>
    ["ADJ", "Clay Paky", "ETC"].every((name) => app.getBrandStatus(name) === "done"),
  );
  return { completion };
}

/** Downloads everything, failing Martin's request with `respond` once ETC has finished. */
async function failLastBrand(app, respond) {
  app.interceptRequests(app.getBrandId("Martin"), async () => {
    await waitUntil(app.downloads.state, () => app.getBrandStatus("ETC") === "done");
    return respond();
  });
  await app.downloads.downloadEverything();
}

describe("downloading", () => {
  test("everything is searchable offline after a restart", async () => {
    const app = await relaunchCatalogue(await launchWithEverything(), { isConnected: false });

    expect(app.findNames("mac")).toEqual(["MAC 101", "MAC Aura"]);
  });

  test("one brand leaves the other brands' fixtures online only", async () => {
    const app = await launchCatalogue();

    await app.downloadBrand("Martin");

    expect([app.getAvailability("MAC Aura"), app.getAvailability("Sharpy")]).toEqual([
      "on_device",
      "online_only",
    ]);
  });

  test("everything skips the brands that are on the device", async () => {
    const app = await launchCatalogue();
    await app.downloadBrand("Martin");

    const paths = await app.recordRequests(() => app.downloads.downloadEverything());

    expect(paths).toHaveLength(3);
  });

  test("progress rises to one", async () => {
    const app = await launchCatalogue();
    const fractions = [];
    app.downloads.state.subscribe(() => fractions.push(app.downloads.state.getSnapshot().progress ?? 1));

    await app.downloads.downloadEverything();

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(new Set(fractions).size).toBe(5);
  });

  test("at most four brands are requested at a time", async () => {
    const app = await launchCatalogue();
    for (let number = 1; number <= 8; number++)
      app.server.catalogue.addFixture(`Brand ${number}`, `F${number}`);
    let [activeCount, maxActiveCount] = [0, 0];
    app.interceptRequests("/brands/", async (request) => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      await new Promise((resolve) => setTimeout(resolve, 1));
      activeCount--;
      return app.server.handleRequest(request);
    });

    await app.downloads.downloadEverything();

    expect(maxActiveCount).toBe(4);
  });

  test("a brand requested during a download joins it", async () => {
    const app = await launchCatalogue();

    await Promise.all([app.downloadBrand("Martin"), app.downloadBrand("ETC")]);

    expect([app.getBrandStatus("Martin"), app.getBrandStatus("ETC")]).toEqual(["done", "done"]);
  });

  test("everything can be requested while one brand is downloading", async () => {
    const app = await launchCatalogue();

    await Promise.all([app.downloadBrand("Martin"), app.downloads.downloadEverything()]);

    expect(app.catalogue.state.getSnapshot().storedBrands.size).toBe(4);
  });

  test("a brand that is unpublished before its turn does not fail the download", async () => {
    const app = await launchCatalogue();
    await app.downloadBrand("ETC");
    app.server.catalogue.updateFixture("Sharpy", { deleted: true });

    await app.downloads.downloadEverything();

    expect(app.downloads.state.getSnapshot()).toEqual({ status: "idle" });
  });

  test("reading the brand sizes stores nothing", async () => {
    const app = await launchCatalogue();

    await app.downloads.loadListing();

    expect(app.downloads.listing.getSnapshot().brands).toHaveLength(4);
    expect(app.listKeys("catalogue/")).toEqual([]);
  });
});

describe("a failed download", () => {
  test.each([
    ["a dropped connection", dropConnection, "connection"],
    ["a captive portal", createCaptivePortalResponse, "connection"],
    ["a server error", () => createErrorResponse(500, "internal_error"), "server"],
  ])("reports %s", async (_, respond, failure) => {
    const app = await launchCatalogue();

    await failLastBrand(app, respond);

    expect(app.downloads.state.getSnapshot()).toMatchObject({ status: "failed", failure });
  });

  test("marks the brand failed and keeps finished brands", async () => {
    const app = await launchCatalogue();

    await failLastBrand(app, dropConnection);

    expect([app.getBrandStatus("Martin"), app.getBrandStatus("ETC")]).toEqual(["failed", "done"]);
  });

  test("is completed by a retry", async () => {
    const app = await launchCatalogue();
    await failLastBrand(app, dropConnection);
    app.restoreServer();

    await app.downloads.retryDownload();

    expect(app.catalogue.state.getSnapshot().storedBrands.size).toBe(4);
  });

  test("reports full storage and leaves no partial brand", async () => {
    const app = await launchCatalogue();
    await app.downloadBrand("ETC");
    const shardKeys = app.listKeys("/shards/");
    app.device.values.capacityBytes = app.device.values.usedBytes + 500;

    await app.downloads.downloadEverything();

    expect(app.downloads.state.getSnapshot()).toMatchObject({ status: "failed", failure: "storage_full" });
    expect(app.listKeys("/shards/")).toEqual(shardKeys);
  });

  test("is offered again after the app was killed during it", async () => {
    const app = await launchCatalogue();
    await startStalledDownload(app);

    const relaunched = await relaunchCatalogue(app);
    await app.downloads.cancelDownload();

    expect(relaunched.downloads.state.getSnapshot()).toMatchObject({
      status: "failed",
      failure: "interrupted",
    });
  });
});

describe("cancelling", () => {
  test("keeps finished brands and is not a failure", async () => {
    const app = await launchCatalogue();
    const { completion } = await startStalledDownload(app);

    await Promise.all([app.downloads.cancelDownload(), completion]);

    expect([app.getBrandStatus("Martin"), app.getBrandStatus("ETC")]).toEqual(["none", "done"]);
    expect(app.downloads.state.getSnapshot()).toEqual({ status: "idle" });
  });

  test("is not undone by the next launch", async () => {
    const app = await launchCatalogue();
    const { completion } = await startStalledDownload(app);
    await Promise.all([app.downloads.cancelDownload(), completion]);

    const relaunched = await relaunchCatalogue(app);

    expect(relaunched.getBrandStatus("Martin")).toBe("none");
  });

  test("one brand lets the download end without it", async () => {
    const app = await launchCatalogue();
    const { completion } = await startStalledDownload(app);

    await Promise.all([app.downloads.removeBrand(app.getBrandId("Martin")), completion]);

    expect(app.downloads.state.getSnapshot()).toEqual({ status: "idle" });
    expect(app.downloads.settings.getSnapshot().isEverything).toBe(false);
  });
});

describe("removing", () => {
  test("a brand makes its fixtures online only", async () => {
    const app = await launchWithEverything();

    await app.downloads.removeBrand(app.getBrandId("Martin"));

    expect(app.getAvailability("MAC Aura")).toBe("online_only");
  });

  test("a brand is not undone by the next sync", async () => {
    const app = await launchWithEverything();
    await app.downloads.removeBrand(app.getBrandId("Martin"));

    await app.sync.requestSync();

    expect(app.getBrandStatus("Martin")).toBe("none");
  });

  test("everything frees every fixture's storage", async () => {
    const app = await launchWithEverything();

    await app.downloads.removeEverything();

    expect(app.listKeys("catalogue/brands/")).toEqual([]);
  });

  test("works when storage is full", async () => {
    const app = await launchWithEverything();
    app.device.values.capacityBytes = app.device.values.usedBytes;

    await app.downloads.removeBrand(app.getBrandId("Martin"));
    await app.sync.requestSync();

    expect(app.getBrandStatus("Martin")).toBe("none");
  });
});
