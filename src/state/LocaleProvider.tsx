import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { createI18n } from "../i18n/createI18n";
import { createFormatters } from "../i18n/formatters";
import { resolveLocale } from "../i18n/languages";
import {
  FormattersContext,
  usePreferencesStore,
  useServices,
} from "./contexts";

const REFRESH_INTERVAL_MS = 60_000;

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, locale } = useServices();
  const preference = useStore(
    usePreferencesStore(),
    preferences => preferences.language,
  );
  const [device, setDevice] = useState(() => ({
    tags: locale.getLanguageTags(),
  }));

  // Each refresh makes new formatters, which re-renders every relative time
  // and picks up a changed time zone or system language.
  useEffect(() => {
    const refreshDevice = (): void =>
      setDevice({ tags: locale.getLanguageTags() });
    const timer = setInterval(refreshDevice, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", refreshDevice);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [locale]);

  const appLocale = useMemo(
    () => resolveLocale(preference, device.tags),
    [preference, device],
  );
  const i18n = useMemo(
    () => createI18n(appLocale.language),
    [appLocale.language],
  );
  const formatters = useMemo(
    () => createFormatters(appLocale.localeTag, i18n.t, clock),
    [appLocale, i18n, clock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
