import { formatBytes } from "../../src/domain/formatBytes";

test.each([
  [0, "0 kB"],
  [1, "1 kB"],
  [999_000, "999 kB"],
  [999_001, "1.0 MB"],
  [3_440_000, "3.4 MB"],
  [250_400_000, "250 MB"],
  [999_900_000, "1.0 GB"],
])("%d bytes read as %s", (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
