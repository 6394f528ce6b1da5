import { getVisibleText, goBack, goOffline, launchApp, openTab } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { downloadBrand, getFixtureRow, openFixture } from "../support/catalogue";
import {
  addFavourite,
  closeFixture,
  getChannelRow,
  setStartAddress,
  syncNow,
} from "../support/fixtureDetail";
import { attachSample } from "../support/media";
import { expect, test } from "../support/test";

test("fixture detail", async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Clay Paky");
  await openFixture(page, "Sharpy");
  await expect(getChannelRow(page, 1)).toBeVisible();
  await captureScreen(page, "fixture-detail");
  await setStartAddress(page, "500");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "fixture-start-address-error");
  await page.getByRole("textbox", { name: "Start address" }).fill("101");
  await page.getByRole("button", { name: "Show", exact: true }).click();
  await getChannelRow(page, 1).click();
  await getChannelRow(page, 1).evaluate((row) => row.scrollIntoView());
  await captureScreen(page, "fixture-value-ranges");
  await closeFixture(page);

  await openFixture(page, "Mega Hex Par");
  await page.getByRole("button", { name: /5 modes$/ }).click();
  await captureScreen(page, "fixture-mode-list");
  await page.getByRole("button", { name: "Close" }).click();
  await closeFixture(page);

  await page.route("**/api/catalogue/fixtures/*", () => undefined);
  await openFixture(page, "MAC 101");
  await expect(getVisibleText(page, "Opening the fixture…")).toBeVisible();
  await captureScreen(page, "fixture-loading");
  await closeFixture(page);

  await page.unroute("**/api/catalogue/fixtures/*");
  await goOffline(page);
  await openFixture(page, "MAC Aura");
  await expect(page.getByRole("heading", { name: "Online only" })).toBeVisible();
  await captureScreen(page, "fixture-online-only");
});

test.describe("with editors' changes", () => {
  test.use({ hasOwnCatalogue: true });

  test("photos and manuals", async ({ page, stack }) => {
    await attachSample(stack, "Clay Paky Sharpy", "sample-front.jpg", "Sample picture, front");
    await attachSample(stack, "Clay Paky Sharpy", "sample-rear.jpg", "Sample picture, rear");
    await attachSample(stack, "Clay Paky Sharpy", "sample-manual.pdf", "Sample manual");
    await launchApp(page);
    await downloadBrand(page, "Clay Paky");
    await openFixture(page, "Sharpy");
    await expect(getChannelRow(page, 1)).toBeAttached();
    await captureScreen(page, "fixture-media");
    await page.getByRole("button", { name: /^Open photo 1/ }).click();
    await page.getByRole("button", { name: "Next photo" }).click();
    await expect(getVisibleText(page, "Photo 2 of 2")).toBeVisible();
    await captureScreen(page, "fixture-photo");
    await goBack(page);

    await page.route("**/api/media/*", () => undefined);
    await page.getByRole("button", { name: /^Sample manual/ }).click();
    await captureScreen(page, "manual-downloading");
    await goBack(page);
    await page.route("**/api/media/*", (route) => route.abort());
    await page.getByRole("button", { name: /^Sample manual/ }).click();
    await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
    await captureScreen(page, "manual-unreachable");
    await page.unrouteAll();
    await page.getByRole("button", { name: "Try again" }).click();
    await expect(getVisibleText(page, "Page 1 of 6")).toBeVisible();
    await captureScreen(page, "manual-reader");
    await goBack(page);
    await goOffline(page);
    await expect(getVisibleText(page, "Available when online")).toBeVisible();
    await captureScreen(page, "fixture-media-offline");
  });

  test("favourites and recents", async ({ page, stack }) => {
    await launchApp(page);
    await downloadBrand(page, "Martin");
    await openTab(page, "Saved");
    await captureScreen(page, "favourites-empty");
    await openTab(page, "Recents");
    await captureScreen(page, "recents-empty");
    for (const name of [
      "MAC 101",
      "Sharpy",
      "ColorSource PAR",
      "MAC Viper AirFX",
      "Mega Hex Par",
      "MAC Aura",
    ]) {
      await addFavourite(page, name);
    }
    await stack.runBackOffice(["unpublish", "Martin MAC 101"]);
    await syncNow(page);
    await openTab(page, "Saved");
    await captureScreen(page, "recents");
    await page.getByRole("button", { name: "Clear history" }).click();
    await captureScreen(page, "recents-clear");
    await page.getByRole("button", { name: "Cancel" }).click();
    await openTab(page, "Favourites");
    await page.getByRole("button", { name: "Remove Mega Hex Par from Favourites" }).click();
    await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
    await captureScreen(page, "favourites");
    await getFixtureRow(page, "MAC 101").click();
    await expect(page.getByRole("heading", { name: "No longer listed" })).toBeVisible();
    await captureScreen(page, "fixture-no-longer-listed");
  });
});
