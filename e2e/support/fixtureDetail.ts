import { expect, type Page } from "@playwright/test";
import { goBack, isWide } from "./app";
import { openFixture } from "./catalogue";

export function getChannelRow(page: Page, number: number) {
  return page.getByRole("button", { name: new RegExp(`^Channel ${number},`) });
}

/** Returns to the tabs from a fixture opened on Home. */
export async function closeFixture(page: Page) {
  if (!isWide(page)) await goBack(page);
}

/** Starts and ends on the tabs. */
export async function addFavourite(page: Page, name: string) {
  await openFixture(page, name);
  await expect(page.getByRole("heading", { name })).toBeVisible();
  await expect(page.getByRole("heading", { name: "DMX modes" })).toBeVisible();
  await page.getByRole("button", { name: "Add to favourites" }).click();
  await expect(page.getByRole("button", { name: "Remove from favourites" })).toBeVisible();
  await closeFixture(page);
}

export async function setStartAddress(page: Page, address: string) {
  await page.getByRole("button", { name: /^Start address/ }).click();
  await page.getByRole("textbox", { name: "Start address" }).fill(address);
  await page.getByRole("button", { name: "Show", exact: true }).click();
}

/** Runs a sync from the header and waits for it to finish. */
export async function syncNow(page: Page) {
  const response = page.waitForResponse(/\/api\/catalogue\?/);
  await page.getByRole("button", { name: /Sync now$/ }).click();
  await response;
  await expect(page.getByRole("button", { name: "Up to date. Sync now" })).toBeVisible();
}
