import type { Page } from "@playwright/test";
import type { Plan } from "../../src/domain/dmx/plan";
import { openTab, restartApp } from "./app";
import { pickFixture } from "./catalogue";
import { writeStoredValue } from "./storage";

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

export async function createPlan(page: Page, name: string) {
  await openTab(page, "Planner");
  await getButton(page, "New plan").click();
  await fillFields(page, { "Plan name": name });
  await getButton(page, "Create").click();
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
  await getButton(page, "Add fixtures").click();
  await getButton(page, /^From the catalogue/).click();
  await pickFixture(page, fixtureName, modeName);
  await fillFields(page, fields);
  await getButton(page, "Add to plan").click();
}

export async function addCustomRow(
  page: Page,
  fixtureFields: Record<string, string>,
  rowFields: Record<string, string>,
) {
  await getButton(page, "Add fixtures").click();
  await getButton(page, /^Custom fixture/).click();
  await fillFields(page, fixtureFields);
  await getButton(page, "Continue").click();
  await fillFields(page, rowFields);
  await getButton(page, "Add to plan").click();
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
