import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { Page } from "../../components/layout/Page";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useUser } from "../../hooks/useUser";
import type { StackScreenProps } from "../../navigation/routes";
import { sizes, spacing } from "../../theme/theme";
import { AccountSection } from "./AccountSection";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { ExportDataRow } from "./ExportDataRow";
import { SettingsSection } from "./SettingsSection";
import { SignOutRow } from "./SignOutRow";
import { SyncSection } from "./SyncSection";
import { UnitsSection } from "./UnitsSection";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactElement {
  const user = useUser();
  const isWide = useIsWideLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <Page title="Settings">
      <ScrollContent contentContainerStyle={isWide && styles.wideContent}>
        <View style={columnStyle}>
          <AccountSection />
          <SyncSection />
          <UnitsSection />
        </View>
        <View style={columnStyle}>
          <SettingsSection title="Help">
            <SummaryRow
              icon="lifebuoy"
              label="Priority support"
              description="Report a wrong figure or ask a question"
              onPress={() => navigation.navigate("Support")}
            />
            <SummaryRow
              icon="book-open-outline"
              label="Data credits"
              description="Where the fixture catalogue comes from"
              onPress={() => navigation.navigate("DataCredits")}
            />
          </SettingsSection>
          <SettingsSection title="Your data">
            <ExportDataRow />
            {user && <SignOutRow user={user} />}
            {user && <DeleteAccountRow user={user} />}
          </SettingsSection>
        </View>
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  wideContent: {
    maxWidth: 2 * sizes.dialogWidth,
    flexDirection: "row",
    gap: spacing.xl,
    padding: spacing.xl,
  },
  column: { gap: spacing.md },
  wideColumn: { flex: 1 },
});
