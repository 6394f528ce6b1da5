import { act, screen } from "@testing-library/react-native";
import { pressButton } from "../../support/pressButton";
import { renderApp } from "../../support/renderApp";

test("Android's back button closes the open dialog", async () => {
  const { device } = await renderApp({ tab: "DIP" });
  await pressButton(/^Switch layout/);
  await screen.findByText("Counts from zero");

  await act(async () => device.pressBackButton());

  expect(screen.queryByText("Counts from zero")).toBeNull();
});

test("opening a dialog hides the toast", async () => {
  const { device } = await renderApp({ tab: "DIP" });
  await act(async () => device.setConnected(false));
  await pressButton("Offline. Sync now");
  await screen.findByText(/^You're offline/);

  await pressButton(/^Switch layout/);

  await screen.findByText("Counts from zero");
  expect(screen.queryByText(/^You're offline/)).toBeNull();
});
