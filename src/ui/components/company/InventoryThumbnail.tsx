import type { ReactElement } from "react";
import type { InventoryFixture } from "../../../domain/inventory/inventory";
import { useFixtureSummary } from "../../hooks/useFixtureSummary";
import { FixtureThumbnail } from "../catalogue/FixtureThumbnail";

interface InventoryThumbnailProps {
  readonly fixture: InventoryFixture;
  readonly size?: number;
  readonly backgroundColour?: string;
}

/** The catalogue's thumbnail if the device knows the fixture, and otherwise its illustration. */
export function InventoryThumbnail({ fixture, ...appearance }: InventoryThumbnailProps): ReactElement {
  const summary = useFixtureSummary(fixture.id);
  return (
    <FixtureThumbnail
      fixture={summary ?? { bodyShape: fixture.bodyShape, thumbnailKey: null }}
      {...appearance}
    />
  );
}
