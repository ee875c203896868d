import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi as ZustandStore } from "zustand/vanilla";
import type { StoreIdentity } from "../appStore/credentials";
import type { RefreshTarget } from "../appStore/refresh";
import type { RefreshStatus } from "../appStore/refreshStatus";
import type { ListedApp } from "../appStore/storeApps";
import type { KeyValueStorage } from "../platform/services";

export interface RefreshJob {
  target: RefreshTarget;
  fraction: number;
  isRunning: boolean;
}

/** The private key is never part of this state. */
export interface StoreState {
  /** `loading` until the keychain has answered. */
  status: "loading" | "connected" | "disconnected";
  identity: StoreIdentity | null;
  apps: ListedApp[];
  /** By target key. */
  refreshStatuses: Record<string, RefreshStatus>;
  /** By target key. A finished job stays until all have finished, so that progress only rises. */
  jobs: Record<string, RefreshJob>;
}

export type StoreStateContainer = ZustandStore<StoreState>;

export const DISCONNECTED_STATE: StoreState = {
  status: "disconnected",
  identity: null,
  apps: [],
  refreshStatuses: {},
  jobs: {},
};

export function createStoreState(
  storage: KeyValueStorage,
): StoreStateContainer {
  return createStore<StoreState>()(
    persist((): StoreState => ({ ...DISCONNECTED_STATE, status: "loading" }), {
      name: "appStore",
      partialize: ({ apps, refreshStatuses }) => ({ apps, refreshStatuses }),
      storage: createJSONStorage(() => ({
        getItem: key => storage.getString(key) ?? null,
        setItem: (key, value) => storage.set(key, value),
        removeItem: key => storage.remove(key),
      })),
    }),
  );
}
