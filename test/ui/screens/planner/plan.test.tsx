import { screen, waitFor } from "@testing-library/react-native";
import { FakeDevice } from "../../../support/FakeDevice";
import { createServices } from "../../../../src/app/createServices";
import { pressButton } from "../../../support/pressButton";
import { renderApp } from "../../../support/renderApp";
import { renderPlan } from "../../../support/renderPlan";

test("the totals say how many fixtures have no figure", async () => {
  await renderPlan([
    { quantity: 3, weightKg: 2 },
    { powerW: 350, weightKg: 2, universe: 2 },
  ]);

  expect(await screen.findByText("350 W")).toBeVisible();
  expect(screen.getByText("Power: 3 fixtures not listed")).toBeVisible();
});

test("the totals are listed by position", async () => {
  await renderPlan([
    { position: "LX1", quantity: 2, powerW: 350 },
    { position: "LX2", powerW: 120, universe: 2 },
  ]);

  await pressButton(/^Totals/);

  expect(await screen.findByText("700 W")).toBeVisible();
});

test("a universe's map names its largest free block", async () => {
  await renderPlan([{ footprint: 16 }, { footprint: 12, startAddress: 501 }]);

  await pressButton(/^Universe maps/);

  expect(await screen.findByText("1/017–1/500 · 484 ch")).toBeVisible();
});

test("auto-address uses the starting universe and the gap", async () => {
  const { fillField, getStoredRows } = await renderPlan([{}, {}]);

  await pressButton("Auto-address");
  await fillField("Starting universe", "3");
  await fillField("Gap between units", "4");
  await pressButton("Apply");

  await waitFor(() => expect(getStoredRows()[1]).toMatchObject({ universe: 3, startAddress: 21 }));
});

test("a failed auto-address says so in its dialog", async () => {
  const { device } = await renderPlan([{}, {}]);
  device.values.capacityBytes = 0;

  await pressButton("Auto-address");
  await pressButton("Apply");

  expect(await screen.findByText(/^Couldn't save on this device/)).toBeVisible();
});

test("a row moves up in the order", async () => {
  const { getStoredRows } = await renderPlan([{ fixtureName: "Spot" }, { fixtureName: "Wash" }]);

  await pressButton("Plan options");
  await pressButton("Reorder rows");
  await pressButton("Move Wash up");

  await waitFor(() => expect(getStoredRows().map((row) => row.fixtureName)).toEqual(["Wash", "Spot"]));
});

test("a unit opens DIP Switch at its address", async () => {
  await renderPlan([{ quantity: 2, startAddress: 21 }]);

  await pressButton(/^Units and DIP switches/);
  await pressButton(/^Unit 2 .*1\/037/);

  expect(await screen.findByDisplayValue("37")).toBeVisible();
});

test("a lower voltage needs more circuits", async () => {
  const { fillField } = await renderPlan([{ quantity: 2, powerW: 1000 }]);
  await pressButton(/^Power by circuit/);

  await pressButton(/^Voltage/);
  await fillField("Voltage", "120");
  await pressButton("Save");

  expect(await screen.findByText("Circuit 2")).toBeVisible();
});

test("a plan can be renamed", async () => {
  const { fillField } = await renderPlan([]);

  await pressButton("Plan options");
  await pressButton("Rename");
  await fillField("Plan name", "Studio");
  await pressButton("Rename");

  expect(await screen.findByRole("heading", { name: "Studio" })).toBeVisible();
});

test("deleting the only plan returns to the empty Planner", async () => {
  await renderPlan([{}]);

  await pressButton("Plan options");
  await pressButton("Delete plan");
  await pressButton("Delete");

  expect(await screen.findByText("Plan your first rig")).toBeVisible();
});

test("a failed export says so", async () => {
  const { device } = await renderPlan([{}]);
  device.sharing.shareFile = () => Promise.reject(new Error("No space left on device"));

  await pressButton("Export");
  await pressButton(/^Address labels/);

  expect(await screen.findByText(/^Couldn't export/)).toBeVisible();
});

test("a PDF of more than 10,000 units is refused, naming the limit", async () => {
  await renderPlan(
    Array.from({ length: 11 }, (_, index) => ({ quantity: 999, isSameAddress: true, universe: index + 1 })),
  );

  await pressButton("Export");
  await pressButton(/^Patch sheet/);

  expect(await screen.findByText(/^A PDF holds up to 10,000 fixtures/)).toBeVisible();
});

test("plans that fail to load can be retried", async () => {
  const services = await createServices(new FakeDevice());
  const loadPlans = jest.spyOn(services.plans, "load").mockRejectedValue(new Error("Disk I/O error"));
  const { user } = await renderApp({ services, tab: "Planner" });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  loadPlans.mockRestore();

  await user.press(retryButton);

  expect(await screen.findByText("Plan your first rig")).toBeVisible();
});

test("closing a dialog with typed text asks first", async () => {
  const { fillField } = await renderPlan([]);
  await pressButton("Add fixtures");
  await pressButton(/^Custom fixture/);

  await fillField("Name", "Hazer");
  await pressButton("Close");

  expect(await screen.findByText("Discard changes?")).toBeVisible();
});
