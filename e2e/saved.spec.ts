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

/** Drags a finger from the row's right end to its left end. */
async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = [{ x: x + 20 + (width - 40) * (1 - step / stepCount), y: y + height / 2 }];
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a swipe removes a favourite and Undo restores it", async ({ page }) => {
    await addFavourite(page, "Sharpy");
    await openTab(page, "Saved");
    await swipeLeft(page, getFixtureRow(page, "Sharpy"));
    await expect(getVisibleText(page, "No favourites yet")).toBeVisible();
    await page.getByRole("button", { name: "Undo" }).click();
    await expect(getFixtureRow(page, "Sharpy")).toBeVisible();
  });
});
