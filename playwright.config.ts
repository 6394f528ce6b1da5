import { defineConfig } from "@playwright/test";
import { getChromiumOptions } from "./dev/stack/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/prepareRun.ts",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: getChromiumOptions(),
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "phone", use: { viewport: { width: 390, height: 844 } } },
    { name: "tablet", use: { viewport: { width: 1180, height: 820 } }, grep: /acceptance \d+:|@tablet/ },
  ],
});
