import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";
import type { SecretStorage, ValueStorage } from "../../src/device/adapters";

const store = createStore("rigbook-values", "values");

/** IndexedDB, because the catalogue exceeds localStorage's quota. */
export const browserValues: ValueStorage = {
  getKeys: () => keys<string>(store),
  getValues: async (valueKeys) =>
    (await getMany<string>([...valueKeys], store)).map((value) => value ?? null),
  setValues: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store,
    ),
  removeValues: (valueKeys) => delMany([...valueKeys], store),
};

export const browserSecrets: SecretStorage = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  removeSecret: async (key) => localStorage.removeItem(key),
};
