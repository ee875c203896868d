// Native code hands shared images and dictated bugs to the app through files:
//   queue/<entry id>.json          written last, and atomically
//   images/<entry id>/<index>.bin  one for each element of `images`
// SystemQueue.swift and SystemQueue.kt write them.
import { strFromU8 } from "fflate";
import { validate as isUuid } from "uuid";
import { z } from "zod";
import type { FileSystem } from "../platform/files";
import { SHARED_DIRECTORY } from "../platform/system";

const QUEUE_DIRECTORY = `${SHARED_DIRECTORY}/queue`;
const ENTRY_EXTENSION = ".json";

export const queueImageSchema = z.object({
  fileName: z.string(),
  mimeType: z.string(),
});

export const queueFileSchema = z.object({
  source: z.enum(["share", "voice"]),
  projectId: z.string().optional(),
  /** The item to attach the images to. Without one, the entry is a new bug. */
  itemId: z.string().optional(),
  title: z.string(),
  images: z.array(queueImageSchema),
});

export type QueueFile = z.infer<typeof queueFileSchema>;

export interface QueueImage extends z.infer<typeof queueImageSchema> {
  path: string;
}

export interface QueueEntry extends QueueFile {
  id: string;
  images: QueueImage[];
}

export function getEntryPath(entryId: string): string {
  return `${QUEUE_DIRECTORY}/${entryId}${ENTRY_EXTENSION}`;
}

function getImageDirectory(entryId: string): string {
  return `${SHARED_DIRECTORY}/images/${entryId}`;
}

export function getImagePath(entryId: string, index: number): string {
  return `${getImageDirectory(entryId)}/${index}.bin`;
}

async function readQueueEntry(
  files: FileSystem,
  id: string,
): Promise<QueueEntry> {
  const json = strFromU8(await files.readBytes(getEntryPath(id)));
  const file = queueFileSchema.parse(JSON.parse(json));
  const images = file.images.map((image, index) => ({
    ...image,
    path: getImagePath(id, index),
  }));
  return { ...file, id, images };
}

/** Leaves an unreadable file where it is, so that it neither blocks the others nor is lost. */
export async function readQueueEntries(
  files: FileSystem,
): Promise<QueueEntry[]> {
  const entryIds = (await files.listFiles(QUEUE_DIRECTORY))
    .filter(name => name.endsWith(ENTRY_EXTENSION))
    .map(name => name.slice(0, -ENTRY_EXTENSION.length))
    .filter(isUuid);
  const results = await Promise.allSettled(
    entryIds.map(id => readQueueEntry(files, id)),
  );
  return results.flatMap(result =>
    result.status === "fulfilled" ? result.value : [],
  );
}

export async function removeQueueEntry(
  files: FileSystem,
  entryId: string,
): Promise<void> {
  await files.remove(getEntryPath(entryId));
  await files.remove(getImageDirectory(entryId));
}
