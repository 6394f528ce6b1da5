import { createServices, type Services } from "../../src/app/createServices";
import { type FakeAccountServer, VALID_CODE } from "./FakeAccountServer";
import { FakeDevice } from "./FakeDevice";
import { createTestSummary } from "./fixtureSummaries";

export const OWNER_EMAIL = "owner@example.com";
export const MEMBER_EMAIL = "member@example.com";

const runningDevices: FakeDevice[] = [];
// Going offline stops the upload timers.
afterEach(() => runningDevices.splice(0).forEach((device) => device.setConnected(false)));

/** Resolves once work that needs no timer, such as in-memory storage, has finished. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The running app on one device, with shortcuts for tests of accounts. */
export class AccountDevice {
  private constructor(
    public device: FakeDevice,
    public services: Services,
  ) {}

  static async launch(server: FakeAccountServer, email?: string) {
    const device = new FakeDevice();
    device.handleRequest = server.handleRequest;
    const app = new AccountDevice(device, await startServices(device));
    if (email) await app.signIn(email);
    return app;
  }

  get user() {
    return this.services.session.getSnapshot().user;
  }

  async restart() {
    this.device = this.device.restart();
    this.services = await startServices(this.device);
  }

  async signIn(email: string) {
    await this.services.session.signIn(email, VALID_CODE);
    await this.sync();
  }

  /** Connects and waits for a sync, whether it succeeds or fails. */
  async sync() {
    if (!this.device.isConnected) this.device.setConnected(true);
    await this.services.sync.requestSync();
    await flushPromises();
  }

  /** The app can still write `writeCount` values; then it is as good as killed. */
  killAfterWrites(writeCount: number) {
    this.device.values.killAtWriteCount = this.device.values.writeCount + writeCount;
  }

  get wasKilled() {
    return this.device.values.writeCount >= this.device.values.killAtWriteCount;
  }

  async createPlan(name: string) {
    return (await this.services.plans.createPlan(name)).id;
  }

  renamePlan(planId: string, name: string) {
    return this.services.plans.editPlan(planId, "Rename", (plan) => ({ ...plan, name }));
  }

  addFavourite(fixtureId: string) {
    return this.services.favourites.addFavourite(createTestSummary("Test brand", fixtureId));
  }

  listPlanNames() {
    return this.services.plans
      .listPlans()
      .map(({ name }) => name)
      .sort();
  }

  listFavouriteIds() {
    return [...this.services.favourites.state.getSnapshot().recordsById.keys()].sort();
  }
}

async function startServices(device: FakeDevice) {
  runningDevices.push(device);
  const services = await createServices(device);
  await services.plans.load();
  await flushPromises();
  return services;
}
