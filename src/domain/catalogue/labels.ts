import type { FixtureSource, FixtureType } from "./fixture";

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
