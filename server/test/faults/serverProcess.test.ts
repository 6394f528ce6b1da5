import { execFile } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import supertest from "supertest";
import { beforeAll, expect, test } from "vitest";
import { publishTestFixture } from "../support/catalogue.js";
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

test("an invalid setting stops the start with its name", async () => {
  const child = spawnNode([MAIN_PATH], { ...server.environment, PORT: "http" });
  const [stderr] = await Promise.all([text(child.stderr), once(child, "exit")]);
  expect(stderr).toMatch(/Invalid configuration[^]*PORT/);
  expect(child.exitCode).toBe(1);
});
