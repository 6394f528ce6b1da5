import { useEffect, useMemo, useState } from "react";
import { CatalogueIndex } from "../../domain/catalogue/CatalogueIndex";
import type { FixtureSummary } from "../../domain/catalogue/fixture";
import { hasFilters, type SearchFilters } from "../../domain/search/filters";
import { searchFixtures } from "../../domain/search/searchFixtures";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export interface FixtureSearch {
  /** The device's matches and those that only the server has. */
  readonly fixtures: readonly FixtureSummary[];
  readonly terms: readonly string[];
  readonly isCorrected: boolean;
  /** "skipped" without a connection or a query, and for a list of given fixtures. */
  readonly onlineStatus: "skipped" | "searching" | "done" | "failed";
}

interface OnlineQuery {
  readonly text: string;
  readonly filters: SearchFilters;
  /** The server's answer is compared with this index, so it is stale once the index changes. */
  readonly index: CatalogueIndex | null;
}

interface OnlineAnswer {
  readonly query: OnlineQuery;
  /** Null if the request failed. */
  readonly fixtures: readonly FixtureSummary[] | null;
}

/** Returns null until the server has answered `query`. */
function useOnlineAnswer(query: OnlineQuery | null): OnlineAnswer | null {
  const { catalogue } = useServices();
  const [answer, setAnswer] = useState<OnlineAnswer | null>(null);
  useEffect(() => {
    if (!query) return;
    const controller = new AbortController();
    void catalogue
      .searchOnline(query.text, query.filters, controller.signal)
      .catch(() => null)
      .then((fixtures) => {
        if (!controller.signal.aborted) setAnswer({ query, fixtures });
      });
    return () => controller.abort();
  }, [catalogue, query]);
  return answer?.query === query ? answer : null;
}

/** Searches the device at once, and adds the server's matches when they arrive. */
export function useFixtureSearch(
  text: string,
  filters: SearchFilters,
  fixtureIds: ReadonlySet<string> | undefined,
): FixtureSearch {
  const { catalogue, sync } = useServices();
  const index = useObservable(catalogue.state, (state) => state.index);
  const isOnline = useObservable(sync.isOnline);

  const isOnlineNeeded = isOnline && !fixtureIds && (text !== "" || hasFilters(filters));
  const onlineQuery = useMemo(
    () => (isOnlineNeeded ? { text, filters, index } : null),
    [isOnlineNeeded, text, filters, index],
  );
  const answer = useOnlineAnswer(onlineQuery);
  const onlineFixtures = answer?.fixtures?.length ? answer.fixtures : null;

  const local = useMemo(
    () => searchFixtures((index ?? CatalogueIndex.EMPTY).entries, { text, filters, fixtureIds }),
    [index, text, filters, fixtureIds],
  );
  const fixtures = useMemo(() => {
    const localFixtures = local.entries.map(({ summary }) => summary);
    if (!onlineFixtures) return localFixtures;
    // A corrected spelling is a guess, and the server may have the name as it was typed.
    return local.isCorrected ? [...onlineFixtures, ...localFixtures] : [...localFixtures, ...onlineFixtures];
  }, [local, onlineFixtures]);

  const answerStatus = answer?.fixtures ? "done" : "failed";
  const pendingStatus = onlineQuery ? "searching" : "skipped";
  return {
    fixtures,
    terms: local.terms,
    isCorrected: local.isCorrected && !onlineFixtures,
    onlineStatus: answer ? answerStatus : pendingStatus,
  };
}
