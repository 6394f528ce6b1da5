import type { Page } from "@playwright/test";
import { captureExport, getVisibleText } from "./support/app";
import { pickFixture } from "./support/catalogue";
import {
  chooseStockFile,
  openDemoInventory,
  openInventoryAction,
  openReviewSection,
} from "./support/stockImport";
import { expect, test } from "./support/test";

async function previewFile(page: Page, content: string | Buffer) {
  await openInventoryAction(page, "Import a stock list");
  await chooseStockFile(page, content);
}

async function confirmImport(page: Page) {
  await page.getByRole("button", { name: /^Import \d/ }).click();
}

async function expectRow(page: Page, searchText: string, name: RegExp) {
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("searchbox").fill(searchText);
  await expect(page.getByRole("button", { name })).toBeVisible();
}

test.beforeEach(async ({ page, stack }) => {
  await openDemoInventory(page, stack);
});

test(
  "a Windows-1252 file with semicolons and a title imports with its accents",
  { tag: "@tablet" },
  async ({ page }) => {
    await previewFile(
      page,
      Buffer.from("Stock 2027\r\n\r\nLOCATION;MODEL;QTY\r\nMünchen;Martin MAC 101;7\r\n", "latin1"),
    );
    await confirmImport(page);

    await expectRow(page, "MAC 101", /^MAC 101 at München, 7 units/);
  },
);

test("the app's own export imports without changing anything", async ({ page }) => {
  await previewFile(page, 'Location,Fixture,Quantity,Notes\n-1 Basement,MAC 101,3,"=1+1, ""cased"""');
  await confirmImport(page);
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Export inventory" }).click();
  const { bytes } = await captureExport(page, () => page.getByRole("button", { name: /^CSV/ }).click());

  await previewFile(page, bytes);
  await page.getByRole("button", { name: "Import 20 rows" }).click();

  await expect(page.getByRole("heading", { name: "Nothing to change" })).toBeVisible();
});

test("a misspelt name is imported as the suggestion that the user picks", async ({ page }) => {
  await previewFile(page, "Location,Fixture,Quantity\nVan 1,Claypaky Sharpi,6");
  await page.getByRole("radio", { name: "Sharpy, Clay Paky", exact: true }).click();
  await confirmImport(page);

  await expectRow(page, "Sharpy", /^Sharpy at Van 1, 6 units/);
});

test("an unknown name is matched in the fixture picker", async ({ page }) => {
  await previewFile(page, "Location,Fixture,Quantity\nVan 1,The little ones,6");
  await page.getByRole("button", { name: "Search catalogue for The little ones" }).click();
  await pickFixture(page, "MAC 101");
  await confirmImport(page);

  await expectRow(page, "MAC 101", /^MAC 101 at Van 1, 6 units/);
});

test("rows without a location go where the user says", async ({ page }) => {
  await previewFile(page, "Fixture,Quantity\nMAC 101,6");
  await page.getByRole("button", { name: /^Choose a location/ }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Workshop/ })
    .click();
  await confirmImport(page);

  await expectRow(page, "MAC 101", /^MAC 101 at Workshop, 6 units/);
});

test("an unticked row keeps its quantity", async ({ page }) => {
  await previewFile(page, "Location,Fixture,Quantity\nVan 1,MAC Aura,1\nVan 1,MAC 101,2");
  await page.getByRole("checkbox", { name: /^Martin MAC Aura, 1, Was 12/ }).click();
  await confirmImport(page);
  await page.getByRole("dialog").getByRole("button", { name: "Import 1 row" }).click();

  await expectRow(page, "MAC Aura", /^MAC Aura at Van 1, 12 units/);
});

test("a bad row is listed with its number and cause", async ({ page }) => {
  await previewFile(page, "Location,Fixture,Quantity\nVan 1,MAC Aura,1\n\nVan 1,MAC 101,a few");

  await expect(getVisibleText(page, "Row 4")).toBeVisible();
  await expect(getVisibleText(page, "The quantity “a few” is not a whole number.")).toBeVisible();
});

test("a file of 20,000 rows is reviewed without rendering them all, and imported", async ({ page }) => {
  const names = ["MAC Aura", "MAC 101", "Robe Pointe", "Sharpy", "GLP JDC1"];
  const lines = Array.from(
    { length: 20_000 },
    (_, index) => `Case ${Math.floor(index / 5)},${names[index % 5]},2`,
  );
  await previewFile(page, ["Location,Fixture,Quantity", ...lines].join("\n"));
  await openReviewSection(page, "Stock");
  await expect(page.getByRole("checkbox").first()).toBeVisible();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(100);

  await page.getByRole("button", { name: "Import 20,000 rows" }).click();

  await expect(page.getByRole("heading", { name: "Stock imported" })).toBeVisible({ timeout: 90_000 });
});

test("the history shows who imported what, with the old and new quantity", async ({ page }) => {
  await previewFile(page, "Location,Fixture,Quantity\nVan 1,MAC Aura,9");
  await confirmImport(page);
  await page.getByRole("button", { name: "Done" }).click();

  await openInventoryAction(page, "History");

  await expect(getVisibleText(page, "12 → 9").locator("../..")).toContainText(
    /Imported at Van 1.*Demo Owner/,
  );
});
