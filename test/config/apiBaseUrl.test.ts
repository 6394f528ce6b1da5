import { parseApiBaseUrl } from "../../src/config/apiBaseUrl";

test("a trailing slash is removed", () => {
  expect(parseApiBaseUrl("https://example.com/api/", false)).toBe("https://example.com/api");
});

test("a development bundle accepts an http address", () => {
  expect(parseApiBaseUrl("http://192.0.2.1:3000", true)).toBe("http://192.0.2.1:3000");
});

test.each([undefined, "", "example.com", "http://example.com", "https://"])(
  "a release bundle refuses the address %p",
  (setting) => {
    expect(() => parseApiBaseUrl(setting, false)).toThrow("EXPO_PUBLIC_API_URL must be an https URL");
  },
);
