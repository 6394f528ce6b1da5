import type { Page } from "@playwright/test";
import { captureExport, goOffline, launchApp, restartApp } from "./support/app";
import { downloadBrand } from "./support/catalogue";
import {
  addComparedFixture,
  addFromDetail,
  compareFixtures,
  getColumnButton,
  openCompare,
} from "./support/compare";
import { getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/test";

function getRows(page: Page, name: RegExp) {
  return page.getByRole("group", { name });
}

async function exportComparison(page: Page, format: "PDF" | "CSV") {
  await pressButton(page, "Export");
  return captureExport(page, () => getButton(page, new RegExp(`^${format},`)).click());
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Martin");
});

test("acceptance 11: differences only leaves the differing rows, and the PDF export produces a file", async ({
  page,
}) => {
  await goOffline(page);
  await addFromDetail(page, "MAC Aura");
  await addFromDetail(page, "MAC 101");
  await openCompare(page);
  await expect(getRows(page, /^Type:/)).toBeVisible();

  await page.getByRole("switch", { name: "Show differences only" }).click();
  await expect(getRows(page, /^Power, differs: MAC Aura 260 W; MAC 101 123 W$/)).toBeVisible();
  await expect(getRows(page, /^[^,:]+: MAC Aura/)).toHaveCount(0);

  const { fileName, bytes } = await exportComparison(page, "PDF");
  expect(fileName).toBe("MAC Aura vs MAC 101.pdf");
  expect(bytes.subarray(0, 5).toString()).toBe("%PDF-");
});

test("the CSV export follows the differences toggle", async ({ page }) => {
  await compareFixtures(page, ["MAC Aura", "MAC 101"]);
  await page.getByRole("switch", { name: "Show differences only" }).click();
  const csv = (await exportComparison(page, "CSV")).bytes.toString();
  expect(csv).toContain("Specifications,Power,260 W,123 W,Differs\r\n");
  expect(csv).not.toContain("Specifications,Type");
});

test("a fifth fixture asks which to replace", async ({ page }) => {
  await compareFixtures(page, ["MAC Aura", "MAC 101", "MAC Viper Performance", "MAC Axiom Hybrid"]);
  await addComparedFixture(page, "MAC 700 Wash");
  await page
    .getByRole("dialog", { name: "Replace which fixture?" })
    .getByRole("button", { name: "MAC 101" })
    .click();
  await expect(getColumnButton(page, "MAC 700 Wash")).toBeVisible();
  await expect(getColumnButton(page, "MAC 101")).toBeHidden();
});

test("the set survives a restart", async ({ page }) => {
  await compareFixtures(page, ["MAC Aura", "MAC 101"]);
  await restartApp(page);
  await expect(getButton(page, "Compare 2 fixtures: MAC Aura · MAC 101")).toBeVisible();
});

test("features are read from the channels of catalogue fixtures", async ({ page }) => {
  await compareFixtures(page, ["MAC Aura", "MAC Viper Performance"]);
  const csv = (await exportComparison(page, "CSV")).bytes.toString();
  expect(csv.split("\r\n").filter((line) => line.startsWith("Features,"))).toEqual([
    "Features,Colour mixing,RGBW,CMY,Differs",
    "Features,Zoom,Yes,Yes,",
    "Features,Iris,No,Yes,Differs",
    "Features,Gobo wheels,No,Yes,Differs",
    "Features,Prism,No,Yes,Differs",
    "Features,Framing,No,Yes,Differs",
    "Features,16-bit movement,Yes,Yes,",
  ]);
});

test("choosing another mode changes the swap verdict", async ({ page }) => {
  await compareFixtures(page, ["MAC Aura", "MAC Axiom Hybrid"]);
  await page.getByRole("radio", { name: "Channels" }).click();
  await expect(page.getByText("No, it needs repatching")).toBeVisible();
  await pressButton(page, /^MAC Aura mode/);
  await page.getByRole("radio", { name: /^Extended/ }).click();
  await expect(page.getByText("No, but the address can stay")).toBeVisible();
});
