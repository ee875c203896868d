import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useSyncEngine, useSyncStatus } from "../state/SyncProvider";
import { useTheme } from "../theme/useTheme";
import { useAction } from "./useAction";

/** Pull to refresh that runs a sync cycle; undefined while signed out. */
export function useSyncRefreshControl():
  | ReactElement<RefreshControlProps>
  | undefined {
  const engine = useSyncEngine();
  const { colors } = useTheme();
  const isSignedIn = useSyncStatus(status => status.isSignedIn);
  const sync = useAction(() => engine.sync());
  return isSignedIn ? (
    <RefreshControl
      refreshing={sync.isRunning}
      onRefresh={sync.run}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  ) : undefined;
}
