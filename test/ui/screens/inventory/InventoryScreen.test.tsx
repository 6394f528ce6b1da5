import { act, screen, waitFor } from "@testing-library/react-native";
import {
  type CompanyApp,
  COMPANY_ID,
  launchCompany,
  launchCompanyThenDisconnect,
} from "../../../support/company";
import { buildConflict, buildInventoryFixture } from "../../../support/FakeInventory";
import { buildPlan, buildRow } from "../../../support/planBuilders";
import { findButton, pressButton } from "../../../support/pressButton";
import { renderApp } from "../../../support/renderApp";

async function openScreen(
  name,
  { app = undefined as CompanyApp | undefined, params = {}, width = 390 } = {},
) {
  const launched = app ?? (await launchCompanyThenDisconnect());
  const route = { name, params: { companyId: COMPANY_ID, ...params } };
  const { user } = await renderApp({ services: launched.services, route, width });
  const fill = async (label, text) => user.paste(await screen.findByLabelText(label), text);
  return { ...launched, user, fill };
}

const openAddForm = (locationId = "Van") =>
  openScreen("InventoryAdd", { params: { fixture: buildInventoryFixture("Wash"), locationId } });

describe("the list", () => {
  test("+ counts one more and marks the row as pending", async () => {
    await openScreen("Inventory");
    await pressButton("Add one Wash at Van");
    expect(await findButton(/^Wash at Van, 3 units, pending/)).toBeOnTheScreen();
  });

  test("a count that cannot be stored says so", async () => {
    const { device } = await openScreen("Inventory");
    device.values.capacityBytes = 0;
    await pressButton("Add one Wash at Van");
    expect(await screen.findByText(/^Couldn.t save on this device/)).toBeOnTheScreen();
  });

  test("the total follows the search", async () => {
    const { fill } = await openScreen("Inventory");
    await fill("Search the inventory", "wash");
    expect(await screen.findByText("Total 12 units")).toBeOnTheScreen();
  });

  test("the total follows the location filter", async () => {
    await openScreen("Inventory");
    await pressButton("Filter by location");
    await pressButton("Warehouse, 14 units");
    expect(await screen.findByText("Total 14 units")).toBeOnTheScreen();
  });

  test("on a tablet a chosen row opens beside the list", async () => {
    await openScreen("Inventory", { width: 1180 });
    await pressButton(/^Spot at Warehouse,/);
    expect(await findButton("Add one Spot here")).toBeOnTheScreen();
    expect(await findButton("Add one Wash at Van")).toBeOnTheScreen();
  });

  test("on a tablet a row that a colleague deletes is not replaced by another under the stepper", async () => {
    const { serverInventory, reconnect } = await openScreen("Inventory", { width: 1180 });
    await findButton("Add one Wash here");
    serverInventory.setRow("Van", "Wash", null);
    await act(reconnect);
    expect(await screen.findByText("No longer at this location")).toBeOnTheScreen();
  });

  test("dismissing a conflict shows the next one", async () => {
    const app = await launchCompany();
    app.serverInventory.setRow("Van", "Wash", 8);
    app.serverInventory.conflicts = ["Van", "Stage"].map((locationName) =>
      buildConflict({ type: "overwritten", locationName }),
    );
    await openScreen("Inventory", { app });
    await screen.findByText("Conflict (1 of 2): Wash at Van");
    await pressButton("Dismiss conflict");
    expect(await screen.findByText("Conflict: Wash at Stage")).toBeOnTheScreen();
  });
});

describe("the form", () => {
  test.each(["", "-1", "1.5", "ten", "10000"])(
    "the quantity %j is refused beside the field",
    async (text) => {
      const { fill, getQueueState } = await openAddForm();
      await fill("Quantity", text);
      await pressButton("Add to inventory");
      expect(await screen.findByText("Enter a whole number from 0 to 9,999.")).toBeOnTheScreen();
      expect(getQueueState().pendingCount).toBe(0);
    },
  );

  test("adding to a row says how many units it already has", async () => {
    await openAddForm();
    expect(await screen.findByText("Added to the 2 units already at this location.")).toBeOnTheScreen();
  });

  test("a total above the limit is refused beside the field", async () => {
    const { fill } = await openAddForm();
    await fill("Quantity", "9999");
    await pressButton("Add to inventory");
    expect(await screen.findByText("A row can hold at most 9,999 units.")).toBeOnTheScreen();
  });

  test("leaving with unsaved text asks first", async () => {
    const { fill } = await openAddForm();
    await fill("Notes", "Case 3");
    await pressButton("Back");
    expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
  });
});

describe("a row", () => {
  const params = { rowKey: "Van/Wash" };

  test("is deleted once confirmed", async () => {
    const { getRow } = await openScreen("InventoryRow", { params });
    await pressButton("Delete from this location");
    await pressButton("Delete");
    await waitFor(() => expect(getRow("Van")).toBeUndefined());
  });

  test("is followed to its destination when all its units move", async () => {
    await openScreen("InventoryRow", { params });
    await pressButton("Move");
    await pressButton("To, Choose");
    await pressButton("Warehouse, 14 units");
    await findButton("To, Warehouse");
    await pressButton("Move");
    expect(await screen.findByText("12")).toBeOnTheScreen();
  });
});

test("a location's name that is taken is refused beside the field", async () => {
  const { fill } = await openScreen("Locations");
  await pressButton("Add location");
  await fill("Location name", "van");
  await pressButton("Add");
  expect(await screen.findByText("Another location already has this name.")).toBeOnTheScreen();
});

test("a plan's shortage names the units needed and owned", async () => {
  const app = await launchCompanyThenDisconnect();
  const plan = buildPlan({ rows: [buildRow({ fixtureId: "Wash", quantity: 16 })] });
  await app.plans.applyRemotePlan(plan.id, plan, null);
  await openScreen("PlanShortage", { app, params: { planId: plan.id } });
  expect(await screen.findByText("16 needed · 12 owned")).toBeOnTheScreen();
});
