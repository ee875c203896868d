import { TEST_CREDENTIALS } from "../../../dev/fakeStore/testKey";
import {
  createCredentialsSchema,
  createVendorNumberSchema,
} from "./credentialsForm";

const translate = (key: string) => key;

test("drops the invisible characters that a copy from a web page adds", () => {
  const { issuerId, keyId, vendorNumber } = TEST_CREDENTIALS;

  expect(
    createCredentialsSchema(translate).parse({
      ...TEST_CREDENTIALS,
      issuerId: `\u200e${issuerId.replace("-", "-\n")}`,
      keyId: `${keyId}\u200b `,
      vendorNumber: `\u202a${vendorNumber}\u202c`,
    }),
  ).toEqual(TEST_CREDENTIALS);
});

test("drops a vendor number's leading zeros", () => {
  expect(createVendorNumberSchema(translate).parse("0085012345")).toBe(
    "85012345",
  );
});
