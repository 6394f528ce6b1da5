import { expect, test } from "@playwright/test";
import { execa } from "execa";
import getPort from "get-port";

test("npm run dev names DATABASE_URL in one line when the database is unreachable", async () => {
  const env = { DATABASE_URL: `postgres://postgres@127.0.0.1:${await getPort()}/rigbook` };
  const { exitCode, stderr } = await execa({ env, reject: false })`npm run --silent dev`;
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot use PostgreSQL .* set DATABASE_URL .*$/);
});
