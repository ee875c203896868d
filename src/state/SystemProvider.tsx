import {
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { toCalendarDate } from "../domain/calendarDates";
import { publishChanges } from "../system/publishChanges";
import { useDatabase, useFormatters, useServices } from "./contexts";
import { useStoreController } from "./StoreProvider";

/** Publishes the snapshot and the system search index while the app runs. */
export function SystemProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const storeState = useStoreController().state;
  const { i18n } = useTranslation();
  const formatters = useFormatters();
  const getSnapshotContext = useEffectEvent(() => ({
    t: i18n.t,
    formatters,
    today: toCalendarDate(services.clock.now()),
    refreshStatuses: Object.values(storeState.getState().refreshStatuses),
  }));

  useEffect(() => {
    const publisher = publishChanges(database, services, i18n, () =>
      getSnapshotContext(),
    );
    const appStateSubscription = AppState.addEventListener("change", state =>
      state === "active" ? publisher.refreshSnapshot() : publisher.flush(),
    );
    // A refresh that finds nothing new commits nothing, but changes the figures' age.
    const unsubscribeFromStore = storeState.subscribe(
      (state, previousState) => {
        if (state.refreshStatuses !== previousState.refreshStatuses) {
          publisher.refreshSnapshot();
        }
      },
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFromStore();
      publisher.stop();
    };
  }, [database, services, storeState, i18n]);

  return children;
}
