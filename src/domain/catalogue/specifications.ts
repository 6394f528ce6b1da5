import { formatNumber } from "../format/numbers";
import { formatDimensions, formatWatts, formatWeight, NOT_LISTED, type UnitSystem } from "../format/units";
import type { FixtureDetail } from "./fixture";
import { FIXTURE_TYPE_LABELS } from "./labels";

export interface Specification {
  readonly label: string;
  readonly value: string;
  readonly isFigure: boolean;
}

export function formatBeamAngle({ beamAngleMinDeg, beamAngleMaxDeg }: FixtureDetail): string {
  const angles = [...new Set([beamAngleMinDeg, beamAngleMaxDeg])].filter((angle) => angle !== null);
  return angles.length === 0 ? NOT_LISTED : `${angles.map((angle) => formatNumber(angle, 1)).join("–")}°`;
}

/** The specifications that every fixture shows, listed or not. The dimensions come last. */
export function listMainSpecifications(fixture: FixtureDetail, unitSystem: UnitSystem): Specification[] {
  return [
    { label: "Type", value: FIXTURE_TYPE_LABELS[fixture.type], isFigure: false },
    { label: "Power", value: formatWatts(fixture.powerW), isFigure: true },
    { label: "Weight", value: formatWeight(fixture.weightKg, unitSystem), isFigure: true },
    { label: "IP rating", value: fixture.ipRating ?? NOT_LISTED, isFigure: true },
    { label: "W × H × D", value: formatDimensions(fixture, unitSystem), isFigure: true },
  ];
}

/** The further specifications that the fixture's source gives. */
export function listExtraSpecifications(fixture: FixtureDetail): Specification[] {
  return [
    { label: "Beam angle", value: formatBeamAngle(fixture), isFigure: true },
    { label: "Light source", value: fixture.lightSource ?? NOT_LISTED, isFigure: false },
    { label: "DMX connector", value: fixture.dmxConnector ?? NOT_LISTED, isFigure: false },
    { label: "Power connector", value: fixture.powerConnector ?? NOT_LISTED, isFigure: false },
  ].filter(({ value }) => value !== NOT_LISTED);
}
