import type { Page } from "@playwright/test";
import {
  captureExport,
  getVisibleText,
  goBack,
  goOffline,
  goOnline,
  isWide,
  launchApp,
  openTab,
  restartApp,
} from "./support/app";
import { downloadBrand } from "./support/catalogue";
import { fillFields, getButton, pressButton } from "./support/controls";
import { addFavourite } from "./support/fixtureDetail";
import { addCustomRow, createPlan, openPlan } from "./support/planner";
import { revokeSessions } from "./support/revokeSessions";
import { completeSignIn, createEmailAddress, listMessages, signIn } from "./support/signIn";
import { expect, test } from "./support/test";

const SUPPORT_EMAIL = "support@rigbook.invalid";

async function closePlan(page: Page) {
  if (!isWide(page)) await goBack(page);
}

async function createEmptyPlan(page: Page, name: string) {
  await createPlan(page, name);
  await expect(getButton(page, "Add fixtures")).toBeVisible();
  await closePlan(page);
}

async function addRow(page: Page, planName: string, fixtureName: string) {
  await openPlan(page, planName);
  await addCustomRow(page, { Name: fixtureName, Footprint: "4" }, {});
  await expect(getButton(page, "Add fixtures")).toBeVisible();
  await closePlan(page);
}

function getPlanRow(page: Page, name: string) {
  return page.getByRole("button").filter({ has: page.getByText(name, { exact: true }) });
}

async function waitUntilSynced(page: Page) {
  await expect(getButton(page, "Up to date. Sync now")).toBeVisible();
}

async function confirmDialog(page: Page, buttonName: string) {
  await page.getByRole("dialog").getByRole("button", { name: buttonName, exact: true }).click();
}

test(
  "signing in leads to Home and lasts across an offline restart",
  { tag: "@tablet" },
  async ({ page, stack }) => {
    const email = createEmailAddress();
    await signIn(page, stack, email);
    await expect(page.getByRole("tab", { name: "Fixtures" })).toHaveAttribute("aria-selected", "true");
    await goOffline(page);
    await restartApp(page);
    await pressButton(page, "Settings");
    await expect(getVisibleText(page, email)).toBeVisible();
  },
);

test("a favourite and a plan made before signing in reach a second device", async ({
  page,
  stack,
  openDevice,
}) => {
  const email = createEmailAddress();
  await launchApp(page);
  await downloadBrand(page, "Clay Paky");
  await addFavourite(page, "Sharpy");
  await createEmptyPlan(page, "Tour");
  await signIn(page, stack, email);
  await waitUntilSynced(page);

  const tablet = await openDevice();
  await signIn(tablet, stack, email);
  await openTab(tablet, "Saved");
  await expect(getButton(tablet, "Remove Sharpy from Favourites")).toBeVisible();
  await openTab(tablet, "Planner");
  await expect(getPlanRow(tablet, "Tour")).toBeVisible();
});

test("a plan edited on two offline devices keeps both versions", async ({ page, stack, openDevice }) => {
  const email = createEmailAddress();
  await signIn(page, stack, email);
  await createEmptyPlan(page, "Tour");
  await waitUntilSynced(page);
  const tablet = await openDevice();
  await signIn(tablet, stack, email);
  await openTab(tablet, "Planner");
  await expect(getPlanRow(tablet, "Tour")).toBeVisible();

  for (const device of [page, tablet]) await goOffline(device);
  await addRow(page, "Tour", "Phone hazer");
  await addRow(tablet, "Tour", "Tablet blinder");
  for (const device of [page, tablet]) {
    await goOnline(device);
    await waitUntilSynced(device);
  }

  await getPlanRow(tablet, "Tour (other version)").click();
  await expect(getVisibleText(tablet, "Phone hazer")).toBeVisible();
  await closePlan(tablet);
  await openPlan(tablet, "Tour");
  await expect(getVisibleText(tablet, "Tablet blinder")).toBeVisible();
});

test("a refused token returns to Sign-in, and the unsent plan survives", async ({ page, stack }) => {
  const email = createEmailAddress();
  await signIn(page, stack, email);
  await goOffline(page);
  await createEmptyPlan(page, "Tour");
  await revokeSessions(stack, email);
  await goOnline(page);
  await expect(getVisibleText(page, "You've been signed out")).toBeVisible();

  await completeSignIn(page, stack, email);
  await waitUntilSynced(page);
  await openTab(page, "Planner");
  await expect(getPlanRow(page, "Tour")).toBeVisible();
});

test("signing out removes the account's plans from the device", async ({ page, stack }) => {
  await signIn(page, stack, createEmailAddress());
  await createEmptyPlan(page, "Tour");
  await waitUntilSynced(page);
  await pressButton(page, "Settings");
  await pressButton(page, /^Sign out/);
  await confirmDialog(page, "Sign out");
  await expect(getVisibleText(page, "Not signed in")).toBeVisible();

  await restartApp(page);
  await openTab(page, "Planner");
  await expect(getButton(page, "New plan")).toBeVisible();
  await expect(getPlanRow(page, "Tour")).toHaveCount(0);
});

test("a support request written offline is mailed after a restart and a reconnect", async ({
  page,
  stack,
}) => {
  const email = createEmailAddress();
  await launchApp(page);
  await pressButton(page, "Settings");
  await pressButton(page, /^Priority support/);
  await pressButton(page, "Sign in");
  await completeSignIn(page, stack, email);

  await goOffline(page);
  await fillFields(page, { Subject: "Missing manual", Message: "Please add the manual." });
  await pressButton(page, "Send");
  await expect(getVisibleText(page, "1 change")).toBeVisible();
  await restartApp(page);
  await goOnline(page);

  const listSubjects = async () =>
    (await listMessages(stack, SUPPORT_EMAIL))
      .filter(({ text }) => text.includes(email))
      .map(({ subject }) => subject);
  await expect.poll(listSubjects).toEqual(["[Priority] Missing manual"]);
});

test("the data export holds the account and its plans", async ({ page, stack }) => {
  const email = createEmailAddress();
  await signIn(page, stack, email);
  await createEmptyPlan(page, "Tour");
  await waitUntilSynced(page);
  await pressButton(page, "Settings");
  const { bytes } = await captureExport(page, () => pressButton(page, /^Export my data/));
  expect(JSON.parse(bytes.toString()).account).toMatchObject({ user: { email }, plans: [{ name: "Tour" }] });
});

test("a deleted account's address starts again with nothing", async ({ page, stack }) => {
  const email = createEmailAddress();
  await signIn(page, stack, email);
  await createEmptyPlan(page, "Tour");
  await waitUntilSynced(page);
  await pressButton(page, "Settings");
  await pressButton(page, "Delete account");
  await confirmDialog(page, "Delete account");
  await pressButton(page, "Sign in");
  await completeSignIn(page, stack, email);

  await waitUntilSynced(page);
  await openTab(page, "Planner");
  await expect(getButton(page, "New plan")).toBeVisible();
  await expect(getPlanRow(page, "Tour")).toHaveCount(0);
});
