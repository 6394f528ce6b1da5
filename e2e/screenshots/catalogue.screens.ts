import type { Page } from "@playwright/test";
import { goBack, goOffline, launchApp, openTab } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import {
  downloadBrand,
  downloadEverything,
  getBrandSwitch,
  getFixtureRow,
  openDownloads,
  openFixture,
  pickFixture,
  searchFixtures,
} from "../support/catalogue";
import { getButton, pressButton } from "../support/controls";
import { expect, test } from "../support/test";

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test("a fresh install", async ({ page }) => {
  await launchApp(page);
  await captureWhenVisible(page, "Download the catalogue to start", "home-empty");
  await searchFixtures(page, "sharpy");
  await captureWhenVisible(page, "Online only", "home-online-only");
  await openDownloads(page);
  await captureWhenVisible(page, "photos included", "downloads-empty");
});

test("a fresh install without the server", async ({ page }) => {
  await launchApp(page);
  const indexRequest = page.waitForRequest("**/catalogue/index");
  const routePromise = new Promise<{ abort(): Promise<void> }>((resolve) => {
    void page.route("**/catalogue/index", resolve);
  });
  await openTab(page, "Brands");
  await indexRequest;
  await captureWhenVisible(page, "Loading brands…", "brands-loading");
  await (await routePromise).abort();
  await captureWhenVisible(page, "Couldn't load the brands", "brands-error");
  await goOffline(page);
  await captureWhenVisible(page, "Connect to see the brands", "brands-offline");
  await openTab(page, "Fixtures");
  await captureWhenVisible(page, "Connect once", "home-empty-offline");
});

test("searching the whole catalogue", async ({ page }) => {
  await launchApp(page);
  await downloadEverything(page);
  await captureScreen(page, "home-filled");
  await searchFixtures(page, "sharpi");
  await captureWhenVisible(page, "No exact match", "home-misspelled");
  await searchFixtures(page, "stairville led bar");
  await captureWhenVisible(page, /^Stairville · /, "home-long-names");
  await searchFixtures(page, "zzzz");
  await captureWhenVisible(page, "No fixtures match", "home-no-matches");

  await searchFixtures(page, "mac");
  for (const filter of ["type", "power", "footprint"]) {
    await getButton(page, `Filter by ${filter}`).click();
    await captureScreen(page, `filter-${filter}`);
    await pressButton(page, "Close");
  }
  await pressButton(page, "Filter by brand");
  await captureWhenVisible(page, "Abstract", "filter-brand");
  await page.getByRole("searchbox", { name: "Search this list" }).fill("martin");
  await pressButton(page, /^Martin,/);
  await expect(getFixtureRow(page, "MAC Aura")).toBeVisible();
  await captureScreen(page, "home-search");

  await openDownloads(page);
  await captureWhenVisible(page, "Everything is downloaded", "downloads-complete");
  await goBack(page);
  await openFixture(page, "MAC Aura", "mac");
  await captureWhenVisible(page, "DMX modes", "home-fixture-opened");
});

test("downloading brands", async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "ADJ");
  await page.route("**/catalogue/brands/*", () => undefined);
  await openTab(page, "Brands");
  await pressButton(page, "Download ADB");
  await captureWhenVisible(page, "Downloading…", "brands-downloading");
  await page.getByRole("searchbox", { name: "Find a brand" }).fill("zzzz");
  await captureWhenVisible(page, "No brands match", "brands-no-matches");

  await openDownloads(page);
  await captureWhenVisible(page, "1 of ", "downloads-running");
  await pressButton(page, "Cancel download");
  await goOffline(page);
  await page.unroute("**/catalogue/brands/*");
  await getBrandSwitch(page, "Abstract").click();
  await captureWhenVisible(page, "Finished brands are kept", "downloads-failed");
  await pressButton(page, "Remove all downloads");
  await captureScreen(page, "downloads-remove");
});

test("the fixture picker", async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Martin");
  await goOffline(page);
  await openTab(page, "Live");
  await getButton(page, /fixture/i)
    .first()
    .click();
  await pickFixture(page, "Sharpy");
  await captureWhenVisible(page, "Sharpy is online only", "picker-online-only");
  await pickFixture(page, "MAC Aura");
  await captureWhenVisible(page, "Choose a mode for", "picker-mode");
});
