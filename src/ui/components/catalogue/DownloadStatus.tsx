import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DownloadFailure } from "../../../app/catalogue/DownloadService";
import { useHasStoredBrands } from "../../hooks/useBrandListing";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { colours, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { TextButton } from "../controls/TextButton";
import { Notice } from "../feedback/Notice";
import { ProgressBar } from "../feedback/ProgressBar";
import { layoutStyles } from "../layout/ScrollContent";

const FAILURE_MESSAGES: Readonly<Record<DownloadFailure, string>> = {
  connection: "Can't reach Rigbook. Check your connection and retry.",
  storage_full: "This device's storage is full. Free some space and retry.",
  server: "Rigbook's server is having trouble. Retry in a moment.",
  interrupted: "The last download didn't finish.",
};

/** The running or failed download. It goes at the bottom of a screen, so that it moves no control. */
export function DownloadStatus(): ReactElement | null {
  const { downloads } = useServices();
  const percentage = useObservable(downloads.state, (state) =>
    state.status === "downloading" ? Math.floor(state.progress * 100) : null,
  );
  const failure = useObservable(downloads.state, (state) =>
    state.status === "failed" ? state.failure : null,
  );
  const hasBrands = useHasStoredBrands();
  const cancelDownload = (): void => void downloads.cancelDownload();

  if (failure !== null) {
    return (
      <View style={[layoutStyles.readableColumn, styles.notice]}>
        <Notice
          kind="error"
          title="Download failed"
          message={`${FAILURE_MESSAGES[failure]}${hasBrands ? " Finished brands are kept." : ""}`}
        >
          <TextButton label="Dismiss" tone="textSecondary" onPress={cancelDownload} />
          <TextButton label="Retry" icon="refresh" onPress={() => void downloads.retryDownload()} />
        </Notice>
      </View>
    );
  }
  if (percentage === null) return null;
  return (
    <View style={styles.bar}>
      <View style={[layoutStyles.readableColumn, styles.row]}>
        <View style={styles.progress}>
          <View style={styles.labels}>
            <AppText variant="captionStrong">Downloading…</AppText>
            <AppText variant="figureCaption" tone="textSecondary">{`${percentage}%`}</AppText>
          </View>
          <ProgressBar label="Download progress" progress={percentage / 100} />
        </View>
        <TextButton label="Cancel" accessibilityLabel="Cancel download" onPress={cancelDownload} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md },
  bar: { backgroundColor: colours.surface },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.sm },
  progress: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
  labels: { flexDirection: "row", justifyContent: "space-between" },
});
