import { strToU8 } from "fflate";
import { generateKeyPairSync } from "node:crypto";
import { TEST_CREDENTIALS, TEST_KEY_FILE_NAME } from "../../dev/fakeStore";
import { base64 } from "../../dev/standIns/base64";
import { createMemoryFiles } from "../../dev/standIns/memoryFiles";
import { createPickedFile } from "../../dev/standIns/pickedFile";
import { InvalidKeyError, parsePrivateKey, readKeyFile } from "./privateKey";

const PKCS8 = { type: "pkcs8", format: "pem" } as const;
const { privateKey, publicKey } = generateKeyPairSync("ec", {
  namedCurve: "P-256",
});
const pem = privateKey.export(PKCS8).toString();

test("reads the scalar despite a BOM, CRLF and surrounding spaces", () => {
  const scalar = parsePrivateKey(
    `\ufeff  ${pem.replaceAll("\n", " \r\n")}  `,
    base64,
  );

  expect(Buffer.from(scalar).toString("base64url")).toBe(
    privateKey.export({ format: "jwk" }).d,
  );
});

test.each([
  ["plain text", "Meeting notes", "notAKey"],
  [
    "a certificate",
    "-----BEGIN CERTIFICATE-----\nMIIB\n-----END CERTIFICATE-----",
    "certificate",
  ],
  [
    "a public key",
    publicKey.export({ type: "spki", format: "pem" }),
    "publicKey",
  ],
  [
    "an encrypted key",
    privateKey.export({ ...PKCS8, cipher: "aes-128-cbc", passphrase: "x" }),
    "encrypted",
  ],
  [
    "a key on another curve",
    generateKeyPairSync("ec", { namedCurve: "secp256k1" }).privateKey.export(
      PKCS8,
    ),
    "unsupportedKey",
  ],
  ["a damaged key", pem.replace("\n", "\n*"), "unsupportedKey"],
] as const)("names the problem with %s", (_description, text, problem) => {
  expect(() => parsePrivateKey(text.toString(), base64)).toThrow(
    new InvalidKeyError(problem),
  );
});

test("takes the key ID from the file name", async () => {
  const files = createMemoryFiles();
  const file = await createPickedFile(files, TEST_KEY_FILE_NAME, strToU8(pem));

  expect(await readKeyFile({ files, base64 }, file)).toEqual({
    privateKeyPem: pem,
    keyId: TEST_CREDENTIALS.keyId,
  });
});

test("removes the picker's copy of the key", async () => {
  const files = createMemoryFiles();
  const file = await createPickedFile(files, "key.p8", strToU8(pem));

  await readKeyFile({ files, base64 }, file);

  expect(await files.getSize(file.path)).toBeUndefined();
});

test("reads a key file that an editor saved as UTF-16", async () => {
  const files = createMemoryFiles();
  const bytes = Buffer.from(`\ufeff${pem}`, "utf16le");
  const file = await createPickedFile(files, "key.p8", bytes);

  expect(await readKeyFile({ files, base64 }, file)).toMatchObject({
    privateKeyPem: pem,
  });
});
