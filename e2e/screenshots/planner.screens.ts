import type { Page } from "@playwright/test";
import { autoAddressRows } from "../../src/domain/dmx/autoAddress";
import { DEFAULT_AUTO_ADDRESS_OPTIONS } from "../../src/domain/dmx/plan";
import { buildPlan, buildRow } from "../../test/support/planBuilders";
import { goBack, launchApp, openTab } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { downloadBrand, openFixture } from "../support/catalogue";
import { fillFields, getButton, pressButton } from "../support/controls";
import { createPlan, fillStorage, openPlan, storePlans } from "../support/planner";
import { test } from "../support/test";

const SHARPY = {
  brandName: "Clay Paky",
  fixtureName: "Sharpy",
  modeName: "Standard",
  footprint: 16,
  powerW: 200,
  weightKg: 19,
};
const AURA = {
  brandName: "Martin",
  fixtureName: "MAC Aura",
  modeName: "Standard",
  footprint: 14,
  powerW: 260,
  weightKg: 5.6,
};
const PAR = {
  brandName: "ETC",
  fixtureName: "ColorSource PAR",
  modeName: "Direct",
  footprint: 6,
  powerW: 90,
  weightKg: 3.77,
};

const MAIN_STAGE = buildPlan({
  id: "main-stage",
  name: "Main stage",
  updatedAt: "2027-01-08T12:00:00.000Z",
  rows: [
    buildRow({ ...SHARPY, quantity: 40 }),
    buildRow({ ...AURA, quantity: 7, universe: 2, startAddress: 129 }),
    buildRow({ ...PAR, quantity: 18, universe: 2, startAddress: 217 }),
  ],
});

const FESTIVAL = buildPlan({
  id: "festival",
  name: "Summer festival second stage with the thrust and the delay towers",
  rows: autoAddressRows(
    [
      buildRow({
        fixtureName: "House dimmer rack behind the upstage left masking",
        footprint: 96,
        isLocked: true,
        startAddress: 401,
      }),
      buildRow({
        fixtureName: "Searchlight",
        footprint: 2,
        powerW: 4000,
        quantity: 2,
        isSameAddress: true,
        position: "Tower",
      }),
      buildRow({ ...SHARPY, quantity: 160, position: "Floor", firstFixtureNumber: 1 }),
      ...Array.from({ length: 12 }, (_, index) =>
        buildRow({
          ...(index % 2 ? PAR : AURA),
          quantity: 12,
          position: `LX${1 + Math.floor(index / 4)}`,
          firstFixtureNumber: 150 + index * 50,
        }),
      ),
    ],
    DEFAULT_AUTO_ADDRESS_OPTIONS,
  ),
});

async function captureAndGoBack(page: Page, buttonName: RegExp, screenshotName: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, screenshotName);
  await goBack(page);
}

test.beforeEach(({ page }) => launchApp(page));

test("a first plan", async ({ page }) => {
  await openTab(page, "Planner");
  await captureScreen(page, "planner-empty");
  await createPlan(page, "Studio");
  await getButton(page, "Add fixtures").waitFor();
  await captureScreen(page, "planner-plan-empty");
  await pressButton(page, "Add fixtures");
  await captureScreen(page, "planner-add-fixtures");
  await pressButton(page, /^Custom fixture/);
  await fillFields(page, { Name: "Hazer", Footprint: "513" });
  await pressButton(page, "Continue");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "planner-custom-fixture");
});

test("a plan with overlaps", async ({ page }) => {
  await storePlans(page, [MAIN_STAGE, FESTIVAL]);
  await openTab(page, "Planner");
  await captureScreen(page, "planner-list");
  await openPlan(page, "Main stage");
  await captureScreen(page, "planner-overlap");
  await captureAndGoBack(page, /^Universe maps/, "planner-universes");
  await captureAndGoBack(page, /^Units and DIP/, "planner-units");
  await pressButton(page, "Auto-address");
  await getButton(page, "Apply").waitFor();
  await captureScreen(page, "planner-auto-address");
  await pressButton(page, "Close");
  await pressButton(page, "Export");
  await captureScreen(page, "planner-export");
  await pressButton(page, /^Patch sheet/);
  await captureScreen(page, "planner-export-warning");
});

test("the row editor", async ({ page }) => {
  await storePlans(page, [MAIN_STAGE]);
  await openPlan(page, "Main stage");
  await pressButton(page, /^7 × MAC Aura/);
  await captureScreen(page, "planner-row");
  await fillFields(page, { "Start address": "505" });
  await captureScreen(page, "planner-row-past-512");
  await fillFields(page, { Quantity: "1000", "Start address": "1.5" });
  await captureScreen(page, "planner-row-invalid");
  await fillFields(page, { Quantity: "6", "Start address": "129" });
  await fillStorage(page);
  await pressButton(page, "Save");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "planner-row-save-failed");
});

test("a long plan", async ({ page }) => {
  await storePlans(page, [FESTIVAL, MAIN_STAGE]);
  await openPlan(page, FESTIVAL.name);
  await captureScreen(page, "planner-long");
  await captureAndGoBack(page, /^Totals/, "planner-totals");
  await captureAndGoBack(page, /^Power by circuit/, "planner-power");
  await getButton(page, /^Power by circuit/).hover();
  await page.mouse.wheel(0, 620);
  await captureScreen(page, "planner-long-rows");
  await pressButton(page, "Plan options");
  await captureScreen(page, "planner-menu");
  await captureAndGoBack(page, /^Reorder rows/, "planner-reorder");
});

test("catalogue changes and adding from a fixture", async ({ page, stack }) => {
  const { fixtures } = await (await fetch(`${stack.apiUrl}/search?q=sharpy`)).json();
  const fixtureId = fixtures.find(({ name }) => name === "Sharpy").id;
  const { modes } = await (await fetch(`${stack.apiUrl}/catalogue/fixtures/${fixtureId}`)).json();
  const rows = [
    buildRow({ ...SHARPY, fixtureId, modeId: modes[0].id, footprint: 15, quantity: 4 }),
    buildRow({ ...SHARPY, fixtureId, modeId: "removed-mode", modeName: "Basic", startAddress: 61 }),
    buildRow({ ...AURA, fixtureId: "removed-fixture", modeId: "removed-mode", startAddress: 77 }),
  ];
  await downloadBrand(page, "Clay Paky");
  await storePlans(page, [buildPlan({ name: "Last season", rows }), MAIN_STAGE]);
  await openFixture(page, "Sharpy");
  await pressButton(page, "Add to plan");
  await getButton(page, /^Last season/).waitFor();
  await captureScreen(page, "planner-add-to-plan");
  await pressButton(page, /^Last season/);
  await getButton(page, /^Mode/).waitFor();
  await captureScreen(page, "planner-new-row");
  await pressButton(page, "Add to plan");
  await getButton(page, /^4 × Sharpy.*now lists/).waitFor();
  await captureScreen(page, "planner-catalogue-changes");
  await pressButton(page, /^4 × Sharpy/);
  await captureScreen(page, "planner-row-catalogue-change");
});
