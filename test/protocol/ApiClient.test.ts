import { ApiClient } from "../../src/protocol/ApiClient";
import { FakeDevice } from "../support/FakeDevice";
import {
  createCaptivePortalResponse,
  createErrorResponse,
  createJsonResponse,
  stallRequest,
} from "../support/responses";

function createApi(handleRequest) {
  const device = new FakeDevice();
  device.handleRequest = async (request) => handleRequest(request);
  const api = new ApiClient(device);
  const handleRejectedToken = jest.fn();
  api.setAuthenticator({ getToken: () => "secret", handleRejectedToken });
  const getHealth = (options?) => api.send((http) => http.GET("/health"), options);
  return { api, device, getHealth, handleRejectedToken };
}

test("a successful request resolves to its body", async () => {
  const { getHealth } = createApi(() => createJsonResponse({ status: "ok" }));
  expect(await getHealth()).toEqual({ status: "ok" });
});

test("a request carries the bearer token", async () => {
  const { device, getHealth } = createApi(() => createJsonResponse({}));
  await getHealth();
  expect(device.requests[0].headers.get("Authorization")).toBe("Bearer secret");
});

test.each([
  [400, "refused"],
  [403, "refused"],
  [429, "unavailable"],
  [503, "unavailable"],
])("status %i is classified as %s", async (status, kind) => {
  const { getHealth } = createApi(() => createErrorResponse(status, "some_code"));
  await expect(getHealth()).rejects.toMatchObject({ kind, response: { status, code: "some_code" } });
});

test("a 401 reports the token that was rejected", async () => {
  const { getHealth, handleRejectedToken } = createApi(() => createErrorResponse(401, "unauthorized"));
  await getHealth().catch(() => undefined);
  expect(handleRejectedToken).toHaveBeenCalledWith("secret", "unauthorized");
});

test.each([200, 401, 403])("a captive portal's page with status %i counts as unreachable", async (status) => {
  const { getHealth, handleRejectedToken } = createApi(() => createCaptivePortalResponse(status));
  await expect(getHealth()).rejects.toMatchObject({ kind: "unreachable" });
  expect(handleRejectedToken).not.toHaveBeenCalled();
});

test("a stalled request times out as unreachable", async () => {
  await expect(createApi(stallRequest).getHealth({ timeoutMs: 1 })).rejects.toMatchObject({
    kind: "unreachable",
  });
});

test("an aborted request is cancelled", async () => {
  const controller = new AbortController();
  const { getHealth } = createApi((request) => {
    const response = stallRequest(request);
    controller.abort();
    return response;
  });
  await expect(getHealth({ signal: controller.signal })).rejects.toMatchObject({ kind: "cancelled" });
});

test("a response gives the offset of the server's clock", async () => {
  const { api, device, getHealth } = createApi(() => createJsonResponse({}, 200, 5_000));
  device.getTime = () => 8_000;
  await getHealth();
  expect(api.clockOffsetMs.getSnapshot()).toBe(-3_000);
});

test("a response that the HTTP cache can replay does not set the clock offset", async () => {
  const response = createJsonResponse({}, 200, Date.parse("2020-01-01"));
  response.headers.set("ETag", 'W/"1"');
  const { api, getHealth } = createApi(() => response);
  await getHealth();
  expect(api.clockOffsetMs.getSnapshot()).toBeNull();
});
