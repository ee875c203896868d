import type { LinkingOptions } from "@react-navigation/native";
import type { Routes } from "../screens/routes";

export function useLinking(): LinkingOptions<Routes> {
  return { enabled: false, prefixes: [] };
}
