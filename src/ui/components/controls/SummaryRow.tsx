import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { colours, radii, sizes, spacing, type Tone } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

interface SummaryRowProps {
  readonly label: string;
  readonly description?: string;
  readonly value?: string;
  readonly valueTone?: Tone;
  readonly icon?: IconName;
  /** Colours the icon and, for "error", the label. */
  readonly tone?: Tone;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  /** Makes the row a switch or a radio button. */
  readonly toggle?: { readonly role: "switch" | "radio"; readonly isChecked: boolean };
}

/** A compact row that shows a value and, with `onPress`, opens its editor. */
export function SummaryRow(props: SummaryRowProps): ReactElement {
  const { label, description, value, valueTone = "textSecondary", icon, tone = "link" } = props;
  const { trailing, onPress, toggle } = props;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.labels}>
        <AppText tone={tone === "error" ? "error" : "text"}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText tone={valueTone} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-right" size="md" tone="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={toggle?.role ?? "button"}
      aria-checked={toggle?.isChecked}
      aria-label={[label, value, description].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.rowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  pressed: { backgroundColor: colours.pressed },
  labels: { flex: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
});

/** For a row with other content that sits among summary rows. */
export const summaryRowStyles = { row: styles.row, pressed: styles.pressed };
