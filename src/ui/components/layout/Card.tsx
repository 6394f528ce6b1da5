import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colours, radii, spacing } from "../../theme/theme";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card, backgroundColor: colours.surface },
});
