import { getVisibleText, goBack, goOffline, goOnline, launchApp, openTab, restartApp } from "./support/app";
import {
  downloadBrand,
  downloadEverything,
  getBrandSwitch,
  getFixtureRow,
  openDownloads,
  openFixture,
  searchFixtures,
} from "./support/catalogue";
import { expect, test } from "./support/test";

test("acceptance 1: a fresh install downloads everything from Home and finds fixtures", async ({ page }) => {
  await launchApp(page);
  await expect(page.getByRole("heading", { name: "Download the catalogue to start" })).toBeVisible();

  await page.getByRole("button", { name: "Download everything" }).click();
  const progressBar = page.getByRole("progressbar", { name: "Download progress" });
  await expect(progressBar).toBeVisible();
  await expect(progressBar).toBeHidden({ timeout: 120_000 });
  await expect(page.getByText("Download failed")).toBeHidden();

  await searchFixtures(page, "mac aura");
  await expect(getFixtureRow(page, "MAC Aura")).toContainText("260 W");
  await expect(getFixtureRow(page, "MAC Aura")).not.toContainText("Online only");
});

test("acceptance 2: in airplane mode a fixture opens with its specifications and channels", async ({
  page,
}) => {
  await launchApp(page);
  await downloadEverything(page);
  await goOffline(page);
  await restartApp(page);

  await openFixture(page, "MAC Aura", "mac aura");

  await expect(getVisibleText(page, "5.6 kg")).toBeVisible();
  await expect(getVisibleText(page, "Beam dimmer")).toBeVisible();
});

test("acceptance 12: with one brand downloaded, another brand's fixture is online only", async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Martin");
  await goOffline(page);
  await restartApp(page);

  await searchFixtures(page, "sharpy");
  await expect(getFixtureRow(page, "Sharpy")).toContainText("Online only");
  await searchFixtures(page, "mac aura");
  await expect(getFixtureRow(page, "MAC Aura")).not.toContainText("Online only");
});

test("an online-only result opens with a connection, even before any download", async ({ page }) => {
  await launchApp(page);

  await openFixture(page, "Sharpy");

  await expect(getVisibleText(page, "Color Wheel")).toBeVisible();
});

test("a brand's tile opens its fixtures each time it is tapped", { tag: "@tablet" }, async ({ page }) => {
  await launchApp(page);
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await openTab(page, "Brands");
    await page.getByRole("searchbox", { name: "Find a brand" }).fill("american dj");
    await page.getByRole("button", { name: /^ADJ, \d+ fixtures/ }).click();

    await expect(page.getByRole("button", { name: /ADJ · / }).first()).toBeVisible();
    await page.getByRole("button", { name: "ADJ, clear brand filter" }).click();
  }
});

test("a dropped connection fails the download, and a retry completes it", async ({ page }) => {
  await launchApp(page);
  await openDownloads(page);
  let requestCount = 0;
  await page.route("**/catalogue/brands/*", (route) =>
    ++requestCount > 12 ? route.abort() : route.continue(),
  );

  await page.getByRole("button", { name: "Download everything" }).click();
  await expect(page.getByRole("alert")).toContainText("Finished brands are kept");
  await expect(getBrandSwitch(page, "Abstract")).toBeChecked();

  await page.unroute("**/catalogue/brands/*");
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Everything is downloaded")).toBeVisible({ timeout: 120_000 });
});

test("a removed brand's fixtures become online only", async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Martin");
  await openDownloads(page);
  await page.getByRole("searchbox", { name: "Find a brand" }).fill("Martin");

  await getBrandSwitch(page, "Martin").click();
  await page.getByRole("button", { name: "Remove downloads" }).click();
  await goBack(page);

  await searchFixtures(page, "mac aura");
  await expect(getFixtureRow(page, "MAC Aura")).toContainText("Online only");
});

test.describe("after an editor's change", () => {
  test.use({ hasOwnCatalogue: true });

  test("a removed fixture leaves the results on reconnect", async ({ page, stack }) => {
    await launchApp(page);
    await downloadBrand(page, "Martin");
    await goOffline(page);
    await stack.runBackOffice(["unpublish", "Martin MAC Aura"]);
    await searchFixtures(page, "mac aura");
    await expect(getFixtureRow(page, "MAC Aura")).toBeVisible();

    await goOnline(page);

    await expect(getFixtureRow(page, "MAC Aura")).toBeHidden();
  });
});
