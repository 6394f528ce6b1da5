import { type DefinitionChannel, getResolution, UNUSED_CHANNEL } from "../definition.js";
import type { ExpansionBudget } from "../ExpansionBudget.js";
import { ImportError } from "../ImportError.js";
import type { ValueRange } from "../sourceRecord.js";
import { getByte, MAX_DMX_VALUE, scaleToCoarseSpan } from "../valueRanges.js";
import { describeCapability } from "./capabilities.js";
import { type Matrix, substitutePixelKey } from "./matrix.js";
import type { OflCapability, OflChannel, OflFixture } from "./schema.js";
import { describeSlots, type SlotDescription } from "./wheels.js";

/** An available channel, or a template channel applied to one pixel or pixel group. */
interface ChannelInstance {
  readonly key: string;
  readonly name: string;
  readonly channel: OflChannel;
  /** Replaces `$pixelKey` in a text of the channel. */
  readonly resolveText: (text: string) => string;
}

/** One byte of a channel. `byteIndex` 0 is the coarse byte. */
interface ChannelByte {
  readonly instance: ChannelInstance;
  readonly byteIndex: number;
}

/** A slot whose function depends on the value of the `trigger` channel. */
interface SwitchingChannel {
  readonly trigger: ChannelInstance;
  /** The key in `switchChannels`, before `$pixelKey` is replaced. */
  readonly alias: string;
}

interface Slot extends Omit<DefinitionChannel, "resolution"> {
  /** The bytes that the slot can carry: one, or each target of a switching channel. */
  readonly bytes: readonly ChannelByte[];
}

/** Returns the width in bytes of the DMX values that the file states for the channel. */
function getValueByteCount({ dmxValueResolution, fineChannelAliases }: OflChannel): number {
  return dmxValueResolution ? Number.parseInt(dmxValueResolution, 10) / 8 : fineChannelAliases.length + 1;
}

function getDefaultValue(channel: OflChannel): number | undefined {
  const { defaultValue } = channel;
  if (typeof defaultValue !== "string") return defaultValue;
  return Math.floor((Number.parseFloat(defaultValue) / 100) * (256 ** getValueByteCount(channel) - 1));
}

/** OFL widens a value by repeating its last byte, so an 8-bit 127 is 127 on the fine channel too. */
function getDefaultByte({ instance: { channel }, byteIndex }: ChannelByte): number | null {
  const value = getDefaultValue(channel);
  const byteCount = getValueByteCount(channel);
  if (value === undefined || value >= 256 ** byteCount) return null;
  return getByte(value, byteCount, Math.min(byteIndex, byteCount - 1));
}

function listCapabilities({ capability, capabilities }: OflChannel): readonly OflCapability[] {
  return capability ? [capability] : capabilities;
}

/** Resolves the channel keys of an OFL fixture's modes. */
export class ChannelIndex {
  private readonly targetsByKey = new Map<string, ChannelByte | SwitchingChannel>();
  private readonly slotsByKey = new Map<string, Slot>();
  private readonly wheelsByName: ReadonlyMap<string, readonly SlotDescription[]>;

  constructor(
    fixture: OflFixture,
    matrix: Matrix,
    private readonly budget: ExpansionBudget,
  ) {
    this.wheelsByName = new Map(
      Object.entries(fixture.wheels).map(([name, { slots }]) => [name, describeSlots(slots)]),
    );
    const pixelKeys = [...matrix.pixels.map(({ key }) => key), ...matrix.groupKeys];
    for (const [key, channel] of Object.entries(fixture.templateChannels)) {
      for (const pixelKey of pixelKeys)
        this.addChannel(key, channel, (text) => substitutePixelKey(text, pixelKey));
    }
    // Added last, because an available channel overrides the template channel of the same key.
    for (const [key, channel] of Object.entries(fixture.availableChannels))
      this.addChannel(key, channel, (text) => text);
  }

