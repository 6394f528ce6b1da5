import { expect, type Page } from "@playwright/test";

/** A string matches the whole accessible name. While a dialog is open, only its buttons match. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

/** Answers the open dialog that has one field. */
export async function submitPrompt(page: Page, text: string, confirmLabel: string) {
  const field = page.getByRole("dialog").getByRole("textbox");
  await field.fill(text);
  await pressButton(page, confirmLabel);
  await expect(field).toBeHidden();
}
