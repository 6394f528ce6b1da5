import type { ComponentType } from "react";
import { formatCount, formatNumber } from "../../../domain/format/numbers";
import { sumQuantities } from "../../../domain/inventory/inventory";
import { listNewLocationNames } from "../../../domain/stockImport/importPlan";
import type { IconName } from "../../components/Icon";
import { FixtureSection } from "./FixtureSection";
import { LocationSection } from "./LocationSection";
import { ProblemSection } from "./ProblemSection";
import type { ReviewSectionProps } from "./ReviewList";
import { RowSection } from "./RowSection";
import type { ImportPlan } from "./useImportPlan";

export interface ReviewSection {
  readonly title: string;
  readonly icon: IconName;
  readonly status: string;
  readonly needsAttention: boolean;
  readonly Content: ComponentType<ReviewSectionProps>;
}

/** "Problems" is listed only when the file has some. */
export function listReviewSections({ preview, choices, includedRows }: ImportPlan): ReviewSection[] {
  const openNameCount = choices.fixtures.filter((choice) => choice === null).length;
  const isLocationMissing = choices.locations.some(({ name }) => name === "");
  const newLocationCount = listNewLocationNames(choices).length;
  const locationStatus = newLocationCount > 0 ? `${formatNumber(newLocationCount)} new` : "All known";
  const sections: ReviewSection[] = [
    {
      title: "Fixtures",
      icon: "spotlight-beam",
      status: openNameCount > 0 ? `${formatNumber(openNameCount)} to match` : "All settled",
      needsAttention: openNameCount > 0,
      Content: FixtureSection,
    },
    {
      title: "Locations",
      icon: "map-marker-outline",
      status: isLocationMissing ? "1 to choose" : locationStatus,
      needsAttention: isLocationMissing,
      Content: LocationSection,
    },
    {
      title: "Stock",
      icon: "format-list-checks",
      status: formatCount(sumQuantities(includedRows), "unit"),
      needsAttention: false,
      Content: RowSection,
    },
  ];
  if (preview.problems.length === 0) return sections;
  const status = formatCount(preview.problems.length, "row");
  return [
    ...sections,
    {
      title: "Problems",
      icon: "alert-circle-outline",
      status,
      needsAttention: true,
      Content: ProblemSection,
    },
  ];
}
