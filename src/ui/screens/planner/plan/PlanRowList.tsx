import { useNavigation } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { Plan, PlanRow } from "../../../../domain/dmx/plan";
import { analysePlan } from "../../../../domain/dmx/planAnalysis";
import { describeAddressErrors, summariseAddressErrors } from "../../../../domain/dmx/planLabels";
import { formatCount } from "../../../../domain/format/numbers";
import { TextButton } from "../../../components/controls/TextButton";
import { Notice } from "../../../components/feedback/Notice";
import { SectionHeading } from "../../../components/layout/SectionHeading";
import { spacing } from "../../../theme/theme";
import { ColumnList } from "../ColumnList";
import { findCatalogueChange, useCatalogueRecords } from "../useCatalogueRecords";
import { PlanLinks } from "./PlanLinks";
import { PlanOverview } from "./PlanOverview";
import { PlanRowCard } from "./PlanRowCard";

/** With more rows than this, the links and a summary of faults go above the rows, where they are in reach. */
const MAX_SHORT_PLAN_ROW_COUNT = 8;
/** From this window width the overview and the links sit beside the rows. */
const MIN_SIDEBAR_WINDOW_WIDTH = 1120;
const SIDEBAR_WIDTH = 360;

export function PlanRowList({ plan }: { readonly plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<PlanRow>>(null);
  const records = useCatalogueRecords(plan.rows);
  const analysis = analysePlan(plan.rows);
  const isLongPlan = plan.rows.length > MAX_SHORT_PLAN_ROW_COUNT;
  const hasSidebar = useWindowDimensions().width >= MIN_SIDEBAR_WINDOW_WIDTH;
  const errorSummary = summariseAddressErrors(analysis);
  const hasAddressError = (row: PlanRow): boolean => describeAddressErrors(row, analysis).length > 0;
  const hasCatalogueChange = (row: PlanRow): boolean => findCatalogueChange(row, records) !== null;
  const changedRowCount = plan.rows.filter(hasCatalogueChange).length;

  function scrollToFirstRow(isMatch: (row: PlanRow) => boolean): void {
    void listRef.current?.scrollToIndex({ index: plan.rows.findIndex(isMatch) });
  }

  const faultNotices = isLongPlan && (
    <>
      {errorSummary !== null && (
        <Notice kind="error" message={errorSummary}>
          <TextButton
            label="Show the first"
            accessibilityLabel="Show the first address error"
            onPress={() => scrollToFirstRow(hasAddressError)}
          />
        </Notice>
      )}
      {changedRowCount > 0 && (
        <Notice
          kind="warning"
          message={`The catalogue has changed for ${formatCount(changedRowCount, "row")}. No address has moved.`}
        >
          <TextButton
            label="Show the first"
            accessibilityLabel="Show the first catalogue change"
            onPress={() => scrollToFirstRow(hasCatalogueChange)}
          />
        </Notice>
      )}
    </>
  );

  const stackedHeader = (
    <>
      <PlanOverview plan={plan} />
      {faultNotices}
      {isLongPlan && <PlanLinks plan={plan} />}
      {isLongPlan && <SectionHeading title={formatCount(plan.rows.length, "row")} />}
    </>
  );

  return (
    <View style={styles.columns}>
      <View style={styles.rows}>
        <ColumnList
          ref={listRef}
          data={plan.rows}
          keyExtractor={(row) => row.id}
          renderItem={(row, rowIndex) => (
            <PlanRowCard
              row={row}
              rowIndex={rowIndex}
              analysis={analysis}
              catalogueChange={findCatalogueChange(row, records)}
              onPress={() => navigation.navigate("PlanRow", { planId: plan.id, rowId: row.id })}
            />
          )}
          header={!hasSidebar && stackedHeader}
          footer={!hasSidebar && !isLongPlan && <PlanLinks plan={plan} />}
        />
      </View>
      {hasSidebar && (
        <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
          <PlanOverview plan={plan} />
          {faultNotices}
          <PlanLinks plan={plan} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  rows: { flex: 1 },
  sidebar: { flexGrow: 0, width: SIDEBAR_WIDTH },
  sidebarContent: { gap: spacing.sm, padding: spacing.md, paddingLeft: 0 },
});
