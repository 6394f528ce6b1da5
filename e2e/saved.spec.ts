import { getVisibleText, goOffline, launchApp, openTab, restartApp } from "./support/app";
import { downloadBrand, getFixtureRow } from "./support/catalogue";
import { addFavourite, getChannelRow } from "./support/fixtureDetail";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Clay Paky");
});

test("acceptance 8: a favourite appears in Favourites after a restart", async ({ page }) => {
  await addFavourite(page, "Sharpy");
  await restartApp(page);
  await openTab(page, "Saved");
  await expect(page.getByRole("button", { name: "Remove Sharpy from Favourites" })).toBeVisible();
});

test("a favourite of a brand that is not downloaded opens offline", async ({ page }) => {
  await addFavourite(page, "MAC Aura");
  await expect(page.getByRole("button", { name: "Up to date. Sync now" })).toBeVisible();
  await goOffline(page);
  await restartApp(page);
  await openTab(page, "Saved");
  await getFixtureRow(page, "MAC Aura").click();
  await expect(getChannelRow(page, 1)).toBeVisible();
});

test("a swipe removes a favourite and Undo restores it", async ({ page }) => {
  await addFavourite(page, "Sharpy");
  await openTab(page, "Saved");
  await page.getByRole("button", { name: "Remove Sharpy from Favourites" }).hover();
  const row = (await getFixtureRow(page, "Sharpy").boundingBox())!;
  await page.mouse.move(row.x + row.width - 20, row.y + row.height / 2);
  await page.mouse.down();
  await page.mouse.move(row.x + 20, row.y + row.height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(getVisibleText(page, "No favourites yet")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(getFixtureRow(page, "Sharpy")).toBeVisible();
});
