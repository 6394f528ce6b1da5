import { expect, test } from "vitest";
import { fetchFixture, publishTestFixture } from "../support/catalogue.js";
import { createQlcText, writeTestFile, writeTestFiles } from "../support/fixtureFiles.js";
import { runCatalogueCommand } from "../support/processes.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();

test("import prints its progress and counts", async () => {
  const path = await writeTestFile("good.qxf", createQlcText("Counted"));
  const { exitCode, stdout } = await runCatalogueCommand(server.environment, "import", path);
  expect(stdout).toMatch(/Reading files: 1 of 1\n[^]*1 added, 0 changed, 0 unchanged, 0 skipped/);
  expect(exitCode).toBe(0);
});

test("import names a skipped file and exits with status 1", async () => {
  const directory = await writeTestFiles({ "empty.qxf": "", "good.qxf": createQlcText("Beside") });
  const { exitCode, stderr } = await runCatalogueCommand(server.environment, "import", directory);
  expect(stderr).toMatch(/Skipped .*empty\.qxf: the file is empty/);
  expect(exitCode).toBe(1);
});

test("seed says so and succeeds when the catalogue is not empty", async () => {
  await publishTestFixture(server, { name: "Existing" });
  expect(await runCatalogueCommand(server.environment, "seed")).toMatchObject({
    exitCode: 0,
    stdout: "The catalogue is not empty, so nothing was seeded.\n",
  });
});

test("publish reads a record saved with a byte order mark", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Marked" });
  const path = await writeTestFile(
    "record.json",
    '\uFEFF{"brand":"Test Brand","name":"Marked","ipRating":"IP65"}\r\n',
  );
  await runCatalogueCommand(server.environment, "publish", path);
  expect((await fetchFixture(server, fixtureId)).ipRating).toBe("IP65");
});

test("publish refuses malformed JSON in one line", async () => {
  const path = await writeTestFile("record.json", '{"brand":');
  const { exitCode, stderr } = await runCatalogueCommand(server.environment, "publish", path);
  expect(stderr).toMatch(/^.*record\.json is not valid JSON: .*\n$/);
  expect(exitCode).toBe(1);
});

test("a missing database gets one line that names DATABASE_URL", async () => {
  const environment = { DATABASE_URL: `${server.config.databaseUrl}_missing` };
  const { exitCode, stderr } = await runCatalogueCommand(environment, "seed");
  expect(stderr).toMatch(/^Cannot use the database .* Set DATABASE_URL.*\n$/);
  expect(exitCode).toBe(1);
});
