import { fillStoreForm, openStoreForm } from "../support/storeKey";
import {
  fillField,
  openSampleProject,
  openTab,
  pressButton,
} from "../support/test";
import { captureScreens } from "./captureScreens";

captureScreens("store connection", async (page, capture) => {
  await page.goto(
    "/?storeFailure=role:analytics&storeFailure=timeout:performance",
  );
  await openStoreForm(page);
  await capture("store-form");
  await pressButton(page, /^Where to find these/);
  await capture("store-guide");
  await pressButton(page, "Done");
  await fillStoreForm(page);
  await fillField(page, "Key ID", "WRONGKEY12");
  await pressButton(page, "Test");
  await page.getByText("Unauthorized").waitFor();
  await capture("store-unauthorized");
  await fillField(page, "Key ID", "TESTKEY123");
  await pressButton(page, "Test");
  await page.getByText("Your apps").waitFor();
  await capture("store-choose-apps");
  await pressButton(page, "Add 3 apps");
  await page.getByText(/^Analytics need a key/).waitFor();
  await page.getByText("Remove key").scrollIntoViewIfNeeded();
  await capture("store-refresh-results");
  await pressButton(page, /^Vendor number/);
  await capture("store-vendor-number");
});

captureScreens("store link", async (page, capture) => {
  await openSampleProject(page);
  await pressButton(page, "More");
  await pressButton(page, "Edit project");
  await pressButton(page, /app\.example\.tidelog/);
  await capture("store-app-field");
  await page.getByRole("radio", { name: "Not linked" }).click();
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await openTab(page, "Settings");
  await capture("store-settings");
});

captureScreens("store states", async (page, capture) => {
  await page.goto("/");
  await openTab(page, "Inbox");
  await capture("store-not-connected");
  await page.goto("/?seed=sample&storeFailure=role");
  await openTab(page, "Inbox");
  await capture("store-not-permitted");
  await page.goto("/?seed=sample&storeFailure=agreement:beta");
  await openTab(page, "Inbox");
  await capture("store-failure-notice");
  await page.evaluate(() => {
    fakeStore.latencyMs = 10_000;
  });
  await pressButton(page, "Try again");
  await capture("store-refreshing");
});
