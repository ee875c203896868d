import { alpha3ToAlpha2 } from "i18n-iso-countries";
import { TERRITORY_NAME_LOADERS } from "./generated/territoryNames";

const namesByLanguage: Record<string, Record<string, string> | undefined> = {};

/** The store's code for Kosovo, `XKS`, is not in ISO 3166. An unknown code stays as it is. */
export function toAlpha2(alpha3: string): string {
  return alpha3 === "XKS" ? "XK" : alpha3ToAlpha2(alpha3) ?? alpha3;
}

/** The everyday name of a store territory, or its code when it has none. */
export function getTerritoryName(alpha3: string, language: string): string {
  namesByLanguage[language] ??= TERRITORY_NAME_LOADERS[language]?.();
  return namesByLanguage[language]?.[toAlpha2(alpha3)] ?? alpha3;
}
