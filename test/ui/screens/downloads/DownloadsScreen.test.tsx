import { screen } from "@testing-library/react-native";
import { launchCatalogue, launchWithEverything } from "../../../support/catalogue";
import { renderApp } from "../../../support/renderApp";

function renderDownloads(app) {
  return renderApp({ services: app, route: { name: "Downloads" } });
}

test("the size estimate includes manuals once their switch is on", async () => {
  const app = await launchCatalogue();
  app.server.catalogue.attachMedia("Sharpy", "manual", "x".repeat(5_000_000));
  const { user } = await renderDownloads(app);
  await screen.findByText(/^About \d+ kB/);

  await user.press(screen.getByRole("switch", { name: /^Include manuals/ }));

  expect(await screen.findByText(/^About 5.1 MB/)).toBeOnTheScreen();
});

test("a brand's switch downloads it and updates the cached count", async () => {
  const { user } = await renderDownloads(await launchCatalogue());

  await user.press(await screen.findByRole("switch", { name: /^Martin/ }));

  expect(await screen.findByText("2 fixtures offline")).toBeOnTheScreen();
});

test("full storage is named as the cause, with a retry", async () => {
  const app = await launchCatalogue();
  app.device.values.capacityBytes = app.device.values.usedBytes;
  const { user } = await renderDownloads(app);
  await user.press(await screen.findByRole("button", { name: "Download everything" }));
  await screen.findByText(/storage is full/);
  app.device.values.capacityBytes = Infinity;

  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Everything is downloaded")).toBeOnTheScreen();
});

test("removing all downloads frees the storage after a confirmation", async () => {
  const { user } = await renderDownloads(await launchWithEverything());

  await user.press(await screen.findByRole("button", { name: "Remove all downloads" }));
  await user.press(await screen.findByRole("button", { name: "Remove downloads" }));

  expect(await screen.findByText("0 kB of storage used")).toBeOnTheScreen();
});
