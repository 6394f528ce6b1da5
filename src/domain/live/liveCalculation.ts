import type { z } from "zod";
import { type DmxAddress, formatAddress, UNIVERSE_SIZE } from "../dmx/address";
import { addressTextSchema, footprintTextSchema } from "../dmx/addressForms";
import { MAX_ROW_QUANTITY } from "../dmx/plan";
import {
  fitsInUniverse,
  fitUnit,
  getLastStartAddress,
  getNextFreeAddress,
  getNextUnitAddress,
  layOutUnits,
} from "../dmx/unitLayout";
import { createIntegerTextSchema } from "../forms/numberText";

export type LiveField = "footprint" | "startAddress" | "count";
export type LiveInput = Readonly<Record<LiveField, string>> & { readonly universe: number };

export interface LiveResult {
  readonly footprint: number;
  readonly units: readonly DmxAddress[];
  readonly nextFree: DmxAddress;
  /** Where one more unit would start; later than `nextFree` when it does not fit there. */
  readonly nextUnit: DmxAddress;
}

export interface LiveCalculation {
  readonly errors: Readonly<Partial<Record<LiveField, string>>>;
  /** Null when any field has an error. */
  readonly result: LiveResult | null;
  /** For a first unit that would end past 512, the start of the next universe. */
  readonly suggestedStart: DmxAddress | null;
}

export const INITIAL_LIVE_INPUT: LiveInput = { footprint: "16", startAddress: "1", count: "1", universe: 1 };

const FIELD_SCHEMAS: Readonly<Record<LiveField, z.ZodType<number, string>>> = {
  footprint: footprintTextSchema,
  startAddress: addressTextSchema,
  count: createIntegerTextSchema(1, MAX_ROW_QUANTITY),
};

function parseField(input: LiveInput, field: LiveField): z.ZodSafeParseResult<number> {
  return FIELD_SCHEMAS[field].safeParse(input[field]);
}

export function calculateLive(input: LiveInput): LiveCalculation {
  const footprint = parseField(input, "footprint");
  const address = parseField(input, "startAddress");
  const count = parseField(input, "count");
  if (!footprint.success || !address.success || !count.success) {
    const errors = {
      footprint: footprint.error?.issues[0]?.message,
      startAddress: address.error?.issues[0]?.message,
      count: count.error?.issues[0]?.message,
    };
    return { errors, result: null, suggestedStart: null };
  }
  return layOutSequence({ universe: input.universe, address: address.data }, footprint.data, count.data);
}

function layOutSequence(start: DmxAddress, footprint: number, count: number): LiveCalculation {
  if (!fitsInUniverse(start.address, footprint)) {
    const lastStart = getLastStartAddress(footprint);
    const startAddress = `${footprint} channels would end past ${UNIVERSE_SIZE}. Start at ${lastStart} or lower.`;
    return { errors: { startAddress }, result: null, suggestedStart: fitUnit(start, footprint) };
  }
  const units = layOutUnits({ start, footprint, count });
  const lastUnit = units[units.length - 1] ?? start;
  const nextFree = getNextFreeAddress(lastUnit, footprint);
  const nextUnit = getNextUnitAddress(lastUnit, footprint);
  return { errors: {}, result: { footprint, units, nextFree, nextUnit }, suggestedStart: null };
}

export function setLiveStart(input: LiveInput, { universe, address }: DmxAddress): LiveInput {
  return { ...input, universe, startAddress: String(address) };
}

/**
 * Returns `input` with `field` one step up or down, or null at the end of its range. The start address
 * steps by the footprint and rolls into the next universe. An invalid field steps up to 1.
 */
export function stepLiveField(input: LiveInput, field: LiveField, direction: 1 | -1): LiveInput | null {
  const value = parseField(input, field).data;
  if (value === undefined) return direction === 1 ? { ...input, [field]: "1" } : null;
  const stepSize = field === "startAddress" ? (parseField(input, "footprint").data ?? 1) : 1;
  if (field === "startAddress" && direction === 1) {
    return setLiveStart(input, getNextUnitAddress({ universe: input.universe, address: value }, stepSize));
  }
  const stepped = { ...input, [field]: String(value + direction * stepSize) };
  return parseField(stepped, field).success ? stepped : null;
}

/** "121" in the first universe, and "2/021" beyond it. */
export function formatShortAddress(address: DmxAddress): string {
  return address.universe === 1 ? String(address.address) : formatAddress(address);
}
