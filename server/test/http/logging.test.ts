import { DrizzleQueryError } from "drizzle-orm";
import { expect, test } from "vitest";
import { createLogger, createNestLogger } from "../../src/http/logging.js";

test("a failed query is logged with its cause and without its parameters", () => {
  const lines: string[] = [];
  const logger = createNestLogger(createLogger("info", { write: (line) => lines.push(line) }));
  logger.error(new DrizzleQueryError("select $1", ["secret"], new Error("deadlock detected")));
  expect(lines.join("")).toContain("deadlock detected");
  expect(lines.join("")).not.toContain("secret");
});
