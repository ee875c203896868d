import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AppState } from "react-native";
import { useDatabase, useServices } from "./contexts";
import { createRequiredContext } from "./createRequiredContext";
import { createStoreController, type StoreController } from "./storeController";

const [StoreContext, useStoreController] =
  createRequiredContext<StoreController>("store");

export { useStoreController };

/** Refreshes what is due at start, on foreground, on reconnect, and when a project changes. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const controller = useMemo(
    () => createStoreController(services, database),
    [services, database],
  );

  useEffect(() => {
    function refreshDueTargets(): void {
      controller.restoreConnection().then(controller.refreshDueTargets);
    }

    refreshDueTargets();
    const appStateSubscription = AppState.addEventListener(
      "change",
      appState => {
        if (appState === "active") {
          refreshDueTargets();
        }
      },
    );
    const unsubscribers = [
      () => appStateSubscription.remove(),
      services.connectivity.subscribe(
        isOnline => isOnline && controller.refreshDueTargets(),
      ),
      database.subscribe(
        ({ changedIds }) =>
          changedIds.has("project") && controller.refreshDueTargets(),
      ),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [controller, database, services]);

  return <StoreContext value={controller}>{children}</StoreContext>;
}
