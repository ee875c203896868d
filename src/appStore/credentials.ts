import { z } from "zod";
import type { Keychain } from "../platform/services";

const SECRET_NAME = "storeCredentials";

/** What identifies a team key. Each error message is the name of its field. */
export const storeIdentitySchema = z.object({
  issuerId: z.string().trim().toLowerCase().pipe(z.guid("issuerId")),
  keyId: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{8,20}$/, "keyId"),
  /** Empty when the user has not given one; only sales need it. */
  vendorNumber: z
    .string()
    .trim()
    .regex(/^\d{0,12}$/, "vendorNumber"),
});

export type StoreIdentity = z.infer<typeof storeIdentitySchema>;

export interface StoreCredentials extends StoreIdentity {
  privateKeyPem: string;
}

export async function loadCredentials(
  keychain: Keychain,
): Promise<StoreCredentials | null> {
  const secret = await keychain.getSecret(SECRET_NAME);
  return secret ? JSON.parse(secret) : null;
}

export function saveCredentials(
  keychain: Keychain,
  credentials: StoreCredentials,
): Promise<void> {
  return keychain.setSecret(SECRET_NAME, JSON.stringify(credentials));
}

export function removeCredentials(keychain: Keychain): Promise<void> {
  return keychain.removeSecret(SECRET_NAME);
}
