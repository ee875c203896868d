import { strToU8 } from "fflate";
import { v4 as createUuid } from "uuid";
import type { FileSystem } from "../../src/platform/files";
import {
  getEntryPath,
  getImagePath,
  type QueueFile,
} from "../../src/system/queueEntries";

/** Writes a queue entry with one PNG for each of `imageContents`, as native code does. Returns its id. */
export async function addQueueEntry(
  files: FileSystem,
  fields: Partial<Omit<QueueFile, "images">>,
  imageContents: Uint8Array[] = [],
): Promise<string> {
  const entryId = createUuid();
  for (const [index, bytes] of imageContents.entries()) {
    await files.writeBytes(getImagePath(entryId, index), bytes);
  }
  const entry: QueueFile = {
    source: "share",
    title: "",
    images: imageContents.map((_bytes, index) => ({
      fileName: `Screenshot ${index + 1}.png`,
      mimeType: "image/png",
    })),
    ...fields,
  };
  await files.writeBytes(getEntryPath(entryId), strToU8(JSON.stringify(entry)));
  return entryId;
}
