import { capitalizeText, splitPascalCase } from "../text.js";
import type { OflWheelSlot } from "./schema.js";

export interface SlotDescription {
  readonly label: string;
  readonly colours: readonly string[];
}

/** Turns the reference "gobos/biohazard-2" into "biohazard 2". Numeric gobo codes name nothing. */
function getResourceName(resource: OflWheelSlot["resource"]): string | undefined {
  if (typeof resource !== "string") return resource?.name;
  const name = resource
    .slice(resource.lastIndexOf("/") + 1)
    .replace(/^\d{4,}-?/, "")
    .replaceAll("-", " ");
  return name === "" ? undefined : capitalizeText(name);
}

/** `ordinal` is the slot's 1-based position among the wheel's slots of the same type. */
function getSlotLabel(slot: OflWheelSlot, ordinal: number): string {
  switch (slot.type) {
    case "Color":
      return [slot.name, slot.colorTemperature].filter(Boolean).join(" ") || `Colour ${ordinal}`;
    case "Gobo": {
      const name = slot.name ?? getResourceName(slot.resource);
      if (name === undefined) return `Gobo ${ordinal}`;
      return /gobo/i.test(name) ? name : `Gobo ${ordinal}: ${name}`;
    }
    case "Prism":
      return slot.name ?? (slot.facets ? `${slot.facets}-facet prism` : `Prism ${ordinal}`);
    case "Iris":
    case "Frost":
      return `${slot.type} ${slot.openPercent ?? slot.frostIntensity ?? ""}`.trim();
    case "AnimationGoboStart":
      return `${slot.name ?? `Animation ${ordinal}`} start`;
    case "AnimationGoboEnd":
      return `Animation ${ordinal} end`;
    default:
      return slot.name ?? splitPascalCase(slot.type);
  }
}

export function describeSlots(slots: readonly OflWheelSlot[]): SlotDescription[] {
  const countsByType = new Map<string, number>();
  return slots.map((slot) => {
    const ordinal = (countsByType.get(slot.type) ?? 0) + 1;
    countsByType.set(slot.type, ordinal);
    return { label: getSlotLabel(slot, ordinal), colours: slot.colors };
  });
}

/** Slot numbers are 1-based and wrap around the wheel. A fraction selects the split between two slots. */
export function findSlot(slots: readonly SlotDescription[], slotNumber: number): SlotDescription {
  const selectedSlots = [...new Set([Math.floor(slotNumber), Math.ceil(slotNumber)])].map(
    (number) => slots.at((number - 1) % slots.length) ?? { label: `Slot ${number}`, colours: [] },
  );
  return {
    label: selectedSlots.map(({ label }) => label).join(" / "),
    colours: selectedSlots.flatMap(({ colours }) => colours),
  };
}
