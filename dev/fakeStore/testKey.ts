// The only key that the fake store accepts. It opens no real account.
import { p256 } from "@noble/curves/nist.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import type { StoreCredentials } from "../../src/appStore/credentials";
import { base64 } from "../standIns/base64";

const PKCS8_P256_PREFIX = hexToBytes(
  "3041020100301306072a8648ce3d020106082a8648ce3d030107042730250201010420",
);
const SECRET_KEY = sha256(utf8ToBytes("Fixfinch fake store"));
const PEM_LABEL = "PRIVATE KEY";

function encodePem(): string {
  const lines =
    base64
      .encode(concatBytes(PKCS8_P256_PREFIX, SECRET_KEY))
      .match(/.{1,64}/g) ?? [];
  return [
    `-----BEGIN ${PEM_LABEL}-----`,
    ...lines,
    `-----END ${PEM_LABEL}-----`,
    "",
  ].join("\n");
}

export const TEST_CREDENTIALS: StoreCredentials = {
  issuerId: "57246542-96fe-4a63-a053-0824d011072a",
  keyId: "TESTKEY123",
  vendorNumber: "85012345",
  privateKeyPem: encodePem(),
};

export const TEST_KEY_FILE_NAME = `AuthKey_${TEST_CREDENTIALS.keyId}.p8`;

export function getTestPublicKey(): Uint8Array {
  return p256.getPublicKey(SECRET_KEY);
}
