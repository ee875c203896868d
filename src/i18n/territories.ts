import { alpha3ToAlpha2 } from "i18n-iso-countries";
import { countries as englishNames } from "i18n-iso-countries/langs/en.json";

interface TerritoryNames {
  /** Metro inlines a named import where it is used, so only the active language is evaluated. */
  load(): Record<string, string | string[]>;
  /** By alpha-2 code, where the library's first name is the formal one. */
  shortNames: Record<string, string>;
}

const ENGLISH: TerritoryNames = {
  load: () => englishNames,
  shortNames: {
    BN: "Brunei",
    CD: "DR Congo",
    CI: "Côte d’Ivoire",
    CN: "China",
    CZ: "Czechia",
    FM: "Micronesia",
    GM: "Gambia",
    IR: "Iran",
    LA: "Laos",
    MD: "Moldova",
    MK: "North Macedonia",
    PS: "Palestine",
    RU: "Russia",
    SY: "Syria",
    TW: "Taiwan",
    TZ: "Tanzania",
    US: "United States",
    VA: "Vatican City",
    VG: "British Virgin Islands",
    VI: "U.S. Virgin Islands",
  },
};

/** By i18next language. */
const NAMES_BY_LANGUAGE: Record<string, TerritoryNames> = { en: ENGLISH };

/** The store's code for Kosovo, `XKS`, is not in ISO 3166. An unknown code stays as it is. */
export function toAlpha2(alpha3: string): string {
  return alpha3 === "XKS" ? "XK" : alpha3ToAlpha2(alpha3) ?? alpha3;
}

/** The everyday name of a store territory, or its code when it has none. */
export function getTerritoryName(alpha3: string, language: string): string {
  const { load, shortNames } = NAMES_BY_LANGUAGE[language] ?? ENGLISH;
  const alpha2 = toAlpha2(alpha3);
  const [name = alpha3] = [shortNames[alpha2] ?? load()[alpha2]].flat();
  return name;
}
