import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/chromium.ts";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "75%",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  forbidOnly: true,
  use: {
    viewport: PHONE,
    locale: "en-GB",
    timezoneId: "America/Lima",
    launchOptions,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
