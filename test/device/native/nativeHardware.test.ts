import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { nativeHaptics, nativeWakeLock } from "../../../src/device/native/nativeHardware";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test("the error effect plays the platform's error notification", () => {
  nativeHaptics.play("error");
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
});

test("releasing one of two wake locks keeps the screen on", () => {
  const activeTags = new Set();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
  const releaseFirstLock = nativeWakeLock.acquire();
  nativeWakeLock.acquire();
  releaseFirstLock();
  expect(activeTags.size).toBe(1);
});
