import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./scripts/chromium";

// Not the default ports, so that the tests can run beside `npm run dev`.
const PREVIEW_PORT = 8181;
const FAKE_API_PORT = 8788;

export default defineConfig({
  testDir: "test/e2e",
  reporter: "list",
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    locale: "en-US",
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
    timeout: 120_000,
    env: { EXPO_UNSTABLE_HEADLESS: "1", EXPO_PUBLIC_FAKE_API_PORT: String(FAKE_API_PORT) },
  },
});
