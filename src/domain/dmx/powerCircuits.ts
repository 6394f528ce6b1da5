import type { PlanRow, PowerOptions } from "./plan";

/** Absorbs floating-point error when fractional watts fill a circuit exactly. */
const TOLERANCE_W = 1e-6;

export interface CircuitLoad {
  readonly row: PlanRow;
  readonly unitCount: number;
}

export interface Circuit {
  /** 1-based. */
  readonly number: number;
  readonly loads: readonly CircuitLoad[];
  readonly powerW: number;
  readonly amps: number;
  /** The circuit holds one unit, which alone exceeds the load limit. */
  readonly isOverloaded: boolean;
}

export interface PowerEstimate {
  readonly circuits: readonly Circuit[];
  readonly circuitLimitW: number;
  readonly circuitLimitAmps: number;
  readonly totalAmps: number;
}

/**
 * Fills circuits with whole units in row order, so that neighbouring units share a circuit.
 * Amps are watts ÷ volts (power factor 1). Units without `powerW` are left out.
 */
export function estimatePower(rows: readonly PlanRow[], options: PowerOptions): PowerEstimate {
  const circuitLimitAmps = (options.breakerAmps * options.loadLimitPercent) / 100;
  const circuitLimitW = circuitLimitAmps * options.voltage;
  const countFittingUnits = (loadW: number, unitW: number): number =>
    Math.floor((circuitLimitW + TOLERANCE_W - loadW) / unitW);

  const allocations: { loads: CircuitLoad[]; powerW: number }[] = [];
  for (const row of rows) {
    if (row.powerW === null) continue;
    for (let remainingCount = row.quantity; remainingCount > 0;) {
      let allocation = allocations[allocations.length - 1];
      if (!allocation || countFittingUnits(allocation.powerW, row.powerW) < 1) {
        allocation = { loads: [], powerW: 0 };
        allocations.push(allocation);
      }
      const unitCount = Math.min(
        remainingCount,
        Math.max(1, countFittingUnits(allocation.powerW, row.powerW)),
      );
      allocation.loads.push({ row, unitCount });
      allocation.powerW += unitCount * row.powerW;
      remainingCount -= unitCount;
    }
  }

  const circuits = allocations.map(({ loads, powerW }, index) => ({
    number: index + 1,
    loads,
    powerW,
    amps: powerW / options.voltage,
    isOverloaded: powerW > circuitLimitW + TOLERANCE_W,
  }));
  const totalAmps = circuits.reduce((sum, circuit) => sum + circuit.amps, 0);
  return { circuits, circuitLimitW, circuitLimitAmps, totalAmps };
}
