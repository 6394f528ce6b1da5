import type { BodyShape, SourceRecord } from "./sourceRecord.js";

export interface ImplausibleFigure {
  readonly message: string;
  /** The fields that the finding puts in doubt, set to null. */
  readonly correction: Partial<SourceRecord>;
}

type Bounds = readonly [min: number, max: number];

const POWER_W: Bounds = [2, 25_000];
const MOVING_LIGHT_POWER_W: Bounds = [2, 4_000];
const WEIGHT_KG: Bounds = [0.02, 250];
const SIDE_MM: Bounds = [2, 10_000];
/** For the bodies that are never long or flat. */
const COMPACT_SIDE_MM: Bounds = [25, 1_500];
/** Weight over the bounding box. Solid aluminium is 2.7 kg/l. */
const DENSITY_KG_PER_L: Bounds = [0.015, 2.5];
/** Above this the dimensions are centimetres or inches, and the weight is not in doubt. */
const WRONG_UNIT_DENSITY_KG_PER_L = 15;
const BEAM_ANGLE_DEG: Bounds = [0, 360];

const MOVING_BODIES: readonly (BodyShape | null)[] = ["moving_spot", "moving_beam", "moving_wash", "scanner"];
const COMPACT_BODIES: readonly (BodyShape | null)[] = [...MOVING_BODIES, "par", "fresnel", "hazer"];

const NO_DIMENSIONS = { widthMm: null, heightMm: null, depthMm: null };

function isOutside(value: number | null, [min, max]: Bounds): boolean {
  return value !== null && (value < min || value > max);
}

function calculateDensity({ weightKg, widthMm, heightMm, depthMm }: SourceRecord): number | null {
  return weightKg && widthMm && heightMm && depthMm
    ? (weightKg * 1e6) / (widthMm * heightMm * depthMm)
    : null;
}

export function findImplausibleFigures(record: SourceRecord): ImplausibleFigure[] {
  const { bodyShape, powerW, weightKg, widthMm, heightMm, depthMm, beamAngleMaxDeg } = record;
  const sides = [widthMm, heightMm, depthMm];
  const size = `${sides.map((side) => side ?? "?").join(" × ")} mm`;
  const sideBounds = COMPACT_BODIES.includes(bodyShape) ? COMPACT_SIDE_MM : SIDE_MM;
  const density = calculateDensity(record);
  const findings: ImplausibleFigure[] = [];
  const addFinding = (subject: string, correction: Partial<SourceRecord>): void => {
    findings.push({ message: `implausible ${subject}`, correction });
  };

  if (isOutside(powerW, MOVING_BODIES.includes(bodyShape) ? MOVING_LIGHT_POWER_W : POWER_W)) {
    addFinding(`power of ${powerW} W`, { powerW: null });
  }
  if (isOutside(beamAngleMaxDeg, BEAM_ANGLE_DEG)) {
    addFinding(`beam angle of ${beamAngleMaxDeg}°`, { beamAngleMinDeg: null, beamAngleMaxDeg: null });
  }
  const isWeightImplausible = isOutside(weightKg, WEIGHT_KG);
  const isSizeImplausible =
    sides.some((side) => isOutside(side, sideBounds)) ||
    (!isWeightImplausible && (density ?? 0) > WRONG_UNIT_DENSITY_KG_PER_L);
  if (isWeightImplausible) addFinding(`weight of ${weightKg} kg`, { weightKg: null });
  if (isSizeImplausible) addFinding(`dimensions of ${size}`, NO_DIMENSIONS);
  if (!isWeightImplausible && !isSizeImplausible && isOutside(density, DENSITY_KG_PER_L)) {
    addFinding(`weight of ${weightKg} kg for dimensions of ${size}`, { weightKg: null, ...NO_DIMENSIONS });
  }
  return findings;
}

/** Sets every implausible figure to null. An editor's figures are deliberate and stay. */
export function removeImplausibleFigures(record: SourceRecord): SourceRecord {
  if (record.source === "editor") return record;
  return findImplausibleFigures(record).reduce(
    (result, { correction }) => ({ ...result, ...correction }),
    record,
  );
}
