import { assertWithinLimit, MAX_NAME_LENGTH } from "../limits.js";
import type { ValueRange } from "../sourceRecord.js";
import { splitPascalCase } from "../text.js";
import { getByte, MAX_DMX_VALUE, scaleToCoarseSpan, selectColours } from "../valueRanges.js";
import { findChild, findChildren, type XmlElement } from "../xml.js";
import { convertCieToHex } from "./colour.js";

export interface GdtfChannel {
  readonly geometryName: string | undefined;
  /** A break number, or "Overwrite". */
  readonly breakText: string;
  /** 1-based slots, most significant byte first. Empty for a virtual channel. */
  readonly offsets: readonly number[];
  /** Null for a channel that has no function. */
  readonly name: string | null;
  /** One per offset. */
  readonly defaultBytes: readonly (number | null)[];
  readonly valueRanges: readonly ValueRange[];
}

/** The slots of each wheel, by wheel name. */
export type Wheels = ReadonlyMap<string | undefined, readonly XmlElement[]>;

interface DmxValue {
  readonly value: number;
  readonly byteCount: number;
  readonly isShifted: boolean;
}

const UNUSED_ATTRIBUTES = ["", "NoFeature", "Dummy"];

/** The suffixes of the `ColorAdd_` and `ColorSub_` attributes. */
const COLOUR_NAMES = new Map(
  Object.entries({
    R: "Red",
    G: "Green",
    B: "Blue",
    C: "Cyan",
    M: "Magenta",
    Y: "Yellow",
    RY: "Amber",
    GY: "Lime",
    GC: "Blue-green",
    BC: "Light blue",
    BM: "Purple",
    RM: "Pink",
    W: "White",
    WW: "Warm white",
    CW: "Cool white",
    UV: "UV",
  }),
);

/** Turns "ColorAdd_R" into "Red" and "Gobo1PosRotate" into "Gobo 1 pos rotate". */
function formatAttribute(attribute: string): string {
  const colourName = COLOUR_NAMES.get(/^Color(?:Add|Sub)_(\w+)$/.exec(attribute)?.[1] ?? "");
  return colourName ?? splitPascalCase(attribute).replace(/(?<=[a-z])(?=[\dA-Z])|(?<=\d)(?=[A-Z])|_/g, " ");
}

/** A DMXValue is `value/byteCount`, with an `s` suffix when it widens by shifting and not by mirroring. */
function readDmxValue(text: string | undefined): DmxValue | null {
  const [, value, byteCount, suffix] = /^(\d+)\/([1-4])(s?)$/.exec(text ?? "") ?? [];
  return value ? { value: Number(value), byteCount: Number(byteCount), isShifted: suffix === "s" } : null;
}

function getDefaultByte(dmxValue: DmxValue | null, byteIndex: number): number | null {
  if (!dmxValue || dmxValue.value >= 256 ** dmxValue.byteCount) return null;
  const { value, byteCount, isShifted } = dmxValue;
  return isShifted && byteIndex >= byteCount ? 0 : getByte(value, byteCount, byteIndex % byteCount);
}

function readCoarseStart({ attributes }: XmlElement): number {
  const { value, byteCount } = readDmxValue(attributes.DMXFrom) ?? { value: 0, byteCount: 1 };
  return scaleToCoarseSpan(value, value, byteCount).from;
}

function getFunctionName({ attributes }: XmlElement): string {
  return attributes.Name || formatAttribute(attributes.Attribute ?? "");
}

/** Lists where each named channel set starts. The function's own name covers the values between them. */
function listRangeStarts(channelFunction: XmlElement, wheels: Wheels): Omit<ValueRange, "to">[] {
  const { Attribute: attribute = "", Wheel: wheelName } = channelFunction.attributes;
  const slots = attribute.startsWith("Color") ? (wheels.get(wheelName) ?? []) : [];
  const start = {
    from: readCoarseStart(channelFunction),
    label: getFunctionName(channelFunction),
    colours: [],
  };
  const setStarts = findChildren(channelFunction, "ChannelSet").map((set) => ({
    from: Math.max(start.from, readCoarseStart(set)),
    label: set.attributes.Name || start.label,
    colours: selectColours([
      convertCieToHex(slots[Number(set.attributes.WheelSlotIndex) - 1]?.attributes.Color ?? ""),
    ]),
  }));
  return [start, ...setStarts];
}

function readValueRanges(functions: readonly XmlElement[], wheels: Wheels): ValueRange[] {
  const hasAlternatives = functions.some((current, index) => {
    const previous = functions[index - 1];
    return previous && current.attributes.ModeMaster && readCoarseStart(current) <= readCoarseStart(previous);
  });
  if (hasAlternatives) {
    const names = [...new Set(functions.map(getFunctionName))].join(", ");
    return [{ from: 0, to: MAX_DMX_VALUE, label: `Depends on another channel: ${names}`, colours: [] }];
  }
  // Of several starts at one value the last is the most specific. Neighbours that read the same are one range.
  const starts = functions
    .flatMap((channelFunction) => listRangeStarts(channelFunction, wheels))
    .sort((left, right) => left.from - right.from)
    .filter((start, index, all) => start.from !== all[index + 1]?.from)
    .filter(
      ({ label, colours }, index, all) =>
        label !== all[index - 1]?.label || colours[0] !== all[index - 1]?.colours[0],
    );
  return starts.map((start, index) => ({ ...start, to: (starts[index + 1]?.from ?? MAX_DMX_VALUE + 1) - 1 }));
}

export function readChannel(element: XmlElement, wheels: Wheels): GdtfChannel {
  const { Geometry, DMXBreak = "1", Offset = "", InitialFunction = "", Default } = element.attributes;
  const offsets = ["", "None"].includes(Offset) ? [] : Offset.split(",").map(Number);
  const attribute = findChild(element, "LogicalChannel")?.attributes.Attribute ?? "";
  const functions = findChildren(element, "LogicalChannel").flatMap((logical) =>
    findChildren(logical, "ChannelFunction"),
  );
  const initialFunction =
    functions.find(({ attributes }) => InitialFunction.endsWith(`.${attributes.Name}`)) ?? functions[0];
  // GDTF 1.0 states the default on the channel, later versions on each function.
  const defaultValue = readDmxValue(Default ?? initialFunction?.attributes.Default);
  assertWithinLimit(attribute.length, MAX_NAME_LENGTH, "the length of an attribute's name");
  const isUnused = UNUSED_ATTRIBUTES.includes(attribute);
  return {
    geometryName: Geometry,
    breakText: DMXBreak,
    offsets,
    name: isUnused ? null : formatAttribute(attribute),
    defaultBytes: offsets.map((_offset, byteIndex) => getDefaultByte(defaultValue, byteIndex)),
    valueRanges: isUnused ? [] : readValueRanges(functions, wheels),
  };
}
