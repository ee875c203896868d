import { p256 } from "@noble/curves/nist.js";
import { strToU8 } from "fflate";
import type { Base64Codec } from "../../platform/services";
import type { StoreCredentials } from "../credentials";
import { parsePrivateKey } from "../privateKey";

// The store refuses a token that is issued in its future or lives over 20
// minutes. These two values tolerate a clock that is 5 minutes wrong either way.
const BACKDATING_SECONDS = 300;
const LIFETIME_SECONDS = 600;

/** An ES256 JSON Web Token for App Store Connect. `now` is in milliseconds. */
export function signToken(
  credentials: StoreCredentials,
  now: number,
  base64: Base64Codec,
): string {
  const encodeBytes = (bytes: Uint8Array): string =>
    base64
      .encode(bytes)
      .replaceAll("+", "-")
      .replaceAll("/", "_")
      .replaceAll("=", "");
  const encodeJson = (value: object): string =>
    encodeBytes(strToU8(JSON.stringify(value)));

  const nowSeconds = Math.floor(now / 1000);
  const header = encodeJson({
    alg: "ES256",
    kid: credentials.keyId,
    typ: "JWT",
  });
  const payload = encodeJson({
    iss: credentials.issuerId,
    iat: nowSeconds - BACKDATING_SECONDS,
    exp: nowSeconds + LIFETIME_SECONDS,
    aud: "appstoreconnect-v1",
  });
  const signature = p256.sign(
    strToU8(`${header}.${payload}`),
    parsePrivateKey(credentials.privateKeyPem, base64),
  );
  return `${header}.${payload}.${encodeBytes(signature)}`;
}
