import { createServices } from "../../src/app/createServices";
import { FakeCompanyServer } from "./FakeCompanyServer";
import { FakeDevice } from "./FakeDevice";
import { storeSession } from "./signedInDevice";

export const COMPANY_ID = "Test Hire";

const launchedDevices: FakeDevice[] = [];

// Going offline stops the write queue's timers.
afterEach(() => launchedDevices.splice(0).forEach((device) => device.setConnected(false)));

/** Test Hire owns 10 Wash and 4 Spot at Warehouse, and 2 Wash at Van. IDs are names. */
export function createStockedServer(role: "owner" | "member" = "owner") {
  const server = new FakeCompanyServer();
  const { inventory } = server.addCompany(COMPANY_ID, role);
  inventory.setRow("Warehouse", "Wash", 10);
  inventory.setRow("Warehouse", "Spot", 4);
  inventory.setRow("Van", "Wash", 2);
  return server;
}

async function launchDevice(server: FakeCompanyServer, device: FakeDevice) {
  launchedDevices.push(device);
  const services = await createServices(device);
  const requestSync = () => services.sync.requestSync();
  await requestSync();
  // Offline, this resolves once the stored rows are read.
  await services.inventory.pullAll().catch(() => undefined);
  const getView = () => services.inventory.state.getSnapshot().view;
  const company = server.companiesById.get(COMPANY_ID)!;
  return {
    ...services,
    services,
    device,
    server,
    serverCompany: company,
    serverInventory: company?.inventory,
    requestSync,
    getView,
    getRow: (locationId = "Warehouse", fixtureId = "Wash") => getView().findRow(locationId, fixtureId)!,
    getQueueState: () => services.writeQueue.state.getSnapshot(),
    listKeys: (part: string) => [...device.values.entries.keys()].filter((key) => key.includes(part)),
    reconnect: () => {
      device.setConnected(true);
      return requestSync();
    },
  };
}

export type CompanyApp = Awaited<ReturnType<typeof launchDevice>>;

/** Launches the app's services signed in, and resolves once the first sync has ended. */
export async function launchCompany(server = createStockedServer(), device = new FakeDevice()) {
  device.handleRequest = server.handleRequest;
  await storeSession(device);
  return launchDevice(server, device);
}

export async function launchCompanyThenDisconnect(server = createStockedServer()) {
  const app = await launchCompany(server);
  app.device.setConnected(false);
  return app;
}

/** Kills the app and launches it again. */
export function relaunchCompany(app: CompanyApp, { isConnected = false } = {}) {
  const device = app.device.restart();
  device.isConnected = isConnected;
  device.handleRequest = app.server.handleRequest;
  return launchDevice(app.server, device);
}
