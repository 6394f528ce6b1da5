import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { BODY_SHAPES } from "../../../src/domain/catalogue/fixture";
import { DRAWINGS } from "../../../src/ui/illustrations/drawings";
import { FixtureIllustration } from "../../../src/ui/illustrations/FixtureIllustration";

const MAX_PATH_COUNT = 12;

describe("FixtureIllustration", () => {
  it.each(BODY_SHAPES)("draws %s with few enough paths for a list row", (bodyShape) => {
    render(<FixtureIllustration bodyShape={bodyShape} size={56} />);
    expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(MAX_PATH_COUNT);
  });

  it("has a different drawing for every body shape", () => {
    expect(new Set(Object.values(DRAWINGS)).size).toBe(BODY_SHAPES.length);
  });
});
