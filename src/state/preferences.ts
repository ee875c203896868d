import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "../i18n/languages";
import type { KeyValueStorage } from "../platform/services";
import type { ColorScheme } from "../theme/tokens";

export interface Preferences {
  appearance: ColorScheme | "system";
  language: Language | "system";
}

export function createPreferencesStore(
  storage: KeyValueStorage,
): StoreApi<Preferences> {
  return createStore<Preferences>()(
    persist((): Preferences => ({ appearance: "system", language: "system" }), {
      name: "preferences",
      storage: createJSONStorage(() => ({
        getItem: key => storage.getString(key) ?? null,
        setItem: (key, value) => storage.set(key, value),
        removeItem: key => storage.remove(key),
      })),
    }),
  );
}
