import { expect, type Locator, type Page } from "@playwright/test";
import { goBack, openTab } from "./app";

function getSearchField(scope: Page | Locator) {
  return scope.getByRole("searchbox", { name: "Search fixtures" });
}

/** The first visible row of the fixture with exactly this name. */
export function getFixtureRow(page: Page, name: string) {
  return page
    .getByRole("button")
    .filter({ has: page.getByText(name, { exact: true }) })
    .first();
}

export async function openDownloads(page: Page) {
  await page.getByRole("button", { name: "Offline Downloads" }).click();
}

export function getBrandSwitch(page: Page, brandName: string) {
  return page.getByRole("switch").filter({ has: page.getByText(brandName, { exact: true }) });
}

/** Starts and ends on the tabs. */
export async function downloadEverything(page: Page) {
  await openDownloads(page);
  await page.getByRole("button", { name: "Download everything" }).click();
  await expect(page.getByText("Everything is downloaded")).toBeVisible({ timeout: 120_000 });
  await goBack(page);
}

/** Starts and ends on the tabs. Much quicker than `downloadEverything`. */
export async function downloadBrand(page: Page, brandName: string) {
  await openDownloads(page);
  await page.getByRole("searchbox", { name: "Find a brand" }).fill(brandName);
  await getBrandSwitch(page, brandName).click();
  await expect(getBrandSwitch(page, brandName)).toContainText("on this device");
  await goBack(page);
}

export async function searchFixtures(page: Page, text: string) {
  await openTab(page, "Fixtures");
  await getSearchField(page).fill(text);
}

/** Opens the fixture from Home. Give `searchText` with the brand when several brands use the name. */
export async function openFixture(page: Page, name: string, searchText = name) {
  await searchFixtures(page, searchText);
  await getFixtureRow(page, name).click();
}

/** Answers the open fixture picker. Give `modeName` when the picker asks for a mode. */
export async function pickFixture(page: Page, name: string, modeName?: string) {
  await getSearchField(page.getByRole("dialog")).fill(name);
  await getFixtureRow(page, name).click();
  if (modeName === undefined) return;
  await page
    .getByRole("dialog", { name: `Choose a mode for ${name}` })
    .getByRole("button")
    .filter({ has: page.getByText(modeName, { exact: true }) })
    .click();
}
