import { expect, type Page, type Route } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { sizes } from "../../src/ui/theme/theme";

async function waitUntilLaunched(page: Page) {
  await expect(page.getByRole("button", { name: "Settings" })).toBeVisible();
}

/** Opens a freshly installed app on its first tab, without an account. */
export async function launchApp(page: Page) {
  await page.goto("/");
  await page.getByRole("button", { name: "Continue without account" }).click();
  await waitUntilLaunched(page);
}

export async function restartApp(page: Page) {
  await page.reload();
  await waitUntilLaunched(page);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function goBack(page: Page) {
  await page.getByRole("button", { name: "Back", exact: true }).click();
}

export function isWide(page: Page) {
  return page.viewportSize()!.width >= sizes.wideLayoutWidth;
}

/** Like `getByText`, without the tabs and screens that are mounted but hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

/** The bundle, fonts and PDF printer are part of an installed app, so they stay available offline. */
function isInstalledResource(url: URL) {
  return url.hostname === "127.0.0.1" && !url.pathname.startsWith("/api/");
}

async function serveInstalledResource(route: Route) {
  try {
    await route.fulfill({ response: await route.fetch() });
  } catch {
    // The page was reloaded or closed while the request was in flight.
  }
}

/** Turns on airplane mode. It lasts across `restartApp`. */
export async function goOffline(page: Page) {
  await page.context().route(isInstalledResource, serveInstalledResource);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await page.context().unroute(isInstalledResource, serveInstalledResource);
}

/** Runs `action` and resolves to the file that it shares. */
export async function captureExport(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent("download", { timeout: 90_000 }), action()]);
  const path = await download.path();
  return { fileName: download.suggestedFilename(), path, bytes: await readFile(path) };
}
