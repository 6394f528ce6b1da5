import { createServices, type Services } from "../../src/app/createServices";
import type { FixtureDetail } from "../../src/domain/catalogue/fixture";
import { createFixtureSnapshot } from "../../src/domain/dmx/fixtureSnapshot";
import type { PlanRow } from "../../src/domain/dmx/plan";
import { listPlanUnits } from "../../src/domain/dmx/planUnits";
import { type InventoryRow, toInventoryFixture } from "../../src/domain/inventory/inventory";
import { FakeDevice } from "../../test/support/FakeDevice";
import { receiveCode, type StackUrls } from "../demo/signInThroughApi";

export type RunningApp = Services & { readonly device: FakeDevice };

const MEMBER_EMAIL = "member@example.com";

async function signIn(stack: StackUrls, email: string): Promise<RunningApp> {
  const device = new FakeDevice();
  device.apiBaseUrl = stack.apiUrl;
  device.handleRequest = fetch;
  const app = { ...(await createServices(device)), device };
  await app.session.signIn(email, await receiveCode(stack, email, () => app.session.requestCode(email)));
  return app;
}

async function loadFixture({ api, catalogue }: RunningApp, name: string): Promise<FixtureDetail> {
  const { fixtures } = await api.send((http) => http.GET("/catalogue/index"));
  return catalogue.loadFixture(fixtures.find((fixture) => fixture.name === name)!.id);
}

function findRow({ inventory }: RunningApp, locationName: string, fixtureName: string): InventoryRow {
  const { view } = inventory.state.getSnapshot();
  const rows = view.listLocationRows(view.findLocationByName(locationName)!.id);
  return rows.find(({ fixture }) => fixture.name === fixtureName)!;
}

async function createPlan(app: RunningApp, name: string, fixture: FixtureDetail): Promise<void> {
  const { id } = await app.plans.createPlan(name);
  const row: PlanRow = {
    ...createFixtureSnapshot(fixture, fixture.modes[0]!),
    id: app.device.createId(),
    quantity: 4,
    universe: 2,
    startAddress: 101,
    gapChannels: 0,
    position: "LX1",
    firstFixtureNumber: 11,
    isLocked: true,
    isSameAddress: false,
  };
  await app.plans.editPlan(id, "Add row", (plan) => ({ ...plan, rows: [row] }));
  await app.live.selectPlan(id);
  await app.live.setUnitTicked(id, listPlanUnits([row])[0]!, true);
}

/** Leaves the owner with a conflict notice: the member's later count replaces theirs. */
async function createCompany(owner: RunningApp, member: RunningApp, fixture: FixtureDetail): Promise<string> {
  const companyId = owner.device.createId();
  await owner.companies.create(companyId, "Example Hire");
  const warehouseId = await owner.inventoryEdits.createLocation("Warehouse");
  await owner.inventoryEdits.createLocation("Lager München");
  await owner.inventoryEdits.addUnits(toInventoryFixture(fixture), warehouseId, {
    quantity: 10,
    notes: "Cased",
  });
  await owner.invites.invite(companyId, MEMBER_EMAIL);
  await owner.sync.requestSync();
  await member.companies.refresh();
  await member.invites.accept(member.companies.state.getSnapshot().invitations[0]!.id);
  await member.inventory.pull();
  for (const [app, step] of [
    [owner, 1],
    [member, 2],
  ] as const) {
    await app.inventoryEdits.stepQuantity(findRow(app, "Warehouse", fixture.name), step);
    await app.writeQueue.flush();
  }
  member.device.setConnected(false);
  return companyId;
}

/** Uses every feature that stores something, as owner@example.com. Calls `stopMail` once no code is needed. */
export async function populateDevice(stack: StackUrls, stopMail: () => Promise<void>): Promise<RunningApp> {
  const app = await signIn(stack, "owner@example.com");
  const member = await signIn(stack, MEMBER_EMAIL);
  const aura = await loadFixture(app, "MAC Aura");
  const par = await loadFixture(app, "ColorSource PAR");
  const sharpy = await loadFixture(app, "Sharpy");

  for (const { brandId } of [aura, par]) await app.downloads.downloadBrand(brandId);
  await app.favourites.addFavourite(sharpy);
  for (const fixture of [aura, sharpy]) {
    await app.recents.recordView(fixture);
    const { id, name, brandName, bodyShape, thumbnailKey } = fixture;
    await app.compare.addFixture({ id, name, brandName, bodyShape, thumbnailKey });
  }
  await app.compare.selectMode(aura.id, aura.modes[0]!.id);
  await app.preferences.setUnitSystem("imperial");
  await app.dipSettings.setLayoutOption("isOnDown", true);
  await app.dipSettings.setStepSize(16);
  await createPlan(app, "Tour", aura);
  const companyId = await createCompany(app, member, aura);

  await stopMail();
  await app.session.requestCode("visitor@example.com");
  await app.invites.invite(companyId, "invited@example.com");
  await app.supportTickets.enqueue({ subject: "Sent ticket", message: "Written online." });
  await app.sync.requestSync();
  if (app.sync.phase.getSnapshot() === "failed") throw new Error("The last sync failed");

  app.device.setConnected(false);
  await createPlan(app, "Gala", sharpy);
  await app.favourites.addFavourite(aura);
  const vanId = await app.inventoryEdits.createLocation("Van");
  await app.inventoryEdits.moveUnits(findRow(app, "Warehouse", aura.name), vanId, 3);
  await app.inventoryEdits.addUnits(toInventoryFixture(sharpy), vanId, { quantity: 2, notes: "" });
  await app.invites.invite(companyId, "queued@example.com");
  await app.supportTickets.enqueue({ subject: "Queued ticket", message: "Written offline." });
  return app;
}
