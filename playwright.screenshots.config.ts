import { defineConfig } from "@playwright/test";
import baseConfig from "./playwright.config";

export default defineConfig({
  ...baseConfig,
  testMatch: "screenshots/*.screens.ts",
  use: { ...baseConfig.use, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "phone", use: { viewport: { width: 390, height: 844 } } },
    { name: "tablet-portrait", use: { viewport: { width: 820, height: 1180 } } },
    { name: "tablet-landscape", use: { viewport: { width: 1180, height: 820 } } },
    { name: "narrow", use: { viewport: { width: 320, height: 640 } } },
  ],
});
