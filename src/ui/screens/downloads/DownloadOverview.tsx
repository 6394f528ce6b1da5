import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Brand, BrandSizes } from "../../../domain/catalogue/CatalogueIndex";
import { formatBytes } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { DownloadEverythingButton } from "../../components/catalogue/DownloadEverythingButton";
import { SwitchRow } from "../../components/controls/SwitchRow";
import { Notice } from "../../components/feedback/Notice";
import { useAction } from "../../hooks/useAction";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { StorageCard } from "./StorageCard";

interface DownloadOverviewProps {
  readonly hasTwoColumns: boolean;
  readonly brands: readonly Brand[];
  /** Null until the server has been reached. */
  readonly listedBrands: readonly (Brand & BrandSizes)[] | null;
}

function describeManuals(listedBrands: DownloadOverviewProps["listedBrands"]): string {
  const byteCount = listedBrands?.reduce((sum, { manualBytes }) => sum + manualBytes, 0);
  const explanation = "Manuals that you open are always kept.";
  return byteCount ? `${formatBytes(byteCount)} for all brands. ${explanation}` : explanation;
}

/** A component of its own, because it changes with every brand that a download finishes. */
function SizeEstimate({ listedBrands }: Pick<DownloadOverviewProps, "listedBrands">): ReactElement {
  const { catalogue, downloads, sync } = useServices();
  const isOnline = useObservable(sync.isOnline);
  const estimate = useObservable(catalogue.state, ({ storedBrands }) => {
    const byteCount = listedBrands
      ?.filter(({ id }) => !storedBrands.has(id))
      .reduce((sum, brand) => sum + downloads.getDownloadByteCount(brand), 0);
    return byteCount ? `About ${formatBytes(byteCount)}, photos included` : null;
  });
  return (
    <AppText variant="caption" tone="textSecondary" style={styles.estimate}>
      {isOnline ? estimate : "You're offline. Connect to download more."}
    </AppText>
  );
}

/** The controls for the catalogue as a whole. */
export function DownloadOverview({
  hasTwoColumns,
  brands,
  listedBrands,
}: DownloadOverviewProps): ReactElement {
  const { catalogue, downloads } = useServices();
  const { includesManuals, isEverything } = useObservable(downloads.settings);
  const hasAllBrands = useObservable(catalogue.state, ({ storedBrands }) =>
    brands.every(({ id }) => storedBrands.has(id)),
  );

  const setIncludesManuals = useAction((value: boolean) => downloads.setIncludesManuals(value));

  return (
    <View style={[styles.overview, hasTwoColumns && styles.columns]}>
      <View style={hasTwoColumns && styles.column}>
        <StorageCard brands={brands} />
      </View>
      <View style={[styles.controls, hasTwoColumns && styles.column]}>
        {isEverything && hasAllBrands ? (
          <Notice
            kind="success"
            title="Everything is downloaded"
            message="New fixtures and corrections arrive whenever you're online."
          />
        ) : (
          <View style={styles.action}>
            <DownloadEverythingButton />
            <SizeEstimate listedBrands={listedBrands} />
          </View>
        )}
        <SwitchRow
          label="Include manuals"
          description={describeManuals(listedBrands)}
          value={includesManuals}
          onChange={(value) => void setIncludesManuals.run(value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, padding: spacing.md },
  columns: { flexDirection: "row", gap: spacing.xl },
  column: { flex: 1 },
  controls: { gap: spacing.md },
  action: { gap: spacing.sm },
  estimate: { textAlign: "center" },
});
