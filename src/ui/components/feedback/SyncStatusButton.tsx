import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useServices } from "../../hooks/useServices";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { colours, radii, sizes, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { useToast } from "./ToastProvider";

export function SyncStatusButton(): ReactElement {
  const { sync } = useServices();
  const { label, icon, tone } = useSyncStatus();
  const showToast = useToast();

  async function syncNow(): Promise<void> {
    await sync.requestSync();
    if (!sync.isOnline.getSnapshot()) {
      showToast({ message: "You're offline. Rigbook syncs as soon as you reconnect." });
    } else if (sync.phase.getSnapshot() === "failed") {
      showToast({ message: "Couldn't sync. Everything on this device still works.", isError: true });
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}. Sync now`}
      onPress={syncNow}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} size="sm" tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colours.pressed },
  label: { flexShrink: 1 },
});
