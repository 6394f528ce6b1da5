export const UNIVERSE_SIZE = 512;

/** The highest universe that a user can enter; sACN (ANSI E1.31) numbers universes 1–63,999. */
export const MAX_UNIVERSE = 63_999;

/** Both fields are 1-based. */
export interface DmxAddress {
  readonly universe: number;
  readonly address: number;
}

/** An inclusive span of channels within one universe. */
export interface AddressRange {
  readonly universe: number;
  readonly start: number;
  readonly end: number;
}

/** Pads `address` to three digits: `037`. */
export function formatChannel(address: number): string {
  return String(address).padStart(3, "0");
}

/** `2/001` */
export function formatAddress({ universe, address }: DmxAddress): string {
  return `${universe}/${formatChannel(address)}`;
}

/** `2/001–2/128`, or `2/001` for a range of one channel. */
export function formatAddressRange({ universe, start, end }: AddressRange): string {
  const first = formatAddress({ universe, address: start });
  return start === end ? first : `${first}–${formatAddress({ universe, address: end })}`;
}

export function toAbsoluteAddress({ universe, address }: DmxAddress): number {
  return (universe - 1) * UNIVERSE_SIZE + address;
}

export function countChannels({ start, end }: AddressRange): number {
  return end - start + 1;
}
