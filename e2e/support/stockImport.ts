import { expect, type Page } from "@playwright/test";
import { createDemoCompany } from "../../dev/demo/createDemoCompany";
import type { TemporaryStack } from "../../dev/stack/temporaryStack";
import { getInventoryRow, openInventory } from "./company";
import { createEmailAddress, signIn } from "./signIn";

/** Creates a demo company with addresses of its own, signs its owner in, and opens its inventory. */
export async function openDemoInventory(page: Page, stack: TemporaryStack) {
  const emails = { owner: createEmailAddress("owner"), member: createEmailAddress("member") };
  const companyId = await createDemoCompany(stack, emails);
  await signIn(page, stack, emails.owner);
  await openInventory(page);
  await expect(getInventoryRow(page, "MAC Aura at Main warehouse")).toBeVisible();
  return { companyId, emails };
}

export async function openInventoryAction(page: Page, name: "History" | "Import a stock list") {
  await page.getByRole("button", { name: "More inventory actions" }).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

export async function chooseStockFile(page: Page, content: string | Buffer, name = "stock.csv") {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Choose a file" }).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

export async function openReviewSection(page: Page, title: string) {
  await page.getByRole("tab", { name: new RegExp(`^${title},`) }).click();
}
