import type { z } from "zod";
import { getLastStartAddress } from "../dmx/unitLayout";
import { createIntegerTextSchema } from "../forms/numberText";
import type { Channel, ChannelResolution, DmxMode, ValueRange } from "./fixture";

export const RESOLUTION_LABELS: Readonly<Record<ChannelResolution, string | null>> = {
  "8bit": null,
  "16bit_coarse": "coarse",
  "16bit_fine": "fine",
};

export function createStartAddressSchema(mode: DmxMode): z.ZodType<number, string> {
  return createIntegerTextSchema(1, getLastStartAddress(mode.footprint), "The mode has to end by 512.");
}

export function getChannelAddress(channel: Channel, startAddress: number): number {
  return startAddress + channel.number - 1;
}

/** "9–12", or "255" for a single value. */
export function formatValueSpan({ from, to }: ValueRange): string {
  return from === to ? String(from) : `${from}–${to}`;
}
