import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { buildPlan, buildRow } from "../../test/support/planBuilders";
import { getVisibleText, goBack, goOffline, goOnline, isWide, launchApp, openTab } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { downloadBrand, getFixtureRow, pickFixture } from "../support/catalogue";
import { expectQuantity, getInventoryRow, moveUnits, openCompanyTab, setQuantity } from "../support/company";
import { pressButton, submitPrompt } from "../support/controls";
import {
  createCompany,
  createCrew,
  findFixture,
  sendInvite,
  signInHeadless,
  uploadQuantity,
} from "../support/headlessApp";
import { openPlan, storePlans } from "../support/planner";
import { createEmailAddress } from "../support/signIn";
import { expect, test } from "../support/test";

const STOCK = [
  ["Main stage", "MAC Aura", 12],
  ["Main stage", "Sharpy", 8, "Upstage truss"],
  ["Main stage", "Source Four LED Series 2 Lustr", 18],
  ["Repair bench", "MAC Aura", 1, "Tilt belt slipping, part on order"],
  ["Van 2", "Atomic 3000", 4],
  ["Van 2", "Unique 2.1", 0],
  ["Warehouse", "ColorSource PAR", 148],
  ["Warehouse", "LED Moving Head Mini Beam 18x3W RGB CREE", 6],
  ["Warehouse", "MAC Aura", 24],
  ["Warehouse", "Pointe", 16],
] as const;

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Dismiss message" })).toBeHidden();
  await captureScreen(page, name);
}

test("company without an account", async ({ page }) => {
  await launchApp(page);
  await openTab(page, "Company");
  await captureWithText(page, "company-signed-out", "One inventory for the whole crew");
  await goOffline(page);
  await captureWithText(page, "company-signed-out-offline", "Sign in needed when online");
});

test("a first company", async ({ page, stack }) => {
  const email = createEmailAddress("owner");
  await openCompanyTab(page, stack, email);
  await captureWithText(page, "company-none", "You're not in a company yet");

  const inviter = await signInHeadless(stack, "Hire Manager");
  await createCompany(inviter, "Example Hire");
  await sendInvite(inviter, email);
  await pressButton(page, /Sync now$/);
  await captureWithText(page, "company-invitation", "Join Example Hire");
  await pressButton(page, "Decline");
  await page.getByRole("dialog").getByRole("button", { name: "Decline" }).click();

  await pressButton(page, "Create company");
  await submitPrompt(page, "Example Theatre Royal and Opera House Production Electrics Department", "Create");
  await captureWithText(page, "company-new-long-name", "Members");
  await pressButton(page, "Locations");
  await captureWithText(page, "locations-empty", "No locations yet");
  await goBack(page);
  await pressButton(page, "Inventory");
  await captureWithText(page, "inventory-empty", "No stock yet");
  await pressButton(page, "Add fixture");
  await pickFixture(page, "MAC Aura");
  await page.getByRole("textbox", { name: "Quantity" }).fill("10000");
  await pressButton(page, "Add to inventory");
  await captureWithText(page, "inventory-add-invalid", "Choose a location.");
});

test("an inventory that has not loaded", async ({ page, stack }) => {
  const { member } = await createCrew(stack, STOCK);
  const { promise: isReleased, release } = createGate();
  await page.route(/\/api\/companies\/.*\/inventory/, (route) => isReleased.then(() => route.abort()));
  await openCompanyTab(page, stack, member.email);
  await pressButton(page, "Inventory");
  await captureWithText(page, "inventory-loading", "Loading the inventory…");
  release();
  await captureWithText(page, "inventory-error", "Couldn't load the inventory");
  await goOffline(page);
  await captureWithText(page, "inventory-offline", "Available when online");
});

function createGate() {
  let release = () => {};
  return { promise: new Promise<void>((resolve) => (release = resolve)), release };
}

