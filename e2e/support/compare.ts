import { expect, type Page } from "@playwright/test";
import { openFixture, pickFixture } from "./catalogue";
import { getButton, pressButton } from "./controls";
import { closeFixture } from "./fixtureDetail";

/** Adds a fixture with the picker of the open Compare screen. */
export async function addComparedFixture(page: Page, name: string) {
  await pressButton(page, "Add a fixture");
  await pickFixture(page, name);
}

export function getColumnButton(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name}, .*options$`));
}

/** Adds a fixture from its detail screen. Starts and ends on the tabs. */
export async function addFromDetail(page: Page, name: string) {
  await openFixture(page, name);
  await expect(page.getByRole("heading", { name })).toBeVisible();
  await pressButton(page, "Compare");
  await expect(page.getByText(`${name} added`)).toBeVisible();
  await closeFixture(page);
}

export async function openCompare(page: Page) {
  await pressButton(page, /^(Compare \d fixtures|Add another to compare):/);
}

/** Starts on the tabs with an empty set, and ends on Compare. */
export async function compareFixtures(page: Page, [firstName, ...otherNames]: readonly string[]) {
  await addFromDetail(page, firstName!);
  await openCompare(page);
  for (const name of otherNames) {
    await addComparedFixture(page, name);
    await expect(getColumnButton(page, name)).toBeVisible();
  }
}
