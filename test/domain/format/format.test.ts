import { formatBytes, formatCount, formatNumber } from "../../../src/domain/format/numbers";
import { formatList } from "../../../src/domain/format/text";
import { formatDimensions, formatWatts, formatWeight } from "../../../src/domain/format/units";

const SIZE = { widthMm: 302, heightMm: 360, depthMm: 254 };

test("thousands are grouped and decimals are not", () => {
  expect(formatNumber(1234567.12345, 4)).toBe("1,234,567.1235");
});

test.each([
  [1, "1 fixture"],
  [1750, "1,750 fixtures"],
])("a count of %i reads %s", (count, expected) => {
  expect(formatCount(count, "fixture")).toBe(expected);
});

test.each([
  [10, "1 kB"],
  [3_240_000, "3.2 MB"],
  [2_000_000_000, "2 GB"],
])("%i bytes read %s", (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test("a list joins its last item with and", () => {
  expect(formatList([1, 3, 6])).toBe("1, 3 and 6");
});

test.each([
  ["metric", "19 kg"],
  ["imperial", "41.9 lb"],
])("a weight in %s units reads %s", (unitSystem, expected) => {
  expect(formatWeight(19, unitSystem)).toBe(expected);
});

test.each([
  ["metric", "302 × 360 × 254 mm"],
  ["imperial", "11.9 × 14.2 × 10 in"],
])("dimensions in %s units read %s", (unitSystem, expected) => {
  expect(formatDimensions(SIZE, unitSystem)).toBe(expected);
});

test("an unknown side is marked and the others are kept", () => {
  expect(formatDimensions({ ...SIZE, heightMm: null }, "metric")).toBe("302 × ? × 254 mm");
});

test("an unknown figure reads Not listed", () => {
  expect(formatWatts(null)).toBe("Not listed");
});
