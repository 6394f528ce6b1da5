import type { Page } from "@playwright/test";
import type { TemporaryStack } from "../dev/stack/temporaryStack";
import { captureExport, getVisibleText, goOffline, goOnline, restartApp } from "./support/app";
import {
  expectQuantity,
  getInventoryRow,
  moveUnits,
  openCompanyTab,
  openInventory,
  setQuantity,
} from "./support/company";
import { pressButton } from "./support/controls";
import { createCrew, pullRow, uploadQuantity } from "./support/headlessApp";
import { expect, test } from "./support/test";

const AURA = "MAC Aura at Warehouse";
const STOCK = [
  ["Warehouse", "MAC Aura", 12],
  ["Van", "Sharpy", 4, "Case 3"],
] as const;

async function openInventoryAs(page: Page, stack: TemporaryStack, email: string) {
  await openCompanyTab(page, stack, email);
  await openInventory(page);
  await expectQuantity(page, AURA, 12);
}

/** Opens the inventory as the member, and resolves to the owner's device. */
async function openMemberInventory(page: Page, stack: TemporaryStack) {
  const { owner, member } = await createCrew(stack, STOCK);
  await openInventoryAs(page, stack, member.email);
  return owner;
}

test("acceptance 10: a member's offline count shows as pending and reaches the owner on reconnecting", async ({
  page: ownerPage,
  openDevice,
  stack,
}) => {
  const { owner, member } = await createCrew(stack, STOCK);
  const memberPage = await openDevice();
  await openInventoryAs(ownerPage, stack, owner.email);
  await openInventoryAs(memberPage, stack, member.email);

  await goOffline(memberPage);
  await setQuantity(memberPage, AURA, 5);
  await expectQuantity(memberPage, AURA, 5, { isPending: true });
  await expect(getInventoryRow(memberPage, AURA)).toContainText("Pending");
  await expectQuantity(ownerPage, AURA, 12);

  await goOnline(memberPage);
  await expectQuantity(memberPage, AURA, 5);
  await expectQuantity(ownerPage, AURA, 5);
});

test("a pending count survives a restart", async ({ page, stack }) => {
  await openMemberInventory(page, stack);
  await goOffline(page);
  await setQuantity(page, AURA, 5);
  await restartApp(page);
  await openInventory(page);
  await expectQuantity(page, AURA, 5, { isPending: true });
});

test("thirty rapid taps on + all reach the server", async ({ page, stack }) => {
  const owner = await openMemberInventory(page, stack);
  await page.getByRole("button", { name: `Add one ${AURA}` }).click({ clickCount: 30, delay: 15 });
  await expectQuantity(page, AURA, 42);
  expect(await pullRow(owner, "Warehouse", "MAC Aura")).toMatchObject({ quantity: 42 });
});

test("an offline count that loses to a later one gives a notice with both values", async ({
  page,
  stack,
}) => {
  const owner = await openMemberInventory(page, stack);
  await goOffline(page);
  await setQuantity(page, AURA, 5);
  await uploadQuantity(owner, "Warehouse", "MAC Aura", 8);
  await goOnline(page);
  await expect(
    getVisibleText(page, "Hire Manager's later count of 8 replaced your count of 5."),
  ).toBeVisible();
  await expectQuantity(page, AURA, 8);
});

test("a move changes both locations", { tag: "@tablet" }, async ({ page, stack }) => {
  await openMemberInventory(page, stack);
  await moveUnits(page, AURA, "Van", 5);
  await expectQuantity(page, AURA, 7);
  await expectQuantity(page, "MAC Aura at Van", 5);
});

test("a move of units that have gone is shown as failed with the reason", async ({ page, stack }) => {
  const { owner, member } = await createCrew(stack, STOCK);
  await openInventoryAs(page, stack, member.email);
  await goOffline(page);
  await uploadQuantity(owner, "Warehouse", "MAC Aura", 2);
  await moveUnits(page, AURA, "Van", 5);
  await goOnline(page);
  await expect(getVisibleText(page, "There are not that many units at this location.")).toBeVisible();
  await expectQuantity(page, AURA, 2);
});

test("deleting a location moves its stock to the chosen one", async ({ page, stack }) => {
  const owner = await openMemberInventory(page, stack);
  await pressButton(page, "More inventory actions");
  await pressButton(page, "Manage locations");
  await pressButton(page, /^Van,/);
  await pressButton(page, "Delete location");
  await pressButton(page, /^Warehouse,/);
  await pressButton(page, "Delete");
  await expect
    .poll(() => pullRow(owner, "Warehouse", "Sharpy"))
    .toMatchObject({ quantity: 4, notes: "Case 3" });
});

test("the inventory exports as CSV offline", async ({ page, stack }) => {
  await openMemberInventory(page, stack);
  await goOffline(page);
  await pressButton(page, "Export inventory");
  const { bytes } = await captureExport(page, () => pressButton(page, /^CSV/));
  expect(bytes.toString()).toMatch(
    /\r\nVan,Clay Paky,Sharpy,4,Case 3,[\w-]{36}\r\nWarehouse,Martin,MAC Aura,12,,/,
  );
});

test("the inventory exports as PDF", async ({ page, stack }) => {
  await openMemberInventory(page, stack);
  await pressButton(page, "Export inventory");
  const { fileName, bytes } = await captureExport(page, () => pressButton(page, /^PDF/));
  expect([fileName, bytes.toString("latin1", 0, 5)]).toEqual(["Example Hire inventory.pdf", "%PDF-"]);
});
