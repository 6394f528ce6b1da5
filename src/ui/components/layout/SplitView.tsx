import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useLayout";
import { colours, sizes } from "../../theme/theme";

interface SplitViewProps {
  readonly list: ReactNode;
  /** Shown only in the wide layout; otherwise the list opens its detail on the stack. */
  readonly detail: ReactNode;
}

/** The list keeps its state when the device rotates between the two layouts. */
export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fullPane}>{list}</View>
      {isWide && <View style={styles.fullPane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: sizes.listPaneWidth, borderRightWidth: 1, borderRightColor: colours.divider },
  fullPane: { flex: 1 },
});
