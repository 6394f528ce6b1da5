import { renderFixtureSheet } from "../../../src/domain/catalogue/fixtureSheet";
import { buildFixture, buildMode } from "../../support/compareBuilders";

function renderSheet({ name = "Test spot", startAddress = null, unitSystem = "metric" }) {
  const mode = buildMode(["Dimmer", "Strobe"]);
  return renderFixtureSheet({
    fixture: buildFixture(name, { weightKg: 10 }),
    mode,
    startAddress,
    unitSystem,
  });
}

test("a start address adds each channel's DMX address", () => {
  expect(renderSheet({ startAddress: 101 })).toMatch(/>102<\/td><td[^>]*>Strobe</);
});

test("the sheet follows the unit preference", () => {
  expect(renderSheet({ unitSystem: "imperial" })).toContain("22 lb");
});

test("markup in a fixture's name stays text", () => {
  expect(renderSheet({ name: "<img src=x>" })).not.toContain("<img");
});
