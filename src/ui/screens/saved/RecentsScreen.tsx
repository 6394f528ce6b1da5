import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { RecentView } from "../../../app/recents/RecentService";
import { formatCount } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { TextButton } from "../../components/controls/TextButton";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { useToast } from "../../components/feedback/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useFocusedObservable } from "../../hooks/useFocusedObservable";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { FindFixtureButton } from "./FindFixtureButton";
import { SavedFixtureList } from "./SavedFixtureList";

export function RecentsScreen(): ReactElement {
  const { recents } = useServices();
  const views = useFocusedObservable(recents.state);
  const { confirmAction } = useDialogs();
  const showToast = useToast();

  const restoreView = useAction((view: RecentView, index: number) => recents.insertView(view, index));
  const removeView = useAction(async (view: RecentView, index: number) => {
    await recents.removeView(view.fixture.id);
    showToast({
      message: `${view.fixture.name} removed from Recents`,
      action: { label: "Undo", onPress: () => restoreView.run(view, index) },
    });
  });
  const clearHistory = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Clear history?",
      message: `This removes ${formatCount(views.length, "fixture")} from Recents. Your favourites stay.`,
      confirmLabel: "Clear history",
      isDestructive: true,
    });
    if (isConfirmed) await recents.clearHistory();
  });

  if (views.length === 0) {
    return (
      <StatusMessage
        icon="history"
        title="Nothing viewed yet"
        message="The last 100 fixtures you open appear here."
      >
        <FindFixtureButton />
      </StatusMessage>
    );
  }

  return (
    <View style={styles.column}>
      <View style={styles.header}>
        <AppText variant="caption" tone="textSecondary">
          {formatCount(views.length, "fixture")}
        </AppText>
        <TextButton label="Clear history" tone="error" onPress={clearHistory.run} />
      </View>
      <SavedFixtureList listName="Recents" entries={views} onRemove={removeView.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.md,
  },
});
