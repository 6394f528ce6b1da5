import { goOffline, goOnline, launchApp, restartApp } from "./support/app";
import { expect, test } from "./support/test";

test("the app launches without a connection and syncs when it returns", async ({ page }) => {
  await launchApp(page);
  await goOffline(page);
  await restartApp(page);
  await expect(page.getByRole("button", { name: "Offline. Sync now" })).toBeVisible();
  await goOnline(page);
  await expect(page.getByRole("button", { name: "Up to date. Sync now" })).toBeVisible();
});
