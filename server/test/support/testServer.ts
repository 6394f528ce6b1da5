import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import supertest from "supertest";
import { afterAll, inject } from "vitest";
import { ServerConfig } from "../../src/config/ServerConfig.js";
import { createApplication } from "../../src/createApplication.js";
import { Database } from "../../src/database/Database.js";
import { createLogger } from "../../src/http/logging.js";
import { createTemporaryDatabase } from "./databases.js";

/** Creates a migrated database and an empty media directory. `environment` points a server at both. */
async function createTestStorage() {
  const temporaryDatabase = await createTemporaryDatabase(inject("templateDatabaseName"));
  const mediaDirectory = await mkdtemp(join(tmpdir(), "rigbook-media-"));
  return {
    environment: { DATABASE_URL: temporaryDatabase.url, MEDIA_DIRECTORY: mediaDirectory },
    async remove() {
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

/** Starts the application on an ephemeral loopback port. The caller closes it. */
export async function startServer(environment: NodeJS.ProcessEnv) {
  const config = new ServerConfig(environment);
  const logLines: string[] = [];
  const logger = createLogger("info", {
    write(line) {
      logLines.push(line);
      if (line.includes('"status":500')) console.error(line);
    },
  });
  const application = await createApplication(config, logger);
  await application.listen(0, "127.0.0.1");
  const url = await application.getUrl();
  return {
    application,
    config,
    environment,
    url,
    logLines,
    database: application.get(Database),
    http: supertest(url),
    close: () => application.close(),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Starts a server with its own storage for one test file. Await it at the file's top level. */
export async function useTestServer(environment: NodeJS.ProcessEnv = {}) {
  const storage = await createTestStorage();
  const server = await startServer({ ...storage.environment, ...environment });
  afterAll(async () => {
    await server.close();
    await storage.remove();
  });
  return server;
}
