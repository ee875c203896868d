// Writes the fake store's key to a file that the app can import: npx tsx dev/fakeStore/writeTestKey.ts
import { mkdirSync, writeFileSync } from "node:fs";
import { TEST_CREDENTIALS, TEST_KEY_FILE_NAME } from "./testKey";

const { issuerId, vendorNumber, privateKeyPem } = TEST_CREDENTIALS;
const keyPath = `.cache/${TEST_KEY_FILE_NAME}`;

mkdirSync(".cache", { recursive: true });
writeFileSync(keyPath, privateKeyPem);
console.log(
  `Key file: ${keyPath}\nIssuer ID: ${issuerId}\nVendor number: ${vendorNumber}`,
);
