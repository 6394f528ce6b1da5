import { renderDipDrawing } from "../../../src/domain/dip/dipDrawing";
import { setLayoutOption, STANDARD_DIP_LAYOUT } from "../../../src/domain/dip/dipLayout";

/** Returns the levers from left to right: "^" for up and "v" for down. */
function readLevers(markup) {
  const leverPath = /<path d="([^"]*)"\/>/.exec(markup)[1];
  return [...leverPath.matchAll(/M\d+ ([\d.]+)/g)].map(([, y]) => (Number(y) < 1 ? "^" : "v")).join("");
}

describe("renderDipDrawing", () => {
  it("draws the levers of switches 1, 3 and 6 up for 37", () => {
    expect(readLevers(renderDipDrawing(37, STANDARD_DIP_LAYOUT))).toBe("^v^vv^vvv");
  });

  it("inverts the levers when ON is down", () => {
    expect(readLevers(renderDipDrawing(37, { ...STANDARD_DIP_LAYOUT, isOnDown: true }))).toBe("v^v^^v^^^");
  });

  it("mirrors the levers when numbered right to left", () => {
    expect(readLevers(renderDipDrawing(37, { ...STANDARD_DIP_LAYOUT, isRightToLeft: true }))).toBe(
      "vvv^vv^v^",
    );
  });

  it("draws no lever for a function switch", () => {
    const layout = setLayoutOption(STANDARD_DIP_LAYOUT, "hasFunctionSwitch", true);
    expect(readLevers(renderDipDrawing(37, layout))).toHaveLength(9);
  });

  it("gives a note instead of wrong switches for 512 on nine", () => {
    expect(renderDipDrawing(512, STANDARD_DIP_LAYOUT)).toContain("Needs ten address switches");
  });
});
