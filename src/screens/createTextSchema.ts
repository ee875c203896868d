import type { TFunction } from "i18next";
import { z } from "zod";

/** A form's text field. Too long a text gets an error, because `maxLength` would cut a paste short silently. */
export function createTextSchema(t: TFunction, limit: number): z.ZodString {
  return z.string().max(limit, t("common.errors.tooLong", { limit }));
}
