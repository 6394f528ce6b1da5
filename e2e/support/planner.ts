import type { Page } from "@playwright/test";
import type { Plan } from "../../src/domain/dmx/plan";
import { openTab, restartApp } from "./app";
import { pickFixture } from "./catalogue";
import { fillFields, getButton, pressButton } from "./controls";
import { writeStoredValue } from "./storage";

export async function createPlan(page: Page, name: string) {
  await openTab(page, "Planner");
  await pressButton(page, "New plan");
  await fillFields(page, { "Plan name": name });
  await pressButton(page, "Create");
}

export async function openPlan(page: Page, name: string) {
  await openTab(page, "Planner");
  await getButton(page, new RegExp(`^${name}, `)).click();
}

export async function addCatalogueRow(
  page: Page,
  fixtureName: string,
  modeName: string,
  fields: Record<string, string>,
) {
  await pressButton(page, "Add fixtures");
  await pressButton(page, /^From the catalogue/);
  await pickFixture(page, fixtureName, modeName);
  await fillFields(page, fields);
  await pressButton(page, "Add to plan");
}

export async function addCustomRow(
  page: Page,
  fixtureFields: Record<string, string>,
  rowFields: Record<string, string>,
) {
  await pressButton(page, "Add fixtures");
  await pressButton(page, /^Custom fixture/);
  await fillFields(page, fixtureFields);
  await pressButton(page, "Continue");
  await fillFields(page, rowFields);
  await pressButton(page, "Add to plan");
}

/** Writes `plans` to storage and restarts the app, so that it reads them. */
export async function storePlans(page: Page, plans: readonly Plan[]) {
  for (const plan of plans) {
    await writeStoredValue(page, `plans/${plan.id}`, JSON.stringify({ schemaVersion: 1, data: plan }));
  }
  await restartApp(page);
}

/** Makes every later write to the preview's storage fail, until the app restarts. */
export async function fillStorage(page: Page) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
    };
  });
}
