import { launchApp, openTab } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { fillFields, pressButton, submitPrompt } from "../support/controls";
import { test } from "../support/test";

test("DIP Switch", async ({ page }) => {
  await launchApp(page);
  await openTab(page, "DIP");
  await page.getByRole("switch", { name: "Switch 1", exact: true }).click();
  await captureScreen(page, "dip-invalid");
  await fillFields(page, { "DMX address": "37" });
  await captureScreen(page, "dip-address");
  await fillFields(page, { "DMX address": "600" });
  await captureScreen(page, "dip-rejected");
  await page.getByRole("radio", { name: "10 switches" }).click();
  await captureScreen(page, "dip-ten-switches");

  await fillFields(page, { "DMX address": "44" });
  await pressButton(page, /^Switch layout/);
  for (const name of [/^Switch 10 is/, /^Numbered right/, /^ON is down/]) {
    await page.getByRole("switch", { name }).click();
  }
  await captureScreen(page, "dip-layout-dialog");
  await pressButton(page, "Done");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await captureScreen(page, "dip-other-layout");
});

test("DIP Switch at an address where the unit does not fit", async ({ page }) => {
  await launchApp(page);
  await openTab(page, "DIP");
  await pressButton(page, /^Step by/);
  await submitPrompt(page, "20", "Save");
  await fillFields(page, { "DMX address": "501" });
  await captureScreen(page, "dip-past-universe");
});
