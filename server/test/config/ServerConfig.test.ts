import { expect, test } from "vitest";
import { ServerConfig } from "../../src/config/ServerConfig.js";

test("the server listens on loopback only by default", () => {
  expect(new ServerConfig({})).toMatchObject({ host: "127.0.0.1", port: 3000 });
});

test.each([
  ["DATABASE_URL", "mysql://localhost/rigbook"],
  ["PORT", "70000"],
  ["PORT", ""],
  ["SMTP_URL", "localhost:25"],
  ["MAIL_FROM", "Rigbook"],
  ["SUPPORT_EMAIL", "support"],
  ["MEDIA_DIRECTORY", ""],
])("%s=%s is refused by name", (name, value) => {
  expect(() => new ServerConfig({ [name]: value })).toThrow(name);
});

test("a configuration error does not repeat the value, which can hold a password", () => {
  expect(() => new ServerConfig({ DATABASE_URL: "mysql://user:secret@localhost" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("secret") }),
  );
});
