import { InventoryHistoryFeed } from "../../../src/app/inventory/InventoryHistoryFeed";
import { COMPANY_ID, launchCompany } from "../../support/company";
import { buildHistoryEntry } from "../../support/historyBuilders";
import { createJsonResponse } from "../../support/responses";

/** The history has two entries, one a page. */
async function createFeed() {
  const { companies, device } = await launchCompany();
  device.handleRequest = async (request) => {
    const revision = Number(new URL(request.url).searchParams.get("before") ?? 3) - 1;
    return createJsonResponse({
      entries: [buildHistoryEntry({ revision })],
      nextCursor: revision > 1 ? revision : null,
    });
  };
  return { device, feed: new InventoryHistoryFeed(companies, COMPANY_ID, {}) };
}

test("pages are appended until the oldest entry", async () => {
  const { feed } = await createFeed();

  for (let callCount = 0; callCount < 3; callCount++) await feed.loadNextPage();

  expect(feed.state.getSnapshot()).toMatchObject({
    status: "complete",
    entries: [{ revision: 2 }, { revision: 1 }],
  });
});

test("a second call during a request loads nothing more", async () => {
  const { feed } = await createFeed();

  await Promise.all([feed.loadNextPage(), feed.loadNextPage()]);

  expect(feed.state.getSnapshot().entries).toHaveLength(1);
});

test("a failed page keeps the entries already loaded", async () => {
  const { feed, device } = await createFeed();
  await feed.loadNextPage();
  device.setConnected(false);

  await feed.loadNextPage();

  expect(feed.state.getSnapshot()).toMatchObject({ status: "failed", entries: [{ revision: 2 }] });
});
