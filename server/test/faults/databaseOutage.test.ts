import { sql } from "drizzle-orm";
import { afterAll, afterEach, expect, test } from "vitest";
import { resolveBrand } from "../../src/importers/index.js";
import { fetchChanges, publishTestFixture } from "../support/catalogue.js";
import { lockTable } from "../support/processes.js";
import { TcpProxy } from "../support/TcpProxy.js";
import { startServer, useTestServer } from "../support/testServer.js";

const POLL_OPTIONS = { timeout: 20_000 };
const PATHS = [
  "/health",
  "/catalogue",
  "/catalogue/index",
  `/catalogue/brands/${resolveBrand("Test Brand").id}`,
  "/search?q=model",
];

const directServer = await useTestServer();
await publishTestFixture(directServer, { name: "Model" });
const proxy = new TcpProxy(new URL(directServer.config.databaseUrl));
const server = await startServer({ ...directServer.environment, DATABASE_URL: await proxy.listen() });

afterEach(() => proxy.reconnect());
afterAll(async () => {
  await server.close();
  proxy.close();
});

/** Requests every path from four clients each, until stopped. */
function startLoad() {
  const statuses: number[] = [];
  const controller = new AbortController();
  const clients = [...PATHS, ...PATHS, ...PATHS, ...PATHS].map(async (path) => {
    while (!controller.signal.aborted) statuses.push((await server.http.get(path)).status);
  });
  return {
    async waitForStatus(status: number) {
      const startIndex = statuses.length;
      await expect.poll(() => statuses.slice(startIndex), POLL_OPTIONS).toContain(status);
    },
    async stop() {
      controller.abort();
      await Promise.all(clients);
      return new Set(statuses);
    },
  };
}

async function expectFullRecovery() {
  const { pool } = server.database;
  await expect.poll(() => pool.totalCount - pool.idleCount, POLL_OPTIONS).toBe(0);
  for (const path of PATHS) await server.http.get(path).expect(200);
}

test.each(PATHS)("%s answers 503 while the database is unreachable", async (path) => {
  proxy.disconnect();
  const { body } = await server.http.get(path).expect(503);
  expect(body.code).toBe("database_unavailable");
});

test("repeated outages under load give only 200 and 503, and leak no connection", async () => {
  const load = startLoad();
  for (let outageCount = 0; outageCount < 8; outageCount += 1) {
    await load.waitForStatus(200);
    proxy.disconnect();
    await load.waitForStatus(503);
    proxy.reconnect();
  }
  expect(await load.stop()).toEqual(new Set([200, 503]));
  await expectFullRecovery();
});

test("a request whose connection PostgreSQL terminates gets 503", async () => {
  const lock = await lockTable(directServer.database, "brands");
  const response = server.http.get("/catalogue").then();
  await lock.waitForBlockedQuery();
  await directServer.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  expect((await response).status).toBe(503);
  await lock.release();
  await expectFullRecovery();
});

test("a publication that loses its connection publishes nothing", async () => {
  const lock = await lockTable(directServer.database, "brand_downloads");
  const publication = publishTestFixture(server, { name: "Interrupted" });
  await lock.waitForBlockedQuery();
  proxy.disconnect();
  await expect(publication).rejects.toThrow(Error);
  await lock.release();
  expect((await fetchChanges(directServer)).fixtures.map(({ name }) => name)).toEqual(["Model"]);
});
