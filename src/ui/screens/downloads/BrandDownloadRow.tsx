import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Brand, BrandSizes } from "../../../domain/catalogue/CatalogueIndex";
import { formatBytes, formatCount } from "../../../domain/format/numbers";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { SwitchIndicator } from "../../components/controls/SwitchRow";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { useBrandDownload } from "../../hooks/useBrandDownload";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { useBrandByteCount } from "./useStorageUsage";

interface BrandDownloadRowProps {
  readonly brand: Brand;
  /** Unknown until the server has been reached. */
  readonly sizes: BrandSizes | undefined;
}

export const BrandDownloadRow = memo(function BrandDownloadRow(props: BrandDownloadRowProps): ReactElement {
  const { brand, sizes } = props;
  const { downloads } = useServices();
  const { status, toggleDownload } = useBrandDownload(brand);
  const progress = useObservable(downloads.state, () => downloads.getBrandProgress(brand.id));
  const downloadByteCount = useObservable(
    downloads.settings,
    () => sizes && downloads.getDownloadByteCount(sizes),
  );
  const storedByteCount = useBrandByteCount(brand.id);

  const statusLabels = {
    none: downloadByteCount === undefined ? "Online only" : `${formatBytes(downloadByteCount)} to download`,
    queued: "Waiting…",
    downloading: "Downloading…",
    done: `${formatBytes(storedByteCount)} on this device`,
    failed: "Download failed",
  };
  const isOn = status !== "none" && status !== "failed";
  return (
    <View style={styles.row}>
      <SummaryRow
        label={brand.name}
        description={`${formatCount(brand.fixtureCount, "fixture")} · ${statusLabels[status]}`}
        icon={status === "failed" ? "alert-circle-outline" : undefined}
        tone={status === "failed" ? "error" : undefined}
        toggle={{ role: "switch", isChecked: isOn }}
        trailing={<SwitchIndicator isOn={isOn} />}
        onPress={toggleDownload}
      />
      {status === "downloading" && (
        <View style={styles.progress}>
          <ProgressBar label={`${brand.name} download progress`} progress={progress} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  // Fills the gap under the row, so that the list does not shift when a download starts.
  progress: { position: "absolute", left: spacing.md, right: spacing.md, bottom: spacing.xs },
});
