import { emailFieldSchema, extractSignInCode } from "../../../src/domain/account/user";

test.each([
  ["012", "012"],
  ["012 345", "012345"],
  ["0123456", "012345"],
  ["Within 10 minutes, enter 012345.", "012345"],
  ["abc", ""],
])("the code in %j is %j", (text, expected) => {
  expect(extractSignInCode(text)).toBe(expected);
});

test("an e-mail address is trimmed and lower-cased", () => {
  expect(emailFieldSchema.parse(" Owner@Example.com ")).toBe("owner@example.com");
});
