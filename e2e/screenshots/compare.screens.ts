import { copyFile } from "node:fs/promises";
import path from "node:path";
import { BUILD_DIRECTORY } from "../../dev/stack/paths";
import { captureExport, goOffline, launchApp, restartApp } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { downloadBrand } from "../support/catalogue";
import { addComparedFixture, compareFixtures, getColumnButton, openCompare } from "../support/compare";
import { pressButton } from "../support/controls";
import { test } from "../support/test";

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Martin");
});

test("Compare with too few fixtures", async ({ page }) => {
  await compareFixtures(page, ["MAC Aura"]);
  await captureScreen(page, "compare-one-fixture");
  await pressButton(page, "Remove MAC Aura");
  await page.getByText("Nothing to compare yet").waitFor();
  await captureScreen(page, "compare-empty");
});

test("Compare with two to four fixtures", async ({ page }) => {
  await compareFixtures(page, ["MAC Aura", "MAC 101"]);
  await restartApp(page);
  await captureScreen(page, "compare-bar");
  await openCompare(page);
  await captureScreen(page, "compare-two");
  for (const name of ["MAC Viper Performance", "Sharpy"]) {
    await addComparedFixture(page, name);
    await getColumnButton(page, name).waitFor();
  }
  await captureScreen(page, "compare-four");
  await pressButton(page, "Export");
  await captureScreen(page, "compare-export");
  const pdf = await captureExport(page, () => pressButton(page, /^PDF,/));
  await copyFile(pdf.path, path.join(BUILD_DIRECTORY, "screenshots", "comparison.pdf"));

  await page.getByRole("radio", { name: "Channels" }).click();
  await captureScreen(page, "compare-verdicts");
  await page.getByText("Channel by channel").hover();
  await page.mouse.wheel(0, 450);
  await captureScreen(page, "compare-channels");
  await page.getByRole("radio", { name: "Specifications" }).click();
  await page.getByRole("switch", { name: "Show differences only" }).click();
  await page.getByRole("group", { name: /^Power,/ }).hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, "compare-differences");

  await getColumnButton(page, "Sharpy").click();
  await captureScreen(page, "compare-column-menu");
  await pressButton(page, "Close");
  await addComparedFixture(page, "MAC 700 Wash");
  await page.getByRole("dialog", { name: "Replace which fixture?" }).waitFor();
  await captureScreen(page, "compare-fifth-fixture");

  await goOffline(page);
  await restartApp(page);
  await openCompare(page);
  await page.getByText("Sharpy is online only").waitFor();
  await captureScreen(page, "compare-offline");
});
