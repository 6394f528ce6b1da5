import { MAX_LABEL_LENGTH } from "../limits.js";
import type { ValueRange } from "../sourceRecord.js";
import { normalizeName, splitPascalCase } from "../text.js";
import { selectColours } from "../valueRanges.js";
import type { OflCapability } from "./schema.js";
import { findSlot, type SlotDescription } from "./wheels.js";

/** The properties that hold a quantity, in the order in which a label lists them. */
const QUANTITY_PROPERTIES = [
  "colorTemperature",
  "brightness",
  "angle",
  "horizontalAngle",
  "verticalAngle",
  "distance",
  "openPercent",
  "frostIntensity",
  "insertion",
  "fogOutput",
  "parameter",
  "speed",
  "shakeSpeed",
  "shakeAngle",
  "duration",
  "time",
  "soundSensitivity",
  "hold",
];

/** Names the quantities that could be mistaken for a capability's main one. */
const QUANTITY_PREFIXES: Readonly<Partial<Record<string, string>>> = {
  horizontalAngle: "horizontal",
  verticalAngle: "vertical",
  shakeAngle: "angle",
  duration: "duration",
  soundSensitivity: "sensitivity",
  hold: "hold",
};

/** The types and keywords whose words differ from their identifiers. */
const TERMS = new Map([
  ["Open", "Shutter open"],
  ["Closed", "Shutter closed"],
  ["RampUpDown", "Ramp up and down"],
  ["ColorJump", "Colour jump"],
  ["ColorFade", "Colour fade"],
  ["ColorPreset", "Colour preset"],
  ["ColorTemperature", "Colour temperature"],
  ["PanContinuous", "Continuous pan"],
  ["TiltContinuous", "Continuous tilt"],
  ["PanTiltSpeed", "Pan/tilt speed"],
  ["WheelSlotRotation", "Rotation"],
  ["WheelShake", "Shake"],
]);

/** For these types the comment is the name of the range ("Lamp on"), and the type adds nothing to it. */
const COMMENT_NAMED_TYPES = new Set(["ColorPreset", "Maintenance", "Generic", "EffectParameter"]);

function getText(capability: OflCapability, property: string): string | undefined {
  const value = capability[property];
  return typeof value === "string" || typeof value === "number"
    ? String(value).slice(0, MAX_LABEL_LENGTH)
    : undefined;
}

/** Returns a property's value, or its distinct `Start` and `End` values. */
function listValues(capability: OflCapability, property: string): string[] {
  const values = ["", "Start", "End"].flatMap((suffix) => getText(capability, property + suffix) ?? []);
  return [...new Set(values)];
}

function formatUnit(value: string): string {
  return value
    .replace(/(?<=\d)deg$/, "°")
    .replace(/(?<=\d)m\^3\/min$/, " m³/min")
    .replace(/(?<=\d)(Hz|bpm|rpm|ms|s|m|lm|K)$/, " $1");
}

/** Returns "slow to fast CW" or "1 to 25 Hz": a unit or direction that both ends share is written once. */
function formatQuantity(capability: OflCapability, property: string): string | undefined {
  const [start, end] = listValues(capability, property).map(formatUnit);
  if (start === undefined || end === undefined) return start;
  const suffix = / \S+$/.exec(start)?.[0];
  return `${suffix && end.endsWith(suffix) ? start.slice(0, -suffix.length) : start} to ${end}`;
}

function listQuantities(capability: OflCapability, subject: string): string[] {
  return QUANTITY_PROPERTIES.flatMap((property) => {
    const quantity = formatQuantity(capability, property);
    if (quantity === undefined) return [];
    const prefix = QUANTITY_PREFIXES[property];
    return prefix && !subject.toLowerCase().includes(prefix) ? `${prefix} ${quantity}` : quantity;
  });
}

function getTerm(keyword: string): string {
  return TERMS.get(keyword) ?? splitPascalCase(keyword);
}

function getSubject(capability: OflCapability, slotLabel: string): string {
  const { type } = capability;
  if (slotLabel) return type === "WheelSlot" ? slotLabel : `${slotLabel} ${getTerm(type).toLowerCase()}`;
  const blade = getText(capability, "blade");
  if (blade) return `Blade ${blade.toLowerCase()} ${type === "BladeRotation" ? "rotation" : "insertion"}`;
  const keyword = getText(capability, "shutterEffect") ?? getText(capability, "effectPreset");
  return (
    getText(capability, "effectName") ??
    getText(capability, "color") ??
    getText(capability, "fogType") ??
    getTerm(keyword ?? type)
  );
}

function isPlainControl(capability: OflCapability): boolean {
  const isLevel = ["Intensity", "ColorIntensity", "Generic"].includes(capability.type);
  return (
    isLevel &&
    !capability.dmxRange &&
    !capability.comment &&
    listValues(capability, "brightness").length === 0
  );
}

/**
 * Returns a label such as "Strobe, 1 to 25 Hz, random" and the colours that the capability selects.
 * The label is empty for a plain level over the whole channel, which the channel's name already describes.
 */
export function describeCapability(
  capability: OflCapability,
  wheelSlots: readonly SlotDescription[],
): Pick<ValueRange, "label" | "colours"> {
  if (isPlainControl(capability)) return { label: "", colours: [] };
  const { type, comment = "", colors = [], colorsStart = [], colorsEnd = [] } = capability;
  const slots = listValues(capability, "slotNumber").map((slotNumber) =>
    findSlot(wheelSlots, Number(slotNumber)),
  );
  const isNamedByComment = comment !== "" && COMMENT_NAMED_TYPES.has(type);
  const subject = isNamedByComment
    ? comment
    : getSubject(capability, slots.map(({ label }) => label).join(" to "));
  const summary = [
    subject,
    ...listQuantities(capability, subject),
    ...(capability.randomTiming === true ? ["random"] : []),
    ...(capability.soundControlled === true && !/sound|music/i.test(subject) ? ["sound controlled"] : []),
  ].join(", ");
  const isCommentRedundant = isNamedByComment || normalizeName(summary).includes(normalizeName(comment));
  const colours = [...colors, ...colorsStart, ...colorsEnd, ...slots.flatMap((slot) => slot.colours)];
  return {
    label: isCommentRedundant ? summary : `${summary} (${comment})`,
    colours: [...new Set(selectColours(colours))],
  };
}
