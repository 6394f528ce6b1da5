import type { Page } from "@playwright/test";
import { buildPlan, buildRow } from "../test/support/planBuilders";
import { getVisibleText, goOffline, isWide, launchApp, openTab, restartApp } from "./support/app";
import { downloadBrand, pickFixture } from "./support/catalogue";
import { fillFields, getButton, pressButton } from "./support/controls";
import { openPlan, storePlans } from "./support/planner";
import { expect, test } from "./support/test";

const PLAN = buildPlan({ name: "Main stage", rows: [buildRow({ quantity: 3, startAddress: 101 })] });

async function tickFirstUnit(page: Page) {
  await storePlans(page, [PLAN]);
  await openTab(page, "Live");
  await page.getByRole("radio", { name: "Saved plan" }).click();
  await pressButton(page, "Main stage, 3 units");
  await pressButton(page, "Mark as set");
  await expect(getVisibleText(page, "1 of 3 set")).toBeVisible();
}

test.beforeEach(({ page }) => launchApp(page));

test("acceptance 7: footprint 20 from address 101 shows 121 as the next free address", async ({ page }) => {
  await goOffline(page);
  await openTab(page, "Live");
  await fillFields(page, { Footprint: "20", "Start address": "101" });
  await expect(getButton(page, "Next free address 121").getByText("121", { exact: true })).toBeVisible();
});

test("a unit in the next universe shows its switches", { tag: "@tablet" }, async ({ page }) => {
  await openTab(page, "Live");
  await fillFields(page, { Footprint: "20", "Start address": "481", Count: "3" });
  await pressButton(page, "Unit 3, Channels 21–40, 2/021");
  await expect(page.getByText("Switches 1, 3 and 5 on")).toBeVisible();
  await expect(getButton(page, "Next free address 2/041")).toHaveCount(isWide(page) ? 1 : 0);
});

test("a picked mode sets the footprint", async ({ page }) => {
  await downloadBrand(page, "Clay Paky");
  await openTab(page, "Live");
  await pressButton(page, "Pick a fixture");
  await pickFixture(page, "Sharpy", "Vector");
  await expect(page.getByRole("textbox", { name: "Footprint" })).toHaveValue("20");
});

test("a plan resumes at the first unticked unit after a restart", { tag: "@tablet" }, async ({ page }) => {
  await tickFirstUnit(page);
  await restartApp(page);
  await openTab(page, "Live");
  await expect(page.getByRole("heading", { name: "Address 1/117" })).toBeVisible();
});

test("a tick is cleared when auto-address moves its unit", async ({ page }) => {
  await tickFirstUnit(page);
  await openPlan(page, "Main stage");
  await pressButton(page, "Auto-address");
  await page.getByRole("dialog").getByRole("button", { name: "Apply" }).click();
  await pressButton(page, /^Address on the floor/);
  await expect(getVisibleText(page, "0 of 3 set")).toBeVisible();
});
