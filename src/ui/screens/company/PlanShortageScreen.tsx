import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { PlanRow } from "../../../domain/dmx/plan";
import { formatCount, formatNumber } from "../../../domain/format/numbers";
import type { FixtureDemand, PlanAvailability } from "../../../domain/inventory/shortages";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { CompanyGuard } from "../../components/company/CompanyGuard";
import { Notice } from "../../components/feedback/Notice";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { Card } from "../../components/layout/Card";
import { Page } from "../../components/layout/Page";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { usePlanAvailability } from "../../hooks/usePlanAvailability";
import { usePlan } from "../../hooks/usePlans";
import type { StackScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme/theme";

const TITLE = "Company inventory";
const NO_ROWS: readonly PlanRow[] = [];

export function PlanShortageScreen({ route }: StackScreenProps<"PlanShortage">): ReactElement {
  const { companyId, planId } = route.params;
  const { plan } = usePlan(planId);
  const availability = usePlanAvailability(plan?.rows ?? NO_ROWS);
  return (
    <CompanyGuard companyId={companyId} title={TITLE}>
      {(company) => (
        <Page title={TITLE} subtitle={plan?.name}>
          {availability && availability.demands.length > 0 ? (
            <FlashList
              data={availability.demands}
              keyExtractor={({ fixtureId }) => fixtureId}
              ListHeaderComponent={<ShortageSummary availability={availability} companyName={company.name} />}
              renderItem={({ item }) => <DemandCard demand={item} />}
              contentContainerStyle={styles.list}
            />
          ) : (
            <StatusMessage
              icon="warehouse"
              title="Nothing to check"
              message="Add fixtures from the catalogue to the plan to compare it with the stock."
            />
          )}
        </Page>
      )}
    </CompanyGuard>
  );
}

interface ShortageSummaryProps {
  readonly availability: PlanAvailability;
  readonly companyName: string;
}

function ShortageSummary({ availability, companyName }: ShortageSummaryProps): ReactElement {
  const { shortCount, uncheckedCount } = availability;
  const uncheckedNote =
    uncheckedCount > 0 ? ` Not checked: ${formatCount(uncheckedCount, "custom unit")}.` : "";
  return (
    <View style={[layoutStyles.readableColumn, styles.item]}>
      <Notice
        kind={shortCount > 0 ? "error" : "success"}
        title={shortCount > 0 ? `${formatCount(shortCount, "unit")} short` : "Nothing is short"}
        message={`Compared with the stock of ${companyName} at all its locations.${uncheckedNote}`}
      />
    </View>
  );
}

function describeRow({ quantity, position, modeName }: PlanRow): string {
  return `${formatNumber(quantity)}× ${position || modeName}`;
}

function DemandCard({ demand }: { readonly demand: FixtureDemand }): ReactElement {
  const { fixtureName, brandName, rows, neededCount, ownedCount, shortCount } = demand;
  const tone = shortCount > 0 ? "error" : "success";
  return (
    <View style={[layoutStyles.readableColumn, styles.item]}>
      <Card>
        <View style={styles.line}>
          <View style={styles.names}>
            <AppText variant="strong">{fixtureName}</AppText>
            <AppText variant="caption" tone="textSecondary">
              {`${brandName} · ${rows.map(describeRow).join(", ")}`}
            </AppText>
          </View>
          <Badge label={shortCount > 0 ? `${formatNumber(shortCount)} short` : "In stock"} tone={tone} />
        </View>
        <ProgressBar label={`${fixtureName} in stock`} progress={ownedCount / neededCount} tone={tone} />
        <AppText variant="figureCaption" tone="textSecondary">
          {`${formatNumber(neededCount)} needed · ${formatNumber(ownedCount)} owned`}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.md },
  item: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  names: { flex: 1 },
});
