import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";
import { createI18n } from "../i18n/createI18n";
import { createFormatters } from "../i18n/formatters";
import { FormattersContext, useServices } from "./contexts";

const RELATIVE_TIME_REFRESH_MS = 60_000;

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, locale } = useServices();
  const [i18n] = useState(createI18n);
  const localeTag =
    locale.getLanguageTags().find(tag => tag.startsWith(i18n.language)) ??
    i18n.language;
  const [formatters, setFormatters] = useState(() =>
    createFormatters(localeTag, i18n.t, clock),
  );

  // A new object re-renders every relative time, and picks up a new time zone.
  useEffect(() => {
    const refreshFormatters = (): void =>
      setFormatters(createFormatters(localeTag, i18n.t, clock));
    const timer = setInterval(refreshFormatters, RELATIVE_TIME_REFRESH_MS);
    const subscription = AppState.addEventListener("change", refreshFormatters);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, i18n, localeTag]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
