import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ConflictNotice } from "../../components/company/ConflictNotice";
import { QueueStatus } from "../../components/feedback/QueueStatus";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";

/** Failed edits and conflicts. They scroll, so that large text leaves room for the list. */
export function InventoryNotices(): ReactElement | null {
  const { inventory, writeQueue } = useServices();
  const hasConflict = useObservable(inventory.state, ({ conflicts }) => conflicts.length > 0);
  const hasFailure = useObservable(writeQueue.state, ({ failed }) => failed.length > 0);
  if (!hasConflict && !hasFailure) return null;
  return (
    <ScrollView style={styles.frame} contentContainerStyle={[layoutStyles.readableColumn, styles.content]}>
      <QueueStatus isPendingHidden />
      <ConflictNotice />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, maxHeight: "40%" },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
