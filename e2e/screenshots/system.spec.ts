import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from "../support/test";
import { captureScreens } from "./captureScreens";

captureScreens("share", async (page, capture) => {
  await page.goto("/?seed=sample&share=3");
  await fillField(page, "Title", "Chart overlaps the legend");
  await capture("share");
  await page.evaluate(() => {
    globalThis.databaseFault = "write";
  });
  await pressButton(page, "Save");
  await capture("share-failed");
  await getVisibleText(page, "Existing item").click();
  await page.getByRole("radio", { name: /Bug$/ }).first().click();
  await capture("share-existing-item");
  await pressButton(page, "Close");
  await capture("share-discard");
  await page.goto("/?share=1");
  await getVisibleText(page, "Add image").waitFor();
  await capture("share-no-projects");
});

captureScreens("preferences", async (page, capture) => {
  await page.goto("/");
  await openTab(page, "Settings");
  await pressButton(page, /^Appearance/);
  await capture("appearance-sheet");
  await page.getByRole("radio", { checked: true }).click();
  await pressButton(page, /^Language/);
  await capture("language-sheet");
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await capture("language-sheet-rotated");
});
