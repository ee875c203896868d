import type { TFunction } from "i18next";
import { z } from "zod";
import { FIELD_LIMITS } from "../../api/generated/fieldLimits";
import type { QueueEntry } from "../../system/queueEntries";
import { createTextSchema } from "../createTextSchema";

export type ShareFormValues = {
  mode: "newBug" | "existingItem";
  /** Null for the last used project. */
  projectId: string | null;
  itemId: string | null;
  title: string;
  imagePaths: string[];
};

/** An entry's `itemId` is not offered again: the entry is here because attaching to it failed. */
export function getShareFormValues(entry: QueueEntry): ShareFormValues {
  return {
    mode: entry.itemId ? "existingItem" : "newBug",
    projectId: entry.projectId ?? null,
    itemId: null,
    title: entry.title,
    imagePaths: entry.images.map(image => image.path),
  };
}

export function createShareFormSchema(
  t: TFunction,
): z.ZodType<ShareFormValues, ShareFormValues> {
  const sharedFields = {
    projectId: z.string().nullable(),
    imagePaths: z.array(z.string()),
  };
  return z.discriminatedUnion("mode", [
    z.object({
      ...sharedFields,
      mode: z.literal("newBug"),
      itemId: z.string().nullable(),
      title: createTextSchema(t, FIELD_LIMITS.ItemData.title)
        .trim()
        .min(1, t("system.share.titleRequired")),
    }),
    z.object({
      ...sharedFields,
      mode: z.literal("existingItem"),
      itemId: z.string(t("system.share.itemRequired")),
      title: z.string(),
    }),
  ]);
}
