import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import supertest from "supertest";
import { beforeAll, expect, test } from "vitest";
import { publishTestFixture } from "../support/catalogue.js";
import { createStockedCompany, fetchQuantities } from "../support/inventory.js";
import { lockTable, SERVER_DIRECTORY, spawnNode } from "../support/processes.js";
import { useTestServer } from "../support/testServer.js";

const MAIN_PATH = "build/main.js";
const server = await useTestServer();

// The build goes beside dist/, so that it does not replace the files of a running server.
beforeAll(() =>
  promisify(execFile)(
    "npm",
    ["run", "build", "--", "--noCheck", "--outDir", "build", "--tsBuildInfoFile", "build/.tsbuildinfo"],
    {
      cwd: SERVER_DIRECTORY,
    },
  ),
);

async function spawnServer() {
  const child = spawnNode([MAIN_PATH], {
    ...server.environment,
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "silent",
  });
  const stderr = text(child.stderr);
  for await (const line of createInterface(child.stdout)) {
    return { child, http: supertest(JSON.parse(line).url) };
  }
  throw new Error(`The server exited before listening: ${await stderr}`);
}

test("SIGTERM lets a running request finish before the process exits", async () => {
  const { child, http } = await spawnServer();
  const lock = await lockTable(server.database, "brands");
  const response = http.get("/catalogue/index").then();
  await lock.waitForBlockedQuery();

  const exit = once(child, "exit");
  child.kill("SIGTERM");
  const getHealthFailure = () => http.get("/health").catch((error) => error.message);
  await expect.poll(getHealthFailure, { timeout: 20_000 }).toMatch("ECONNREFUSED");
  await lock.release();

  expect((await response).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});

test("two processes serve the same new index after a third publishes", async () => {
  const processes = await Promise.all([spawnServer(), spawnServer()]);
  const fetchIndexes = () =>
    Promise.all(processes.map(({ http }) => http.get("/catalogue/index").expect(200)));
  await fetchIndexes();
  await publishTestFixture(server, { name: "Fresh" });
  const [first, second] = await fetchIndexes();
  expect(first!.body.fixtures).toMatchObject([{ name: "Fresh" }]);
  expect(second!.headers.etag).toBe(first!.headers.etag);
});

test("a stock import whose server is killed changes nothing and can be repeated", async () => {
  const fixtureId = await publishTestFixture(server, { name: "Stocked" });
  const { id, owner } = await createStockedCompany(server, fixtureId);
  const body = {
    operationId: randomUUID(),
    rows: [{ fixtureId, locationName: "Dock", quantity: 4, notes: "" }],
  };
  const { child, http } = await spawnServer();
  // The history is written after the locations and rows.
  const lock = await lockTable(server.database, "inventory_history");
  const request = http.post(`/companies/${id}/inventory/import`).set("Authorization", owner.authorization);
  const failure = request.send(body).catch((error) => error.code);
  await lock.waitForBlockedQuery();
  child.kill("SIGKILL");
  expect(await failure).toBe("ECONNRESET");
  await lock.release();

  expect(await fetchQuantities(owner)).toEqual({ "Warehouse: Stocked": 10 });
  await owner.post("/inventory/import", body).expect(200);
  expect(await fetchQuantities(owner)).toEqual({ "Warehouse: Stocked": 10, "Dock: Stocked": 4 });
});

test("an invalid setting stops the start with its name", async () => {
  const child = spawnNode([MAIN_PATH], { ...server.environment, PORT: "http" });
  const [stderr] = await Promise.all([text(child.stderr), once(child, "exit")]);
  expect(stderr).toMatch(/Invalid configuration[^]*PORT/);
  expect(child.exitCode).toBe(1);
});
