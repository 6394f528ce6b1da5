import { captureExport, launchApp } from "./support/app";
import { downloadBrand, openFixture } from "./support/catalogue";
import { getChannelRow, setStartAddress } from "./support/fixtureDetail";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await downloadBrand(page, "Clay Paky");
  await openFixture(page, "Sharpy");
});

test("acceptance 3: selecting a 16-channel mode lists channels 1 to 16", async ({ page }) => {
  await page.getByRole("radio", { name: "Vector · 20" }).click();
  await page.getByRole("radio", { name: "Standard · 16" }).click();
  for (let number = 1; number <= 16; number += 1) {
    await getChannelRow(page, number).scrollIntoViewIfNeeded();
    await expect(getChannelRow(page, number)).toBeVisible();
  }
  await expect(getChannelRow(page, 17)).toHaveCount(0);
});

test("a start address shows each channel's DMX address", async ({ page }) => {
  await setStartAddress(page, "101");
  await expect(getChannelRow(page, 3)).toHaveAccessibleName(/^Channel 3, address 103, Dimmer/);
});

test("the fixture sheet exports as a PDF named after the selected mode", async ({ page }) => {
  await page.getByRole("radio", { name: "Vector · 20" }).click();
  const file = await captureExport(page, () =>
    page.getByRole("button", { name: "Export PDF sheet" }).click(),
  );
  expect([file.fileName, file.bytes.subarray(0, 5).toString()]).toEqual([
    "Clay Paky Sharpy Vector.pdf",
    "%PDF-",
  ]);
});
