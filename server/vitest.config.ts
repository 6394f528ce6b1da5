import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: ["test/support/createTemplateDatabase.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each worker holds connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
