import type { Page } from "@playwright/test";
import { test } from "../support/test";

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

/** Sheets and layout measurements finish within this time. */
const SETTLE_MS = 400;

export type Capture = (name: string) => Promise<void>;

/**
 * Runs `walk` on each device in both themes. Its `capture` writes
 * screenshots/<device>-<theme>/<name>.png. Select with `--grep "phone dark"`.
 */
export function captureScreens(title: string, walk: (page: Page, capture: Capture) => Promise<void>) {
  for (const [deviceName, { viewport, insets }] of Object.entries(DEVICES)) {
    for (const colorScheme of ["dark", "light"] as const) {
      test(`${title} ${deviceName} ${colorScheme}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await walk(page, async name => {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `screenshots/${deviceName}-${colorScheme}/${name}.png` });
        });
      });
    }
  }
}
