import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/chromium.ts";
import { ISSUER_URL, SANDBOX_DIR, SANDBOX_PORT } from "./e2e/places.ts";

export default defineConfig({
  testDir: "e2e",
  // The tests share one sandbox, and some of them move its clock.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  forbidOnly: true,
  use: {
    baseURL: `http://127.0.0.1:${SANDBOX_PORT}`,
    viewport: PHONE,
    locale: "en-GB",
    timezoneId: "America/Lima",
    launchOptions,
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  webServer: {
    command: "node scripts/run.js sandbox",
    url: `http://127.0.0.1:${SANDBOX_PORT}/api/health`,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    env: {
      PORT: SANDBOX_PORT,
      HOST: "127.0.0.1",
      SANDBOX_DIR,
      RATE_LIMIT: "off",
      ...Object.fromEntries(
        ["GOOGLE", "APPLE"].flatMap((name) => [
          [`${name}_CLIENT_IDS`, "destinos-test"],
          [`${name}_ISSUER`, ISSUER_URL],
          [`${name}_JWKS_URL`, `${ISSUER_URL}/keys`],
          [`${name}_AUTHORIZE_URL`, `${ISSUER_URL}/authorize`],
        ]),
      ),
    },
  },
});
