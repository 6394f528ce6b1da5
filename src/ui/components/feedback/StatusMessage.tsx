import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { colours, radii, sizes, spacing, type Tone } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

interface StatusMessageProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** Shown in place of `icon`. */
  readonly picture?: ReactNode;
  /** The buttons that say what to do next. */
  readonly children?: ReactNode;
}

/** Fills its parent with an empty, offline, error or no-permission state. */
export function StatusMessage(props: StatusMessageProps): ReactElement {
  const { title, message, icon, tone = "accent", picture, children } = props;
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {picture}
      {icon && (
        <View style={styles.iconDisc}>
          <Icon name={icon} size="xl" tone={tone} />
        </View>
      )}
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

export function LoadingMessage({ label }: { readonly label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colours.accent} />
      <AppText tone="textSecondary" style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconDisc: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
  text: { maxWidth: sizes.messageWidth, textAlign: "center" },
  actions: { width: "100%", maxWidth: sizes.messageWidth, gap: spacing.sm, marginTop: spacing.lg },
});
