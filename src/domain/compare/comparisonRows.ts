import type { DmxMode, FixtureDetail } from "../catalogue/fixture";
import { FIXTURE_TYPE_LABELS } from "../catalogue/labels";
import { formatBeamAngle } from "../catalogue/specifications";
import { formatCount } from "../format/numbers";
import { formatLength, formatWatts, formatWeight, NOT_LISTED, type UnitSystem } from "../format/units";
import { getFunctionKey, getValueRangesKey } from "./channelMatching";
import { deriveFeatures, type FixtureFeatures } from "./fixtureFeatures";

export interface ComparisonRow {
  readonly label: string;
  /** One per fixture, in column order. */
  readonly values: readonly string[];
  readonly isFigure: boolean;
  /** Null when the fixtures agree. `values` marks channels that agree in function but not in value ranges. */
  readonly difference: "content" | "values" | null;
}

export interface ComparisonSection {
  readonly title: string;
  readonly note: string | null;
  readonly rows: readonly ComparisonRow[];
}

const NO = "No";
const NONE = "None";

/** Whether `value` states that something is missing, and is therefore shown with less emphasis. */
export function isAbsentValue(value: string): boolean {
  return value === NOT_LISTED || value === NO || value === NONE;
}

function hasVariety(keys: readonly unknown[]): boolean {
  return new Set(keys).size > 1;
}

function createRow(label: string, values: readonly string[], isFigure = false): ComparisonRow {
  const keys = values.map((value) => value.toLowerCase());
  return { label, values, isFigure, difference: hasVariety(keys) ? "content" : null };
}

function compareSpecifications(
  fixtures: readonly FixtureDetail[],
  unitSystem: UnitSystem,
): ComparisonSection {
  const compareText = (label: string, getText: (fixture: FixtureDetail) => string | null): ComparisonRow =>
    createRow(
      label,
      fixtures.map((fixture) => getText(fixture) ?? NOT_LISTED),
    );
  const compareFigure = (label: string, format: (fixture: FixtureDetail) => string): ComparisonRow =>
    createRow(label, fixtures.map(format), true);
  const optionalRows = [
    compareFigure("Beam angle", formatBeamAngle),
    compareText("Light source", (fixture) => fixture.lightSource),
    compareText("DMX connector", (fixture) => fixture.dmxConnector),
    compareText("Power connector", (fixture) => fixture.powerConnector),
  ];
  const rows = [
    compareText("Type", (fixture) => FIXTURE_TYPE_LABELS[fixture.type]),
    compareFigure("Power", (fixture) => formatWatts(fixture.powerW)),
    compareFigure("Weight", (fixture) => formatWeight(fixture.weightKg, unitSystem)),
    compareText("IP rating", (fixture) => fixture.ipRating),
    compareFigure("Width", (fixture) => formatLength(fixture.widthMm, unitSystem)),
    compareFigure("Height", (fixture) => formatLength(fixture.heightMm, unitSystem)),
    compareFigure("Depth", (fixture) => formatLength(fixture.depthMm, unitSystem)),
    ...optionalRows.filter((row) => row.values.some((value) => value !== NOT_LISTED)),
  ];
  return { title: "Specifications", note: null, rows };
}

/** One row per footprint. A row differs when a fixture lacks that footprint, not when mode names differ. */
function compareFootprints(fixtures: readonly FixtureDetail[]): ComparisonSection {
  const footprints = new Set(fixtures.flatMap((fixture) => fixture.modes.map((mode) => mode.footprint)));
  const rows = [...footprints]
    .sort((first, second) => first - second)
    .map((footprint): ComparisonRow => {
      const modeLists = fixtures.map(({ modes }) => modes.filter((mode) => mode.footprint === footprint));
      return {
        label: formatCount(footprint, "channel"),
        values: modeLists.map((modes) => modes.map((mode) => mode.name).join(", ") || NONE),
        isFigure: false,
        difference: modeLists.some((modes) => modes.length === 0) ? "content" : null,
      };
    });
  return { title: "DMX modes", note: null, rows };
}

function compareFeatures(fixtures: readonly FixtureDetail[]): ComparisonSection {
  const featureSets = fixtures.map(deriveFeatures);
  const compareFlag = (label: string, hasFeature: (features: FixtureFeatures) => boolean): ComparisonRow =>
    createRow(
      label,
      featureSets.map((features) => (hasFeature(features) ? "Yes" : NO)),
    );
  return {
    title: "Features",
    note: "What each fixture controls over DMX, read from its channel names. Hand-set controls are not included.",
    rows: [
      createRow(
        "Colour mixing",
        featureSets.map((features) => features.colourSystems.join(" or ") || NO),
      ),
      compareFlag("Zoom", (features) => features.hasZoom),
      compareFlag("Iris", (features) => features.hasIris),
      compareFlag("Gobo wheels", (features) => features.hasGoboWheel),
      compareFlag("Prism", (features) => features.hasPrism),
      compareFlag("Framing", (features) => features.hasFraming),
      compareFlag("16-bit movement", (features) => features.has16BitMovement),
    ],
  };
}

export function compareFixtures(
  fixtures: readonly FixtureDetail[],
  unitSystem: UnitSystem,
): ComparisonSection[] {
  return [
    compareSpecifications(fixtures, unitSystem),
    compareFootprints(fixtures),
    compareFeatures(fixtures),
  ];
}

/** One row per channel number, up to the largest footprint among `modes`. */
export function compareChannels(modes: readonly DmxMode[]): ComparisonSection {
  const rowCount = Math.max(...modes.map((mode) => mode.channels.length));
  const rows = Array.from({ length: rowCount }, (_, index): ComparisonRow => {
    const channels = modes.map((mode) => mode.channels[index]);
    const hasOtherFunction = hasVariety(channels.map((channel) => channel && getFunctionKey(channel)));
    const hasOtherValues = hasVariety(channels.map((channel) => channel && getValueRangesKey(channel)));
    return {
      label: `Channel ${index + 1}`,
      values: channels.map((channel) => channel?.function ?? NONE),
      isFigure: false,
      difference: hasOtherFunction ? "content" : hasOtherValues ? "values" : null,
    };
  });
  return {
    title: "Channel by channel",
    note: null,
    rows,
  };
}

/** Keeps the differing rows, and the sections that have any. */
export function filterDifferences(sections: readonly ComparisonSection[]): ComparisonSection[] {
  return sections
    .map((section) => ({ ...section, rows: section.rows.filter((row) => row.difference !== null) }))
    .filter((section) => section.rows.length > 0);
}

export const DIFFERENCE_LABELS = { content: "Differs", values: "Values differ" } as const;
