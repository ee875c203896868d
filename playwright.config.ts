import { defineConfig } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { API_PORT, PREVIEW_PORT } from "./e2e/support/ports";

const VITE_OPTIONS = "--config dev/preview/vite.config.mts --mode development";

export default defineConfig({
  reporter: "list",
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots" },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      args: ["--font-render-hinting=none"],
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
    },
  },
  webServer: {
    // A development build, so that React's warnings reach the tests.
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
    env: { NODE_ENV: "development", API_URL: `http://127.0.0.1:${API_PORT}` },
    port: PREVIEW_PORT,
    timeout: 300_000,
  },
});
