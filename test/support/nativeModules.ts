// Stands in for the Kotlin and Swift halves of libraries, so that their JavaScript halves run unchanged.
// Import this file before the libraries. jest-expo supplies Expo's modules, with an in-memory file system.
import { Directory } from "expo-file-system";
import { NativeModules } from "react-native";

function defineNativeModule(name: string, value: object) {
  Object.defineProperty(NativeModules, name, { value });
}

export const storedValuesByKey = new Map<string, string>();

defineNativeModule("RNCAsyncStorage", {
  getAllKeys: (callback) => callback(null, [...storedValuesByKey.keys()]),
  // Android answers in the database's order, not in the order of `keys`.
  multiGet: (keys, callback) =>
    callback(
      null,
      [...keys].sort().map((key) => [key, storedValuesByKey.get(key) ?? null]),
    ),
  multiSet(entries, callback) {
    for (const [key, value] of entries) storedValuesByKey.set(key, value);
    callback();
  },
  multiRemove(keys, callback) {
    for (const key of keys) storedValuesByKey.delete(key);
    callback();
  },
});

defineNativeModule("RNCNetInfo", {
  getCurrentState: jest.fn(async () => ({ type: "none", isConnected: false })),
  configure() {},
  addListener() {},
  removeListeners() {},
});

defineNativeModule("ReactNativeBlobUtil", {
  getConstants: () => ({}),
  lstat: (path, callback) =>
    callback(
      null,
      new Directory(`file://${path}`)
        .list()
        .map(({ name, size }) => ({ filename: name, size: String(size) })),
    ),
  excludeFromBackupKey: jest.fn(async () => undefined),
  unlink: (_path, callback) => callback(),
  fetchBlob() {},
  fetchBlobForm() {},
  addListener() {},
  removeListeners() {},
});
