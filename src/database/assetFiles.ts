// An asset is an immutable file that records refer to by id: an attachment, an icon, a screenshot.
import { v4 as createUuid } from "uuid";
import { FIELD_LIMITS } from "../api/generated/fieldLimits";
import type { AssetFile } from "../domain/records";
import type { FileSystem, PickedFile } from "../platform/files";

export const ASSET_DIRECTORY = "assets";
export const MAX_ASSET_BYTES = FIELD_LIMITS.AttachmentData.sizeBytes;

export class AssetTooLargeError extends Error {
  constructor(readonly fileName: string, readonly sizeBytes: number) {
    super(`sizeBytes is ${sizeBytes}; the limit is ${MAX_ASSET_BYTES}`);
  }
}

/** The extension is needed because iOS appends `.png` to an image path that has none. */
export function getAssetPath(assetId: string): string {
  return `${ASSET_DIRECTORY}/${assetId}.bin`;
}

/** Moves `file` into the app's storage. Call it before writing the record that refers to it. */
export async function storeAssetFile(
  files: FileSystem,
  file: PickedFile,
): Promise<AssetFile> {
  const { path, fileName, mimeType, sizeBytes } = file;
  if (sizeBytes > MAX_ASSET_BYTES) {
    throw new AssetTooLargeError(fileName, sizeBytes);
  }
  const assetId = createUuid();
  await files.move(path, getAssetPath(assetId));
  return { assetId, fileName, mimeType, sizeBytes };
}
