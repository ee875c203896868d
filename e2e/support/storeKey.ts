import type { Page } from "@playwright/test";
import {
  TEST_CREDENTIALS,
  TEST_KEY_FILE_NAME,
} from "../../dev/fakeStore/testKey";
import { fillField, openTab, pressButton } from "./test";

export async function openStoreForm(page: Page) {
  await openTab(page, "Settings");
  await pressButton(page, /^Connect App Store/);
}

/** Imports the fake store's key, which also fills in the key ID, and types the other fields. */
export async function fillStoreForm(page: Page) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Import \.p8 file/);
  await (
    await fileChooser
  ).setFiles({
    name: TEST_KEY_FILE_NAME,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(TEST_CREDENTIALS.privateKeyPem),
  });
  await page.getByText(TEST_KEY_FILE_NAME).waitFor();
  await fillField(page, "Issuer ID", ` ${TEST_CREDENTIALS.issuerId} `);
  await fillField(page, "Vendor number", TEST_CREDENTIALS.vendorNumber);
}
