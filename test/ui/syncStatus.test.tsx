import { act, screen } from "@testing-library/react-native";
import { FakeDevice } from "../support/FakeDevice";
import { renderApp } from "../support/renderApp";

test("the header says Offline when the network is lost", async () => {
  const { device } = await renderApp();
  act(() => device.setConnected(false));
  expect(await screen.findByRole("button", { name: "Offline. Sync now" })).toBeOnTheScreen();
});

test("damaged user data is reported", async () => {
  const device = new FakeDevice();
  device.values.entries.set("preferences", "{broken");
  await renderApp({ device });
  expect(await screen.findByText("Some of your settings couldn't be read")).toBeOnTheScreen();
});

test("dismissing the report keeps the damaged data", async () => {
  const device = new FakeDevice();
  device.values.entries.set("preferences", "{broken");
  const { user } = await renderApp({ device });
  await user.press(await screen.findByRole("button", { name: "Dismiss" }));
  expect(screen.queryByText(/couldn't be read/)).not.toBeOnTheScreen();
  expect([...device.values.entries.values()]).toContain("{broken");
});
