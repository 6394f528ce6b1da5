import { formatList } from "../format/text";
import { type DipLayout, isFunctionSwitch } from "./dipLayout";

/** The numbers of the switches that are on, in ascending order. */
export type OnSwitches = readonly number[];

function getAddressSwitchCount(layout: DipLayout): number {
  return layout.hasFunctionSwitch ? 9 : layout.switchCount;
}

/** The address with every switch off. */
function getBaseAddress(layout: DipLayout): number {
  return layout.countsFromZero ? 1 : 0;
}

/** Returns what switch `switchNumber` adds to the address when on: 2^(n−1), or 0 for a function switch. */
export function getSwitchValue(switchNumber: number, layout: DipLayout): number {
  return isFunctionSwitch(switchNumber, layout) ? 0 : 2 ** (switchNumber - 1);
}

export function getMaxAddress(layout: DipLayout): number {
  return getBaseAddress(layout) + 2 ** getAddressSwitchCount(layout) - 1;
}

/** Returns the address that `onSwitches` select, or null when they sum to the invalid address 0. */
export function decodeAddress(onSwitches: OnSwitches, layout: DipLayout): number | null {
  const address = onSwitches.reduce(
    (sum, switchNumber) => sum + getSwitchValue(switchNumber, layout),
    getBaseAddress(layout),
  );
  return address === 0 ? null : address;
}

/** Returns the switches that select `address`, or null when `layout` cannot represent it. */
export function encodeAddress(address: number, layout: DipLayout): OnSwitches | null {
  if (!Number.isInteger(address) || address < 1 || address > getMaxAddress(layout)) return null;
  const bits = address - getBaseAddress(layout);
  return Array.from({ length: getAddressSwitchCount(layout) }, (_, index) => index + 1).filter(
    (switchNumber) => (bits & getSwitchValue(switchNumber, layout)) !== 0,
  );
}

export function toggleSwitch(onSwitches: OnSwitches, switchNumber: number): OnSwitches {
  return onSwitches.includes(switchNumber)
    ? onSwitches.filter((onSwitch) => onSwitch !== switchNumber)
    : [...onSwitches, switchNumber].sort((first, second) => first - second);
}

/** Formats the switches as "Switches 1, 3 and 6 on". */
export function describeSwitches(onSwitches: OnSwitches): string {
  if (onSwitches.length === 0) return "All switches off";
  return `${onSwitches.length === 1 ? "Switch" : "Switches"} ${formatList(onSwitches)} on`;
}

/** Formats the arithmetic as "1 + 4 + 32 = 37", with a last term of 1 when `layout` counts from zero. */
export function formatAddressSum(onSwitches: OnSwitches, layout: DipLayout): string {
  const values = onSwitches.map((switchNumber) => getSwitchValue(switchNumber, layout)).filter(Boolean);
  const switchSum = values.length === 0 ? "0" : values.join(" + ");
  const address = decodeAddress(onSwitches, layout) ?? 0;
  return layout.countsFromZero ? `(${switchSum}) + 1 = ${address}` : `${switchSum} = ${address}`;
}

/** Printed in place of the switches when `encodeAddress` returns null. */
export const TOO_FEW_SWITCHES_LABEL = "Needs ten address switches";
