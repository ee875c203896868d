import type { Keychain, KeyValueStorage } from "../../src/platform/services";

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** Keeps the secrets unencrypted in `storage`. */
export function createStorageKeychain(storage: KeyValueStorage): Keychain {
  return {
    getSecret: async name => storage.getString(name),
    setSecret: async (name, value) => storage.set(name, value),
    removeSecret: async name => storage.remove(name),
  };
}
