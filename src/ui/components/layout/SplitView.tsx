import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useLayout";
import { colours, sizes } from "../../theme/theme";

interface SplitViewProps {
  readonly list: ReactNode;
  /** Shown only in the wide layout; otherwise the list opens its detail on the stack. */
  readonly detail: ReactNode;
  /** Gives the list the whole width, for an empty state that has nothing to open. */
  readonly isDetailHidden?: boolean;
}

/** The list keeps its state when the device rotates between the two layouts. */
export function SplitView({ list, detail, isDetailHidden = false }: SplitViewProps): ReactElement {
  const isWide = useIsWideLayout() && !isDetailHidden;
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
