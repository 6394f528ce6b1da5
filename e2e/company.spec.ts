import { getVisibleText, goOffline, goOnline, launchApp, openTab, restartApp } from "./support/app";
import { downloadBrand, getFixtureRow, openFixture, pickFixture } from "./support/catalogue";
import { expectQuantity, openCompanyTab, openInventory } from "./support/company";
import { pressButton, submitPrompt } from "./support/controls";
import { createCompany, createCrew, sendInvite, signInHeadless } from "./support/headlessApp";
import { createEmailAddress, listMessages } from "./support/signIn";
import { expect, test } from "./support/test";

const STOCK = [["Warehouse", "MAC Aura", 12]] as const;

test("acceptance 9: an invited account accepts and sees the company inventory", async ({
  page: ownerPage,
  openDevice,
  stack,
}) => {
  const memberEmail = createEmailAddress("member");
  await openCompanyTab(ownerPage, stack, createEmailAddress("owner"));
  await pressButton(ownerPage, "Create company");
  await submitPrompt(ownerPage, "Example Hire", "Create");
  await pressButton(ownerPage, "Invite");
  await submitPrompt(ownerPage, memberEmail, "Send invite");
  await expect(ownerPage.getByRole("button", { name: `${memberEmail}, Expires in 7 days` })).toBeVisible();

  await pressButton(ownerPage, "Inventory");
  await pressButton(ownerPage, "Add fixture");
  await pickFixture(ownerPage, "MAC Aura");
  await pressButton(ownerPage, "Location, Choose");
  await pressButton(ownerPage, "New location");
  await submitPrompt(ownerPage, "Warehouse", "Add");
  await ownerPage.getByRole("textbox", { name: "Quantity" }).fill("12");
  await pressButton(ownerPage, "Add to inventory");
  await expectQuantity(ownerPage, "MAC Aura at Warehouse", 12);

  const memberPage = await openDevice();
  await openCompanyTab(memberPage, stack, memberEmail);
  await pressButton(memberPage, "Accept");
  await pressButton(memberPage, "Inventory");
  await expectQuantity(memberPage, "MAC Aura at Warehouse", 12);
});

test("offline and without an account, the tab says that sign-in is needed when online", async ({ page }) => {
  await launchApp(page);
  await goOffline(page);
  await openTab(page, "Company");
  await expect(page.getByRole("heading", { name: "Sign in needed when online" })).toBeVisible();
});

test("an invite made offline is mailed after a restart and reconnection", async ({ page, stack }) => {
  const { owner } = await createCrew(stack, []);
  const email = createEmailAddress("crew");
  await openCompanyTab(page, stack, owner.email);
  await pressButton(page, "Invite");
  await goOffline(page);
  await submitPrompt(page, email, "Send invite");
  await restartApp(page);
  await goOnline(page);
  await expect.poll(() => listMessages(stack, email)).toHaveLength(1);
});

test("a revoked invite is no longer offered to its addressee", async ({ page, stack }) => {
  const [owner, guest] = await Promise.all([signInHeadless(stack, "Owner"), signInHeadless(stack, "Guest")]);
  await createCompany(owner, "Example Hire");
  await sendInvite(owner, guest.email);
  await openCompanyTab(page, stack, owner.email);
  await pressButton(page, new RegExp(`^${guest.email}`));
  await pressButton(page, "Revoke invite");
  await expect(page.getByText("Pending invites")).toBeHidden();
  await guest.companies.refresh();
  expect(guest.companies.state.getSnapshot().invitations).toEqual([]);
});

test("a removed member's open inventory says that they are not a member", async ({ page, stack }) => {
  const { owner, member, companyId } = await createCrew(stack, STOCK);
  await openCompanyTab(page, stack, member.email);
  await openInventory(page);
  await expectQuantity(page, "MAC Aura at Warehouse", 12);
  await owner.members.remove(companyId, member.session.getSnapshot().user!.id);
  await expect(page.getByRole("heading", { name: "You are not a member of this company" })).toBeVisible();
});

test("the only owner can leave after transferring ownership", async ({ page, stack }) => {
  const { owner, member } = await createCrew(stack, STOCK);
  await openCompanyTab(page, stack, owner.email);
  await pressButton(page, "Leave company");
  await pressButton(page, /^Technician,/);
  await pressButton(page, "Transfer");
  await expect(page.getByText("You're a member")).toBeVisible();
  await pressButton(page, "Leave company");
  await pressButton(page, "Leave");
  await expect(getVisibleText(page, "You're not in a company yet")).toBeVisible();
  await member.companies.refresh();
  expect(member.companies.state.getSnapshot().selectedCompany?.members).toMatchObject([{ role: "owner" }]);
});

test("a freelancer switches between companies offline", async ({ page, stack }) => {
  const { member } = await createCrew(stack, STOCK);
  await createCompany(member, "Own Kit", [["Garage", "Sharpy", 2]]);
  await openCompanyTab(page, stack, member.email);
  await expect(page.getByRole("button", { name: "Warehouse, 12 units" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Up to date. Sync now" })).toBeVisible();
  await goOffline(page);
  await pressButton(page, "Switch or add a company");
  await page.getByRole("radio", { name: "Own Kit" }).click();
  await pressButton(page, "Inventory");
  await expectQuantity(page, "Sharpy at Garage", 2);
});

test("a fixture's page adds it to the inventory and shows where the units are", async ({ page, stack }) => {
  const { member } = await createCrew(stack, STOCK);
  await openCompanyTab(page, stack, member.email);
  await openFixture(page, "MAC Aura");
  await pressButton(page, "Inventory");
  await page.getByRole("textbox", { name: "Quantity" }).fill("3");
  await pressButton(page, "Add to inventory");
  await expect(
    page.getByRole("button", { name: "In stock at Example Hire, × 15, 15 at Warehouse" }),
  ).toBeVisible();
});

test("the company view lists only owned fixtures, with their quantities", async ({ page, stack }) => {
  const { member } = await createCrew(stack, [...STOCK, ["Van", "MAC Aura", 4]]);
  await openCompanyTab(page, stack, member.email);
  await downloadBrand(page, "Martin");
  await pressButton(page, /^Our fixtures/);
  await page.getByRole("searchbox", { name: "Search fixtures" }).fill("mac");
  await expect(getVisibleText(page, "1 fixture")).toBeVisible();
  await expect(getFixtureRow(page, "MAC Aura")).toContainText("× 16");
});
