import { NO_FILTERS } from "../../../src/domain/search/filters";
import { assembleFixtures } from "../../../src/protocol/cataloguePage";
import { launchCatalogue, launchWithEverything, relaunchCatalogue } from "../../support/catalogue";

async function launchWithMartin() {
  const app = await launchCatalogue();
  await app.downloadBrand("Martin");
  return app;
}

async function pinFixture(app, name) {
  await app.catalogue.pinFixtures([app.getId(name)]);
  await app.sync.requestSync();
}

function searchOnline(app, text) {
  return app.catalogue.searchOnline(text, NO_FILTERS, new AbortController().signal);
}

describe("loading a fixture", () => {
  test("reads from the device exactly what the server sent", async () => {
    const app = await relaunchCatalogue(await launchWithEverything(), { isConnected: false });
    const expectedFixtures = assembleFixtures(app.server.catalogue.rows);

    const fixtures = await Promise.all(expectedFixtures.map(({ id }) => app.catalogue.loadFixture(id)));

    expect(fixtures).toEqual(expectedFixtures);
  });

  test("gives each channel its value ranges", async () => {
    const [colourWheel] = (await (await launchWithEverything()).loadStored("Sharpy")).modes[0].channels;

    expect(colourWheel).toMatchObject({ number: 1, function: "Color Wheel" });
    expect(colourWheel.valueRanges[2]).toMatchObject({ from: 9, to: 12, label: "Red" });
  });

  test("asks the server for an online-only fixture", async () => {
    const app = await launchWithMartin();

    expect((await app.catalogue.loadFixture(app.getId("Sharpy"))).name).toBe("Sharpy");
  });

  test("reports an online-only fixture without a connection", async () => {
    const app = await launchWithMartin();
    app.device.setConnected(false);

    await expect(app.catalogue.loadFixture(app.getId("Sharpy"))).rejects.toMatchObject({
      reason: "online_only",
    });
  });

  test("reports a fixture that the server no longer lists", async () => {
    const app = await launchWithMartin();
    app.server.catalogue.updateFixture("Sharpy", { deleted: true });

    await expect(app.catalogue.loadFixture(app.getId("Sharpy"))).rejects.toMatchObject({
      reason: "no_longer_listed",
    });
  });
});

describe("online search", () => {
  test("returns only the fixtures that the index lacks", async () => {
    const app = await launchWithMartin();
    app.server.catalogue.addFixture("Martin", "MAC Test");

    expect((await searchOnline(app, "mac")).map(({ name }) => name)).toEqual(["MAC Test"]);
  });

  test("makes such a fixture online only", async () => {
    const app = await launchWithMartin();
    app.server.catalogue.addFixture("Martin", "MAC Test");

    await searchOnline(app, "mac");

    expect(app.getAvailability("MAC Test")).toBe("online_only");
  });

  test("makes no request when everything is downloaded", async () => {
    const app = await launchWithEverything();

    expect(await app.recordRequests(() => searchOnline(app, "mac"))).toEqual([]);
  });
});

describe("a pinned fixture", () => {
  test("opens offline although nothing else was downloaded", async () => {
    const app = await launchCatalogue();
    await pinFixture(app, "Sharpy");

    const relaunched = await relaunchCatalogue(app, { isConnected: false });

    expect((await relaunched.loadStored("Sharpy")).name).toBe("Sharpy");
  });

  test("is stored from the screen's copy when the connection is already lost", async () => {
    const app = await launchWithMartin();
    await app.catalogue.loadFixture(app.getId("Sharpy"));
    app.device.setConnected(false);

    await pinFixture(app, "Sharpy");

    expect(app.getAvailability("Sharpy")).toBe("on_device");
  });

  test("is fetched on reconnect when it was pinned offline", async () => {
    const app = await launchWithMartin();
    app.device.setConnected(false);
    await pinFixture(app, "Sharpy");

    app.device.setConnected(true);
    await app.sync.requestSync();

    expect(app.getAvailability("Sharpy")).toBe("on_device");
  });

  test("is kept up to date by sync", async () => {
    const app = await launchWithMartin();
    await pinFixture(app, "Sharpy");
    app.server.catalogue.updateFixture("Sharpy", { ipRating: "IP20" });

    await app.sync.requestSync();

    expect((await app.loadStored("Sharpy")).ipRating).toBe("IP20");
  });

  test("stays when its brand is removed offline", async () => {
    const app = await launchWithMartin();
    await pinFixture(app, "MAC Aura");
    app.device.setConnected(false);

    await app.downloads.removeBrand(app.getBrandId("Martin"));

    expect([app.getAvailability("MAC Aura"), app.getAvailability("MAC 101")]).toEqual([
      "on_device",
      "online_only",
    ]);
  });

  test("is removed when it is unpinned", async () => {
    const app = await launchWithMartin();
    await pinFixture(app, "Sharpy");

    await app.catalogue.unpinFixtures([app.getId("Sharpy")]);

    expect(app.listKeys("catalogue/pins/")).toEqual([]);
  });

  test("is removed when it leaves the catalogue", async () => {
    const app = await launchWithMartin();
    await pinFixture(app, "Sharpy");
    app.server.catalogue.updateFixture("Sharpy", { deleted: true });

    await app.sync.requestSync();

    expect(app.listKeys("catalogue/pins/")).toEqual([]);
  });
});
