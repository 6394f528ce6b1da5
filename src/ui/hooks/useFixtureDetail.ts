import { useEffect, useState } from "react";
import {
  FixtureUnavailableError,
  type FixtureUnavailableReason,
} from "../../app/catalogue/FixtureUnavailableError";
import type { FixtureDetail } from "../../domain/catalogue/fixture";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export type FixtureLoad =
  | { readonly status: "loading" }
  | { readonly status: "ready"; readonly fixture: FixtureDetail }
  | { readonly status: FixtureUnavailableReason | "failed" };

const LOADING: FixtureLoad = { status: "loading" };

/** Loads the fixture, and again when a sync or download changes it or the connection changes. */
export function useFixtureDetail(fixtureId: string): FixtureLoad & { readonly retry: () => void } {
  const { catalogue, sync } = useServices();
  const version = useObservable(catalogue.state, () => catalogue.getFixtureVersion(fixtureId));
  const isOnline = useObservable(sync.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{ fixtureId: string; load: FixtureLoad } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    catalogue.loadFixture(fixtureId, controller.signal).then(
      (fixture) => {
        if (!controller.signal.aborted) setOutcome({ fixtureId, load: { status: "ready", fixture } });
      },
      (error: unknown) => {
        if (controller.signal.aborted) return;
        const status = error instanceof FixtureUnavailableError ? error.reason : "failed";
        // An online-only fixture stays on screen when the connection drops.
        setOutcome((current) =>
          current?.fixtureId === fixtureId && current.load.status === "ready" && status !== "no_longer_listed"
            ? current
            : { fixtureId, load: { status } },
        );
      },
    );
    return () => controller.abort();
  }, [catalogue, fixtureId, version, isOnline, attemptCount]);

  function retry(): void {
    setOutcome(null);
    setAttemptCount((count) => count + 1);
  }

  return { ...(outcome?.fixtureId === fixtureId ? outcome.load : LOADING), retry };
}
