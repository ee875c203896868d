import { p256 } from "@noble/curves/nist.js";
import { strFromU8, strToU8 } from "fflate";
import { base64 } from "../standIns/base64";
import { getTestPublicKey, TEST_CREDENTIALS } from "./testKey";

const MAX_LIFETIME_SECONDS = 20 * 60;

// A verification takes milliseconds, and the client reuses its token.
const verifiedTokens = new Set<string>();

function decodeBase64Url(text: string): Uint8Array {
  const padded = text.padEnd(Math.ceil(text.length / 4) * 4, "=");
  return base64.decode(padded.replaceAll("-", "+").replaceAll("_", "/"));
}

function hasValidSignature(token: string): boolean {
  const separatorIndex = token.lastIndexOf(".");
  const isValid =
    verifiedTokens.has(token) ||
    p256.verify(
      decodeBase64Url(token.slice(separatorIndex + 1)),
      strToU8(token.slice(0, separatorIndex)),
      getTestPublicKey(),
      { lowS: false },
    );
  if (isValid) {
    verifiedTokens.add(token);
  }
  return isValid;
}

export function isAuthorized(
  authorization: string | undefined,
  now: number,
): boolean {
  const token = /^Bearer ([\w-]+\.[\w-]+\.[\w-]{86})$/.exec(
    authorization ?? "",
  )?.[1];
  if (!token || !hasValidSignature(token)) {
    return false;
  }
  const [header, claims] = token
    .split(".", 2)
    .map(part => JSON.parse(strFromU8(decodeBase64Url(part))));
  const nowSeconds = now / 1000;
  return (
    header.alg === "ES256" &&
    header.typ === "JWT" &&
    header.kid === TEST_CREDENTIALS.keyId &&
    claims.iss === TEST_CREDENTIALS.issuerId &&
    claims.aud === "appstoreconnect-v1" &&
    claims.iat <= nowSeconds &&
    claims.exp > nowSeconds &&
    claims.exp - claims.iat <= MAX_LIFETIME_SECONDS
  );
}
