import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { receiveCode } from "../../dev/demo/signInThroughApi";
import { listInboxMessages } from "../../dev/stack/inbox";
import type { TemporaryStack } from "../../dev/stack/temporaryStack";

export { receiveCode };

/** Tests share a database, so each one uses addresses of its own. */
export function createEmailAddress(role = "user") {
  return `${role}-${randomUUID().slice(0, 8)}@example.com`;
}

export function listMessages(stack: TemporaryStack, email: string) {
  return listInboxMessages(stack.inboxUrl, email);
}

/** Submits the address on the open Sign-in screen and resolves to the mailed code. */
export async function submitEmail(page: Page, stack: TemporaryStack, email: string) {
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  return receiveCode(stack, email, () => page.getByRole("button", { name: "Sign in", exact: true }).click());
}

/** Completes the open Sign-in screen. */
export async function completeSignIn(page: Page, stack: TemporaryStack, email: string) {
  const code = await submitEmail(page, stack, email);
  const codeField = page.getByRole("textbox", { name: "Six-digit code" });
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}

/** Signs in from a fresh install or from any tab, and ends on Home. */
export async function signIn(page: Page, stack: TemporaryStack, email: string) {
  if (page.url() === "about:blank") {
    await page.goto("/");
  } else {
    await page.getByRole("button", { name: "Settings" }).click();
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
  }
  await completeSignIn(page, stack, email);
  await expect(page.getByRole("button", { name: "Settings" })).toBeVisible();
}
