import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { signInThroughApi } from "../../dev/demo/signInThroughApi";
import { getVisibleText, goBack, goOffline, goOnline } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import {
  chooseStockFile,
  openDemoInventory,
  openInventoryAction,
  openReviewSection,
} from "../support/stockImport";
import { expect, test } from "../support/test";

const UNTIDY_FILE = `Stock take, January

Location;Make;Model;Qty;Comments
Main warehouse;Martin;MAC Aura;34;
Main warehouse;Robe;Pointe;24;
Main warehouse;Clay Paky;Sharpi;16;
Main warehouse;ETC;Source 4 Lustr 2 with lens tube;40;
Main warehouse;;Gaffer tape;200;
München Messehalle, Lager hinter der Hauptbühne;ETC;Source Four LED Series 2 Daylight HD;1,200;
Van 1;Martin;MAC 101;4;
Van 1;Martin;MAC 101;4;
;GLP;JDC1;2;
Van 1;GLP;JDC1;a few;
Van 1;;;3;
`;

/** Holds the matching requests until the returned function is called. */
async function holdRequests(page: Page, pattern: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()), { times: 1 });
  return release;
}

test("stock import", async ({ page, stack }) => {
  await openDemoInventory(page, stack);
  await openInventoryAction(page, "Import a stock list");
  await captureScreen(page, "stock-import-start");

  await goOffline(page);
  await expect(getVisibleText(page, "Available when online")).toBeVisible();
  await captureScreen(page, "stock-import-offline");
  await goOnline(page);

  await chooseStockFile(page, "Name,Price\nMAC Aura,40", "Price list.csv");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "stock-import-error");

  const release = await holdRequests(page, "**/import/preview");
  await chooseStockFile(page, UNTIDY_FILE, "Stock take January.csv");
  await expect(page.getByRole("button", { name: "Cancel" })).toBeVisible();
  await captureScreen(page, "stock-import-loading");
  release();

  await expect(page.getByRole("radio").first()).toBeVisible();
  await captureScreen(page, "stock-import-fixtures");
  await page.getByRole("radio", { name: "Sharpy, Clay Paky", exact: true }).click();
  await page.getByRole("radio", { name: /Series 2 Lustr/ }).click();
  await page.getByRole("button", { name: "Skip Gaffer tape" }).click();
  await getVisibleText(page, "Stock take January.csv").scrollIntoViewIfNeeded();
  await captureScreen(page, "stock-import-fixtures-settled");
  for (const title of ["Locations", "Stock", "Problems"]) {
    await openReviewSection(page, title);
    await captureScreen(page, `stock-import-${title.toLowerCase()}`);
  }

  await page.getByRole("button", { name: /^Import \d/ }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "stock-import-confirm");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Import \d/ })
    .click();
  await expect(page.getByRole("heading", { name: "Stock imported" })).toBeVisible();
  await captureScreen(page, "stock-import-done");
});

test("inventory history", async ({ page, stack }) => {
  const { companyId, emails } = await openDemoInventory(page, stack);
  const member = await signInThroughApi(stack, emails.member);
  const params = { path: { companyId } };
  const { items } = await member.send((http) => http.GET("/companies/{companyId}/inventory", { params }));
  const [aura, viper, atomic, pointe] = items.map(({ fixtureId, locationId }) => ({ fixtureId, locationId }));
  const workshopId = items.at(-1)!.locationId;
  const createStamp = (minutesAgo = 0) => ({
    operationId: randomUUID(),
    updatedAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
  });
  await member.send((http) =>
    http.PUT("/companies/{companyId}/inventory", {
      params,
      body: {
        writes: [
          { type: "rename_location", ...createStamp(), locationId: workshopId, name: "Repair bench" },
          { type: "delete", ...createStamp(), ...atomic! },
          {
            type: "move",
            ...createStamp(),
            fixtureId: pointe!.fixtureId,
            fromLocationId: pointe!.locationId,
            toLocationId: workshopId,
            quantity: 2,
          },
          { type: "set", ...createStamp(90), ...viper!, quantity: 11, notes: "" },
          { type: "set", ...createStamp(), ...aura!, quantity: 30, notes: "One case is out on hire" },
        ],
      },
    }),
  );

  const release = await holdRequests(page, "**/inventory/history*");
  await openInventoryAction(page, "History");
  await captureScreen(page, "inventory-history-loading");
  release();
  await expect(getVisibleText(page, "36 → 30")).toBeVisible();
  await captureScreen(page, "inventory-history");

  await goBack(page);
  await page.route("**/inventory/history*", (route) => route.abort(), { times: 1 });
  await openInventoryAction(page, "History");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "inventory-history-error");

  await goOffline(page);
  await expect(getVisibleText(page, "Available when online")).toBeVisible();
  await captureScreen(page, "inventory-history-offline");
});
