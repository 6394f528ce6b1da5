import type { Page } from "@playwright/test";
import { buildPlan, buildRow } from "../../test/support/planBuilders";
import { getVisibleText, isWide, launchApp, openTab } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { fillFields, getButton, pressButton } from "../support/controls";
import { storePlans } from "../support/planner";
import { test } from "../support/test";

const SHARPY = { fixtureName: "Sharpy", brandName: "Clay Paky", modeName: "Standard", footprint: 16 };
const LONG_NAME = "Robin 800 LEDWash with a long descriptive name";
const PLANS = [
  buildPlan({
    id: "main",
    name: "Main stage",
    rows: [
      buildRow({ ...SHARPY, quantity: 24, position: "LX1", firstFixtureNumber: 101 }),
      buildRow({ fixtureName: LONG_NAME, footprint: 37, startAddress: 380 }),
    ],
  }),
  buildPlan({ id: "foyer", name: "Foyer", rows: [buildRow(SHARPY)] }),
  buildPlan({ id: "empty", name: "Spring tour" }),
];

/** A click that DoubleTapGuard intercepts is retried with scrolling, which shifts the tab pager. */
function markAsSet(page: Page) {
  return getButton(page, "Mark as set").dispatchEvent("click");
}

test("Live calculator", async ({ page }) => {
  await launchApp(page);
  await openTab(page, "Live");
  await fillFields(page, { Footprint: "20", "Start address": "101", Count: "6" });
  await captureScreen(page, "live-calculator");
  await fillFields(page, { "Start address": "500" });
  await captureScreen(page, "live-error");
  await fillFields(page, { "Start address": "461", Count: "2" });
  await captureScreen(page, "live-end-of-universe");
  await pressButton(page, /^Unit 2,/);
  await captureScreen(page, "live-unit-switches");
});

test("Live with saved plans", async ({ page }) => {
  await launchApp(page);
  await openTab(page, "Live");
  await page.getByRole("radio", { name: "Saved plan" }).click();
  await page.getByText("No plans yet").waitFor();
  await captureScreen(page, "live-no-plans");

  await storePlans(page, PLANS);
  await openTab(page, "Live");
  await pressButton(page, /^Spring tour/);
  await captureScreen(page, "live-empty-plan");
  await pressButton(page, "Close plan");
  await pressButton(page, /^Foyer/);
  await markAsSet(page);
  await page.getByText("Every unit is set.").waitFor();
  await captureScreen(page, "live-plan-complete");
  await pressButton(page, "Close plan");

  await pressButton(page, /^Main stage/);
  for (const tickedCount of [1, 2, 3]) {
    await markAsSet(page);
    await getVisibleText(page, `${tickedCount} of 25 set`).waitFor();
  }
  await captureScreen(page, "live-plan-unit");
  if (!isWide(page)) await pressButton(page, "All units");
  await captureScreen(page, "live-plan-all-units");
  await getButton(page, /#105/).hover();
  await page.mouse.wheel(0, 5000);
  await getButton(page, new RegExp(`^${LONG_NAME}`)).click();
  await captureScreen(page, "live-plan-overlap");
  await pressButton(page, "Close plan");
  await captureScreen(page, "live-plans");
});
