import { createFixtureSnapshot, detectCatalogueChange } from "../../../src/domain/dmx/fixtureSnapshot";
import { describeCatalogueChange } from "../../../src/domain/dmx/planLabels";

const mode = { id: "mode-1", name: "Standard", footprint: 16, channels: [] };
const fixture = {
  id: "fixture-1",
  name: "Test spot",
  brandName: "Test brand",
  powerW: 300,
  weightKg: 19,
  modes: [mode],
};
const snapshot = createFixtureSnapshot(fixture, mode);

test("an unchanged fixture has no catalogue change", () => {
  expect(detectCatalogueChange(snapshot, fixture)).toBeNull();
});

test.each(
  [
    [{ ...fixture, modes: [{ ...mode, footprint: 18 }] }, "The catalogue now lists 18 channels (was 16)"],
    [{ ...fixture, modes: [{ ...mode, name: "Basic" }] }, "The catalogue now lists this mode as “Basic”"],
    [{ ...fixture, powerW: 350, weightKg: null }, "The catalogue now lists 350 W and no weight"],
    [
      { ...fixture, modes: [{ ...mode, id: "mode-2" }] },
      "Mode “Standard” was renamed or removed in the catalogue",
    ],
    [{ id: fixture.id, footprints: [18] }, "The catalogue no longer lists a 16-channel mode"],
    ["removed", "No longer listed in the catalogue"],
  ].map(([current, expected]) => ({ current, expected })),
)("a change is reported as: $expected", ({ current, expected }) => {
  expect(describeCatalogueChange(snapshot, detectCatalogueChange(snapshot, current), "metric")).toBe(
    expected,
  );
});
