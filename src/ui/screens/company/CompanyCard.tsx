import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Company } from "../../../domain/company/company";
import { formatCount, formatNumber } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { Card } from "../../components/layout/Card";
import { useInventory } from "../../hooks/useCompany";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { colours, spacing } from "../../theme/theme";
import { useCompanyActions } from "./useCompanyActions";

/** A longer name would take more than two lines of a phone at title size. */
const MAX_TITLE_LENGTH = 36;

/** The company's name and totals, and the way to the user's other companies. */
export function CompanyCard({ company }: { readonly company: Company }): ReactElement {
  const { switchCompany } = useCompanyActions();
  const isReady = useObservable(useServices().inventory.state, ({ status }) => status === "ready");
  const figures = {
    Units: useInventory((view) => view.getTotals().unitCount),
    Models: useInventory((view) => view.getOwnedFixtureIds().size),
    Locations: useInventory((view) => view.getLocations().length),
  };
  const role = company.role === "owner" ? "You're an owner" : "You're a member";
  return (
    <Card>
      <View style={styles.line}>
        <View style={styles.fill}>
          <AppText role="heading" variant={company.name.length > MAX_TITLE_LENGTH ? "heading" : "title"}>
            {company.name}
          </AppText>
          <AppText variant="caption" tone="textSecondary">
            {company.members.length > 0
              ? `${role} · ${formatCount(company.members.length, "person", "people")}`
              : role}
          </AppText>
        </View>
        <IconButton
          icon="swap-horizontal"
          tone="link"
          label="Switch or add a company"
          onPress={switchCompany}
        />
      </View>
      <View style={[styles.line, styles.figures]}>
        {Object.entries(figures).map(([label, value]) => (
          <View key={label} accessible style={styles.fill}>
            <AppText variant="caption" tone="textSecondary">
              {label}
            </AppText>
            <AppText variant="figureTitle" numberOfLines={1} adjustsFontSizeToFit>
              {isReady ? formatNumber(value) : "–"}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  fill: { flex: 1 },
  figures: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colours.divider },
});
