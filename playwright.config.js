import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/scripts/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/globalSetup.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    // Set by the global setup, which runs before the workers load this file.
    baseURL: process.env.E2E_BASE_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
