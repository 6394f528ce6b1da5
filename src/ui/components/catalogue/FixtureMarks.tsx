import type { ReactElement } from "react";
import { useFixtureAvailability } from "../../hooks/useFixtureSummary";
import { Badge } from "../Badge";
import { FavouriteMark } from "./FavouriteMark";
import { OwnedQuantityBadge } from "../company/OwnedQuantityBadge";

/** The marks that follow a fixture's brand and type in every list. */
export function FixtureMarks({ fixtureId }: { readonly fixtureId: string }): ReactElement {
  const availability = useFixtureAvailability(fixtureId);
  return (
    <>
      <FavouriteMark fixtureId={fixtureId} />
      <OwnedQuantityBadge fixtureId={fixtureId} />
      {availability === "online_only" && <Badge label="Online only" tone="link" />}
      {availability === "no_longer_listed" && <Badge label="No longer listed" tone="error" />}
    </>
  );
}