test("an owner's company", async ({ page, stack }) => {
  const { owner } = await createCrew(stack, STOCK);
  await sendInvite(owner, createEmailAddress("freelancer"));
  await openCompanyTab(page, stack, owner.email);
  await downloadBrand(page, "Martin");
  await captureWithText(page, "company-owner", "Stock by location");
  await pressButton(page, /^Our fixtures/);
  await captureWithText(page, "company-fixtures", "× 148");
  await getFixtureRow(page, "MAC Aura").click();
  await getVisibleText(page, "In stock at Example Hire").scrollIntoViewIfNeeded();
  await captureScreen(page, "company-fixture-stock");
  if (!isWide(page)) await goBack(page);
  await goBack(page);

  await goOffline(page);
  await pressButton(page, "Invite");
  await page.getByRole("textbox", { name: "E-mail address" }).fill("crew@example.com");
  await captureScreen(page, "company-invite");
  await pressButton(page, "Send invite");
  await captureWithText(page, "company-pending", "1 change waiting to upload");
  await page.getByRole("button", { name: "Delete company" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "company-members");
  await pressButton(page, /^Technician,/);
  await captureWithText(page, "company-member-menu", "Make owner");
  await pressButton(page, "Close");
  await pressButton(page, "Leave company");
  await captureWithText(page, "company-last-owner", "Transfer ownership first");
});

test("the inventory", async ({ page, stack }) => {
  const { member } = await createCrew(stack, STOCK);
  await openCompanyTab(page, stack, member.email);
  await pressButton(page, "Inventory");
  await captureWithText(page, "inventory", "Total 237 units");
  const searchField = page.getByRole("searchbox", { name: "Search the inventory" });
  await searchField.fill("laser");
  await captureWithText(page, "inventory-no-matches", "No fixtures match");
  await searchField.fill("aura");
  await captureWithText(page, "inventory-search", "Total 37 units");

  await getInventoryRow(page, "MAC Aura at Repair bench").click();
  await captureWithText(page, "inventory-row", "Also at");
  await pressButton(page, "Move");
  await captureWithText(page, "inventory-move", "Quantity to move");
  await pressButton(page, "Cancel");
  await pressButton(page, "Edit");
  await captureWithText(page, "inventory-edit", "Quantity");
  await goBack(page);
  if (!isWide(page)) await goBack(page);

  await pressButton(page, "More inventory actions");
  await pressButton(page, "Manage locations");
  await captureWithText(page, "locations", "38 units · 3 models");
  await pressButton(page, /^Main stage,/);
  await pressButton(page, "Delete location");
  await captureWithText(page, "locations-delete", "Where does the stock go?");
});

test("pending, failed and conflicting edits, and a removal", async ({ page, stack }) => {
  const { owner, member, companyId } = await createCrew(stack, STOCK);
  await openCompanyTab(page, stack, member.email);
  await pressButton(page, "Inventory");
  await expectQuantity(page, "MAC Aura at Main stage", 12);
  await goOffline(page);
  await uploadQuantity(owner, "Main stage", "Sharpy", 2);
  await moveUnits(page, "Sharpy at Main stage", "Van 2", 6);
  await setQuantity(page, "MAC Aura at Main stage", 5);
  await captureWithText(page, "inventory-pending", "2 pending");

  await uploadQuantity(owner, "Main stage", "MAC Aura", 10);
  await goOnline(page);
  await captureWithText(page, "inventory-failed-and-conflict", /^Failed: Move/);
  await pressButton(page, "Discard");
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect(getVisibleText(page, /^Failed: Move/)).toBeHidden();
  await captureWithText(page, "inventory-conflict", /^Conflict: MAC Aura/);

  await owner.members.remove(companyId, member.session.getSnapshot().user!.id);
  await captureWithText(page, "inventory-no-permission", "You are not a member of this company");
  await pressButton(page, "Go to Company");
  await captureWithText(page, "company-removed", "You are no longer a member of Example Hire");
});

test("a plan's shortages", async ({ page, stack }) => {
  const { member } = await createCrew(stack, STOCK);
  const demands = [
    ["MAC Aura", 24, "LX1"],
    ["MAC Aura", 17, "LX2"],
    ["Sharpy", 6, "Floor"],
    ["JDC1", 4, "LX3"],
  ] as const;
  const rows = await Promise.all(
    demands.map(async ([fixtureName, quantity, position], index) => {
      const { id: fixtureId, brandName } = await findFixture(member, fixtureName);
      return buildRow({ fixtureId, fixtureName, brandName, quantity, position, universe: index + 1 });
    }),
  );
  await openCompanyTab(page, stack, member.email);
  await storePlans(page, [buildPlan({ id: randomUUID(), name: "Main stage", rows })]);
  await openPlan(page, "Main stage");
  await pressButton(page, "Company inventory, 8 short");
  await captureWithText(page, "plan-shortage", "8 units short");
});
