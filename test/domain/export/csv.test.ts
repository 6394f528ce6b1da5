import { formatCsv } from "../../../src/domain/export/csv";

const formatField = (value) => formatCsv([[value]]).slice(1, -2);

test("a file starts with a byte order mark and ends each record with CRLF", () => {
  expect(
    formatCsv([
      ["Universe", "Address"],
      [2, 1],
    ]),
  ).toBe("\uFEFFUniverse,Address\r\n2,1\r\n");
});

test.each([
  ["LX1, stage left", '"LX1, stage left"'],
  ['PAR 8"', '"PAR 8"""'],
  ["two\nlines", '"two\nlines"'],
  ["a;=1+1", '"a;=1+1"'],
])("%j is quoted", (text, expected) => {
  expect(formatField(text)).toBe(expected);
});

test.each(["=1+1", "+44", "-3", "@SUM(A1)", "\tx", "\rx"])("%j gets a leading apostrophe", (text) => {
  expect(formatField(text).replace(/^"|"$/g, "")).toBe(`'${text}`);
});

test("a negative number stays a number", () => {
  expect(formatField(-3)).toBe("-3");
});

test("null is an empty field", () => {
  expect(formatField(null)).toBe("");
});
