import type { AssetFile } from "../../domain/records";
import { useAction, type Action } from "../../hooks/useAction";
import { TEMPORARY_DIRECTORY } from "../../platform/files";
import { useServices } from "../../state/contexts";

/** At 4 bytes a character, this stays under the file systems' limit of 255 bytes. */
const MAX_NAME_LENGTH = 60;

/** One path segment that keeps the end of `fileName`, where its extension is. */
export function getSharedFileName(fileName: string): string {
  const characters = [...fileName.replace(/[\p{C}/\\:*?"<>|#%]/gu, "_")];
  const name = characters.slice(-MAX_NAME_LENGTH).join("");
  return name.replace(/^[.\s]+/, "") || "file";
}

/** Opens the share sheet with a copy of the file at `path`, under the asset's own name. */
export function useShareAsset(asset: AssetFile): Action<[path: string]> {
  const { files, shareSheet } = useServices();
  return useAction(async (path: string) => {
    const directory = `${TEMPORARY_DIRECTORY}/${asset.assetId}`;
    const sharedPath = `${directory}/${getSharedFileName(asset.fileName)}`;
    await files.remove(directory);
    await files.copy(path, sharedPath);
    await shareSheet.shareFile({ path: sharedPath, mimeType: asset.mimeType });
  });
}
