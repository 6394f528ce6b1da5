import type { FixtureAvailability } from "../../app/catalogue/CatalogueService";
import type { FixtureSummary } from "../../domain/catalogue/fixture";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

/** Returns null when the index lacks the fixture, or there is no index yet. */
export function useFixtureSummary(fixtureId: string): FixtureSummary | null {
  const { catalogue } = useServices();
  return useObservable(catalogue.state, () => catalogue.getSummary(fixtureId));
}

export function useFixtureAvailability(fixtureId: string): FixtureAvailability {
  const { catalogue } = useServices();
  return useObservable(catalogue.state, () => catalogue.getAvailability(fixtureId));
}
