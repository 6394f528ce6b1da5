import { UNIVERSE_SIZE } from "../dmx/address";
import { fitsInUniverse } from "../dmx/unitLayout";
import type { DipLayout } from "./dipLayout";
import { encodeAddress, getMaxAddress, type OnSwitches } from "./dipSwitches";

export type DipAddressResult =
  | { readonly isValid: true; readonly address: number; readonly onSwitches: OnSwitches }
  | { readonly isValid: false; readonly message: string };

/** Returns the user text for an `address` above the maximum of `layout`. */
export function describeAddressTooHigh(address: number, layout: DipLayout): string {
  const maxAddress = getMaxAddress(layout);
  if (layout.hasFunctionSwitch) return `With switch 10 as a function switch, the maximum is ${maxAddress}.`;
  if (layout.switchCount === 10) return `The maximum on ten switches is ${maxAddress}.`;
  const fitsTenSwitches = address <= getMaxAddress({ ...layout, switchCount: 10 });
  const limit = `The maximum on nine switches is ${maxAddress}.`;
  return fitsTenSwitches ? `${address} needs ten switches. ${limit}` : limit;
}

/** Validates the text of the address field against `layout`. */
export function parseDipAddress(text: string, layout: DipLayout): DipAddressResult {
  const digits = text.trim();
  if (!/^\d+$/.test(digits)) {
    return { isValid: false, message: `Enter a whole number from 1 to ${getMaxAddress(layout)}.` };
  }
  const address = Number(digits);
  if (address === 0) return { isValid: false, message: "Address 0 is invalid. Addresses start at 1." };
  const onSwitches = encodeAddress(address, layout);
  if (onSwitches === null) return { isValid: false, message: describeAddressTooHigh(address, layout) };
  return { isValid: true, address, onSwitches };
}

/** Returns a caution when the switches can select `address`, but a unit of `footprint` channels cannot use it. */
export function getAddressNote(address: number, footprint: number): string | null {
  if (fitsInUniverse(address, footprint)) return null;
  return address > UNIVERSE_SIZE
    ? `A DMX universe ends at ${UNIVERSE_SIZE}.`
    : `${footprint} channels would end past ${UNIVERSE_SIZE}. Start that unit at 1 in the next universe.`;
}

/** Returns `address + step`, or null when the result is outside the range of `layout`. */
export function stepAddress(address: number | null, step: number, layout: DipLayout): number | null {
  if (address === null) return step > 0 ? 1 : null;
  const nextAddress = address + step;
  return nextAddress >= 1 && nextAddress <= getMaxAddress(layout) ? nextAddress : null;
}
