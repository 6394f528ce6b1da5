import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createServices } from "../../../../src/app/createServices";
import { FakeDevice } from "../../../support/FakeDevice";
import { buildRow } from "../../../support/planBuilders";
import { renderApp } from "../../../support/renderApp";

async function renderCalculator(textsByLabel, width = 390) {
  const app = await renderApp({ tab: "Live", width });
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  return app;
}

async function renderWalkthrough(rows = [buildRow({ quantity: 2, firstFixtureNumber: 101 })]) {
  const services = await createServices(new FakeDevice());
  const { id } = await services.plans.createPlan("Main stage");
  await services.plans.editPlan(id, "Add rows", (plan) => ({ ...plan, rows }));
  await services.live.selectPlan(id);
  const app = await renderApp({ tab: "Live", services });
  await screen.findByText("Main stage");
  return app;
}

describe("the Live calculator", () => {
  it("opens DIP Switch at a unit's address", async () => {
    const { user } = await renderCalculator({ Footprint: "36", Count: "2" });
    await user.press(screen.getByRole("button", { name: /^Unit 2,/ }));
    expect(await screen.findByLabelText("DMX address")).toHaveDisplayValue("37");
  });

  it("shows the switches beside the units from 840 dp", async () => {
    const { user } = await renderCalculator({ Footprint: "36", Count: "2" }, 840);
    await user.press(screen.getByRole("button", { name: /^Unit 2,/ }));
    expect(screen.getByRole("img", { name: "Switches 1, 3 and 6 on" })).toBeOnTheScreen();
  });

  it("shows no address while a field is invalid", async () => {
    await renderCalculator({ "Start address": "513" });
    expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 1 to 512.");
    expect(screen.queryByText("Next free address")).toBeNull();
  });

  it("continues from the next free address", async () => {
    const { user } = await renderCalculator({ Footprint: "20", Count: "3" });
    await user.press(screen.getByRole("button", { name: "Start here" }));
    expect(screen.getByLabelText("Start address")).toHaveDisplayValue("61");
  });

  it("lets the screen sleep", async () => {
    const { device } = await renderCalculator({ Count: "2" });
    expect(device.wakeLockCount).toBe(0);
  });
});

describe("stepping through a plan", () => {
  it("moves to the next unit when one is marked as set", async () => {
    const { user } = await renderWalkthrough();
    await user.press(screen.getByRole("button", { name: "Mark as set" }));
    expect(await screen.findByText("#102")).toBeOnTheScreen();
  });

  it("stays on the unit when its tick cannot be saved", async () => {
    const { user, device } = await renderWalkthrough();
    device.values.capacityBytes = 0;
    await user.press(screen.getByRole("button", { name: "Mark as set" }));
    await screen.findByText(/Couldn't save on this device/);
    expect(screen.getByText("#101")).toBeOnTheScreen();
  });

  it("warns about a unit that overlaps another", async () => {
    await renderWalkthrough([buildRow(), buildRow()]);
    expect(screen.getByText("Overlap")).toBeOnTheScreen();
  });

  it("draws no switches for address 512 on nine", async () => {
    await renderWalkthrough([buildRow({ footprint: 1, startAddress: 512 })]);
    expect(screen.getByText(/512 needs ten switches/)).toBeOnTheScreen();
    expect(screen.queryByRole("img", { name: /switch/i })).toBeNull();
  });

  it("keeps the screen awake", async () => {
    const { device } = await renderWalkthrough();
    expect(device.wakeLockCount).toBe(1);
  });

  it.each([
    ["tab", "DIP"],
    ["button", "Close plan"],
    ["button", "Offline Downloads"],
  ])("lets the screen sleep after the %s %p is pressed", async (role, name) => {
    const { user, device } = await renderWalkthrough();
    await user.press(screen.getByRole(role, { name }));
    await waitFor(() => expect(device.wakeLockCount).toBe(0));
  });
});
