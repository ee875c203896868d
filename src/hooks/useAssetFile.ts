import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { getAssetPath } from "../database/assetFiles";
import { useServices } from "../state/contexts";
import { useSyncEngine } from "../state/SyncProvider";

export type AssetFileState =
  | { status: "ready"; uri: string; path: string }
  /** Not on this device, and not requested yet. */
  | { status: "remote"; download(): void }
  | { status: "loading"; progress: number }
  | { status: "failed"; download(): void };

/** The asset's file, downloaded if this device lacks it. A failed download is retried after the next sync. */
export function useAssetFile(
  assetId: string,
  { downloadsAutomatically }: { downloadsAutomatically: boolean },
): AssetFileState {
  const { files } = useServices();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  // With the id, because a recycled list row keeps its state for another asset.
  const [progress, setProgress] = useState({ assetId, fraction: 0 });
  const path = getAssetPath(assetId);
  const isStoredKey = ["isAssetStored", assetId];

  const { data: isStored, isPending } = useQuery({
    queryKey: isStoredKey,
    queryFn: async () => (await files.getSize(path)) !== undefined,
  });
  const { isFetching, isError, refetch } = useQuery({
    queryKey: ["assetDownload", assetId],
    enabled: downloadsAutomatically && !isPending && !isStored,
    async queryFn() {
      setProgress({ assetId, fraction: 0 });
      await engine.downloadAsset(assetId, fraction =>
        setProgress({ assetId, fraction }),
      );
      queryClient.setQueryData(isStoredKey, true);
      return null;
    },
  });

  useEffect(() => {
    if (isError) {
      return engine.status.subscribe((status, previous) => {
        if (status.lastSyncAt !== previous.lastSyncAt) {
          refetch();
        }
      });
    }
  }, [engine, isError, refetch]);

  if (isStored) {
    return { status: "ready", uri: files.getUri(path), path };
  }
  if (isPending || isFetching) {
    return {
      status: "loading",
      progress: progress.assetId === assetId ? progress.fraction : 0,
    };
  }
  return { status: isError ? "failed" : "remote", download: () => refetch() };
}
