import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colours, fontSizes, radii, spacing, type Tone } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
}

export function Badge({ label, tone = "textSecondary", icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { borderColor: colours[tone] }]}>
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <AppText variant="captionStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + 1,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  label: { fontSize: fontSizes.xs, lineHeight: 16 },
});
