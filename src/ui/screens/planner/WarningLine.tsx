import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { spacing } from "../../theme/theme";

interface WarningLineProps {
  readonly message: string;
  /** "error" is for wrong addresses and overloads; "accent" is for advice. */
  readonly tone?: "error" | "accent";
}

export function WarningLine({ message, tone = "error" }: WarningLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={tone === "error" ? "alert" : "information"} size="sm" tone={tone} />
      <AppText variant="captionStrong" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xs },
  message: { flexShrink: 1 },
});
