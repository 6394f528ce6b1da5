import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatDateTime } from "../../../domain/format/dates";
import { formatCount } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { TextButton } from "../../components/controls/TextButton";
import { Icon } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { spacing } from "../../theme/theme";
import { SettingsSection } from "./SettingsSection";

export function SyncSection(): ReactElement {
  const { sync } = useServices();
  const status = useSyncStatus();
  const isOnline = useObservable(sync.isOnline);
  const phase = useObservable(sync.phase);
  const pendingCount = useObservable(sync.pendingCount);
  const lastSyncAt = useObservable(sync.lastSyncAt);

  return (
    <SettingsSection title="Sync">
      <Card style={styles.card}>
        <View style={styles.status}>
          <Icon name={status.icon} tone={status.tone} />
          <AppText variant="strong" aria-live="polite" style={styles.fill}>
            {status.label}
          </AppText>
          <TextButton
            label="Sync now"
            isDisabled={!isOnline || phase === "syncing"}
            onPress={() => sync.requestSync()}
          />
        </View>
        <SyncFact label="Last sync" value={lastSyncAt === null ? "Never" : formatDateTime(lastSyncAt)} />
        <SyncFact
          label="Waiting to send"
          value={pendingCount === 0 ? "Nothing" : formatCount(pendingCount, "change")}
        />
        {(!isOnline || phase === "failed") && (
          <AppText variant="caption" tone="textSecondary">
            {isOnline
              ? "The last sync didn't finish. Everything on this device is safe, so try again in a moment."
              : "You're offline. Rigbook syncs by itself when the connection returns."}
          </AppText>
        )}
      </Card>
    </SettingsSection>
  );
}

function SyncFact({ label, value }: { readonly label: string; readonly value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <AppText tone="textSecondary">{label}</AppText>
      <AppText>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginRight: -spacing.md },
  fill: { flex: 1 },
  fact: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
});
