import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, sizes, spacing } from "../../theme/theme";

/** The bar of main actions at the bottom of a page or tab. Give its buttons `actionBarStyles.button`. */
export function ActionBar({ children }: { readonly children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export const actionBarStyles = StyleSheet.create({ button: { flex: 1 } });

const styles = StyleSheet.create({
  bar: { alignItems: "center", paddingTop: spacing.md, backgroundColor: colours.surface },
  actions: {
    width: "100%",
    maxWidth: sizes.readableWidth,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
