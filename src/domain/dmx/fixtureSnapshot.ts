import type { DmxMode, FixtureDetail, FixtureSummary } from "../catalogue/fixture";
import { type FixtureSnapshot, MAX_SNAPSHOT_TEXT_LENGTH } from "./plan";

/** How the catalogue now differs from a row's snapshot. A row changes only when the user adopts `current`. */
export type CatalogueChange =
  | { readonly kind: "fixtureRemoved" }
  /** No mode has the row's `modeId`: the mode was removed, or renamed under a new ID. */
  | { readonly kind: "modeMissing" }
  /** Only the fixture's summary is on the device, and it lists no mode with the row's footprint. */
  | { readonly kind: "footprintMissing" }
  | {
      readonly kind: "factsChanged";
      readonly fields: readonly ComparedField[];
      readonly current: FixtureSnapshot;
    };

const COMPARED_FIELDS = ["footprint", "modeName", "powerW", "weightKg"] as const;
export type ComparedField = (typeof COMPARED_FIELDS)[number];

export function createFixtureSnapshot(fixture: FixtureDetail, mode: DmxMode): FixtureSnapshot {
  return {
    fixtureId: fixture.id,
    modeId: mode.id,
    fixtureName: fixture.name.slice(0, MAX_SNAPSHOT_TEXT_LENGTH),
    brandName: fixture.brandName.slice(0, MAX_SNAPSHOT_TEXT_LENGTH),
    modeName: mode.name.slice(0, MAX_SNAPSHOT_TEXT_LENGTH),
    footprint: mode.footprint,
    powerW: fixture.powerW,
    weightKg: fixture.weightKg,
  };
}

/** What the device knows of a catalogue fixture. */
export type CatalogueRecord = FixtureDetail | FixtureSummary | "removed";

/** Returns null when `snapshot` agrees with the catalogue's record of its fixture. */
export function detectCatalogueChange(
  snapshot: FixtureSnapshot,
  fixture: CatalogueRecord,
): CatalogueChange | null {
  if (fixture === "removed") return { kind: "fixtureRemoved" };
  if (!("modes" in fixture)) {
    return fixture.footprints.includes(snapshot.footprint) ? null : { kind: "footprintMissing" };
  }
  const mode = fixture.modes.find(({ id }) => id === snapshot.modeId);
  if (!mode) return { kind: "modeMissing" };
  const current = createFixtureSnapshot(fixture, mode);
  const fields = COMPARED_FIELDS.filter((field) => current[field] !== snapshot[field]);
  return fields.length > 0 ? { kind: "factsChanged", fields, current } : null;
}
