import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { strFromU8 } from "fflate";
import type { FileSystem, PickedFile } from "../platform/files";
import type { Base64Codec } from "../platform/services";

const MAX_KEY_FILE_BYTES = 16 * 1024;
const PEM_PATTERN = /-----BEGIN ([A-Z ]+)-----([^]*?)-----END \1-----/;
const BASE64_PATTERN =
  /^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;

// PKCS#8 in DER, as hex: the algorithm (ecPublicKey on P-256), the headers of
// the wrapped ECPrivateKey, its version, and the 32-byte scalar.
const P256_KEY_PATTERN =
  /06072a8648ce3d020106082a8648ce3d03010704(?:81)?..30(?:81)?..0201010420(.{64})/;

export type KeyFileProblem =
  | "notAKey"
  | "certificate"
  | "publicKey"
  | "encrypted"
  | "unsupportedKey";

const PROBLEM_BY_PEM_LABEL: Record<string, KeyFileProblem> = {
  "CERTIFICATE": "certificate",
  "CERTIFICATE REQUEST": "certificate",
  "PUBLIC KEY": "publicKey",
  "ENCRYPTED PRIVATE KEY": "encrypted",
};

export class InvalidKeyError extends Error {
  constructor(readonly problem: KeyFileProblem) {
    super(`The text is not an unencrypted PKCS#8 P-256 key: ${problem}`);
  }
}

/** Returns the key's scalar. Text around the PEM block and whitespace in it are ignored. */
export function parsePrivateKey(pem: string, base64: Base64Codec): Uint8Array {
  const [, label, body = ""] = PEM_PATTERN.exec(pem) ?? [];
  if (!label) {
    throw new InvalidKeyError("notAKey");
  }
  if (label !== "PRIVATE KEY") {
    throw new InvalidKeyError(PROBLEM_BY_PEM_LABEL[label] ?? "unsupportedKey");
  }
  const encodedKey = body.replace(/\s/g, "");
  const scalar =
    BASE64_PATTERN.test(encodedKey) &&
    P256_KEY_PATTERN.exec(bytesToHex(base64.decode(encodedKey)))?.[1];
  if (!scalar) {
    throw new InvalidKeyError("unsupportedKey");
  }
  return hexToBytes(scalar);
}

export interface KeyFile {
  privateKeyPem: string;
  /** From a file name like `AuthKey_ABC123DEFG.p8`. */
  keyId: string | undefined;
}

/** Throws `InvalidKeyError`. Always removes the picker's copy, so that only the keychain holds the key. */
export async function readKeyFile(
  { files, base64 }: { files: FileSystem; base64: Base64Codec },
  file: PickedFile,
): Promise<KeyFile> {
  try {
    if (file.sizeBytes > MAX_KEY_FILE_BYTES) {
      throw new InvalidKeyError("notAKey");
    }
    // PEM is ASCII. Any other byte is a BOM, UTF-16 padding or binary data, on which decoding can throw.
    const bytes = await files.readBytes(file.path);
    const privateKeyPem = strFromU8(
      bytes.filter(byte => byte > 0 && byte < 0x80),
    );
    parsePrivateKey(privateKeyPem, base64);
    return {
      privateKeyPem,
      keyId: /Key_([A-Z0-9]{8,20})/.exec(file.fileName)?.[1],
    };
  } finally {
    await files.remove(file.path);
  }
}
