import { StandInCatalogue } from "../../../dev/standInServer/StandInCatalogue";
import { launchCatalogue, launchWithEverything, relaunchCatalogue } from "../../support/catalogue";
import { dropConnection } from "../../support/responses";

/** Syncs, then checks that a further sync has nothing left to fetch. */
async function syncCompletely(app) {
  await app.sync.requestSync();
  expect(await app.recordRequests(() => app.sync.requestSync())).toEqual(["/catalogue"]);
}

test("a fresh install makes no request", async () => {
  const app = await launchCatalogue();

  expect(app.device.requests).toEqual([]);
});

test("a sync without changes is one request and rewrites no catalogue data", async () => {
  const app = await launchWithEverything();
  const setValues = jest.spyOn(app.device.values, "setValues");

  const paths = await app.recordRequests(() => app.sync.requestSync());

  expect(paths).toEqual(["/catalogue"]);
  expect(setValues.mock.calls.flat(2).filter(([key]) => key.startsWith("catalogue/"))).toEqual([]);
});

test("a changed specification reaches the device", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.updateFixture("MAC Aura", { ipRating: "IP20" });

  await syncCompletely(app);

  expect((await app.loadStored("MAC Aura")).ipRating).toBe("IP20");
});

test("a launch syncs", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.addFixture("Martin", "Test Wash");

  expect((await relaunchCatalogue(app)).findNames("test wash")).toEqual(["Test Wash"]);
});

test("a new alias becomes searchable", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.updateFixture("Sharpy", { aliases: ["Test nickname"] });

  await syncCompletely(app);

  expect(app.findNames("nickname")).toEqual(["Sharpy"]);
});

test("a brand's new alias finds its unchanged fixtures too", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.getBrand("Martin").aliases.push("Test nickname");
  app.server.catalogue.updateFixture("MAC Aura", {});

  await syncCompletely(app);

  expect(app.findNames("nickname")).toEqual(["MAC 101", "MAC Aura"]);
});

test("a removed fixture is no longer listed", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.updateFixture("MAC Aura", { deleted: true });

  await syncCompletely(app);

  expect(app.getAvailability("MAC Aura")).toBe("no_longer_listed");
  expect(app.findNames("mac")).toEqual(["MAC 101"]);
});

test("a brand whose last fixture is removed leaves the device", async () => {
  const app = await launchCatalogue();
  await app.downloadBrand("Clay Paky");
  app.server.catalogue.updateFixture("Sharpy", { deleted: true });

  await syncCompletely(app);

  expect(app.listKeys("catalogue/brands/")).toEqual([]);
});

test("a new brand is downloaded when everything was", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.addFixture("Test Brand", "Test Wash");

  await syncCompletely(app);

  expect(app.getAvailability("Test Wash")).toBe("on_device");
});

test("a new brand is online only when single brands were downloaded", async () => {
  const app = await launchCatalogue();
  await app.downloadBrand("Martin");
  app.server.catalogue.addFixture("Test Brand", "Test Wash");

  await syncCompletely(app);

  expect(app.getAvailability("Test Wash")).toBe("online_only");
});

test("changes on several pages all arrive", async () => {
  const app = await launchWithEverything();
  app.server.pageSize = 1;
  for (const name of ["Test A", "Test B", "Test C"]) app.server.catalogue.addFixture("ETC", name);

  await syncCompletely(app);

  expect(app.findNames("test")).toEqual(["Test A", "Test B", "Test C"]);
});

test("a restored server database replaces the newer data on the device", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.updateFixture("MAC Aura", { ipRating: "IP20" });
  await app.sync.requestSync();
  app.server.catalogue = new StandInCatalogue();

  await syncCompletely(app);

  expect((await app.loadStored("MAC Aura")).ipRating).toBeNull();
});

test("a brand that one sync failed to fetch is fetched by the next", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.updateFixture("MAC Aura", { ipRating: "IP20" });
  app.interceptRequests("/brands/", dropConnection);
  await app.sync.requestSync();
  app.restoreServer();

  await syncCompletely(app);

  expect((await app.loadStored("MAC Aura")).ipRating).toBe("IP20");
});

test("a brand removed while sync is fetching it stays removed", async () => {
  const app = await launchWithEverything();
  app.server.catalogue.updateFixture("MAC Aura", {});
  app.interceptRequests("/brands/", async (request) => {
    await app.downloads.removeBrand(app.getBrandId("Martin"));
    return app.server.handleRequest(request);
  });

  await syncCompletely(app);

  expect(app.getBrandStatus("Martin")).toBe("none");
});

test("a sync requested during a download waits for it", async () => {
  const app = await launchCatalogue();

  const paths = await app.recordRequests(() =>
    Promise.all([app.downloads.downloadEverything(), app.sync.requestSync()]),
  );

  expect(paths.indexOf("/catalogue")).toBe(paths.length - 1);
});
