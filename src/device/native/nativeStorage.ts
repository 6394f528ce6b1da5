import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { SecretStorage, ValueStorage } from "../adapters";

export const nativeValues: ValueStorage = {
  getKeys: () => AsyncStorage.getAllKeys(),
  // The native modules answer in any order, and multiGet restores the order of `keys`.
  getValues: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  async setValues(entries) {
    // multiSet throws on an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  removeValues: (keys) => AsyncStorage.multiRemove(keys),
};

/** Keeps the token out of backups and off other devices. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecrets: SecretStorage = {
  getSecret: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeSecret: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
