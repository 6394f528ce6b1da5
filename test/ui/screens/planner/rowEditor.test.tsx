import { screen, waitFor } from "@testing-library/react-native";
import { createFixtureSnapshot } from "../../../../src/domain/dmx/fixtureSnapshot";
import { launchWithEverything } from "../../../support/catalogue";
import { pressButton } from "../../../support/pressButton";
import { renderPlan } from "../../../support/renderPlan";

async function openFirstRow(rows, services?) {
  const app = await renderPlan([{ fixtureName: "Spot", ...rows[0] }, ...rows.slice(1)], services);
  await pressButton(new RegExp(`^\\d+ × ${app.plan.rows[0].fixtureName},`));
  return app;
}

test("an invalid start address gets a message and leaves the plan unchanged", async () => {
  const { plan, fillField, getStoredRows } = await openFirstRow([{}]);

  await fillField("Start address", "513");
  await pressButton("Save");

  expect(await screen.findByText("Enter a whole number from 1 to 512.")).toBeVisible();
  expect(getStoredRows()).toEqual(plan.rows);
});

test("a first unit that would end past 512 is offered the nearest valid address", async () => {
  const { fillField, getStoredRows } = await openFirstRow([{}]);

  await fillField("Start address", "500");
  await pressButton("Use 1/497");
  await pressButton("Save");

  await waitFor(() => expect(getStoredRows()[0].startAddress).toBe(497));
});

test("an overlapping row is offered the next free address", async () => {
  const { getStoredRows } = await openFirstRow([{}, { quantity: 2 }]);

  await pressButton("Use 1/033");
  await pressButton("Save");

  await waitFor(() => expect(getStoredRows()[0].startAddress).toBe(33));
});

test("leaving with unsaved edits asks first", async () => {
  const { fillField } = await openFirstRow([{}]);

  await fillField("Position", "LX1");
  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeVisible();
});

test("a removed row comes back with Undo", async () => {
  const { plan, getStoredRows } = await openFirstRow([{}]);
  await pressButton("Remove row");
  await pressButton("Remove");
  await screen.findByText("No fixtures yet");

  await pressButton("Undo");

  expect(await screen.findByText("Undone: Remove Spot")).toBeVisible();
  expect(getStoredRows()).toEqual(plan.rows);
});

test("a duplicated row appears at the next free address", async () => {
  await openFirstRow([{}]);

  await pressButton(/^Duplicate row/);

  expect(await screen.findByRole("button", { name: /^1 × Spot.*1\/017–1\/032$/ })).toBeVisible();
});

describe("a row of a catalogue fixture", () => {
  async function openSharpyRow(overrides) {
    const services = await launchWithEverything();
    const sharpy = await services.loadStored("Sharpy");
    const snapshot = createFixtureSnapshot(sharpy, sharpy.modes[0]);
    return openFirstRow([{ ...snapshot, startAddress: 101, ...overrides }], services);
  }

  test("keeps its address when its mode is changed", async () => {
    const { getStoredRows } = await openSharpyRow({});

    await pressButton(/^Mode/);
    await pressButton(/^Vector/, "radio");
    await pressButton("Save");

    await waitFor(() => expect(getStoredRows()[0]).toMatchObject({ footprint: 20, startAddress: 101 }));
  });

  test("keeps its footprint and says what changed when the catalogue differs", async () => {
    const { getStoredRows } = await openSharpyRow({ footprint: 14 });

    expect(await screen.findByText("The catalogue now lists 16 channels (was 14)")).toBeVisible();
    expect(getStoredRows()[0].footprint).toBe(14);
  });

  test("adopts the catalogue's footprint on request", async () => {
    const { getStoredRows } = await openSharpyRow({ footprint: 14 });

    await pressButton("Update from the catalogue");
    await pressButton("Save");

    await waitFor(() => expect(getStoredRows()[0]).toMatchObject({ footprint: 16, startAddress: 101 }));
  });

  test("says when its fixture has left the catalogue", async () => {
    await openSharpyRow({ fixtureId: "removed-fixture" });

    expect(await screen.findByText("No longer listed in the catalogue")).toBeVisible();
  });
});
