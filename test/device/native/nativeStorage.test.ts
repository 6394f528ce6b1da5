import { storedValuesByKey } from "../../support/nativeModules";
import * as SecureStore from "expo-secure-store";
import { TOKEN_SECRET_KEY } from "../../../src/app/account/sessionStorage";
import { nativeSecrets, nativeValues } from "../../../src/device/native/nativeStorage";

jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setValueWithKeyAsync: jest.fn(),
}));

beforeEach(() => storedValuesByKey.clear());

test("values are read in the order of the keys", async () => {
  await nativeValues.setValues([
    ["a", "1"],
    ["b", "2"],
  ]);
  expect(await nativeValues.getValues(["b", "a"])).toEqual(["2", "1"]);
});

test("an absent key reads as null", async () => {
  expect(await nativeValues.getValues(["absent"])).toEqual([null]);
});

test("a removed key is no longer listed", async () => {
  storedValuesByKey.set("a", "1").set("b", "2");
  await nativeValues.removeValues(["a"]);
  expect(await nativeValues.getKeys()).toEqual(["b"]);
});

test.each(["getValues", "setValues", "removeValues"])("%s accepts an empty array", async (methodName) => {
  await expect(nativeValues[methodName]([])).resolves.not.toThrow();
});

test("the token is stored for this device only", async () => {
  await nativeSecrets.setSecret(TOKEN_SECRET_KEY, "token");
  expect(
    jest.requireMock("expo-secure-store/build/ExpoSecureStore").setValueWithKeyAsync,
  ).toHaveBeenCalledWith("token", TOKEN_SECRET_KEY, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
