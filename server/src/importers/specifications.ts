import type { SourceRecord } from "./sourceRecord.js";
import { collapseWhitespace } from "./text.js";

/** Physical data of a fixture or of one mode, as the file states it: 0, NaN and "" mean unknown. */
export interface Specifications {
  readonly powerW?: number | undefined;
  readonly weightKg?: number | undefined;
  /** Width, height and depth. */
  readonly dimensionsMm?: readonly number[] | undefined;
  /** Every stated angle; the smallest and largest become the zoom range. */
  readonly beamAnglesDeg?: readonly number[] | undefined;
  readonly lightSource?: string | undefined;
  readonly dmxConnector?: string | undefined;
  readonly powerConnector?: string | undefined;
}

type RecordSpecifications = Pick<
  SourceRecord,
  | "powerW"
  | "weightKg"
  | "widthMm"
  | "heightMm"
  | "depthMm"
  | "beamAngleMinDeg"
  | "beamAngleMaxDeg"
  | "lightSource"
  | "dmxConnector"
  | "powerConnector"
>;

const PLACEHOLDER_PATTERN = /^(none|other|unknown|various|n\/?a|[\W0]*)$/i;
const IP_RATING_PATTERN = /(?<![a-z])IP[ -]?(20|23|33|44|54|55|6[4-8])(?![\dxw])/i;

function isKnownFigure(value: number | undefined): value is number {
  return value !== undefined && Number.isFinite(value) && value > 0;
}

function findKnownText(candidates: readonly (string | undefined)[]): string | null {
  const texts = candidates.map((candidate) => collapseWhitespace(candidate ?? ""));
  return texts.find((text) => !PLACEHOLDER_PATTERN.test(text)) ?? null;
}

/** Takes the highest power, because a circuit must carry it, and the first known value of the rest. */
export function combineSpecifications(candidates: readonly Specifications[]): RecordSpecifications {
  const powers = candidates.map(({ powerW }) => powerW).filter(isKnownFigure);
  const dimensions = candidates.find(({ dimensionsMm }) => dimensionsMm?.some(isKnownFigure))?.dimensionsMm;
  const getDimension = (index: number): number | null => [dimensions?.[index]].find(isKnownFigure) ?? null;
  const angles = candidates
    .map(({ beamAnglesDeg = [] }) => beamAnglesDeg.filter(isKnownFigure).sort((left, right) => left - right))
    .find((knownAngles) => knownAngles.length > 0);
  return {
    powerW: powers.toSorted((left, right) => left - right).at(-1) ?? null,
    weightKg: candidates.map(({ weightKg }) => weightKg).find(isKnownFigure) ?? null,
    widthMm: getDimension(0),
    heightMm: getDimension(1),
    depthMm: getDimension(2),
    beamAngleMinDeg: angles?.at(0) ?? null,
    beamAngleMaxDeg: angles?.at(-1) ?? null,
    lightSource: findKnownText(candidates.map(({ lightSource }) => lightSource)),
    dmxConnector: findKnownText(candidates.map(({ dmxConnector }) => dmxConnector)),
    powerConnector: findKnownText(candidates.map(({ powerConnector }) => powerConnector)),
  };
}

/** Reads a rating from the model name. A connector's rating is not the fixture's, so no other field counts. */
export function findIpRating(name: string): string | null {
  const digits = IP_RATING_PATTERN.exec(name)?.[1];
  return digits === undefined ? null : `IP${digits}`;
}
