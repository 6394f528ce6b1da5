import type { DmxMode, FixtureDetail } from "../catalogue/fixture";
import type { UnitSystem } from "../format/units";
import {
  compareChannels,
  compareFixtures,
  type ComparisonSection,
  filterDifferences,
} from "./comparisonRows";
import { findClosestMode, getSwapVerdict, type SwapVerdict } from "./swapVerdict";

export const MIN_COMPARED_FIXTURES = 2;
export const MAX_COMPARED_FIXTURES = 4;

export interface ComparisonOptions {
  readonly unitSystem: UnitSystem;
  readonly isDifferencesOnly: boolean;
  /** The user's choices. A fixture without one gets the mode closest to the first fixture's. */
  readonly modeIdsByFixtureId: Readonly<Record<string, string>>;
}

export interface ComparisonColumn {
  readonly fixture: FixtureDetail;
  readonly mode: DmxMode;
  /** Whether this fixture can replace the first one; null in the first column. */
  readonly verdict: SwapVerdict | null;
}

/** What the Compare screen and its exports show. */
export interface Comparison {
  readonly columns: readonly ComparisonColumn[];
  readonly isDifferencesOnly: boolean;
  readonly overviewSections: readonly ComparisonSection[];
  /** One section, or none when only differences are shown and every channel agrees. */
  readonly channelSections: readonly ComparisonSection[];
}

function createColumns(fixtures: readonly FixtureDetail[], options: ComparisonOptions): ComparisonColumn[] {
  const columns: ComparisonColumn[] = [];
  for (const fixture of fixtures) {
    const patchedMode = columns[0]?.mode;
    const mode =
      fixture.modes.find(({ id }) => id === options.modeIdsByFixtureId[fixture.id]) ??
      (patchedMode ? findClosestMode(patchedMode, fixture.modes) : fixture.modes[0]);
    if (mode === undefined) throw new Error(`Fixture ${fixture.id} has no modes`);
    columns.push({ fixture, mode, verdict: patchedMode ? getSwapVerdict(patchedMode, mode) : null });
  }
  return columns;
}

export function createComparison(fixtures: readonly FixtureDetail[], options: ComparisonOptions): Comparison {
  const { unitSystem, isDifferencesOnly } = options;
  const columns = createColumns(fixtures, options);
  const applyFilter = (sections: ComparisonSection[]): ComparisonSection[] =>
    isDifferencesOnly ? filterDifferences(sections) : sections;
  return {
    columns,
    isDifferencesOnly,
    overviewSections: applyFilter(compareFixtures(fixtures, unitSystem)),
    channelSections: applyFilter([compareChannels(columns.map((column) => column.mode))]),
  };
}

export function formatSwapQuestion(comparison: Comparison): string {
  return `Can it replace ${comparison.columns[0]?.fixture.name} without repatching?`;
}
