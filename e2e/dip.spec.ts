import type { Page } from "@playwright/test";
import { launchApp, openTab, restartApp } from "./support/app";
import { fillFields, getButton, pressButton } from "./support/controls";
import { expect, test } from "./support/test";

function getOnSwitches(page: Page) {
  return page.getByRole("switch", { checked: true });
}

function getAddressField(page: Page) {
  return page.getByRole("textbox", { name: "DMX address" });
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openTab(page, "DIP");
});

test("acceptance 6: 37 turns on switches 1, 3 and 6, and 600 is rejected on nine switches", async ({
  page,
}) => {
  await getAddressField(page).fill("37");
  // A switch's text is its number followed by its value.
  await expect(getOnSwitches(page)).toHaveText(["11", "34", "632"]);
  await expect(page.getByText("Switches 1, 3 and 6 on")).toBeVisible();

  await getAddressField(page).selectText();
  await getAddressField(page).pressSequentially("600");
  await expect(page.getByRole("alert")).toContainText("The maximum on nine switches is 511");
  await expect(getOnSwitches(page)).toHaveText(["11", "34", "632"]);
});

test("turning every switch off shows that the address is invalid", async ({ page }) => {
  await page.getByRole("switch", { name: "Switch 1", exact: true }).click();
  await expect(page.getByRole("alert")).toContainText("invalid");
});

test("every one of several quick taps on + steps by the footprint", async ({ page }) => {
  await pressButton(page, /^Step by/);
  await fillFields(page, { Footprint: "16" });
  await pressButton(page, "Save");
  await getButton(page, "Increase DMX address").click({ clickCount: 5, delay: 40 });
  await expect(getAddressField(page)).toHaveValue("81");
});

test("the switch layout is remembered and stays visible", async ({ page }) => {
  await pressButton(page, /^Switch layout/);
  await page.getByRole("switch", { name: /^Counts from zero/ }).click();
  await expect(page.getByRole("switch", { name: /^Counts from zero/ })).toBeChecked();
  await restartApp(page);
  await openTab(page, "DIP");
  await expect(page.getByText("Counts from zero")).toBeVisible();
  await expect(page.getByText("All switches off")).toBeVisible();
});
