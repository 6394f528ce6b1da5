import { expect, onTestFinished, test } from "vitest";
import { catalogueClock } from "../../src/catalogue/catalogueTables.js";
import { Database } from "../../src/database/Database.js";
import { migrateDatabase } from "../../src/database/migrateDatabase.js";
import { createTemporaryDatabase } from "../support/databases.js";

test("concurrent migrations of an empty database apply each migration once", async () => {
  const { url, drop } = await createTemporaryDatabase();
  const database = new Database(url);
  onTestFinished(async () => {
    await database.pool.end();
    await drop();
  });
  await Promise.all([migrateDatabase(url), migrateDatabase(url), migrateDatabase(url)]);
  expect(await database.$count(catalogueClock)).toBe(1);
});
