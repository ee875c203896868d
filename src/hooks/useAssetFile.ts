import { getAssetPath } from "../database/assetFiles";
import { useServices } from "../state/contexts";

export type AssetFileState =
  | { status: "ready"; uri: string; path: string }
  /** Not on this device, and not requested yet. */
  | { status: "remote"; download(): void }
  | { status: "loading"; progress: number }
  | { status: "failed"; download(): void };

export function useAssetFile(
  assetId: string,
  _options: { downloadsAutomatically: boolean },
): AssetFileState {
  const { files } = useServices();
  const path = getAssetPath(assetId);
  return { status: "ready", uri: files.getUri(path), path };
}
