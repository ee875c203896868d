import type { ReactElement } from "react";
import type { RefreshControlProps } from "react-native";

/** Pull to refresh that runs a sync cycle; undefined without an account. */
export function useSyncRefreshControl():
  | ReactElement<RefreshControlProps>
  | undefined {
  return undefined;
}
