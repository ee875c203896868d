import type { LinkingOptions } from "@react-navigation/native";
import type { Routes } from "../screens/routes";

/** Off, because it maps a URL to screens synchronously. `useDeepLinks` reads a record's project first. */
export function useLinking(): LinkingOptions<Routes> {
  return { enabled: false, prefixes: [] };
}
