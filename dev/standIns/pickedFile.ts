import mime from "mime/lite";
import { v4 as createUuid } from "uuid";
import {
  TEMPORARY_DIRECTORY,
  type FileSystem,
  type PickedFile,
} from "../../src/platform/files";

/** Stores `bytes` as a picker stores the file that the user chose. */
export async function createPickedFile(
  files: FileSystem,
  fileName: string,
  bytes: Uint8Array,
): Promise<PickedFile> {
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await files.writeBytes(path, bytes);
  return {
    path,
    fileName,
    mimeType: mime.getType(fileName) ?? "application/octet-stream",
    sizeBytes: bytes.length,
  };
}
