import { act, screen, waitFor, within } from "@testing-library/react-native";
import { type CompanyApp, COMPANY_ID, createStockedServer, launchCompany } from "../../../support/company";
import { buildInvite, FakeCompanyServer } from "../../../support/FakeCompanyServer";
import { FakeDevice } from "../../../support/FakeDevice";
import { findButton, pressButton } from "../../../support/pressButton";
import { renderApp } from "../../../support/renderApp";
import { TEST_USER } from "../../../support/signedInDevice";

async function openCompanyTab(app?: CompanyApp) {
  const launched = app ?? (await launchCompany());
  const { user } = await renderApp({ services: launched.services, tab: "Company" });
  return { ...launched, user };
}

test("without an account or a network, sign-in is needed when online", async () => {
  const device = new FakeDevice();
  device.isConnected = false;
  await renderApp({ device, tab: "Company" });
  expect(await screen.findByText("Sign in needed when online")).toBeOnTheScreen();
});

test("without an account, a network that does not reach the server says that sign-in is needed when online", async () => {
  await renderApp({ device: new FakeDevice(), tab: "Company" });
  expect(await screen.findByText("Sign in needed when online")).toBeOnTheScreen();
});

test("a member is offered no owner's action", async () => {
  await openCompanyTab(await launchCompany(createStockedServer("member")));
  await findButton("Leave company");
  expect(
    screen.queryAllByRole("button", { name: /^(Invite|Rename company|Delete company|Member,.*)$/ }),
  ).toEqual([]);
});

test("creating a company offline keeps the name and says why it failed", async () => {
  const { user, device } = await openCompanyTab(await launchCompany(new FakeCompanyServer()));
  await pressButton("Create company");
  await user.type(await screen.findByLabelText("Company name"), "New Hire");
  act(() => device.setConnected(false));
  await pressButton("Create");
  expect(await screen.findByText(/^Can.t reach Rigbook/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Company name")).toHaveDisplayValue("New Hire");
});

test("renaming shows the new name", async () => {
  const { user } = await openCompanyTab();
  await pressButton("Rename company");
  await user.type(await screen.findByLabelText("Company name"), " Ltd");
  await pressButton("Rename");
  expect(await screen.findByRole("heading", { name: "Test Hire Ltd" })).toBeOnTheScreen();
});

test("deleting a company names what will be lost", async () => {
  await openCompanyTab();
  await pressButton("Delete company");
  expect(await screen.findByText(/inventory of 16 units.*for 2 members/)).toBeOnTheScreen();
});

test("a confirmed deletion leaves the user without a company", async () => {
  const { user } = await openCompanyTab();
  await pressButton("Delete company");
  await user.press(
    within(await screen.findByLabelText("Delete Test Hire?")).getByRole("button", { name: "Delete company" }),
  );
  expect(await screen.findByText("You're not in a company yet")).toBeOnTheScreen();
});

test("inviting a member's address is refused beside the field", async () => {
  const { user } = await openCompanyTab();
  await pressButton("Invite");
  await user.paste(await screen.findByLabelText("E-mail address"), "Member@Example.com");
  await pressButton("Send invite");
  expect(await screen.findByText("This person is already a member.")).toBeOnTheScreen();
});

test("an invite made offline is listed as waiting to send", async () => {
  const app = await launchCompany();
  app.device.setConnected(false);
  await app.invites.invite(COMPANY_ID, "crew@example.com");
  await openCompanyTab(app);
  expect(await findButton("crew@example.com, Waiting to send")).toBeOnTheScreen();
});

test("an expired invite can be sent again", async () => {
  const server = createStockedServer();
  server.companiesById.get(COMPANY_ID).invites = [
    buildInvite("crew@example.com", { expiresAt: "2020-01-01T00:00:00Z" }),
  ];
  await openCompanyTab(await launchCompany(server));
  await pressButton("crew@example.com, Expired");
  await pressButton("Send again");
  expect(await findButton("crew@example.com, Expires in 7 days")).toBeOnTheScreen();
});

test("an owner can make a member an owner", async () => {
  await openCompanyTab();
  await pressButton("Member, member@example.com, Member");
  await pressButton(/^Make owner/);
  expect(await findButton("Member, member@example.com, Owner")).toBeOnTheScreen();
});

test("a removed member leaves the list", async () => {
  await openCompanyTab();
  await pressButton("Member, member@example.com, Member");
  await pressButton("Remove from company");
  await pressButton("Remove");
  expect(await screen.findByText("You're an owner · 1 person")).toBeOnTheScreen();
});

test("declining an invitation joins nothing", async () => {
  const server = new FakeCompanyServer();
  server.invitations = [buildInvite(TEST_USER.email)];
  const { user, companies } = await openCompanyTab(await launchCompany(server));
  await pressButton("Decline");
  await user.press(
    within(await screen.findByLabelText("Decline this invite?")).getByRole("button", { name: "Decline" }),
  );
  await waitFor(() =>
    expect(companies.state.getSnapshot()).toMatchObject({ companies: [], invitations: [] }),
  );
});
