import { buildPlan, buildRow } from "../test/support/planBuilders";
import { captureExport, getVisibleText, goOffline, launchApp, restartApp } from "./support/app";
import { downloadBrand, openDownloads, openFixture } from "./support/catalogue";
import { fillFields, getButton, pressButton } from "./support/controls";
import {
  addCatalogueRow,
  addCustomRow,
  createPlan,
  fillStorage,
  openPlan,
  storePlans,
} from "./support/planner";
import { expect, test } from "./support/test";

test.beforeEach(({ page }) => launchApp(page));

test("acceptance 4: 40 units of 16 channels fill universe 1, and unit 33 starts universe 2", async ({
  page,
}) => {
  await downloadBrand(page, "Clay Paky");
  await goOffline(page);
  await createPlan(page, "Main stage");
  await addCatalogueRow(page, "Sharpy", "Standard", { Quantity: "40", Universe: "3", "Start address": "7" });

  await pressButton(page, "Auto-address");
  await pressButton(page, "Apply");

  await expect(getButton(page, "40 × Sharpy, Standard · 16 ch, 1/001–1/512, 2/001–2/128")).toBeVisible();
  await pressButton(page, /^Units and DIP switches/);
  await getButton(page, "Unit 1 · Sharpy, 1/001").hover();
  await page.mouse.wheel(0, 1800);
  await expect(getButton(page, "Unit 32 · Sharpy, 1/497")).toBeVisible();
  await expect(getButton(page, "Unit 33 · Sharpy, 2/001")).toBeVisible();
});

test("acceptance 5: two rows that start at 1/001 are both flagged as overlapping", async ({ page }) => {
  await createPlan(page, "Main stage");
  await addCustomRow(page, { Name: "Dimmer rack", Footprint: "24" }, { "Start address": "1" });
  await addCustomRow(page, { Name: "Hazer", Footprint: "2" }, { "Start address": "1" });

  await expect(getButton(page, /^1 × Dimmer rack, .*Overlaps Hazer$/)).toBeVisible();
  await expect(getButton(page, /^1 × Hazer, .*Overlaps Dimmer rack$/)).toBeVisible();
});

test(
  "a fixture's selected mode goes from its detail screen into a new plan",
  { tag: "@tablet" },
  async ({ page }) => {
    await downloadBrand(page, "Clay Paky");
    await openFixture(page, "Sharpy");
    await page.getByRole("radio", { name: /^Vector/ }).click();

    await pressButton(page, "Add to plan");
    await pressButton(page, "New plan");
    await fillFields(page, { "Plan name": "Tour" });
    await pressButton(page, "Create");
    await fillFields(page, { Quantity: "2" });
    await pressButton(page, "Add to plan");

    await expect(getButton(page, "2 × Sharpy, Vector · 20 ch, 1/001–1/040")).toBeVisible();
  },
);

test("a plan opens and exports offline after its brand is removed and the app restarts", async ({ page }) => {
  await downloadBrand(page, "Clay Paky");
  await createPlan(page, "Main stage");
  await addCatalogueRow(page, "Sharpy", "Standard", { Quantity: "2" });
  await expect(getButton(page, /^2 × Sharpy/)).toBeVisible();
  await restartApp(page);
  await openDownloads(page);
  await pressButton(page, "Remove all downloads");
  await pressButton(page, "Remove downloads");
  await expect(getButton(page, "Remove all downloads")).toBeDisabled();
  await goOffline(page);
  await restartApp(page);

  await openPlan(page, "Main stage");
  await pressButton(page, "Export");
  const { bytes } = await captureExport(page, () => pressButton(page, /^Spreadsheet/));

  expect(bytes.toString()).toContain("2,,,Clay Paky,Sharpy,Standard,16,1,17,32,17,");
});

test("a plan of 300 units with overlaps warns, then exports its patch sheet as a PDF", async ({ page }) => {
  await storePlans(page, [buildPlan({ rows: [buildRow({ quantity: 299 }), buildRow()] })]);
  await openPlan(page, "Test plan");

  await pressButton(page, "Export");
  await pressButton(page, /^Patch sheet/);
  await expect(page.getByRole("dialog", { name: "2 rows overlap" })).toBeVisible();
  const { fileName, bytes } = await captureExport(page, () => pressButton(page, "Export anyway"));

  expect(fileName).toBe("Test plan patch.pdf");
  expect(bytes.subarray(0, 5).toString()).toBe("%PDF-");
});

test("a quantity of 1,000 is refused beside its field, and the plan is unchanged", async ({ page }) => {
  await storePlans(page, [buildPlan({ rows: [buildRow({ quantity: 4 })] })]);
  await openPlan(page, "Test plan");
  await pressButton(page, /^4 × Test fixture/);

  await fillFields(page, { Quantity: "1000" });
  await pressButton(page, "Save");

  await expect(getVisibleText(page, "Enter a whole number from 1 to 999.")).toBeVisible();
  await restartApp(page);
  await openPlan(page, "Test plan");
  await expect(getButton(page, /^4 × Test fixture/)).toBeVisible();
});

test("a failed save says so and keeps what was typed", async ({ page }) => {
  await storePlans(page, [buildPlan({ rows: [buildRow()] })]);
  await openPlan(page, "Test plan");
  await pressButton(page, /^1 × Test fixture/);
  await fillStorage(page);

  await fillFields(page, { Quantity: "12" });
  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toContainText("Couldn't save on this device");
  await expect(page.getByRole("textbox", { name: "Quantity" })).toHaveValue("12");
});

test("the address error notice of a 1,000-row plan scrolls to the first faulty row", async ({ page }) => {
  const rows = Array.from({ length: 1000 }, (_, index) => buildRow({ universe: Math.min(index + 1, 999) }));
  await storePlans(page, [buildPlan({ rows })]);
  await openPlan(page, "Test plan");

  await pressButton(page, "Show the first address error");

  await expect(getButton(page, /999\/001.*Overlaps/).first()).toBeInViewport();
});

test("Address on the floor opens Live on the plan", async ({ page }) => {
  await storePlans(page, [buildPlan({ rows: [buildRow({ universe: 4, startAddress: 37 })] })]);
  await openPlan(page, "Test plan");

  await pressButton(page, "Address on the floor");

  await expect(page.getByRole("tab", { name: "Live" })).toHaveAttribute("aria-selected", "true");
  await expect(getVisibleText(page, "4/037").first()).toBeVisible();
});
