import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import type { Unsubscribe } from "../platform/services";
import { startAutoSync } from "../sync/autoSync";
import { removeExpiredAssets } from "../sync/localFiles";
import { SyncEngine } from "../sync/SyncEngine";
import type { SyncStatus } from "../sync/syncStatus";
import { useDatabase, useServices } from "./contexts";
import { createRequiredContext } from "./createRequiredContext";

const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>("sync engine");
export { useSyncEngine };

export function useSyncStatus<Value>(
  select: (status: SyncStatus) => Value,
): Value {
  return useStore(useSyncEngine().status, select);
}

/** Ignores iOS's `inactive`, which a system dialog also causes. */
function subscribeToForeground(
  listener: (isForeground: boolean) => void,
): Unsubscribe {
  const subscription = AppState.addEventListener("change", state => {
    if (state !== "inactive") {
      listener(state === "active");
    }
  });
  return () => subscription.remove();
}

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const engine = useMemo(
    () => new SyncEngine(database, services),
    [database, services],
  );

  useEffect(
    () =>
      startAutoSync({
        engine,
        database,
        services,
        subscribeToForeground,
        getRandom: Math.random,
      }),
    [engine, database, services],
  );

  // On leaving the app, where it delays no screen. A failure only postpones the cleanup.
  useEffect(
    () =>
      subscribeToForeground(isForeground => {
        if (!isForeground) {
          removeExpiredAssets(database, services).catch(() => undefined);
        }
      }),
    [database, services],
  );

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
