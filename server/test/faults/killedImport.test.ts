import { once } from "node:events";
import { expect, test } from "vitest";
import { importFiles } from "../../src/backOffice/importFiles.js";
import { fetchChanges, getBackOffice } from "../support/catalogue.js";
import { createQlcText, writeTestFile, writeTestFiles } from "../support/fixtureFiles.js";
import { lockTable, spawnCatalogueCommand } from "../support/processes.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();

test.each(["source_records", "fixture_contents", "brand_downloads"])(
  "an import killed on reaching %s changes nothing and can be repeated",
  async (tableName) => {
    const name = `Killed at ${tableName}`;
    await importFiles(getBackOffice(server), [await writeTestFile("old.qxf", createQlcText(name))]);
    const before = await fetchChanges(server);
    const directory = await writeTestFiles({
      "changed.qxf": createQlcText(name, { footprint: 5 }),
      "added.qxf": createQlcText(`${name} too`),
    });

    const lock = await lockTable(server.database, tableName);
    const child = spawnCatalogueCommand(server.environment, "import", directory);
    await lock.waitForBlockedQuery();
    child.kill("SIGKILL");
    await once(child, "exit");
    await lock.release();

    expect(await fetchChanges(server)).toEqual(before);
    const { outcomes } = await importFiles(getBackOffice(server), [directory]);
    expect(outcomes.map(({ status }) => status).toSorted()).toEqual(["added", "changed"]);
  },
);
