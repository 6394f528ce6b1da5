import "../../support/nativeModules";
import { AppState, BackHandler, DeviceEventEmitter, NativeModules } from "react-native";
import { createNativeEvents } from "../../../src/device/native/nativeEvents";

const WIFI = { type: "wifi", isConnected: true };

const flushPromises = () => new Promise(setImmediate);
const emitNetworkState = (state) => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);

function emitAppState(state) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

/** Subscribes on a device without a network, and returns the list that collects the reports. */
async function collectNetworkReports() {
  const reports = [];
  createNativeEvents().subscribeToNetwork((isConnected) => reports.push(isConnected));
  await flushPromises();
  return reports;
}

beforeEach(() => jest.clearAllMocks());

test("the current state is reported once after subscribing", async () => {
  expect(await collectNetworkReports()).toEqual([false]);
});

test("a change of signal strength is not reported", async () => {
  const reports = await collectNetworkReports();
  emitNetworkState({ ...WIFI, details: { strength: 40 } });
  emitNetworkState({ ...WIFI, details: { strength: 80 } });
  expect(reports).toEqual([false, true]);
});

test("getting past a captive portal is reported", async () => {
  const reports = await collectNetworkReports();
  emitNetworkState({ ...WIFI, isInternetReachable: false });
  emitNetworkState({ ...WIFI, isInternetReachable: true });
  expect(reports).toEqual([false, true, true]);
});

test("a connection made in the background is reported on return", async () => {
  const reports = await collectNetworkReports();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(WIFI);
  emitAppState("active");
  await flushPromises();
  expect(reports).toEqual([false, true]);
});

test("NetInfo polls no third party's host", async () => {
  global.fetch = jest.fn();
  await collectNetworkReports();
  emitNetworkState(WIFI);
  await flushPromises();
  expect(fetch).not.toHaveBeenCalled();
});

test("only the active state counts as the foreground", () => {
  const listener = jest.fn();
  createNativeEvents().subscribeToForeground(listener);
  ["inactive", "background", "active"].forEach(emitAppState);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a subscriber consumes Android's back button", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const listener = jest.fn();
  createNativeEvents().subscribeToBackButton(listener);
  const isConsumed = addEventListener.mock.lastCall[1]();
  expect([isConsumed, listener.mock.calls.length]).toEqual([true, 1]);
});
