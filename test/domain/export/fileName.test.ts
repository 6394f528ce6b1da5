import { createSafeFileName } from "../../../src/domain/export/fileName";

test.each([
  ["Main stage", "Main stage"],
  ["München 2/3", "München 2 3"],
  ["../../plans", "plans"],
  ['What? "50%" #1', "What 50 1"],
  ["///", "Rigbook"],
])("%s becomes %s", (text, expected) => {
  expect(createSafeFileName(text)).toBe(expected);
});

test("a long name fits a 255-byte file name with its extension", () => {
  expect(Buffer.byteLength(`${createSafeFileName("💡".repeat(200))}.json`)).toBeLessThanOrEqual(255);
});
