import type { Page } from "@playwright/test";
import { expect, fillField, getVisibleText, pressButton } from "./test";

export async function requestCode(page: Page, email: string) {
  await fillField(page, "Email", email);
  await pressButton(page, "Send code");
  await expect(getVisibleText(page, "Check your email")).toBeVisible();
}

/** Starts and ends on a screen with a Sign in button. */
export async function signIn(
  page: Page,
  email: string,
  readCode: () => Promise<string>,
) {
  await pressButton(page, "Sign in");
  await requestCode(page, email);
  await fillField(page, "Code", await readCode());
  await expect(page.getByText("Check your email")).toHaveCount(0);
}
