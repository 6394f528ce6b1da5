import { useEffect, useState } from "react";
import {
  FixtureUnavailableError,
  type FixtureUnavailableReason,
} from "../../../app/catalogue/FixtureUnavailableError";
import type { ComparedFixture } from "../../../app/compare/CompareService";
import type { FixtureDetail } from "../../../domain/catalogue/fixture";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";

export type LoadFailure = FixtureUnavailableReason | "failed";

export interface UnavailableFixture {
  readonly fixture: ComparedFixture;
  readonly reason: LoadFailure;
}

interface ComparedDetails {
  /** True until the first result. Later changes keep the previous result on screen while they load. */
  readonly isLoading: boolean;
  readonly details: readonly FixtureDetail[];
  readonly unavailable: readonly UnavailableFixture[];
  readonly retry: () => void;
}

/** Loads `fixtures`, and again after a sync or download changes one of them and after a change of connection. */
export function useComparedDetails(fixtures: readonly ComparedFixture[]): ComparedDetails {
  const { catalogue, sync } = useServices();
  const isOnline = useObservable(sync.isOnline);
  const versions = useObservable(catalogue.state, () =>
    fixtures.map(({ id }) => catalogue.getFixtureVersion(id)).join(),
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const [loaded, setLoaded] = useState<Pick<ComparedDetails, "details" | "unavailable"> | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const loadFixture = (fixture: ComparedFixture): Promise<FixtureDetail | UnavailableFixture> =>
      catalogue.loadFixture(fixture.id, controller.signal).catch((error: unknown) => ({
        fixture,
        reason: error instanceof FixtureUnavailableError ? error.reason : "failed",
      }));
    void Promise.all(fixtures.map(loadFixture)).then((results) => {
      if (controller.signal.aborted) return;
      setLoaded({
        details: results.filter((result) => "modes" in result),
        unavailable: results.filter((result) => "reason" in result),
      });
    });
    return () => controller.abort();
  }, [catalogue, fixtures, versions, isOnline, attemptCount]);

  return {
    isLoading: loaded === null,
    details: loaded?.details ?? [],
    unavailable: loaded?.unavailable ?? [],
    retry: () => setAttemptCount((count) => count + 1),
  };
}
