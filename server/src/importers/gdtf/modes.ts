import { type DefinitionChannel, type DefinitionMode, getResolution, UNUSED_CHANNEL } from "../definition.js";
import type { ExpansionBudget } from "../ExpansionBudget.js";
import { ImportError } from "../ImportError.js";
import { findChild, findChildren, type XmlElement } from "../xml.js";
import { type GdtfChannel, readChannel, type Wheels } from "./channels.js";
import { listGeometryOccurrences, type ReferencePath, resolveBreak } from "./geometry.js";

export interface ModeContext {
  readonly topLevelGeometries: ReadonlyMap<string | undefined, XmlElement>;
  readonly wheels: Wheels;
  readonly budget: ExpansionBudget;
}

interface ChannelInstance {
  readonly channel: GdtfChannel;
  readonly path: ReferencePath;
}

interface Slot {
  readonly breakNumber: number;
  /** 1-based within the break. */
  readonly offset: number;
  readonly channel: DefinitionChannel;
}

const BYTE_SUFFIXES = ["", " fine", " ultra fine"];

function listChannelInstances(mode: XmlElement, context: ModeContext): ChannelInstance[] {
  const { topLevelGeometries, wheels, budget } = context;
  const pathsByName = listGeometryOccurrences(
    topLevelGeometries.get(mode.attributes.Geometry),
    topLevelGeometries,
    budget,
  );
  return findChildren(findChild(mode, "DMXChannels"), "DMXChannel")
    .map((element) => readChannel(element, wheels))
    .filter(({ offsets }) => offsets.length > 0)
    .flatMap((channel) => {
      // A channel whose geometry is outside the mode's tree still occupies its slots.
      const paths = pathsByName.get(channel.geometryName) ?? [[]];
      budget.reserveItems(paths.length * channel.offsets.length);
      return paths.map((path) => ({ channel, path }));
    });
}

/** A name that occurs several times in the mode is prefixed with its reference or geometry: "Pixel 2 Red". */
function listSlots({ channel, path }: ChannelInstance, isNameRepeated: boolean): Slot[] {
  const { name, offsets, defaultBytes, valueRanges, geometryName = "" } = channel;
  const { breakNumber, shift } = resolveBreak(channel.breakText, path);
  const prefix = path.length > 0 ? path.map((reference) => reference.name).join(" ") : geometryName;
  return offsets.map((offset, byteIndex) => ({
    breakNumber,
    offset: offset + shift,
    channel:
      name === null
        ? UNUSED_CHANNEL
        : {
            function: `${isNameRepeated ? `${prefix} ` : ""}${name}${BYTE_SUFFIXES[byteIndex] ?? ` byte ${byteIndex + 1}`}`,
            defaultValue: defaultBytes[byteIndex] ?? null,
            resolution: getResolution({ isFine: byteIndex > 0, hasFineByte: offsets.length > 1 }),
            valueRanges: byteIndex === 0 ? valueRanges : UNUSED_CHANNEL.valueRanges,
          },
  }));
}

/** Lays the breaks end to end in numerical order. A break's size is its highest slot. */
function layOutBreaks(
  slots: readonly Slot[],
  budget: ExpansionBudget,
): { channels: DefinitionChannel[]; overlapCount: number } {
  const breaks = new Map<number, Map<number, DefinitionChannel>>();
  let overlapCount = 0;
  for (const { breakNumber, offset, channel } of slots.toSorted(
    (left, right) => left.breakNumber - right.breakNumber,
  )) {
    const channelsByOffset = breaks.get(breakNumber) ?? new Map<number, DefinitionChannel>();
    breaks.set(breakNumber, channelsByOffset);
    if (channelsByOffset.has(offset)) overlapCount += 1;
    else channelsByOffset.set(offset, channel);
  }
  const channels = [...breaks.values()].flatMap((channelsByOffset) => {
    const size = [...channelsByOffset.keys()].reduce((highest, offset) => Math.max(highest, offset));
    budget.reserveItems(size);
    return Array.from({ length: size }, (_, index) => channelsByOffset.get(index + 1) ?? UNUSED_CHANNEL);
  });
  return { channels, overlapCount };
}

export function readMode(element: XmlElement, context: ModeContext): DefinitionMode & { warnings: string[] } {
  const name = element.attributes.Name ?? "";
  const instances = listChannelInstances(element, context);
  const countsByName = new Map<string | null, number>();
  for (const { channel } of instances)
    countsByName.set(channel.name, (countsByName.get(channel.name) ?? 0) + 1);

  const slots = instances.flatMap((instance) =>
    listSlots(instance, countsByName.get(instance.channel.name) !== 1),
  );
  const invalidSlot = slots.find(
    ({ breakNumber, offset }) => !Number.isInteger(breakNumber) || !Number.isInteger(offset) || offset < 1,
  );
  if (invalidSlot) {
    throw new ImportError(
      `mode "${name}": channel "${invalidSlot.channel.function}" has an invalid Offset or DMXBreak`,
    );
  }
  const { channels, overlapCount } = layOutBreaks(slots, context.budget);
  const warnings =
    overlapCount > 0
      ? [`mode "${name}" assigns ${overlapCount} of its slots twice; the first channel is kept`]
      : [];
  return { name, channels, warnings };
}
