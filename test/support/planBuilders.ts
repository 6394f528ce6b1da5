import fc from "fast-check";

import {
  DEFAULT_AUTO_ADDRESS_OPTIONS,
  DEFAULT_POWER_OPTIONS,
  type Plan,
  type PlanRow,
} from "../../src/domain/dmx/plan";

let rowCount = 0;

export function buildRow(overrides: Partial<PlanRow> = {}): PlanRow {
  return {
    id: `row-${++rowCount}`,
    fixtureId: null,
    modeId: null,
    fixtureName: "Test fixture",
    brandName: "",
    modeName: "",
    footprint: 16,
    powerW: null,
    weightKg: null,
    quantity: 1,
    universe: 1,
    startAddress: 1,
    gapChannels: 0,
    position: "",
    firstFixtureNumber: null,
    isLocked: false,
    isSameAddress: false,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: "plan-1",
    name: "Test plan",
    createdAt: "2027-01-01T00:00:00.000Z",
    updatedAt: "2027-01-01T00:00:00.000Z",
    rows: [],
    autoAddressOptions: DEFAULT_AUTO_ADDRESS_OPTIONS,
    powerOptions: DEFAULT_POWER_OPTIONS,
    ...overrides,
  };
}

export const PROPERTY_PARAMETERS = { seed: 512, numRuns: 300 };

/** Rows crowded into three universes, so that overlaps, spills and first units past 512 are all common. */
export const arbitraryRows = fc.array(
  fc
    .record({
      footprint: fc.oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 512 })),
      quantity: fc.integer({ min: 1, max: 20 }),
      universe: fc.integer({ min: 1, max: 3 }),
      startAddress: fc.integer({ min: 1, max: 512 }),
      gapChannels: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 60 })),
      powerW: fc.option(fc.integer({ min: 1, max: 5000 })),
      isLocked: fc.boolean(),
      isSameAddress: fc.boolean(),
    })
    .map(buildRow),
  { maxLength: 12, size: "max" },
);
