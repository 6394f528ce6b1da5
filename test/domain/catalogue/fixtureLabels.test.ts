import { formatFootprints, formatWatts } from "../../../src/domain/catalogue/fixtureLabels";

test("watts have a thousands separator", () => {
  expect(formatWatts(1225)).toBe("1,225 W");
});

test("a few footprints are listed", () => {
  expect(formatFootprints([14, 25])).toBe("14 / 25 ch");
});

test("many footprints are shown as a range", () => {
  expect(formatFootprints([3, 4, 8, 48])).toBe("3–48 ch");
});
