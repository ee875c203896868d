// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong plurals.
import "intl-pluralrules";
import { createInstance, type i18n as I18n, type ResourceKey } from "i18next";
import type { Language } from "./languages";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { it } from "./locales/it";
import { ja } from "./locales/ja";
import { ko } from "./locales/ko";
import { nl } from "./locales/nl";
import { ptBr } from "./locales/pt-BR";
import { zhHans } from "./locales/zh-Hans";
import { zhHant } from "./locales/zh-Hant";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Metro inlines a named import where it is used, so only the active language is evaluated. */
export const MESSAGE_LOADERS: Record<Language, () => ResourceKey> = {
  "en": () => en,
  "de": () => de,
  "es": () => es,
  "fr": () => fr,
  "it": () => it,
  "nl": () => nl,
  "pt-BR": () => ptBr,
  "ja": () => ja,
  "ko": () => ko,
  "zh-Hans": () => zhHans,
  "zh-Hant": () => zhHant,
};

export function createI18n(language: Language = "en"): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: MESSAGE_LOADERS[language]() } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
