import type { TFunction } from "i18next";
import { z } from "zod";
import type { StoreCredentials } from "../../appStore/credentials";

/** Whitespace, zero-width characters and direction marks, which a copy from a web page can include. */
const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

const pastedId = z
  .string()
  .overwrite(text => text.replace(INVISIBLE_CHARACTERS, ""));

/**
 * Empty is valid: only sales need a vendor number. Leading zeros are dropped,
 * because two spellings of one number would import each report twice.
 */
export function createVendorNumberSchema(t: TFunction): z.ZodString {
  return pastedId
    .overwrite(text => text.replace(/^0+/, ""))
    .regex(/^\d{0,12}$/, t("storeConnection.form.vendorNumberInvalid"));
}

export function createCredentialsSchema(
  t: TFunction,
): z.ZodType<StoreCredentials, StoreCredentials> {
  return z.object({
    privateKeyPem: z.string().min(1, t("storeConnection.form.keyRequired")),
    issuerId: pastedId
      .toLowerCase()
      .pipe(z.guid(t("storeConnection.form.issuerIdInvalid"))),
    keyId: pastedId
      .toUpperCase()
      .regex(/^[A-Z0-9]{8,20}$/, t("storeConnection.form.keyIdInvalid")),
    vendorNumber: createVendorNumberSchema(t),
  });
}
