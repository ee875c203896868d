// The store omits attributes, sends nulls and adds enum values without notice.
// These schemas turn whatever it sends into a value that a record accepts.
import { z } from "zod";
import { FIELD_LIMITS } from "../../api/generated/fieldLimits";
import { StoreError } from "../storeError";

const { title: SHORT_TEXT_LENGTH, body: LONG_TEXT_LENGTH } =
  FIELD_LIMITS.ReviewData;

export function truncateShortText(text: string): string {
  return text.slice(0, SHORT_TEXT_LENGTH);
}

export const requiredText = z.string().min(1).transform(truncateShortText);
export const shortText = requiredText.catch("");
export const optionalText = requiredText.nullable().catch(null);
export const longText = z
  .string()
  .transform(text => text.slice(0, LONG_TEXT_LENGTH))
  .catch("");

/** Converts a time with any UTC offset to the records' format, which sorts as text. */
export const timestamp = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toISOString());
export const optionalTimestamp = timestamp.nullable().catch(null);

/** An array without the entries that `entrySchema` refuses; empty when the value is missing. */
export function createLenientArray<Entry>(
  entrySchema: z.ZodType<Entry>,
): z.ZodType<Entry[]> {
  return z
    .array(entrySchema.nullable().catch(null))
    .transform(entries => entries.filter(entry => entry !== null))
    .catch([]);
}

export function parseResponse<Value>(
  schema: z.ZodType<Value>,
  body: unknown,
): Value {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new StoreError("invalidResponse", z.prettifyError(result.error));
  }
  return result.data;
}
