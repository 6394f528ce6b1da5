import { writeFile } from "node:fs/promises";
import { getVisibleText, goOffline, launchApp, openTab, restartApp } from "./support/app";
import { downloadBrand, openDownloads, openFixture, searchFixtures } from "./support/catalogue";
import { addFavourite, syncNow } from "./support/fixtureDetail";
import { attachSample } from "./support/media";
import { expect, test } from "./support/test";

const SHARPY = "Clay Paky Sharpy";

test.use({ hasOwnCatalogue: true });

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Clay Paky");
});

async function syncAndRestartOffline(page) {
  await syncNow(page);
  await goOffline(page);
  await restartApp(page);
}

test("an editor's photo reaches the device and shows offline", async ({ page, stack }) => {
  await attachSample(stack, SHARPY, "sample-front.jpg", "Front");
  await syncAndRestartOffline(page);
  await openFixture(page, "Sharpy");
  await expect(page.getByRole("img", { name: "Front" })).toHaveJSProperty("naturalWidth", 1200);
});

test("an editor's manual reaches the device and opens offline at any page", async ({ page, stack }) => {
  await openDownloads(page);
  await page.getByRole("switch", { name: /manuals/i }).click();
  await expect(page.getByRole("switch", { name: /manuals/i })).toBeChecked();
  await restartApp(page);
  await attachSample(stack, SHARPY, "sample-manual.pdf", "Service manual");
  await syncAndRestartOffline(page);
  await openFixture(page, "Sharpy");
  await page.getByRole("button", { name: "Service manual, On this device" }).click();
  await page.getByRole("button", { name: "Page 1 of 6. Go to page" }).click();
  await page.getByRole("textbox", { name: "Page" }).fill("4");
  await page.getByRole("button", { name: "Go", exact: true }).click();
  await expect(page.locator("canvas").nth(3)).toBeInViewport();
});

test("an editor's IP rating reaches the device and reads offline", async ({ page, stack }, testInfo) => {
  const recordPath = testInfo.outputPath("record.json");
  await writeFile(recordPath, JSON.stringify({ brand: "Clay Paky", name: "Sharpy", ipRating: "IP20" }));
  await stack.runBackOffice(["publish", recordPath]);
  await syncAndRestartOffline(page);
  await openFixture(page, "Sharpy");
  await expect(getVisibleText(page, "IP20")).toBeVisible();
});

test("an editor's removal leaves search and stays in Favourites as no longer listed", async ({
  page,
  stack,
}) => {
  await addFavourite(page, "Sharpy");
  await stack.runBackOffice(["unpublish", SHARPY]);
  await syncAndRestartOffline(page);
  await searchFixtures(page, "sharpy");
  await expect(page.getByRole("button", { name: /Sharpy/ })).toHaveText([/Sharpy Plus/, /SuperSharpy/]);
  await openTab(page, "Saved");
  await expect(getVisibleText(page, "No longer listed")).toBeVisible();
});
