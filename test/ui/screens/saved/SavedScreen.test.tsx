import { screen } from "@testing-library/react-native";
import { launchWithEverything } from "../../../support/catalogue";
import { renderApp } from "../../../support/renderApp";

async function launchWithSavedFixtures(...names) {
  const app = await launchWithEverything();
  for (const name of names) {
    const summary = app.catalogue.getSummary(app.getId(name));
    app.device.clockSkewMs += 1_000;
    await app.favourites.addFavourite(summary);
    await app.recents.recordView(summary);
  }
  return app;
}

async function openRecents(...names) {
  const { user } = await renderApp({ services: await launchWithSavedFixtures(...names) });
  await user.press(screen.getByRole("tab", { name: "Recents" }));
  await screen.findByRole("button", { name: "Clear history" });
  return user;
}

function listNames(listName) {
  const pattern = new RegExp(`^Remove (.+) from ${listName}$`);
  return screen.queryAllByLabelText(pattern).map(({ props }) => pattern.exec(props.accessibilityLabel)[1]);
}

test.each([390, 1180])("favourites are listed newest first at a width of %i", async (width) => {
  await renderApp({ services: await launchWithSavedFixtures("Sharpy", "MAC Aura"), width });
  expect(listNames("Favourites")).toEqual(["MAC Aura", "Sharpy"]);
});

test("undoing the removal of a favourite restores it", async () => {
  const { user } = await renderApp({ services: await launchWithSavedFixtures("Sharpy") });
  await user.press(screen.getByRole("button", { name: "Remove Sharpy from Favourites" }));
  await screen.findByText("No favourites yet");
  await user.press(screen.getByRole("button", { name: "Undo" }));
  expect(await screen.findByText("Sharpy")).toBeOnTheScreen();
});

test("a favourite that left the catalogue stays as no longer listed", async () => {
  const app = await launchWithSavedFixtures("MAC 101");
  app.server.catalogue.updateFixture("MAC 101", { deleted: true });
  await app.sync.requestSync();
  await renderApp({ services: app });
  expect(await screen.findByText("No longer listed")).toBeOnTheScreen();
});

test("a recent fixture is removed with its button", async () => {
  const user = await openRecents("Sharpy", "MAC Aura");
  await user.press(screen.getByRole("button", { name: "Remove Sharpy from Recents" }));
  expect(listNames("Recents")).toEqual(["MAC Aura"]);
});

test("confirming Clear history empties Recents", async () => {
  const user = await openRecents("Sharpy");
  await user.press(screen.getByRole("button", { name: "Clear history" }));
  await screen.findByText("Clear history?");
  await user.press(screen.getByRole("button", { name: "Clear history" }));
  expect(await screen.findByText("Nothing viewed yet")).toBeOnTheScreen();
});

test("cancelling Clear history keeps Recents", async () => {
  const user = await openRecents("Sharpy");
  await user.press(screen.getByRole("button", { name: "Clear history" }));
  await user.press(await screen.findByRole("button", { name: "Cancel" }));
  expect(await screen.findByRole("button", { name: "Remove Sharpy from Recents" })).toBeOnTheScreen();
});
