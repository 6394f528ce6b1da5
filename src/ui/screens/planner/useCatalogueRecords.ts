import { useEffect, useState } from "react";
import type { CatalogueService } from "../../../app/catalogue/CatalogueService";
import {
  type CatalogueChange,
  type CatalogueRecord,
  detectCatalogueChange,
} from "../../../domain/dmx/fixtureSnapshot";
import type { FixtureSnapshot } from "../../../domain/dmx/plan";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";

export type CatalogueRecords = ReadonlyMap<string, CatalogueRecord>;

async function loadRecord(catalogue: CatalogueService, fixtureId: string): Promise<CatalogueRecord | null> {
  if (catalogue.getAvailability(fixtureId) === "no_longer_listed") return "removed";
  const fixture = await catalogue.loadStoredFixture(fixtureId).catch(() => null);
  return fixture ?? catalogue.getSummary(fixtureId);
}

/** Returns what the device's catalogue knows of the fixtures of `snapshots`, by fixture ID. Makes no request. */
export function useCatalogueRecords(snapshots: readonly FixtureSnapshot[]): CatalogueRecords {
  const { catalogue } = useServices();
  const catalogueState = useObservable(catalogue.state);
  const [records, setRecords] = useState<CatalogueRecords>(new Map());
  // A string, so that an edit which leaves the set of fixtures unchanged does not reload them.
  const joinedIds = [...new Set(snapshots.flatMap(({ fixtureId }) => fixtureId ?? []))].sort().join(" ");

  useEffect(() => {
    let isCurrent = true;
    async function loadRecords(): Promise<void> {
      const loadedRecords = new Map<string, CatalogueRecord>();
      for (const fixtureId of joinedIds.split(" ").filter(Boolean)) {
        const record = await loadRecord(catalogue, fixtureId);
        if (!isCurrent) return;
        if (record) loadedRecords.set(fixtureId, record);
      }
      setRecords(loadedRecords);
    }
    void loadRecords();
    return () => {
      isCurrent = false;
    };
  }, [catalogue, catalogueState, joinedIds]);

  return records;
}

export function findCatalogueChange(
  snapshot: FixtureSnapshot,
  records: CatalogueRecords,
): CatalogueChange | null {
  const record = snapshot.fixtureId === null ? undefined : records.get(snapshot.fixtureId);
  return record ? detectCatalogueChange(snapshot, record) : null;
}
