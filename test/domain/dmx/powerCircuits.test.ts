import fc from "fast-check";

import { DEFAULT_POWER_OPTIONS } from "../../../src/domain/dmx/plan";
import { countUnits } from "../../../src/domain/dmx/planUnits";
import { estimatePower } from "../../../src/domain/dmx/powerCircuits";
import { arbitraryRows, buildRow, PROPERTY_PARAMETERS } from "../../support/planBuilders";

const estimate = (rows, options = {}) =>
  estimatePower(rows.map(buildRow), { ...DEFAULT_POWER_OPTIONS, ...options });
const countCircuitUnits = (circuit) => circuit.loads.reduce((sum, load) => sum + load.unitCount, 0);

test("a 16 A breaker at 230 V and 80% carries 2,944 W", () => {
  expect(estimate([]).circuitLimitW).toBeCloseTo(2944);
});

test("amps are watts divided by volts", () => {
  expect(estimate([{ quantity: 3, powerW: 400 }], { voltage: 120 }).totalAmps).toBeCloseTo(10);
});

test("a unit is never split across circuits", () => {
  expect(estimate([{ quantity: 3, powerW: 1500 }]).circuits.map(countCircuitUnits)).toEqual([1, 1, 1]);
});

test("units that reach the limit exactly share one circuit", () => {
  expect(estimate([{ quantity: 10, powerW: 294.4 }]).circuits).toHaveLength(1);
});

test("consecutive rows share a circuit", () => {
  const { circuits } = estimate([{ powerW: 2000 }, { quantity: 3, powerW: 400 }]);

  expect(circuits.map((circuit) => circuit.powerW)).toEqual([2800, 400]);
});

test("a unit above the limit gets its own circuit, marked as overloaded", () => {
  const { circuits } = estimate([{ powerW: 100 }, { powerW: 5000 }, { powerW: 100 }]);

  expect(circuits.map((circuit) => circuit.isOverloaded)).toEqual([false, true, false]);
});

test("every unit with listed watts is on exactly one circuit", () => {
  fc.assert(
    fc.property(arbitraryRows, (rows) => {
      const unitCounts = estimate(rows).circuits.map(countCircuitUnits);

      expect(unitCounts.reduce((sum, count) => sum + count, 0)).toBe(
        countUnits(rows.filter((row) => row.powerW)),
      );
    }),
    PROPERTY_PARAMETERS,
  );
});

test("no circuit with several units exceeds the limit", () => {
  fc.assert(
    fc.property(arbitraryRows, (rows) => {
      const sharedCircuits = estimate(rows).circuits.filter((circuit) => countCircuitUnits(circuit) > 1);

      expect(sharedCircuits.filter((circuit) => circuit.powerW > 2944)).toEqual([]);
    }),
    PROPERTY_PARAMETERS,
  );
});
