import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { AppText } from "../AppText";

interface SectionHeadingProps {
  readonly title: string;
  readonly trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" tone="accent" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingTop: spacing.xs },
  title: { flex: 1 },
});
