import "../../support/nativeModules";
import { fetch as expoFetch } from "expo/fetch";
import { createNativeAdapters } from "../../../src/device/native/createNativeAdapters";
import { ApiClient } from "../../../src/protocol/ApiClient";

const mockStartRequest = jest.fn();
const mockReadText = jest.fn();

jest.mock("expo/src/winter/fetch/ExpoFetchModule", () => ({
  ExpoFetchModule: {
    NativeResponse: class {
      rejectRead;
      get status() {
        return 200;
      }
      get _rawHeaders() {
        return [["X-Server-Time", "1"]];
      }
      addListener() {}
      text() {
        return new Promise((resolve, reject) => {
          this.rejectRead = reject;
          mockReadText().then(resolve);
        });
      }
    },
    NativeRequest: class {
      response;
      start = mockStartRequest;
      constructor(response) {
        this.response = response;
      }
      cancel() {
        this.response.rejectRead(new Error("Request cancelled"));
      }
    },
  },
}));

// On the phone, fetch is Expo's, while Request and Headers are React Native's, from whatwg-fetch.
const { Headers, Request } = jest.requireActual("whatwg-fetch");
Object.assign(global, { fetch: expoFetch, Headers, Request });

const api = new ApiClient(createNativeAdapters("https://api.example.com"));

beforeEach(() => mockReadText.mockResolvedValue('{"status":"ok"}'));

test("a JSON response is read from Expo's response object", async () => {
  expect(await api.send((http) => http.GET("/health"))).toEqual({ status: "ok" });
});

test("a JSON body reaches the native module as UTF-8", async () => {
  await api.send((http) => http.PATCH("/account", { body: { displayName: "Zoë" } }));
  const [, , body] = mockStartRequest.mock.lastCall;
  expect(Buffer.from(body).toString()).toBe('{"displayName":"Zoë"}');
});

test("a binary body reaches the native module unchanged", async () => {
  await api.send((http) =>
    http.POST("/companies/{companyId}/inventory/import/preview", {
      params: { path: { companyId: "1" } },
      body: "",
      bodySerializer: () => Uint8Array.of(0xff, 0xfe, 0),
    }),
  );
  const [, , body] = mockStartRequest.mock.lastCall;
  expect([...body]).toEqual([0xff, 0xfe, 0]);
});

test("the timeout cancels a response whose body stalls", async () => {
  mockReadText.mockReturnValue(new Promise(() => undefined));
  await expect(api.send((http) => http.GET("/health"), { timeoutMs: 1 })).rejects.toMatchObject({
    kind: "unreachable",
    cause: { message: "Request cancelled" },
  });
});
