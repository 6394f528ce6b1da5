import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../../domain/format/numbers";
import { formatProgress } from "../../../domain/live/unitTicks";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { useDialogs } from "../../hooks/useDialogs";
import { colours, spacing } from "../../theme/theme";

interface WalkthroughHeaderProps {
  readonly planName: string;
  readonly tickedCount: number;
  readonly unitCount: number;
  readonly onClose: () => void;
  readonly onClearTicks: () => void;
  /** Undefined when the units are already listed beside the switches. */
  readonly onShowUnits?: () => void;
}

export function WalkthroughHeader(props: WalkthroughHeaderProps): ReactElement {
  const { planName, tickedCount, unitCount, onClose, onClearTicks, onShowUnits } = props;
  const { confirmAction } = useDialogs();
  const isComplete = unitCount > 0 && tickedCount === unitCount;

  async function confirmClearTicks(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Clear all ticks?",
      message: `${formatCount(tickedCount, "unit")} in ${planName} will no longer be marked as set. The plan itself doesn't change.`,
      confirmLabel: "Clear ticks",
      isDestructive: true,
    });
    if (isConfirmed) onClearTicks();
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon="close" label="Close plan" onPress={onClose} />
        <View style={styles.titles}>
          <AppText variant="strong" numberOfLines={1}>
            {planName}
          </AppText>
          <AppText variant="caption" tone={isComplete ? "success" : "textSecondary"}>
            {formatProgress(tickedCount, unitCount)}
          </AppText>
        </View>
        {onShowUnits && <IconButton icon="format-list-checks" label="All units" onPress={onShowUnits} />}
        <IconButton
          icon="restart"
          label="Clear all ticks"
          isDisabled={tickedCount === 0}
          onPress={confirmClearTicks}
        />
      </View>
      <View style={styles.progress}>
        <ProgressBar label="Units set" progress={tickedCount / Math.max(unitCount, 1)} tone="success" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colours.divider },
  row: { flexDirection: "row", alignItems: "center", padding: spacing.xs },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
