import { screen } from "@testing-library/react-native";
import { createBrandRows } from "../../../../src/ui/screens/brands/brandRows";
import { launchCatalogue } from "../../../support/catalogue";
import { renderApp } from "../../../support/renderApp";
import { dropConnection } from "../../../support/responses";

test("a fresh install lists the server's brands from A to Z with their counts", async () => {
  await renderApp({ services: await launchCatalogue(), tab: "Brands" });

  const tiles = await screen.findAllByRole("button", { name: /not downloaded$/ });

  expect(tiles.map((tile) => tile.props["aria-label"] ?? tile.props.accessibilityLabel)).toEqual([
    "ADJ, 1 fixture, not downloaded",
    "Clay Paky, 1 fixture, not downloaded",
    "ETC, 1 fixture, not downloaded",
    "Martin, 2 fixtures, not downloaded",
  ]);
});

test("a tile's corner button downloads the brand", async () => {
  const { user } = await renderApp({ services: await launchCatalogue(), tab: "Brands" });

  await user.press(await screen.findByRole("button", { name: "Download Martin" }));

  expect(await screen.findByRole("button", { name: "Martin, 2 fixtures, downloaded" })).toBeOnTheScreen();
});

test("a failed brand list can be loaded again", async () => {
  const app = await launchCatalogue();
  app.interceptRequests("/index", dropConnection);
  const { user } = await renderApp({ services: app, tab: "Brands" });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  app.restoreServer();

  await user.press(retryButton);

  expect(await screen.findByText("Martin")).toBeOnTheScreen();
});

test("each initial starts a row, and digits share one heading", () => {
  const brands = ["5Star", "7Test", "Acme", "ADB", "ADJ", "Éclair"].map((name) => ({ name }));

  const rows = createBrandRows(brands, 2).map((row) => [row.heading, row.brands.length]);

  expect(rows).toEqual([
    ["0–9", 2],
    ["A", 2],
    [null, 1],
    ["E", 1],
  ]);
});
