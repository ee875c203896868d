import type { Page } from "@playwright/test";
import { expect, test } from "../support/test";
import { findControlProblems } from "./findControlProblems";

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};

const DEVICES = {
  phone: PHONE,
  small: {
    ...PHONE,
    viewport: { width: 320, height: 640 },
    insets: { top: 20, bottom: 0 },
  },
  tablet: {
    ...PHONE,
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
  },
  largeText: { ...PHONE, fontScale: 2 },
};

/** Captured after English, in which every walk runs. */
const OTHER_LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? "de-DE ja-JP")
  .split(" ")
  .filter(Boolean);

/** Sheets and layout measurements finish within this time. */
const SETTLE_MS = 350;

export type Capture = (name: string) => Promise<void>;

/** The app reads the system's language again when it returns to the foreground. */
async function setSystemLanguage(page: Page, languageTag: string) {
  await page.evaluate(tag => {
    Object.defineProperty(navigator, "languages", {
      value: [tag],
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, languageTag);
}

async function captureLanguages(page: Page, directory: string, name: string) {
  const saveScreenshot = async (languageTag: string) => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${directory}/${languageTag}/${name}.png` });
  };
  await saveScreenshot("en-US");
  expect.soft(await findControlProblems(page), name).toEqual([]);
  for (const languageTag of OTHER_LANGUAGES) {
    await setSystemLanguage(page, languageTag);
    await saveScreenshot(languageTag);
  }
  if (OTHER_LANGUAGES.length > 0) {
    await setSystemLanguage(page, "en-US");
  }
}

/**
 * Runs `walk` on each device in both themes. Its `capture` checks the controls and writes
 * screenshots/<device>-<theme>/<language>/<name>.png. Select with `--grep "phone dark"`.
 */
export function captureScreens(
  title: string,
  walk: (page: Page, capture: Capture) => Promise<void>,
) {
  for (const [deviceName, { viewport, insets, fontScale }] of Object.entries(
    DEVICES,
  )) {
    for (const colorScheme of ["dark", "light"] as const) {
      test.describe(() => {
        test.use({ viewport, colorScheme, isMobile: fontScale > 1 });

        test(`${title} ${deviceName} ${colorScheme}`, async ({ page }) => {
          test.slow();
          const session = await page.context().newCDPSession(page);
          await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
          await page.addInitScript(scale => {
            const url = new URL(location.href);
            url.searchParams.set("fontScale", String(scale));
            history.replaceState(null, "", url);
          }, fontScale);
          await walk(page, name =>
            captureLanguages(
              page,
              `screenshots/${deviceName}-${colorScheme}`,
              name,
            ),
          );
        });
      });
    }
  }
}
