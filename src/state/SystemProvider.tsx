import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { publishChanges } from "../system/publishChanges";
import { useDatabase, useFormatters, useServices } from "./contexts";

/** Feeds widgets, voice commands and system search while the app runs. */
export function SystemProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const { i18n } = useTranslation();
  const formatters = useFormatters();
  const getFormatters = useEffectEvent(() => formatters);

  useEffect(() => {
    const publisher = publishChanges(database, services, i18n, () => getFormatters());
    const subscription = AppState.addEventListener("change", state =>
      state === "active" ? publisher.refreshSnapshot() : publisher.flush(),
    );
    return () => {
      subscription.remove();
      publisher.stop();
    };
  }, [database, services, i18n, i18n.language]);

  return children;
}
