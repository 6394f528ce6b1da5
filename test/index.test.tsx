import { storedValuesByKey } from "./support/nativeModules";
import { configure, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { AppRegistry, NativeModules } from "react-native";
import { findButton } from "./support/pressButton";
import { createErrorResponse } from "./support/responses";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
configure({ asyncUtilTimeout: 30_000 });

/** Runs the phone's entry file with its real adapters, and returns the component that it registers. */
function loadEntry() {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com";
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });
  global.fetch = jest.fn(async () => createErrorResponse(503, "database_unavailable"));
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../index");
  const [, provideComponent] = registerComponent.mock.lastCall;
  return provideComponent();
}

const Root = loadEntry();

// The tests share one process of the app, as Android's activities do, and run in this order.
test("a fresh install replaces the splash screen with Sign-in", async () => {
  render(<Root />);
  await findButton("Continue without account");
  expect(hideSplashScreen).toHaveBeenCalled();
});

test("continuing without an account opens Home and is stored in AsyncStorage", async () => {
  render(<Root />);
  await userEvent.press(await findButton("Continue without account"));
  await screen.findByText("Download the catalogue to start");
  expect([...storedValuesByKey.values()].join()).toContain('"hasAnsweredSignIn":true');
});

test("a download is requested from the configured address", async () => {
  render(<Root />);
  await userEvent.press(await findButton(/Download everything/));
  await waitFor(() =>
    expect(jest.mocked(fetch).mock.calls.map(([request]) => request.url)).toContain(
      "https://api.example.com/catalogue/index",
    ),
  );
});

test("a recreated activity reuses the running services", async () => {
  const readValues = jest.spyOn(NativeModules.RNCAsyncStorage, "multiGet");
  render(<Root />);
  await findButton("Settings");
  expect(readValues.mock.calls.flatMap(([keys]) => keys).join()).not.toContain("session");
});
