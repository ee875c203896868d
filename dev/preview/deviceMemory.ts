import { createStore, get, set } from "idb-keyval";
import type { KeyValueStorage } from "../../src/platform/services";
import type { FileChunks } from "../standIns/memoryFiles";
import { createMemoryStorage } from "../standIns/memoryStorage";

/** Where one preview device keeps its state. */
export interface DeviceMemory {
  storage: KeyValueStorage;
  secrets: KeyValueStorage;
  files: FileChunks;
  databaseBytes?: Uint8Array;
  /** Saves the database together with the files that its records refer to. */
  save?(databaseBytes: Uint8Array): Promise<void>;
}

/** Lasts until the page reloads. */
export function createVolatileMemory(): DeviceMemory {
  return {
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    files: new Map(),
  };
}

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** Survives a reload, as a phone's data survives a restart. */
export async function loadPersistentMemory(
  deviceName: string,
): Promise<DeviceMemory> {
  const store = createStore(`fixfinch-${deviceName}`, "device");
  const saved = await get<{ files: FileChunks; databaseBytes: Uint8Array }>(
    "state",
    store,
  );
  const files = saved?.files ?? new Map();
  return {
    storage: createLocalStorage(`${deviceName}:storage:`),
    secrets: createLocalStorage(`${deviceName}:keychain:`),
    files,
    databaseBytes: saved?.databaseBytes,
    save: databaseBytes => set("state", { files, databaseBytes }, store),
  };
}
