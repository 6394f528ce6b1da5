import type { Page } from "@playwright/test";
import { goBack, goOffline, goOnline, launchApp } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { pressButton } from "../support/controls";
import { revokeSessions } from "../support/revokeSessions";
import { createEmailAddress, signIn, submitEmail } from "../support/signIn";
import { expect, test } from "../support/test";

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function waitForToastToClose(page: Page) {
  await expect(page.getByText(/^Signed in as/)).toBeHidden();
}

test("sign-in", async ({ page, stack }) => {
  await page.goto("/");
  await captureWithText(page, "sign-in", "Continue without account");

  await goOffline(page);
  await page.getByRole("textbox", { name: "E-mail address" }).fill("owner@example");
  await pressButton(page, "Sign in");
  await captureWithText(page, "sign-in-offline-invalid", "Enter an e-mail address like");
  await goOnline(page);

  const code = await submitEmail(page, stack, createEmailAddress("owner"));
  await captureWithText(page, "sign-in-code", "We sent a code");
  await page.getByRole("textbox", { name: "Six-digit code" }).fill(code === "481516" ? "481517" : "481516");
  await captureWithText(page, "sign-in-code-incorrect", "That code isn't right");
});

test("refused token", async ({ page, stack }) => {
  const email = createEmailAddress("owner");
  await signIn(page, stack, email);
  await revokeSessions(stack, email);
  await page.reload();
  await captureWithText(page, "sign-in-signed-out", "You've been signed out");
});

test("settings without an account", async ({ page }) => {
  await launchApp(page);
  await pressButton(page, "Settings");
  await captureWithText(page, "settings-signed-out", "Not signed in");
  await pressButton(page, /^Data credits/);
  await captureWithText(page, "settings-data-credits", "MIT licence");
  await goBack(page);
  await pressButton(page, /^Priority support/);
  await captureWithText(page, "support-signed-out", "Sign in to contact support");
});

test("settings with an account", async ({ page, stack }) => {
  await signIn(page, stack, createEmailAddress("production.electrician"));
  await pressButton(page, "Settings");
  await waitForToastToClose(page);
  await pressButton(page, "Edit display name");
  await page.getByRole("textbox", { name: "Your name" }).fill("Production Electrician");
  await captureScreen(page, "settings-display-name");
  await pressButton(page, "Save");
  await expect(page.getByRole("textbox", { name: "Your name" })).toBeHidden();
  await captureScreen(page, "settings-signed-in");
  await page.route("**/api/account", (route) => route.abort());
  await pressButton(page, "Sync now");
  await captureWithText(page, "settings-sync-failed", "The last sync didn't finish");
  await pressButton(page, "Delete account");
  await captureWithText(page, "settings-delete-account", "Delete your account?");
});

test("account deletion by a sole owner", async ({ page, stack }) => {
  const response = page.waitForResponse("**/auth/signin");
  await signIn(page, stack, createEmailAddress("owner"));
  const { token } = await (await response).json();
  await page.request.post(`${stack.apiUrl}/companies`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { name: "Example Lighting Hire" },
  });
  await pressButton(page, "Settings");
  await waitForToastToClose(page);
  await pressButton(page, "Delete account");
  await page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();
  await captureWithText(page, "settings-sole-owner", "Hand over your company first");
});

test("support without a connection", async ({ page, stack }) => {
  await signIn(page, stack, createEmailAddress("member"));
  await pressButton(page, "Settings");
  await pressButton(page, /^Priority support/);
  await waitForToastToClose(page);
  await pressButton(page, "Send");
  await captureWithText(page, "support-invalid", "Enter a subject.");

  await goOffline(page);
  await page.getByRole("textbox", { name: "Subject" }).fill("Manual for the MAC Aura");
  await page
    .getByRole("textbox", { name: "Message" })
    .fill("Please add the user manual for the Martin MAC Aura.");
  await pressButton(page, "Send");
  await captureWithText(page, "settings-pending", "1 change");
  await expect(page.getByText(/^Saved\./)).toBeHidden();
  await pressButton(page, /^Priority support/);
  await captureWithText(page, "support-queued", "You're offline. Your request");
  await goBack(page);
  await pressButton(page, /^Sign out/);
  await captureWithText(page, "settings-sign-out-unsent", "1 change not sent yet");
});
