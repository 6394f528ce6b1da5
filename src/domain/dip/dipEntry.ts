import { parseDipAddress } from "./dipAddressInput";
import { type DipLayout, isFunctionSwitch } from "./dipLayout";
import { decodeAddress, type OnSwitches, toggleSwitch } from "./dipSwitches";

/**
 * What the user last set on the DIP screen. A change of layout keeps that side and recalculates the
 * other: typed text gets new switches, and set switches get a new address.
 */
export type DipEntry =
  | { readonly source: "switches"; readonly onSwitches: OnSwitches }
  | { readonly source: "text"; readonly text: string; readonly previousSwitches: OnSwitches };

export interface DipReading {
  readonly text: string;
  readonly onSwitches: OnSwitches;
  /** The address of `onSwitches`; null when they are invalid. */
  readonly address: number | null;
  readonly error: string | undefined;
  /** True when `text` was rejected, so that `onSwitches` are those from before it was typed. */
  readonly isRejected: boolean;
}

export function createDipEntry(address: number): DipEntry {
  return { source: "text", text: String(address), previousSwitches: [] };
}

export function readDipEntry(entry: DipEntry, layout: DipLayout): DipReading {
  const storedSwitches = (entry.source === "text" ? entry.previousSwitches : entry.onSwitches).filter(
    (switchNumber) => switchNumber <= layout.switchCount,
  );
  const storedAddress = decodeAddress(storedSwitches, layout);
  const text = entry.source === "text" ? entry.text : String(storedAddress ?? 0);
  const result = parseDipAddress(text, layout);
  if (!result.isValid) {
    const isRejected = entry.source === "text";
    return { text, onSwitches: storedSwitches, address: storedAddress, error: result.message, isRejected };
  }
  const functionSwitches = storedSwitches.filter((switchNumber) => isFunctionSwitch(switchNumber, layout));
  const onSwitches = [...result.onSwitches, ...functionSwitches];
  return { text, onSwitches, address: result.address, error: undefined, isRejected: false };
}

/**
 * Applies a change of the address field. Adding or deleting digits keeps `previousSwitches`, so a
 * rejected "600" restores the switches from before it was typed and not those of "60".
 */
export function typeAddress(entry: DipEntry, text: string, layout: DipLayout): DipEntry {
  const isSameNumber =
    entry.source === "text" && (text.startsWith(entry.text) || entry.text.startsWith(text));
  if (isSameNumber) return { ...entry, text };
  return { source: "text", text, previousSwitches: readDipEntry(entry, layout).onSwitches };
}

/** Makes the switches now showing the ones that rejected text falls back to. */
export function commitDipEntry(entry: DipEntry, layout: DipLayout): DipEntry {
  return entry.source === "text"
    ? { ...entry, previousSwitches: readDipEntry(entry, layout).onSwitches }
    : entry;
}

export function toggleEntrySwitch(entry: DipEntry, switchNumber: number, layout: DipLayout): DipEntry {
  return {
    source: "switches",
    onSwitches: toggleSwitch(readDipEntry(entry, layout).onSwitches, switchNumber),
  };
}
