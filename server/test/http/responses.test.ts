import { expect, test } from "vitest";
import { MAX_JSON_BODY_BYTES } from "../../src/config/limits.js";
import { useTestServer } from "../support/testServer.js";

const server = await useTestServer();

test("the health check succeeds when the database answers", async () => {
  await server.http.get("/health").expect(200, { ok: true });
});

test("an unknown route is refused in the common error shape", async () => {
  const { body } = await server.http.get("/unknown").expect(404);
  expect(body).toEqual({ code: "not_found", message: expect.any(String) });
});

test("malformed JSON is a bad request", async () => {
  const { body } = await server.http.post("/health").type("json").send("{").expect(400);
  expect(body.code).toBe("bad_request");
});

test("a JSON body over 2 MB is refused with the limit", async () => {
  const { body } = await server.http
    .post("/health")
    .send({ text: "x".repeat(MAX_JSON_BODY_BYTES) })
    .expect(413);
  expect(body).toMatchObject({ code: "payload_too_large", message: expect.stringContaining("2 MB") });
});

test.each(["/health", "/unknown"])("the response to %s carries the server's time", async (path) => {
  const startTime = Date.now();
  const { headers } = await server.http.get(path);
  expect(Number(headers["x-server-time"])).toBeGreaterThanOrEqual(startTime);
});

test("the request log has neither tokens nor query parameters", async () => {
  await server.http.get("/logged?q=secret-query").auth("secret-token", { type: "bearer" });
  await expect.poll(() => server.logLines.join("")).toContain('"path":"/logged"');
  expect(server.logLines.join("")).not.toContain("secret");
});
