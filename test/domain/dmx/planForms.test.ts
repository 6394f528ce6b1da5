import {
  createCustomFixtureFormSchema,
  rowFormSchema,
  toRowFormValues,
} from "../../../src/domain/dmx/planForms";
import { buildRow } from "../../support/planBuilders";

const row = buildRow({ position: "LX1", firstFixtureNumber: 101, gapChannels: 2 });

test("a row is unchanged by passing through its form", () => {
  expect({ ...rowFormSchema.parse(toRowFormValues(row)), id: row.id }).toEqual(row);
});

test.each([
  ["startAddress", ""],
  ["startAddress", "0"],
  ["startAddress", "513"],
  ["startAddress", "1.5"],
  ["startAddress", "abc"],
  ["startAddress", "498"],
  ["quantity", "1000"],
  ["universe", "0"],
  ["firstFixtureNumber", "x"],
  ["position", "x".repeat(41)],
])("%s %j is an error on that field alone", (field, text) => {
  const { issues } = rowFormSchema.safeParse({ ...toRowFormValues(row), [field]: text }).error;

  expect(issues.map((issue) => issue.path)).toEqual([[field]]);
});

test("a custom fixture needs only a name and a footprint", () => {
  const fixture = createCustomFixtureFormSchema("metric").parse({
    name: " Hazer ",
    footprint: "2",
    powerW: "",
    weight: "",
  });

  expect(fixture).toMatchObject({
    fixtureId: null,
    fixtureName: "Hazer",
    footprint: 2,
    powerW: null,
    weightKg: null,
  });
});

test("a custom fixture's weight in pounds is stored in kilograms", () => {
  const fixture = createCustomFixtureFormSchema("imperial").parse({
    name: "Hazer",
    footprint: "2",
    powerW: "",
    weight: "22",
  });

  expect(fixture.weightKg).toBeCloseTo(9.98);
});
