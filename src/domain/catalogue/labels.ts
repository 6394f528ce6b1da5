import { type DmxMode, type FixtureSource, type FixtureType } from "./fixture";

export const FIXTURE_TYPE_LABELS: Readonly<Record<FixtureType, string>> = {
  moving_head: "Moving head",
  wash: "Wash",
  spot: "Spot",
  beam: "Beam",
  profile: "Profile",
  par: "PAR",
  led_bar: "LED bar",
  strobe: "Strobe",
  other: "Other",
};

export const FIXTURE_SOURCE_LABELS: Readonly<Record<FixtureSource, string>> = {
  editor: "Rigbook editors",
  gdtf: "GDTF file",
  ofl: "Open Fixture Library",
  qlcplus: "QLC+",
};

const MAX_LISTED_FOOTPRINTS = 2;

/** Formats ascending `footprints` as "14 / 25 ch", or as a range such as "3–48 ch" when there are many. */
export function formatFootprints(footprints: readonly number[]): string {
  return footprints.length > MAX_LISTED_FOOTPRINTS
    ? `${footprints[0]}–${footprints[footprints.length - 1]} ch`
    : `${footprints.join(" / ")} ch`;
}

/** "Standard · 16 ch" */
export function formatModeLabel({ name, footprint }: Pick<DmxMode, "name" | "footprint">): string {
  return `${name} · ${formatFootprints([footprint])}`;
}
