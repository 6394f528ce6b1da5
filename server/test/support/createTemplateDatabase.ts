import type { TestProject } from "vitest/node";
import { migrateDatabase } from "../../src/database/migrateDatabase.js";
import { createTemporaryDatabase } from "./databases.js";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Vitest's global setup: migrates one database, which each test file clones. */
export async function setup(project: TestProject) {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide("templateDatabaseName", template.name);
  return template.drop;
}
