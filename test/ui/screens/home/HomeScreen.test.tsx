import { act, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { launchCatalogue, launchWithEverything } from "../../../support/catalogue";
import { pressButton } from "../../../support/pressButton";
import { renderApp } from "../../../support/renderApp";

async function renderHome(app) {
  const { user } = await renderApp({ services: app, tab: "Fixtures" });
  const typeSearch = (text) => user.type(screen.getByRole("searchbox", { name: "Search fixtures" }), text);
  return { user, typeSearch };
}

test("one tap on the empty Home downloads the catalogue", async () => {
  await renderHome(await launchCatalogue());

  await pressButton("Download everything");

  expect(await screen.findByText("5 fixtures")).toBeOnTheScreen();
});

test("the empty Home leads to Offline Downloads", async () => {
  await renderHome(await launchCatalogue());

  await pressButton("Choose brands");

  expect(await screen.findByRole("heading", { name: "Offline Downloads" })).toBeOnTheScreen();
});

test("typing narrows the results", async () => {
  const { typeSearch } = await renderHome(await launchWithEverything());

  await typeSearch("mac");

  expect(await screen.findByText("2 fixtures")).toBeOnTheScreen();
});

test("results for a corrected spelling say that they are not exact", async () => {
  const { typeSearch } = await renderHome(await launchWithEverything());

  await typeSearch("sharpi");

  expect(await screen.findByText("No exact match · 1 fixture with a similar name")).toBeOnTheScreen();
});

test("Clear filters leaves the no-match state", async () => {
  const { typeSearch } = await renderHome(await launchWithEverything());
  await typeSearch("zzzz");
  await screen.findByText("No fixtures match");

  await pressButton("Clear filters");

  expect(await screen.findByText("5 fixtures")).toBeOnTheScreen();
});

test("the type filter keeps fixtures of that type", async () => {
  await renderHome(await launchWithEverything());

  await pressButton("Filter by type");
  await pressButton("PAR");

  expect(await screen.findByText("2 fixtures")).toBeOnTheScreen();
});

test("the footprint filter keeps fixtures with a mode of that size", async () => {
  const { user } = await renderHome(await launchWithEverything());

  await pressButton("Filter by footprint");
  await user.type(screen.getByLabelText("Number of channels"), "16", { submitEditing: true });

  expect(await screen.findByText("1 fixture")).toBeOnTheScreen();
  expect(screen.getByText("Sharpy")).toBeOnTheScreen();
});

test("a fixture found by footprint opens on the mode of that size", async () => {
  const { user } = await renderHome(await launchWithEverything());
  await pressButton("Filter by footprint");
  await user.type(screen.getByLabelText("Number of channels"), "25", { submitEditing: true });

  await pressButton(/MAC Aura/);

  expect(await screen.findByRole("radio", { name: "Extended · 25" })).toBeChecked();
});

test("the power filter takes a typed range", async () => {
  const { user } = await renderHome(await launchWithEverything());

  await pressButton("Filter by power");
  await user.type(screen.getByLabelText("Minimum"), "100");
  await user.type(screen.getByLabelText("Maximum"), "200", { submitEditing: true });

  expect(await screen.findByText("2 fixtures")).toBeOnTheScreen();
});

test("the power filter refuses a maximum below the minimum", async () => {
  const { user } = await renderHome(await launchWithEverything());

  await pressButton("Filter by power");
  await user.type(screen.getByLabelText("Minimum"), "200");
  await user.type(screen.getByLabelText("Maximum"), "100", { submitEditing: true });

  expect(await screen.findByText("Can't be below the minimum.")).toBeOnTheScreen();
});

test("a fixture that only the server has is added to the results as online only", async () => {
  const app = await launchCatalogue();
  await app.downloadBrand("Martin");
  const { typeSearch } = await renderHome(app);
  app.server.catalogue.addFixture("Martin", "MAC Test");

  await typeSearch("mac");

  expect(await screen.findByRole("button", { name: /MAC Test/ })).toHaveTextContent(/Online only/);
});

test("pulling to refresh applies a removal", async () => {
  const app = await launchWithEverything();
  await renderHome(app);
  app.server.catalogue.updateFixture("Sharpy", { deleted: true });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await waitFor(() => expect(screen.queryByText("Sharpy")).toBeNull());
});
