import { launchCatalogue, launchWithEverything, relaunchCatalogue } from "../../support/catalogue";
import { createCaptivePortalResponse, dropConnection, stallRequest } from "../../support/responses";
import { waitUntil } from "../../support/waitUntil";

async function launchWithMedia() {
  const app = await launchCatalogue();
  const photo = app.server.catalogue.attachMedia("MAC Aura", "photo", "Test photo");
  const manual = app.server.catalogue.attachMedia("MAC Aura", "manual", "Test manual");
  const isCached = ({ fileKey }) => app.media.getLocalUri(fileKey) !== null;
  const openManual = (options) => app.media.openManual(manual, app.getBrandId("Martin"), options);
  return { app, photo, manual, isCached, openManual };
}

function listFileNames(app) {
  return [...app.device.files.contentsByName.keys()].sort();
}

afterEach(() => jest.useRealTimers());

describe("a brand's download", () => {
  test("includes photos and thumbnails but no manuals", async () => {
    const { app, photo } = await launchWithMedia();

    await app.downloadBrand("Martin");

    expect(listFileNames(app)).toEqual([photo.fileKey, photo.thumbnailKey].sort());
  });

  test("stays cached after a restart", async () => {
    const { app, photo } = await launchWithMedia();
    await app.downloadBrand("Martin");

    const relaunched = await relaunchCatalogue(app, { isConnected: false });

    expect(relaunched.media.getLocalUri(photo.fileKey)).toBe(`file:///media/${photo.fileKey}`);
  });

  test("fetches a file that two brands share once", async () => {
    const { app, photo } = await launchWithMedia();
    app.server.catalogue.attachMedia("Sharpy", "photo", "Test photo");

    const paths = await app.recordRequests(() => app.downloads.downloadEverything());

    expect(paths.filter((path) => path.endsWith(photo.fileKey))).toHaveLength(1);
  });

  test.each([
    ["a dropped connection", dropConnection],
    ["a captive portal's page", async () => createCaptivePortalResponse()],
  ])("caches nothing from %s", async (_, respond) => {
    const { app } = await launchWithMedia();
    app.interceptRequests("/media/", respond);

    await app.downloadBrand("Martin");

    expect(app.getBrandStatus("Martin")).toBe("failed");
    expect(listFileNames(app)).toEqual([]);
  });

  test("reports a full disk", async () => {
    const { app } = await launchWithMedia();
    app.device.files.capacityBytes = 5;

    await app.downloadBrand("Martin");

    expect(app.downloads.state.getSnapshot()).toMatchObject({ status: "failed", failure: "storage_full" });
  });
});

describe("the manuals switch", () => {
  test("adds the manuals' size to the estimate", async () => {
    const { app } = await launchWithMedia();

    await app.downloads.setIncludesManuals(true);

    expect(app.downloads.getDownloadByteCount({ downloadBytes: 1, photoBytes: 20, manualBytes: 300 })).toBe(
      321,
    );
  });

  test("downloads the manuals of the downloaded brands", async () => {
    const { app, manual, isCached } = await launchWithMedia();
    await app.downloadBrand("Martin");

    await app.downloads.setIncludesManuals(true);

    expect(isCached(manual)).toBe(true);
  });

  test("frees the manuals when turned off", async () => {
    const { app, manual, isCached } = await launchWithMedia();
    await app.downloads.setIncludesManuals(true);
    await app.downloadBrand("Martin");

    await app.downloads.setIncludesManuals(false);

    expect(isCached(manual)).toBe(false);
  });

  test("turns off when its download is cancelled", async () => {
    const { app } = await launchWithMedia();
    await app.downloadBrand("Martin");
    app.interceptRequests("/media/", stallRequest);
    const completion = app.downloads.setIncludesManuals(true);
    await waitUntil(app.downloads.state, ({ status }) => status === "downloading");

    await Promise.all([app.downloads.cancelDownload(), completion]);

    expect(app.downloads.settings.getSnapshot().includesManuals).toBe(false);
  });
});

describe("an opened manual", () => {
  test("opens offline after a restart and a sync", async () => {
    const { app, manual, openManual } = await launchWithMedia();
    await app.downloadBrand("ETC");
    const uri = await openManual();
    const relaunched = await relaunchCatalogue(app);
    relaunched.device.setConnected(false);

    expect(await relaunched.media.openManual(manual, app.getBrandId("Martin"))).toBe(uri);
  });

  test("is freed with its brand", async () => {
    const { app, openManual } = await launchWithMedia();
    await app.downloadBrand("Martin");
    await openManual();

    await app.downloads.removeBrand(app.getBrandId("Martin"));

    expect(listFileNames(app)).toEqual([]);
  });

  test("fails when its transfer stalls", async () => {
    const { app, openManual } = await launchWithMedia();
    app.interceptRequests("/media/", stallRequest);
    jest.useFakeTimers();

    const assertion = expect(openManual()).rejects.toMatchObject({ kind: "unreachable" });
    await jest.advanceTimersByTimeAsync(30_000);

    await assertion;
  });
});

test("removing a brand keeps a file that another brand shares", async () => {
  const { app, photo, isCached } = await launchWithMedia();
  app.server.catalogue.attachMedia("Sharpy", "photo", "Test photo");
  await app.downloads.downloadEverything();

  await app.downloads.removeBrand(app.getBrandId("Martin"));

  expect(isCached(photo)).toBe(true);
});

test("sync brings a downloaded brand's new photo", async () => {
  const app = await launchWithEverything();
  const photo = app.server.catalogue.attachMedia("Sharpy", "photo", "Test photo");

  await app.sync.requestSync();

  expect(listFileNames(app)).toContain(photo.fileKey);
});

test("sync frees the files of a removed fixture", async () => {
  const { app } = await launchWithMedia();
  await app.downloadBrand("Martin");
  app.server.catalogue.updateFixture("MAC Aura", { deleted: true });

  await app.sync.requestSync();

  expect(listFileNames(app)).toEqual([]);
});

test("a pinned fixture's photos are cached", async () => {
  const { app, photo, isCached } = await launchWithMedia();

  await app.catalogue.pinFixtures([app.getId("MAC Aura")]);
  await app.sync.requestSync();

  expect(isCached(photo)).toBe(true);
});
