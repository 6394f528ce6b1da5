import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

export function FieldError({ message }: { readonly message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size="sm" tone="error" />
      <AppText role="alert" aria-live="polite" variant="caption" tone="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  message: { flexShrink: 1 },
});
