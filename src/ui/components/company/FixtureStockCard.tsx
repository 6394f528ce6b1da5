import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useInventory, useSelectedCompany } from "../../hooks/useCompany";
import { spacing } from "../../theme/theme";
import { SectionHeading } from "../layout/SectionHeading";
import { FixtureLocationRows } from "./FixtureLocationRows";
import { OwnedQuantityBadge } from "./OwnedQuantityBadge";

/** Where the selected company's units of a fixture are. Renders nothing when it has no rows. */
export function FixtureStockCard({ fixtureId }: { readonly fixtureId: string }): ReactElement | null {
  const navigation = useNavigation();
  const company = useSelectedCompany();
  const rows = useInventory((view) => view.getFixtureRows(fixtureId));
  if (!company || rows.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading
        title={`In stock at ${company.name}`}
        trailing={<OwnedQuantityBadge fixtureId={fixtureId} />}
      />
      <FixtureLocationRows
        rows={rows}
        onPress={({ key }) => navigation.navigate("InventoryRow", { companyId: company.id, rowKey: key })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
