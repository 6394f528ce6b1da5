import { expect, type Page } from "@playwright/test";
import type { TemporaryStack } from "../../dev/stack/temporaryStack";
import { isWide, openTab } from "./app";
import { pressButton } from "./controls";
import { signIn } from "./signIn";

export async function openCompanyTab(page: Page, stack: TemporaryStack, email: string) {
  await signIn(page, stack, email);
  await openTab(page, "Company");
}

export async function openInventory(page: Page) {
  await openTab(page, "Company");
  await pressButton(page, "Inventory");
}

/** `rowName` is "MAC Aura at Warehouse". The accessible name goes on with the quantity and "pending". */
export function getInventoryRow(page: Page, rowName: string) {
  return page.getByRole("button", { name: new RegExp(`^${rowName},`) });
}

export async function expectQuantity(
  page: Page,
  rowName: string,
  quantity: number,
  { isPending = false } = {},
) {
  const pattern = new RegExp(`^${rowName}, ${quantity} units?, ${isPending ? "pending" : "(?!pending)"}`);
  await expect(getInventoryRow(page, rowName)).toHaveAccessibleName(pattern);
}

/** Runs `action` on the row's detail, and ends on the list. */
async function inspectRow(page: Page, rowName: string, action: () => Promise<unknown>) {
  await getInventoryRow(page, rowName).click();
  await action();
  await expect(page.getByRole("button", { name: "Edit", exact: true })).toBeVisible();
  if (!isWide(page)) await pressButton(page, "Back");
}

export function setQuantity(page: Page, rowName: string, quantity: number) {
  return inspectRow(page, rowName, async () => {
    await pressButton(page, "Edit");
    await page.getByRole("textbox", { name: "Quantity" }).fill(String(quantity));
    await pressButton(page, "Save");
  });
}

export function moveUnits(page: Page, rowName: string, locationName: string, quantity: number) {
  return inspectRow(page, rowName, async () => {
    await pressButton(page, "Move");
    await pressButton(page, "To, Choose");
    await pressButton(page, new RegExp(`^${locationName},`));
    await page.getByRole("textbox", { name: "Quantity to move" }).fill(String(quantity));
    await page.getByRole("dialog").getByRole("button", { name: "Move", exact: true }).click();
  });
}