  /** `keys` are the slots of one mode in order. Null is an unused slot. */
  resolveChannels(keys: readonly (string | null)[]): DefinitionChannel[] {
    const slots = keys.map((key) => (key === null ? { ...UNUSED_CHANNEL, bytes: [] } : this.getSlot(key)));
    const isFine = ({ bytes }: Slot): boolean =>
      bytes.length > 0 && bytes.every(({ byteIndex }) => byteIndex > 0);
    const refinedKeys = new Set(
      slots.filter(isFine).flatMap(({ bytes }) => bytes.map(({ instance }) => instance.key)),
    );
    return slots.map((slot) => ({
      function: slot.function,
      defaultValue: slot.defaultValue,
      resolution: getResolution({
        isFine: isFine(slot),
        hasFineByte: slot.bytes.some(({ instance }) => refinedKeys.has(instance.key)),
      }),
      valueRanges: slot.valueRanges,
    }));
  }

  private addChannel(key: string, channel: OflChannel, resolveText: ChannelInstance["resolveText"]): void {
    const instance = { key: resolveText(key), name: resolveText(channel.name ?? key), channel, resolveText };
    const switchingAliases = Object.keys(channel.capabilities[0]?.switchChannels ?? {});
    this.budget.reserveItems(1 + switchingAliases.length);
    for (const [byteIndex, byteKey] of [key, ...channel.fineChannelAliases].entries()) {
      this.targetsByKey.set(resolveText(byteKey), { instance, byteIndex });
    }
    for (const alias of switchingAliases)
      this.targetsByKey.set(resolveText(alias), { trigger: instance, alias });
  }

  private getSlot(key: string): Slot {
    const target = this.targetsByKey.get(key);
    if (!target) throw new ImportError(`a mode refers to the undefined channel "${key}"`);
    const slot =
      this.slotsByKey.get(key) ??
      ("trigger" in target ? this.buildSwitchingSlot(key, target) : this.buildByteSlot(key, target));
    this.slotsByKey.set(key, slot);
    return slot;
  }

  private buildByteSlot(key: string, byte: ChannelByte): Slot {
    const isCoarse = byte.byteIndex === 0;
    return {
      function: isCoarse ? byte.instance.name : key,
      defaultValue: getDefaultByte(byte),
      valueRanges: isCoarse ? this.listValueRanges(byte.instance) : [],
      bytes: [byte],
    };
  }

  /** No target's value ranges hold at all times, so the slot's one range names the trigger and the targets. */
  private buildSwitchingSlot(key: string, { trigger, alias }: SwitchingChannel): Slot {
    const { capabilities } = trigger.channel;
    this.budget.reserveItems(capabilities.length);
    const findByte = (capability: OflCapability | undefined): ChannelByte | undefined => {
      const targetKey = capability?.switchChannels?.[alias];
      const target =
        typeof targetKey === "string" ? this.targetsByKey.get(trigger.resolveText(targetKey)) : undefined;
      return target && "instance" in target ? target : undefined;
    };
    const bytes = [...new Set(capabilities.flatMap((capability) => findByte(capability) ?? []))];
    const triggerDefault = getDefaultValue(trigger.channel) ?? 0;
    const defaultByte = findByte(
      capabilities.find(({ dmxRange }) => dmxRange && triggerDefault <= dmxRange[1]),
    );
    const targetNames = bytes.map(({ instance, byteIndex }) =>
      byteIndex > 0 ? `${instance.name} fine` : instance.name,
    );
    const label = `Depends on ${trigger.name}: ${targetNames.join(", ")}`;
    return {
      function: key,
      defaultValue: defaultByte ? getDefaultByte(defaultByte) : null,
      valueRanges: [{ from: 0, to: MAX_DMX_VALUE, label, colours: [] }],
      bytes,
    };
  }

  private listValueRanges({ name, channel, resolveText }: ChannelInstance): ValueRange[] {
    const capabilities = listCapabilities(channel);
    this.budget.reserveItems(capabilities.length);
    const byteCount = getValueByteCount(channel);
    return capabilities.map((capability) => {
      const [from, to] = capability.dmxRange ?? [0, 256 ** byteCount - 1];
      const [wheelName = name] = [capability.wheel ?? []].flat();
      const { label, colours } = describeCapability(
        capability,
        this.wheelsByName.get(resolveText(wheelName)) ?? [],
      );
      return { ...scaleToCoarseSpan(from, to, byteCount), label: resolveText(label), colours };
    });
  }
}
