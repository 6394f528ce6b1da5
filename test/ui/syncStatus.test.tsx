import { act, screen } from "@testing-library/react-native";
import { FakeDevice } from "../support/FakeDevice";
import { renderApp } from "../support/renderApp";
import { createErrorResponse } from "../support/responses";
import { storeSession } from "../support/signedInDevice";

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

test("the header counts a write that the server refused", async () => {
  const device = new FakeDevice();
  device.handleRequest = async () => createErrorResponse(400, "validation_failed");
  await storeSession(device);
  const { services } = await renderApp({ device });
  await act(() => services.supportTickets.enqueue({ subject: "Manual", message: "Please add it." }));
  expect(await screen.findByRole("button", { name: "1 failed. Sync now" })).toBeOnTheScreen();
});
