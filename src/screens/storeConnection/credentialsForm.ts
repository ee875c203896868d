import type { TFunction } from "i18next";
import { z } from "zod";
import type { StoreCredentials } from "../../appStore/credentials";

/** Empty is valid: only sales need a vendor number. */
export function createVendorNumberSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .regex(/^\d{0,12}$/, t("storeConnection.form.vendorNumberInvalid"));
}

export function createCredentialsSchema(
  t: TFunction,
): z.ZodType<StoreCredentials, StoreCredentials> {
  return z.object({
    privateKeyPem: z.string().min(1, t("storeConnection.form.keyRequired")),
    issuerId: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.guid(t("storeConnection.form.issuerIdInvalid"))),
    keyId: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z0-9]{8,20}$/, t("storeConnection.form.keyIdInvalid")),
    vendorNumber: createVendorNumberSchema(t),
  });
}
