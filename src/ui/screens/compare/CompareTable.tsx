import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Comparison } from "../../../domain/compare/comparison";
import type { ComparisonRow, ComparisonSection } from "../../../domain/compare/comparisonRows";
import { AppText } from "../../components/AppText";
import { ChoiceChips } from "../../components/controls/ChoiceChips";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { spacing } from "../../theme/theme";
import { CompareHeader } from "./CompareHeader";
import { CompareRow } from "./CompareRow";
import { SwapVerdicts } from "./SwapVerdicts";
import type { CompareActions } from "./useCompareActions";

const VIEW_OPTIONS = [
  { value: "overview", label: "Specifications" },
  { value: "channels", label: "Channels" },
] as const;

type CompareView = (typeof VIEW_OPTIONS)[number]["value"];

interface CompareTableProps {
  readonly comparison: Comparison;
  readonly actions: CompareActions;
  /** Shown above the rows. */
  readonly notices: ReactNode;
}

export function CompareTable({ comparison, actions, notices }: CompareTableProps): ReactElement {
  const [view, setView] = useState<CompareView>("overview");
  const fixtureNames = useMemo(() => comparison.columns.map(({ fixture }) => fixture.name), [comparison]);
  const sections = view === "overview" ? comparison.overviewSections : comparison.channelSections;

  function renderItem(item: ComparisonSection | ComparisonRow): ReactElement {
    if ("values" in item) {
      return <CompareRow row={item} fixtureNames={fixtureNames} />;
    }
    return (
      <View style={styles.section}>
        <SectionHeading title={item.title} />
        {item.note !== null && (
          <AppText variant="caption" tone="textSecondary">
            {item.note}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <>
      <CompareHeader
        fixtures={comparison.columns.map(({ fixture }) => fixture)}
        onPress={actions.openColumnMenu}
      />
      <FlashList
        data={sections.flatMap((section) => [section, ...section.rows])}
        getItemType={(item) => ("values" in item ? "row" : "section")}
        renderItem={({ item }) => renderItem(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {notices}
            <ChoiceChips<CompareView>
              label="What to compare"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
              style={styles.chips}
            />
            {view === "channels" && (
              <SwapVerdicts comparison={comparison} onChooseMode={actions.chooseMode} />
            )}
          </>
        }
        ListEmptyComponent={
          <AppText tone="textSecondary" style={styles.empty}>
            {view === "overview"
              ? "No differences in the listed specifications."
              : "No differences between these modes."}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  chips: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  section: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  empty: { padding: spacing.xl, textAlign: "center" },
});
