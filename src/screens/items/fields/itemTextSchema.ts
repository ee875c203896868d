import type { TFunction } from "i18next";
import { z } from "zod";
import { FIELD_LIMITS } from "../../../api/generated/fieldLimits";
import { createTextSchema } from "../../createTextSchema";

export type ItemText = { title: string; body: string };

export function createItemTextSchema(
  t: TFunction,
): z.ZodObject<Record<keyof ItemText, z.ZodString>> {
  return z.object({
    title: createTextSchema(t, FIELD_LIMITS.ItemData.title)
      .trim()
      .min(1, t("items.text.titleRequired")),
    body: createTextSchema(t, FIELD_LIMITS.ItemData.body),
  });
}
