import type { TemporaryStack } from "../../dev/stack/temporaryStack";
import { createServices, type Services } from "../../src/app/createServices";
import { toInventoryFixture } from "../../src/domain/inventory/inventory";
import { FakeDevice } from "../../test/support/FakeDevice";
import { createEmailAddress, receiveCode } from "./signIn";

/** The app's real services on in-memory adapters, talking to the real server without a browser. */
export type HeadlessApp = Services & { readonly device: FakeDevice; readonly email: string };

export type StockRow = readonly [locationName: string, fixtureName: string, quantity: number, notes?: string];

export async function launchHeadlessApp(device: FakeDevice, email: string): Promise<HeadlessApp> {
  return { ...(await createServices(device)), device, email };
}

/** Signs a new device in to an account with `displayName`, by default a new one. */
export async function signInHeadless(
  stack: TemporaryStack,
  displayName: string,
  email = createEmailAddress(displayName.toLowerCase().replace(/\W+/g, ".")),
) {
  const device = new FakeDevice();
  device.apiBaseUrl = stack.apiUrl;
  device.handleRequest = fetch;
  const app = await launchHeadlessApp(device, email);
  await app.session.signIn(
    app.email,
    await receiveCode(stack, app.email, () => app.session.requestCode(app.email)),
  );
  await app.session.setDisplayName(displayName);
  return app;
}

export async function findFixture({ api }: HeadlessApp, name: string) {
  const { fixtures } = await api.send((http) => http.GET("/search", { params: { query: { q: name } } }));
  return toInventoryFixture(fixtures.find((fixture) => fixture.name === name)!);
}

/** Creates and selects a company, and resolves to its ID. */
export async function createCompany(app: HeadlessApp, name: string, stock: readonly StockRow[] = []) {
  const companyId = app.device.createId();
  await app.companies.create(companyId, name);
  for (const [locationName, fixtureName, quantity, notes = ""] of stock) {
    const location = app.inventory.state.getSnapshot().view.findLocationByName(locationName);
    const locationId = location?.id ?? (await app.inventoryEdits.createLocation(locationName));
    await app.inventoryEdits.addUnits(await findFixture(app, fixtureName), locationId, { quantity, notes });
  }
  await app.writeQueue.flush();
  return companyId;
}

export async function sendInvite(owner: HeadlessApp, email: string) {
  await owner.invites.invite(owner.companies.state.getSnapshot().selectedCompany!.id, email);
  await owner.writeQueue.flush();
}

export async function addMember(owner: HeadlessApp, member: HeadlessApp) {
  await sendInvite(owner, member.email);
  await member.companies.refresh();
  await member.invites.accept(member.companies.state.getSnapshot().invitations[0]!.id);
  await member.inventory.pull();
}

/** The row as the server has it now. */
export async function pullRow(app: HeadlessApp, locationName: string, fixtureName: string) {
  await app.inventory.pull();
  const { view } = app.inventory.state.getSnapshot();
  const rows = view.listLocationRows(view.findLocationByName(locationName)?.id ?? "");
  return rows.find(({ fixture }) => fixture.name === fixtureName);
}

export async function uploadQuantity(
  app: HeadlessApp,
  locationName: string,
  fixtureName: string,
  quantity: number,
) {
  const row = (await pullRow(app, locationName, fixtureName))!;
  await app.inventoryEdits.updateRow(row, { quantity, notes: row.notes });
  await app.writeQueue.flush();
}

/** An owner and a member of Example Hire, which has `stock`. */
export async function createCrew(stack: TemporaryStack, stock: readonly StockRow[]) {
  const [owner, member] = await Promise.all([
    signInHeadless(stack, "Hire Manager"),
    signInHeadless(stack, "Technician"),
  ]);
  const companyId = await createCompany(owner, "Example Hire", stock);
  await addMember(owner, member);
  return { owner, member, companyId };
}
