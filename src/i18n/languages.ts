/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  "en": "English",
  "de": "Deutsch",
  "es": "Español",
  "fr": "Français",
  "it": "Italiano",
  "nl": "Nederlands",
  "pt-BR": "Português (Brasil)",
  "ja": "日本語",
  "ko": "한국어",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

function matchLanguage(languageTag: string): Language | undefined {
  if (TRADITIONAL_CHINESE_PATTERN.test(languageTag)) {
    return "zh-Hant";
  }
  const [primaryTag] = languageTag.split("-");
  return LANGUAGES.find(language => language.split("-")[0] === primaryTag);
}

export interface AppLocale {
  language: Language;
  /** For `Intl`: the device's own tag where it has this language, because that names a region. */
  localeTag: string;
}

/** `deviceTags` are BCP 47 tags, most preferred first. */
export function resolveLocale(
  preference: Language | "system",
  deviceTags: string[],
): AppLocale {
  const language =
    preference === "system"
      ? deviceTags.map(matchLanguage).find(Boolean) ?? "en"
      : preference;
  return {
    language,
    localeTag:
      deviceTags.find(tag => matchLanguage(tag) === language) ?? language,
  };
}
