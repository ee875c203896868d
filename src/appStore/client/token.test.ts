import { generateKeyPairSync, verify } from "node:crypto";
import { TEST_CREDENTIALS } from "../../../dev/fakeStore";
import { base64 } from "../../../dev/standIns/base64";
import { signToken } from "./token";

const NOW_SECONDS = 1_800_000_000;

function decodePart(part: string) {
  return JSON.parse(Buffer.from(part, "base64url").toString());
}

test("signs a token that Node's crypto verifies", () => {
  const { privateKey, publicKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const privateKeyPem = privateKey
    .export({ type: "pkcs8", format: "pem" })
    .toString();

  const [header, payload, signature] = signToken(
    { ...TEST_CREDENTIALS, privateKeyPem },
    0,
    base64,
  ).split(".");

  const isValid = verify(
    "sha256",
    Buffer.from(`${header}.${payload}`),
    { key: publicKey, dsaEncoding: "ieee-p1363" },
    Buffer.from(signature, "base64url"),
  );
  expect(isValid).toBe(true);
});

test("names the key and issuer, and is valid from 5 minutes ago for 15 minutes", () => {
  const [header, payload] = signToken(
    TEST_CREDENTIALS,
    NOW_SECONDS * 1000,
    base64,
  ).split(".");

  expect(decodePart(header)).toEqual({
    alg: "ES256",
    kid: TEST_CREDENTIALS.keyId,
    typ: "JWT",
  });
  expect(decodePart(payload)).toEqual({
    iss: TEST_CREDENTIALS.issuerId,
    iat: NOW_SECONDS - 300,
    exp: NOW_SECONDS + 600,
    aud: "appstoreconnect-v1",
  });
});
