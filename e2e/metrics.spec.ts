import { SAMPLE_APP_IDS } from "../dev/fakeStore/sampleData/appProfiles";
import {
  expect,
  getVisibleText,
  openSampleProject,
  openTab,
  pressButton,
  test,
} from "./support/test";

test("marks a release released when its version goes live", async ({
  page,
}) => {
  await page.goto("/?seed=sample");
  await openTab(page, "Settings");
  await page.evaluate(
    appId => fakeStore.setVersionState(appId, "2.4", "READY_FOR_DISTRIBUTION"),
    SAMPLE_APP_IDS.tideLog,
  );
  await pressButton(page, /^Connected/);
  await pressButton(page, /Refresh now/);
  await pressButton(page, "Back");
  await openTab(page, "Projects");
  await pressButton(page, /Tide Log/);
  await pressButton(page, /^Versions 2\.4 · Live/);

  await pressButton(page, "Mark released");
  await getVisibleText(page, "Mark 2.4 released?").waitFor();
  await pressButton(page, "Mark released");

  await expect(getVisibleText(page, /is still open/)).toBeHidden();
});

test("shows one device's performance by version", async ({ page }) => {
  await openSampleProject(page);
  await pressButton(page, /^Performance/);
  const launchCard = page.getByRole("button", { name: /^Launch time/ });
  const familyText = await launchCard.innerText();

  await pressButton(page, "Device: All iPhones");
  await page.getByRole("radio", { name: "iPhone 13 mini" }).click();

  await expect(launchCard).not.toHaveText(familyText, { useInnerText: true });
});
