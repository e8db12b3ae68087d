import { defineConfig } from "@playwright/test";

// The tests start their own Chromium and server: see e2e/support/browser.ts.
export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
});
