import { z } from "zod";

export const dipLayoutSchema = z
  .object({
    switchCount: z.literal([9, 10]),
    /** Switch 10 selects a function and adds nothing to the address. No effect on nine switches. */
    hasFunctionSwitch: z.boolean(),
    isRightToLeft: z.boolean(),
    isOnDown: z.boolean(),
    /** All switches off is address 1. */
    countsFromZero: z.boolean(),
  })
  .readonly();

/** How a fixture's DIP switches are arranged and counted. */
export type DipLayout = z.infer<typeof dipLayoutSchema>;
export type SwitchCount = DipLayout["switchCount"];

export const STANDARD_DIP_LAYOUT: DipLayout = {
  switchCount: 9,
  hasFunctionSwitch: false,
  isRightToLeft: false,
  isOnDown: false,
  countsFromZero: false,
};

export const DIP_LAYOUT_OPTIONS = [
  "hasFunctionSwitch",
  "isRightToLeft",
  "isOnDown",
  "countsFromZero",
] as const;
export type DipLayoutOption = (typeof DIP_LAYOUT_OPTIONS)[number];

export const DIP_LAYOUT_OPTION_LABELS: Readonly<Record<DipLayoutOption, string>> = {
  hasFunctionSwitch: "Switch 10 is a function switch",
  isRightToLeft: "Numbered right to left",
  isOnDown: "ON is down",
  countsFromZero: "Counts from zero",
};

const FUNCTION_SWITCH_NUMBER = 10;

/** Sets `switchCount`. Nine switches have no switch 10, so `hasFunctionSwitch` is cleared with them. */
export function setSwitchCount(layout: DipLayout, switchCount: SwitchCount): DipLayout {
  return { ...layout, switchCount, hasFunctionSwitch: switchCount === 10 && layout.hasFunctionSwitch };
}

/** Sets one option. Enabling `hasFunctionSwitch` also selects ten switches. */
export function setLayoutOption(layout: DipLayout, option: DipLayoutOption, isEnabled: boolean): DipLayout {
  const updated = { ...layout, [option]: isEnabled };
  return updated.hasFunctionSwitch ? { ...updated, switchCount: 10 } : updated;
}

export function isFunctionSwitch(switchNumber: number, layout: DipLayout): boolean {
  return layout.hasFunctionSwitch && switchNumber === FUNCTION_SWITCH_NUMBER;
}

/** Returns the switch numbers from left to right, as they appear on the fixture. */
export function listSwitchNumbers(layout: DipLayout): number[] {
  const switchNumbers = Array.from({ length: layout.switchCount }, (_, index) => index + 1);
  return layout.isRightToLeft ? switchNumbers.reverse() : switchNumbers;
}

/** Returns one label for each departure from the standard layout; empty for the standard one. */
export function describeLayoutDifferences(layout: DipLayout): string[] {
  return DIP_LAYOUT_OPTIONS.filter((option) => layout[option]).map(
    (option) => DIP_LAYOUT_OPTION_LABELS[option],
  );
}
