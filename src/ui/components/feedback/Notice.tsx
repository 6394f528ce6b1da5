import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colours, radii, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

const NOTICE_KINDS = {
  info: { tone: "link", icon: "information-outline" },
  warning: { tone: "accent", icon: "alert-outline" },
  error: { tone: "error", icon: "alert-circle-outline" },
  success: { tone: "success", icon: "check-circle-outline" },
} as const;

interface NoticeProps {
  readonly kind: keyof typeof NOTICE_KINDS;
  readonly title?: string;
  readonly message: string;
  readonly icon?: IconName;
  /** TextButtons. */
  readonly children?: ReactNode;
}

/** An inline message that stays until its cause is gone. */
export function Notice({ kind, title, message, icon, children }: NoticeProps): ReactElement {
  const { tone, icon: defaultIcon } = NOTICE_KINDS[kind];
  return (
    <View style={[styles.notice, { borderColor: colours[tone] }]}>
      <View accessible role={kind === "error" ? "alert" : "status"} style={styles.body}>
        <Icon name={icon ?? defaultIcon} size="md" tone={tone} />
        <View style={styles.texts}>
          {title !== undefined && <AppText variant="strong">{title}</AppText>}
          <AppText variant={title === undefined ? "body" : "caption"}>{message}</AppText>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: radii.card, backgroundColor: colours.surface },
  body: { flexDirection: "row", gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", marginTop: -spacing.md },
});
