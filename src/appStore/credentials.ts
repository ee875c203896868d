import type { Keychain } from "../platform/services";

const SECRET_NAME = "storeCredentials";

export interface StoreIdentity {
  issuerId: string;
  keyId: string;
  /** Empty when the user has not given one; only sales need it. */
  vendorNumber: string;
}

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
