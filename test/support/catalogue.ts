import { StandInServer } from "../../dev/standInServer/StandInServer";
import { createServices } from "../../src/app/createServices";
import { searchFixtures } from "../../src/domain/search/searchFixtures";
import { FakeDevice } from "./FakeDevice";

/** A device whose requests reach a stand-in server with MAC Aura, MAC 101, Sharpy, ColorSource PAR and Mega Hex Par. */
export function createCatalogueDevice(server = new StandInServer()) {
  const device = new FakeDevice();
  device.handleRequest = server.handleRequest;
  return device;
}

/** Launches the app's services, and resolves once the launch sync has ended. */
export async function launchCatalogue(server = new StandInServer(), device = createCatalogueDevice(server)) {
  const services = await createServices(device);
  await services.sync.requestSync();
  const { catalogue } = services;
  const getId = (fixtureName: string) => server.catalogue.getFixture(fixtureName).id;
  const getBrandId = (brandName: string) => server.catalogue.getBrand(brandName).id;
  return {
    ...services,
    device,
    server,
    getId,
    getBrandId,
    getAvailability: (fixtureName: string) => catalogue.getAvailability(getId(fixtureName)),
    loadStored: (fixtureName: string) => catalogue.loadStoredFixture(getId(fixtureName)),
    downloadBrand: (brandName: string) => services.downloads.downloadBrand(getBrandId(brandName)),
    getBrandStatus: (brandName: string) => services.downloads.getBrandStatus(getBrandId(brandName)),
    findNames: (text: string) =>
      searchFixtures(catalogue.state.getSnapshot().index?.entries ?? [], { text }).entries.map(
        ({ summary }) => summary.name,
      ),
    /** Answers the requests whose path contains `pathPart` with `respond`. */
    interceptRequests: (pathPart: string, respond: (request: Request) => Promise<Response>) => {
      device.handleRequest = (request) =>
        request.url.includes(pathPart) ? respond(request) : server.handleRequest(request);
    },
    restoreServer: () => void (device.handleRequest = server.handleRequest),
    /** Resolves to the paths that `action` requests. */
    recordRequests: async (action: () => Promise<unknown>) => {
      const startCount = device.requests.length;
      await action();
      return device.requests.slice(startCount).map(({ url }) => new URL(url).pathname);
    },
    listKeys: (part: string) => [...device.values.entries.keys()].filter((key) => key.includes(part)),
  };
}

export type CatalogueApp = Awaited<ReturnType<typeof launchCatalogue>>;

export async function launchWithEverything(server = new StandInServer()) {
  const app = await launchCatalogue(server);
  await app.downloads.downloadEverything();
  return app;
}

/** Kills the app and launches it again. */
export function relaunchCatalogue(app: CatalogueApp, { isConnected = true } = {}) {
  const device = app.device.restart();
  device.isConnected = isConnected;
  device.handleRequest = app.server.handleRequest;
  return launchCatalogue(app.server, device);
}
