import { formatFootprints } from "../../../src/domain/catalogue/labels";

test("a few footprints are listed", () => {
  expect(formatFootprints([14, 25])).toBe("14 / 25 ch");
});

test("many footprints are shown as a range", () => {
  expect(formatFootprints([3, 4, 8, 48])).toBe("3–48 ch");
});
