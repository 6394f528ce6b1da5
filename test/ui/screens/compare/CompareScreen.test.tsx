import { act, screen } from "@testing-library/react-native";
import { launchCatalogue, launchWithEverything } from "../../../support/catalogue";
import { renderApp } from "../../../support/renderApp";

async function addFixtures(app, names) {
  for (const name of names) await app.compare.addFixture(app.catalogue.getSummary(app.getId(name)));
}

async function renderCompare(names) {
  const app = await launchWithEverything();
  await addFixtures(app, names);
  const { user } = await renderApp({ services: app, route: { name: "Compare" } });
  return { ...app, user };
}

function findRow(label) {
  return screen.findByRole("group", { name: new RegExp(`^${label}[,:]`) });
}

describe("Compare", () => {
  it("says in words that a row differs", async () => {
    await renderCompare(["MAC Aura", "MAC 101"]);
    expect(await findRow("Power")).toHaveAccessibleName("Power, differs: MAC Aura 260 W; MAC 101 123 W");
  });

  it("asks for a second fixture when it has one", async () => {
    await renderCompare(["Sharpy"]);
    expect(await screen.findByText("Compare Sharpy with…")).toBeOnTheScreen();
  });

  it("answers whether one fixture can replace another", async () => {
    const { user } = await renderCompare(["MAC 101", "Sharpy"]);
    await user.press(await screen.findByRole("radio", { name: "Channels" }));
    expect(screen.getByText("No, it needs repatching")).toBeOnTheScreen();
  });

  it("follows the unit preference", async () => {
    const { preferences } = await renderCompare(["MAC Aura", "Sharpy"]);
    await findRow("Weight");
    await act(() => preferences.setUnitSystem("imperial"));
    expect(await findRow("Weight")).toHaveAccessibleName(/Sharpy 41\.9 lb/);
  });

  it("restores a removed fixture with Undo", async () => {
    const { user } = await renderCompare(["MAC Aura", "Sharpy"]);
    await user.press(await screen.findByRole("button", { name: /^Sharpy, .* options$/ }));
    await user.press(screen.getByRole("button", { name: "Remove from Compare" }));
    await user.press(await screen.findByRole("button", { name: "Undo" }));
    expect(await findRow("Power")).toHaveAccessibleName(/Sharpy/);
  });

  it("adds an online-only fixture to the table when the connection returns", async () => {
    const app = await launchCatalogue();
    await app.downloadBrand("Martin");
    await addFixtures(app, ["MAC Aura", "Sharpy"]);
    app.device.setConnected(false);
    await renderApp({ services: app, route: { name: "Compare" } });
    await screen.findByText("Sharpy is online only");
    act(() => app.device.setConnected(true));
    expect(await findRow("Power")).toHaveAccessibleName(/Sharpy/);
  });

  it("compares the rest when a fixture leaves the catalogue", async () => {
    const { server, sync } = await renderCompare(["MAC Aura", "MAC 101", "Sharpy"]);
    await findRow("Power");
    server.catalogue.updateFixture("Sharpy", { deleted: true });
    await act(() => sync.requestSync());
    await screen.findByText("Sharpy is no longer listed");
    expect(await findRow("Power")).not.toHaveAccessibleName(/Sharpy/);
  });
});

describe("the compare bar", () => {
  it("is absent while no fixture is waiting", async () => {
    await renderApp();
    expect(screen.queryByRole("button", { name: "Clear Compare" })).toBeNull();
  });

  it("opens Compare", async () => {
    const app = await launchWithEverything();
    await addFixtures(app, ["MAC Aura", "Sharpy"]);
    const { user } = await renderApp({ services: app });
    await user.press(screen.getByRole("button", { name: "Compare 2 fixtures: MAC Aura · Sharpy" }));
    expect(await findRow("Power")).toBeOnTheScreen();
  });
});
