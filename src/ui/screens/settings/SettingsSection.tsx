import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { spacing } from "../../theme/theme";

interface SettingsSectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
