import { v4 as createUuid } from "uuid";
import { storeAssetFile } from "../database/assetFiles";
import type { AssetFile } from "../domain/records";
import { TEMPORARY_DIRECTORY, type FileSystem } from "../platform/files";

export async function saveAsset(
  files: FileSystem,
  bytes: Uint8Array,
  description: Pick<AssetFile, "fileName" | "mimeType">,
): Promise<AssetFile> {
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await files.writeBytes(path, bytes);
  return storeAssetFile(files, {
    ...description,
    path,
    sizeBytes: bytes.length,
  });
}
